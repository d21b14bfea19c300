import { accountRoutes, bookingRoutes, eventRoutes } from '@sports-complex/contract';
import { ask } from './assistant-steps';
import { FRIDAY, TODAY, button, hourOn, shown, upcomingOf } from './booking-steps';
import { expect, expectAccessible, test } from './fixtures';

async function openChat(club) {
  const court = await club.court('Padel 1');
  const ana = await club.player('Ana Lima', { creditCents: 20_000 });
  const [ines, otto] = [await club.player('Ines Faro'), await club.player('Otto Berg')];
  const bookAs = (member, date, time, company) =>
    member.call(bookingRoutes.create, {
      body: { ...hourOn(court, date, time), resource_type: 'court', pay_method: 'desk', ...company },
    });
  await bookAs(ana, TODAY, '10:00', { player_ids: [ines.id] });
  const page = await club.open(ana, '/assistant');

  /** Takes a card to its screen, confirms there, and comes back to see what the card says then. */
  async function follow(message, card, confirm, afterwards) {
    await ask(page, message);
    await button(page, card).last().click();
    const saved = page.waitForResponse((reply) => reply.request().method() !== 'GET');
    await button(page, confirm).last().click();
    expect((await saved).ok()).toBe(true);
    await page.goto('/assistant');
    await expect(button(page, afterwards).last()).toBeVisible();
  }
  return { page, ana, ines, otto, bookAs, follow };
}

const namesIn = ({ players }) => players.map(({ name }) => name);

test('cards book with a friend, lengthen the game, change its players, open a spot and pay', async ({
  club,
}) => {
  test.slow();
  const { page, ana, follow } = await openChat(club);
  const game = async () => (await upcomingOf(ana))[1];

  await follow(
    'padel friday 6pm with ines',
    /^Book Padel 1, 18:00.*With Ines/s,
    'Book · $40',
    /Yours · Fri 12 Mar/,
  );
  expect(namesIn(await game())).toEqual(['Ana Lima', 'Ines Faro']);

  await follow(
    'make my friday game an hour longer',
    /^Extend .*\$40 more/,
    /^\w+ · \$40 more/,
    /18:00–20:00/,
  );
  expect(await game()).toMatchObject({ ends_at: `${FRIDAY}T20:00:00.000Z`, price_cents: 8000 });

  await follow('replace ines with otto berg on friday', /Otto/, /^Save$/, /Otto.*Done/);
  expect(namesIn(await game())).toEqual(['Ana Lima', 'Otto Berg']);

  await follow('we need one more player for friday', /^Find 1 player/, /^Save$/, /^Find 1 player.*Done/);
  expect((await game()).open_spots).toBe(1);

  await follow('I want to pay for friday', /^Pay .*\$80/, 'Pay all · $80', /Nothing left to pay/);
  expect((await ana.call(accountRoutes.me)).credit_cents).toBe(12_000);
  await expectAccessible(page);
});

test('cards join a game, challenge, enter an event with a partner and record a result', async ({ club }) => {
  test.slow();
  const { page, ana, ines, otto, bookAs, follow } = await openChat(club);
  await bookAs(otto, TODAY, '20:00', { open_spots: 1 });
  await follow(
    'does anyone need a player tonight',
    /^Join .*\$20 each/,
    'Join this game',
    /You're in this game/,
  );
  expect(namesIn((await upcomingOf(otto))[0])).toEqual(['Otto Berg', 'Ana Lima']);

  await follow(
    'challenge ines to padel on friday at 6pm',
    /^Challenge Ines/,
    'Send challenge',
    /^Challenge Ines.*Sent/,
  );

  const { id } = await club.staff.call(eventRoutes.create, {
    body: {
      title: 'Autumn Open',
      type: 'tournament',
      starts_at: '2027-03-20T09:00:00Z',
      ends_at: '2027-03-20T18:00:00Z',
      registration_closes: '2027-03-19T20:00:00Z',
      capacity: 8,
      format: 'pair',
      fee_cents: 0,
    },
  });
  await follow(
    'enter me in the autumn open with ines',
    /8 pair spots left/,
    /^Register$/,
    /Your place is held/,
  );
  expect((await ana.call(eventRoutes.read, { params: { id } })).my_registration.partner_id).toBe(ines.id);

  await club.setClock(`${TODAY}T12:00:00Z`);
  await page.reload();
  await follow('I beat ines 6-3 6-4 this morning', /^Record 6.3/, 'Submit result', /Recorded/);
  await button(page, /Recorded/).click();
  await expect(shown(page, 'Ines Faro')).toBeVisible();
});

test('a card for a game to join says at once when its last spot has gone', async ({ club }) => {
  const { page, otto, bookAs } = await openChat(club);
  const { id } = await bookAs(otto, TODAY, '20:00', { open_spots: 1 });
  await ask(page, 'does anyone need a player tonight');
  await expect(button(page, /^Join .*1 spot/)).toBeVisible();
  await otto.call(bookingRoutes.update, { params: { id }, body: { open_spots: 0 } });
  await expect(button(page, /^Join .*No longer open/)).toBeVisible();
});
