/** Returns both lists in `seq` order. An entry of `updates` replaces the one of `entries` with the same `seq`. */
export function mergeBySeq<Entry extends { seq: number }>(entries: Entry[], updates: Entry[]): Entry[] {
  const entryBySeq = new Map([...entries, ...updates].map((entry) => [entry.seq, entry]));
  return [...entryBySeq.values()].sort((first, second) => first.seq - second.seq);
}
