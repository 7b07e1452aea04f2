export interface CacheEntry {
  readonly key: string;
  readonly sizeBytes: number;
  readonly usedAtMs: number;
  readonly expiresAtMs: number;
}

/** The keys of the expired entries, and of the least recently used ones that do not fit in `maxBytes`. */
export function selectEvictions(entries: readonly CacheEntry[], maxBytes: number, nowMs: number): string[] {
  const evictedKeys: string[] = [];
  let freshBytes = 0;
  for (const entry of [...entries].sort((first, second) => second.usedAtMs - first.usedAtMs)) {
    const isExpired = entry.expiresAtMs <= nowMs;
    if (!isExpired) freshBytes += entry.sizeBytes;
    if (isExpired || freshBytes > maxBytes) evictedKeys.push(entry.key);
  }
  return evictedKeys;
}
