import { buildSale } from '../../../dev/testing/saleFixtures';
import { isItemAvailable } from './correction.model';
import { createSaleRecord } from './sale.model';

const sale = createSaleRecord(buildSale('A', { '0042017': 450, '0009001': 2000 }));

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
