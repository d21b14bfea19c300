import { expect, test } from 'vitest';
import { at, openComplex, slot } from '../../../test/complex';
import { useServer } from '../../../test/server';

const server = useServer();
const DAY = '2027-03-12';

const week = (opens, closes) => ({
  items: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, opens, closes })),
});
const blocksOn = async (staff, date) => (await staff.get(`/admin/desk?date=${date}`)).body.blocks;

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

test('one day of a block of several is lifted alone, on one court or on all', async () => {
  const { staff, padel1, padel2 } = await openComplex(server);
  const { body: series } = await staff.post('/admin/blocks', {
    resource_ids: [padel1.id, padel2.id],
    starts_at: at('2027-03-11', '00:00'),
    ends_at: at('2027-03-14', '00:00'),
    reason: 'Holiday',
  });
  const counts = () =>
    Promise.all(['11', '12', '13'].map(async (day) => (await blocksOn(staff, `2027-03-${day}`)).length));

  await staff.delete(`/admin/blocks/${(await blocksOn(staff, DAY))[0].id}?date=${DAY}`);
  expect(await counts()).toEqual([2, 1, 2]);
  await staff.delete(`/admin/blocks/${series.id}?date=2027-03-13`);
  expect(await counts()).toEqual([2, 1, 0]);
  expect((await staff.delete(`/admin/blocks/${series.id}?date=2027-03-13`)).status).toBe(404);
});

test('lifting a running block leaves the days that it has closed', async () => {
  const { staff, padel1 } = await openComplex(server);
  const { body: series } = await staff.post('/admin/blocks', {
    resource_ids: [padel1.id],
    starts_at: at('2027-03-11', '00:00'),
    ends_at: at('2027-03-14', '00:00'),
    reason: 'New floor',
  });
  await server.setClock(at(DAY, '10:00'));
  await staff.delete(`/admin/blocks/${series.id}`);
  expect([await blocksOn(staff, '2027-03-11'), await blocksOn(staff, DAY)]).toMatchObject([
    [{ reason: 'New floor' }],
    [],
  ]);
});

test("an all-day block takes in hours that are added later, and leaves the night before's", async () => {
  const { staff, padel1, padel2 } = await openComplex(server);
  const block = (court, from) =>
    staff.post('/admin/blocks', {
      resource_ids: [court.id],
      starts_at: at(DAY, from),
      ends_at: at('2027-03-13', '00:00'),
      reason: 'Closed',
    });
  await block(padel1, '00:00');
  await block(padel2, '22:00');
  await staff.put('/admin/hours', week('06:00', '02:00'));
  const lastSlotOf = async (date) =>
    (await staff.get(`/availability?date=${date}&sport=padel`)).body.courts.map(({ statuses }) =>
      statuses.at(-1),
    );
  expect(await lastSlotOf(DAY)).toEqual(['blocked', 'free']);
  expect(await lastSlotOf('2027-03-11')).toEqual(['free', 'free']);
});

test("an event's block takes its whole title, moves with it, and goes when it is cancelled", async () => {
  const { staff, padel1 } = await openComplex(server);
  const title = 'The St. Patrick’s open tournament for members, their families and their guests';
  const times = (from, to) => ({ starts_at: at(DAY, from), ends_at: at(DAY, to) });
  const { body: event } = await staff.post('/admin/events', {
    title,
    type: 'tournament',
    sport: 'padel',
    ...times('10:00', '12:00'),
    description: '',
    rules: '',
    capacity: 8,
    format: 'single',
    fee_cents: 0,
    registration_closes: at(DAY, '08:00'),
  });
  await staff.post('/admin/blocks', {
    resource_ids: [padel1.id],
    ...times('09:00', '12:00'),
    reason: title,
    event_id: event.id,
  });
  await staff.post('/bookings', slot(padel1, DAY, '15:00', '16:00', { walk_in_name: 'Zed' }));

  const later = times('14:00', '16:00');
  expect((await staff.patch(`/admin/events/${event.id}`, later)).body.code).toBe('bookings_affected');
  await staff.patch(`/admin/events/${event.id}?cancel_affected=true`, later);
  expect(await blocksOn(staff, DAY)).toMatchObject([{ reason: title, ...times('13:00', '16:00') }]);
  await staff.delete(`/admin/events/${event.id}`);
  expect(await blocksOn(staff, DAY)).toEqual([]);
});
