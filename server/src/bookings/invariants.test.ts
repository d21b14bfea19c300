import { applySlotChange, overlaps, totalTaken } from '@sports-complex/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bodyOf } from '../../test/money';
import { PLAYED_DAYS, STEP_KINDS, TILL_DAYS, anyStep, openHistory, takeStep } from '../../test/money-history';
import { useServer } from '../../test/server';

const server = useServer();

const sum = (things, field) => things.reduce((total, thing) => total + thing[field], 0);
const moneyOf = ({ staff }, day, form = '') => bodyOf(staff.get(`/admin/money${form}?from=${day}&to=${day}`));

async function checkNothingOverlaps() {
  const { db, clock } = server.services;
  const standing = await db.selectFrom('bookings').selectAll().where('status', '<>', 'cancelled').execute();
  const blocks = await db.selectFrom('blocks').selectAll().execute();
  for (const booking of standing) {
    const others = Date.parse(booking.ends_at) <= clock.now() ? standing : [...standing, ...blocks];
    expect(
      others.filter((other) => other.resource_id === booking.resource_id && overlaps(other, booking)),
    ).toEqual([booking]);
  }
}

/** Returns a check that the socket's messages alone bring the grids as they are now up to date. */
async function followGrids({ staff }, socket) {
  const readGrids = () =>
    Promise.all(PLAYED_DAYS.map((day) => bodyOf(staff.get(`/availability?date=${day}`))));
  await socket.caughtUp();
  const [grids, heard] = [await readGrids(), socket.messages.length];
  return async () => {
    await socket.caughtUp();
    const changes = socket.messages.slice(heard).filter(({ type }) => type === 'slot.changed');
    const patched = grids.map((grid) => changes.reduce(applySlotChange, grid));
    expect(patched.map(({ courts }) => courts)).toEqual((await readGrids()).map(({ courts }) => courts));
  };
}

/** Each booking and registration, checked against its own payments. */
async function readBills({ staff, bookings, registrations }) {
  const bills = [];
  for (const [type, things] of Object.entries({ booking: bookings, registration: registrations })) {
    for (const { id } of things) {
      const bill = await bodyOf(staff.get(`/${type}s/${id}`));
      const { payments } = await bodyOf(staff.get(`/admin/payments?${type}_id=${id}`));
      expect(sum(payments, 'left_cents')).toBe(bill.paid_cents);
      if (bill.status === 'cancelled' && type === 'booking') expect(bill.paid_cents).toBe(0);
      if (['cancelled', 'waitlisted'].includes(bill.status)) expect(bill.due_cents).toBe(0);
      else expect(bill.paid_cents + bill.due_cents).toBe(bill.price_cents ?? bill.fee_cents);
      bills.push(bill);
    }
  }
  return bills;
}

async function checkMoneyAddsUp(history) {
  const { drawer, gifts, members, today } = history;
  for (const day of TILL_DAYS) expect((await moneyOf(history, day)).taken_cents, day).toEqual(drawer[day]);

  const report = await moneyOf(history, today);
  const bills = await readBills(history);
  const moneyIn = Object.values(drawer).reduce((total, taken) => total + totalTaken(taken), 0);
  expect(moneyIn + gifts).toBe(
    report.credit_held_cents + sum(bills, 'paid_cents') + report.to_pay_back_cents,
  );
  expect(report.owed_cents).toBe(
    sum(
      bills.filter(({ status }) => status !== 'held'),
      'due_cents',
    ),
  );

  for (const member of members) {
    const { items } = await bodyOf(member.get('/me/credit?limit=200'));
    expect(sum(items, 'amount_cents')).toBe((await bodyOf(member.get('/me'))).credit_cents);
    expect(Math.min(...items.map(({ balance_cents }) => balance_cents))).toBeGreaterThanOrEqual(0);
  }
}

async function checkLimitHolds(member) {
  const { items } = await bodyOf(member.get('/bookings?when=upcoming'));
  expect(items.filter(({ user_id }) => user_id === member.id).length).toBeLessThanOrEqual(3);
  for (const { players, guests, open_spots } of items)
    expect(players.length + guests.length + open_spots).toBeLessThanOrEqual(4);
}

async function run(steps, accepted) {
  await server.wipe();
  const history = await openHistory(server);
  const socket = await history.members[0].connect();
  let checkGrids = await followGrids(history, socket);
  const counted = new Map();

  for (const step of steps) {
    // New hours give the grids new slots, which an app reads afresh.
    if (step.kind === 'changeHours') await checkGrids();
    if (await takeStep(history, step)) accepted.add(step.kind);
    if (step.kind === 'changeHours') checkGrids = await followGrids(history, socket);
    await checkLimitHolds(history.members[step.member]);
    for (const day of TILL_DAYS)
      if (day < history.today && !counted.has(day)) counted.set(day, await moneyOf(history, day, '.csv'));
  }

  await checkNothingOverlaps();
  await checkGrids();
  await checkMoneyAddsUp(history);
  for (const [day, movements] of counted) expect(await moneyOf(history, day, '.csv')).toBe(movements);
  socket.socket.close();
}

test("nothing overlaps, the limits hold, the till equals the drawer, money adds up, no past day changes, and the socket alone gives the server's grid", async () => {
  const accepted = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 90, maxLength: 90 }), (steps) => run(steps, accepted)),
    { seed: 2027, numRuns: Number(process.env.PROPERTY_RUNS ?? 8), endOnFailure: true, unbiased: true },
  );
  expect([...accepted].sort()).toEqual(STEP_KINDS.toSorted());
}, 600_000);
