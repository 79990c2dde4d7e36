import type { Account } from "@chiosa/contract";
import { configureStore } from "@reduxjs/toolkit";
import type { QueryClient } from "@tanstack/react-query";
import { hasErrorCode, type Api } from "../services/api";
import type { Services } from "../services/services";
import { guardApi } from "../sync/guard-api";
import { createSyncEngine, type SyncEngine } from "../sync/sync-engine";
import { createPassageActions, type PassageActions } from "./passage-actions";
import { createPassageRepository, loadCatalog, type PassageRepository } from "./passage-repository";
import { getPassageQueryKey, updateCachedPassage } from "./query-client";
import { openRecordStore, type RecordStore } from "./record-store";
import { selectIsOnline } from "./selectors";
import { createSlicePersistence, type SlicePersistence } from "./slice-persistence";
import { StorageError } from "./storage-error";
import { getUserPrefix } from "./storage-keys";
import { createTaskQueue } from "./task-queue";
import {
  accountSlice,
  formDraftsSlice,
  localSlice,
  outboxSlice,
  syncStatusSlice,
  USER_REDUCERS,
  type UserStore,
} from "./user-slices";

export type SignOutReason = "expired" | "deleted";

export type StoreDependencies = Pick<
  Services,
  "createApi" | "tokenStore" | "storage" | "photoStore"
> & { createId: () => string; queryClient: QueryClient };

/** Everything that belongs to one signed-in account on this device. */
export type UserSession = {
  userId: string;
  store: UserStore;
  records: RecordStore;
  persistence: SlicePersistence;
  repository: PassageRepository;
  engine: SyncEngine;
  api: Api;
  actions: PassageActions;
  setAccount: (account: Account) => void;
  /** Once this resolves, the session neither writes to the device nor sends a request. */
  close: () => Promise<void>;
};

type SessionOptions = {
  userId: string;
  token: string;
  onUnauthorized: (reason: SignOutReason) => void;
};

/** Reads every record before redux-persist starts, so an unreadable one blocks all writes. */
async function loadUserStore(
  records: RecordStore,
  persistence: SlicePersistence,
): Promise<UserStore> {
  const [account, outbox, formDrafts, local, catalog] = await Promise.all([
    persistence.loadSlice(accountSlice),
    persistence.loadSlice(outboxSlice),
    persistence.loadSlice(formDraftsSlice),
    persistence.loadSlice(localSlice),
    loadCatalog(records),
  ]);
  const store = configureStore({
    reducer: { ...USER_REDUCERS, account, outbox, formDrafts, local },
    preloadedState: { catalog },
    // Both checks walk the whole catalog at each action, and redux-persist's actions hold functions.
    middleware: (getDefaults) => getDefaults({ immutableCheck: false, serializableCheck: false }),
  });
  await persistence.start(store, () =>
    store.dispatch(syncStatusSlice.actions.updateSyncStatus({ failure: "storage" })),
  );
  return store;
}

export async function openUserSession(
  { createApi, storage, photoStore, createId, queryClient }: StoreDependencies,
  { userId, token, onUnauthorized }: SessionOptions,
): Promise<UserSession> {
  const records = await openRecordStore(storage, getUserPrefix(userId));
  const persistence = createSlicePersistence(records);
  const store = await loadUserStore(records, persistence);
  const enqueuePhotoWrite = createTaskQueue();
  let isClosed = false;

  const deletePhoto = (fileName: string): Promise<void> => photoStore.deletePhoto(userId, fileName);
  const savePhoto = (fileName: string, sourceUri: string): Promise<void> =>
    enqueuePhotoWrite(async () => {
      if (!isClosed) await photoStore.savePhoto(userId, fileName, sourceUri);
    }).catch((cause: unknown) => {
      throw new StorageError("unwritable", `Cannot save photo "${fileName}"`, { cause });
    });

  const repository = createPassageRepository({
    records,
    store,
    deletePhoto,
    onPassageChange: (id, passage) =>
      updateCachedPassage(queryClient, getPassageQueryKey(userId, id), passage),
  });

  // The engine keeps trying a server that does not answer; screens wait until it has succeeded.
  const engineApi = guardApi(createApi(token), {
    canSend: () => !isClosed && store.getState().syncStatus.hasNetwork,
    onError(error) {
      if (hasErrorCode(error, "account_deleted")) onUnauthorized("deleted");
      if (hasErrorCode(error, "unauthorized") && !isClosed) onUnauthorized("expired");
    },
  });
  const engine = createSyncEngine({ api: engineApi, store, repository });
  const api = guardApi(engineApi, {
    canSend: () => selectIsOnline(store.getState()),
    onError(error) {
      if (hasErrorCode(error, "offline")) engine.requestSync();
      if (hasErrorCode(error, "quota_exceeded", "plus_required")) void engine.refreshAccount();
    },
  });

  const parts = { api, store, persistence, repository, engine };
  return {
    ...parts,
    userId,
    records,
    actions: createPassageActions({ ...parts, createId, savePhoto, deletePhoto }),
    setAccount: (account) => void store.dispatch(accountSlice.actions.setAccount(account)),
    async close() {
      isClosed = true;
      engine.pause();
      await persistence.flush();
      await Promise.all([records.close(), enqueuePhotoWrite(() => Promise.resolve())]);
    },
  };
}
