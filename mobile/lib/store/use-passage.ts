import type { Passage } from "@chiosa/contract";
import { useQuery, useQueryClient, type QueryKey } from "@tanstack/react-query";
import { useMemo } from "react";
import { shallowEqual } from "react-redux";
import { applyMutations } from "@/lib/sync/mutation";
import { getPassageQueryKey } from "./query-client";
import { selectEntriesById, selectHasSynced, selectPendingMutations } from "./selectors";
import { useUserSelector, useUserSession } from "./store-context";
import { useIsOnline } from "./use-is-online";
import type { UserSession } from "./user-session";

export type PassageState = {
  /** Pending edits are applied. Corrections are listed in each sentence, not yet applied. */
  passage: Passage | undefined;
  status: "loading" | "available" | "not_downloaded" | "missing" | "error";
};

type PassageQuery = {
  queryKey: QueryKey;
  queryFn: () => Promise<Passage | null>;
  staleTime: number;
};

function createPassageQuery({ userId, repository }: UserSession, id: string): PassageQuery {
  return {
    queryKey: getPassageQueryKey(userId, id),
    queryFn: () => repository.readStoredPassage(id),
    staleTime: Infinity,
  };
}

/** Returns a function that reads the passage ahead of `usePassage`. */
export function usePassagePrefetch(id: string): () => void {
  const session = useUserSession();
  const queryClient = useQueryClient();
  return () => void queryClient.prefetchQuery(createPassageQuery(session, id));
}

export function usePassage(id: string): PassageState {
  const session = useUserSession();
  const isOnline = useIsOnline();
  const mutations = useUserSelector((state) => selectPendingMutations(state, id), shallowEqual);
  const revision = useUserSelector((state) => selectEntriesById(state).get(id)?.revision);
  const isListed = revision !== undefined;
  const hasSynced = useUserSelector(selectHasSynced);

  const stored = useQuery(createPassageQuery(session, id));
  const passage = useMemo(
    () => applyMutations(stored.data ?? undefined, mutations),
    [stored.data, mutations],
  );
  // An absent or unreadable record does not wait for its turn in the background download.
  const download = useQuery({
    queryKey: [session.userId, "download", id],
    queryFn: () => session.actions.refreshPassage(id).then(() => null),
    enabled: isOnline && isListed && !passage && !stored.isPending,
    gcTime: 0,
  });

  if (passage) return { passage, status: "available" };
  const isLostByServer = revision === 0 && download.isSuccess;
  if ((!isListed && hasSynced) || isLostByServer) return { passage, status: "missing" };
  if (stored.isPending) return { passage, status: "loading" };
  if (isOnline) return { passage, status: download.isError ? "error" : "loading" };
  return { passage, status: stored.isError ? "error" : "not_downloaded" };
}
