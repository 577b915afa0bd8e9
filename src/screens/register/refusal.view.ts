import { getVendorNumber } from '../../components/scanning/itemCode';
import { getSoldCaption, getUnknownCodeMessage } from '../../components/scanning/itemText';
import { i18n } from '../../i18n';
import { MAX_LINE_COUNT } from '../../sync/saleLimits';
import type { AddItemResult } from '../../sync/types';
import type { Formatter } from '../../utils/formatter';
import { joinCaption } from '../../utils/text';

/** Why a line was not added to the cart. */
export type Refusal =
  | Exclude<AddItemResult, { outcome: 'added' | 'unknownCode' }>
  | { outcome: 'unknownCode'; isServerChecked: boolean; code: string }
  | { outcome: 'unreadable' };

interface RefusalView {
  tone: 'warning' | 'error';
  title: string;
  message: string;
  /** The vendor of the manual line that the cashier can sell instead. */
  vendorNumber?: number;
}

export function getRefusalView(refusal: Refusal, now: number, formatter: Formatter): RefusalView {
  const t = i18n.getFixedT(null, 'register');
  switch (refusal.outcome) {
    case 'alreadyInCart':
    case 'sold':
    case 'withdrawn':
      return {
        tone: 'warning',
        title: t(`refusal.${refusal.outcome}`),
        message: joinCaption(
          refusal.item.description,
          getSoldCaption(refusal.item, now, formatter),
        ),
      };
    case 'unknownCode': {
      const { code, isServerChecked } = refusal;
      const vendorNumber = getVendorNumber(code);
      return {
        tone: 'error',
        title: t('refusal.unknownCode'),
        message: getUnknownCodeMessage(code, isServerChecked),
        vendorNumber: isServerChecked || vendorNumber === 0 ? undefined : vendorNumber,
      };
    }
    case 'unreadable':
      return { tone: 'error', title: t('refusal.unknownCode'), message: t('refusal.unreadable') };
    case 'cartFull':
      return {
        tone: 'warning',
        title: t('refusal.cartFull'),
        message: t('refusal.cartFullMessage', { max: MAX_LINE_COUNT }),
      };
    case 'blocked':
      return {
        tone: 'error',
        title: t('refusal.blocked', { reason: t(`blocked.${refusal.reason}.title`) }),
        message: t('refusal.blockedMessage'),
      };
  }
}
