import { createSettlement } from '../../../dev/testing/settlementFixtures';
import { createFormatter } from '../../utils/formatter';
import { formatPayoutFormula, getDetailEntries, getPayoutLines } from './settlement.view';

const formatter = createFormatter({ locale: 'en', currency: 'EUR', timeZone: 'UTC' });

test.each([
  ['the default fees', {}],
  ['a participation fee', { participationFeeCents: 300, payoutCents: 3500 }],
  ['fees above gross', { grossCents: 100, commissionCents: 20, waivedCents: 120, payoutCents: 0 }],
  ['rounding', { commissionCents: 1003, roundingCents: 3 }],
])('the lines add up to the payout with %s', (_title, overrides) => {
  const settlement = createSettlement(overrides);

  const actual = getPayoutLines(settlement, formatter).reduce((sum, line) => sum + line.cents, 0);

  expect(actual).toBe(settlement.payoutCents);
});

test('optional fees have no line by default', () => {
  const actual = getPayoutLines(createSettlement(), formatter).map((line) => line.label);

  expect(actual).toEqual(['Gross', 'Commission, 20%', 'Label fee for 10 items']);
});

test("a row's formula includes the rounding", () => {
  const actual = formatPayoutFormula(createSettlement({ roundingCents: 3 }), formatter);

  expect(actual).toMatch(/^€50.00 −\s€10.00 −\s€2.00 \+\s€0.03$/);
});

test('the detail has a heading only for a section with lines', () => {
  const soldLines = [
    { id: 'manual-line', manual: true },
    { id: 'item-line', manual: false },
  ];

  const actual = getDetailEntries(createSettlement({ soldLines })).map((entry) => entry.id);

  expect(actual).toEqual(['sold', 'item-line', 'manual', 'manual-line']);
});
