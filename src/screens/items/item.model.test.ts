import { createFormatter } from '../../utils/formatter';
import { createItemSchema } from './item.model';

const formatter = createFormatter({ locale: 'en', currency: 'EUR', timeZone: 'UTC' });

it.each([
  { price: '4.20', expected: true },
  { price: '4.30', expected: false },
])(
  'reports $expected for $price with a step of 0.50 and a savedPrice of 4.20',
  ({ price, expected }) => {
    const schema = createItemSchema(50, formatter, '4.20');

    expect(schema.isValidSync({ description: 'Hat', size: '', price })).toBe(expected);
  },
);
