import { HOUR } from '@sports-complex/contract';
import { beforeEach, describe, expect, it } from 'vitest';
import { at, openComplex, slot } from '../../test/complex';
import { latestNotice, tableOf, win } from '../../test/matches';
import { START, useServer } from '../../test/server';

const server = useServer();
let complex, ana, bia, caio, duda;

beforeEach(async () => {
  complex = await openComplex(server);
  [ana, bia, caio, duda] = await Promise.all(
    ['Ana', 'Bia', 'Caio', 'Duda'].map((name) => server.addUser(name)),
  );
});

const DATE = '2027-03-15';
const PLAY_TIME = at(DATE, '18:00');

const send = (extra = {}) =>
  ana.post('/challenges', {
    to_id: bia.id,
    sport: 'padel',
    proposed_start: PLAY_TIME,
    message: 'Rematch?',
    ...extra,
  });
const sent = async (extra) => (await send(extra)).body;
const accept = ({ id }) => bia.post(`/challenges/${id}/accept`);
const accepted = async () => (await accept(await sent())).body;
const statusOf = async ({ id }) => (await ana.get(`/challenges/${id}`)).body.status;
const openIds = async (player) => (await player.get('/challenges')).body.items.map(({ id }) => id);
const take = (court) => caio.post('/bookings', slot(court, DATE, '18:00', '19:00'));

describe('sending a challenge', () => {
  it('tells the opponent, shows to the two only, and holds no slot', async () => {
    const challenge = await sent({ court_id: complex.padel1.id });
    expect(challenge).toMatchObject({
      status: 'sent',
      from: { name: 'Ana' },
      court_name: 'Padel 1',
      booking_id: null,
    });
    expect((await latestNotice(bia)).text).toBe('Ana challenges you: Padel on Mon 15 Mar, 18:00.');
    expect([await openIds(ana), await openIds(bia), await openIds(caio)]).toEqual([
      [challenge.id],
      [challenge.id],
      [],
    ]);
    expect((await caio.get(`/challenges/${challenge.id}`)).status).toBe(404);
    expect((await take(complex.padel1)).status).toBe(200);
  });

  it('needs another player, a court of the sport and a bookable slot', async () => {
    const codeOf = async (extra) => (await sent(extra)).code;
    expect(await codeOf({ to_id: ana.id })).toBe('self_challenge');
    expect(await codeOf({ to_id: crypto.randomUUID() })).toBe('not_found');
    expect(await codeOf({ sport: 'volleyball' })).toBe('not_in_use');
    expect(await codeOf({ court_id: complex.tennis1.id })).toBe('not_in_use');
    expect(await codeOf({ proposed_start: at(DATE, '18:30') })).toBe('outside_hours');
    expect(await codeOf({ proposed_start: START })).toBe('in_the_past');
    expect(await codeOf({ proposed_start: at('2027-03-25', '18:00') })).toBe('too_far_ahead');
    expect((await send({ proposed_start: at('2027-03-24', '22:00') })).status).toBe(200);
  });
});

describe('accepting', () => {
  it('books one slot for the challenger, to pay at the desk, once', async () => {
    const challenge = await sent({ court_id: complex.padel2.id });
    const [{ body }, again] = await Promise.all([accept(challenge), accept(challenge)]);
    expect(body.status).toBe('accepted');
    expect(again.body.booking_id).toBe(body.booking_id);
    for (const player of [ana, bia]) {
      expect((await player.get('/bookings?when=upcoming')).body.items).toMatchObject([
        {
          ...slot(complex.padel2, DATE, '18:00', '19:00'),
          id: body.booking_id,
          user_id: ana.id,
          status: 'confirmed',
        },
      ]);
    }
    expect((await latestNotice(ana)).text).toContain('Padel 2 is booked for you, to pay at the desk.');
  });

  it('takes any free court of the sport if none was named', async () => {
    await take(complex.padel1);
    const { booking_id } = await accepted();
    expect((await bia.get(`/bookings/${booking_id}`)).body.resource_name).toBe('Padel 2');
  });

  it('leaves the challenge open when the slot has gone', async () => {
    const challenge = await sent({ court_id: complex.padel1.id });
    await take(complex.padel1);
    expect(await accept(challenge)).toMatchObject({
      status: 409,
      body: { code: 'slot_taken', message: expect.stringContaining('challenge Ana to another slot') },
    });
    expect(await statusOf(challenge)).toBe('sent');
  });

  it("counts toward the challenger's limit, and says so to both", async () => {
    for (const [from, to] of [
      ['10:00', '11:00'],
      ['11:00', '12:00'],
    ])
      await ana.post('/bookings', slot(complex.padel1, DATE, from, to));
    await accepted();
    const challenge = await sent({ proposed_start: at(DATE, '20:00') });
    await accept(challenge);
    expect(await accept(challenge)).toMatchObject({
      status: 422,
      body: { code: 'booking_limit', message: expect.stringMatching(/^Ana already has 3/) },
    });
    expect((await ana.get('/notifications')).body.items).toMatchObject([
      { text: expect.stringMatching(/^Bia tried to accept .* you already have 3 upcoming/) },
      { text: expect.stringMatching(/^Bia accepted/) },
    ]);
    expect(await statusOf(challenge)).toBe('sent');
  });

  it('puts neither player on two courts at once', async () => {
    const proposal = { sport: 'padel', proposed_start: PLAY_TIME };
    const { body: toBia } = await caio.post('/challenges', { ...proposal, to_id: bia.id });
    const fromAna = await sent({ to_id: duda.id });
    await accepted();
    expect((await accept(toBia)).body.message).toMatch(/^You already play then/);
    expect((await duda.post(`/challenges/${fromAna.id}/accept`)).body.message).toMatch(
      /^Ana has another game/,
    );
    expect((await latestNotice(ana)).text).toContain('you have another game then');
  });

  it("books the court's usual length, and never for more than the challenger was shown", async () => {
    const edit = (court, changes) => complex.staff.patch(`/admin/courts/${court.id}`, changes);
    await edit(complex.padel2, { lengths_minutes: [90, 60] });
    const [anyCourt, firstCourt] = [await sent(), await sent({ court_id: complex.padel1.id })];
    await edit(complex.padel1, { price_per_hour_cents: 9000 });
    expect(await accept(firstCourt)).toMatchObject({ status: 409, body: { code: 'price_changed' } });
    expect((await sent({ max_price_cents: 4000 })).code).toBe('price_changed');
    expect((await ana.get(`/bookings/${(await accept(anyCourt)).body.booking_id}`)).body).toMatchObject({
      resource_name: 'Padel 2',
      ends_at: at(DATE, '19:30'),
      price_cents: 6000,
      players: [{ name: 'Ana' }, { name: 'Bia' }],
    });
  });

  it('is for the challenged player only, as withdrawing is for the challenger', async () => {
    const { id } = await sent();
    expect((await ana.post(`/challenges/${id}/accept`)).status).toBe(403);
    expect((await ana.post(`/challenges/${id}/decline`)).status).toBe(403);
    expect((await bia.post(`/challenges/${id}/withdraw`)).status).toBe(403);
    expect((await duda.post(`/challenges/${id}/accept`)).status).toBe(404);
  });
});

