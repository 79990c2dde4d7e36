import type { Api } from "../services/api";
import type { PassageRepository } from "../store/passage-repository";
import type { UserStore } from "../store/user-slices";

export type SyncContext = { api: Api; store: UserStore; repository: PassageRepository };
