import { beforeEach, expect, it } from 'vitest';
import { useServer } from '../../test/server';

const server = useServer();
let ana, staff;

beforeEach(async () => {
  [ana, staff] = [await server.addUser('Ana'), await server.addUser('Desk', { role: 'staff' })];
});

const add = async (name, contact = {}) => (await staff.post('/admin/users', { name, ...contact })).body;
const found = async (reader, q, path = '/players') =>
  (await reader.get(`${path}?q=${encodeURIComponent(q)}`)).body.items;

it.each([
  ['João da Conceição', ['joao', ' CONCEIÇÃO ', 'conceicao jo']],
  ['Sean O’Neill', ["O'Neill", 'oneill', 'o neill', 'neill', 'O´Neill']],
  ['Bruno M. Costa', ['Costa Bruno', 'Bruno Costa', 'Costa, Bruno', 'bruno m. c']],
  ['Jean Luc Roy', ['jean-luc']],
  ['Eva Sá-Dias', ['sa dias', 'dias']],
  ['张伟明', ['伟明']],
])('finds %s as people type it, in pickers and among members', async (name, typings) => {
  await add(name);
  for (const typed of typings) {
    expect(await found(ana, typed), typed).toMatchObject([{ name }]);
    expect(await found(staff, typed, '/admin/users'), typed).toMatchObject([{ name }]);
  }
});

it('finds nobody by the middle of a name or an address', async () => {
  await add('Ismail Kaya', { email: 'kaya@gmail.com' });
  for (const path of ['/players', '/admin/users'])
    for (const typed of ['Mai', '%', '_']) expect(await found(staff, typed, path)).toEqual([]);
});

it('shows and searches phones and e-mails for staff alone', async () => {
  const { id } = await add('Leo Paz', { email: 'lion@example.com', phone: '+44 7700 900123' });
  for (const typed of ['07700 900123', '900-123', 'lion@']) {
    expect(await found(staff, typed)).toMatchObject([{ id, detail: '+44 7700 900123 · lion@example.com' }]);
    expect(await found(ana, typed)).toEqual([]);
  }
  expect(await found(ana, 'leo')).toEqual([
    { id, name: 'Leo Paz', photo_url: null, is_friend: false, detail: null },
  ]);
});

it('tells two members of one name apart', async () => {
  const twins = [await add('Maria Silva'), await add('María Silva')];
  expect(await found(ana, 'maria')).toMatchObject(
    twins.map(({ number }) => ({ detail: `Member no. ${number}` })),
  );
});

it('lists a whole name first and then friends, in pages', async () => {
  const [, bob] = [await add('Boa'), await add('Bob'), await add('Bo')];
  await ana.put(`/friends/${bob.id}`);
  const { items, next_cursor } = (await ana.get('/players?q=bo&limit=2')).body;
  expect(items).toMatchObject([{ name: 'Bo' }, { name: 'Bob', is_friend: true }]);
  expect((await ana.get(`/players?q=bo&cursor=${next_cursor}`)).body.items).toMatchObject([{ name: 'Boa' }]);
});
