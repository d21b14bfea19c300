import { type ImportRow, asOneLine, cents, newMember, parseMoney } from '@sports-complex/contract';
import { searchKey } from '../db/search-key';
import type { FileRow, MemberFile } from './import-file';

/** What people and programs write in place of leaving a cell empty. */
const NO_VALUE = /^(\p{Pd}+|n\/?a|none|null|\?)$/iu;
/** A row that sums the others up, whose "credit" is everyone's. */
const TOTALS = /^((grand |sub-? ?)?totals?|sum(?=:|$| of )|summe|gesamt|totale)\b/i;

/** Our own export, like a spreadsheet, puts an apostrophe before text that could be taken for a formula. */
function cleaned(cell = ''): string {
  return asOneLine(cell).replace(/^'(?=[-=+@\d])/, '');
}

/** "Name" may hold the whole name, or only the part that the column beside it doesn't. */
function joinName(first: string, name: string, last: string): string {
  const isInName = (part: string): boolean =>
    ` ${searchKey(name).replaceAll(',', '')} `.includes(` ${searchKey(part)} `);
  return [isInName(first) ? '' : first, name, isInName(last) ? '' : last].filter(Boolean).join(' ');
}

/** A row as the member whom it would add, or as refused, with the cause. */
export function readRow(
  { line, cells }: FileRow,
  { headings, columns }: MemberFile,
  currency: string,
): ImportRow {
  const under = (places: number[]): string[] => places.map((place) => cleaned(cells[place]));
  const firstValue = (places: number[]): string | null =>
    under(places).find((cell) => cell !== '' && !NO_VALUE.test(cell)) ?? null;
  const typed = {
    name: joinName(under(columns.first).join(), under(columns.name).join(), under(columns.last).join()),
    email: firstValue(columns.email),
    phone: firstValue(columns.phone),
  };
  const credit = firstValue(columns.credit);
  const refuse = (message: string): ImportRow => ({
    line,
    ...typed,
    credit_cents: 0,
    outcome: 'refused',
    message,
  });

  if (cells.slice(headings.length).some((cell) => cell.trim()))
    return refuse(
      'It has more cells than there are headings. Put any name or amount with a comma in quotes.',
    );
  if (!/\p{L}/u.test(typed.name)) return refuse('It has no name.');
  if (/\p{Cc}/u.test(typed.name)) return refuse('The name has hidden characters. Type it again.');
  if (TOTALS.test(typed.name) && !typed.email && !typed.phone) return refuse('It is a total, not a member.');
  if (/^\d[.,]\d+E\+\d+$/i.test(typed.phone ?? ''))
    return refuse(`The spreadsheet turned the phone into ${typed.phone}. Format that column as text.`);

  const member = newMember.safeParse(typed);
  if (!member.success) {
    const [issue] = member.error.issues;
    const field = issue?.path[0] as keyof typeof typed;
    return refuse(
      field === 'name' ? `${issue?.message}.` : `"${typed[field]}" can't be used. ${issue?.message}.`,
    );
  }
  const amount = cents.safeParse(credit === null ? 0 : parseMoney(credit, currency));
  if (!amount.success) return refuse(`The credit is "${credit}". ${amount.error.issues[0]?.message}.`);
  return { line, ...typed, ...member.data, credit_cents: amount.data, outcome: 'added' };
}
