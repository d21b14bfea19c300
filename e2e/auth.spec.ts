import type { Page } from '@playwright/test';
import { accountRoutes, complexRoutes } from '@sports-complex/contract';
import { expect, expectAccessible, test, visibleText } from './fixtures';

const PHOTO = 'mobile/public/icon-512.png';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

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
  await desk.getByRole('tab', { name: 'Admin' }).click();
  await expect(desk.getByRole('button', { name: /^Desk/ })).toBeVisible();
  await expectAccessible(desk);

  const page = await blank.open(null);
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
  await button(page, 'Forgot it? Use a one-time code').click();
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
  await page.getByRole('button', { name: 'Name and photo' }).click();
  await fill(page, { Name: 'Ana Souza' });
  await button(page, 'Save').click();
  await expect(visibleText(page, 'Ana Souza')).toBeVisible();

  await page.getByRole('button', { name: /^Notifications/ }).click();
  await page.getByRole('switch', { name: 'New events' }).click();
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(visibleText(page, '12 of 13 kinds on')).toBeVisible();

  await button(page, 'Request data deletion').click();
  await button(page, 'Request deletion').click();
  await expect(visibleText(page, 'Deletion requested')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(ana.email);
});

test('the web app installs, reopens offline with its data, and catches up by itself', async ({ club }) => {
  const page = await club.open(await club.player('Ana Lima', { creditCents: 2500 }), '/credit');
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

  await club.staff.call(complexRoutes.update, { body: { currency: 'EUR' } });
  await page.context().setOffline(false);
  await expect(visibleText(page, '+€25')).toBeVisible();
  await expect(visibleText(page, 'Offline', { exact: true })).toBeHidden();
});
