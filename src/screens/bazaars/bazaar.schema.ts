import { boolean, mixed, object, string, type ObjectSchema } from 'yup';

import type {
  BazaarType,
  PayoutRoundingCents,
  ScanMode,
  SettlementMode,
} from '../../api/generated';
import { i18n } from '../../i18n';
import { MAX_VENDOR_NUMBER } from '../../sync/saleLimits';
import { FEE_LIMITS, type AmountLimits } from '../../utils/amount';
import {
  createAmountSchema,
  createCommissionSchema,
  createIntegerSchema,
  createTextSchema,
  nameSchema,
} from '../../utils/fieldSchemas';
import type { Formatter } from '../../utils/formatter';
import type { BazaarFormValues, Schedule } from './bazaar.model';
import type { CopyFormValues } from './copy.model';

const PRICE_STEP_LIMITS: AmountLimits = { minCents: 10, maxCents: 10_000, stepCents: 10 };

const scheduleFields = {
  startsAt: string().required(),
  endsAt: string()
    .required()
    .test(
      'isAfterStart',
      () => i18n.t('bazaars:form.endsAt.error'),
      (endsAt, { parent }) => Date.parse(endsAt) > Date.parse((parent as Schedule).startsAt),
    ),
};

export function createBazaarSchema(formatter: Formatter): ObjectSchema<BazaarFormValues> {
  const feeSchema = createAmountSchema({ limits: FEE_LIMITS, formatter });
  return object({
    ...scheduleFields,
    name: nameSchema,
    type: string<BazaarType>().required(),
    currency: string().required(),
    timeZone: string().required(),
    locale: string().required(),
    commission: createCommissionSchema({ isRequired: true }),
    labelFee: feeSchema,
    useLabels: boolean().required(),
    scanMode: string<ScanMode>().required(),
    settlementMode: string<SettlementMode>().required(),
    preSorted: boolean().required(),
    participationFee: feeSchema,
    payoutRoundingCents: mixed<PayoutRoundingCents>().required(),
    allowPriceOverride: boolean().required(),
    priceStep: createAmountSchema({ isRequired: true, limits: PRICE_STEP_LIMITS, formatter }),
    maxItemsPerVendor: createIntegerSchema({ min: 1, max: 999 }),
    useVendorPortal: boolean().required(),
    itemEntryEndsAt: string().defined(),
    vendorNotes: createTextSchema({ maxLength: 5000 }),
    allowVendorSignUp: boolean().required(),
    maxVendorCount: createIntegerSchema({ min: 1, max: MAX_VENDOR_NUMBER }),
  });
}

export const copySchema: ObjectSchema<CopyFormValues> = object({
  ...scheduleFields,
  name: nameSchema,
  includeTeam: boolean().required(),
  includeVendors: boolean().required(),
  includeUnsoldItems: boolean().required(),
  openImmediately: boolean().required(),
});
