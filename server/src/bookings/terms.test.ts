import { beforeEach, describe, expect, test } from 'vitest';
import { FRIDAY, bookGame, callsOn, creditOf, noticesTo, openClub } from '../../test/bookings';
import { at, slot } from '../../test/complex';
import { START, useServer } from '../../test/server';
import { whyNotMovable } from '.';

const server = useServer();
const [TODAY, THURSDAY, SATURDAY] = ['2027-03-10', '2027-03-11', '2027-03-13'];
const AT_ONCE = { pay_method: 'app', paid_by: 'credit' };
let staff, ana, bia, padel1, padel2, tennis1;
beforeEach(async () => void ({ staff, ana, bia, padel1, padel2, tennis1 } = await openClub(server)));

const book = (terms = {}, user = ana) => bookGame(user, padel1, FRIDAY, '18:00', '19:00', terms);
const setRules = async (rules) => expect((await staff.patch('/admin/rules', rules)).status).toBe(200);

describe('the cancellation deadline', () => {
  test("is kept when the rule changes, and worked out anew by a member's move", async () => {
    const game = await book();
    await setRules({ cancel_notice_hours: 48 });
    await server.setClock(at(THURSDAY, '18:00'));
    expect((await game.read(ana)).body.cancel_until).toBe(at(FRIDAY, '06:00'));
    expect((await game.move(ana, padel1, SATURDAY, '17:00', '18:00')).body.cancel_until).toBe(
      at(THURSDAY, '17:00'),
    );
    expect((await game.cancel(ana)).body.message).toContain('until 48 hours before');
  });

  test('is never brought forward by a staff move, though it ends at the start', async () => {
    const game = await book();
    const deadlineAfter = async (...place) => (await game.move(staff, padel1, ...place)).body.cancel_until;
    expect(await deadlineAfter(FRIDAY, '10:00', '11:00')).toBe(at(FRIDAY, '06:00'));
    expect(await deadlineAfter(THURSDAY, '10:00', '11:00')).toBe(at(THURSDAY, '10:00'));
    expect(await deadlineAfter(FRIDAY, '12:00', '13:00')).toBe(at(FRIDAY, '06:00'));
    expect(await deadlineAfter(SATURDAY, '18:00', '19:00')).toBe(at(SATURDAY, '06:00'));
  });

  test('gives a new booking its minutes to undo, which a move does not renew', async () => {
    await setRules({ undo_minutes: 10 });
    const [undone, moved] = [
      await bookGame(ana, padel1, TODAY, '12:00', '13:00', AT_ONCE),
      await bookGame(ana, padel2, TODAY, '12:00', '13:00'),
    ];
    await server.setClock(at(TODAY, '09:10'));
    expect([(await undone.cancel(ana)).body.status, await creditOf(ana)]).toEqual(['cancelled', 10_000]);
    expect((await moved.move(ana, padel2, TODAY, '14:00', '15:00')).body.cancel_until).toBe(
      at(TODAY, '09:10'),
    );
    await server.setClock(at(TODAY, '09:11'));
    expect((await moved.cancel(ana)).body.code).toBe('too_late');
  });

  test('gains no minutes to undo from a move after staff have raised them', async () => {
    const game = await book();
    await setRules({ undo_minutes: 30 });
    await game.move(ana, padel1, TODAY, '12:00', '13:00');
    expect((await game.cancel(ana)).body.code).toBe('too_late');
  });

  test('does not stop a game being lengthened until it ends', async () => {
    const [game, other] = [await book(AT_ONCE), await bookGame(ana, padel2, FRIDAY, '18:00', '19:00')];
    await server.setClock(at(FRIDAY, '18:55'));
    expect(
      await whyNotMovable(
        server.services,
        { ...ana, role: 'player' },
        game.id,
        slot(padel1, FRIDAY, '18:00', '20:00'),
      ),
    ).toBeNull();
    expect((await game.read(ana)).body.ends_at).toBe(game.ends_at);
    expect((await game.move(ana, padel1, FRIDAY, '18:00', '20:00')).body).toMatchObject({
      price_cents: 8000,
      due_cents: 0,
    });
    expect(await creditOf(ana)).toBe(2000);
    expect((await game.move(ana, padel1, FRIDAY, '18:00', '19:00')).body.code).toBe('too_late');
    await server.setClock(at(FRIDAY, '19:00'));
    expect((await other.move(ana, padel2, FRIDAY, '18:00', '20:00')).body.code).toBe('not_upcoming');
  });
});

