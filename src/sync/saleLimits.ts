import { MAX_AMOUNT_CENTS, MAX_PRICE_CENTS, MIN_PRICE_CENTS } from '../utils/amount';

// The limits of `SaleCreate` and `Heartbeat` in the API contract. The server would refuse a stored
// value outside them on every retry, after the register took the cash.

export const MAX_LINE_COUNT = 999;
export const MAX_VENDOR_NUMBER = 9999;

const AMOUNT_LIMITS = { minimum: 0, maximum: MAX_AMOUNT_CENTS, step: 1 };
const LIMITS = {
  vendorNumber: { minimum: 1, maximum: MAX_VENDOR_NUMBER, step: 1 },
  priceCents: { minimum: MIN_PRICE_CENTS, maximum: MAX_PRICE_CENTS, step: MIN_PRICE_CENTS },
  tenderedCents: AMOUNT_LIMITS,
  floatCents: AMOUNT_LIMITS,
  countedCents: AMOUNT_LIMITS,
};

export function assertWithinLimits(field: keyof typeof LIMITS, value: number): void {
  const { minimum, maximum, step } = LIMITS[field];
  if (!(value >= minimum && value <= maximum && value % step === 0)) {
    throw new RangeError(
      `${field} must be a multiple of ${step} from ${minimum} to ${maximum}, received ${value}`,
    );
  }
}
