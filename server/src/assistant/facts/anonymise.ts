import { sql } from 'kysely';
import type { Db } from '../../db/schema';
import { searchKey } from '../../db/search-key';

const WORD = /[\p{L}\p{M}\p{N}]+/gu;
const CONTACT_DETAILS = /[^\s@]+@[^\s@]+\.\w+|\+?\(?\d(?:[ ().-]{0,2}\d){8,}/g;
const SHORTEST_NAME = 3;
const REMOVED = '…';

export function wordsOf(text: string): string[] {
  return searchKey(text).match(WORD) ?? [];
}

/** Those of the words that are in a member's name, and whether each is anyone's first name. */
async function findNames(db: Db, words: string[]): Promise<Map<string, boolean>> {
  const { rows } = await sql<{ word: string; is_first: boolean }>`
    with named as materialized (select name_words from users where name_words && ${words}::text[])
    select word, exists (select from named where name_words[1] = word) as is_first
    from unnest(${words}::text[]) as word
    where exists (select from named where word = any(name_words) offset 0)`.execute(db);
  return new Map(rows.map(({ word, is_first }) => [word, is_first]));
}

/**
 * Cuts contact details and members' names. Surnames such as Park are words too, so another member's
 * goes only when it has a capital or follows a name.
 */
export async function anonymise(db: Db, asked: string, askerName: string): Promise<string> {
  const text = asked.replace(CONTACT_DETAILS, REMOVED);
  const names = await findNames(db, wordsOf(text));
  const own = wordsOf(askerName);
  let followsName = false;
  return text.replace(WORD, (word) => {
    const key = searchKey(word);
    const isName =
      own.includes(key) || names.get(key) || (names.has(key) && (followsName || /^\p{Lu}/u.test(word)));
    followsName = isName && (followsName || key.length >= SHORTEST_NAME);
    return followsName ? REMOVED : word;
  });
}