describe('the limit', () => {
  test('counts what a member owns, and a standing week only once they have moved it', async () => {
    await setRules({ max_upcoming: 1 });
    const weekly = { ...slot(tennis1, FRIDAY, '10:00', '11:00'), until: '2027-06-30', user_id: ana.id };
    const { id, bookings } = (await staff.post('/admin/standing-bookings', weekly)).body;
    await book({ player_ids: [ana.id] }, bia);
    const listed = async (query) => (await ana.get(`/bookings?when=upcoming&${query}`)).body.items.length;
    expect([await listed('standing_weeks=2'), await listed(`standing_id=${id}`)]).toEqual([
      3,
      bookings.length,
    ]);

    const [first, second] = bookings.map(callsOn);
    expect((await first.move(ana, tennis1, SATURDAY, '10:00', '11:00')).body.standing_id).toBeNull();
    expect((await second.move(ana, tennis1, SATURDAY, '11:00', '12:00')).body.code).toBe('booking_limit');
    expect((await ana.post('/bookings', slot(padel2, SATURDAY, '12:00', '13:00'))).body.message).toContain(
      'have 1 upcoming court booking,',
    );
  });
});

describe('the price', () => {
  test('must be the one that was shown', async () => {
    const game = await book({ expected_price_cents: 4000 });
    await staff.patch(`/admin/courts/${padel1.id}`, { price_per_hour_cents: 5000 });
    const shown = { expected_price_cents: 4000 };
    const replies = [
      await ana.post('/bookings', slot(padel1, FRIDAY, '10:00', '11:00', { ...shown, ...AT_ONCE })),
      await game.move(ana, padel1, FRIDAY, '10:00', '11:00', shown),
    ];
    for (const reply of replies)
      expect(reply).toMatchObject({ status: 409, body: { code: 'price_changed', price_cents: 5000 } });
    expect([(await game.read(ana)).body.price_cents, await creditOf(ana)]).toEqual([4000, 10_000]);
  });

  test("that staff set survives their move of the same length, but not another length or a member's move", async () => {
    const game = await book({ user_id: ana.id, price_cents: 1500 }, staff);
    const priceAfter = async (...move) => (await game.move(...move)).body.price_cents;
    expect(await priceAfter(staff, tennis1, FRIDAY, '10:00', '11:00')).toBe(1500);
    expect(await priceAfter(staff, tennis1, FRIDAY, '10:00', '13:00')).toBe(9000);
    expect(await priceAfter(staff, padel1, FRIDAY, '10:00', '11:00', { price_cents: 0 })).toBe(0);
    expect(await priceAfter(ana, padel2, FRIDAY, '10:00', '11:00', { price_cents: 0 })).toBe(4000);
  });

  test('that staff lower is refunded, and one that their move raises becomes due', async () => {
    const game = await book(AT_ONCE);
    expect((await game.move(staff, padel1, FRIDAY, '18:00', '20:00')).body.due_cents).toBe(4000);
    await server.setClock(at(SATURDAY, '09:00'));
    expect((await game.change(staff, { price_cents: 2500 })).body).toMatchObject({
      paid_cents: 2500,
      due_cents: 0,
    });
    expect(await noticesTo(ana)).toEqual([
      'Your booking of Padel 1 on Fri 12 Mar, 18:00–19:00 now ends at 20:00. It now costs $80.',
      'The desk changed the price of Padel 1 on Fri 12 Mar, 18:00–20:00 to $25. $15 is back in your credit.',
    ]);
  });
});

