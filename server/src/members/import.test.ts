import { MAX_IMPORT_ROWS } from '@sports-complex/contract';
import { beforeEach, describe, expect, it } from 'vitest';
import { openComplex } from '../../test/complex';
import { useServer } from '../../test/server';

const server = useServer();
let staff;
beforeEach(async () => void ({ staff } = await openComplex(server)));

const send = (file, query = '') => staff.upload(`/admin/users/import${query}`, file);
const run = async (file) => (await send(file)).body.rows;
const preview = async (file) => (await send(file, '?preview=true')).body.rows;
const outcomesOf = (rows) => rows.map(({ outcome }) => outcome);
const members = async () => (await staff.get('/admin/users')).body.items.filter(({ id }) => id !== staff.id);

const CLEAN = 'Name,E-mail,Phone,Credit\nJoão Lima,joao@example.com,+1 555 0100,1240.50\nBo Reis,,,\n';
const PEOPLE = [
  { name: 'João Lima', email: 'joao@example.com', phone: '+1 555 0100', credit_cents: 124_050 },
  { name: 'Bo Reis', email: null, phone: null, credit_cents: 0 },
];
const ADDED = PEOPLE.map((person) => ({ ...person, outcome: 'added' }));

it('previews without changing anything, then adds unclaimed members whose credit is outside the till', async () => {
  const rows = await preview(CLEAN);
  expect(rows).toEqual(ADDED.map((row, index) => ({ ...row, line: index + 2 })));
  expect(await members()).toEqual([]);

  expect(await run(CLEAN)).toEqual(rows);
  expect(await members()).toMatchObject(PEOPLE.toReversed().map((person) => ({ ...person, claimed: false })));
  expect((await staff.get('/admin/money?from=2027-03-10&to=2027-03-10')).body).toMatchObject({
    taken_cents: { cash: 0, card: 0, transfer: 0, other: 0 },
    credit_held_cents: 124_050,
  });
});

it.each(
  Object.entries({
    'semicolons and decimal commas':
      'Name;E-mail;Phone;Credit\nJoão Lima;joao@example.com;+1 555 0100;1.240,50\nBo Reis;;;',
    'tabs, as pasted':
      'Name\tE-mail\tPhone\tCredit\nJoão Lima\tjoao@example.com\t+1 555 0100\t$1,240.50\nBo Reis\n',
    'a title, empty rows, a BOM and CRLF':
      `\ufeffMembers, March 2027\n,,,\n${CLEAN.replaceAll('\n', '\n\n')},,,`.replaceAll('\n', '\r\n'),
    'a title that is a heading': `Name\n${CLEAN}`,
    'other headings in another order':
      'Notes,Balance (USD),Surname,Home phone,Mobile,First Name,EMAIL ADDRESS\n"two\nlines",1240.5,Lima,,+1 555 0100,João, Joao@Example.com\nx,-,Reis,,N/A,Bo,',
    'a whole name beside its parts':
      'Full name,Last name,Email,Tel.,Credit\nJoão Lima,Lima,joao@example.com,+1 555 0100,1240.50\nBo,Reis,,,0',
    'Portuguese headings': CLEAN.replace('Name,E-mail,Phone,Credit', 'Nome,E-mail,Telefone,Crédito'),
  }),
)('reads a file with %s as it does a clean one', async (_, file) => {
  expect(await preview(file)).toMatchObject(ADDED);
});

it('takes a member called Sum for a person, not a total', async () => {
  expect(outcomesOf(await preview('Name,Credit\nSum Yee Chan,5\nSum,5'))).toEqual(['added', 'refused']);
});

it('names the line and cause of each refused row, and still adds the good ones', async () => {
  const causes = {
    ',nobody@example.com,,': 'no name',
    'Ana,ana@,,': 'e-mail address',
    'Bia,,ask,': 'phone number',
    'Caio,,5.51199E+12,': 'Format that column as text',
    'Duda,,,1.200': 'The credit is "1.200"',
    'Edu,,,-5': "can't be negative",
    'Fábio,,,12,50': 'more cells',
    'Total,,,900': 'a total',
  };
  const rows = await run(
    ['Our members', 'Name,Email,Phone,Credit', '', ...Object.keys(causes), 'Gil,,,'].join('\n'),
  );
  expect(rows).toMatchObject([
    ...Object.values(causes).map((cause, index) => ({
      line: index + 4,
      outcome: 'refused',
      message: expect.stringContaining(cause),
    })),
    { name: 'Gil', outcome: 'added' },
  ]);
  expect(await members()).toMatchObject([{ name: 'Gil' }]);
});

