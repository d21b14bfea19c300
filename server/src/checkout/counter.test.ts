import { MAX_AMOUNT_CENTS } from '@sports-complex/contract';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { at, slot } from '../../test/complex';
import { creditOf, noticesOf, refusal, register, reread } from '../../test/events';
import { bodyOf, useCounter } from '../../test/money';
import { useServer } from '../../test/server';

const server = useServer();
const club = useCounter(server);
const { book, take, undo, cancel, topUp, billOf, report, taken } = club;

const credits = (...members) => Promise.all(members.map(creditOf));

describe('taking money', () => {
  test('four people pay their parts in four ways, and each gets their own back', async () => {
    const { ana, bo, cy, di } = club;
    const game = await book({ user_id: ana.id });
    await take(game, 1000, 'cash');
    await take(game, 1100, 'card', bo);
    await take(game, 1200, 'transfer', cy);
    expect(await billOf(game)).toMatchObject({ paid_cents: 3300, due_cents: 700, payment_status: 'none' });
    expect(await take(game, 701, 'cash')).toMatchObject({
      status: 422,
      body: { message: 'Only $7 is due.' },
    });
    await take(game, 700, 'credit', di);
    expect(await billOf(game)).toMatchObject({ due_cents: 0, payment_status: 'paid' });
    expect(await noticesOf(di, 'account')).toEqual([
      'The desk took $7 from your credit for Padel 1 on Fri 12 Mar, 18:00–19:00.',
    ]);

    expect(await cancel(game)).toMatchObject({ paid_cents: 0, due_cents: 0, payment_status: 'refunded' });

    expect(await credits(ana, bo, cy, di)).toEqual([11_000, 11_100, 11_200, 10_000]);
    expect(await taken()).toEqual({ cash: 1000, card: 1100, transfer: 1200 });
  });

  test("is refused for too little credit, a walk-in's credit, an unknown payer and a cancelled booking", async () => {
    const dear = await book({ user_id: club.ana.id, price_cents: 10_001 });
    expect(await take(dear, 10_001, 'credit')).toMatchObject(refusal('not_enough_credit'));
    expect((await take(dear, 100, 'cash', { id: crypto.randomUUID() })).status).toBe(404);
    const walkIn = await book({ walk_in_name: 'Wes' }, 19);
    expect(await take(walkIn, 100, 'credit')).toMatchObject(refusal('walk_in_has_no_credit'));
    expect(await take(await cancel(walkIn), 100, 'cash')).toMatchObject(refusal('cancelled'));
    expect(await taken()).toEqual({});
  });

  test('confirms a hold', async () => {
    const wanted = slot(club.padel1, '2027-03-12', '18:00', '19:00', { pay_method: 'app' });
    const hold = await bodyOf(club.ana.post('/bookings', wanted));
    await take(hold, 1000, 'cash');
    await server.setClock(at('2027-03-10', '10:00'));
    expect((await club.ana.get(`/bookings/${hold.id}`)).body).toMatchObject({
      status: 'confirmed',
      due_cents: 3000,
    });
  });

  test('in full happens once, however many ask at the same moment', async () => {
    const game = await book({ user_id: club.ana.id });
    await Promise.all(
      [1, 2, 3].flatMap(() => [
        take(game, 4000, 'cash'),
        club.staff.post(`/admin/bookings/${game.id}/paid`, { paid: true }),
        club.ana.post('/payments', { booking_id: game.id }),
      ]),
    );
    expect(await billOf(game)).toMatchObject({ paid_cents: 4000, payments: [{ amount_cents: 4000 }] });
  });

  test('with nothing due leaves a booking as paid in the app', async () => {
    const game = await book({ user_id: club.ana.id, pay_method: 'app', paid_by: 'credit' });
    const marked = await bodyOf(club.staff.post(`/admin/bookings/${game.id}/paid`, { paid: true }));
    expect(marked).toMatchObject({ pay_method: 'app', paid_cents: 4000 });
  });

  test('in part happens once for one retry key', async () => {
    const game = await book({ user_id: club.ana.id });
    const part = { booking_id: game.id, amount_cents: 1000, method: 'cash' };
    for (const key of ['one', 'one', 'two'])
      await club.staff.post('/admin/payments', part, { 'idempotency-key': key });
    expect(await taken()).toEqual({ cash: 2000 });
  });

  test('a member pays the rest of a confirmed booking from credit, but never an amount that they were not shown', async () => {
    const game = await book({ user_id: club.ana.id });
    await take(game, 1000, 'cash');
    const pay = (expected_cents) => club.ana.post('/payments', { booking_id: game.id, expected_cents });
    expect(await pay(4000)).toMatchObject({ status: 409, body: { code: 'price_changed' } });
    expect((await pay(3000)).body).toEqual({ status: 'paid' });
    expect(await creditOf(club.ana)).toBe(7000);
  });

  test('works up to a thousand million units', async () => {
    const game = await book({ user_id: club.ana.id, price_cents: MAX_AMOUNT_CENTS });
    await take(game, MAX_AMOUNT_CENTS, 'card');
    await topUp(club.ana, MAX_AMOUNT_CENTS, 'card');
    const entry = await register(club.ana, await club.addEvent({ fee_cents: MAX_AMOUNT_CENTS }));
    expect((await club.ana.post('/payments', { registration_id: entry.id })).body.status).toBe('paid');
    expect(await taken()).toEqual({ card: 2 * MAX_AMOUNT_CENTS });
    expect((await topUp(club.ana, MAX_AMOUNT_CENTS + 1)).body.message).toContain('too large');
  });
});

