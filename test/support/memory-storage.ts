import type { KeyValueStorage } from "@/lib/services/services";

export type MemoryStorage = KeyValueStorage & {
  values: Map<string, string>;
  /** While true, every write is rejected. Removals still succeed. */
  isFull: boolean;
  /** Reads of matching keys are rejected. */
  unreadableKeys: RegExp | null;
};

export function createMemoryStorage(): MemoryStorage {
  const values = new Map<string, string>();
  const storage: MemoryStorage = {
    values,
    isFull: false,
    unreadableKeys: null,
    async getItem(key) {
      if (storage.unreadableKeys?.test(key)) throw new Error("disk I/O error");
      return values.get(key) ?? null;
    },
    multiGet: (keys) =>
      Promise.all(keys.map(async (key) => [key, await storage.getItem(key)] as const)),
    async multiSet(entries) {
      if (storage.isFull) throw new Error("database or disk is full");
      // Like native storage, the round trip through UTF-8 destroys a lone surrogate.
      for (const [key, value] of entries) values.set(key, Buffer.from(value).toString());
    },
    setItem: (key, value) => storage.multiSet([[key, value]]),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    removeItem: (key) => storage.multiRemove([key]),
    getAllKeys: async () => [...values.keys()],
  };
  return storage;
}

export function getLargestRecordBytes({ values }: MemoryStorage) {
  return Math.max(...[...values.values()].map((value) => Buffer.byteLength(value)));
}
