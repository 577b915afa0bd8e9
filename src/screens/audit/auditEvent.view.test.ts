import { createFormatter } from '../../utils/formatter';
import { getAuditEventCaption, getAuditEventTitle } from './auditEvent.view';

const formatter = createFormatter({ locale: 'en-GB', currency: 'EUR', timeZone: 'UTC' });
const createEvent = (action, details) => ({
  action,
  details,
  actorName: 'Maria',
  createdAt: '2027-03-13T10:47:00Z',
});

test.each([
  ['fee_changed', { field: 'labelFeeCents', previousValue: '0', newValue: '20' }, '€0.00 → €0.20'],
  [
    'fee_changed',
    { field: 'commissionPct', vendorNumber: 42, previousValue: 'null', newValue: '12.5' },
    'Vendor 42 · Bazaar’s rate → 12.5%',
  ],
  [
    'fee_changed',
    { field: 'participationFeeStatus', previousValue: 'due', newValue: 'waived' },
    'Due → Waived',
  ],
  [
    'role_changed',
    { memberName: 'Jonas', previousValue: 'helper', newValue: 'cashier' },
    'Jonas · Helper → Cashier',
  ],
])('the caption of %s with %j starts with "%s"', (action, details, expected) => {
  const [actual] = getAuditEventCaption(createEvent(action, details), formatter).split('\n');

  expect(actual).toBe(expected);
});

test('an event without details has only its time and user as caption', () => {
  const actual = getAuditEventCaption(createEvent('bazaar_closed', {}), formatter);

  expect(actual).toBe('13 Mar 2027, 10:47 · Maria');
});

test('the title of a fee change names the fee', () => {
  const actual = getAuditEventTitle(createEvent('fee_changed', { field: 'commissionPct' }));

  expect(actual).toBe('Commission changed');
});
