import { getDecimalSeparator } from './numberFormat';

/** An ISO 8601 string, epoch milliseconds or a date. */
type Timestamp = string | number | Date;

export interface FormatterOptions {
  locale: string;
  currency: string;
  timeZone: string;
}

export interface Formatter {
  /** `€1,200.00` */
  formatAmount: (cents: number) => string;
  /** `€50` for a whole amount, otherwise `€4.50` */
  formatShortAmount: (cents: number) => string;
  /** `1200.00`, for an input */
  formatAmountInput: (cents: number) => string;
  /** `5,640` */
  formatCount: (count: number) => string;
  /** `51.7%` for 51.7 */
  formatPercentage: (percentage: number) => string;
  /** `12.5`, for an input */
  formatPercentageInput: (percentage: number) => string;
  /** `10:47` */
  formatTime: (timestamp: Timestamp) => string;
  /** `13 Mar 2027` */
  formatDate: (timestamp: Timestamp) => string;
  /** `13 Mar 2027, 10:47` */
  formatDateTime: (timestamp: Timestamp) => string;
  /** `Saturday, 13 March` */
  formatWeekday: (timestamp: Timestamp) => string;
  isSameDay: (first: Timestamp, second: Timestamp) => boolean;
  currencySymbol: string;
}

const timeOptions = { hour: 'numeric', minute: '2-digit' } as const;
const dateOptions = { day: 'numeric', month: 'short', year: 'numeric' } as const;

export function createFormatter({ locale, currency, timeZone }: FormatterOptions): Formatter {
  const amountFormat = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: 2,
  });
  const wholeAmountFormat = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  const decimalSeparator = getDecimalSeparator(locale);
  const countFormat = new Intl.NumberFormat(locale);
  const percentageFormat = new Intl.NumberFormat(locale, {
    style: 'percent',
    maximumFractionDigits: 2,
  });

  function createTimestampFormat(
    options: Intl.DateTimeFormatOptions,
  ): (timestamp: Timestamp) => string {
    const format = new Intl.DateTimeFormat(locale, { ...options, timeZone });
    return (timestamp) => format.format(new Date(timestamp));
  }

  const formatDate = createTimestampFormat(dateOptions);

  // Dividing by 100 is for display only: rounding to two decimals restores the exact cents.
  return {
    formatAmount: (cents) => amountFormat.format(cents / 100),
    formatShortAmount: (cents) =>
      (cents % 100 === 0 ? wholeAmountFormat : amountFormat).format(cents / 100),
    formatAmountInput: (cents) => (cents / 100).toFixed(2).replace('.', decimalSeparator),
    formatCount: (count) => countFormat.format(count),
    formatPercentage: (percentage) => percentageFormat.format(percentage / 100),
    formatPercentageInput: (percentage) => String(percentage).replace('.', decimalSeparator),
    formatTime: createTimestampFormat(timeOptions),
    formatDate,
    formatDateTime: createTimestampFormat({ ...dateOptions, ...timeOptions }),
    formatWeekday: createTimestampFormat({ weekday: 'long', day: 'numeric', month: 'long' }),
    isSameDay: (first, second) => formatDate(first) === formatDate(second),
    currencySymbol: wholeAmountFormat.format(0).replace(/[0\s]/g, ''),
  };
}

/** Returns the time alone for a `timestamp` on the day of `now`, and otherwise the date too. */
export function formatRecentTime(timestamp: string, now: number, formatter: Formatter): string {
  return formatter.isSameDay(timestamp, now)
    ? formatter.formatTime(timestamp)
    : formatter.formatDateTime(timestamp);
}
