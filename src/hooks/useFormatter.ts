import { createFormatter, type Formatter, type FormatterOptions } from '../utils/formatter';
import { useBazaarField } from './useBazaar';
import { useLocale } from './useLocale';

// Intl objects are slow to construct in Hermes, so all components share them.
const formatterCache = new Map<string, Formatter>();

function getFormatter(options: FormatterOptions): Formatter {
  const cacheKey = `${options.locale} ${options.currency} ${options.timeZone}`;
  const formatter = formatterCache.get(cacheKey) ?? createFormatter(options);
  formatterCache.set(cacheKey, formatter);
  return formatter;
}

/** Formats in the user's language, for a bazaar that need not be the selected one. */
export function useFormatterFor({
  currency,
  timeZone,
}: Omit<FormatterOptions, 'locale'>): Formatter {
  return getFormatter({ locale: useLocale(), currency, timeZone });
}

/** Formats in the user's language, and in the selected bazaar's currency and time zone. */
export function useFormatter(): Formatter {
  return useFormatterFor({
    currency: useBazaarField('currency'),
    timeZone: useBazaarField('timeZone'),
  });
}
