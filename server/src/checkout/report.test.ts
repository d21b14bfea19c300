import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { at, slot } from '../../test/complex';
import { register } from '../../test/events';
import { TODAY, bodyOf, useCounter } from '../../test/money';
import { useServer } from '../../test/server';
import { write } from '../core/write';
import { grantCredit } from '../payments';

const server = useServer();
const club = useCounter(server);
const { book, take, undo, cancel, topUp, report, taken } = club;

function setHours(opens, closes) {
  const items = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, opens, closes, slot_minutes: 30 }));
  return bodyOf(club.staff.put('/admin/hours?cancel_affected=true', { items }));
}

describe('the till', () => {
  test('keeps cash apart from the credit that lengthened a game, and keeps it after a cancellation', async () => {
    const game = await book({ user_id: club.ana.id });
    await take(game, 4000, 'cash');
    const { resource_id, starts_at } = game;
    const longer = { resource_id, starts_at, ends_at: at('2027-03-12', '20:00') };
    expect((await club.ana.patch(`/bookings/${game.id}`, longer)).body.paid_cents).toBe(8000);
    expect(await taken()).toEqual({ cash: 4000 });
    await cancel(game);
    expect([await taken(), await taken('2027-03-12')]).toEqual([{ cash: 4000 }, {}]);
  });

  test('is split by what the money was for and by who took it, and leaves gifts out', async () => {
    const { ana, bo } = club;
    const evening = await server.addUser('Eve', { role: 'staff' });
    await book({ user_id: ana.id, paid_by: 'card' });
    const entry = await register(ana, await club.addEvent({ fee_cents: 1500 }));
    await evening.post(`/admin/registrations/${entry.id}/paid`, { method: 'cash' });
    for (const [cents, method] of [[5000], [-700, 'cash'], [900, 'none'], [-100, 'none']])
      await topUp(bo, cents, method);

    expect(await report()).toMatchObject({
      taken_cents: { cash: 800, card: 4000, transfer: 0, other: 5000 },
      taken_for_cents: { bookings: 4000, fees: 1500, top_ups: 4300 },
      staff: [
        { name: 'Desk', taken_cents: { cash: -700, card: 4000, other: 5000 } },
        { name: 'Eve', taken_cents: { cash: 1500 } },
      ],
      credit_held_cents: 45_100,
    });
  });

  test('counts the hours after midnight under the day that was open, whatever the hours become', async () => {
    await setHours('06:00', '02:00');
    for (const time of ['01:30', '02:00']) {
      await server.setClock(at('2027-03-11', time));
      await topUp(club.ana, 1000, time === '01:30' ? 'cash' : 'card');
    }
    await setHours('06:00', '22:00');
    expect([await taken(), await taken('2027-03-11')]).toEqual([{ cash: 1000 }, { card: 1000 }]);
    expect(await taken('2026-12-09', '2028-01-01')).toEqual({ cash: 1000, card: 1000 });
  });

  test('refuses days in the wrong order', async () => {
    const reply = await club.staff.get('/admin/money?from=2027-03-11&to=2027-03-10');
    expect(reply).toMatchObject({ status: 400, body: { field: 'to' } });
  });
});