describe('booking and paying at once', () => {
  test('is one step, once for a retry, and leaves a hold when the credit runs out', async () => {
    const order = (from, to) =>
      ana.post('/bookings', slot(padel1, FRIDAY, from, to, AT_ONCE), { 'idempotency-key': from });
    const replies = await Promise.all([
      order('10:00', '12:00'),
      order('10:00', '12:00'),
      order('12:00', '14:00'),
    ]);
    expect(replies[1].body).toEqual(replies[0].body);
    expect([replies[0], replies[2]].map(({ body }) => `${body.status} ${body.paid_cents}`).sort()).toEqual([
      'confirmed 8000',
      'held 0',
    ]);
    expect(await creditOf(ana)).toBe(2000);
  });

  test('at the desk takes the money or books nothing, and is not for members', async () => {
    const order = (user, terms) => user.post('/bookings', slot(padel1, FRIDAY, '10:00', '13:00', terms));
    expect((await order(ana, { paid_by: 'cash' })).status).toBe(403);
    expect((await order(staff, { user_id: ana.id, paid_by: 'credit' })).body.code).toBe('not_enough_credit');
    const walkIn = { walk_in_name: 'Zed', walk_in_phone: '555 0100', note: 'Two rackets', paid_by: 'cash' };
    const { body } = await order(staff, walkIn);
    expect((await staff.get(`/admin/bookings/${body.id}`)).body).toMatchObject({
      payment_status: 'paid',
      phone: '555 0100',
      note: 'Two rackets',
    });
    expect((await staff.get(`/admin/money?from=${TODAY}&to=${TODAY}`)).body.taken_cents.cash).toBe(12_000);
  });
});

test('a move to where it already is passes for the owner, but not for a player or once cancelled', async () => {
  const game = await book({ player_ids: [bia.id] });
  const stay = async (user) => (await game.move(user, padel1, FRIDAY, '18:00', '19:00')).status;
  expect([await stay(ana), await stay(bia)]).toEqual([200, 403]);
  await game.cancel(ana);
  expect(await stay(ana)).toBe(422);
});

test('a hold that runs out is told to its players', async () => {
  await book({ pay_method: 'app', player_ids: [bia.id] });
  await server.setClock(at(TODAY, '09:10'));
  const told =
    'The hold on Padel 1 on Fri 12 Mar, 18:00–19:00 ran out, so it is not booked. Nothing was charged.';
  expect([await noticesTo(ana), (await noticesTo(bia)).at(-1)]).toEqual([[told], told]);
});

test("after the clock ran ahead and was put back, what hasn't happened is upcoming and reminded", async () => {
  const game = await book();
  await server.setClock(at('2027-04-10', '09:00'));
  expect((await game.read(ana)).body.status).toBe('completed');
  await server.setClock(START);
  expect((await ana.get('/bookings?when=upcoming')).body.items).toMatchObject([
    { id: game.id, status: 'confirmed' },
  ]);
  const block = {
    resource_ids: [padel1.id],
    starts_at: game.starts_at,
    ends_at: game.ends_at,
    reason: 'Rain',
  };
  expect((await staff.post('/admin/blocks', block)).body.code).toBe('bookings_affected');
  await server.setClock(at(FRIDAY, '16:00'));
  expect(await noticesTo(ana)).toEqual([expect.stringMatching(/^Coming up/)]);
});

test("a played booking keeps its sport when the court's changes", async () => {
  const game = await book();
  await server.setClock(game.ends_at);
  expect((await staff.patch(`/admin/courts/${padel1.id}`, { sport: 'tennis' })).status).toBe(200);
  expect((await game.read(ana)).body.sport).toBe('padel');
});

test('each move, and a cancellation, raises the sequence of the calendar entry', async () => {
  const game = await book();
  const sequence = async () => /SEQUENCE:(\d+)/.exec((await game.calendar(ana)).body.ics)[1];
  const seen = [await sequence()];
  for (const change of [() => game.move(ana, padel2, FRIDAY, '10:00', '11:00'), () => game.cancel(ana)])
    seen.push(await change().then(sequence));
  expect(seen).toEqual(['0', '1', '2']);
});
