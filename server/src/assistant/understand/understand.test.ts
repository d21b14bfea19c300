import { createCalendar } from '@sports-complex/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { recall } from '../memory';
import { assistantRequest } from '../request';
import booking from './examples/booking.json' with { type: 'json' };
import club from './examples/club.json' with { type: 'json' };
import complex from './examples/complex.json' with { type: 'json' };
import talk from './examples/talk.json' with { type: 'json' };
import { readClauses, requestsOf } from '.';

/** Wednesday 10 March 2027. */
function understand(message, { opens = '08:00', closes = '23:00', time = '09:00', facts = [] } = {}) {
  const calendar = createCalendar(() => 0);
  const now = Date.parse(`2027-03-10T${time}:00Z`);
  const hours = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, opens, closes, slot_minutes: 60 }));
  const context = {
    calendar,
    now,
    timetable: { calendar, hours },
    resources: [],
    kiosks: [],
    events: [],
    bookings: [],
    facts,
    memory: recall(null, now),
  };
  return readClauses(message, context).flatMap((clause) => requestsOf(clause, context));
}

describe('days and times', () => {
  it.each([
    ['got padle tmrw evening', ['2027-03-11'], '17:00', null],
    ["we'd love some padel on friday at 6pm", ['2027-03-12'], '18:00', null],
    ['sat 9ish for bt', ['2027-03-13'], '09:00', null],
    ['2 hours of tennis, tue or thu 18h', ['2027-03-11', '2027-03-16'], '18:00', null],
    ['padel this weekend 3-5pm', ['2027-03-13', '2027-03-14'], '15:00', '17:00'],
    ['padel on the 2nd at quarter to six', ['2027-04-02'], '17:45', null],
    ['padel a week from friday in the morning', ['2027-03-19'], null, '12:00'],
  ])('reads "%s"', (message, dates, from, to) => {
    expect(understand(message)).toMatchObject([{ intent: 'find_court', dates, time: { from, to } }]);
  });

  it('settles "at 7" from the opening hours', () => {
    expect(understand('padel tomorrow at 7')[0].time.from).toBe('19:00');
    expect(understand('padel tomorrow at 7', { opens: '06:00', closes: '14:00' })[0].time.from).toBe('07:00');
  });

  it('takes a time with no day as today, until it has gone', () => {
    expect(understand('padel at noon', { time: '00:00' })[0].dates).toEqual(['2027-03-10']);
    expect(understand('padel at noon', { time: '15:00' })[0].dates).toEqual(['2027-03-11']);
  });
});

describe('facts', () => {
  const facts = [
    { id: 'parking', topic: 'Parking', text: 'Use the north lot.', question: null },
    { id: 'rental', topic: 'Racket rental', text: 'Rackets are $7.', question: null },
    { id: 'drones', topic: 'Drones', text: 'No flying over the courts.', question: null },
    { id: 'bees', topic: 'Hives', text: 'Jars are sold in May.', question: 'do you sell honey' },
  ];

  it.each([
    ['where do I leave the car', ['parking']],
    ['can I bring a drone?', ['drones']],
    ['got any honey', ['bees']],
    ['can you restring my racket', []],
  ])('answers "%s" from %j', (message, fact_ids) => {
    expect(understand(message, { facts })).toEqual([{ intent: 'facility', fact_ids }]);
  });

  it('offers no fact for a message that only shares a word with one', () => {
    expect(understand('how do I change the oil in my car', { facts })).toEqual([{ intent: 'off_topic' }]);
  });
});

it('has 40 or more examples of each intent', () => {
  const thin = Object.entries({ ...booking, ...club, ...complex, ...talk }).filter(
    ([, texts]) => texts.length < 40,
  );
  expect(thin).toEqual([]);
});

it('turns any jumble of words into valid requests', () => {
  const words =
    'padel bbq move cancel my to for at in from until next last 0 7 24 31st 99 9999 25:61 0:00 13/13 feb 30 hours minutes weeks ago friday midnight quarter half past later - . ? ( \\ 🎾 constructor';
  const message = fc.array(fc.constantFrom(...words.split(' ')), { minLength: 1, maxLength: 10 });
  fc.assert(
    fc.property(message, (parts) => {
      const requests = understand(parts.join(' '));
      expect(requests.length).toBeGreaterThan(0);
      for (const request of requests) assistantRequest.parse(request);
    }),
    { numRuns: 3000, seed: 1 },
  );
});
