import type { ItemCounts } from '../api/generated';

/** Counts the items that are not withdrawn. */
export function countActiveItems({ registered, labeled, sold }: ItemCounts): number {
  return registered + labeled + sold;
}

export function countAllItems(counts: ItemCounts): number {
  return countActiveItems(counts) + counts.withdrawn;
}

export function countUnsoldItems({ registered, labeled }: ItemCounts): number {
  return registered + labeled;
}

export function sumItemCounts(itemCounts: readonly ItemCounts[]): ItemCounts {
  return itemCounts.reduce(
    (sum, counts) => ({
      registered: sum.registered + counts.registered,
      labeled: sum.labeled + counts.labeled,
      sold: sum.sold + counts.sold,
      withdrawn: sum.withdrawn + counts.withdrawn,
    }),
    { registered: 0, labeled: 0, sold: 0, withdrawn: 0 },
  );
}
