import { createCalendar } from '@sports-complex/contract';
import { startsInText } from './booking-text';

const calendar = createCalendar(() => -180);

test.each([
  ['2027-01-09T06:00-03:00', '2027-01-09T09:00-03:00', 'in 3 h'],
  ['2027-01-09T06:00-03:00', '2027-01-11T22:00-03:00', 'in 2 days'],
  ['2027-01-09T23:00-03:00', '2027-01-11T07:00-03:00', 'in 2 days'],
])('at %s, a booking at %s starts %s', (now, startsAt, text) => {
  expect(startsInText(calendar, startsAt, Date.parse(now))).toBe(text);
});
