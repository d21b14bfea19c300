import { DEFAULT_RULES, bookingLimitMessage, chatCard } from '@sports-complex/contract';
import fc from 'fast-check';
import { beforeEach, expect, it } from 'vitest';
import { at, openComplex, slot } from '../../test/complex';
import { eventBody } from '../../test/events';
import { useServer } from '../../test/server';
import { replyBuiltIn } from './built-in';

const server = useServer();
let complex, ana, memory;

beforeEach(async () => {
  complex = await openComplex(server);
  ana = await server.addUser('Ana');
  memory = null;
});

async function say(text) {
  const reply = await replyBuiltIn(
    server.services,
    { id: ana.id, role: 'player', suspended: false },
    text,
    memory,
  );
  memory = JSON.parse(JSON.stringify(reply.memory));
  return reply;
}

it('offers only free slots, and each card can be booked at its price', async () => {
  const bia = await server.addUser('Bia');
  for (const court of [complex.padel1, complex.padel2])
    await bia.post('/bookings', slot(court, '2027-03-11', '17:00', '19:00'));
  const { cards, understood } = await say('free padel courts tomorrow evening');
  expect(understood).toEqual({
    sport: 'padel',
    dates: ['2027-03-11'],
    from: '17:00',
    to: null,
    minutes: null,
  });
  expect(cards).toHaveLength(3);
  for (const { resource_id, starts_at, ends_at, price_cents } of cards) {
    const booked = await ana.post('/bookings', {
      resource_type: 'court',
      resource_id,
      starts_at,
      ends_at,
      pay_method: 'desk',
    });
    expect(booked.body).toMatchObject({ status: 'confirmed', price_cents });
  }
  expect(await say('tennis on friday')).toMatchObject({
    text: bookingLimitMessage(DEFAULT_RULES),
    cards: [{ screen: 'bookings' }],
  });
});

it('changes only what a follow-up names, also after a side question', async () => {
  await say('padel tomorrow evening');
  await say('how do refunds work?');
  await say('for 2 hours');
  expect((await say('and friday?')).understood).toEqual({
    sport: 'padel',
    dates: ['2027-03-12'],
    from: '17:00',
    to: null,
    minutes: 120,
  });
});

it('says that a chosen slot has gone, and offers others', async () => {
  const [, second] = (await say('tennis tomorrow evening')).cards;
  await (
    await server.addUser('Bia')
  ).post('/bookings', { ...second, resource_type: 'court', pay_method: 'desk' });
  const { text, cards } = await say('the second one');
  expect(text).toContain('Nothing is free then');
  expect(cards.length).toBeGreaterThan(0);
  expect(cards.filter(({ type }) => type === 'book_court').map((card) => card.starts_at)).not.toContain(
    second.starts_at,
  );
});

it('knows that a card has been booked since it was offered', async () => {
  const [first] = (await say('tennis tomorrow evening')).cards;
  await ana.post('/bookings', { ...first, resource_type: 'court', pay_method: 'desk' });
  expect((await say('is that booked now?')).text).toMatch(
    /^Yes\. You have Tennis 1 tomorrow \(Thu 11 Mar\), 17:00–18:00/,
  );
});

it('tells of a challenge that waits for an answer', async () => {
  expect((await say('do i have any challenges')).text).toContain('You have no open challenge');
  const bia = await server.addUser('Bia');
  await bia.post('/challenges', { to_id: ana.id, sport: 'padel', proposed_start: at('2027-03-12', '18:00') });
  const { text, cards } = await say('do i have any challenges');
  expect(text).toContain('Padel on Fri 12 Mar, 18:00 against Bia, waiting for your answer');
  expect(cards[0]).toMatchObject({ screen: 'home' });
});

it('offers a move to another sport, which the server then accepts', async () => {
  const { body } = await ana.post('/bookings', slot(complex.padel1, '2027-03-12', '18:00', '19:00'));
  const [{ resource_id, starts_at, ends_at }] = (await say('swap my friday padel for tennis')).cards;
  const moved = await ana.patch(`/bookings/${body.id}`, { resource_id, starts_at, ends_at });
  expect(moved.body).toMatchObject({ resource_name: 'Tennis 1', starts_at: body.starts_at });
});

it.each(['cancel it', 'cancel the barbecue'])(
  'takes "%s" as the kiosk just reserved from a card',
  async (message) => {
    await ana.post('/bookings', slot(complex.tennis1, '2027-03-12', '18:00', '19:00'));
    await say('when are my games');
    const [card] = (await say('bbq on sunday evening')).cards;
    const { body } = await ana.post('/bookings', { ...card, resource_type: 'kiosk', pay_method: 'desk' });
    expect((await say(message)).cards).toMatchObject([{ type: 'cancel_booking', booking_id: body.id }]);
  },
);

it('never books, however it is pressed', async () => {
  await say('padel tomorrow at 7pm');
  expect((await say('go on, book it')).text).toContain("can't book");
  expect((await ana.get('/bookings')).body.items).toEqual([]);
});

