import { buildSale } from '../../../dev/testing/saleFixtures';
import { createFormatter } from '../../utils/formatter';
import { createSaleRecord } from '../sales/sale.model';
import { buildReceiptHtml } from './receiptHtml';

const formatter = createFormatter({ locale: 'en-GB', currency: 'EUR', timeZone: 'Europe/Berlin' });
const sale = buildSale('sale', { '0042017': 450 }, { tenderedCents: 1000, changeCents: 550 });

function getText(html: string): string {
  return html.replace(/(?:<[^>]*>|\s)+/g, ' ');
}

describe('buildReceiptHtml', () => {
  it('lists the lines, the total, the cash received and the change', () => {
    const actual = getText(buildReceiptHtml(createSaleRecord(sale), 'Kids Sale', formatter));

    expect(actual).toContain('0042017 Item 0042017 €4.50 Total €4.50 Received €10.00 Change €5.50');
  });

  it('marks a voided sale', () => {
    const actual = buildReceiptHtml(
      createSaleRecord({ ...sale, status: 'voided' }),
      'Kids Sale',
      formatter,
    );

    expect(actual).toContain('This sale was voided.');
  });

  it('escapes the names of the bazaar, the register and the items', () => {
    const markup = '<img src=x> & co';
    const lines = [{ ...sale.lines[0], description: markup }];

    const actual = buildReceiptHtml(
      createSaleRecord({ ...sale, deviceName: markup, lines }),
      markup,
      formatter,
    );

    expect(actual).not.toContain('<img');
    expect(actual.match(/&lt;img src=x&gt; &amp; co/g)).toHaveLength(3);
  });
});
