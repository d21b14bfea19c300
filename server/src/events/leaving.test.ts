import { expect, test } from 'vitest';
import { act, creditOf, namesIn, noticesOf, pay, register, reread, useClub, view } from '../../test/events';
import { useServer } from '../../test/server';
import { write } from '../core/write';
import { mergeEventsOf } from './leaving';

const server = useServer();
const club = useClub(server);

async function erase(member) {
  const { body: request } = await member.post('/deletion-requests');
  await club.staff.post(`/admin/deletion-requests/${request.id}/complete`);
}

test.each([
  ['suspending', (member) => club.staff.patch(`/admin/users/${member.id}`, { suspended: true })],
  ['deleting', erase],
])('%s a member frees their places and invites, and tells the others', async (_, takeOut) => {
  const { ana, bo, cy, di } = club;
  const single = await club.addEvent({ capacity: 1 });
  const pairs = await club.addEvent({ format: 'pair', fee_cents: 3000 });
  for (const player of [ana, bo]) await register(player, single);
  const joined = await register(cy, pairs, ana);
  await act(ana, 'accept', joined);
  await pay(cy, joined);
  const unanswered = await register(di, await club.addEvent({ format: 'pair' }), ana);

  await takeOut(ana);

  expect(await namesIn(bo, single)).toEqual(['Bo']);
  expect((await view(cy, pairs)).my_registration).toBeNull();
  expect(await noticesOf(cy, 'event_cancelled')).toEqual([
    "Your pair's registration for Autumn Open was cancelled, because your partner can't take part. $30 is back in your credit.",
  ]);
  expect(await reread(di, unanswered)).toMatchObject({ status: 'invited', partner_id: null });
  expect(await noticesOf(di, 'event_invite')).toEqual([
    "The player whom you invited to Autumn Open can't take part. Pick another partner.",
  ]);
});

test('merging two accounts moves registrations, and leaves one place where both had one', async () => {
  const { ana, bo } = club;
  const [once, twice] = [await club.addEvent(), await club.addEvent({ fee_cents: 3000 })];
  await register(ana, once, bo);
  for (const player of [ana, bo]) await pay(player, await register(player, twice));

  await write(server.services, (tx) => mergeEventsOf(tx, { from: ana.id, into: bo.id }));

  expect([await namesIn(bo, once), await namesIn(bo, twice)]).toEqual([['Bo'], ['Bo']]);
  expect(await creditOf(ana)).toBe(10_000);
});
