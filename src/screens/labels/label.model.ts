import type { ItemCounts, LabelLayout, LabelRequest } from '../../api/generated';
import type { LabelSelection } from '../../types/catalogRoutes';

export type LabelScope = 'new' | 'all' | 'chosen';

/** Without a choice by the user, the scope is the items that still need a label, if there are any. */
export function resolveScope(
  { itemIds }: LabelSelection,
  selectedScope: 'new' | 'all' | undefined,
  counts: ItemCounts,
): LabelScope {
  if (itemIds) {
    return 'chosen';
  }
  return selectedScope ?? (counts.registered > 0 ? 'new' : 'all');
}

export function buildItemSelection(
  { vendorId, itemIds }: LabelSelection,
  scope: LabelScope,
): Pick<LabelRequest, 'vendorId' | 'itemIds' | 'onlyUnlabeled'> {
  return scope === 'chosen' ? { itemIds } : { vendorId, onlyUnlabeled: scope === 'new' };
}

/** Falls back to a default, since the server may no longer offer the stored `layoutId`. */
export function findLayout(
  layouts: readonly LabelLayout[],
  layoutId: string | null,
): LabelLayout | undefined {
  return layouts.find(({ id }) => id === layoutId) ?? layouts.find(({ isDefault }) => isDefault);
}

/** Returns the positions of a sheet row by row, as indexes from 0. */
export function getSheetRows({ columnCount, rowCount }: LabelLayout): number[][] {
  return Array.from({ length: rowCount }, (_row, rowIndex) =>
    Array.from(
      { length: columnCount },
      (_cell, columnIndex) => rowIndex * columnCount + columnIndex,
    ),
  );
}
