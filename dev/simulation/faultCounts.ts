/** How often each kind of fault happened in a run. */
export type FaultCounts = Partial<Record<string, number>>;

export function countFault(counts: FaultCounts, kind: string, count = 1): void {
  counts[kind] = (counts[kind] ?? 0) + count;
}
