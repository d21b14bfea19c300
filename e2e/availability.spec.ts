import { blockRoutes, bookingRoutes, complexRoutes, shiftDate } from '@sports-complex/contract';
import { FRIDAY, TODAY, book, button, hourOn, shown } from './booking-steps';
import { expect, setUpClub, test } from './fixtures';
import { startCommand } from './servers';

test('a watched time tells the player when it frees, and the notice opens Booking Confirm', async ({
  club,
}) => {
  const bruno = await club.player('Bruno Reis');
  const { id } = await book(bruno, hourOn(await club.court('Padel 1'), FRIDAY, '10:00'));
  const page = await club.open(await club.player('Ana Lima'), `/courts?date=${FRIDAY}`);
  await button(page, 'Padel 1, 10:00, booked').click();
  await button(page, 'Tell me if it frees up').click();
  await expect(button(page, 'Padel 1, 10:00, booked, watching')).toBeVisible();

  await bruno.call(bookingRoutes.cancel, { params: { id } });
  await expect(button(page, 'Padel 1, 10:00, free')).toBeVisible();
  await page.goto('/inbox');
  await shown(page, /Padel 1 is free on Fri 12 Mar/).click();
  await expect(button(page, 'Book · $40')).toBeEnabled();
});

test("the grid catches up with staff's changes, a silently dead socket and midnight", async ({ club }) => {
  const court = await club.court('Padel 1');
  const page = await club.open(await club.player('Ana Lima'));
  const links: { dead: boolean }[] = [];
  await page.routeWebSocket('**/ws', (socket) => {
    const link = { dead: false };
    links.push(link);
    socket.connectToServer().onMessage((message) => link.dead || socket.send(message));
  });
  await page.goto('/courts');
  await expect(shown(page, /^Live$/)).toBeVisible();

  await club.court('Padel 2');
  await expect(button(page, 'Padel 2, 12:00, free')).toBeVisible();
  const { resource_id, ...span } = hourOn(court, TODAY, '12:00');
  await club.staff.call(blockRoutes.create, {
    query: {},
    body: { resource_ids: [resource_id], ...span, reason: 'Rain' },
  });
  await expect(button(page, 'Padel 1, 12:00, blocked, Rain')).toBeVisible();

  for (const link of links) link.dead = true;
  await book(club.staff, hourOn(court, TODAY, '14:00'));
  await expect(button(page, 'Padel 1, 14:00, booked')).toBeVisible({ timeout: 30_000 });

  await club.setClock('2027-03-11T00:01:00Z');
  await expect(page.getByRole('tab', { name: 'Today 11', selected: true })).toBeVisible({
    timeout: 30_000,
  });
});

test('a grid of 40 courts opens at the current hour, draws only a window, and keeps its headings', async ({
  club,
}) => {
  const items = [0, 1, 2, 3, 4, 5].map((weekday) => ({
    weekday,
    opens: '06:00',
    closes: '23:00',
    slot_minutes: 30,
  }));
  await club.staff.call(complexRoutes.setHours, { query: {}, body: { items } });
  for (let number = 10; number < 50; number++) await club.court(`Court ${number}`);
  await club.setClock(`${TODAY}T14:10:00Z`);
  const page = await club.open(await club.player('Ana Lima'), '/courts');
  await expect(button(page, 'Court 10, 14:30, free, $20')).toBeInViewport();
  await expect(shown(page, '13:00')).not.toBeInViewport();
  await expect(page.getByRole('tab', { name: 'Sat 13 Closed' })).toBeVisible();

  const grid = page.getByRole('group', { name: 'Courts by time' });
  await grid.evaluate((box) => box.scrollTo(box.scrollWidth, box.scrollHeight));
  await expect(button(page, 'Court 49, 22:30, free')).toBeInViewport();
  await expect(grid.getByText('Court 49')).toBeInViewport();
  await expect(grid.getByText('22:30')).toBeInViewport();
  expect(await grid.getByRole('button').count()).toBeLessThan(300);

  await page.getByRole('tab', { name: 'Thu 11 Mar' }).click();
  await expect(page.getByRole('tab', { name: 'Thu 11 Mar', selected: true })).toBeVisible();
  await expect(button(page, 'Court 49, 22:30, free')).toBeInViewport();
  await grid.evaluate((box) => box.scrollTo(0, 0));
  await expect(button(page, 'Court 10, 06:00, free')).toBeInViewport();
  await page.getByRole('tab', { name: 'Today 10' }).click();
  await expect(button(page, 'Court 10, 14:30, free')).toBeInViewport();

  // A covered tab is out of the keyboard's path.
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByLabel('Courts by time')).toBeHidden();
  await club.setClock(`${TODAY}T17:10:00Z`);
  await expect(page.getByLabel('Court 10, 06:00, past, until 17:30')).toBeAttached({ timeout: 30_000 });
  await page.getByRole('tab', { name: 'Courts' }).click();
  await expect(shown(page, '15:00')).not.toBeInViewport();
  await expect(button(page, 'Court 10, 17:30, free')).toBeInViewport();
});

test('the grid says that it is not live while the server is down, and catches up after its restart', async ({
  serve,
}) => {
  const server = await startCommand();
  const club = await setUpClub(serve(server));
  const court = await club.court('Padel 1');
  const date = shiftDate(new Date().toISOString().slice(0, 10), 2);
  const page = await club.open(await club.player('Ana Lima'), `/courts?date=${date}`);
  await expect(button(page, 'Padel 1, 12:00, free')).toBeVisible();
  await expect(shown(page, /^Live$/)).toBeVisible();

  await server.kill();
  await expect(shown(page, /^Live$/)).toBeHidden();
  await server.start();
  await book(club.staff, hourOn(court, date, '12:00'));
  await expect(button(page, 'Padel 1, 12:00, booked')).toBeVisible({ timeout: 30_000 });
  await expect(shown(page, /^Live$/)).toBeVisible();
});

test("each court's name stands over its own cells", async ({ club }) => {
  const names = ['Padel 1', 'Padel 2', 'Padel 3'];
  for (const name of names) await club.court(name, { covered: name === 'Padel 2' });
  const page = await club.open(await club.player('Ana Lima'), '/courts');
  const grid = page.getByRole('group', { name: 'Courts by time' });
  const middleOf = (locator) => locator.boundingBox().then(({ x, width }) => x + width / 2);
  for (const name of names) {
    const cell = await middleOf(button(page, `${name}, 12:00, free`));
    expect(await middleOf(grid.getByText(name, { exact: true })), name).toBeCloseTo(cell, -1);
  }
});
