import { expect, test } from 'vitest';
import { MAX_AMOUNT_CENTS } from './fields';
import { formatMoney, parseMoney } from './money';

test.each([
  ['USD', '40', 4000],
  ['USD', '40.5', 4050],
  ['USD', '40,50', 4050],
  ['USD', ' $ 40 ', 4000],
  ['USD', '40 usd', 4000],
  ['USD', '1,200', 120_000],
  ['USD', '1,200.00', 120_000],
  ['USD', '1.200,5', 120_050],
  ['USD', '1 200', 120_000],
  ['USD', '1,500,000', 150_000_000],
  ['USD', '-15', -1500],
  ['USD', '$-15', -1500],
  ['USD', '−$15', -1500],
  ['USD', ',5', 50],
  ['EUR', '1.200 €', 120_000],
  ['EUR', '40,-', 4000],
  ['BRL', 'R$ 1.234,56', 123_456],
  ['CHF', "Fr. 1'200.50", 120_050],
  ['SEK', '1\u00a0200 kr', 120_000],
  ['PLN', '40,50 zł', 4050],
  ['MXN', '$1,200', 120_000],
  ['INR', 'Rs. 1,50,000/-', 15_000_000],
  ['KWD', '12.500', 1250],
  ['JPY', '3,000', 300_000],
  ['JPY', '￥３，０００', 300_000],
  ['JPY', '3000円', 300_000],
  ['KRW', '₩30000', 3_000_000],
  ['IDR', '150.000', 15_000_000],
  ['IDR', 'Rp1.500.000,00', 150_000_000],
  ['VND', '150.000đ', 15_000_000],
])('in %s, "%s" is %s cents', (currency, typed, cents) => expect(parseMoney(typed, currency)).toBe(cents));

test.each(['', '$', '4o', '40k', '1e3', '1.200', '40.505', '1.200.50', '1,20,0', '€40', '--5', '4-0'])(
  '"%s" is no amount of dollars',
  (typed) => expect(parseMoney(typed, 'USD')).toBeNull(),
);

test('cents show only when there are some', () => {
  expect([4000, 4050].map((cents) => formatMoney(cents, 'USD'))).toEqual(['$40', '$40.50']);
});

test('whatever is shown reads back the same, in every currency', () => {
  const amounts = [0, 5, 4050, -4000, 300_000, 15_000_000, MAX_AMOUNT_CENTS];
  for (const currency of Intl.supportedValuesOf('currency'))
    expect(
      amounts.map((cents) => parseMoney(formatMoney(cents, currency), currency)),
      currency,
    ).toEqual(amounts);
});
