import { storeExchange } from '../src/assistant/thread/messages';
import { write } from '../src/core/write';
import { at, slot } from './complex';
import { eventBody } from './events';
import { confirmedWin, recordWin } from './matches';
import { uploadPicture } from './photos';
import { idOf } from './routes/common';

async function addBookings(w, player, date) {
  const { staff, owner } = w;
  const wanted = [
    [player, slot(w.tennis1, date, '10:00', '11:00')],
    [player, slot(w.kiosk1, date, '11:00', '16:00')],
    [player, slot(w.padel2, date, '11:00', '12:00')],
    [owner, slot(w.kiosk2, date, '11:00', '16:00')],
  ];
  for (const [{ id: user_id }, booking] of wanted) {
    const id = await idOf(staff.post('/bookings', { ...booking, user_id }));
    await idOf(staff.post(`/admin/bookings/${id}/paid`, { paid: true }));
  }
  await idOf(
    player.post('/watches', {
      sport: 'padel',
      starts_at: at('2027-03-11', '06:00'),
      ends_at: at(date, '23:00'),
    }),
  );
  const { starts_at, ends_at } = slot(w.padel1, date, '08:00', '09:00');
  await idOf(
    staff.post('/admin/blocks', { resource_ids: [w.padel1.id], starts_at, ends_at, reason: 'Class' }),
  );
}

async function addEvents(w, player) {
  const shared = `/events/${await w.id('event')}`;
  const registration_id = await idOf(player.post(`${shared}/registrations`));
  await player.post('/payments', { registration_id });
  await idOf(player.post(`${shared}/photos`, { url: await uploadPicture(player) }));
  const full = await idOf(w.staff.post('/admin/events', eventBody({ capacity: 1 })));
  for (const entrant of [w.owner, player]) await idOf(entrant.post(`/events/${full}/registrations`));
}

async function addRanking({ server, owner, padel1 }, player, date) {
  await confirmedWin(server, padel1, owner, player);
  await player.post(`/matches/${(await recordWin(server, padel1, owner, player)).id}/dispute`);
  await owner.put(`/friends/${player.id}`);
  await idOf(
    player.post('/challenges', { to_id: owner.id, sport: 'padel', proposed_start: at(date, '20:00') }),
  );
}

async function addTalk({ server, owner, staff }, player, date) {
  const reply = { text: 'Hello', cards: [], understood: null, prompts: [] };
  await write(server.services, (tx) =>
    storeExchange(tx, owner.id, { id: crypto.randomUUID(), text: 'Hi' }, reply),
  );
  await idOf(player.post('/desk-messages', { text: 'Is there a sauna?' }));
  await idOf(staff.post('/admin/facts', { topic: date, text: 'Closed.' }));
}

/** Adds players to a world, each of whom adds a row to every list and to everything that staff can cancel. */
export async function addCrowd(world, size) {
  for (let number = 0; number < size; number++) {
    const player = await world.server.addUser(`Player ${number}`, { credit: 5000 });
    const date = `2027-03-${12 + number}`;
    for (const add of [addBookings, addEvents, addRanking, addTalk]) await add(world, player, date);
    await idOf((await world.server.addUser(`Leaver ${number}`)).post('/deletion-requests'));
  }
}
