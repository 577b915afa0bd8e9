// The limits of `SaleCreate` and `Heartbeat` in the API contract. The server would refuse a stored
// value outside them on every retry, after the register took the cash.

export const MAX_LINE_COUNT = 999;

const AMOUNT_LIMITS = { minimum: 0, maximum: 2_000_000_000, step: 1 };
const LIMITS = {
  vendorNumber: { minimum: 1, maximum: 9999, step: 1 },
  priceCents: { minimum: 10, maximum: 999_999, step: 10 },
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
