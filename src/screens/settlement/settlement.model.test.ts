import { createSettlement } from '../../../dev/testing/settlementFixtures';
import { getLatePayoutCents, hasUnexpectedBalance } from './settlement.model';

test.each([
  { status: 'final', outstandingCents: 3800, expected: false },
  { status: 'final', outstandingCents: 4160, expected: true },
  { status: 'paid', outstandingCents: 0, expected: false },
  { status: 'paid', outstandingCents: -200, expected: true },
  { status: 'draft', outstandingCents: 4160, expected: false },
])(
  'hasUnexpectedBalance is $expected for status $status and outstandingCents $outstandingCents',
  ({ expected, ...overrides }) => {
    expect(hasUnexpectedBalance(createSettlement(overrides))).toBe(expected);
  },
);

test('a partial payment does not count as a late sale', () => {
  const settlement = createSettlement({ status: 'paid', paidCents: 3000, outstandingCents: 800 });

  expect(getLatePayoutCents(settlement)).toBe(0);
});
