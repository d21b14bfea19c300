import { MINUTE, applySlotChange, overlaps } from '@sports-complex/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openComplex, slot } from '../../test/complex';
import { useServer } from '../../test/server';

const server = useServer();
const DAYS = ['2027-03-11', '2027-03-12'];
const CREDIT = 15_000;
const KINDS = ['book', 'book', 'hold', 'hold', 'pay', 'pay', 'move', 'cancel', 'block', 'lift', 'wait'];

const step = fc.record({
  kind: fc.constantFrom(...KINDS),
  player: fc.nat(2),
  court: fc.nat(2),
  day: fc.constantFrom(...DAYS),
  hour: fc.integer({ min: 16, max: 19 }),
  hours: fc.integer({ min: 1, max: 2 }),
  pick: fc.nat(50),
  minutes: fc.constantFrom(4, 11, 300),
});

async function run(steps) {
  await server.wipe();
  const { staff, padel1, padel2, tennis1 } = await openComplex(server, { opens: '16:00', closes: '21:00' });
  const players = await Promise.all(['A', 'B', 'C'].map((name) => server.addUser(name, { credit: CREDIT })));
  const readGrids = () =>
    Promise.all(DAYS.map(async (day) => (await staff.get(`/availability?date=${day}`)).body));
  const socket = await players[0].connect();
  const firstGrids = await readGrids();
  const bookings = [];
  const blocks = [];

  for (const { kind, player, court, day, hour, hours, pick, minutes } of steps) {
    const wanted = slot([padel1, padel2, tennis1][court], day, `${hour}:00`, `${hour + hours}:00`);
    const { resource_id, starts_at, ends_at } = wanted;
    const booking = bookings[pick % bookings.length];
    const owner = players.find(({ id }) => id === booking?.user_id);
    const reply = await {
      book: () => players[player].post('/bookings', wanted),
      hold: () => players[player].post('/bookings', { ...wanted, pay_method: 'app' }),
      pay: () => owner?.post('/payments', { booking_id: booking.id }),
      move: () => owner?.patch(`/bookings/${booking.id}`, { resource_id, starts_at, ends_at }),
      cancel: () => owner?.post(`/bookings/${booking.id}/cancel`),
      block: () =>
        staff.post('/admin/blocks?cancel_affected=true', {
          resource_ids: [resource_id],
          starts_at,
          ends_at,
          reason: 'Rain',
        }),
      lift: () => blocks.length > 0 && staff.delete(`/admin/blocks/${blocks[pick % blocks.length].id}`),
      wait: () =>
        server.setClock(Math.min(server.clock.now() + minutes * MINUTE, Date.parse(`${DAYS[0]}T23:30Z`))),
    }[kind]();
    expect(reply?.status ?? 200).toBeLessThan(500);
    if (reply?.status === 200 && (kind === 'book' || kind === 'hold')) bookings.push(reply.body);
    if (reply?.status === 200 && kind === 'block') blocks.push(reply.body);
    expect((await players[player].get('/bookings?when=upcoming')).body.items.length).toBeLessThanOrEqual(3);
  }

  const { db } = server.services;
  const standing = await db.selectFrom('bookings').selectAll().where('status', '<>', 'cancelled').execute();
  const blocked = await db.selectFrom('blocks').selectAll().execute();
  for (const booking of standing) {
    const others = booking.status === 'completed' ? standing : [...standing, ...blocked];
    expect(
      others.filter((other) => other.resource_id === booking.resource_id && overlaps(other, booking)),
    ).toEqual([booking]);
  }
  for (const player of players) {
    const paid = standing.filter(
      ({ user_id, payment_status }) => user_id === player.id && payment_status === 'paid',
    );
    const balance = CREDIT - paid.reduce((sum, { price_cents }) => sum + price_cents, 0);
    const ledger = (await player.get('/me/credit?limit=200')).body.items;
    expect((await player.get('/me')).body.credit_cents).toBe(balance);
    expect(ledger.reduce((sum, { amount_cents }) => sum + amount_cents, 0)).toBe(balance);
  }
  await socket.caughtUp();
  const changes = socket.messages.filter(({ type }) => type === 'slot.changed');
  const patched = firstGrids.map((grid) => changes.reduce(applySlotChange, grid));
  expect(patched.map(({ courts }) => courts)).toEqual((await readGrids()).map(({ courts }) => courts));
  socket.socket.close();
}

test("nothing overlaps, the limits hold, credit adds up, and the socket alone gives the server's grid", async () => {
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 50, maxLength: 50 }), run), {
    seed: 2027,
    numRuns: Number(process.env.PROPERTY_RUNS ?? 12),
    endOnFailure: true,
  });
}, 600_000);
