import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { at, slot } from '../../../test/complex';
import { register, useClub } from '../../../test/events';
import { useServer } from '../../../test/server';

const server = useServer();
const club = useClub(server);
const [TODAY, TOMORROW, FRIDAY] = ['2027-03-10', '2027-03-11', '2027-03-12'];

let ana, ines, otto, socket;
beforeEach(async () => {
  ({ ana } = club);
  [ines, otto] = [await server.addUser('Ines Melo'), await server.addUser('Otto Brandt')];
  await ana.put(`/friends/${ines.id}`);
  socket = await ana.connect();
});

function say(text) {
  const id = randomUUID();
  socket.send({ type: 'chat.message', id, text });
  return socket.next({ reply_to: id });
}

const book = async (owner, date, extra) =>
  (await owner.post('/bookings', slot(club.padel1, date, '18:00', '19:00', extra))).body;
const typesIn = ({ cards }) => [...new Set(cards.map(({ type }) => type))];

describe('the complex', () => {
  it('calls a blocked day closed, and says why', async () => {
    const resource_ids = [club.padel1.id, club.padel2.id, club.tennis1.id];
    await club.staff.post('/admin/blocks', {
      resource_ids,
      starts_at: at(FRIDAY, '06:00'),
      ends_at: at(FRIDAY, '23:00'),
      reason: 'Carnival',
    });
    expect((await say('are you open on friday?')).text).toBe("No. We're closed on Fri 12 Mar: Carnival.");
    const { text } = await say('padel friday at 7pm');
    expect(text).toContain('Carnival');
    expect(text).not.toContain('booked');
  });

  it('lets a dated fact beat the weekly hours', async () => {
    await club.staff.post('/admin/facts', { topic: 'Works', text: 'We are shut on 2 April for works.' });
    expect((await say('are you open on the 2nd of april?')).text).toBe('We are shut on 2 April for works.');
  });

  it('gives the rules, lengths and prices in force, and honours a wish for cover', async () => {
    await club.staff.patch('/admin/rules', { days_ahead: 30, cancel_notice_hours: 36 });
    await club.staff.patch(`/admin/courts/${club.padel2.id}`, { covered: true, lengths_minutes: [90] });
    const peak = {
      court_ids: [club.tennis1.id],
      weekdays: [5],
      from: '17:00',
      to: '23:00',
      price_per_hour_cents: 4500,
    };
    await club.staff.put('/admin/prices', { items: [peak] });
    expect((await say('how far ahead can I book')).text).toContain('30 days');
    expect((await say("what's the cancellation policy")).text).toContain('36 hours');
    expect((await say('how much is tennis on friday at 6pm')).text).toContain('$45');
    expect((await say('an indoor padel court tomorrow at 10am')).cards).toMatchObject([
      { resource_id: club.padel2.id, ends_at: at(TOMORROW, '11:30') },
    ]);
  });
});

describe('the member', () => {
  it('repeats the usual game with its court, time and players', async () => {
    await book(ana, TODAY, { player_ids: [ines.id] });
    await server.setClock(at(TOMORROW, '09:00'));
    expect((await say('the usual please')).cards).toMatchObject([
      { resource_id: club.padel1.id, starts_at: at('2027-03-17', '18:00'), player_ids: [ines.id] },
    ]);
  });

  it('puts a kiosk after the game that was booked, not one that was only offered', async () => {
    await book(ana, FRIDAY);
    await say('tennis tomorrow at 9am');
    expect((await say('could I have a grill after my game?')).cards[0]).toMatchObject({
      starts_at: at(FRIDAY, '17:00'),
    });
  });

  it('counts event fees in what is owed, with a card for each debt', async () => {
    const booking = await book(ana, FRIDAY);
    const entry = await register(ana, await club.addEvent({ fee_cents: 2500 }));
    const { text, cards } = await say('what do I owe');
    expect(text).toContain('You owe $65');
    expect(cards).toMatchObject([
      { type: 'pay', booking_id: booking.id },
      { type: 'pay', registration_id: entry.id },
    ]);
  });

  it('says no to an event this week, and what they are in', async () => {
    await register(ana, await club.addEvent());
    expect((await say('am I signed up for any events this week?')).text).toMatch(
      /^No\..*You're registered for Autumn Open/,
    );
  });
});

