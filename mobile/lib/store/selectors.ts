import { createSelector } from "@reduxjs/toolkit";
import { applyMutationToEntry, type Mutation } from "../sync/mutation";
import { compareNewestFirst, isNotDownloaded, type CatalogEntry } from "./catalog-entry";
import type { UserState } from "./user-slices";

export function selectIsOnline({ syncStatus }: UserState): boolean {
  return syncStatus.hasNetwork && syncStatus.failure !== "unreachable";
}

export function selectPendingMutations(state: UserState, passageId: string): Mutation[] {
  return state.outbox.pending.filter((mutation) => mutation.passageId === passageId);
}

/** The catalog as the student sees it: the server's state with the outbox applied. */
export const selectEntriesById = createSelector(
  [(state: UserState) => state.catalog.entries, (state: UserState) => state.outbox.pending],
  (serverEntries, mutations): ReadonlyMap<string, CatalogEntry> => {
    const entries = new Map(Object.entries(serverEntries));
    for (const mutation of mutations) {
      const entry = applyMutationToEntry(entries.get(mutation.passageId), mutation);
      if (entry) entries.set(mutation.passageId, entry);
      else entries.delete(mutation.passageId);
    }
    return entries;
  },
);

/** Newest first. */
export const selectEntries = createSelector([selectEntriesById], (entries) =>
  [...entries.values()].sort(compareNewestFirst),
);

/** False until this device has read the whole change feed once. */
export function selectHasSynced(state: UserState): boolean {
  return state.catalog.feed.isComplete;
}

/** The number of listed passages that have never been downloaded to this device. */
export const selectMissingCount = createSelector(
  [selectEntries],
  (entries) => entries.filter(isNotDownloaded).length,
);

/** True while sync cycles cannot run or keep failing. */
export function selectIsSyncStalled({ syncStatus }: UserState): boolean {
  return !syncStatus.hasNetwork || syncStatus.failure !== null;
}

/** The outbox, unless it is about to drain: showing it then would only make the list flicker. */
export function selectWaitingMutations(state: UserState): Mutation[] {
  const isWaiting = selectIsSyncStalled(state) || state.syncStatus.deferralMessage !== null;
  return isWaiting ? state.outbox.pending : [];
}
