import { object, type ObjectSchema } from 'yup';

import type { Item, ItemUpdate } from '../../api/generated';
import { getPriceLimits, parseCents } from '../../utils/amount';
import { createAmountSchema, createTextSchema } from '../../utils/fieldSchemas';
import type { Formatter } from '../../utils/formatter';

export interface ItemFormValues {
  description: string;
  size: string;
  price: string;
}

export type ItemFields = Required<ItemUpdate>;

export function createItemSchema(
  priceStepCents: number,
  formatter: Formatter,
  savedPrice?: string,
): ObjectSchema<ItemFormValues> {
  const limits = getPriceLimits(priceStepCents);
  return object({
    description: createTextSchema({ isRequired: true, maxLength: 60 }),
    size: createTextSchema({ maxLength: 20 }),
    price: createAmountSchema({ isRequired: true, limits, formatter, savedText: savedPrice }),
  });
}

export function getItemFormValues(
  { description, size = '', priceCents }: Pick<Item, keyof ItemFields>,
  { formatAmountInput }: Formatter,
): ItemFormValues {
  return { description, size, price: formatAmountInput(priceCents) };
}

export function buildItemFields({ description, size, price }: ItemFormValues): ItemFields {
  return { description, size, priceCents: parseCents(price) };
}
