import { createTimeOfDayConverter } from './timeOfDay';

it.each([
  ['Europe/Berlin', { hour: 0, minute: 5 }],
  ['Asia/Kathmandu', { hour: 4, minute: 50 }],
  ['America/New_York', { hour: 18, minute: 5 }],
])('converts 23:05 UTC to the time of day in %s', (timeZone, expected) => {
  expect(createTimeOfDayConverter(timeZone)('2027-03-13T23:05:00Z')).toEqual(expected);
});
