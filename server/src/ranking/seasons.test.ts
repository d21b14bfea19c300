import { beforeEach, expect, it } from 'vitest';
import { playedBooking } from '../../test/bookings';
import { at, openComplex } from '../../test/complex';
import { tableOf, win } from '../../test/matches';
import { useServer } from '../../test/server';

const server = useServer();
let complex, ana, bia, summer;

const open = (starts_on, name = 'Autumn') =>
  complex.staff.post('/admin/seasons', { name, starts_on, ends_on: '2027-08-31' });
const edit = ({ id }, changes) => complex.staff.put(`/admin/seasons/${id}`, changes);
const confirm = async ({ id }) => (await complex.staff.post(`/admin/matches/${id}/confirm`)).body;
const tables = async () => [await tableOf(ana, `sport=padel&season_id=${summer.id}`), await tableOf(ana)];

async function played(date, hour, winner = ana, loser = bia) {
  const span = { starts_at: at(date, `${hour}:00`), ends_at: at(date, `${hour}:59`) };
  const { id } = await playedBooking(server, winner, complex.padel1, span);
  return (await winner.post('/matches', win(winner, loser, { booking_id: id }))).body;
}

beforeEach(async () => {
  complex = await openComplex(server);
  [ana, bia] = [await server.addUser('Ana'), await server.addUser('Bia')];
  summer = (await open('2027-01-01', 'Summer')).body;
});

it('counts a match in the season in which it was played, whenever it is recorded, confirmed or voided', async () => {
  const thatMorning = await played('2027-03-10', '07');
  await open('2027-03-10');
  await server.setClock(at('2027-03-10', '12:00'));
  for (const match of [
    thatMorning,
    await played('2027-03-09', '18'),
    await played('2027-03-10', '10', bia, ana),
  ])
    await confirm(match);
  expect(await tables()).toEqual([
    ['Ana 20', 'Bia 4'],
    ['Bia 10', 'Ana 2'],
  ]);

  await complex.staff.post(`/admin/matches/${thatMorning.id}/void`);
  expect(await tables()).toEqual([
    ['Ana 10', 'Bia 2'],
    ['Bia 10', 'Ana 2'],
  ]);
  expect((await ana.get('/seasons')).body.items).toMatchObject([
    { active: true },
    { active: false, ends_on: '2027-03-10' },
  ]);
});

it('gives a season that is opened late the matches played since its start, and gives them back', async () => {
  await confirm(await played('2027-03-04', '18'));
  await confirm(await played('2027-03-06', '18', bia, ana));
  const { body: autumn } = await open('2027-03-05');
  expect(await tables()).toEqual([
    ['Ana 10', 'Bia 2'],
    ['Bia 15', 'Ana 2'],
  ]);
  await edit(autumn, { starts_on: '2027-03-07' });
  expect(await tables()).toEqual([['Bia 17', 'Ana 12'], []]);
  expect((await ana.get('/seasons')).body.items[1].ends_on).toBe('2027-03-06');
});

it('lets a season start before a first one in which nothing has counted', async () => {
  const { status, body: autumn } = await open('2026-09-01');
  expect(status).toBe(200);
  expect((await confirm(await played('2027-03-09', '18'))).season_id).toBe(autumn.id);
});

it('refuses a start in the future or before the last season, and an end before the start', async () => {
  await confirm(await played('2027-03-09', '18'));
  for (const reply of [
    await open('2027-07-01'),
    await open('2026-12-31'),
    await edit(summer, { starts_on: '2027-03-11' }),
  ])
    expect(reply).toMatchObject({ status: 422, body: { field: 'starts_on' } });
  expect(await edit(summer, { ends_on: '2026-12-31' })).toMatchObject({
    status: 400,
    body: { field: 'ends_on' },
  });
  expect(await tableOf(ana)).toEqual(['Ana 10', 'Bia 2']);
});

it('gives matches back when a start is put off beyond the day of opening', async () => {
  const { body: autumn } = await open('2027-03-10');
  await server.setClock(at('2027-03-14', '12:00'));
  await confirm(await played('2027-03-11', '18'));
  await edit(autumn, { starts_on: '2027-03-13' });
  expect(await tables()).toEqual([['Ana 10', 'Bia 2'], []]);
  expect((await confirm(await played('2027-03-12', '18'))).season_id).toBe(summer.id);
  expect((await ana.get('/seasons')).body.items[1].ends_on).toBe('2027-03-12');
});

it('keeps a season active past its end, and changes only what is sent', async () => {
  expect((await edit(summer, { ends_on: '2027-02-01' })).body).toMatchObject({
    name: 'Summer',
    active: true,
  });
  expect((await confirm(await played('2027-03-09', '18'))).season_id).toBe(summer.id);
});

it("opens a player's record in an old season", async () => {
  const { id } = await confirm(await played('2027-03-09', '18'));
  const { body: autumn } = await open('2027-03-10');
  expect((await bia.get(`/players/${ana.id}`)).body.standings).toEqual([]);
  expect((await bia.get(`/players/${ana.id}?season_id=${summer.id}`)).body).toMatchObject({
    season: { name: 'Summer' },
    standings: [{ points: 10, history: [{ points: 10 }] }],
  });
  const matchesIn = async (season) =>
    (await bia.get(`/players/${ana.id}/matches?season_id=${season.id}`)).body.items;
  expect([await matchesIn(summer), await matchesIn(autumn)]).toMatchObject([[{ id }], []]);
});