it('offers a move that overlaps the booking itself, which the server then accepts', async () => {
  const { body } = await ana.post('/bookings', slot(complex.tennis1, '2027-03-12', '18:00', '20:00'));
  const [card] = (await say('push my game to 7')).cards;
  expect(card).toMatchObject({
    type: 'move_booking',
    booking_id: body.id,
    starts_at: at('2027-03-12', '19:00'),
  });
  const { resource_id, starts_at, ends_at } = card;
  expect((await ana.patch(`/bookings/${body.id}`, { resource_id, starts_at, ends_at })).status).toBe(200);
});

it('finds slots after midnight under the day on which the complex opened', async () => {
  await complex.staff.put('/admin/hours', { items: [{ weekday: 5, opens: '18:00', closes: '02:00' }] });
  expect((await say('tennis friday at 1am')).cards).toMatchObject([{ starts_at: at('2027-03-13', '01:00') }]);
});

it('uses new facts and prices at once, and offers the desk for what it cannot answer', async () => {
  expect(await say('where do I leave the car')).toMatchObject({
    text: "I don't know, but the desk will.",
    cards: [{ type: 'message_desk' }],
  });
  await complex.staff.post('/admin/facts', { topic: 'Parking', text: 'Use the north lot.' });
  await complex.staff.patch(`/admin/courts/${complex.tennis1.id}`, { price_per_hour_cents: 3550 });
  const reply = await say('where do I leave the car, and how much is tennis?');
  expect(reply.text).toMatch(/north lot[^]*\$35\.50/);
});

it('starts afresh from a memory that it cannot read', async () => {
  memory = { court: 'nonsense' };
  expect(await say("I'd like a game")).toMatchObject({ cards: [], prompts: ['Padel', 'Tennis'] });
});

it('says how many courts there are when asked for more at once, and then offers one', async () => {
  const reply = await say('three padel courts tomorrow evening');
  expect(reply).toMatchObject({ text: 'We have only 2 padel courts.', cards: [] });
  const next = await say(reply.prompts[0]);
  expect(next.understood).toMatchObject({ sport: 'padel', dates: ['2027-03-11'] });
  expect(next.cards).not.toEqual([]);
});

it('offers earlier slots than one that is too late', async () => {
  await say('padel tomorrow at 8pm');
  const { cards } = await say('8pm is too late');
  expect(cards).not.toEqual([]);
  expect(cards.filter(({ starts_at }) => starts_at >= at('2027-03-11', '20:00'))).toEqual([]);
});

it('takes no time from a count of companions', async () => {
  const { understood } = await say('padel tomorrow with three colleagues');
  expect(understood).toMatchObject({ dates: ['2027-03-11'], from: null });
});

it('understands every quick prompt that it offers, where it offers it', async () => {
  const paths = [
    'hello',
    'padel tomorrow at 8pm',
    'a kiosk on saturday',
    'my bookings',
    'my ranking',
    'prices',
    'booking rules',
    'my credit',
  ].map((opening) => [opening]);
  const tried = new Set();
  for (const path of paths) {
    let reply;
    memory = null;
    for (const message of path) reply = await say(message);
    expect(reply.text, path.join(' » ')).not.toMatch(/can't help with that|didn't follow|don't know/);
    for (const prompt of reply.prompts) if (!tried.has(prompt)) paths.push([...path, prompt]);
    for (const prompt of reply.prompts) tried.add(prompt);
  }
  expect(tried.size).toBeGreaterThan(15);
});

it('knows an event by its name as soon as staff add it', async () => {
  await say('hello');
  const { body } = await complex.staff.post('/admin/events', eventBody({ title: 'Zephyr Trophy' }));
  await complex.staff.post('/admin/events', eventBody({ title: 'Harvest Cup' }));
  expect((await say('when is zephyr')).cards).toMatchObject([{ type: 'open_event', event_id: body.id }]);
});

it('settles "at 7" by custom, and takes a time that has gone as tomorrow\'s', async () => {
  expect((await say('padel tomorrow at 7')).understood.from).toBe('19:00');
  memory = null;
  expect((await say('padel at 7am')).understood.dates).toEqual(['2027-03-11']);
});

it('answers any jumble of words with valid cards', async () => {
  await ana.post('/bookings', slot(complex.padel1, '2027-03-12', '18:00', '19:00'));
  const words =
    'padel bbq move extend cancel pay add beat cost my it to for at in from until next last 0 7 24 31st 99 9999 6-4 25:61 0:00 13/13 feb 30 hours minutes weeks ago friday midnight quarter half past later - . ? ( \\ 🎾 constructor';
  const message = fc.array(fc.constantFrom(...words.split(' ')), { minLength: 1, maxLength: 8 });
  await fc.assert(
    fc.asyncProperty(message, async (parts) => {
      const { text, cards } = await say(parts.join(' '));
      expect(text).toMatch(/\w/);
      expect(text).not.toMatch(/undefined|NaN|null|false/);
      for (const card of cards) chatCard.parse(card);
    }),
    { numRuns: 300, seed: 1, endOnFailure: true },
  );
});
