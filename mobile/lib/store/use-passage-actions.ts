import type { PassageActions } from "./passage-actions";
import { useUserSession } from "./store-context";

export function usePassageActions(): PassageActions {
  return useUserSession().actions;
}
