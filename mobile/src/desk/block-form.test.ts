import { calendarFromOffsets } from '@sports-complex/contract';
import { blockFormFor, toNewBlock } from './block-form';

const calendar = calendarFromOffsets([{ from: '2020-01-01T00:00:00.000Z', minutes: -180 }]);
const wholeDay = blockFormFor(calendar, '2027-03-10');

test.each([
  ['a whole day', {}, '2027-03-10T03:00:00.000Z', '2027-03-11T03:00:00.000Z'],
  ['a night', { from: '22:00', to: '01:00' }, '2027-03-11T01:00:00.000Z', '2027-03-11T04:00:00.000Z'],
  [
    'several days',
    { repeat: 'through', last_date: '2027-03-12' },
    '2027-03-10T03:00:00.000Z',
    '2027-03-13T03:00:00.000Z',
  ],
])("%s is blocked on the complex's clock", (_name, changes, starts_at, ends_at) => {
  expect(toNewBlock(calendar, { ...wholeDay, ...changes })).toMatchObject({ starts_at, ends_at });
});
