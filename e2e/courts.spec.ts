import type { Page } from '@playwright/test';
import { FRIDAY, button, expectMyBookings, shown, upcomingOf } from './booking-steps';
import { expect, expectAccessible, test } from './fixtures';

async function addCourt(page: Page, name: string, fill?: () => Promise<void>) {
  await button(page, 'Add a court').click();
  await fill?.();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue(name);
  await button(page, 'Save court').click();
  await expect(button(page, 'Save court')).toBeHidden();
}

test('an owner sets up 90-minute padel with a peak beside hourly tennis, and a member books from either view', async ({
  club,
}) => {
  test.slow();
  const desk = await club.open(club.staff, '/admin/courts');
  const type = (name: string, text: string) => desk.getByRole('textbox', { name }).fill(text);
  await addCourt(desk, 'Padel 1', async () => {
    await type('Name', 'Padel 1');
    await type('Price per hour', '28');
    for (const length of [/^1 h 30$/, /^1 h$/, /^2 h$/]) await button(desk, length).click();
  });
  for (const number of [2, 3, 4, 5, 6]) await addCourt(desk, `Padel ${number}`);
  await addCourt(desk, 'Tennis 1', async () => {
    await desk.getByRole('radio', { name: 'Tennis', exact: true }).click();
    await type('Name', 'Tennis 1');
    await type('Price per hour', '30');
  });
  for (const number of [2, 3, 4, 5, 6]) await addCourt(desk, `Tennis ${number}`);
  await button(desk, 'Use 30-minute slots').click();
  await expect(button(desk, 'Use 30-minute slots')).toBeHidden();

  await desk.goto('/admin/prices');
  await button(desk, 'Add a price').click();
  await type('Price per hour', '40');
  await expectAccessible(desk);
  await button(desk, 'Save price').click();
  await expect(desk.getByRole('img', { name: 'Fri: $28 from 08:00, $40 from 17:00' })).toBeVisible();
  await expect(desk.getByRole('img', { name: /^Sat: \$28 from 08:00$/ })).toBeVisible();

  const ana = await club.player('Ana Lima');
  const page = await club.open(ana, `/courts?date=${FRIDAY}`);
  await expect(button(page, 'Tennis 1, 18:30, free, $30')).toBeAttached();
  await button(page, 'Padel 1, 16:00, free, $48').click();
  await button(page, 'Book · $48').click();
  await expectMyBookings(page);

  await page.goto(`/courts?date=${FRIDAY}`);
  await expect(button(page, 'Padel 1, 16:00, yours, until 17:30')).toBeAttached();
  await button(page, 'Show as a list of times').click();
  await page.reload();
  await expect(shown(page, 'Evening · Peak')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Padel, 18:00, $60, Peak').click();
  await button(page, 'Book · $60').click();
  await expectMyBookings(page);
  // Her first game made Padel 1 her usual court.
  expect(await upcomingOf(ana)).toMatchObject([
    { resource_name: 'Padel 1', ends_at: `${FRIDAY}T17:30:00.000Z`, price_cents: 4800 },
    { resource_name: 'Padel 1', ends_at: `${FRIDAY}T19:30:00.000Z`, price_cents: 6000 },
  ]);
});
