import { type ImportRow, formatMoney } from '@sports-complex/contract';
import { sql } from 'kysely';
import { hashToken } from '../core/sessions';
import type { Db } from '../db/schema';
import { searchKey } from '../db/search-key';

/** A member, or with a `line`, an earlier row of the file. */
type Person = Pick<ImportRow, 'name' | 'email' | 'phone'> & { line?: number };

const digitsOf = ({ phone }: Person): string => phone?.replace(/\D/g, '') ?? '';
const nameAndPhoneOf = (person: Person): string =>
  `${searchKey(person.name).replaceAll('’', "'")} ${digitsOf(person)}`;

/** Stays with the member whom a row added, so that the row is still known after staff correct or merge them. */
export function fingerprintOf(person: Person): string {
  return hashToken(`${nameAndPhoneOf(person)} ${person.email ?? ''}`);
}

/** Finds people by e-mail, or else by name and phone together. */
export class Register {
  readonly #byEmail = new Map<string, Person>();
  readonly #byNameAndPhone = new Map<string, Person>();
  readonly #withoutEmail = new Map<string, Person>();

  add(person: Person): void {
    const key = nameAndPhoneOf(person);
    this.#byNameAndPhone.set(key, person);
    if (person.email) this.#byEmail.set(person.email, person);
    else this.#withoutEmail.set(key, person);
  }

  find(person: Person): Person | undefined {
    // Two of one name with different e-mails, and no phone to say otherwise, are two people.
    const namesakes = person.email && !person.phone ? this.#withoutEmail : this.#byNameAndPhone;
    return this.#byEmail.get(person.email ?? '') ?? namesakes.get(nameAndPhoneOf(person));
  }
}

/** Keyboards and spreadsheets differ in the apostrophe that they type. */
function spellingsOf({ name }: Person): string[] {
  const key = searchKey(name);
  return [...new Set(["'", '’'].map((apostrophe) => key.replace(/['’]/g, apostrophe)))];
}

/** The members whom any of these rows could be. */
async function loadCandidates(db: Db, rows: ImportRow[]): Promise<(row: ImportRow) => Person | undefined> {
  const anyOf = (values: (string | null)[]) => sql<string>`any(${values}::text[])`;
  const people = db.selectFrom('users').select(['name', 'email', 'phone']).where('deleted', '=', false);
  const [members, imported] = await Promise.all([
    people
      .where((eb) =>
        eb('email', '=', anyOf(rows.map(({ email }) => email))).or(
          'search_name',
          '=',
          anyOf(rows.flatMap(spellingsOf)),
        ),
      )
      .execute(),
    people
      .innerJoin('imported_rows', 'user_id', 'users.id')
      .select('fingerprint')
      .where('fingerprint', '=', anyOf(rows.map(fingerprintOf)))
      .execute(),
  ]);
  const register = new Register();
  for (const member of members) register.add(member);
  const byFingerprint = new Map(imported.map((member) => [member.fingerprint, member]));
  return (row) => register.find(row) ?? byFingerprint.get(fingerprintOf(row));
}

function asExisting(row: ImportRow, { name, line }: Person, currency: string): ImportRow {
  const alias = name === row.name ? '' : `, as ${name}`;
  const who = line ? `The same person as line ${line}.` : `Already a member${alias}.`;
  const credit =
    row.credit_cents > 0 ? ` The ${formatMoney(row.credit_cents, currency)} of credit is not added.` : '';
  return { ...row, outcome: 'exists', message: who + credit };
}

/** Marks the rows whose people are members, or are in `earlier`, to which it adds the rest. */
export async function markExisting(
  db: Db,
  rows: ImportRow[],
  earlier: Register,
  currency: string,
): Promise<ImportRow[]> {
  const findMember = await loadCandidates(
    db,
    rows.filter(({ outcome }) => outcome === 'added'),
  );
  return rows.map((row) => {
    if (row.outcome === 'refused') return row;
    const known = earlier.find(row) ?? findMember(row);
    if (known) return asExisting(row, known, currency);
    earlier.add(row);
    return row;
  });
}
