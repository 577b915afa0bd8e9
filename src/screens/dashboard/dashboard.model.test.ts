import type { Summary } from '../../api/generated';
import { getSetupSteps } from './dashboard.model';

const emptySummary = { vendorCount: 0, itemCount: 0, unlabeledCount: 0, memberCount: 1 } as Summary;

describe('getSetupSteps', () => {
  it.each([
    { useLabels: true, scanMode: 'camera', expected: ['Vendors', 'Items', 'Labels', 'Team'] },
    { useLabels: false, scanMode: 'laser', expected: ['Vendors', 'Items', 'Team'] },
    { useLabels: false, scanMode: 'none', expected: ['Vendors', 'Team'] },
  ] as const)(
    'lists $expected for labels $useLabels and scan mode $scanMode',
    ({ expected, ...bazaar }) => {
      const actual = getSetupSteps(bazaar, emptySummary).map(({ tab }) => tab);

      expect(actual).toEqual(expected);
    },
  );

  it.each([
    { itemCount: 0, unlabeledCount: 0, expected: false },
    { itemCount: 5, unlabeledCount: 1, expected: false },
    { itemCount: 5, unlabeledCount: 0, expected: true },
  ])(
    'reports labels done as $expected with $unlabeledCount of $itemCount missing',
    ({ expected, ...counts }) => {
      const steps = getSetupSteps(
        { useLabels: true, scanMode: 'camera' },
        { ...emptySummary, ...counts },
      );

      expect(steps.find(({ tab }) => tab === 'Labels')?.isDone).toBe(expected);
    },
  );
});
