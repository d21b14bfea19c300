import { MINUTE, TILL_METHODS, shiftDate } from '@sports-complex/contract';
import fc from 'fast-check';
import { expect } from 'vitest';
import { at, openComplex, slot } from './complex';
import { eventBody } from './events';
import { NOTHING_TAKEN, TODAY, bodyOf } from './money';

export const PLAYED_DAYS = ['2027-03-12', '2027-03-13'];
export const TILL_DAYS = [TODAY, '2027-03-11', ...PLAYED_DAYS];
const OPENING_CREDIT = 9000;
const LAST_MOMENT = Date.parse(at('2027-03-13', '17:30'));

/** A club in which things happen, beside a drawer and a count of gifts that are kept without asking the server. */
export async function openHistory(server) {
  const { staff, padel1, padel2, tennis1 } = await openComplex(server, { opens: '16:00', closes: '21:00' });
  const members = await Promise.all(
    ['A', 'B', 'C', 'D'].map((name) => server.addUser(name, { credit: OPENING_CREDIT })),
  );
  const fields = { fee_cents: 2500, capacity: 3, registration_closes: at('2027-03-12', '12:00') };
  return {
    server,
    staff,
    members,
    courts: [padel1, padel2, tennis1],
    event: await bodyOf(staff.post('/admin/events', eventBody(fields))),
    bookings: [],
    registrations: [],
    payments: [],
    blocks: [],
    closes: '21:00',
    today: TODAY,
    drawer: Object.fromEntries(TILL_DAYS.map((day) => [day, { ...NOTHING_TAKEN }])),
    gifts: OPENING_CREDIT * members.length,
    /** By booking: what its walk-in has handed over and not been handed back. */
    fromWalkIn: {},
  };
}

/** Runs `then` on the reply if the server accepts the call. A refusal is part of a history; a failure is not. */
async function attempt(call, then = undefined) {
  if (!call) return false;
  const { status, body } = await call;
  expect(status, body.message).toBeLessThan(500);
  if (status === 200) await then?.(body);
  return status === 200;
}

function putInDrawer(h, method, cents, walkInBookingId = undefined) {
  if (method in NOTHING_TAKEN) h.drawer[h.today][method] += cents;
  if (walkInBookingId) h.fromWalkIn[walkInBookingId] = (h.fromWalkIn[walkInBookingId] ?? 0) + cents;
}

function take(h, bill, { cents, method }, payer_id) {
  return attempt(
    h.staff.post('/admin/payments', { ...bill, amount_cents: cents, method, payer_id }),
    (payment) => {
      const walkInBookingId = payment.payer_id ? undefined : bill.booking_id;
      h.payments.push({ id: payment.id, method, cents, walkInBookingId });
      putInDrawer(h, method, cents, walkInBookingId);
    },
  );
}

/** The drawer's day only ever moves on: at midnight, or at closing time if that is later. */
function closeDays(h) {
  const endOf = (day) => Date.parse(at(shiftDate(day, 1), h.closes < '16:00' ? h.closes : '00:00'));
  while (h.server.clock.now() >= endOf(h.today)) h.today = shiftDate(h.today, 1);
}

function setClock(h, moment) {
  return attempt(h.server.setClock(Math.min(moment, LAST_MOMENT)), () => closeDays(h));
}

const book = (h, caller, order) => attempt(caller.post('/bookings', order), (made) => h.bookings.push(made));

