import type { LabelLayout } from '../../api/generated';
import { i18n } from '../../i18n';

export type OffsetAxis = 'offsetXMm' | 'offsetYMm';

/** Returns "3 × 8". */
export function formatGrid({ columnCount, rowCount }: LabelLayout): string {
  return [columnCount, rowCount].join(' × ');
}

/** Returns "A4 · 70 × 36 mm". */
export function formatLabelSize(layout: LabelLayout, locale: string): string {
  const sizes = [layout.labelWidthMm, layout.labelHeightMm];
  return `${layout.pageName} · ${sizes.map((size) => size.toLocaleString(locale)).join(' × ')} mm`;
}

export function getOffsetDirection(
  axis: OffsetAxis,
  offsetMm: number,
): 'left' | 'right' | 'up' | 'down' {
  if (axis === 'offsetXMm') {
    return offsetMm < 0 ? 'left' : 'right';
  }
  return offsetMm < 0 ? 'up' : 'down';
}

/** Returns "1.5 mm left". */
export function formatOffset(axis: OffsetAxis, offsetMm: number): string {
  const direction = getOffsetDirection(axis, offsetMm);
  return i18n.t(`labels:printer.offset.${direction}`, { distance: Math.abs(offsetMm) });
}
