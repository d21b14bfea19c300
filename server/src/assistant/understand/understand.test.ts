import { describe, expect, it } from 'vitest';
import { ABILITIES } from '../abilities';
import { facetsOf } from '../request';
import { detailsOf, valuesOf } from './clause';
import { HEADS, INTENTS_HEAD } from './meaning';
import { Reader } from './reader';
import { trainedModel } from './trained-model';

const SCENE = {
  now: { date: '2027-03-10', time: '09:00' },
  resources: [{ id: 'p2', name: 'Padel 2', type: 'court', sport: 'padel' }],
  events: [{ id: 'mixer', title: 'Friday Mixer', description: '', rules: '' }],
  people: [
    { id: 'will', name: 'Will Okoro', close: true },
    { id: 'ines', name: 'Inês Melo', close: true },
    { id: 'other', name: 'Ines Kovac', close: false },
  ],
  facts: [{ id: 'shut', topic: 'Repairs', text: 'We are shut on 2 April.', question: null }],
  threads: [],
  eventInFocus: null,
};

const reader = new Reader(null);
const clausesOf = (text) => reader.read({ text, scene: SCENE });
const read = async (text) => (await clausesOf(text))[0];

describe('spans', () => {
  it.each([
    ['got padle tmrw evening', 'SPORT DAY PART'],
    ['padel 2 friday 7pm', 'COURT DAY TIME'],
    ['padel 2 hours', 'SPORT LENGTH'],
    ['is the friday mixer on friday', 'EVENT DAY'],
    ['I beat ines 6-3, 7-5 last night', 'PERSON SCORE PAST PART'],
    ['a grill for 12 people, my son turns 9', 'PEOPLE AGE'],
    ['will it rain', ''],
    ['tennis with will', 'SPORT PERSON'],
  ])('tags "%s" as %s', async (text, marks) => {
    expect((await read(text)).details.map(({ mark }) => mark).join(' ')).toBe(marks);
  });

  it('takes a first name as a friend, unless the surname says otherwise', async () => {
    expect(valuesOf(await read('challenge ines'), 'person')).toEqual([['ines']]);
    expect(valuesOf(await read('challenge ines kovac'), 'person')).toEqual([['other']]);
  });

  it.each([
    ['padel friday, no wait, saturday', ['aside', 'wanted']],
    ['padel on saturday, not friday', ['wanted', 'excluded']],
    ["friday doesn't work, try saturday", ['unable', 'wanted']],
    ['my sister lands on friday, so I need a court on saturday', ['aside', 'wanted']],
  ])('weighs the days of "%s"', async (text, stances) => {
    const clause = await read(text);
    expect(detailsOf(clause, 'day', ...stances).map(({ stance }) => stance)).toEqual(stances);
    expect(clause.when.dates).toEqual(['2027-03-13']);
  });
});

it('finds each question in a message', async () => {
  const clauses = await clausesOf('when do you close tonight? also, what is my ranking');
  expect(clauses.map(({ guesses }) => guesses[0].intent)).toEqual(['hours', 'standing']);
});

it('finds the facts that name a day', async () => {
  expect((await read('are you open on april 2nd')).datedFactIds).toEqual(['shut']);
  expect((await read('are you open on april 3rd')).datedFactIds).toEqual([]);
});

describe('what was learned', () => {
  it('covers every ability, and no facet that a request lacks', () => {
    const { intents, facets } = trainedModel();
    expect(intents.labels).toEqual(expect.arrayContaining(Object.keys(ABILITIES)));
    for (const intent of Object.keys(ABILITIES))
      expect(facetsOf(intent)).toEqual(expect.arrayContaining(facets.get(intent)?.labels ?? []));
  });

  it('has the same labels by meaning as by words; if not, run `npm run train:assistant`', () => {
    const { intents, facets } = trainedModel();
    const labelsOf = (all) => Object.fromEntries([...all].map(([name, { labels }]) => [name, labels]));
    expect(labelsOf(HEADS)).toEqual(labelsOf([[INTENTS_HEAD, intents], ...facets]));
  });
});