test("debts of any day are listed, but no hold, free game, place in line or standing booking's later week", async () => {
  const { ana, bo, staff, padel2 } = club;
  await take(await book({ user_id: ana.id, player_ids: [bo.id] }), 1500, 'cash');
  await book({ user_id: ana.id, price_cents: 0 }, 19);
  await book({ walk_in_name: 'Wes' }, 20);
  const event = await club.addEvent({ fee_cents: 1000, capacity: 1 });
  for (const player of [ana, bo]) await register(player, event);
  const weekly = { ...slot(padel2, '2027-03-11', '10:00', '11:00'), until: '2027-04-30', user_id: ana.id };
  await bodyOf(staff.post('/admin/standing-bookings', weekly));
  await server.setClock(at('2027-03-13', '09:00'));
  await bodyOf(ana.post('/bookings', slot(padel2, '2027-03-14', '10:00', '11:00', { pay_method: 'app' })));

  const first = await bodyOf(ana.get('/me/debts?limit=2'));
  const rest = await bodyOf(ana.get(`/me/debts?cursor=${first.next_cursor}`));

  expect(
    [...first.items, ...rest.items].map(({ description, due_cents }) => [description, due_cents]),
  ).toEqual([
    ['Padel 2 on Thu 11 Mar, 10:00–11:00', 4000],
    ['Padel 1 on Fri 12 Mar, 18:00–19:00', 2500],
    ['Padel 2 on Thu 18 Mar, 10:00–11:00', 4000],
    ['Autumn Open', 1000],
  ]);
  expect(first.total_cents).toBe(11_500);
  expect((await bo.get('/me/debts')).body.items).toEqual([]);
  expect((await staff.get('/admin/debts')).body.items.map(({ name }) => name)).toContain('Wes');
  expect(await report()).toMatchObject({ owed_cents: 15_500, overdue_cents: 10_500 });
});

test('how full the courts were is counted by the minute, and outlasts the hours and the court', async () => {
  const { staff, padel2, kiosk1 } = club;
  await setHours('06:00', '02:00');
  const late = { starts_at: at('2027-03-12', '23:30'), ends_at: at('2027-03-13', '01:00') };
  await book({ walk_in_name: 'Wes', ...late });
  await book({ walk_in_name: 'Wes' });
  await book({ walk_in_name: 'Wes', resource_id: padel2.id });
  await book({ walk_in_name: 'Wes', ...slot(kiosk1, '2027-03-12', '17:00', '23:00') });
  await cancel(await book({ walk_in_name: 'Wes' }, 10));
  const played = async (...days) =>
    (await report(...days)).court_use.filter(({ booked_minutes }) => booked_minutes > 0);
  const evening = { weekday: 5, hour: 18, booked_minutes: 120, open_minutes: 180 };

  expect(await played('2027-03-12')).toEqual([
    evening,
    { weekday: 5, hour: 23, booked_minutes: 30, open_minutes: 180 },
    { weekday: 5, hour: 24, booked_minutes: 60, open_minutes: 180 },
  ]);
  expect(await played('2027-01-01', '2027-03-25')).toContainEqual({ ...evening, open_minutes: 360 });

  await server.setClock(at('2027-03-14', '09:00'));
  await setHours('06:00', '17:00');
  await staff.delete(`/admin/courts/${padel2.id}`);
  expect(await played('2027-03-12')).toContainEqual(evening);
});

describe('the export', () => {
  async function exported() {
    const text = await bodyOf(club.staff.get(`/admin/money.csv?from=${TODAY}&to=${TODAY}`));
    return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
  }

  test('has a row for each movement, in which a name stays text and an amount is a number', async () => {
    const game = await book({ walk_in_name: '=SUM(A1), "Zoë"' });
    await undo(await bodyOf(take(game, 1234, 'cash')));
    const common = {
      Day: TODAY,
      Time: '09:00',
      Method: 'cash',
      Payer: `'=SUM(A1), "Zoë"`,
      For: 'Booking',
      'Made by': 'Desk',
    };
    expect((await exported()).slice(-3)).toMatchObject([
      {
        Movement: 'Credit added',
        Payer: 'Di',
        Amount: '100.00',
        'In the till': '0.00',
        'In credit': '100.00',
      },
      { ...common, Movement: 'Payment', Amount: '12.34', 'In the till': '12.34' },
      { ...common, Movement: 'Payment undone', Amount: '-12.34', 'In the till': '-12.34' },
    ]);
  });

  test('is whole when it takes several queries', async () => {
    const gifts = Array(996).fill({ user_id: club.ana.id, amount_cents: 1, description: 'Gift' });
    await write(server.services, (tx) => grantCredit(tx, gifts, null));
    const ids = (await exported()).map(({ Id }) => Id);
    expect([ids.length, new Set(ids).size]).toEqual([1000, 1000]);
  });
});
