import { complexRoutes } from '@sports-complex/contract';
import { TODAY, book, button, hourOn, shown } from './booking-steps';
import { expect, expectAccessible, test } from './fixtures';

test('a visitor sees free times that stay current, and a tap leads through sign-up to that booking', async ({
  club,
}) => {
  const court = await club.court('Padel 1');
  const body = { address: '12 Harbour Road', phone: '+1 555 010 0142' };
  await club.staff.call(complexRoutes.update, { query: {}, body });
  const page = await club.open(null);
  for (const fact of [body.address, body.phone, '$40 / h', '08:00–22:00'])
    await expect(shown(page, fact)).toBeVisible();
  await expect(button(page, 'Sign in')).toBeInViewport();
  await expect(button(page, 'Sign up')).toBeInViewport();
  await expect(button(page, 'Padel, 12:00, $40')).toBeVisible();
  await expectAccessible(page);

  await book(club.staff, hourOn(court, TODAY, '12:00'));
  await expect(button(page, 'Padel, 12:00')).toBeHidden();

  await button(page, 'Padel, 18:00, $40').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Ana Lima');
  await page.getByRole('textbox', { name: 'E-mail' }).fill('ana@example.com');
  await page.getByRole('textbox', { name: 'Password' }).fill('correct horse');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Book · $40')).toBeEnabled();
  await expect(shown(page, '18:00–19:00')).toBeVisible();
});
