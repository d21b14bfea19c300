import { expect, test } from 'vitest';
import { at, openComplex, slot } from '../../test/complex';
import { useServer } from '../../test/server';

const server = useServer();
const DAY = '2027-03-12';

const rainOn = (...courts) => ({
  resource_ids: courts.map(({ id }) => id),
  starts_at: at(DAY, '17:00'),
  ends_at: at(DAY, '22:00'),
  reason: 'Rain',
});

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

test('going ahead with a list that has since grown asks again, and cancels nothing', async () => {
  const { staff, padel1 } = await openComplex(server);
  const book = (from, to, extra) => staff.post('/bookings', slot(padel1, DAY, from, to, extra));
  const goAhead = ({ shown }) =>
    staff.post(`/admin/blocks?cancel_affected=true&shown=${shown}`, rainOn(padel1));
  await book('18:00', '19:00', { walk_in_name: 'Zed', walk_in_phone: '555 0100', paid_by: 'cash' });
  const { body: first } = await staff.post('/admin/blocks', rainOn(padel1));
  expect(first.bookings).toMatchObject([{ player_name: 'Zed', phone: '555 0100', paid_cents: 4000 }]);

  await book('20:00', '21:00', { walk_in_name: 'Kim' });
  const { status, body: second } = await goAhead(first);
  expect([status, second.bookings.length]).toEqual([409, 2]);
  expect((await staff.get(`/admin/desk?date=${DAY}`)).body).toMatchObject({ bookings: [{}, {}], blocks: [] });
  expect((await goAhead(second)).status).toBe(200);
});

test('whoever no notice reaches stays listed, until told or until their time is over', async () => {
  const { staff, padel1 } = await openComplex(server);
  const ana = await server.addUser('Ana');
  const { body: noMail } = await staff.post('/admin/users', { name: 'Olga', phone: '555 0102' });
  await ana.post('/bookings', slot(padel1, DAY, '17:00', '18:00'));
  await staff.post(
    '/bookings',
    slot(padel1, DAY, '18:00', '19:00', { walk_in_name: 'Zed', walk_in_phone: '555 0100' }),
  );
  await staff.post('/bookings', slot(padel1, DAY, '19:00', '20:00', { user_id: noMail.id }));
  await staff.post('/admin/blocks?cancel_affected=true', rainOn(padel1));
  const toTell = async () => (await staff.get('/admin/to-tell')).body.items;

  const listed = await toTell();
  expect(listed).toMatchObject([
    { player_name: 'Zed', phone: '555 0100', why: 'Rain' },
    { player_name: 'Olga', phone: '555 0102' },
  ]);
  await staff.post('/admin/told', { booking_ids: [listed[0].id] });
  expect(await toTell()).toMatchObject([{ player_name: 'Olga' }]);
  await server.setClock(at(DAY, '20:00'));
  expect(await toTell()).toEqual([]);
});
