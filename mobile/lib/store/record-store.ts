import type { KeyValueStorage } from "../services/services";
import { StorageError } from "./storage-error";
import { createTaskQueue } from "./task-queue";

/** In UTF-16 code units, of at most 3 UTF-8 bytes each. Android cannot read a row over 2 MB. */
const MAX_CHUNK_LENGTH = 300_000;
const CHUNK_COUNTS_KEY = "chunk-counts";

/** JSON records of any size under one key prefix. Every failure is a `StorageError`. */
export type RecordStore = {
  readRecord: <Value>(key: string) => Promise<Value | null>;
  /** Writes all records in one batch, in the order given. */
  writeRecords: (records: [key: string, value: unknown][]) => Promise<void>;
  removeRecords: (keys: string[]) => Promise<void>;
  /** Resolves when the queued operations have ended. Later writes are rejected. */
  close: () => Promise<void>;
};

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + MAX_CHUNK_LENGTH;
    // Native storage is UTF-8 and would corrupt half of a surrogate pair.
    if (/[\uDC00-\uDFFF]/.test(text.charAt(end))) end -= 1;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

export async function openRecordStore(
  storage: KeyValueStorage,
  prefix: string,
): Promise<RecordStore> {
  const enqueue = createTaskQueue();
  let isClosed = false;
  /** Lists only the records that have more than one chunk. */
  let chunkCounts: Record<string, number> = {};

  function getChunkKey(key: string, chunkIndex: number): string {
    return chunkIndex === 0 ? prefix + key : `${prefix}${key}#${chunkIndex}`;
  }

  function listChunkKeys(key: string): string[] {
    return Array.from({ length: chunkCounts[key] ?? 1 }, (_, index) => getChunkKey(key, index));
  }

  function readRecord<Value>(key: string): Promise<Value | null> {
    return enqueue(async () => {
      try {
        const chunkKeys = listChunkKeys(key);
        const values = new Map(await storage.multiGet(chunkKeys));
        const chunks = chunkKeys.map((chunkKey) => values.get(chunkKey) ?? null);
        if (chunks[0] === null) return null;
        if (chunks.includes(null)) throw new Error(`Chunk ${chunks.indexOf(null)} is missing`);
        return JSON.parse(chunks.join("")) as Value;
      } catch (cause) {
        throw new StorageError("unreadable", `Cannot read record "${prefix}${key}"`, { cause });
      }
    });
  }

  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    if (isClosed) {
      return Promise.reject(new StorageError("unwritable", `Record store "${prefix}" is closed`));
    }
    return enqueue(write).catch((cause: unknown) => {
      throw new StorageError("unwritable", `Cannot write under "${prefix}"`, { cause });
    });
  }

  async function writeChunks(records: [string, unknown][]): Promise<void> {
    const nextCounts = { ...chunkCounts };
    const entries: [string, string][] = [];
    const surplusKeys: string[] = [];
    for (const [key, value] of records) {
      const chunks = splitIntoChunks(JSON.stringify(value));
      chunks.forEach((chunk, index) => entries.push([getChunkKey(key, index), chunk]));
      surplusKeys.push(...listChunkKeys(key).slice(chunks.length));
      if (chunks.length > 1) nextCounts[key] = chunks.length;
      else delete nextCounts[key];
    }
    if (records.some(([key]) => nextCounts[key] !== chunkCounts[key])) {
      entries.push([prefix + CHUNK_COUNTS_KEY, JSON.stringify(nextCounts)]);
    }
    // AsyncStorage rejects an empty batch.
    if (entries.length > 0) await storage.multiSet(entries);
    chunkCounts = nextCounts;
    await removeChunks(surplusKeys);
  }

  async function removeChunks(chunkKeys: string[]): Promise<void> {
    if (chunkKeys.length > 0) await storage.multiRemove(chunkKeys);
  }

  chunkCounts = (await readRecord<Record<string, number>>(CHUNK_COUNTS_KEY)) ?? {};
  return {
    readRecord,
    writeRecords: (records) => enqueueWrite(() => writeChunks(records)),
    removeRecords: (keys) => enqueueWrite(() => removeChunks(keys.flatMap(listChunkKeys))),
    close: () => {
      isClosed = true;
      return enqueue(() => Promise.resolve());
    },
  };
}

export async function removeKeysWithPrefix(
  storage: KeyValueStorage,
  prefix: string,
): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  if (keys.length > 0) await storage.multiRemove(keys);
}
