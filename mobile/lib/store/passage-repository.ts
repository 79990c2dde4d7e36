import type { ChangePage, Passage, PassageSummary } from "@chiosa/contract";
import { applyMutations, createEmptyPassage, type Mutation } from "../sync/mutation";
import { createPassageEntry, createSummaryEntry, type CatalogEntry } from "./catalog-entry";
import type { RecordStore } from "./record-store";
import { selectPendingMutations } from "./selectors";
import {
  CATALOG_SHARD_KEYS,
  FEED_CURSOR_KEY,
  getCatalogShardKey,
  getIndexShardKey,
  getPassageKey,
  INDEX_NAMES,
} from "./storage-keys";
import { createTaskQueue } from "./task-queue";
import {
  catalogSlice,
  INITIAL_FEED_CURSOR,
  removePassages,
  type Catalog,
  type FeedCursor,
  type UserStore,
} from "./user-slices";

/** Below every server revision: marks a record that was patched locally and must be downloaded. */
const PROVISIONAL_REVISION = -1;

/** The device's copy of the server's passages. Memory changes only after storage has. */
export type PassageRepository = {
  /** The passage as the server last sent it. */
  readStoredPassage: (id: string) => Promise<Passage | null>;
  /** The passage with the outbox applied. */
  readPassage: (id: string) => Promise<Passage | undefined>;
  saveChangePage: (page: ChangePage) => Promise<void>;
  savePassages: (passages: Passage[]) => Promise<void>;
  /** Patches the stored passage with the response to a write, and with the accepted `mutation`. */
  saveSummary: (summary: PassageSummary, mutation?: Mutation) => Promise<void>;
  deletePassages: (ids: string[]) => Promise<void>;
};

type RepositoryOptions = {
  records: RecordStore;
  store: UserStore;
  deletePhoto: (fileName: string) => Promise<void>;
  onPassageChange: (id: string, passage: Passage | null) => void;
};

type CatalogChange = {
  entries?: CatalogEntry[];
  passages?: Passage[];
  deletedIds?: string[];
  feed?: FeedCursor;
};

export async function loadCatalog(records: RecordStore): Promise<Catalog> {
  const shards = await Promise.all(CATALOG_SHARD_KEYS.map(records.readRecord<CatalogEntry[]>));
  const entries = shards.flatMap((shard) => shard ?? []);
  return {
    entries: Object.fromEntries(entries.map((entry) => [entry.id, entry])),
    feed: (await records.readRecord<FeedCursor>(FEED_CURSOR_KEY)) ?? INITIAL_FEED_CURSOR,
  };
}

export function createPassageRepository(options: RepositoryOptions): PassageRepository {
  const { records, store, deletePhoto, onPassageChange } = options;
  const enqueue = createTaskQueue();
  /** Keeps a response that was in flight during a deletion from restoring the passage. */
  const tombstones = new Set<string>();

  const getEntry = (id: string): CatalogEntry | undefined => store.getState().catalog.entries[id];
  const readStoredPassage = (id: string): Promise<Passage | null> =>
    records.readRecord<Passage>(getPassageKey(id));

  function isCurrent({ id, revision }: PassageSummary): boolean {
    return !tombstones.has(id) && revision >= (getEntry(id)?.revision ?? 0);
  }

  async function deletePassageData(ids: string[]): Promise<void> {
    const { photos } = store.getState().local;
    await Promise.all(ids.flatMap((id) => photos[id] ?? []).map(deletePhoto));
    const keys = ids
      .flatMap((id) => getEntry(id) ?? [])
      .flatMap(({ id, createdAt }) => [
        getPassageKey(id),
        ...INDEX_NAMES.map((name) => getIndexShardKey(name, createdAt)),
      ]);
    await records.removeRecords(keys);
    ids.forEach((id) => tombstones.add(id));
    store.dispatch(removePassages(ids));
  }

  /** Writes the feed cursor last, so an interrupted commit is repeated by the next sync. */
  async function commitChange(change: CatalogChange): Promise<void> {
    const { catalog } = store.getState();
    const { entries = [], passages = [], deletedIds = [], feed = catalog.feed } = change;
    const changedIds = [...entries.map(({ id }) => id), ...deletedIds];
    const isSameFeed =
      feed.revision === catalog.feed.revision && feed.isComplete === catalog.feed.isComplete;
    if (changedIds.length === 0 && isSameFeed) return;

    const nextEntries = { ...catalog.entries };
    for (const entry of entries) nextEntries[entry.id] = entry;
    for (const id of deletedIds) delete nextEntries[id];
    const shards = new Map(changedIds.map((id) => [getCatalogShardKey(id), [] as CatalogEntry[]]));
    for (const entry of Object.values(nextEntries)) {
      shards.get(getCatalogShardKey(entry.id))?.push(entry);
    }

    if (deletedIds.length > 0) await deletePassageData(deletedIds);
    await records.writeRecords([
      ...passages.map((passage): [string, Passage] => [getPassageKey(passage.id), passage]),
      ...shards,
      [FEED_CURSOR_KEY, feed],
    ]);
    for (const passage of passages) onPassageChange(passage.id, passage);
    for (const id of deletedIds) onPassageChange(id, null);
    store.dispatch(catalogSlice.actions.setCatalog({ entries: nextEntries, feed }));
  }

  async function saveChangePage(page: ChangePage): Promise<void> {
    const { catalog } = store.getState();
    // A server restored from a backup restarts the feed, and its lower revisions must now win.
    if (page.revision < catalog.feed.revision) {
      const resetEntry = (entry: CatalogEntry): CatalogEntry => ({
        ...entry,
        revision: 0,
        storedRevision: 0,
      });
      await commitChange({ entries: Object.values(catalog.entries).map(resetEntry) });
    }
    const entries = page.passages
      .filter(isCurrent)
      .map((summary) => createSummaryEntry(summary, getEntry(summary.id)));
    const feed = { revision: page.revision, isComplete: !page.hasMore };
    return commitChange({ entries, deletedIds: page.deletedIds, feed });
  }

  function savePassages(downloaded: Passage[]): Promise<void> {
    const passages = downloaded.filter(isCurrent);
    return commitChange({ entries: passages.map(createPassageEntry), passages });
  }

  async function saveSummary(summary: PassageSummary, mutation?: Mutation): Promise<void> {
    const previous = getEntry(summary.id);
    if (!isCurrent(summary) || previous?.storedRevision === summary.revision) return;
    // An unreadable record counts as absent: the server's copy replaces it.
    const stored = await readStoredPassage(summary.id).catch(() => null);
    const hasAnalysis = summary.countedWeek !== null;
    if (!stored && hasAnalysis) return commitChange({ entries: [createSummaryEntry(summary)] });

    const base = stored ?? createEmptyPassage(summary);
    const passage = { ...base, ...(mutation && applyMutations(base, [mutation])), ...summary };
    const entry = { ...createPassageEntry(passage), storedRevision: PROVISIONAL_REVISION };
    return commitChange({ entries: [entry], passages: [passage] });
  }

  return {
    readStoredPassage,
    async readPassage(id) {
      const mutations = selectPendingMutations(store.getState(), id);
      return applyMutations((await readStoredPassage(id)) ?? undefined, mutations);
    },
    saveChangePage: (page) => enqueue(() => saveChangePage(page)),
    savePassages: (passages) => enqueue(() => savePassages(passages)),
    saveSummary: (summary, mutation) => enqueue(() => saveSummary(summary, mutation)),
    deletePassages: (deletedIds) => enqueue(() => commitChange({ deletedIds })),
  };
}
