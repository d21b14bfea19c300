import { HOUR } from '@sports-complex/contract';
import { expect, test } from 'vitest';
import { at } from '../../test/complex';
import {
  EVENT_END,
  EVENT_START,
  REGISTRATION_CLOSES,
  act,
  creditOf,
  noticesOf,
  pay,
  refusal,
  register,
  reread,
  useClub,
} from '../../test/events';
import { START, useServer } from '../../test/server';

const server = useServer();
const club = useClub(server);

async function paidRegistration(fields = {}) {
  const event = await club.addEvent({ fee_cents: 3000, ...fields });
  const registration = await register(club.ana, event);
  await pay(club.ana, registration);
  return { event, registration };
}

test('a fee is charged once and refunded once on cancelling in time', async () => {
  const { ana } = club;
  const { registration } = await paidRegistration();
  expect(registration.payment_status).toBe('pending');
  expect((await pay(ana, registration)).body).toEqual({ status: 'paid' });
  expect(await creditOf(ana)).toBe(7000);

  await act(ana, 'cancel', registration);
  expect((await act(ana, 'cancel', registration)).body.payment_status).toBe('refunded');

  expect(await pay(ana, registration)).toMatchObject(refusal('registration_cancelled'));
  expect(await creditOf(ana)).toBe(10_000);
});

test('cancelling after registration closes keeps the fee', async () => {
  const { registration } = await paidRegistration();
  await server.setClock(Date.parse(REGISTRATION_CLOSES) + 1);
  expect((await act(club.ana, 'cancel', registration)).body).toMatchObject({
    status: 'cancelled',
    payment_status: 'paid',
  });
  expect(await creditOf(club.ana)).toBe(7000);
});

test('too little credit leaves the fee pending and the place kept', async () => {
  const registration = await register(club.ana, await club.addEvent({ fee_cents: 10_001 }));
  expect((await pay(club.ana, registration)).body).toEqual({
    status: 'pending',
    message: expect.stringContaining('desk'),
  });
  expect(await reread(club.ana, registration)).toMatchObject({
    status: 'confirmed',
    payment_status: 'pending',
  });
});

test('nothing is paid without a place, or for a free event', async () => {
  const { event } = await paidRegistration({ capacity: 1 });
  const waiting = await register(club.bo, event);
  expect(await pay(club.bo, waiting)).toMatchObject(refusal('no_place_yet'));
  expect(await club.staff.post(`/admin/registrations/${waiting.id}/paid`)).toMatchObject(
    refusal('no_place_yet'),
  );
  expect(await pay(club.bo, await register(club.bo, await club.addEvent()))).toMatchObject(
    refusal('nothing_to_pay'),
  );
});

test('a pair pays one fee, from the one who registered, who also gets the refund', async () => {
  const { ana, bo } = club;
  const pair = await register(ana, await club.addEvent({ format: 'pair', fee_cents: 3000 }), bo);
  await act(bo, 'accept', pair);
  expect((await pay(bo, pair)).status).toBe(403);
  await pay(ana, pair);
  expect([await creditOf(ana), await creditOf(bo)]).toEqual([7000, 10_000]);
  await act(bo, 'cancel', pair);
  expect([await creditOf(ana), await creditOf(bo)]).toEqual([10_000, 10_000]);
  expect(await noticesOf(ana, 'event_cancelled')).toEqual([
    "Bo cancelled your pair's registration for Autumn Open. $30 is back in your credit.",
  ]);
});

test('a paid invite that lapses is refunded', async () => {
  await paidRegistration({ format: 'pair' });
  await server.setClock(Date.parse(START) + 48 * HOUR);
  expect(await creditOf(club.ana)).toBe(10_000);
  expect(await noticesOf(club.ana, 'event_cancelled')).toEqual([
    'Your place in Autumn Open was released, because no partner accepted in time. $30 is back in your credit.',
  ]);
});

test('a fee paid at the desk takes no credit, and comes back as credit', async () => {
  const registration = await register(club.ana, await club.addEvent({ fee_cents: 3000 }));
  expect((await club.staff.post(`/admin/registrations/${registration.id}/paid`)).body.payment_status).toBe(
    'paid',
  );
  await pay(club.ana, registration);
  expect(await creditOf(club.ana)).toBe(10_000);
  await club.staff.delete(`/admin/registrations/${registration.id}`);
  await club.staff.delete(`/admin/registrations/${registration.id}`);
  expect(await creditOf(club.ana)).toBe(13_000);
});

test('staff cancelling the event refunds what was paid, even after closing and a change of fee', async () => {
  const { event, registration } = await paidRegistration({ capacity: 1 });
  await register(club.bo, event);
  await club.staff.patch(`/admin/events/${event.id}`, { fee_cents: 9000 });
  await server.setClock(Date.parse(REGISTRATION_CLOSES) + 1);

  await club.staff.delete(`/admin/events/${event.id}`);
  expect((await club.staff.delete(`/admin/events/${event.id}`)).status).toBe(200);

  expect(await creditOf(club.ana)).toBe(10_000);
  expect(await reread(club.ana, registration)).toMatchObject({
    status: 'cancelled',
    payment_status: 'refunded',
  });
  expect(await noticesOf(club.ana, 'event_cancelled')).toEqual([
    'Autumn Open was cancelled. $30 is back in your credit.',
  ]);
  expect(await noticesOf(club.bo, 'event_cancelled')).toEqual(['Autumn Open was cancelled.']);
  expect(await noticesOf(club.bo, 'waitlist_promoted')).toEqual([]);
  expect((await club.ana.get(`/events/${event.id}`)).status).toBe(404);
});

