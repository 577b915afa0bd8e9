import escapeHtml from 'escape-html';

import { i18n } from '../../i18n';
import type { Formatter } from '../../utils/formatter';
import { joinCaption } from '../../utils/text';
import { getLineTitle } from '../register/line.view';
import type { SaleRecord } from '../sales/sale.model';
import { getReceiptNumber, getSaleTotals } from '../sales/sale.view';

const STYLE_SHEET = `
  @page { margin: 20mm; }
  body { max-width: 125mm; margin: 0 auto; font: 11pt/1.45 -apple-system, Roboto, sans-serif; }
  h1 { margin: 0; font-size: 18pt; overflow-wrap: anywhere; }
  p { margin: 1mm 0; }
  table { width: 100%; margin: 6mm 0; border-collapse: collapse; font-variant-numeric: tabular-nums; }
  tbody { border-top: 0.3mm solid; }
  tr { break-inside: avoid; }
  td { padding: 1.2mm 0; vertical-align: top; overflow-wrap: anywhere; }
  .code { width: 21mm; }
  .amount { padding-left: 5mm; text-align: right; white-space: nowrap; }
  .totals tr:first-child, .voided { font-size: 14pt; font-weight: bold; }
  footer { font-size: 9pt; }
`;

export function buildReceiptHtml(
  sale: SaleRecord,
  bazaarName: string,
  formatter: Formatter,
): string {
  const t = i18n.getFixedT(null, 'register');
  const title = escapeHtml(t('receipt.title', { receiptNumber: getReceiptNumber(sale) }));

  function buildAmountCell(cents: number): string {
    return `<td class="amount">${escapeHtml(formatter.formatAmount(cents))}</td>`;
  }

  function buildTotalRow(label: string, cents: number): string {
    return `<tr><td colspan="2">${escapeHtml(label)}</td>${buildAmountCell(cents)}</tr>`;
  }

  const lineRows = sale.lines.map(
    (line) => `<tr>
      <td class="code">${escapeHtml(line.item?.code ?? '')}</td>
      <td>${escapeHtml(getLineTitle(line))}</td>
      ${buildAmountCell(line.priceCents)}
    </tr>`,
  );

  return `<!DOCTYPE html>
<html lang="${i18n.language}">
  <head><meta charset="utf-8"><title>${title}</title><style>${STYLE_SHEET}</style></head>
  <body>
    <h1>${escapeHtml(bazaarName)}</h1>
    <p>${title}</p>
    <p>${escapeHtml(joinCaption(formatter.formatDateTime(sale.createdAt), sale.registerName))}</p>
    ${sale.status === 'voided' ? `<p class="voided">${escapeHtml(t('receipt.voided'))}</p>` : ''}
    <table>
      <tbody>${lineRows.join('')}</tbody>
      <tbody class="totals">
        ${getSaleTotals(sale)
          .map(({ label, cents }) => buildTotalRow(label, cents))
          .join('')}
      </tbody>
    </table>
    <footer>${escapeHtml(t('receipt.footer'))}</footer>
  </body>
</html>`;
}
