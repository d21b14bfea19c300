import { expect, test } from 'vitest';
import { at, openComplex, slot } from '../../test/complex';
import { useServer } from '../../test/server';

const server = useServer();
const DAY = '2027-03-12';

test.each([
  [
    'a block',
    ({ padel1 }) => [
      'POST',
      '/admin/blocks',
      { resource_ids: [padel1.id], starts_at: at(DAY, '18:30'), ends_at: at(DAY, '22:00'), reason: 'Rain' },
    ],
  ],
  [
    'shorter hours',
    () => ['PUT', '/admin/hours', { items: [{ weekday: 5, opens: '06:00', closes: '18:00' }] }],
  ],
  ['retiring the court', ({ padel1 }) => ['DELETE', `/admin/courts/${padel1.id}`]],
  ['switching it off', ({ padel1 }) => ['PATCH', `/admin/courts/${padel1.id}`, { active: false }]],
])('%s lists stranded bookings first, then cancels, refunds and notifies', async (_change, request) => {
  const complex = await openComplex(server);
  const ana = await server.addUser('Ana', { credit: 4000 });
  const { body: booking } = await ana.post('/bookings', slot(complex.padel1, DAY, '18:00', '19:00'));
  await ana.post('/payments', { booking_id: booking.id });
  const [method, path, body] = request(complex);
  const gridBefore = await ana.get(`/availability?date=${DAY}`);

  expect(await complex.staff.call(method, path, body)).toMatchObject({
    status: 409,
    body: { code: 'bookings_affected', bookings: [{ id: booking.id, player_name: 'Ana' }] },
  });
  expect(await ana.get(`/availability?date=${DAY}`)).toEqual(gridBefore);
  expect((await complex.staff.call(method, `${path}?cancel_affected=true`, body)).status).toBe(200);
  expect((await ana.get(`/bookings/${booking.id}`)).body).toMatchObject({
    status: 'cancelled',
    payment_status: 'refunded',
    resource_name: 'Padel 1',
  });
  expect((await ana.get('/notifications')).body.items).toMatchObject([{ kind: 'booking_cancelled' }]);
});

test('a weekly block keeps its hour across a clock change, and lifts as a series', async () => {
  const { staff, padel1 } = await openComplex(server, { zone: 'America/New_York' });
  const { body: series } = await staff.post('/admin/blocks', {
    resource_ids: [padel1.id],
    starts_at: '2027-03-11T23:00:00Z',
    ends_at: '2027-03-12T00:00:00Z',
    reason: 'Class',
    repeat_weekly_until: '2027-03-18',
  });
  const starts = async () =>
    (await staff.get('/admin/blocks')).body.items.flatMap((item) => [item.starts_at, item.last_starts_at]);
  expect(await starts()).toEqual(['2027-03-11T23:00:00.000Z', '2027-03-18T22:00:00.000Z']);
  expect((await staff.get('/availability?date=2027-03-18')).body.blocks).toMatchObject([{ reason: 'Class' }]);
  await staff.delete(`/admin/blocks/${series.id}`);
  expect(await starts()).toEqual([]);
});

test('blocks are listed by the series, a page at a time, without retired courts', async () => {
  const { staff, padel1, tennis1 } = await openComplex(server);
  const block = (reason, time, resource_ids) =>
    staff.post('/admin/blocks', {
      reason,
      resource_ids,
      starts_at: at(DAY, time),
      ends_at: at(DAY, '22:00'),
    });
  await block('Nets', '20:00', [tennis1.id]);
  await block('Rain', '18:00', [padel1.id, tennis1.id]);

  const { body: first } = await staff.get('/admin/blocks?limit=1');
  expect(first.items).toMatchObject([{ reason: 'Rain', resource_ids: [padel1.id, tennis1.id].sort() }]);
  expect((await staff.get(`/admin/blocks?limit=1&cursor=${first.next_cursor}`)).body).toMatchObject({
    items: [{ reason: 'Nets' }],
    next_cursor: null,
  });
  await staff.delete(`/admin/courts/${tennis1.id}`);
  expect((await staff.get('/admin/blocks')).body.items).toMatchObject([{ resource_ids: [padel1.id] }]);
});

