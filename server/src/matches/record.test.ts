import { DAY } from '@sports-complex/contract';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { at, openComplex, slot } from '../../test/complex';
import { WIN, anotherGame, latestNotice, recordWin, win } from '../../test/matches';
import { useServer } from '../../test/server';
import { storePhoto } from '../photos';
import { whyNotRecordable } from '.';

const server = useServer();
let complex, ana, bia, caio, duda;

beforeEach(async () => {
  complex = await openComplex(server);
  [ana, bia, caio, duda] = await Promise.all(
    ['Ana', 'Bia', 'Caio', 'Duda'].map((name) => server.addUser(name)),
  );
});

async function record(body, booking = {}) {
  const { id } = await anotherGame(server, ana, complex.padel1, booking);
  return ana.post('/matches', { booking_id: id, ...body });
}

const setsOf = (score) => score.map(([a, b]) => ({ a, b }));

describe('recording a result', () => {
  it('makes a pending match, links the booking and tells the other side', async () => {
    const { body: match } = await record(win([ana, bia], [caio, duda]));
    expect(match).toMatchObject({
      status: 'pending',
      winner: 'a',
      recorded_by: ana.id,
      sets: WIN,
      awards: null,
    });
    expect((await ana.get(`/bookings/${match.booking_id}`)).body.match_id).toBe(match.id);
    expect(await latestNotice(duda)).toMatchObject({
      kind: 'result',
      text: 'Ana recorded your Padel loss to Ana and Bia (4–6, 3–6). Confirm or dispute it within 48 hours.',
      link: { type: 'match', id: match.id },
    });
    expect((await duda.get('/matches')).body.items.map(({ id }) => id)).toEqual([match.id]);
    expect(await latestNotice(ana)).toBeUndefined();
  });

  it.each([
    [[[1, 0]], 'a'],
    [[[0, 99]], 'b'],
    [
      [
        [6, 0],
        [6, 7],
        [2, 3],
      ],
      'b',
    ],
    [
      [
        [4, 2],
        [2, 4],
        [4, 1],
        [0, 4],
        [10, 8],
      ],
      'a',
    ],
  ])('takes the amateur score %j, won by side %s', async (score, winner) => {
    expect((await record(win(ana, bia, { sets: setsOf(score) }))).body.winner).toBe(winner);
  });

  it.each([
    [
      [
        [6, 4],
        [5, 5],
      ],
      422,
      'Set 2 is tied',
    ],
    [
      [
        [6, 4],
        [4, 6],
      ],
      422,
      'same number of sets',
    ],
    [[], 400, 'at least one set'],
    [Array(6).fill([6, 4]), 400, 'at most 5 sets'],
    [[[100, 4]], 400, 'from 0 to 99'],
    [[[6, -1]], 400, 'from 0 to 99'],
    [[[6.5, 1]], 400, 'whole number'],
  ])('says what is wrong with %j', async (score, status, message) => {
    const reply = await record(win(ana, bia, { sets: setsOf(score) }));
    expect(reply).toMatchObject({ status, body: { message: expect.stringContaining(message) } });
  });

  it('needs the recorder to play, known players, and nobody twice', async () => {
    expect((await record(win(bia, caio))).body.code).toBe('recorder_absent');
    expect((await record(win(ana, [bia, ana]))).body.code).toBe('player_twice');
    expect((await record(win(ana, { id: crypto.randomUUID() }))).body.code).toBe('unknown_player');
    expect((await record(win(ana, []))).status).toBe(400);
    expect((await record(win(ana, [bia, caio, duda]))).status).toBe(400);
  });

  it("needs the recorder's own court booking, and that court's sport", async () => {
    const body = win(ana, bia);
    expect((await ana.post('/matches', body)).status).toBe(400);
    expect((await record(body, { user_id: bia.id })).status).toBe(404);
    expect((await record(body, { resource_id: complex.kiosk1.id, sport: null })).status).toBe(422);
    expect((await record(body, { status: 'cancelled' })).body.message).toContain('cancelled');
    expect((await record({ ...body, sport: 'tennis' })).body.message).toBe('The sport of Padel 1 is Padel.');
    const { id } = await anotherGame(server, ana, complex.padel1);
    expect((await complex.staff.post('/matches', win(complex.staff, bia, { booking_id: id }))).status).toBe(
      404,
    );
  });

  it("is open to any of the game's players, and can be tried without writing", async () => {
    const { id } = await anotherGame(server, ana, complex.padel1, { player_ids: [bia.id] });
    const result = win(bia, ana, { booking_id: id });
    const whyNot = () => whyNotRecordable(server.services, { id: bia.id, role: 'player' }, result);
    expect(await whyNot()).toBeNull();
    expect((await bia.post('/matches', result)).status).toBe(200);
    expect(await whyNot()).toBe('This booking already has a result.');
  });

  it('is open from the start of the booking for 14 days', async () => {
    const book = async (court) =>
      (await ana.post('/bookings', slot(court, '2027-03-10', '18:00', '19:00'))).body;
    const bookings = [await book(complex.padel1), await book(complex.padel2), await book(complex.tennis1)];
    const start = Date.parse(at('2027-03-10', '18:00'));
    async function recordAt(now, { id, sport }) {
      await server.setClock(now);
      return (await ana.post('/matches', win(ana, bia, { booking_id: id, sport }))).status;
    }
    expect(await recordAt(start - 1, bookings[0])).toBe(422);
    expect(await recordAt(start, bookings[0])).toBe(200);
    expect(await recordAt(start + 14 * DAY, bookings[1])).toBe(200);
    expect(await recordAt(start + 14 * DAY + 1, bookings[2])).toBe(422);
  });

  it('allows one match for a booking, even at the same moment, until it is voided', async () => {
    const body = win(ana, bia, { booking_id: (await anotherGame(server, ana, complex.padel1)).id });
    const replies = await Promise.all([1, 2, 3].map(() => ana.post('/matches', body)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
    await complex.staff.post(`/admin/matches/${replies.find(({ status }) => status === 200).body.id}/void`);
    expect((await ana.post('/matches', body)).status).toBe(200);
  });
});

describe("a result's photo", () => {
  async function uploadBy(player) {
    const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'gold' } });
    return storePhoto(server.services, player.id, await image.jpeg().toBuffer());
  }

  it("shows to members on the match and on its players' profiles", async () => {
    const photo_url = await uploadBy(ana);
    const { id } = await recordWin(server, complex.padel1, ana, bia, { photo_url });
    await bia.post(`/matches/${id}/confirm`);
    expect((await caio.get(`/matches/${id}`)).body.photo_url).toBe(photo_url);
    expect((await caio.get(`/players/${bia.id}/matches`)).body.items).toMatchObject([{ id, photo_url }]);
  });

  it("can't be someone else's", async () => {
    const { status } = await record(win(ana, bia, { photo_url: await uploadBy(bia) }));
    expect([400, 404, 422]).toContain(status);
  });

  it('is removed by its owner or staff, and nobody else', async () => {
    for (const remover of [ana, complex.staff]) {
      const { id } = await recordWin(server, complex.padel1, ana, bia, { photo_url: await uploadBy(ana) });
      expect((await bia.delete(`/matches/${id}/photo`)).status).toBe(403);
      await remover.delete(`/matches/${id}/photo`);
      expect((await bia.get(`/matches/${id}`)).body.photo_url).toBeNull();
    }
  });
});
