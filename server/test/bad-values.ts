import { z } from 'zod';

const cursorOf = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');

const ANY_TYPE = [undefined, null, true, 0, -1, 1.5, 2 ** 31, 1e308, '', ' ', 'a\0b', [], [null], {}];
const TEXT = ['\ud83c', '🎾 é ß', '%_\\\'"<b>{$&}', 'two\r\nlines', '__proto__', '25:61', 'x'.repeat(9000)];
const DAYS = [
  '2027-02-30',
  '0000-01-01',
  '2000-01-01',
  '2027-03-10',
  '2027-03-12',
  '2100-12-31',
  '9999-12-31',
];
const BY_FORMAT = {
  date: [...DAYS, '2001-01-01', '2099-12-31'],
  'date-time': [
    ...DAYS.map((day) => `${day}T23:00:00Z`),
    '2100-12-31T23:59:59.999999-23:59',
    '2027-03-11T14:00:01Z',
    '2027-03-11',
  ],
};
const UNKNOWN_ID = '00000000-0000-0000-0000-000000000000';
const CURSORS = [
  2 ** 53 - 1,
  -1,
  'a\0',
  UNKNOWN_ID,
  ['2027-02-30T00:00:00Z', UNKNOWN_ID],
  ['a\0', UNKNOWN_ID],
  ['\ud83c', UNKNOWN_ID],
  [2 ** 53 - 1, UNKNOWN_ID],
].map(cursorOf);

/** Values at and past the edges that the schema states. */
function edgesOf(schema, name, ids) {
  if (schema.enum || schema.const) return schema.enum ?? [schema.const];
  if (schema.format === 'uuid') return [...ids, UNKNOWN_ID];
  if (name === 'cursor') return CURSORS;
  if (schema.type === 'string')
    return BY_FORMAT[schema.format] ?? [...TEXT, 'ﷺ'.repeat(schema.maxLength ?? 1)];
  if (schema.type === 'integer')
    return [schema.minimum - 1, schema.minimum, schema.maximum, schema.maximum + 1];
  return schema.type === 'boolean' ? [false] : [];
}

function changesAt(schema, path, good, ids) {
  if (schema.anyOf) return schema.anyOf.flatMap((option) => changesAt(option, path, good, ids));
  const repeats = Array.isArray(good)
    ? [2, schema.maxItems ?? 2, 300].map((length) => Array(length).fill(good[0]))
    : [];
  const children = Object.entries(schema.items ? { 0: schema.items } : (schema.properties ?? {}));
  return [
    ...[...ANY_TYPE, ...edgesOf(schema, path.at(-1), ids), ...repeats].map((value) => ({ path, value })),
    ...children.flatMap(([name, child]) =>
      changesAt(child, [...path, schema.items ? 0 : name], good?.[name], ids),
    ),
  ];
}

/** Each `{path, value}` breaks one field of a good input. `ids` are real, so that handlers are reached. */
export function changesFor(schema, good, ids) {
  return changesAt(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), [], good, ids);
}

export function changed(input, { path: [step, ...path], value }) {
  if (step === undefined) return value;
  const child = changed(input?.[step], { path, value });
  return step === 0 ? [child, ...(Array.isArray(input) ? input.slice(1) : [])] : { ...input, [step]: child };
}
