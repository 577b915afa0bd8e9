import { getItemCaption } from '../../components/scanning/itemText';
import { i18n } from '../../i18n';
import type { CartLine } from '../../storage/types';
import type { Formatter } from '../../utils/formatter';
import { joinCaption } from '../../utils/text';

export function getLineTitle({ item, vendorNumber }: CartLine): string {
  return item?.description ?? i18n.t('vendors:numbered', { number: vendorNumber });
}

export function getLineCaption({ item, priceCents }: CartLine, formatter: Formatter): string {
  if (!item) {
    return i18n.t('register:line.noCode');
  }
  return joinCaption(
    getItemCaption(item),
    item.priceCents !== priceCents &&
      i18n.t('register:line.labelPrice', { amount: formatter.formatAmount(item.priceCents) }),
  );
}
