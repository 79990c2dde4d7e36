const MAX_CACHE_SIZE = 1000;

/** Remembers the results for the most recently added keys. */
export function memoizeBounded<Value>(compute: (key: string) => Value): (key: string) => Value {
  const cache = new Map<string, Value>();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      value = compute(key);
      const [oldestKey] = cache.keys();
      if (cache.size === MAX_CACHE_SIZE && oldestKey !== undefined) cache.delete(oldestKey);
      cache.set(key, value);
    }
    return value;
  };
}
