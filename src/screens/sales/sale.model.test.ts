import { buildSale } from '../../../dev/testing/saleFixtures';
import {
  createSaleRecord,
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
