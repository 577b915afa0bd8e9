import { findPeakHour, getHourlyTotals } from './hourlyTotals';

const createHour = (startsAt: string, revenueCents: number) => ({
  startsAt,
  revenueCents,
  saleCount: 1,
});

test("hours are labeled in the bazaar's time zone", () => {
  const actual = getHourlyTotals([createHour('2027-03-13T08:00:00Z', 450)], 'Europe/Berlin');

  expect(actual).toEqual([{ label: '9:00', revenueCents: 450 }]);
});

test('an hour without sales between two others has a total of 0', () => {
  const hours = [createHour('2027-03-13T09:00:00Z', 450), createHour('2027-03-13T11:00:00Z', 300)];

  const actual = getHourlyTotals(hours, 'UTC').map((total) => total.revenueCents);

  expect(actual).toEqual([450, 0, 300]);
});

test('the same local hour is summed across a daylight saving change', () => {
  const hours = [createHour('2027-03-27T09:00:00Z', 450), createHour('2027-03-28T08:00:00Z', 300)];

  const actual = getHourlyTotals(hours, 'Europe/Berlin');

  expect(actual).toEqual([{ label: '10:00', revenueCents: 750 }]);
});

test('a bazaar without sales has no peak hour', () => {
  expect(findPeakHour(getHourlyTotals([], 'UTC'))).toBeUndefined();
});
