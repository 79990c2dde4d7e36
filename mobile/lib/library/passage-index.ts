import { applyCorrections, type Passage } from "@chiosa/contract";
import { groupBy } from "@chiosa/grammar/collections";
import type { CatalogEntry } from "../store/catalog-entry";
import { selectEntries } from "../store/selectors";
import { getIndexShardKey, type IndexName } from "../store/storage-keys";
import { createTaskQueue } from "../store/task-queue";
import type { UserSession } from "../store/user-session";

/** An index holds one small document for each passage, so that no screen reads them all. */
export type IndexDefinition<Document> = {
  name: IndexName;
  /** Raise it when `buildDocument` changes: stored documents are then rebuilt. */
  version: number;
  /** The sentences of `passage` have the student's corrections applied. */
  buildDocument: (passage: Passage) => Document;
};

/** By passage id. A passage that is not on the device has no document. */
export type IndexDocuments<Document> = ReadonlyMap<string, Document>;

export type PassageIndex<Document> = {
  /** The result of the last `updateDocuments`. Null before the first. */
  getDocuments: () => IndexDocuments<Document> | null;
  /** Loads the shards and rebuilds the outdated documents. Never rejects. */
  updateDocuments: () => Promise<IndexDocuments<Document>>;
};

export type IndexGetter<Document> = (session: UserSession) => PassageIndex<Document>;

type Shard<Document> = Record<string, { fingerprint: string; document: Document }>;

function createPassageIndex<Document>(
  { store, records, repository }: UserSession,
  { name, version, buildDocument }: IndexDefinition<Document>,
): PassageIndex<Document> {
  const enqueue = createTaskQueue();
  const shards = new Map<string, Shard<Document>>();
  let documents: IndexDocuments<Document> | null = null;

  /** Resolves to `shard` itself when it is up to date. */
  async function rebuildShard(
    shard: Shard<Document>,
    entries: CatalogEntry[],
  ): Promise<Shard<Document>> {
    const mutations = groupBy(store.getState().outbox.pending, ({ passageId }) => passageId);
    const nextShard: Shard<Document> = {};
    for (const { id, revision, storedRevision } of entries) {
      const lastMutationId = mutations.get(id)?.at(-1)?.id;
      const fingerprint = [version, revision, storedRevision, lastMutationId].join();
      if (shard[id]?.fingerprint === fingerprint) {
        nextShard[id] = shard[id];
      } else if (storedRevision !== null || lastMutationId) {
        const passage = await repository.readPassage(id).catch(() => undefined);
        if (!passage) continue;
        const sentences = passage.sentences.map(applyCorrections);
        nextShard[id] = { fingerprint, document: buildDocument({ ...passage, sentences }) };
      }
    }
    const ids = Object.keys({ ...shard, ...nextShard });
    return ids.every((id) => shard[id] === nextShard[id]) ? shard : nextShard;
  }

  /** An unreadable or unwritable shard costs only its rebuilding. Resolves to true if it changed. */
  async function updateShard(key: string, entries: CatalogEntry[]): Promise<boolean> {
    const shard =
      shards.get(key) ?? (await records.readRecord<Shard<Document>>(key).catch(() => null)) ?? {};
    const nextShard = await rebuildShard(shard, entries);
    if (nextShard !== shard) await records.writeRecords([[key, nextShard]]).catch(() => undefined);
    const hasChanged = nextShard !== shards.get(key);
    shards.set(key, nextShard);
    return hasChanged;
  }

  async function updateDocuments(): Promise<IndexDocuments<Document>> {
    const entriesByShard = groupBy(selectEntries(store.getState()), ({ createdAt }) =>
      getIndexShardKey(name, createdAt),
    );
    let hasChanged = false;
    for (const key of new Set([...entriesByShard.keys(), ...shards.keys()])) {
      if (await updateShard(key, entriesByShard.get(key) ?? [])) hasChanged = true;
    }
    if (!documents || hasChanged) {
      const items = [...shards.values()].flatMap((shard) => Object.entries(shard));
      documents = new Map(items.map(([id, { document }]) => [id, document]));
    }
    return documents;
  }

  return { getDocuments: () => documents, updateDocuments: () => enqueue(updateDocuments) };
}

/** Returns a getter that creates the index once for each session. */
export function defineIndex<Document>(
  definition: IndexDefinition<Document>,
): IndexGetter<Document> {
  const indexes = new WeakMap<UserSession, PassageIndex<Document>>();
  return (session) => {
    const index = indexes.get(session) ?? createPassageIndex(session, definition);
    indexes.set(session, index);
    return index;
  };
}
