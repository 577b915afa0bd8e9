import { mixed, object, type ObjectSchema } from 'yup';

import type { ParticipationFeeStatus, Role, Vendor, VendorCreate } from '../../api/generated';
import { MAX_VENDOR_NUMBER } from '../../sync/saleLimits';
import { parsePercentage } from '../../utils/amount';
import {
  createCommissionSchema,
  createEmailSchema,
  createIntegerSchema,
  createTextSchema,
  nameSchema,
} from '../../utils/fieldSchemas';
import type { Formatter } from '../../utils/formatter';
import { formatIban } from './vendor.view';

export interface VendorFormValues {
  name: string;
  number: string;
  phone: string;
  email: string;
  payoutNote: string;
  iban: string;
  commissionPct: string;
  participationFeeStatus: ParticipationFeeStatus;
}

export const vendorFormSchema: ObjectSchema<VendorFormValues> = object({
  name: nameSchema,
  number: createIntegerSchema({ min: 1, max: MAX_VENDOR_NUMBER }),
  phone: createTextSchema({ maxLength: 40 }),
  email: createEmailSchema(),
  payoutNote: createTextSchema({ maxLength: 500 }),
  // The server validates the country's length and the check digits.
  iban: createTextSchema({ maxLength: 50 }),
  commissionPct: createCommissionSchema(),
  participationFeeStatus: mixed<ParticipationFeeStatus>().defined(),
});

export function getVendorFormValues(
  vendor: Partial<Vendor>,
  { formatPercentageInput }: Formatter,
): VendorFormValues {
  return {
    name: vendor.name ?? '',
    number: vendor.number?.toString() ?? '',
    phone: vendor.phone ?? '',
    email: vendor.email ?? '',
    payoutNote: vendor.payoutNote ?? '',
    iban: formatIban(vendor.iban ?? ''),
    commissionPct:
      vendor.commissionPct === undefined ? '' : formatPercentageInput(vendor.commissionPct),
    participationFeeStatus: vendor.participationFeeStatus ?? 'due',
  };
}

/** Returns the fields that `role` may save. An empty field clears the stored value. */
export function buildVendorFields(
  values: VendorFormValues,
  role: Role,
): Omit<VendorCreate, 'id' | 'number'> {
  const { name, phone, email, payoutNote, iban, commissionPct, participationFeeStatus } = values;
  const contactFields = { name, phone, email, payoutNote };
  if (role !== 'organizer') {
    return contactFields;
  }
  return {
    ...contactFields,
    iban,
    commissionPct: commissionPct === '' ? null : parsePercentage(commissionPct),
    participationFeeStatus,
  };
}
