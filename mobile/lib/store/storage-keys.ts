// The layout of the device store. docs/library.md describes each record.

export const FORMAT_VERSION_KEY = "format-version";
export const DEVICE_PREFIX = "device/";
export const ACTIVE_USER_KEY = "active-user";

export function getUserPrefix(userId: string): string {
  return `user/${userId}/`;
}

export const FEED_CURSOR_KEY = "feed-cursor";

export function getCatalogShardKey(passageId: string): string {
  return `catalog/${passageId.charAt(0)}`;
}

export const CATALOG_SHARD_KEYS = [..."0123456789abcdef"].map(getCatalogShardKey);

export function getPassageKey(passageId: string): string {
  return `passage/${passageId}`;
}

export const INDEX_NAMES = ["search", "learning"] as const;
export type IndexName = (typeof INDEX_NAMES)[number];

/** Sharding by creation month lets a new passage, or a newest-first download, rewrite one shard. */
export function getIndexShardKey(indexName: IndexName, createdAt: string): string {
  return `index/${indexName}/${createdAt.slice(0, "YYYY-MM".length)}`;
}
