const formats = new Map<string, Intl.NumberFormat>();

/** "$40" or "$40.50". An amount is in hundredths, whatever the currency. */
export function formatMoney(amountCents: number, currency: string): string {
  const digits = amountCents % 100 === 0 ? 0 : 2;
  const key = `${currency}${digits}`;
  const format =
    formats.get(key) ??
    new Intl.NumberFormat('en', {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  formats.set(key, format);
  return format.format(amountCents / 100);
}

const PLAIN_AMOUNT = /^(\d*)(?:[.,](\d{0,2}))?$/;
const GROUPED_AMOUNT = /^(\d{1,3}([.,])\d{3}(?:\2\d{3})*)(?!\2)[.,](\d{1,2})$/;

/**
 * Cents from an amount as people type it: "40", "40.5", "40,50", "$ 1,200.00", "-15".
 * Null for anything else, including "1.200", which could mean two amounts.
 */
export function parseMoney(typed: string): number | null {
  const bare = typed.replace(/\s|R\$|[$€£¥₹]/g, '');
  const unsigned = bare.replace(/^[-−+]/, '');
  const grouped = GROUPED_AMOUNT.exec(unsigned);
  const plain = PLAIN_AMOUNT.exec(grouped ? `${grouped[1]?.replace(/\D/g, '')}.${grouped[3]}` : unsigned);
  if (!plain || !/\d/.test(unsigned)) return null;
  const amount = Number(plain[1]) * 100 + Number((plain[2] ?? '').padEnd(2, '0'));
  return /^[-−]/.test(bare) && amount > 0 ? -amount : amount;
}
