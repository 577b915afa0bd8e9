import type { HourlyRevenue } from '../../api/generated';
import { createTimeOfDayConverter } from '../../utils/timeOfDay';

export interface HourlyTotal {
  /** `9:00` */
  label: string;
  revenueCents: number;
}

/** Sums revenue by hour of the day in `timeZone`, with 0 for an hour between two that have sales. */
export function getHourlyTotals(hours: readonly HourlyRevenue[], timeZone: string): HourlyTotal[] {
  const getTimeOfDay = createTimeOfDayConverter(timeZone);
  const centsByHour = new Map<number, number>();
  for (const { startsAt, revenueCents } of hours) {
    const { hour } = getTimeOfDay(startsAt);
    centsByHour.set(hour, (centsByHour.get(hour) ?? 0) + revenueCents);
  }
  if (centsByHour.size === 0) {
    return [];
  }
  const firstHour = Math.min(...centsByHour.keys());
  const lastHour = Math.max(...centsByHour.keys());
  return Array.from({ length: lastHour - firstHour + 1 }, (_, index) => ({
    label: `${firstHour + index}:00`,
    revenueCents: centsByHour.get(firstHour + index) ?? 0,
  }));
}

/** Returns the earliest of the hours with the highest revenue. */
export function findPeakHour(totals: readonly HourlyTotal[]): HourlyTotal | undefined {
  const maxCents = Math.max(...totals.map((total) => total.revenueCents));
  return totals.find((total) => total.revenueCents === maxCents);
}
