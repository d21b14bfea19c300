import type { Page } from '@playwright/test';
import { accountRoutes, bookingRoutes, tillRoutes } from '@sports-complex/contract';
import {
  FRIDAY,
  TODAY,
  button,
  confirmPath,
  expectMyBookings,
  hourOn,
  shown,
  upcomingOf,
} from './booking-steps';
import { type Member, expect, expectAccessible, test, visibleText } from './fixtures';

const WITH_CREDIT = { creditCents: 5000 };

const seat = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const creditsOf = (...members: Member[]) =>
  Promise.all(members.map(async ({ call }) => (await call(accountRoutes.me)).credit_cents));

function bookWith(member: Member, place: ReturnType<typeof hourOn>, company: object) {
  return member.call(bookingRoutes.create, {
    body: { ...place, resource_type: 'court', pay_method: 'desk', ...company },
  });
}

test('four people fill a game, each pays a share, one leaves and the owner cancels', async ({ club }) => {
  test.slow();
  const court = await club.court('Padel 1');
  const ana = await club.player('Ana Lima', WITH_CREDIT);
  const bruna = await club.player('Bruna Reis', WITH_CREDIT);
  const caio = await club.player('Caio Duarte', WITH_CREDIT);
  const owner = await club.open(ana, confirmPath(hourOn(court, FRIDAY, '18:00')));
  const friend = await club.open(bruna);
  const joiner = await club.open(caio);
  for (const page of [friend, joiner]) await shown(page, 'No bookings yet').waitFor();

  await test.step('Ana books with a friend, and needs one more', async () => {
    await button(owner, 'Member or guest').click();
    await button(owner, 'Bruna Reis').click();
    await button(owner, 'Need 2').click();
    await owner.getByRole('radio', { name: '1', exact: true }).click();
    await owner.getByRole('textbox', { name: /^Note/ }).fill('Relaxed');
    await expectAccessible(owner);
    await button(owner, 'Book · $40').click();
    await button(owner, /With Bruna · need 1/).click();
    await button(friend, /Next booking.*With Ana · need 1/).click();
  });

  await test.step('Caio joins from Home in two taps', async () => {
    await expect(shown(joiner, 'Relaxed · $13.33 each')).toBeVisible();
    await expectAccessible(joiner);
    await button(joiner, /^Join Fri 12 Mar, 18:00/).click();
    await button(joiner, 'Join this game').click();
    await expect(seat(owner, 'Caio Duarte')).toContainText('$13.33 to pay');
  });

  await owner.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(owner, 'Send the link').click();
  await expect(shown(owner, 'Copied, ready to paste')).toBeVisible();
  const link = /http\S+/.exec(await owner.evaluate(() => navigator.clipboard.readText()))![0];
  const newcomer = await club.open(null, link);

  await test.step('Nina signs up from the link, and joins in one tap', async () => {
    await button(newcomer, 'Create an account').click();
    await expect(visibleText(newcomer, /Ana|Bruna|Caio/)).toHaveCount(0);
    const fields = { Name: 'Nina Faro', 'E-mail': 'nina@example.com', Password: 'correct horse' };
    for (const [name, value] of Object.entries(fields))
      await newcomer.getByRole('textbox', { name, exact: true }).fill(value);
    await button(newcomer, 'Sign up').click();
    await expect(shown(newcomer, 'Padel · $10 each')).toBeVisible();
    await expectAccessible(newcomer);
    await button(newcomer, 'Join this game').click();
    await expect(seat(owner, 'Nina Faro')).toContainText('$10 to pay');
    const nina = (await upcomingOf(ana))[0]!.players.at(-1)!;
    await club.staff.call(tillRoutes.topUp, { params: { id: nina.id }, body: { amount_cents: 2500 } });
  });

  await test.step('each pays a share', async () => {
    for (const page of [owner, friend, joiner, newcomer]) {
      await button(page, 'Pay my share · $10').click();
      await expect(seat(page, 'You')).toContainText('Paid');
    }
    for (const page of [owner, friend, joiner, newcomer])
      await expect(shown(page, '$40 · $10 each · paid')).toBeVisible();
    expect(await creditsOf(ana, bruna, caio)).toEqual([4000, 4000, 4000]);
    await expectAccessible(owner);
  });

  await test.step('Caio leaves, is refunded, and his spot opens again', async () => {
    await button(joiner, 'Leave the game').click();
    await button(joiner, 'Yes, leave').click();
    await expectMyBookings(joiner);
    await expect(shown(joiner, 'No bookings yet')).toBeVisible();
    for (const page of [owner, friend, newcomer]) {
      await expect(seat(page, 'Open to members')).toBeVisible();
      await expect(shown(page, '$40 · $10 each · $10 still to pay')).toBeVisible();
    }
    expect(await creditsOf(ana, bruna, caio)).toEqual([4000, 4000, 5000]);
  });

  await test.step('Ana cancels, and everyone has their money back', async () => {
    await button(owner, 'Cancel booking').click();
    await button(owner, 'Yes, cancel it').click();
    for (const page of [owner, friend, newcomer])
      await expect(shown(page, '$40 · refunded to those who paid')).toBeVisible();
    expect(await creditsOf(ana, bruna, caio)).toEqual([5000, 5000, 5000]);
    await newcomer.goto('/inbox');
    await expect(
      visibleText(newcomer, /^Ana Lima cancelled Padel 1.*\$10 is back in your credit/),
    ).toHaveCount(1);
  });
});

test('whoever loses the last spot is told at once', async ({ club }) => {
  const { id } = await bookWith(
    await club.player('Ana Lima'),
    hourOn(await club.court('Padel 1'), FRIDAY, '18:00'),
    { open_spots: 1 },
  );
  const quick = await club.open(await club.player('Bruna Reis'), `/games/${id}`);
  const slow = await club.open(await club.player('Caio Duarte'), `/games/${id}`);
  await button(slow, 'Join this game').waitFor();
  await button(quick, 'Join this game').click();
  await expect(seat(quick, 'You')).toBeVisible();
  await expect(shown(slow, 'Spot just taken')).toBeVisible();
});

test('the usual game is booked from Home in two taps with its players, and can be extended', async ({
  club,
}) => {
  const court = await club.court('Padel 1');
  const ana = await club.player('Ana Lima');
  const bruna = await club.player('Bruna Reis');
  await bookWith(ana, hourOn(court, TODAY, '10:00'), { player_ids: [bruna.id] });
  await club.setClock(`${FRIDAY}T09:00:00Z`);
  const page = await club.open(ana);
  await button(page, /Wed 17 Mar, 10:00.*With Bruna/).click();
  await button(page, 'Book · $40').click();
  await expectMyBookings(page);

  await button(page, /Wed 17 Mar, 10:00–11:00/).click();
  await button(page, 'Extend').click();
  await button(page, 'Extend · $40 more').click();
  await expectMyBookings(page);
  expect(await upcomingOf(bruna)).toMatchObject([
    { user_id: ana.id, ends_at: '2027-03-17T12:00:00.000Z', share_cents: 4000 },
  ]);
});
