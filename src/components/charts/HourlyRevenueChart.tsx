/* eslint-disable @typescript-eslint/no-deprecated -- react-native-svg deprecates `x` and `y` as
   transforms. Here they are the SVG geometry attributes, which alone accept percentages. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Rect, Text } from 'react-native-svg';

import type { HourlyRevenue } from '../../api/generated';
import { useBazaar } from '../../hooks/useBazaar';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../theme';
import { findPeakHour, getHourlyTotals } from './hourlyTotals';

const PLOT_HEIGHTS = { compact: 64, large: 120 };
const MIN_BAR_HEIGHT = 3;
/** The chart reserves this many columns, so that the first hour does not fill the whole width. */
const MIN_COLUMN_COUNT = 4;
const MAX_LABEL_COUNT = 7;
const BAR_WIDTH_RATIO = 0.86;
const OFF_PEAK_OPACITY = 0.4;

interface HourlyRevenueChartProps {
  hours: readonly HourlyRevenue[];
  size: keyof typeof PLOT_HEIGHTS;
}

export function HourlyRevenueChart({ hours, size }: HourlyRevenueChartProps): ReactElement | null {
  const { colors, radii, spacing, typography } = useTheme();
  const { formatAmount } = useFormatter();
  const totals = getHourlyTotals(hours, useBazaar().timeZone);
  const peakHour = findPeakHour(totals);
  if (!peakHour) {
    return null;
  }

  const plotHeight = PLOT_HEIGHTS[size];
  const labelBaseline = plotHeight + typography.caption.lineHeight;
  const columnWidthPct = 100 / Math.max(totals.length, MIN_COLUMN_COUNT);
  const labelInterval = Math.ceil(totals.length / MAX_LABEL_COUNT);
  const description = totals
    .map((total) => `${total.label} ${formatAmount(total.revenueCents)}`)
    .join(', ');

  // A label is wider than a narrow column, so it would be clipped under the first and last one.
  function hasLabel(index: number): boolean {
    return labelInterval === 1 || (index % labelInterval === 1 && index < totals.length - 1);
  }

  return (
    <View accessible role="img" aria-label={description}>
      <Svg width="100%" height={labelBaseline + spacing.xs}>
        {totals.map((total, index) => {
          const ratio = total.revenueCents / peakHour.revenueCents;
          const barHeight = Math.max(ratio * plotHeight, MIN_BAR_HEIGHT);
          return (
            <G key={total.label}>
              <Rect
                x={`${(index + (1 - BAR_WIDTH_RATIO) / 2) * columnWidthPct}%`}
                y={plotHeight - barHeight}
                width={`${BAR_WIDTH_RATIO * columnWidthPct}%`}
                height={barHeight}
                rx={radii.small}
                fill={colors.accentFill}
                opacity={total === peakHour ? 1 : OFF_PEAK_OPACITY}
              />
              {hasLabel(index) && (
                <Text
                  x={`${(index + 0.5) * columnWidthPct}%`}
                  y={labelBaseline}
                  textAnchor="middle"
                  fill={colors.secondary}
                  fontFamily={typography.caption.fontFamily}
                  fontSize={typography.badge.fontSize}
                >
                  {total.label}
                </Text>
              )}
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