it('keeps an accepted challenge listed, moves it with its booking, and calls it off with it', async () => {
  const { id, booking_id } = await accepted();
  await ana.patch(`/bookings/${booking_id}`, {
    ...slot(complex.padel2, DATE, '20:00', '21:00'),
    pay_method: undefined,
  });
  expect((await bia.get('/challenges')).body.items).toMatchObject([
    { id, status: 'accepted', proposed_start: at(DATE, '20:00'), court_name: 'Padel 2' },
  ]);
  await bia.post(`/bookings/${booking_id}/cancel`);
  expect((await ana.get(`/challenges/${id}`)).body).toMatchObject({ status: 'expired', called_off: true });
  expect((await accept({ id })).body.message).toBe('This challenge was called off.');
  expect(await openIds(ana)).toEqual([]);
});

describe('a challenge ends', () => {
  it('when declined or withdrawn', async () => {
    const [declined, withdrawn] = [await sent(), await sent()];
    expect((await bia.post(`/challenges/${declined.id}/decline`)).body.status).toBe('declined');
    expect((await ana.post(`/challenges/${withdrawn.id}/withdraw`)).body.status).toBe('expired');
    expect((await accept(declined)).body.message).toBe('This challenge was already declined.');
    expect((await accept(withdrawn)).body.message).toBe('This challenge was withdrawn.');
    expect(await openIds(bia)).toEqual([]);
  });

  it('72 hours after sending', async () => {
    const challenge = await sent();
    await server.setClock(Date.parse(START) + 72 * HOUR - 1);
    expect(await statusOf(challenge)).toBe('sent');
    await server.setClock(Date.parse(START) + 72 * HOUR);
    expect(await statusOf(challenge)).toBe('expired');
    expect((await latestNotice(ana)).text).toContain('expired unanswered');
    expect((await latestNotice(bia)).text).toContain('has expired');
  });

  it('when its slot starts, whether or not the sweep has run', async () => {
    const proposed_start = at('2027-03-10', '18:00');
    const challenge = await sent({ proposed_start });
    server.clock.set(Date.parse(proposed_start), { frozen: true });
    expect((await accept(challenge)).body.message).toBe('This challenge has expired.');
  });
});

describe("a challenge's result", () => {
  it.each(['challenge_id', 'booking_id'])(
    'earns the bonus when recorded by %s, and only once',
    async (path) => {
      const { id, booking_id } = await accepted();
      const paths = { challenge_id: id, booking_id };
      await server.setClock(PLAY_TIME);
      expect(await openIds(ana)).toEqual([id]);
      const { body: match } = await bia.post('/matches', win(bia, ana, { [path]: paths[path] }));
      expect(match).toMatchObject(paths);
      for (const [key, value] of Object.entries(paths))
        expect((await ana.post('/matches', win(ana, bia, { [key]: value }))).status).toBe(409);
      await ana.post(`/matches/${match.id}/confirm`);
      expect(await tableOf(ana)).toEqual(['Bia 15', 'Ana 2']);
      expect(await openIds(ana)).toEqual([]);
    },
  );

  it('has the two players on opposite sides', async () => {
    const { booking_id } = await accepted();
    await server.setClock(PLAY_TIME);
    for (const body of [win([ana, bia], caio), win(ana, caio)])
      expect((await ana.post('/matches', { ...body, booking_id })).body.code).toBe('rivals_not_opposed');
    expect((await ana.post('/matches', win([caio, ana], [duda, bia], { booking_id }))).status).toBe(200);
  });

  it('needs it accepted, started and not cancelled by either player', async () => {
    const record = async ({ id }) =>
      (await ana.post('/matches', win(ana, bia, { challenge_id: id }))).body.message;
    expect(await record(await sent())).toContain('accepted');
    const challenge = await accepted();
    expect(await record(challenge)).toContain('once the booking has started');
    expect((await bia.post(`/bookings/${challenge.booking_id}/cancel`)).body.status).toBe('cancelled');
    await server.setClock(PLAY_TIME);
    expect(await record(challenge)).toContain('cancelled');
    expect(await openIds(ana)).toEqual([]);
  });
});
