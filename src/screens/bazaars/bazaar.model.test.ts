import { createFormatter } from '../../utils/formatter';
import {
  createDefaultBazaar,
  createDefaultSchedule,
  getChangedSettings,
  buildBazaarSettings,
  getBazaarFormValues,
} from './bazaar.model';

const region = { currency: 'EUR', timeZone: 'Europe/Berlin', locale: 'de-DE' };
const formatter = createFormatter(region);
const bazaar = createDefaultBazaar(region, Date.parse('2027-03-13T08:20:00Z'));

describe('createDefaultSchedule', () => {
  it.each([
    { title: 'at the next full hour', now: '08:20', timeZone: 'Europe/Berlin', expected: '09:00' },
    { title: 'today in the last hour', now: '22:40', timeZone: 'Europe/Berlin', expected: '22:00' },
    { title: 'at a full local hour', now: '08:20', timeZone: 'Asia/Kolkata', expected: '08:30' },
  ])('starts $title', ({ now, timeZone, expected }) => {
    const actual = createDefaultSchedule(Date.parse(`2027-03-13T${now}:00Z`), timeZone);

    expect(actual.startsAt).toBe(`2027-03-13T${expected}:00.000Z`);
  });
});

describe('buildBazaarSettings', () => {
  it('restores every setting that the form was filled with', () => {
    const expected = {
      ...bazaar,
      commissionPct: 12.35,
      labelFeeCents: 5,
      participationFeeCents: 120_000,
      priceStepCents: 50,
      maxItemsPerVendor: 60,
      maxVendorCount: 100,
      itemEntryEndsAt: '2027-03-12T18:00:00Z',
    };

    const actual = buildBazaarSettings(getBazaarFormValues(expected, formatter));

    expect(actual).toEqual(expected);
  });
});

describe('getChangedSettings', () => {
  const initialValues = getBazaarFormValues({ ...bazaar, maxItemsPerVendor: 60 }, formatter);

  it('omits an amount whose text differs but whose cents are equal', () => {
    expect(getChangedSettings(initialValues, { ...initialValues, priceStep: '.1' })).toEqual({});
  });

  it('removes an emptied limit with null', () => {
    const actual = getChangedSettings(initialValues, { ...initialValues, maxItemsPerVendor: '' });

    expect(actual).toEqual({ maxItemsPerVendor: null });
  });
});
