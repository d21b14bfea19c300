import { calendarFromOffsets } from '@sports-complex/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calendarOf, utcOffsetsAround, zoneNamed } from './calendar';

test.each(['Europe/Lisbon', 'America/St_Johns', 'Australia/Lord_Howe', 'Asia/Kathmandu'])(
  "a phone's calendar from the offsets agrees with Intl in %s, also around each clock change",
  (timeZone) => {
    const offsets = utcOffsetsAround(timeZone, Date.parse('2027-03-10'));
    const phone = calendarFromOffsets(offsets);
    const intl = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
    const nearChange = fc.tuple(fc.constantFrom(...offsets), fc.integer({ min: -90, max: 90 }));
    fc.assert(
      fc.property(nearChange, ([{ from }, minutes]) => {
        const moment = Date.parse(from) + minutes * 60_000;
        expect(`${phone.dateOf(moment)} ${phone.timeOf(moment)}`).toBe(intl.format(moment));
      }),
      { seed: 1, numRuns: 500 },
    );
  },
);

test("a zone's rules come from the installed data, however old Node's own are", () => {
  expect(calendarOf('America/Vancouver').instantOf('2027-01-11', '07:00')).toBe('2027-01-11T14:00:00.000Z');
  const phone = calendarFromOffsets(utcOffsetsAround('America/Vancouver', Date.parse('2027-01-09')));
  expect(phone.timeOf('2027-01-11T14:00:00Z')).toBe('07:00');
});

test('a zone is found however it is typed', () => {
  expect(['america/sao paulo', 'Asia/Kolkata', 'utc', 'Mars/Olympus', 'constructor'].map(zoneNamed)).toEqual([
    'America/Sao_Paulo',
    'Asia/Kolkata',
    'UTC',
    undefined,
    undefined,
  ]);
});

test('a repeated time is its first, and a skipped one moves forward', () => {
  const { instantOf } = calendarOf('America/New_York');
  expect(instantOf('2027-11-07', '01:30')).toBe('2027-11-07T05:30:00.000Z');
  expect(instantOf('2027-03-14', '02:30')).toBe('2027-03-14T07:30:00.000Z');
});