it.each([
  ['in a legacy encoding', Buffer.from(CLEAN, 'latin1'), 400, 'CSV UTF-8'],
  ['with no headings', 'Ana,ana@example.com', 400, 'No column is headed Name'],
  ['with no members', 'Name,Email\n', 400, 'no members'],
  ['with a stray quote', 'Name\nAna\n"Bo\nCaio', 400, 'Line 3'],
  ['with two columns of credit', 'Name,Credit,Balance\nAna,1,2', 400, '"Credit" and "Balance"'],
  ['with too many rows', `Name\n${'Ana\n'.repeat(MAX_IMPORT_ROWS + 1)}`, 413, 'at most 20,000 rows'],
])('refuses a file %s, and says what to do', async (_, file, status, advice) => {
  expect(await send(file)).toMatchObject({ status, body: { message: expect.stringContaining(advice) } });
  expect(await members()).toEqual([]);
});

describe('matching people', () => {
  it('adds nobody and no credit on a second run, even at the same moment, and says which credit was left out', async () => {
    await Promise.all([run(CLEAN), run(CLEAN)]);
    expect(await run(CLEAN)).toMatchObject([
      { outcome: 'exists', message: 'Already a member. The $1,240.50 of credit is not added.' },
      { outcome: 'exists', message: 'Already a member.' },
    ]);
    expect(await members()).toMatchObject(PEOPLE.toReversed());
  });

  it('goes by e-mail, or else by name and phone together, and changes no member', async () => {
    await run(CLEAN);
    await staff.post('/admin/users', { name: 'Sean O’Neill' });
    const outcomes = {
      'J. Lima,JOAO@example.com,555 0999': 'exists',
      'joao  lima,,+1 (555) 0100': 'exists',
      'João Lima,,555 0101': 'added',
      'Bo Reis,bo@example.com,': 'exists',
      'Ana Lima,,+1 555 0100': 'added',
      'Eva Paz,eva@example.com,': 'added',
      'Eva Paz,paz@example.com,': 'added',
      "Sean O'Neill,,": 'exists',
      'Eva,eva@example.com,': 'exists',
    };
    const file = ['Name,Email,Phone', ...Object.keys(outcomes)].join('\n');
    expect(outcomesOf(await preview(file))).toEqual(Object.values(outcomes));
    const rows = await run(file);
    expect(outcomesOf(rows)).toEqual(Object.values(outcomes));
    expect(rows.at(-1).message).toBe('The same person as line 7.');
    expect(await members()).toEqual(
      expect.arrayContaining(PEOPLE.map((person) => expect.objectContaining(person))),
    );
  });

  it('still knows a row after its member has been corrected or merged', async () => {
    await run(CLEAN);
    const [bo, joao] = await members();
    await staff.patch(`/admin/users/${bo.id}`, { name: 'Bob Reis' });
    await staff.post(`/admin/users/${joao.id}/merge`, { into_id: (await server.addUser('Johnny')).id });
    expect(outcomesOf(await run(CLEAN))).toEqual(['exists', 'exists']);
  });

  it('adds nobody from an export, in which names stay text', async () => {
    const crowd = Array.from({ length: 1000 }, (_, number) => `Player ${number},,,`);
    await run([CLEAN, '=SUM(A1),,+1 555 0199,', '"O’Neill, ""Bo""",,,', ...crowd].join('\n'));
    const { body: exported } = await staff.get('/admin/users.csv');
    expect(exported).toContain(`"'=SUM(A1)",,"'+1 555 0199",0.00`);
    expect(outcomesOf(await run(exported))).toEqual(Array(1005).fill('exists'));
  });
});
