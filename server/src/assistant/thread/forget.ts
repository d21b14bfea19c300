import { sql } from 'kysely';
import type { Write } from '../../core/write';
import { forgetQuestionsOf } from '../facts';
import { NO_ACTION, clearThread } from './messages';

const IN_ITS_PLACE = 'This reply named a member who has since been deleted.';

/** A first name alone means this member only to their friends and to those they have played with. */
async function forgetMentionsOf(tx: Write, userId: string): Promise<void> {
  const { name } = await tx.db
    .selectFrom('users')
    .select('name')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const asWholeWords = (words: string): string =>
    `(?<!\\w)${words.replace(/[^\p{L}\p{N}]/gu, '\\$&')}(?!\\w)`;
  await sql`
    with games as (
      select id from bookings where user_id = ${userId} union select booking_id from booking_players where user_id = ${userId}
    ), company as (
      select user_id from friendships where friend_id = ${userId}
      union select user_id from bookings where id in (select id from games)
      union select user_id from booking_players where booking_id in (select id from games)
    ), blanked as (
      update chat_messages set text = ${IN_ITS_PLACE}, action = ${NO_ACTION}
      where role = 'assistant' and (
        concat(text, ' ', action) ~ ${`${userId}|${asWholeWords(name)}`}
        or (user_id in (select user_id from company) and concat(text, ' ', action) ~ ${asWholeWords(name.split(' ')[0]!)})
      )
      returning user_id
    )
    delete from chat_memories
    where user_id in (select user_id from blanked) or strpos(memory::text, ${userId}) > 0`.execute(tx.db);
  tx.outdate('everyone', 'chat');
}

/** Comes before the member's name, friends and games are forgotten. */
export async function forgetChatOf(tx: Write, userId: string): Promise<void> {
  await clearThread(tx, userId);
  await forgetQuestionsOf(tx, userId);
  await forgetMentionsOf(tx, userId);
}
