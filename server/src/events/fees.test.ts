import { HOUR } from '@sports-complex/contract';
import { expect, test } from 'vitest';
import {
  EVENT_END,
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
});

test('a paid invite that lapses is refunded', async () => {
  await paidRegistration({ format: 'pair' });
  await server.setClock(Date.parse(START) + 48 * HOUR);
  expect(await creditOf(club.ana)).toBe(10_000);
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
    'Autumn Open was cancelled. The fee was refunded as credit.',
  ]);
  expect(await noticesOf(club.bo, 'event_cancelled')).toEqual(['Autumn Open was cancelled.']);
  expect(await noticesOf(club.bo, 'waitlist_promoted')).toEqual([]);
  expect((await club.ana.get(`/events/${event.id}`)).status).toBe(404);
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
