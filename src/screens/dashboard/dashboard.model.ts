import type { Bazaar, Summary } from '../../api/generated';

export interface SetupStep {
  /** The tab where the step is done. */
  tab: 'Vendors' | 'Items' | 'Labels' | 'Team';
  isDone: boolean;
  /** The vendors, items or members so far, or the items that still need a label. */
  count: number;
}

/** Without labels and without scanning, every sale line is a vendor number and a price. */
export function needsItems(bazaar: Pick<Bazaar, 'useLabels' | 'scanMode'>): boolean {
  return bazaar.useLabels || bazaar.scanMode !== 'none';
}

/** Returns the setup steps that `useLabels` and `scanMode` require. */
export function getSetupSteps(
  bazaar: Pick<Bazaar, 'useLabels' | 'scanMode'>,
  { vendorCount, itemCount, unlabeledCount, memberCount }: Summary,
): SetupStep[] {
  const steps: (SetupStep | false)[] = [
    { tab: 'Vendors', isDone: vendorCount > 0, count: vendorCount },
    needsItems(bazaar) && { tab: 'Items', isDone: itemCount > 0, count: itemCount },
    bazaar.useLabels && {
      tab: 'Labels',
      isDone: itemCount > 0 && unlabeledCount === 0,
      count: unlabeledCount,
    },
    { tab: 'Team', isDone: memberCount > 1, count: memberCount },
  ];
  return steps.filter((step) => step !== false);
}

export function getSoldPercentage({ soldCount, itemCount }: Summary): number | undefined {
  return itemCount === 0 ? undefined : Math.round((soldCount / itemCount) * 100);
}
