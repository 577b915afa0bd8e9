import { i18n } from '../../i18n';
import type { ItemSummary } from '../../types/catalog';
import { joinCaption } from '../../utils/text';

/** Returns "Size 104", and nothing for an item without a size. */
export function formatSize(size: string | null | undefined): string | undefined {
  return size ? i18n.t('items:sizeValue', { size }) : undefined;
}

/** Returns "0042017 · Size 104". */
export function formatItemCaption({ code, size }: Pick<ItemSummary, 'code' | 'size'>): string {
  return joinCaption(code, formatSize(size));
}
