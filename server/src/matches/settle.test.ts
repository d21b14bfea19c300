import { HOUR } from '@sports-complex/contract';
import { beforeEach, describe, expect, it } from 'vitest';
import { openComplex } from '../../test/complex';
import { confirmedWin, latestNotice, recordWin, tableOf, win } from '../../test/matches';
import { START, useServer } from '../../test/server';

const server = useServer();
let complex, ana, bia, caio, duda;

beforeEach(async () => {
  complex = await openComplex(server);
  [ana, bia, caio, duda] = await Promise.all(
    ['Ana', 'Bia', 'Caio', 'Duda'].map((name) => server.addUser(name)),
  );
});

const DEADLINE = Date.parse(START) + 48 * HOUR;
const pending = (winners, losers) => recordWin(server, complex.padel1, winners, losers);
const confirmed = (winners, losers) => confirmedWin(server, complex.padel1, winners, losers);
const statusOf = async ({ id }) => (await ana.get(`/matches/${id}`)).body.status;

describe('points', () => {
  it('check 6: A with 0 points beats B with 20, and has 15 to their 22', async () => {
    await confirmed(bia, caio);
    await confirmed(bia, caio);
    const match = await pending(ana, bia);
    expect(await tableOf(ana)).toEqual(['Bia 20', 'Caio 4']);
    expect((await bia.post(`/matches/${match.id}/confirm`)).body).toMatchObject({
      status: 'confirmed',
      awards: { a: [{ reason: 'upset_win', points: 15 }], b: [{ reason: 'played', points: 2 }] },
    });
    expect(await tableOf(ana)).toEqual(['Bia 22', 'Ana 15', 'Caio 4']);
    expect((await latestNotice(ana)).text).toBe(
      'Your Padel win over Bia (6–4, 6–3) is confirmed: +15 points.',
    );
  });

  it('puts unranked players in a shared last place, below the lowest ranked', async () => {
    await confirmed(ana, bia);
    await confirmed(caio, bia);
    expect(await tableOf(ana)).toEqual(['Caio 15', 'Ana 10', 'Bia 4']);
  });

  it('goes by the positions when the points apply, not when the match was recorded', async () => {
    const match = await pending(ana, bia);
    await confirmed(bia, caio);
    await bia.post(`/matches/${match.id}/confirm`);
    expect((await tableOf(ana))[0]).toBe('Ana 15');
  });

  it("goes by the positions in the match's own sport", async () => {
    await confirmedWin(server, complex.tennis1, bia, caio);
    await confirmed(ana, bia);
    expect(await tableOf(ana)).toEqual(['Ana 10', 'Bia 2']);
  });

  it("gives partners the same points, by the sides' mean positions", async () => {
    await confirmed([ana, bia], [caio, duda]);
    // Positions 1 and 4 against 2 and 3 are level, so it is no upset.
    await confirmed([bia, caio], [ana, duda]);
    expect(await tableOf(ana)).toEqual(['Bia 20', 'Ana 12', 'Caio 12', 'Duda 4']);
    await confirmed([ana, duda], [bia, caio]);
    expect(await tableOf(ana)).toEqual(['Ana 27', 'Bia 22', 'Duda 19', 'Caio 14']);
  });

  it('apply once when opponents, the timer and staff act together', async () => {
    const { id } = await pending([ana, bia], [caio, duda]);
    const replies = await Promise.all([
      caio.post(`/matches/${id}/confirm`),
      server.setClock(DEADLINE),
      complex.staff.post(`/admin/matches/${id}/confirm`),
      duda.post(`/matches/${id}/confirm`),
      caio.post(`/matches/${id}/confirm`),
    ]);
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200]);
    expect(await tableOf(ana)).toEqual(['Ana 10', 'Bia 10', 'Caio 2', 'Duda 2']);
  });
});

describe('confirming and disputing', () => {
  it('is for the other side only, whichever side the recorder is on', async () => {
    const { id } = await recordWin(server, complex.padel1, ana, caio, {
      side_a: [caio.id],
      side_b: [bia.id, ana.id],
    });
    for (const player of [ana, bia, duda, complex.staff]) {
      expect((await player.post(`/matches/${id}/confirm`)).status).toBe(403);
      expect((await player.post(`/matches/${id}/dispute`)).status).toBe(403);
    }
    expect((await caio.post(`/matches/${id}/confirm`)).body.status).toBe('confirmed');
  });

  it('check 7: silence confirms a match after 48 hours', async () => {
    const match = await pending(ana, bia);
    await server.setClock(DEADLINE - 1);
    expect(await statusOf(match)).toBe('pending');
    await server.setClock(DEADLINE);
    expect(await statusOf(match)).toBe('confirmed');
    expect(await tableOf(ana)).toEqual(['Ana 10', 'Bia 2']);
  });

  it('counts overdue matches in the order they were recorded', async () => {
    await pending(ana, bia);
    await pending(bia, ana);
    await server.setClock(DEADLINE);
    expect(await tableOf(ana)).toEqual(['Bia 17', 'Ana 12']);
  });

  it('refuses a dispute once the match is confirmed or its time is up', async () => {
    const [settled, overdue] = [await confirmed(ana, bia), await pending(ana, bia)];
    server.clock.set(DEADLINE, { frozen: true });
    for (const { id } of [settled, overdue])
      expect((await bia.post(`/matches/${id}/dispute`)).body.code).toBe('match_confirmed');
  });

  it('names a lone opponent once in the notice of a dispute', async () => {
    await bia.post(`/matches/${(await pending(ana, bia)).id}/dispute`);
    expect((await latestNotice(ana)).text).toBe(
      'Your Padel win over Bia (6–4, 6–3) is disputed. Staff will decide it.',
    );
  });

  it('leaves a disputed match to staff, never to the timer or a partner', async () => {
    const match = await pending(ana, [bia, caio]);
    expect((await bia.post(`/matches/${match.id}/dispute`)).body.status).toBe('disputed');
    expect((await latestNotice(ana)).text).toContain('Bia disputed');
    expect((await latestNotice(complex.staff)).text).toBe('Bia disputed a result. Confirm or void it.');
    expect((await caio.post(`/matches/${match.id}/confirm`)).status).toBe(422);
    await server.setClock(DEADLINE + HOUR);
    expect(await tableOf(ana)).toEqual([]);
    expect((await complex.staff.get('/admin/disputes')).body.items).toMatchObject([{ id: match.id }]);
    expect((await ana.post(`/admin/matches/${match.id}/confirm`)).status).toBe(403);

    await complex.staff.post(`/admin/matches/${match.id}/confirm`);
    expect(await tableOf(ana)).toEqual(['Ana 10', 'Bia 2', 'Caio 2']);
    expect((await complex.staff.get('/admin/disputes')).body.items).toEqual([]);
  });
});

