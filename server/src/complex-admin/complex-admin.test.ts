import { expect, test } from 'vitest';
import { openComplex } from '../../test/complex';
import { useServer } from '../../test/server';

const server = useServer();

test('changing one field of a court leaves the rest, and courts are in natural order', async () => {
  const { staff, padel1 } = await openComplex(server);
  await staff.patch(`/admin/courts/${padel1.id}`, { name: 'Padel 10' });
  const { items } = (await staff.get('/courts')).body;
  expect(items.slice(0, 2)).toMatchObject([
    { name: 'Padel 2' },
    { name: 'Padel 10', price_per_hour_cents: 4000, active: true },
  ]);
  expect((await staff.patch(`/admin/courts/${padel1.id}`, { name: 'padel 2' })).body).toMatchObject({
    code: 'name_taken',
    field: 'name',
  });
  expect((await staff.patch(`/admin/kiosks/${padel1.id}`, { capacity: 4 })).status).toBe(404);
});

test('a zone and a currency are taken in any letter case, and unknown ones are named', async () => {
  const { staff } = await openComplex(server);
  expect(
    (await staff.patch('/admin/complex', { time_zone: 'america/new york', currency: ' eur' })).body,
  ).toMatchObject({
    name: 'Arena Sol',
    time_zone: 'America/New_York',
    currency: 'EUR',
  });
  expect((await staff.patch('/admin/complex', { time_zone: 'Mars/Olympus' })).body.field).toBe('time_zone');
});

test.each([
  [
    'Monday is listed twice.',
    [
      [1, '08:00', '20:00'],
      [1, '09:00', '20:00'],
    ],
  ],
  ['Monday is open for less than one slot.', [[1, '08:00', '08:30']]],
  [
    'Monday would close at 09:00 on the next day, after that day opens.',
    [
      [1, '20:00', '09:00'],
      [2, '08:00', '20:00'],
    ],
  ],
])('hours are refused: %s', async (message, days) => {
  const { staff } = await openComplex(server);
  const items = days.map(([weekday, opens, closes]) => ({ weekday, opens, closes }));
  expect(await staff.put('/admin/hours', { items })).toMatchObject({ status: 400, body: { message } });
});
