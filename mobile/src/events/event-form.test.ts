import { calendarFromOffsets } from '@sports-complex/contract';
import { syncClock } from '@/api';
import { COMPLEX, NOW } from '../../test';
import { blankDraft, eventDraftSchema, movedTo } from './event-form';

const calendar = calendarFromOffsets(COMPLEX.utc_offsets);
const DRAFT = { ...blankDraft('2027-03-10'), title: 'Social' };

const move = (draft, start) => ({ ...draft, ...movedTo(draft, start, calendar) });

beforeEach(() => syncClock(NOW));

test('the end and the closing keep their distance from a new start date', () => {
  expect(move(DRAFT, { starts_on: '2027-04-01' })).toMatchObject({
    ends_on: '2027-04-01',
    closes_on: '2027-03-31',
    registration_closes: '20:00',
  });
});

test('an event moved to today stays open until it starts', () => {
  const today = move(move(DRAFT, { starts_on: '2027-03-10' }), { starts_at: '11:00' });
  expect(eventDraftSchema(calendar, { isNew: true }).parse(today)).toMatchObject({
    starts_at: '2027-03-10T11:00:00.000Z',
    registration_closes: '2027-03-10T11:00:00.000Z',
  });
});

test('only an existing event may have closed already', () => {
  const closed = { ...DRAFT, closes_on: '2027-03-09' };
  expect(eventDraftSchema(calendar, { isNew: true }).safeParse(closed).error.issues).toMatchObject([
    { path: ['registration_closes'] },
  ]);
  expect(eventDraftSchema(calendar, { isNew: false }).safeParse(closed).success).toBe(true);
});
