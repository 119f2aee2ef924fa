/**
 * Caches the results of a pure function, and evicts the oldest entry beyond `maxSize`.
 * A hit is one `Map.get` without recency bookkeeping, because these caches are read for every scored place.
 */
export function memoize<Key, Value extends NonNullable<unknown> | null>(
  computeValue: (key: Key) => Value,
  maxSize: number,
): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    const cachedValue = cache.get(key);
    if (cachedValue !== undefined) return cachedValue;

    const value = computeValue(key);
    if (cache.size >= maxSize) cache.delete(cache.keys().next().value as Key);
    cache.set(key, value);
    return value;
  };
}
