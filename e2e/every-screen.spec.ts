import type { Page } from '@playwright/test';
import {
  availabilityRoutes,
  bookingRoutes,
  challengeRoutes,
  eventRoutes,
  gameRoutes,
  matchRoutes,
  shiftDate,
  statusRoutes,
} from '@sports-complex/contract';
import { type Member, expect, expectAccessible, test, visibleText } from './fixtures';
import { screensOf } from './screens';

const SIGNED_OUT = ['/visit', '/sign-in', '/sign-up', '/code'];
const DEAD_END =
  /^(Couldn't load|Not found|Not loaded yet|Something went wrong|That slot is no longer offered)/;

/** Gives each screen something of the player's to show. */
async function addressesFor(player: Member) {
  const [booking] = (await player.call(bookingRoutes.list)).items;
  const date = shiftDate((await player.call(statusRoutes.read)).now.slice(0, 10), 3);
  const [{ resource_id, starts_at, ends_at }] = (
    await player.call(availabilityRoutes.offers, { query: { date, sport: 'padel' } })
  ).items;
  const things: Record<string, { id: string }> = {
    bookings: booking,
    events: (await player.call(eventRoutes.list)).items[0],
    games: (await player.call(gameRoutes.open)).items.find(({ players }) =>
      players.every(({ id }) => id !== player.id),
    ),
    matches: (await player.call(matchRoutes.ofPlayer, { params: { id: player.id } })).items[0],
    challenges: (await player.call(challengeRoutes.open)).items[0],
    players: player,
    members: player,
  };
  const queries: Record<string, Record<string, string>> = {
    '/book': { resource_id, starts_at, ends_at },
    '/watch': { sport: 'padel', starts_at, ends_at },
    '/move': { move: booking.id },
    '/pay': { booking_id: booking.id },
  };
  return (screen: string) =>
    `${screen.replace(/(\w+)\/\[id\]/, (_, kind) => `${kind}/${things[kind].id}`)}?${new URLSearchParams(queries[screen])}`;
}

/** Text that pokes out of the window, other than in something that scrolls sideways. */
function cutOffText(page: Page) {
  return page.evaluate(() => {
    const scrolls = (box: Element | null): boolean =>
      box !== null && (/auto|scroll/.test(getComputedStyle(box).overflowX) || scrolls(box.parentElement));
    return Array.from(document.querySelectorAll('[dir=auto]'))
      .filter((text) => text.checkVisibility({ visibilityProperty: true }))
      .filter((text) => text.getBoundingClientRect().right > innerWidth + 1 && !scrolls(text))
      .map((text) => text.textContent);
  });
}

async function faultsOn(page: Page, address: string) {
  await page.goto(address);
  await expect(page.getByRole('heading').first(), address).toBeVisible();
  await expect(page.getByRole('progressbar'), address).toHaveCount(0);
  expect(new URL(page.url()).pathname).toBe(address.split('?')[0]);
  return [...(await visibleText(page, DEAD_END).allTextContents()), ...(await cutOffText(page))];
}

const AUDIENCES = [
  ['visitor', SIGNED_OUT],
  ['player', screensOf().filter((screen) => !screen.startsWith('/admin'))],
  ['staff', screensOf().filter((screen) => screen.startsWith('/admin'))],
] as const;

for (const [role, screens] of AUDIENCES) {
  test(`every ${role} screen loads from its address, fits 320 px and has no serious accessibility fault`, async ({
    demo,
  }) => {
    test.setTimeout(90_000 + 15_000 * screens.length);
    const addressOf = await addressesFor(await demo.signIn('player'));
    const page = await demo.open(role === 'visitor' ? null : await demo.signIn(role), '/');
    await page.setViewportSize({ width: 320, height: 640 });
    const refused: string[] = [];
    page.on('response', (response) => response.status() >= 400 && refused.push(response.url()));

    for (const screen of screens) {
      expect.soft(await faultsOn(page, addressOf(screen)), screen).toEqual([]);
      await expectAccessible(page);
    }
    expect(refused).toEqual([]);
  });
}

test('a screen that fails to load counts as a fault', async ({ club }) => {
  const page = await club.open(club.staff, '/');
  await page.route(/v1\/notifications(\?|$)/, (route) => route.fulfill({ status: 500, json: {} }));
  expect(await faultsOn(page, '/inbox')).toContain("Couldn't load this");
});
