import { getItemActionNames } from './intakeAccess';

const openBazaar = { role: 'helper', status: 'open', useLabels: true };

describe('getItemActionNames', () => {
  it.each([
    ['a sold item', 'sold', {}],
    ['a cashier', 'labeled', { role: 'cashier' }],
    ['a closed bazaar', 'labeled', { status: 'closed' }],
    ['a settled bazaar', 'labeled', { status: 'settled' }],
  ])('offers no change for %s', (_title, status, bazaarFields) => {
    const actual = getItemActionNames({ status }, { ...openBazaar, ...bazaarFields });

    expect(actual).toEqual(['openVendor']);
  });

  it('offers restore instead of withdraw for a withdrawn item', () => {
    const actual = getItemActionNames({ status: 'withdrawn' }, openBazaar);

    expect(actual).toEqual(['restore', 'edit', 'openVendor', 'delete']);
  });

  it('offers no label while useLabels is false', () => {
    const actual = getItemActionNames(
      { status: 'registered' },
      { ...openBazaar, useLabels: false },
    );

    expect(actual).toEqual(['edit', 'openVendor', 'withdraw', 'delete']);
  });
});
