import { type Expression, type RawBuilder, sql } from 'kysely';

const PLAIN_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
};

/** Text as it is searched and compared: no accents, no capitals, single spaces. */
export function searchKey(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/[øłđðßæœı]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

/** Marks inside a name that people type in several ways, or leave out. */
const JOINERS = "'’‘ʼ`.,‐–-";
const JOINER = new RegExp(`[${JOINERS}]`);
/** In these scripts nothing shows where one part of a name ends. */
const UNSPACED_SCRIPT = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}]/u;
const MIN_PHONE_DIGITS = 3;

function escapeLike(text: string): string {
  return text.replace(/[\\%_]/g, '\\$&');
}

function allOf(conditions: RawBuilder<boolean>[]): RawBuilder<boolean> {
  return sql`(${sql.join([sql`true`, ...conditions], sql` and `)})`;
}

/**
 * Whether each typed word begins a word of the name, in any order: "costa bru" finds Bruno M. Costa, and
 * "oneill" O’Neill, but "mai" doesn't find Ismail. `key` is a column that holds a `searchKey`.
 */
export function nameMatches(key: Expression<unknown>, typed: string): RawBuilder<boolean> {
  const apart = sql`translate(${key}, ${JOINERS}, ${' '.repeat(JOINERS.length)})`;
  const words = sql`(' ' || ${apart} || ' ' || translate(${key}, ${JOINERS}, ''))`;
  const begins = (word: string): RawBuilder<boolean> =>
    sql`${words} like ${`%${UNSPACED_SCRIPT.test(word) ? '' : ' '}${escapeLike(word)}%`}`;
  return allOf(
    searchKey(typed)
      .split(' ')
      .map((word) => word.split(JOINER).filter(Boolean))
      .filter((parts) => parts.length > 0)
      .map((parts) =>
        parts.length === 1
          ? begins(parts.join(''))
          : sql`(${begins(parts.join(''))} or ${allOf(parts.map(begins))})`,
      ),
  );
}

/** Whether what was typed is part of this phone number, however either is spaced. Never true of a name. */
export function phoneMatches(phone: Expression<unknown>, typed: string): RawBuilder<boolean> {
  // A number dialled from inside its country starts with a zero that its international form lacks.
  const digits = typed.replace(/\D/g, '');
  const dialled = digits.replace(/^0+(?=\d{3})/, '');
  if (/\p{L}/u.test(typed) || digits.length < MIN_PHONE_DIGITS) return sql`false`;
  return sql`coalesce(regexp_replace(${phone}, '[^0-9]', '', 'g') like ${`%${dialled}%`}, false)`;
}

/** An address is searched from its start, and anywhere once an "@" is typed, so "mai" is not in "gmail". */
export function emailMatches(email: Expression<unknown>, typed: string): RawBuilder<boolean> {
  const pattern = `${typed.includes('@') ? '%' : ''}${escapeLike(typed.trim().toLowerCase())}%`;
  return sql`coalesce(${email} like ${pattern}, false)`;
}
