import { z } from 'zod';

/** A thousand million whole units. */
export const MAX_AMOUNT_CENTS = 100_000_000_000;
export const PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;

const FIRST_YEAR = 2000;
const LAST_YEAR = 2100;
const YEAR_MESSAGE = `Use a year from ${FIRST_YEAR + 1} to ${LAST_YEAR - 1}`;

function hasUsableYear(isoText: string, margin = 0): boolean {
  const year = Number(isoText.slice(0, 4));
  return year >= FIRST_YEAR + margin && year <= LAST_YEAR - margin;
}

export const id = z.guid('That is not a valid id').toLowerCase();
export const byId = z.object({ id });

/** Nearly every instant is already so, and printing a date is slow. */
const UTC_WITH_MILLIS = /\.\d{3}Z$/;

const INSTANT_MESSAGE = 'Give an instant such as 2027-03-10T18:00:00Z';

/** Java leaves out seconds that are zero, and strftime the offset's colon. */
function inLongForm(value: string): string {
  if (UTC_WITH_MILLIS.test(value)) return value;
  return value.replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
}

/** Any ISO 8601 instant goes in; UTC with milliseconds comes out, so instants compare as text. */
export const instant = z
  .string(INSTANT_MESSAGE)
  .overwrite(inLongForm)
  .check(z.iso.datetime({ offset: true, error: INSTANT_MESSAGE }))
  .overwrite((value) => (UTC_WITH_MILLIS.test(value) ? value : (new Date(value).toJSON() ?? value)))
  .refine(hasUsableYear, YEAR_MESSAGE);

/** A year narrower at each end, so that a day's slots are valid instants in any zone. */
export const localDate = z.iso
  .date('Give a date such as 2027-03-10')
  .refine((date) => hasUsableYear(date, 1), YEAR_MESSAGE);

/** "9:00", "09:00:00" and "24:00" are all taken; "HH:MM" comes out. */
export const localTime = z
  .string('Give a time such as 18:00')
  .trim()
  .regex(/^(([01]?\d|2[0-3]):[0-5]\d|24:00)(:00)?$/, 'Give a time such as 18:00')
  .overwrite((value) =>
    value
      .replace(/^(\d):/, '0$1:')
      .slice(0, 5)
      .replace('24:', '00:'),
  );

export const cents = z
  .int('Give an amount such as 40 or 40.50')
  .min(0, "The amount can't be negative")
  .max(MAX_AMOUNT_CENTS, 'That amount is too large');

/** Free text, which may be empty. PostgreSQL can store neither NUL nor half a surrogate pair. */
export function text(label: string, maxLength: number): z.ZodString {
  return z
    .string(`${label} is required`)
    .trim()
    .max(maxLength, `${label} can have at most ${maxLength} characters`)
    .refine((value) => !/[\0\p{Cs}]/u.test(value), `${label} has a character that can't be saved`);
}

/** Marks that come along unseen with pasted text, or that turn the text after them around. Joiners stay. */
const INVISIBLE_MARKS = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;

export function asOneLine(typed: string): string {
  return typed.replace(INVISIBLE_MARKS, '').replace(/\s+/g, ' ').trim().normalize();
}

/** One required line, such as a name. */
export function line(label: string, maxLength: number): z.ZodString {
  return text(label, maxLength).overwrite(asOneLine).min(1, `${label} is required`);
}

/** A call sent again with the same key, as after a lost reply, changes nothing more. */
export const idempotencyHeader = z.looseObject({
  'idempotency-key': line('Idempotency-Key', 200).optional(),
});

export const queryFlag = z.enum(['true', 'false']).optional();

export const pageQuery = z.object({
  cursor: z.string().max(300).describe('The `next_cursor` of the page before').optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuery>;

export type Page<T> = { items: T[]; next_cursor: string | null };

export function pageOf<T extends z.ZodType>(
  item: T,
): z.ZodObject<{ items: z.ZodArray<T>; next_cursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next_cursor: z.string().nullable() });
}

export const done = z.object({ ok: z.literal(true) });
export const DONE: z.output<typeof done> = { ok: true };

/** `field` is the dotted path of the input at fault, so that a form can show the message beside it. */
export const errorBody = z.looseObject({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
});
export type ErrorBody = z.output<typeof errorBody>;