describe('cards', () => {
  it('extends a game on its own court and start, even past the deadline to move it', async () => {
    const booking = await book(ana, TODAY);
    expect(typesIn(await say('move my game to tomorrow'))).toEqual(['message_desk']);
    const [{ resource_id, starts_at, ends_at }] = (await say('can we have an extra hour tonight')).cards;
    const { body } = await ana.patch(`/bookings/${booking.id}`, { resource_id, starts_at, ends_at });
    expect(body).toMatchObject({ starts_at: booking.starts_at, ends_at: at(TODAY, '20:00') });
  });

  it('swaps players by name, and opens a spot rather than cancelling', async () => {
    await book(ana, FRIDAY, { player_ids: [ines.id] });
    expect((await say('replace ines with otto on friday')).cards).toMatchObject([
      { add_ids: [otto.id], remove_ids: [ines.id] },
    ]);
    expect((await say("we've lost a player for friday")).cards).toMatchObject([
      { type: 'change_players', open_spots: 1 },
    ]);
  });

  it('asks which of two friends is meant, and goes on with the answer', async () => {
    const namesake = await server.addUser('Ines Kovac');
    await ana.put(`/friends/${namesake.id}`);
    await book(ana, FRIDAY);
    expect(await say('add ines to friday')).toMatchObject({
      cards: [],
      prompts: ['Ines Kovac', 'Ines Melo'],
    });
    expect((await say('kovac')).cards).toMatchObject([{ add_ids: [namesake.id] }]);
  });

  it("offers to leave another's game, never to cancel or move it", async () => {
    await book(otto, FRIDAY, { player_ids: [ana.id] });
    expect((await say("I can't make friday")).cards).toMatchObject([
      { type: 'change_players', remove_ids: [ana.id] },
    ]);
    expect(typesIn(await say('move friday to 8pm'))).toEqual(['message_desk']);
  });

  it('shows an open game, and nothing of a private one', async () => {
    const game = await book(otto, TODAY, { open_spots: 1 });
    await book(otto, FRIDAY);
    expect((await say('does anyone need a 4th tonight')).cards).toMatchObject([
      { type: 'join_game', booking_id: game.id },
    ]);
    expect((await say('when is otto playing next')).text).not.toContain('Fri');
  });

  it.each([
    [
      'I beat ines 6-3 6-4 yesterday',
      [
        { a: 6, b: 3 },
        { a: 6, b: 4 },
      ],
    ],
    [
      'ines beat me 6-3 6-4',
      [
        { a: 3, b: 6 },
        { a: 4, b: 6 },
      ],
    ],
    [
      'lost 3-6 4-6 last night',
      [
        { a: 3, b: 6 },
        { a: 4, b: 6 },
      ],
    ],
  ])('fills in "%s" as a result that the server takes', async (text, sets) => {
    await book(ana, TODAY, { player_ids: [ines.id] });
    await server.setClock(at(TOMORROW, '09:00'));
    const [card] = (await say(text)).cards;
    expect(card).toMatchObject({ side_a: [ana.id], side_b: [ines.id], sets });
    const { body } = await ana.post('/matches', { ...card, sport: 'padel' });
    await ines.post(`/matches/${body.id}/confirm`);
    expect((await say('my record against ines?')).text).toContain(
      sets[0].a === 6 ? '1 win and 0 losses' : '0 wins and 1 loss',
    );
  });

  it('fills in a challenge, and an event with its partner', async () => {
    const event = await club.addEvent({ format: 'pair' });
    expect((await say('challenge otto to tennis on friday at 6pm')).cards).toMatchObject([
      { to_id: otto.id, sport: 'tennis', starts_at: at(FRIDAY, '18:00') },
    ]);
    expect((await say('enter me in the autumn open with ines')).cards).toMatchObject([
      { event_id: event.id, partner_id: ines.id },
    ]);
  });

  it.each([
    "we'll be a quarter of an hour late",
    'let me speak to a human',
    'we want a court every monday',
    'do you have a sauna',
  ])('passes "%s" to the desk', async (text) => {
    expect((await say(text)).cards).toContainEqual({ type: 'message_desk', label: 'Ask the desk', text });
  });
});

describe('doubt and the thread', () => {
  it('offers no card when the day went unread', async () => {
    expect(await say('padel domani alle 19h')).toMatchObject({
      text: expect.stringContaining('"domani"'),
      cards: [],
    });
  });

  it('takes no hour from an age', async () => {
    expect((await say('tennis on sunday, my niece is 11')).understood).toMatchObject({
      dates: ['2027-03-14'],
      from: null,
    });
  });

  it('changes the search on a no', async () => {
    await say('padel tomorrow at 10pm');
    expect((await say('10 is too late, what about 8?')).understood).toMatchObject({ from: '20:00' });
    expect((await say("tomorrow won't work")).understood.dates).not.toContain(TOMORROW);
    expect((await say('anything but padel')).cards[0]).toMatchObject({ resource_id: club.tennis1.id });
  });

  it('answers just what is asked of an event that is picked from a list', async () => {
    await club.addEvent();
    await club.addEvent({ title: 'Harvest Cup', fee_cents: 3000, starts_at: at('2027-03-20', '10:00') });
    await say('any tournaments soon');
    expect((await say('what does the second one cost')).text).toBe('Harvest Cup costs $30 per person.');
    expect((await say('when do entries close')).text).toBe(
      'Registration for Harvest Cup closes on Fri 19 Mar, 20:00.',
    );
  });
});
