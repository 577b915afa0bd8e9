export const MIN_PRICE_CENTS = 10;
export const MAX_PRICE_CENTS = 999_999;
export const MAX_AMOUNT_CENTS = 2_000_000_000;

export type ParsedAmount = { cents: number } | { error: 'invalid' | 'ambiguous' };

export interface AmountLimits {
  minCents: number;
  maxCents: number;
  stepCents: number;
}

export const FEE_LIMITS: AmountLimits = { minCents: 0, maxCents: 999_999, stepCents: 1 };

const MAX_UNIT_DIGIT_COUNT = 9;

// Units are listed instead of accepting any word, so that "50 ct" is not read as 50.00.
const currencyPatterns = [
  /^(?:[A-Z]{0,2}[€$£¥₹₺₴₪]|[A-Z]{3})?$/,
  /^(?:eur|euros?|chf|s?fr\.?|franken|kr\.?|zł|kč|lei)$/i,
];
// Captures the sign, the text before the number, the number, a dash for ".00", and the text after.
const amountPattern =
  /^([-−+]?)([^\d., ]*[rR]\.|[^\d., ]*) ?([\d.,][\d.,'’ ]*?)([.,][-–—]{1,2})? ?([^\d.,\-–— ]+\.?)?$/;
const ambiguousNumberPattern = /^[1-9]\d{0,2}[.,]\d{3}$/;
// Each captures the units and the decimals.
const numberPatterns = [
  /^(\d*)(?:[.,](\d{0,2})0*)?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2})0*)?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2})0*)?$/,
  /^([1-9]\d{0,2}(?:['’ ]\d{3})+)(?:[.,](\d{0,2})0*)?$/,
];

function isCurrencyOrEmpty(text: string): boolean {
  return currencyPatterns.some((pattern) => pattern.test(text));
}

function parseNumber(text: string): ParsedAmount {
  if (ambiguousNumberPattern.test(text)) {
    return { error: 'ambiguous' };
  }
  const match = numberPatterns.map((pattern) => pattern.exec(text)).find(Boolean);
  const [, groupedUnits = '', decimals = ''] = match ?? [];
  const units = groupedUnits.replace(/\D/g, '');
  if (units + decimals === '' || units.length > MAX_UNIT_DIGIT_COUNT) {
    return { error: 'invalid' };
  }
  return { cents: Number(units + decimals.padEnd(2, '0')) };
}

/** Parses text such as "4,50 €", "Fr 4.-" or "1,200.00", with the same result in every locale. */
export function parseAmount(text: string): ParsedAmount {
  const match = amountPattern.exec(text.trim().replace(/\s+/g, ' '));
  const [, sign, prefix = '', number = '', dashDecimals = '', suffix = ''] = match ?? [];
  if (!isCurrencyOrEmpty(prefix) || !isCurrencyOrEmpty(suffix)) {
    return { error: 'invalid' };
  }
  const amount = parseNumber(number + dashDecimals.slice(0, 1));
  const isNegative = sign === '-' || sign === '−';
  return 'cents' in amount && isNegative ? { cents: -amount.cents } : amount;
}

export function validateAmount(
  text: string,
  { minCents, maxCents, stepCents }: AmountLimits,
): ParsedAmount | { error: 'range' | 'step' } {
  const amount = parseAmount(text);
  if ('error' in amount) {
    return amount;
  }
  if (amount.cents < minCents || amount.cents > maxCents) {
    return { error: 'range' };
  }
  return amount.cents % stepCents === 0 ? amount : { error: 'step' };
}

/** Returns the lowest and highest price that is a multiple of `stepCents`. */
export function getPriceLimits(stepCents: number = MIN_PRICE_CENTS): AmountLimits {
  return {
    minCents: stepCents,
    maxCents: MAX_PRICE_CENTS - (MAX_PRICE_CENTS % stepCents),
    stepCents,
  };
}

/** Returns the cents of validated form text, and 0 for an empty field. */
export function parseCents(text: string): number {
  if (text.trim() === '') {
    return 0;
  }
  const amount = parseAmount(text);
  if ('error' in amount) {
    throw new RangeError(`text must be a validated amount, received an ${amount.error} one`);
  }
  return amount.cents;
}

/** Returns the value of a validated percentage, which has two decimals at most. */
export function parsePercentage(text: string): number {
  return parseCents(text) / 100;
}

export function sumLinePrices(lines: readonly { priceCents: number }[]): number {
  return lines.reduce((totalCents, line) => totalCents + line.priceCents, 0);
}
