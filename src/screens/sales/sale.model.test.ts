import { buildSale } from '../../../dev/testing/saleFixtures';
import {
  createSaleRecord,
  isItemAvailable,
  selectVisibleSales,
  summarizeSales,
  type SaleRecord,
} from './sale.model';

const sale = createSaleRecord(buildSale('A', { '0042017': 450, '0009001': 2000 }));

describe('summarizeSales', () => {
  it('leaves voided sales out', () => {
    const actual = summarizeSales([sale, { ...sale, status: 'voided' }]);

    expect(actual).toEqual({ saleCount: 1, revenueCents: 2450 });
  });
});

describe('selectVisibleSales', () => {
  const pendingSale: SaleRecord = { ...sale, syncState: 'pending' };

  it('keeps an unsynced sale from outside the period', () => {
    expect(selectVisibleSales([sale, pendingSale], () => false)).toEqual([pendingSale]);
  });

  it('lists a refused sale first', () => {
    const refusedSale: SaleRecord = { ...pendingSale, rejectionCode: 'validation_failed' };

    expect(selectVisibleSales([sale, refusedSale], () => true)).toEqual([refusedSale, sale]);
  });
});

describe('isItemAvailable', () => {
  it('accepts an unsold item', () => {
    expect(isItemAvailable({ id: '0042018', status: 'labeled' }, sale.lines, {})).toBe(true);
  });

  it('refuses an item of another sale', () => {
    expect(isItemAvailable({ id: '0042018', status: 'sold' }, sale.lines, {})).toBe(false);
  });

  it('refuses an item that another line keeps', () => {
    expect(isItemAvailable({ id: '0009001', status: 'sold' }, sale.lines, {})).toBe(false);
  });

  it('accepts the item of a removed line', () => {
    const actual = isItemAvailable({ id: '0009001', status: 'sold' }, sale.lines, {
      'A-0009001': null,
    });

    expect(actual).toBe(true);
  });
});
