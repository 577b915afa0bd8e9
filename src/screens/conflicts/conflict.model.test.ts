import { buildSale } from '../../../dev/testing/saleFixtures';
import type { Conflict, ConflictReason, DisputedLine } from '../../api/generated';
import {
  getOtherCandidates,
  getOwnCandidate,
  getReplacementLines,
  getResolutions,
  type Resolution,
} from './conflict.model';

const earlierSale = buildSale('A', { '0042017': 450, '0007003': 1200 });
const soldJacket: DisputedLine = {
  lineId: 'B-0042017',
  reason: 'already_sold',
  otherSale: earlierSale,
};
const withdrawnBike: DisputedLine = { lineId: 'B-0009001', reason: 'withdrawn' };

function buildConflict(conflictReason: ConflictReason, disputedLines: DisputedLine[]): Conflict {
  return {
    sale: buildSale('B', { '0042017': 450, '0009001': 2000 }, { conflictReason }),
    disputedLines,
  };
}

describe('getResolutions', () => {
  it.each<[ConflictReason, Resolution[], DisputedLine[]]>([
    ['item_already_sold', ['correctLines', 'duplicateCode', 'voidSale'], [soldJacket]],
    ['item_unavailable', ['correctLines', 'keepItems', 'voidSale'], [withdrawnBike]],
    ['item_unavailable', ['keepItems', 'voidSale'], []],
    ['bazaar_closed', ['countLateSale', 'voidSale'], []],
    ['bazaar_settled', ['countLateSale', 'correctLines', 'voidSale'], [withdrawnBike]],
  ])('resolves %s with %j', (reason, expected, disputedLines) => {
    const actual = getResolutions(buildConflict(reason, disputedLines));

    expect(actual).toEqual(expected);
  });
});

describe('getOwnCandidate', () => {
  it('leaves a double sale for the replacement while an item is unavailable', () => {
    const actual = getOwnCandidate(buildConflict('item_unavailable', [soldJacket, withdrawnBike]));

    expect(actual.disputes).toMatchObject([{ reason: 'withdrawn' }]);
  });
});

describe('getOtherCandidates', () => {
  it('disputes the same item in the earlier sale', () => {
    const actual = getOtherCandidates(buildConflict('item_already_sold', [soldJacket]));

    expect(actual).toMatchObject([
      { sale: { id: 'A' }, disputes: [{ line: { id: 'A-0042017' } }] },
    ]);
  });

  it('lists a sale that owns two disputed items once', () => {
    const otherSale = buildSale('A', { '0042017': 450, '0009001': 2000 });
    const disputedLines = ['B-0042017', 'B-0009001'].map((lineId) => ({
      ...soldJacket,
      lineId,
      otherSale,
    }));

    const actual = getOtherCandidates(buildConflict('item_already_sold', disputedLines));

    expect(actual).toHaveLength(1);
  });
});

describe('getReplacementLines', () => {
  const candidate = getOwnCandidate(buildConflict('item_already_sold', [soldJacket]));
  const [jacketLine, bikeLine] = candidate.sale.lines;

  it.each<[Resolution, string, unknown[]]>([
    ['correctLines', 'keeps the undisputed lines', [bikeLine]],
    ['duplicateCode', 'makes the disputed line manual', [{ ...jacketLine, item: null }, bikeLine]],
    ['keepItems', 'keeps all lines', [jacketLine, bikeLine]],
    ['countLateSale', 'keeps all lines', [jacketLine, bikeLine]],
    ['voidSale', 'keeps no line', []],
  ])('for %s %s', (resolution, _, expected) => {
    const actual = getReplacementLines(candidate, resolution, {});

    expect(actual).toEqual(expected);
  });

  it('replaces a disputed line that has a correction', () => {
    const correctedLine = { ...jacketLine, vendorNumber: 24, item: null };

    const actual = getReplacementLines(candidate, 'correctLines', {
      [jacketLine.id]: correctedLine,
    });

    expect(actual).toEqual([correctedLine, bikeLine]);
  });
});