async function paidPair() {
  const event = await club.addEvent({ format: 'pair', fee_cents: 3000 });
  const pair = await register(club.ana, event, club.bo);
  await act(club.bo, 'accept', pair);
  await club.staff.post('/admin/payments', {
    registration_id: pair.id,
    amount_cents: 1000,
    method: 'card',
    payer_id: club.cy.id,
  });
  await pay(club.ana, pair);
  return { event, pair };
}

test('each hears only of their own money, also someone who paid without being in the event', async () => {
  const { event } = await paidPair();
  await club.staff.delete(`/admin/events/${event.id}`);
  const heard = await Promise.all(
    [club.ana, club.bo, club.cy].map((one) => noticesOf(one, 'event_cancelled')),
  );
  expect(heard.flat()).toEqual([
    'Autumn Open was cancelled. $20 is back in your credit.',
    'Autumn Open was cancelled.',
    'A registration for Autumn Open that you paid for was cancelled. $10 is back in your credit.',
  ]);
});

test('whoever paid is told when their partner cancels too late for a refund', async () => {
  const { pair } = await paidPair();
  await server.setClock(Date.parse(REGISTRATION_CLOSES) + 1);
  await act(club.bo, 'cancel', pair);
  expect(await noticesOf(club.ana, 'event_cancelled')).toEqual([
    "Bo cancelled your pair's registration for Autumn Open. It was too late to refund the $20 that you paid.",
  ]);
});

test("a cancellation that counts on a refund doesn't go through without one", async () => {
  const { registration } = await paidRegistration();
  await server.setClock(Date.parse(REGISTRATION_CLOSES) + 1);
  const reply = await club.ana.post(`/registrations/${registration.id}/cancel`, { expects_refund: true });
  expect(reply).toMatchObject({ status: 409, body: { code: 'refund_ended' } });
  expect((await reread(club.ana, registration)).status).toBe('confirmed');
});

test('a lowered fee is refunded from the latest payments', async () => {
  const { event, pair } = await paidPair();
  await club.staff.patch(`/admin/events/${event.id}`, { fee_cents: 500 });
  expect([await creditOf(club.ana), await creditOf(club.cy)]).toEqual([10_000, 10_500]);
  expect(await reread(club.ana, pair)).toMatchObject({
    fee_cents: 500,
    paid_cents: 500,
    payment_status: 'paid',
  });
  expect(await noticesOf(club.ana, 'event_changed')).toEqual([
    'Autumn Open has changed. The fee is now $5. $20 is back in your credit.',
  ]);
});

test('nobody is entered at a fee that they were not shown', async () => {
  const event = await club.addEvent({ fee_cents: 5000 });
  const invite = await register(club.ana, event, club.bo);
  for (const path of [`/events/${event.id}/registrations`, `/registrations/${invite.id}/accept`])
    expect(await club.bo.post(path, { expected_fee_cents: 3000 })).toMatchObject({
      status: 409,
      body: { code: 'price_changed' },
    });
});

test('a raised fee binds only new registrations', async () => {
  const event = await club.addEvent({ fee_cents: 3000, capacity: 1 });
  const [unpaid, waiting] = [await register(club.ana, event), await register(club.bo, event)];
  await club.staff.patch(`/admin/events/${event.id}`, { fee_cents: 5000, capacity: 3 });
  const all = [
    await reread(club.ana, unpaid),
    await reread(club.bo, waiting),
    await register(club.cy, event),
  ];
  expect(all.map(({ due_cents }) => due_cents)).toEqual([3000, 3000, 5000]);
  expect(await noticesOf(club.ana, 'event_changed')).toEqual([]);
});

test('once staff change its time, those who were in an event get a refund until it starts', async () => {
  const { ana, bo, cy, staff } = club;
  const event = await club.addEvent({ fee_cents: 3000, capacity: 3 });
  const early = [await register(ana, event), await register(bo, event)];
  await staff.patch(`/admin/events/${event.id}`, { ends_at: at('2027-03-21', '18:00') });
  const late = await register(cy, event);
  await Promise.all([pay(ana, early[0]), pay(bo, early[1]), pay(cy, late)]);

  await server.setClock(Date.parse(EVENT_START) - 1);
  await act(ana, 'cancel', early[0]);
  await act(cy, 'cancel', late);
  await server.setClock(EVENT_START);
  await act(bo, 'cancel', early[1]);

  expect(await Promise.all([ana, bo, cy].map(creditOf))).toEqual([10_000, 7000, 7000]);
});

test('removing an event that is over refunds nothing', async () => {
  const { event } = await paidRegistration();
  await server.setClock(EVENT_END);
  await club.staff.delete(`/admin/events/${event.id}`);
  expect(await creditOf(club.ana)).toBe(7000);
});

test('a payment names exactly one thing', async () => {
  const id = crypto.randomUUID();
  for (const body of [{}, { booking_id: id, registration_id: id }])
    expect((await club.ana.post('/payments', body)).status).toBe(400);
  for (const body of [{ booking_id: id }, { registration_id: id }])
    expect((await club.ana.post('/payments', body)).status).toBe(404);
});
