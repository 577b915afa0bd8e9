import { createFormatter } from '../../utils/formatter';
import { getDifferenceBadge, getRegisterStatus } from './register.view';

const formatter = createFormatter({ locale: 'en-GB', currency: 'EUR', timeZone: 'Europe/Berlin' });
const register = {
  isSyncComplete: false,
  lastHeartbeatAt: '2027-03-13T13:02:00Z',
  saleCount: 5,
  receivedSaleCount: 5,
};

describe('getRegisterStatus', () => {
  it.each([
    ['Synced now', 30, {}],
    ['2 unsynced', 30, { saleCount: 7 }],
    ['Seen 14:02', 600, {}],
    ['Closed', 600, { isSyncComplete: true }],
  ])('is "%s" %i seconds after a heartbeat with %j', (expected, ageSeconds, fields) => {
    const now = Date.parse(register.lastHeartbeatAt) + ageSeconds * 1000;

    const actual = getRegisterStatus({ ...register, ...fields }, now, formatter).label;

    expect(actual).toBe(expected);
  });
});

describe('getDifferenceBadge', () => {
  it.each([
    [0, 'None'],
    [450, '€4.50 over'],
    [-50, '€0.50 short'],
  ])('describes %i cents as "%s"', (differenceCents, expected) => {
    expect(getDifferenceBadge(differenceCents, formatter).label).toBe(expected);
  });
});