/** Each takes the history and what the step points at, and says whether the server accepted it. */
const STEPS = {
  book: (h, { member, other, order, pick }) =>
    book(h, member, {
      ...order,
      player_ids: [other.id],
      guests: pick % 3 ? [] : ['Leo'],
      open_spots: pick % 2,
    }),
  bookAndPay: (h, { member, other, order }) =>
    book(h, member, {
      ...order,
      player_ids: [other.id],
      open_spots: 1,
      pay_method: 'app',
      paid_by: 'credit',
    }),
  hold: (h, { member, order }) => book(h, member, { ...order, pay_method: 'app' }),
  walkIn: (h, { order, money, pick }) =>
    attempt(
      h.staff.post('/bookings', { ...order, walk_in_name: 'Wes', paid_by: pick % 4 ? money : undefined }),
      (made) => {
        h.bookings.push(made);
        if (pick % 4) putInDrawer(h, money, made.price_cents, made.id);
      },
    ),
  pay: (_, { owner, booking }) => attempt(owner?.post('/payments', { booking_id: booking.id })),
  payShare: (_, { player, booking }) =>
    attempt(player?.post('/payments', { booking_id: booking.id, share: true })),
  take: (h, s) => s.booking && take(h, { booking_id: s.booking.id }, s, s.pick % 2 ? s.member.id : undefined),
  undo: (h, { payment }) =>
    attempt(payment && h.staff.post(`/admin/payments/${payment.id}/reverse`), () => {
      if (!payment.undone) putInDrawer(h, payment.method, -payment.cents, payment.walkInBookingId);
      payment.undone = true;
    }),
  async payBack(h, { money }) {
    const [owed] = (await bodyOf(h.staff.get(`/admin/money?from=${TODAY}&to=${TODAY}`))).to_pay_back;
    return attempt(
      owed && h.staff.post(`/admin/bookings/${owed.booking_id}/paid-back`, { method: money }),
      ({ id }) => {
        expect(owed.amount_cents).toBeLessThanOrEqual(h.fromWalkIn[id]);
        putInDrawer(h, money, -owed.amount_cents, id);
      },
    );
  },
  topUp: (h, { member, money, signedCents }) =>
    attempt(
      h.staff.post(`/admin/users/${member.id}/credit`, { amount_cents: signedCents, method: money }),
      () => putInDrawer(h, money, signedCents),
    ),
  gift: (h, { member, signedCents }) =>
    attempt(
      h.staff.post(`/admin/users/${member.id}/credit`, { amount_cents: signedCents, method: 'none' }),
      () => {
        h.gifts += signedCents;
      },
    ),
  move: (_, { owner, path, place }) => attempt(owner?.patch(path, place)),
  deskMove: (h, { path, place }) => attempt(path && h.staff.patch(path, place)),
  reprice: (h, { path, cents }) => attempt(path && h.staff.patch(path, { price_cents: cents * 2 })),
  cancel: (h, { owner, path }) => attempt(path && (owner ?? h.staff).post(`${path}/cancel`)),
  add: (h, { path, member }) => attempt(path && h.staff.post(`${path}/players`, { user_id: member.id })),
  join: (_, { path, member }) => attempt(path && member.post(`${path}/join`)),
  leave: (_, { path, player }) => attempt(player?.delete(`${path}/players/${player.id}`)),
  register: (h, { member }) =>
    attempt(member.post(`/events/${h.event.id}/registrations`), (made) => h.registrations.push(made)),
  payFee: (_, { entrant, entry }) => attempt(entrant?.post('/payments', { registration_id: entry.id })),
  takeFee: (h, s) => s.entry && take(h, { registration_id: s.entry.id }, s, s.member.id),
  withdraw: (_, { entrant, entry }) => attempt(entrant?.post(`/registrations/${entry.id}/cancel`)),
  changeFee: (h, { cents }) =>
    attempt(h.staff.patch(`/admin/events/${h.event.id}`, { fee_cents: cents + 500 })),
  block: (h, { place }) =>
    attempt(
      h.staff.post('/admin/blocks?cancel_affected=true', {
        ...place,
        resource_ids: [place.resource_id],
        reason: 'Rain',
      }),
      (made) => h.blocks.push(made),
    ),
  lift: (h, { block }) => attempt(block && h.staff.delete(`/admin/blocks/${block.id}`)),
  changeHours(h, { pick }) {
    h.closes = h.closes === '02:00' ? ['19:00', '21:00'][pick % 2] : '02:00';
    const items = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
      weekday,
      opens: '16:00',
      closes: h.closes,
      slot_minutes: 60,
    }));
    return attempt(h.staff.put('/admin/hours?cancel_affected=true', { items }), () => closeDays(h));
  },
  wait: (h, { pick }) => setClock(h, h.server.clock.now() + [4, 11, 300][pick % 3] * MINUTE),
  passMidnight(h) {
    const next = TILL_DAYS.map((day) => Date.parse(at(day, '00:30'))).find(
      (moment) => moment > h.server.clock.now(),
    );
    return setClock(h, next ?? LAST_MOMENT);
  },
};

export const STEP_KINDS = Object.keys(STEPS);

export const anyStep = fc.record({
  kind: fc.constantFrom(...STEP_KINDS, 'book', 'take', 'take', 'payShare', 'payShare', 'register'),
  member: fc.nat(3),
  court: fc.nat(2),
  day: fc.constantFrom(...PLAYED_DAYS),
  hour: fc.integer({ min: 16, max: 19 }),
  hours: fc.integer({ min: 1, max: 2 }),
  pick: fc.nat(59),
  cents: fc.integer({ min: 1, max: 2600 }),
  method: fc.constantFrom(...TILL_METHODS, 'credit'),
  money: fc.constantFrom(...TILL_METHODS),
});

/** Takes one step, and says whether the server accepted it. */
export async function takeStep(h, step) {
  const { kind, court, day, hour, hours, pick, cents } = step;
  const oneOf = (things) => things.slice(-3)[(pick + cents) % Math.min(3, things.length)];
  const memberWith = (id) => h.members.find((member) => member.id === id);
  const order = slot(h.courts[court], day, `${hour}:00`, `${hour + hours}:00`);
  const [booking, entry] = [oneOf(h.bookings), oneOf(h.registrations)];
  return STEPS[kind](h, {
    ...step,
    member: h.members[step.member],
    other: h.members[(step.member + 1 + (pick % 3)) % h.members.length],
    signedCents: pick % 3 ? cents : -cents,
    order,
    place: { resource_id: order.resource_id, starts_at: order.starts_at, ends_at: order.ends_at },
    booking,
    path: booking && `/bookings/${booking.id}`,
    owner: memberWith(booking?.user_id),
    player: memberWith(booking?.players.at(pick % 4 ? -1 : 0)?.id),
    entry,
    entrant: memberWith(entry?.user_id),
    payment: oneOf(h.payments),
    block: oneOf(h.blocks),
  });
}
