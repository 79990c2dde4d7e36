const MAX_CACHE_SIZE = 2000;

/** Caches results by key, and empties the cache when it is full. */
export function memoizeBounded<Value>(compute: (key: string) => Value): (key: string) => Value {
  const cache = new Map<string, Value>();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      value = compute(key);
      if (cache.size === MAX_CACHE_SIZE) cache.clear();
      cache.set(key, value);
    }
    return value;
  };
}
