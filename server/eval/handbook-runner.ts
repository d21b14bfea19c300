import { readAhead } from '../src/assistant/reading';
import { write } from '../src/core/write';
import type { ClubHandbook } from './handbooks/handbooks';
import type { Answered } from './handbooks/table';
import { receptionClub } from './reception/club';
import { seedReceptionClub } from './reception/seed';
import { addUser } from './seed';
import { startEvalServer } from './server';

/** Gives the reception club each handbook in turn, in place of its own facts, and asks each question on an empty thread. */
export async function askHandbooks(
  handbooks: ClubHandbook[],
  options: { encoder: boolean },
): Promise<Answered[]> {
  const server = await startEvalServer(receptionClub.now, options);
  const { services, call } = server;
  const chat = await server.chatAs((await seedReceptionClub(server, { facts: [] })).players.get('newcomer')!);
  const staff = (await write(services, (tx) => addUser(tx, 'Editor', 'staff'))).id;
  await call(staff, 'PATCH /admin/complex', { address: null, phone: null });
  const answers: Answered[] = [];
  for (const { facts, questions } of handbooks) {
    const ids: string[] = [];
    for (const { topic, text } of facts)
      ids.push((await call(staff, 'POST /admin/facts', { topic, text })).id);
    await readAhead(services);
    for (const question of questions) {
      await chat.clear();
      const { text, prompts } = await chat.say(question.text);
      const keysOf = (some: typeof facts): string[] => some.map(({ key }) => key);
      const quoted = keysOf(facts.filter((fact) => text.includes(fact.text)));
      answers.push({
        ...question,
        quoted,
        offered: keysOf(facts.filter(({ topic }) => prompts.includes(topic))),
      });
    }
    for (const id of ids) await call(staff, `DELETE /admin/facts/${id}`);
  }
  await server.close();
  return answers;
}
