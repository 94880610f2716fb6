/** Exceeds the pattern count of any real configuration; only the editor's drafts can reach it. */
const MAX_CACHE_ENTRIES = 4096;

/** Caches the results of `compute`, and empties the cache when it is full. */
export function memoizeByText<Result extends object>(
  compute: (text: string) => Result,
): (text: string) => Result {
  const cache = new Map<string, Result>();
  return (text) => {
    const cachedResult = cache.get(text);
    if (cachedResult) return cachedResult;
    if (cache.size >= MAX_CACHE_ENTRIES) cache.clear();
    const result = compute(text);
    cache.set(text, result);
    return result;
  };
}
