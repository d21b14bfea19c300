import { expect, test } from 'vitest';
import { at, openComplex, slot } from '../../../test/complex';
import { useServer } from '../../../test/server';

const server = useServer();
const PATH = '/admin/standing-bookings';

/** Four Fridays at 19:00, unless `extra` says otherwise. */
const fridays = (court, extra) => ({
  resource_id: court.id,
  starts_at: at('2027-03-12', '19:00'),
  ends_at: at('2027-03-12', '20:00'),
  until: '2027-04-02',
  ...extra,
});
const daysOf = ({ bookings }) => bookings.map(({ starts_at }) => starts_at.slice(5, 10));
const noticesOf = async (member) => (await member.get('/notifications')).body.items.map(({ text }) => text);

test('each week keeps its wall-clock time across a clock change, and the same players, who are told once', async () => {
  const { staff, padel1 } = await openComplex(server, { zone: 'America/New_York' });
  const [ana, bo] = [await server.addUser('Ana'), await server.addUser('Bo')];
  const times = { starts_at: '2027-03-12T23:00:00Z', ends_at: '2027-03-13T00:00:00Z', until: '2027-03-19' };
  const { body } = await staff.post(
    PATH,
    fridays(padel1, { ...times, user_id: ana.id, player_ids: [bo.id], price_cents: 3500 }),
  );

  const week = {
    status: 'confirmed',
    price_cents: 3500,
    standing_id: body.id,
    players: [{ id: ana.id }, { id: bo.id }],
  };
  expect(body.bookings).toMatchObject([
    { ...week, starts_at: '2027-03-12T23:00:00.000Z' },
    { ...week, starts_at: '2027-03-19T22:00:00.000Z' },
  ]);
  for (const member of [ana, bo])
    expect(await noticesOf(member)).toEqual([
      'The desk booked Padel 1 every Friday at 18:00 for you, from Fri 12 Mar to Fri 19 Mar.',
    ]);
});

test('weeks that clash are listed first, and only those that were shown are skipped', async () => {
  const { staff, padel1 } = await openComplex(server);
  const order = fridays(padel1, { walk_in_name: 'Zed' });
  const { body: other } = await staff.post(
    '/bookings',
    slot(padel1, '2027-03-19', '19:00', '20:00', { walk_in_name: 'Kim' }),
  );
  await staff.post('/admin/blocks', {
    ...slot(padel1, '2027-03-26', '06:00', '23:00'),
    resource_ids: [padel1.id],
    reason: 'Holiday',
  });

  const clash = { status: 409, body: { code: 'weeks_clash', dates: ['2027-03-19', '2027-03-26'] } };
  expect(await staff.post(PATH, order)).toMatchObject(clash);
  expect(await staff.post(PATH, { ...order, skip_dates: ['2027-03-19'] })).toMatchObject(clash);
  expect((await staff.get('/admin/desk?date=2027-03-12')).body.bookings).toEqual([]);
  expect(daysOf((await staff.post(`${PATH}?skip_clashes=true`, order)).body)).toEqual(['03-12', '04-02']);
  expect((await staff.get(`/bookings/${other.id}`)).body.status).toBe('confirmed');
  expect((await staff.post(`${PATH}?skip_clashes=true`, order)).body.code).toBe('no_week_free');
});

test.each([
  ['for over a year', { until: '2028-03-13' }, 422],
  ['that ends before it begins', { until: '2027-03-11' }, 400],
  ['at a price other than the one shown', { expected_price_cents: 3000 }, 409],
  ['for nobody', { walk_in_name: undefined }, 400],
  ['that began last week', { starts_at: at('2027-03-05', '19:00'), ends_at: at('2027-03-05', '20:00') }, 422],
  [
    'at an hour that is never open',
    { starts_at: at('2027-03-12', '04:00'), ends_at: at('2027-03-12', '05:00') },
    422,
  ],
])('one %s is refused', async (_what, extra, status) => {
  const { staff, padel1 } = await openComplex(server);
  expect((await staff.post(PATH, fridays(padel1, { walk_in_name: 'Zed', ...extra }))).status).toBe(status);
  expect((await staff.get(PATH)).body.items).toEqual([]);
});

test("its weeks are no debts yet and don't count to the limit, and the member can cancel one", async () => {
  const { staff, padel1, padel2 } = await openComplex(server);
  const ana = await server.addUser('Ana');
  const { body } = await staff.post(PATH, fridays(padel1, { user_id: ana.id }));
  expect((await ana.get('/me/debts')).body.total_cents).toBeLessThanOrEqual(4000);
  expect((await ana.post('/bookings', slot(padel2, '2027-03-13', '10:00', '11:00'))).status).toBe(200);
  expect((await ana.post(`/bookings/${body.bookings[1].id}/cancel`)).status).toBe(200);
  expect((await staff.get(PATH)).body.items).toMatchObject([
    { player_name: 'Ana', time: '19:00', weeks_left: 3 },
  ]);
});

