import { addHours } from 'date-fns/addHours';
import { startOfMinute } from 'date-fns/startOfMinute';
import { subMinutes } from 'date-fns/subMinutes';

import type {
  Bazaar,
  BazaarType,
  BazaarUpdate,
  PayoutRoundingCents,
  ScanMode,
  SettlementMode,
} from '../../api/generated';
import { MIN_PRICE_CENTS, parseCents, parsePercentage } from '../../utils/amount';
import { getChangedFields } from '../../utils/changedFields';
import type { Formatter } from '../../utils/formatter';
import { createTimeOfDayConverter } from '../../utils/timeOfDay';

const DEFAULT_DURATION_HOURS = 4;
const LAST_HOUR_OF_DAY = 23;

export interface Schedule {
  startsAt: string;
  endsAt: string;
}

export interface Region {
  currency: string;
  timeZone: string;
  locale: string;
}

export interface BazaarFormValues extends Schedule, Region {
  name: string;
  type: BazaarType;
  commission: string;
  labelFee: string;
  useLabels: boolean;
  scanMode: ScanMode;
  settlementMode: SettlementMode;
  preSorted: boolean;
  participationFee: string;
  payoutRoundingCents: PayoutRoundingCents;
  allowPriceOverride: boolean;
  priceStep: string;
  maxItemsPerVendor: string;
  useVendorPortal: boolean;
  itemEntryEndsAt: string;
  vendorNotes: string;
  allowVendorSignUp: boolean;
  maxVendorCount: string;
}

type EditableBazaar = Omit<Bazaar, 'id' | 'status' | 'createdBy' | 'role' | 'version'>;

/** Returns a schedule that starts at the next full hour of today in `timeZone`. */
export function createDefaultSchedule(nowMs: number, timeZone: string): Schedule {
  const { hour, minute } = createTimeOfDayConverter(timeZone)(nowMs);
  const currentHour = subMinutes(startOfMinute(nowMs), minute);
  const start = addHours(currentHour, hour === LAST_HOUR_OF_DAY ? 0 : 1);
  return {
    startsAt: start.toISOString(),
    endsAt: addHours(start, DEFAULT_DURATION_HOURS).toISOString(),
  };
}

/** Moves `schedule` to `startsAt`, and keeps its duration. */
export function moveSchedule(schedule: Schedule, startsAt: string): Schedule {
  const durationMs = Date.parse(schedule.endsAt) - Date.parse(schedule.startsAt);
  return { startsAt, endsAt: new Date(Date.parse(startsAt) + durationMs).toISOString() };
}

export function createDefaultBazaar(region: Region, nowMs: number): EditableBazaar {
  return {
    ...region,
    ...createDefaultSchedule(nowMs, region.timeZone),
    name: '',
    type: 'children',
    commissionPct: 15,
    labelFeeCents: 0,
    useLabels: true,
    scanMode: 'camera',
    settlementMode: 'manual',
    preSorted: false,
    participationFeeCents: 0,
    payoutRoundingCents: 0,
    allowPriceOverride: false,
    priceStepCents: MIN_PRICE_CENTS,
    useVendorPortal: false,
    vendorNotes: '',
    allowVendorSignUp: false,
  };
}

export function getBazaarFormValues(
  bazaar: EditableBazaar,
  formatter: Formatter,
): BazaarFormValues {
  const formatFee = (cents: number): string =>
    cents === 0 ? '' : formatter.formatAmountInput(cents);

  return {
    name: bazaar.name,
    type: bazaar.type,
    startsAt: bazaar.startsAt,
    endsAt: bazaar.endsAt,
    currency: bazaar.currency,
    timeZone: bazaar.timeZone,
    locale: bazaar.locale,
    commission: formatter.formatPercentageInput(bazaar.commissionPct),
    labelFee: formatFee(bazaar.labelFeeCents),
    useLabels: bazaar.useLabels,
    scanMode: bazaar.scanMode,
    settlementMode: bazaar.settlementMode,
    preSorted: bazaar.preSorted,
    participationFee: formatFee(bazaar.participationFeeCents),
    payoutRoundingCents: bazaar.payoutRoundingCents,
    allowPriceOverride: bazaar.allowPriceOverride,
    priceStep: formatter.formatAmountInput(bazaar.priceStepCents),
    maxItemsPerVendor: bazaar.maxItemsPerVendor?.toString() ?? '',
    useVendorPortal: bazaar.useVendorPortal,
    itemEntryEndsAt: bazaar.itemEntryEndsAt ?? '',
    vendorNotes: bazaar.vendorNotes,
    allowVendorSignUp: bazaar.allowVendorSignUp,
    maxVendorCount: bazaar.maxVendorCount?.toString() ?? '',
  };
}

export function buildBazaarSettings({
  commission,
  labelFee,
  participationFee,
  priceStep,
  ...values
}: BazaarFormValues): Required<BazaarUpdate> {
  return {
    ...values,
    commissionPct: parsePercentage(commission),
    labelFeeCents: parseCents(labelFee),
    participationFeeCents: parseCents(participationFee),
    priceStepCents: parseCents(priceStep),
    maxItemsPerVendor: values.maxItemsPerVendor === '' ? null : Number(values.maxItemsPerVendor),
    maxVendorCount: values.maxVendorCount === '' ? null : Number(values.maxVendorCount),
    itemEntryEndsAt: values.itemEntryEndsAt === '' ? null : values.itemEntryEndsAt,
  };
}

/** Leaves out unchanged settings, so that a save keeps what another organizer changed meanwhile. */
export function getChangedSettings(
  initialValues: BazaarFormValues,
  values: BazaarFormValues,
): BazaarUpdate {
  return getChangedFields(buildBazaarSettings(initialValues), buildBazaarSettings(values));
}
