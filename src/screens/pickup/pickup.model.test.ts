import { classifyScan, getPickupItems } from './pickup.model';

const items = [
  { id: 'd', code: '0042004', status: 'withdrawn' },
  { id: 'c', code: '0042003', status: 'sold' },
  { id: 'b', code: '0042002', status: 'registered', pickupStatus: 'donated' },
  { id: 'a', code: '0042001', status: 'labeled' },
];

describe('getPickupItems', () => {
  it('returns the unsold items in code order', () => {
    const actual = getPickupItems(items, []).map(({ code }) => code);

    expect(actual).toEqual(['0042001', '0042002']);
  });

  it('applies the last pending entry of each item', () => {
    const entries = [
      { itemId: 'a', pickupStatus: 'missing' },
      { itemId: 'b' },
      { itemId: 'a', pickupStatus: 'returned' },
    ];

    const actual = getPickupItems(items, entries).map(({ pickupStatus }) => pickupStatus);

    expect(actual).toEqual(['returned', undefined]);
  });
});

describe('classifyScan', () => {
  it.each([
    ['0042001', 'accepted'],
    ['0042003', 'sold'],
    ['0042004', 'withdrawn'],
    ['0042005', 'unknownCode'],
    ['0007001', 'otherVendor'],
  ])('classifies %s as %s', (code, expected) => {
    const actual = classifyScan(code, 42, items).outcome;

    expect(actual).toBe(expected);
  });
});
