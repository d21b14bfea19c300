import type { Page } from '@playwright/test';
import { NOTIFICATION_KINDS, accountRoutes, memberRoutes, tillRoutes } from '@sports-complex/contract';
import { expect, expectAccessible, test, visibleText } from './fixtures';
import { button } from './locators';

const PHOTO = 'mobile/public/icon-512.png';

async function fill(page: Page, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values))
    await page.getByRole('textbox', { name, exact: true }).fill(value);
}

test('check 1: from empty data, a new user signs up and lands on Home with its empty states @insecure', async ({
  blank,
}) => {
  const desk = await blank.open(null);
  await fill(desk, {
    'Set-up code': '000000',
    'Complex name': 'Arena Sol',
    'Your name': 'Bia Costa',
    'E-mail': 'bia@example.com',
    Password: 'correct horse',
  });
  await expect(button(desk, 'Currency: NZD, New Zealand Dollar')).toBeVisible();
  await desk.getByRole('button', { name: 'Time zone: Pacific/Auckland' }).click();
  await fill(desk, { Search: 'barcelona' });
  await expectAccessible(desk);
  await desk.getByRole('button', { name: 'Europe/Madrid' }).click();
  await expectAccessible(desk);
  const setUp = desk.waitForRequest('**/api/v1/setup');
  await button(desk, 'Open the complex').click();
  expect((await setUp).postDataJSON().complex).toMatchObject({ time_zone: 'Europe/Madrid', currency: 'EUR' });
  await expect(desk).toHaveURL(/admin\/first-day/);
  await expectAccessible(desk);

  const page = await blank.open(null, '/sign-in');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Create an account').click();
  await fill(page, { Name: 'Ana Lima', 'E-mail': ' Ana@Example.com ', Password: 'short' });
  await button(page, 'Sign up').click();
  await expect(visibleText(page, 'Use 8 characters or more')).toBeVisible();
  await fill(page, { Password: 'correct horse' });
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add a photo').click();
  await (await chooser).setFiles(PHOTO);
  await expect(button(page, 'Change photo')).toBeVisible();
  await expectAccessible(page);
  const photoSaved = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await button(page, 'Sign up').click();

  await expect(page.getByRole('tab')).toHaveCount(4);
  expect(await (await photoSaved).json()).toMatchObject({
    email: 'ana@example.com',
    photo_url: expect.any(String),
  });
  await expect(visibleText(page, 'No bookings yet – find a court')).toBeVisible();
  await expect(visibleText(page, 'No events scheduled')).toBeVisible();
});

test('a member signs in by code from a link, sets a password, changes their settings and signs out', async ({
  club,
}) => {
  const ana = await club.player('Ana Lima', { creditCents: 4050 });
  const page = await club.open(null, '/credit');
  await button(page, 'No password? Use a code').click();
  await fill(page, { 'E-mail': ana.email });
  await button(page, 'Continue').click();
  await fill(page, { Code: '000000' });
  await fill(page, { 'New password': 'battery staple' });
  await expectAccessible(page);
  await button(page, 'Save password').click();
  await expect(visibleText(page, 'Password saved')).toBeVisible();
  await club.call(accountRoutes.logIn, { body: { email: ana.email, password: 'battery staple' } });

  await expect(visibleText(page, '+$40.50')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Profile and settings').click();
  await page.getByRole('button', { name: 'Name, photo and phone' }).click();
  await fill(page, { Name: 'Ana Souza', 'Phone · optional': '555 0100' });
  await button(page, 'Save').click();
  await expect(visibleText(page, 'Ana Souza')).toBeVisible();

  await page.getByRole('button', { name: /^Notifications/ }).click();
  await page.getByRole('switch', { name: 'New events' }).click();
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(
    visibleText(page, `${NOTIFICATION_KINDS.length - 1} of ${NOTIFICATION_KINDS.length} kinds on`),
  ).toBeVisible();

  await button(page, 'Request data deletion').click();
  await button(page, 'Request deletion').click();
  await expect(visibleText(page, 'Deletion requested')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(ana.email);
});

test('someone whom the desk added is led from sign-up to a code, which opens their account', async ({
  club,
}) => {
  await club.staff.call(memberRoutes.add, { body: { name: 'Nina Paz', email: 'nina@example.com' } });
  const page = await club.open(null, '/settings');
  await button(page, 'Create an account').click();
  await fill(page, { Name: 'Nina', 'E-mail': 'nina@example.com', Password: 'correct horse' });
  await button(page, 'Sign up').click();
  await expect(visibleText(page, /The desk has already made an account/)).toBeVisible();
  await button(page, 'Sign in with a code').click();
  await button(page, 'Continue').click();
  await fill(page, { Code: '111111' });
  await expect(visibleText(page, /That code is wrong/)).toBeVisible();
  await page.keyboard.type('000000');
  await fill(page, { 'New password': 'battery staple' });
  await button(page, 'Save password').click();
  await expect(visibleText(page, 'Nina Paz')).toBeVisible();
});

test('the web app installs, reopens offline with its data, and catches up by itself', async ({ club }) => {
  const ana = await club.player('Ana Lima', { creditCents: 2500 });
  const page = await club.open(ana, '/credit');
  await expect(visibleText(page, '+$25')).toBeVisible();
  await page.waitForFunction(
    () => navigator.serviceWorker.controller && localStorage.getItem('replies')?.includes('top_up'),
  );
  const devTools = await page.context().newCDPSession(page);
  expect((await devTools.send('Page.getAppManifest')).errors).toEqual([]);

  await page.context().setOffline(true);
  await page.reload();
  await expect(visibleText(page, 'Offline', { exact: true })).toBeVisible();
  await expect(visibleText(page, '+$25')).toBeVisible();

  await club.staff.call(tillRoutes.topUp, { params: { id: ana.id }, body: { amount_cents: 700 } });
  await page.context().setOffline(false);
  await expect(visibleText(page, '+$7')).toBeVisible();
  await expect(visibleText(page, 'Offline', { exact: true })).toBeHidden();
});
