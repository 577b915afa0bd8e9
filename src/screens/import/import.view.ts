import { getErrorCode, getFieldErrors } from '../../api/apiError';
import type { Bazaar, ImportErrorCode, ImportRow } from '../../api/generated';
import { formatSize } from '../../components/scanning/itemText';
import { i18n } from '../../i18n';
import { getErrorMessage } from '../../i18n/errorMessage';
import { getPriceLimits } from '../../utils/amount';
import type { Formatter } from '../../utils/formatter';
import { joinCaption } from '../../utils/text';
import { formatIban } from '../vendors/vendor.view';

/** Returns the message for a file that is refused as a whole, with the columns that caused it. */
export function getFileErrorMessage(error: unknown): string {
  const code = getErrorCode(error);
  const columns = getFieldErrors(error)
    .map(({ field }) => i18n.t(`import:columns.${field}`, { defaultValue: field }))
    .join(', ');
  const isColumnError = code === 'file_column_missing' || code === 'file_column_ambiguous';
  return isColumnError && columns !== ''
    ? i18n.t(`import:fileErrors.${code}`, { columns })
    : getErrorMessage(error);
}

export function getRowErrorMessage(
  errorCode: ImportErrorCode,
  value: string,
  bazaar: Pick<Bazaar, 'priceStepCents' | 'maxItemsPerVendor'>,
  { formatAmount }: Formatter,
): string {
  const { minCents, maxCents, stepCents } = getPriceLimits(bazaar.priceStepCents);
  return i18n.t(`import:rowErrors.${errorCode}`, {
    value,
    min: formatAmount(minCents),
    max: formatAmount(maxCents),
    step: formatAmount(stepCents),
    limit: bazaar.maxItemsPerVendor,
  });
}

/** Lists the fields of a row that its title, tile and amount do not show. */
export function formatRowDetails(row: ImportRow): string {
  return joinCaption(
    row.itemNo !== undefined && i18n.t('import:preview.itemNo', { itemNo: row.itemNo }),
    formatSize(row.size),
    row.phone,
    row.email,
    row.payoutNote,
    formatIban(row.iban ?? ''),
  );
}
