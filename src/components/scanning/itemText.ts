import { i18n } from '../../i18n';
import type { LocalItem } from '../../storage/types';
import { formatRecentTime, type Formatter } from '../../utils/formatter';
import { joinCaption } from '../../utils/text';

/** Returns `Size 104`. */
export function formatSize(size: string | null | undefined): string | undefined {
  return size ? i18n.t('register:item.size', { size }) : undefined;
}

/** Returns `0042017 · Size 104`. */
export function getItemCaption({ code, size }: { code: string; size?: string | null }): string {
  return joinCaption(code, formatSize(size));
}

export function getUnknownCodeMessage(code: string, isServerChecked: boolean): string {
  return i18n.t(isServerChecked ? 'register:typeCode.unknown' : 'register:refusal.unknownOffline', {
    code,
  });
}

/** Returns `sold 10:42 at Main door`, or `null` for an item without a sale time. */
export function getSoldCaption(
  { soldAt, soldDeviceName }: LocalItem,
  now: number,
  formatter: Formatter,
): string | null {
  if (soldAt === null) {
    return null;
  }
  const time = formatRecentTime(soldAt, now, formatter);
  return soldDeviceName
    ? i18n.t('register:item.soldAtRegister', { time, register: soldDeviceName })
    : i18n.t('register:item.soldAt', { time });
}