it("shows a dispute's reason to its players and staff alone", async () => {
  const { id } = await pending(ana, bia);
  await bia.post(`/matches/${id}/dispute`, { reason: ' I won the second set ' });
  const reasonFor = async (reader) => (await reader.get(`/matches/${id}`)).body.dispute_reason;
  expect([await reasonFor(ana), await reasonFor(complex.staff), await reasonFor(caio)]).toEqual([
    'I won the second set',
    'I won the second set',
    '',
  ]);
});

describe('withdrawing', () => {
  it('is for the recorder, tells the others once, and frees the booking for another result', async () => {
    const { id, booking_id } = await pending([ana, caio], bia);
    for (const other of [caio, bia]) expect((await other.post(`/matches/${id}/withdraw`)).status).toBe(403);
    await ana.post(`/matches/${id}/withdraw`);
    expect((await ana.post(`/matches/${id}/withdraw`)).body).toMatchObject({
      status: 'voided',
      withdrawn: true,
    });
    expect((await bia.get('/notifications')).body.items).toMatchObject([
      { text: expect.stringMatching(/^Ana withdrew your Padel loss/) },
      { text: expect.stringMatching(/^Ana recorded/) },
    ]);
    await server.setClock(DEADLINE);
    expect(await tableOf(ana)).toEqual([]);
    expect((await ana.post('/matches', win(ana, bia, { booking_id }))).status).toBe(200);
  });

  it('ends once the result is confirmed or disputed', async () => {
    const [settled, disputed] = [await confirmed(ana, bia), await pending(ana, bia)];
    await bia.post(`/matches/${disputed.id}/dispute`);
    for (const { id } of [settled, disputed])
      expect((await ana.post(`/matches/${id}/withdraw`)).status).toBe(422);
  });
});

describe('staff in their own match', () => {
  const rule = async (staff, { id }, ruling) => (await staff.post(`/admin/matches/${id}/${ruling}`)).status;

  it('are players while it is pending or confirmed', async () => {
    const [won, lost] = [await pending(complex.staff, ana), await confirmed(ana, complex.staff)];
    expect(won.may_rule).toBe(false);
    expect([await rule(complex.staff, won, 'confirm'), await rule(complex.staff, lost, 'void')]).toEqual([
      403, 403,
    ]);
  });

  it('decide a dispute only if no staff member is outside it', async () => {
    const colleague = await server.addUser('Eva', { role: 'staff' });
    const matches = [await pending(complex.staff, ana), await pending([complex.staff, colleague], ana)];
    for (const { id } of matches) await ana.post(`/matches/${id}/dispute`);
    expect(await rule(complex.staff, matches[0], 'confirm')).toBe(403);
    expect(await rule(colleague, matches[0], 'confirm')).toBe(200);
    expect(await rule(complex.staff, matches[1], 'confirm')).toBe(200);
  });
});

describe('voiding', () => {
  it('adds reversing rows once, and takes back the win and the loss', async () => {
    await confirmed(ana, caio);
    const { id } = await confirmed(ana, bia);
    await Promise.all([1, 2].map(() => complex.staff.post(`/admin/matches/${id}/void`)));
    const log = await server.services.db
      .selectFrom('points_log')
      .select('delta')
      .where('match_id', '=', id)
      .orderBy('delta')
      .execute();
    expect(log.map(({ delta }) => delta)).toEqual([-10, -2, 2, 10]);
    expect((await ana.get('/ranking?sport=padel')).body.items).toMatchObject([
      { name: 'Ana', points: 10, wins: 1, losses: 0 },
      { name: 'Caio', points: 2, wins: 0, losses: 1 },
    ]);
    expect((await latestNotice(bia)).text).toContain('Its points are taken back.');
  });

  it('is final', async () => {
    const match = await pending(ana, bia);
    await complex.staff.post(`/admin/matches/${match.id}/void`);
    expect((await bia.post(`/matches/${match.id}/confirm`)).status).toBe(422);
    expect((await complex.staff.post(`/admin/matches/${match.id}/confirm`)).status).toBe(422);
    await server.setClock(DEADLINE);
    expect(await statusOf(match)).toBe('voided');
    expect(await tableOf(ana)).toEqual([]);
  });
});
