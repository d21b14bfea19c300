import { randomUUID } from 'node:crypto';
import { MAX_FACTS } from '@sports-complex/contract';
import { beforeEach, expect, it } from 'vitest';
import { openComplex } from '../../../test/complex';
import { useServer } from '../../../test/server';
import { write } from '../../core/write';
import { forgetQuestionsOf, recordUnanswered } from './unanswered';

const server = useServer();
let staff, ana;
beforeEach(async () => {
  ({ staff } = await openComplex(server));
  ana = await server.addUser('Ana Conceição');
});

async function ask(member, text) {
  const socket = await member.connect();
  socket.send({ type: 'chat.message', id: randomUUID(), text });
  return (await socket.next({ type: 'chat.reply' })).text;
}

const unanswered = async () => (await staff.get('/admin/unanswered-questions')).body.items;

it('applies an added, changed or removed fact at once', async () => {
  const { id } = (await staff.post('/admin/facts', { topic: 'Parking', text: 'Behind the gate.' })).body;
  expect(await ask(ana, 'is there parking?')).toContain('Behind the gate.');
  await staff.patch(`/admin/facts/${id}`, { text: 'On the roof.' });
  expect(await ask(ana, 'is there parking?')).toContain('On the roof.');
  await staff.delete(`/admin/facts/${id}`);
  expect(await ask(ana, 'is there parking?')).not.toContain('On the roof.');
  expect((await staff.patch(`/admin/facts/${id}`, {})).status).toBe(404);
});

it('counts repeats of an unanswered question, and turns it into a fact', async () => {
  await ask(ana, 'Is there a sauna?');
  await ask(await server.addUser('Bruno'), 'is there a SAUNA');
  const [question, ...others] = await unanswered();
  expect(others).toEqual([]);
  expect(question).toEqual({
    id: expect.any(String),
    text: 'Is there a sauna?',
    times_asked: 2,
    last_asked_at: expect.any(String),
  });
  await staff.post('/admin/facts', { topic: 'Sauna', text: 'Open on weekends.', question_id: question.id });
  expect(await unanswered()).toEqual([]);
  expect(await ask(ana, 'Is there a sauna?')).toContain('Open on weekends.');

  await write(server.services, (tx) => forgetQuestionsOf(tx, ana.id));
  expect((await staff.get('/admin/facts')).body.items).toMatchObject([{ topic: 'Sauna', question: null }]);
});

it("leaves out the asker's name, e-mail and phone number", async () => {
  const asked = 'Sauna on 2027-03-12? ana conceicao, ana@example.com, +55 (11) 91234-5678';
  await write(server.services, (tx) => recordUnanswered(tx, ana, asked));
  const [question] = await unanswered();
  expect(question.text).toBe('Sauna on 2027-03-12? … …, …, …');
  await staff.delete(`/admin/unanswered-questions/${question.id}`);
  expect(await unanswered()).toEqual([]);
});

it('refuses an empty fact, one too many, and players', async () => {
  const fact = { topic: 'Pets', text: 'On a lead.' };
  expect(await staff.post('/admin/facts', { ...fact, text: ' ' })).toMatchObject({ status: 400 });
  expect((await ana.post('/admin/facts', fact)).status).toBe(403);
  expect((await ana.get('/admin/unanswered-questions')).status).toBe(403);
  await write(server.services, (tx) =>
    tx.db.insertInto('facts').values(Array(MAX_FACTS).fill(fact)).execute(),
  );
  expect(await staff.post('/admin/facts', fact)).toMatchObject({ status: 422, body: { code: 'fact_limit' } });
});

it.each([
  ['Does jin park use the sauna?', 'Does … … use the sauna?'],
  ["Is Mr Park's locker near João da Silva-Reis?", "Is Mr …'s locker near … … …-…?"],
  ['Where do I park a bus?', 'Where do I park a bus?'],
])("leaves other members' names out of %j", async (asked, stored) => {
  for (const name of ['Jin Park', 'João da Silva-Reis']) await server.addUser(name);
  await write(server.services, (tx) => recordUnanswered(tx, ana, asked));
  expect(await unanswered()).toMatchObject([{ text: stored }]);
});