test("the day's takings and debts follow the desk's marks, and a cancelled walk-in is owed", async () => {
  const { staff, padel1, tennis1 } = await openComplex(server);
  const { body: walkIn } = await staff.post(
    '/bookings',
    slot(padel1, DAY, '18:00', '19:00', { walk_in_name: 'Zed' }),
  );
  await (await server.addUser('Ana')).post('/bookings', slot(tennis1, DAY, '18:00', '19:00'));
  const day = async () => (await staff.get(`/admin/desk?date=${DAY}`)).body;

  await staff.post(`/admin/bookings/${walkIn.id}/paid`, { paid: true });
  expect(await day()).toMatchObject({
    paid_at_desk_cents: 4000,
    unpaid_cents: 3000,
    bookings: [{ player_name: 'Zed' }, { player_name: 'Ana' }],
  });
  expect((await staff.post(`/admin/bookings/${walkIn.id}/no-show`, { no_show: true })).body.code).toBe(
    'not_started',
  );
  await staff.post(`/bookings/${walkIn.id}/cancel`);
  expect((await day()).refunds_owed).toMatchObject([{ id: walkIn.id }]);
  await staff.post(`/admin/bookings/${walkIn.id}/paid-back`);
  expect((await day()).refunds_owed).toEqual([]);
});

test('many cancellations at once refund each in turn, with a running balance', async () => {
  const { staff, padel1, tennis1 } = await openComplex(server);
  const [ana, bo] = [
    await server.addUser('Ana', { credit: 7000 }),
    await server.addUser('Bo', { credit: 4500 }),
  ];
  for (const [player, court, from, to] of [
    [ana, padel1, '10:00', '11:00'],
    [bo, padel1, '11:00', '12:00'],
    [ana, tennis1, '12:00', '13:00'],
  ]) {
    const { body } = await player.post('/bookings', slot(court, DAY, from, to));
    await player.post('/payments', { booking_id: body.id });
  }
  await staff.put('/admin/hours?cancel_affected=true', { items: [] });
  const balances = async (player) =>
    (await player.get('/me/credit')).body.items.map(({ balance_cents }) => balance_cents);
  expect([await balances(ana), await balances(bo)]).toEqual([
    [7000, 4000, 0, 3000, 7000],
    [4500, 500, 4500],
  ]);
});

test('a booking after midnight is on the desk of the day on which the complex opened', async () => {
  const { staff, padel1 } = await openComplex(server, { opens: '18:00', closes: '02:00' });
  await staff.post('/bookings', slot(padel1, '2027-03-13', '01:00', '02:00', { walk_in_name: 'Zed' }));
  const countOn = async (date) => (await staff.get(`/admin/desk?date=${date}`)).body.bookings.length;
  expect([await countOn(DAY), await countOn('2027-03-13')]).toEqual([1, 0]);
});

test('a block that has already ended is refused, unless a repeat of it is still to come', async () => {
  const { staff, padel1 } = await openComplex(server);
  const block = {
    resource_ids: [padel1.id],
    starts_at: at('2027-03-09', '10:00'),
    ends_at: at('2027-03-09', '11:00'),
    reason: 'Class',
  };
  expect(await staff.post('/admin/blocks', block)).toMatchObject({ status: 422, body: { field: 'ends_at' } });
  expect((await staff.post('/admin/blocks', { ...block, repeat_weekly_until: '2027-03-16' })).status).toBe(
    200,
  );
});

test('a desk payment stands while a move has settled a difference with credit', async () => {
  const { staff, padel1 } = await openComplex(server);
  const ana = await server.addUser('Ana', { credit: 4000 });
  const { body: booking } = await ana.post('/bookings', slot(padel1, DAY, '18:00', '19:00'));
  const mark = async (paid) => (await staff.post(`/admin/bookings/${booking.id}/paid`, { paid })).body;
  const endAt = (time) =>
    ana.patch(`/bookings/${booking.id}`, {
      resource_id: padel1.id,
      starts_at: booking.starts_at,
      ends_at: at(DAY, time),
    });

  await mark(true);
  await endAt('20:00');
  expect((await mark(false)).code).toBe('settled_with_credit');
  await endAt('19:00');
  expect((await mark(false)).payment_status).toBe('none');
  expect((await ana.get('/me')).body.credit_cents).toBe(4000);
});
