import type { Passage } from "@chiosa/contract";
import { QueryClient, type QueryKey } from "@tanstack/react-query";

/** Queries read the device store, and the API client fails fast offline, so neither waits or retries. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: "always" },
    },
  });
}

export function getPassageQueryKey(userId: string, passageId: string): QueryKey {
  return [userId, "passage", passageId];
}

/** Updates a passage only if a screen has read it, so a full download does not fill the memory. */
export function updateCachedPassage(
  queryClient: QueryClient,
  queryKey: QueryKey,
  passage: Passage | null,
): void {
  if (!queryClient.getQueryState(queryKey)) return;
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, passage);
}
