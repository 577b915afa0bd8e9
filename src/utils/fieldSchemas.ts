import { string, type StringSchema } from 'yup';

import { i18n } from '../i18n';
import { validateAmount, type AmountLimits } from './amount';
import type { Formatter } from './formatter';

// Every field holds text, and an optional field that is left empty holds ''. Messages are
// functions, so that a schema declared at module level follows the current language.

interface FieldOptions {
  isRequired?: boolean;
}

const MAX_EMAIL_LENGTH = 254;
const EXAMPLE_AMOUNT_CENTS = 450;
const commissionLimits: AmountLimits = { minCents: 0, maxCents: 5000, stepCents: 1 };

function createFieldSchema(
  { isRequired = false }: FieldOptions,
  getErrorMessage?: (text: string) => string | undefined,
): StringSchema<string> {
  return string()
    .trim()
    .defined()
    .test('field', (text, context) => {
      if (text === '') {
        return !isRequired || context.createError({ message: i18n.t('validation.required') });
      }
      const message = getErrorMessage?.(text);
      return message === undefined || context.createError({ message });
    });
}

export function createTextSchema(
  options: FieldOptions & { maxLength: number },
): StringSchema<string> {
  const max = options.maxLength;
  // The server counts code points, where `length` counts UTF-16 units.
  return createFieldSchema(options, (text) =>
    Array.from(text).length > max ? i18n.t('validation.maxLength', { max }) : undefined,
  );
}

export function createEmailSchema(options: FieldOptions = {}): StringSchema<string> {
  // yup's own rule refuses international domain names. The server's validation is authoritative.
  return createTextSchema({ ...options, maxLength: MAX_EMAIL_LENGTH }).matches(
    /^[^\s@]+@[^\s@]+\.[^\s@.]+$/,
    { excludeEmptyString: true, message: () => i18n.t('validation.email') },
  );
}

export function createIntegerSchema(
  options: FieldOptions & { min: number; max: number },
): StringSchema<string> {
  const { min, max } = options;
  return createFieldSchema(options, (text) =>
    /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max
      ? undefined
      : i18n.t('validation.integerRange', { min, max }),
  );
}

/** Returns the message for an amount that is refused, or `undefined` for a valid one. */
export function getAmountErrorMessage(
  text: string,
  limits: AmountLimits,
  { formatAmount, formatAmountInput }: Formatter,
): string | undefined {
  const amount = validateAmount(text, limits);
  if ('cents' in amount) {
    return undefined;
  }
  switch (amount.error) {
    case 'invalid':
      return i18n.t('validation.amountInvalid', {
        example: formatAmountInput(EXAMPLE_AMOUNT_CENTS),
      });
    case 'ambiguous':
      return i18n.t('validation.amountAmbiguous');
    case 'range':
      return i18n.t('validation.amountRange', {
        min: formatAmount(limits.minCents),
        max: formatAmount(limits.maxCents),
      });
    case 'step':
      return i18n.t('validation.amountStep', { step: formatAmount(limits.stepCents) });
  }
}

/** `savedText` is valid even outside `limits`, which can have changed since it was saved. */
export function createAmountSchema(
  options: FieldOptions & { limits: AmountLimits; formatter: Formatter; savedText?: string },
): StringSchema<string> {
  return createFieldSchema(options, (text) =>
    text === options.savedText
      ? undefined
      : getAmountErrorMessage(text, options.limits, options.formatter),
  );
}

/** A percentage from 0 to 50, for `parsePercentage`. */
export function createCommissionSchema(options: FieldOptions = {}): StringSchema<string> {
  return createFieldSchema(options, (text) =>
    'error' in validateAmount(text, commissionLimits) ? i18n.t('validation.commission') : undefined,
  );
}

/** The name of a person, a bazaar or a register. */
export const nameSchema = createTextSchema({ isRequired: true, maxLength: 100 });
