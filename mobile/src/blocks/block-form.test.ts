import { calendarFromOffsets, catalogOf } from '@sports-complex/contract';
import { COMPLEX } from '../../test';
import {
  type BlockForm,
  blockForm,
  blockFormFor,
  missesTheHours,
  rainBlock,
  toNewBlock,
  whenOf,
} from './block-form';

const calendar = calendarFromOffsets([{ from: '2020-01-01T00:00:00.000Z', minutes: -180 }]);
const lateFriday = { weekday: 5, opens: '08:00', closes: '02:00', slot_minutes: 60 };
const [open, roofed] = COMPLEX.courts;
const timetable = catalogOf(
  { ...COMPLEX, hours: [lateFriday], courts: [open, { ...roofed, covered: true }] },
  calendar,
);
const wednesday = { ...blockFormFor(timetable, '2027-03-10'), reason: 'Rain' };
const at = (dayAndHour: string) => `2027-03-${dayAndHour}:00:00.000Z`;

test.each<[string, Partial<BlockForm>, string, string]>([
  ['a whole day', {}, '10T03', '11T03'],
  ['a day that closes after midnight', { date: '2027-03-12' }, '12T03', '13T05'],
  ['the day after it', { date: '2027-03-13' }, '13T05', '14T03'],
  ['a night', { all_day: false, from: '22:00', to: '01:00' }, '11T01', '11T04'],
  [
    "a late Friday's last two hours",
    { date: '2027-03-12', all_day: false, from: '00:00', to: '02:00' },
    '13T03',
    '13T05',
  ],
  [
    'an evening to a later night',
    { repeat: 'through', last_date: '2027-03-12', all_day: false, from: '18:00', to: '01:00' },
    '10T21',
    '13T04',
  ],
  ['several days', { repeat: 'through', last_date: '2027-03-11' }, '10T03', '12T03'],
  [
    'an evening to a later morning',
    { repeat: 'through', last_date: '2027-03-12', all_day: false, from: '18:00', to: '10:00' },
    '10T21',
    '12T13',
  ],
])("%s is blocked on the complex's clock", (_name, changes, start, end) => {
  const span = { starts_at: at(start), ends_at: at(end) };
  expect(toNewBlock(timetable, { ...wednesday, ...changes })).toMatchObject(span);
  expect(toNewBlock(timetable, { ...wednesday, ...whenOf(timetable, span) })).toMatchObject(span);
});

test.each<[Partial<BlockForm>, string[]]>([
  [{ last_date: '' }, []],
  [{ repeat: 'weekly', last_date: '2027-03-09' }, ['last_date']],
  [{ all_day: false, from: '18:00' }, ['to']],
])('only the fields on show are checked: %j', (changes, fields) => {
  const resource_ids = ['00000000-0000-4000-8000-0000000000c1'];
  const issues = blockForm.safeParse({ ...wednesday, resource_ids, ...changes }).error?.issues ?? [];
  expect(issues.map(({ path }) => path[0])).toEqual(fields);
});

test.each([
  ['for two hours', '12T17', 2, '12T17', '12T19'],
  ['for the rest of a late day', '12T17', undefined, '12T17', '13T05'],
  ['before opening', '12T09', 2, '12T11', '12T13'],
  ['after midnight', '13T04', 2, '13T04', '13T05'],
])('rain %s blocks the uncovered courts within the hours', (_name, now, hours, start, end) => {
  const form = rainBlock(timetable, Date.parse(at(now)), hours)!;
  expect(toNewBlock(timetable, form)).toMatchObject({
    resource_ids: [open.id],
    starts_at: at(start),
    ends_at: at(end),
  });
});

test('times at which the complex is closed would block nothing', () => {
  const friday = { ...wednesday, date: '2027-03-12', all_day: false };
  expect(missesTheHours(timetable, { ...friday, from: '03:00', to: '07:00' })).toBe(true);
  expect(missesTheHours(timetable, { ...friday, from: '00:00', to: '02:00' })).toBe(false);
});
