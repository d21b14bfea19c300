import { expect, it } from 'vitest';
import { factFields } from './facts';
import { splitIntoFacts, topicOf } from './facts-from-text';

const pairs = (page) => splitIntoFacts(page).map(({ topic, text }) => [topic, text]);

it.each([
  'Is there parking?\nYes, behind the gate.\nCan I bring a dog?\nOn a lead. Not on court.',
  'Our FAQ\r\n\r\nQ: Is there parking?\r\nA: Yes, behind the gate.\r\n\r\nQ2. Can I bring a dog?\r\nA: On a lead.\r\n\r\nNot on court.',
  '# FAQ\n---\n**Is there parking?**\n\nYes, behind\nthe gate.\n\n### Can I bring a dog?\nOn a lead.\nNot on court.',
  '1. Is there parking? Yes, behind the gate.\n2. Can I bring a dog?\u00a0On a lead. Not on court.',
])('reads questions and answers from %j', (page) => {
  expect(pairs(page)).toEqual([
    ['Is there parking?', 'Yes, behind the gate.'],
    ['Can I bring a dog?', 'On a lead. Not on court.'],
  ]);
});

it.each([
  'Parking\nFree until 22:00.\nLost property\nKept for a month.',
  'Parking: Free until 22:00.\nLost property – Kept for a month.',
  '## Good to know\n- **Parking:** Free until 22:00.\n- **Lost property:** Kept for a month.',
])('reads headings from %j', (page) => {
  expect(pairs(page)).toEqual([
    ['Parking', 'Free until 22:00.'],
    ['Lost property', 'Kept for a month.'],
  ]);
});

it('makes a fact of each house rule, and keeps a list of things together', () => {
  expect(
    pairs(
      'HOUSE RULES\n1. No glass on the sand.\n2) Music stops at 22:00.\n\nFor hire:\n• Rackets\n• Towels',
    ),
  ).toEqual([
    ['Glass sand', 'No glass on the sand.'],
    ['Music stops', 'Music stops at 22:00.'],
    ['For hire', 'Rackets\nTowels'],
  ]);
});

it('loses nothing of a long question or answer', () => {
  const page = `${'What if it is very windy, '.repeat(4)}do you close?\n${'We decide on the day. '.repeat(80).trim()}`;
  const facts = factFields.array().parse(splitIntoFacts(page));
  expect(facts).toHaveLength(2);
  expect(facts.map(({ text }) => text).join(' ')).toBe(page.replace('\n', ' '));
});

it('names a topic after what was asked', () => {
  expect(topicOf('hi, can I get a court for a photo shoot?')).toBe('Court photo shoot');
});
