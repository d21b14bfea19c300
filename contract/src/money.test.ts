import { expect, test } from 'vitest';
import { formatMoney, parseMoney } from './money';

test.each([
  ['40', 4000],
  ['40.5', 4050],
  ['40,50', 4050],
  [' $ 40 ', 4000],
  ['1,200.00', 120000],
  ['1.200,5', 120050],
  ['1 200', 120000],
  ['-15', -1500],
  [',5', 50],
  ['1.200', null],
  ['4o', null],
  ['', null],
  ['1.200.50', null],
])('"%s" is %s cents', (typed, cents) => expect(parseMoney(typed)).toBe(cents));

test('cents show only when there are some', () => {
  expect([4000, 4050].map((cents) => formatMoney(cents, 'USD'))).toEqual(['$40', '$40.50']);
});
