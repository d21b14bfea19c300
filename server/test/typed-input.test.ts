import { beforeEach, expect, test } from 'vitest';
import { openComplex, slot } from './complex';
import { useServer } from './server';

const server = useServer();
let complex, ana;
beforeEach(async () => {
  complex = await openComplex(server);
  ana = await server.addUser('Ana', { credit: 4000 });
});

const book = (fields) => ana.post('/bookings', slot(complex.padel1, '2027-03-12', '18:00', '19:00', fields));
const signUp = (fields) =>
  server.nobody.post('/auth/signup', {
    name: 'Bo',
    email: 'bo@example.com',
    password: 'long enough',
    ...fields,
  });

test.each([
  ['Jose\u0301@Exemplo.com.br', 'josé@exemplo.com.br'],
  ["o'neil+r&d@example.co.uk", "o'neil+r&d@example.co.uk"],
  ['bo@example.xn--p1ai', 'bo@example.xn--p1ai'],
  ['\u202abo@example.com\u202c\u00a0', 'bo@example.com'],
])('the address %j is taken as %j', async (typed, email) => {
  expect((await signUp({ email: typed })).body.user.email).toBe(email);
});

test.each([
  'bo@example',
  'bo@example,com',
  'bo.@example.com',
  'b o@example.com',
  'a,bo@example.com',
  'Bo <bo@example.com>',
])('the address %j is refused beside its field', async (email) => {
  expect(await signUp({ email })).toMatchObject({ status: 400, body: { field: 'email' } });
});

test('a name loses invisible marks, and needs more than them', async () => {
  expect(await signUp({ name: '\u200b ' })).toMatchObject({ status: 400, body: { field: 'name' } });
  expect((await signUp({ name: '\u202eBo 👨‍👩‍👧' })).body.user.name).toBe('Bo 👨‍👩‍👧');
});

test.each([
  '2027-03-12T21:00Z',
  '2027-03-12T18:00-03:00',
  '2027-03-12T21:00:00+0000',
  '2027-03-12T21:00:00.000000+00:00',
])('the instant %s is read', async (starts_at) => {
  expect((await book({ starts_at })).body.starts_at).toBe('2027-03-12T21:00:00.000Z');
});

test.each(['2027-03-12T21:00:00', '2027-02-30T21:00Z'])('%s is no instant', async (starts_at) => {
  expect(await book({ starts_at })).toMatchObject({ status: 400, body: { field: 'starts_at' } });
});

test('null or a blank leaves an optional field out', async () => {
  const { body } = await book({ guests: null });
  expect((await ana.post('/payments', { booking_id: body.id, registration_id: null })).body.status).toBe(
    'paid',
  );
  expect((await ana.get('/availability?date=2027-03-12&sport=')).body.courts).toHaveLength(3);
  expect((await ana.get('/bookings?when=&cursor=&limit=')).body.items).toMatchObject([{ guests: [] }]);
});

test('a call with no body can have any content type, and a form is told to be JSON', async () => {
  const form = { 'content-type': 'application/x-www-form-urlencoded' };
  expect((await ana.post(`/bookings/${(await book()).body.id}/cancel`, '', form)).status).toBe(200);
  expect(await ana.post('/bookings', 'a=1', form)).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining('JSON') },
  });
});
