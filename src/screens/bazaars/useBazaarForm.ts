import { useEffect, useState } from 'react';

import type { Bazaar } from '../../api/generated';
import { useAppForm, type AppForm } from '../../components';
import { useFormatterFor } from '../../hooks/useFormatter';
import type { BazaarFormValues } from './bazaar.model';
import { createBazaarSchema } from './bazaar.schema';

interface BazaarFormOptions {
  defaultValues: BazaarFormValues;
  onSubmit: (values: BazaarFormValues) => Promise<Bazaar>;
  onSuccess: (bazaar: Bazaar) => void;
}

export function useBazaarForm(options: BazaarFormOptions): AppForm<BazaarFormValues> {
  // Error messages name amounts in the currency that is selected in the form.
  const [currency, setCurrency] = useState(options.defaultValues.currency);
  const formatter = useFormatterFor({ ...options.defaultValues, currency });
  const form = useAppForm({
    ...options,
    schema: createBazaarSchema(formatter),
    errorFields: { bazaar_not_in_setup: 'currency' },
    apiFields: {
      commissionPct: 'commission',
      labelFeeCents: 'labelFee',
      participationFeeCents: 'participationFee',
      priceStepCents: 'priceStep',
    },
  });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        name: 'currency',
        formState: { values: true },
        callback: ({ values }) => {
          setCurrency(values.currency);
        },
      }),
    [subscribe],
  );

  return form;
}
