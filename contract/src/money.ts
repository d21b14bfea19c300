// Tables rather than Intl, whose data differs between a phone and the server: both must reach the same price.

const WITHOUT_CENTS = new Set(
  `AFN ALL BIF CLP COP DJF GNF HUF IDR IQD IRR ISK JPY KMF KPW KRW LAK LBP MGA MMK PKR PYG RWF SLL SOS SYP UGX
  VND VUV XAF XOF XPF YER`.split(/\s+/),
);
const WITH_THOUSANDTHS = new Set('BHD JOD KWD LYD OMR TND'.split(' '));
const WITH_DECIMAL_COMMA = new Set(
  `ANG AOA ARS AZN BAM BGN BOB BRL BYN CRC CZK DKK DZD EUR GEL KZT MAD MDL MKD MZN NOK PLN RON RSD RUB SEK SRD
  TRY UAH UYU UZS VES`.split(/\s+/),
);

/** What people write beside an amount, apart from the currency's code and its symbols. */
const LOCAL_MARKS: Record<string, string[]> = {
  CHF: ['fr'],
  CNY: ['元', 'rmb'],
  INR: ['rs'],
  JPY: ['円', 'yen'],
  KRW: ['원', 'won'],
  PEN: ['s/'],
  TRY: ['tl'],
  USD: ['us$'],
  VND: ['đ'],
};

/** In hundredths: 100 for yen, 1 for dollars. */
export function smallestUnitCents(currency: string): number {
  return WITHOUT_CENTS.has(currency) ? 100 : 1;
}

const formats = new Map<string, Intl.NumberFormat>();

function formatOf(
  currency: string,
  digits: number,
  currencyDisplay: 'symbol' | 'narrowSymbol' = 'symbol',
): Intl.NumberFormat {
  const key = currency + digits + currencyDisplay;
  const format =
    formats.get(key) ??
    new Intl.NumberFormat('en', {
      style: 'currency',
      currency,
      currencyDisplay,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  formats.set(key, format);
  return format;
}

/** "$40" or "$40.50". An amount is in hundredths, whatever the currency. */
export function formatMoney(amountCents: number, currency: string): string {
  return formatOf(currency, amountCents % 100 === 0 ? 0 : 2).format(amountCents / 100);
}

function squeezed(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{Cf}]/gu, '');
}

function withoutCurrency(text: string, currency: string): string {
  const symbols = (['symbol', 'narrowSymbol'] as const).map((display) =>
    formatOf(currency, 0, display).format(0).replace('0', ''),
  );
  const marks = [currency, ...symbols, ...(LOCAL_MARKS[currency] ?? [])]
    .map(squeezed)
    .flatMap((mark) => (/[a-z]$/.test(mark) ? [`${mark}.`, mark] : [mark]))
    .sort((a, b) => b.length - a.length);
  const leading = marks.find((mark) => text.startsWith(mark));
  if (leading) return text.slice(leading.length);
  const trailing = marks.find((mark) => text.endsWith(mark));
  return trailing ? text.slice(0, -trailing.length) : text;
}

const SIGN = /^[-−+]/;
/** "40,-" and "500/-" say that there are no cents. */
const NO_CENTS = /[.,/][-–—]$/;
const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
/** India groups by twos above the thousands. */
const GROUPED = /^([1-9]\d{0,2}([.,'’])(?:\d{3}\2)*\d{3}|[1-9]\d?(,)(?:\d\d,)+\d{3})(?:([.,])(\d*))?$/;
const THREE_AFTER_ONE_MARK = /^[1-9]\d{0,2}([.,])\d{3}$/;

function splitDigits(text: string, currency: string): { whole: string; fraction: string } | null {
  const loneMark = THREE_AFTER_ONE_MARK.exec(text)?.[1];
  const isFraction = loneMark === '.' && WITH_THOUSANDTHS.has(currency);
  const dotGroups = WITHOUT_CENTS.has(currency) || WITH_DECIMAL_COMMA.has(currency);
  if (loneMark === '.' && !isFraction && !dotGroups) return null;
  const grouped = isFraction ? null : GROUPED.exec(text);
  if (grouped) {
    const [, whole = '', groupMark, indianMark, decimalMark, fraction = ''] = grouped;
    return decimalMark === (groupMark ?? indianMark) ? null : { whole: whole.replace(/\D/g, ''), fraction };
  }
  const [, whole = '', fraction = ''] = PLAIN.exec(text) ?? [];
  return whole || fraction ? { whole, fraction } : null;
}

/**
 * Cents from an amount as people type it in a currency: "40,5", "$ 1,200.00", "-15", "₩30000", "Rp 150.000".
 * Null for anything else, such as "1.200" dollars, which could mean two amounts.
 */
export function parseMoney(typed: string, currency: string): number | null {
  const text = squeezed(typed);
  const bare = withoutCurrency(text.replace(SIGN, ''), currency).replace(NO_CENTS, '');
  const signs = [text, bare].flatMap((part) => SIGN.exec(part) ?? []);
  const digits = splitDigits(bare.replace(SIGN, ''), currency);
  if (!digits || signs.length > 1 || /[1-9]/.test(digits.fraction.slice(2))) return null;
  const amount = Number(digits.whole) * 100 + Number(digits.fraction.padEnd(2, '0').slice(0, 2));
  return signs.some((sign) => sign !== '+') && amount > 0 ? -amount : amount;
}
