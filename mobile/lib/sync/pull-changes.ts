import { LIMITS } from "@chiosa/contract";
import { compareNewestFirst } from "../store/catalog-entry";
import type { UserState } from "../store/user-slices";
import type { SyncContext } from "./sync-context";

/** Brings the catalog up to date. Each page is stored with its revision, so the feed resumes. */
export async function pullChanges({ api, store, repository }: SyncContext): Promise<void> {
  for (let hasMore = true; hasMore;) {
    const since = store.getState().catalog.feed.revision;
    const page = await api.listChanges({ query: { since } });
    await repository.saveChangePage(page);
    hasMore = page.hasMore;
  }
}

/** The ids of the newest passages whose stored record is absent or outdated. */
export function selectDownloadBatch({ catalog }: UserState): string[] {
  return Object.values(catalog.entries)
    .filter((entry) => entry.storedRevision !== entry.revision)
    .sort(compareNewestFirst)
    .slice(0, LIMITS.passageBatchSize)
    .map(({ id }) => id);
}

export async function downloadPassages(context: SyncContext, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const { passages } = await context.api.getPassageBatch({ body: { ids } });
  await context.repository.savePassages(passages);
}