describe('a mistake', () => {
  test('is undone once, by an opposite row on the day that it is found', async () => {
    const game = await book({ user_id: club.ana.id });
    const payment = await bodyOf(take(game, 4000, 'cash'));
    await server.setClock(at('2027-03-11', '09:00'));

    await undo(payment);
    expect((await undo(payment)).body).toMatchObject({ id: payment.id, reversed: true });

    expect([await taken(), await taken('2027-03-11')]).toEqual([{ cash: 4000 }, { cash: -4000 }]);
    expect(await billOf(game)).toMatchObject({ due_cents: 4000, payment_status: 'none' });
    await cancel(game);
    expect(await creditOf(club.ana)).toBe(10_000);
  });

  test("can't be undone once any of it has been refunded", async () => {
    const game = await book({ user_id: club.ana.id });
    const [first, latest] = [await bodyOf(take(game, 2000, 'cash')), await bodyOf(take(game, 2000, 'card'))];
    await club.staff.patch(`/bookings/${game.id}`, { price_cents: 3500 });
    expect(await undo(latest)).toMatchObject(refusal('already_refunded'));
    expect((await undo(first)).status).toBe(200);
    expect(await billOf(game)).toMatchObject({ paid_cents: 1500, due_cents: 2000 });
  });

  test('with a fee is undone too, and credit returns to its payer', async () => {
    const entry = await register(club.ana, await club.addEvent({ fee_cents: 3000 }));
    await club.staff.post(`/admin/registrations/${entry.id}/paid`, { method: 'credit' });
    const { payments } = await bodyOf(club.staff.get(`/admin/payments?registration_id=${entry.id}`));
    await undo(payments[0]);
    expect(await reread(club.ana, entry)).toMatchObject({ payment_status: 'pending', due_cents: 3000 });
    expect((await club.ana.get('/me/credit?limit=2')).body.items).toMatchObject([
      { kind: 'refund', reason: 'mistake', amount_cents: 3000, balance_cents: 10_000 },
      { kind: 'charge', description: 'Autumn Open', amount_cents: -3000, made_by_name: 'Desk' },
    ]);
  });

  test("can't be mended by changing or deleting a row", async () => {
    for (const statement of [sql`update movements set amount_cents = 1`, sql`delete from movements`])
      await expect(statement.execute(server.services.db)).rejects.toThrow('append-only');
  });
});

describe('a refund', () => {
  test('to a walk-in waits, and leaves the till the way that it came, on the day that it is handed back', async () => {
    const game = await book({ walk_in_name: 'Wes' });
    await take(game, 3000, 'cash');
    await take(game, 1000, 'card');
    const payBack = (body = {}) => club.staff.post(`/admin/bookings/${game.id}/paid-back`, body);
    expect(await payBack()).toMatchObject(refusal('nothing_owed'));
    await club.staff.patch(`/bookings/${game.id}`, { price_cents: 3600 });
    await payBack({ method: 'transfer' });
    await cancel(game);
    expect(await report()).toMatchObject({ to_pay_back_cents: 3600, to_pay_back: [{ name: 'Wes' }] });

    await server.setClock(at('2027-03-11', '09:00'));
    expect((await payBack({ expected_cents: 400 })).status).toBe(409);
    await payBack();

    expect((await payBack()).body.payment_status).toBe('refunded');
    expect(await taken()).toEqual({ cash: 3000, card: 1000, transfer: -400 });
    expect(await taken('2027-03-11')).toEqual({ cash: -3000, card: -600 });
    expect((await report()).to_pay_back).toEqual([]);
  });

  test('of a share paid twice goes to whoever paid above their own', async () => {
    const { ana, bo, cy } = club;
    const game = await book({ user_id: ana.id, player_ids: [bo.id, cy.id], guests: ['Leo'] });
    await take(game, 2000, 'cash', cy);
    await take(game, 2000, 'cash', ana);
    const payShare = () => bo.post('/payments', { booking_id: game.id, share: true });
    await payShare();
    await payShare();
    expect(await credits(ana, bo, cy)).toEqual([10_000, 9000, 11_000]);
    expect((await billOf(game)).paid_cents).toBe(4000);
  });

  test('follows its payer into the account that theirs was merged with', async () => {
    const { ana, bo, staff } = club;
    const unclaimed = await bodyOf(staff.post('/admin/users', { name: 'Bo Reis' }));
    const game = await book({ user_id: ana.id });
    await take(game, 4000, 'cash', unclaimed);
    await topUp(unclaimed, 500);
    await bodyOf(staff.post(`/admin/users/${unclaimed.id}/merge`, { into_id: bo.id }));
    await cancel(game);
    expect(await creditOf(bo)).toBe(14_500);
  });

  test('to a deleted member is written off with their credit, and the till stays as it was', async () => {
    const { ana, bo, staff } = club;
    const game = await book({ user_id: ana.id });
    await take(game, 4000, 'cash', bo);
    await take(await book({ user_id: bo.id }, 19), 4000, 'card');
    const request = await bodyOf(bo.post('/deletion-requests'));
    expect(request.prepaid_cents).toBe(8000);
    await bodyOf(staff.post(`/admin/deletion-requests/${request.id}/complete`));
    await cancel(game);
    expect(await taken()).toEqual({ cash: 4000, card: 4000 });
    expect(await report()).toMatchObject({ credit_held_cents: 30_000, to_pay_back_cents: 0 });
  });
});