test('ending it cancels the weeks from a date, with one notice that adds up the refunds', async () => {
  const { staff, padel1 } = await openComplex(server);
  const ana = await server.addUser('Ana', { credit: 8000 });
  const { body } = await staff.post(PATH, fridays(padel1, { user_id: ana.id }));
  for (const week of body.bookings.slice(2)) await ana.post('/payments', { booking_id: week.id });
  const end = async (from) => (await staff.post(`${PATH}/${body.id}/end`, { from })).body;

  expect(daysOf(await end('2027-03-19'))).toEqual(['03-19', '03-26', '04-02']);
  expect(daysOf(await end('2027-03-19'))).toEqual([]);
  expect((await noticesOf(ana)).slice(0, -1)).toEqual([
    'The desk cancelled Padel 1 every Friday at 19:00, from Fri 19 Mar on. $80 is back in your credit.',
  ]);
  expect((await staff.get(PATH)).body.items).toMatchObject([
    { weeks_left: 1, until: '2027-03-18', ended: true },
  ]);
  await end('2027-03-10');
  expect((await staff.get(PATH)).body.items).toEqual([]);
});

test('renewing adds weeks after the last, at the usual time, and brings back none that was cancelled', async () => {
  const { staff, padel1, padel2 } = await openComplex(server);
  const party = { walk_in_name: 'Zed', walk_in_phone: '555 0100', guests: ['Leo'] };
  const { body } = await staff.post(PATH, fridays(padel1, party));
  const { resource_id, starts_at, ends_at } = slot(padel2, '2027-04-02', '10:00', '11:00');
  await staff.post(`/bookings/${body.bookings[2].id}/cancel`);
  await staff.patch(`/bookings/${body.bookings[3].id}`, { resource_id, starts_at, ends_at });
  const renew = () => staff.post(`${PATH}/${body.id}/renew`, { until: '2027-04-09' });

  expect((await renew()).body.bookings).toMatchObject([
    {
      resource_id: padel1.id,
      starts_at: at('2027-04-09', '19:00'),
      player_name: 'Zed',
      phone: '555 0100',
      guests: ['Leo'],
    },
  ]);
  expect(await renew()).toMatchObject({ status: 422, body: { field: 'until' } });
});

test('a booking that was played becomes the first week, once, and no week is booked in the past', async () => {
  const { staff, padel1 } = await openComplex(server);
  const { body: first } = await staff.post(
    '/bookings',
    slot(padel1, '2027-03-12', '19:00', '20:00', { walk_in_name: 'Zed', paid_by: 'cash' }),
  );
  await server.setClock(at('2027-03-20', '12:00'));
  const order = fridays(padel1, { walk_in_name: 'Zed', booking_id: first.id });

  const { body } = await staff.post(PATH, order);
  expect(daysOf(body)).toEqual(['03-12', '03-26', '04-02']);
  expect(body.bookings.map(({ paid_cents }) => paid_cents)).toEqual([4000, 0, 0]);
  expect((await staff.post(PATH, order)).body.code).toBe('already_standing');
});

test('a week after midnight counts under the day on which the complex opened', async () => {
  const { staff, padel1 } = await openComplex(server, { opens: '18:00', closes: '02:00' });
  const times = {
    starts_at: at('2027-03-13', '01:00'),
    ends_at: at('2027-03-13', '02:00'),
    until: '2027-03-19',
  };
  expect(daysOf((await staff.post(PATH, fridays(padel1, { ...times, walk_in_name: 'Zed' }))).body)).toEqual([
    '03-13',
    '03-20',
  ]);
});

test('it goes with its owner when they are deleted', async () => {
  const { staff, padel1 } = await openComplex(server);
  const ana = await server.addUser('Ana');
  const { body } = await staff.post(PATH, fridays(padel1, { user_id: ana.id }));
  await server.setClock(at('2027-03-13', '12:00'));
  await staff.post(`/admin/deletion-requests/${(await ana.post('/deletion-requests')).body.id}/complete`);
  expect((await staff.get(PATH)).body.items).toEqual([]);
  expect((await staff.post(`${PATH}/${body.id}/renew`, { until: '2027-06-01' })).status).toBe(404);
});
