import { accountRoutes, deletionRoutes } from '@sports-complex/contract';
import { expect, expectAccessible, test, visibleText } from './fixtures';

test('staff find a member, add credit, issue a code and suspend them', async ({ club }) => {
  const ana = await club.player('Ana Lúcia');
  await club.player('Bo Reis');
  const page = await club.open(club.staff, '/admin/members');
  await expect(visibleText(page, 'Bo Reis')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Search by name or e-mail').fill('lucia');
  await expect(visibleText(page, 'Bo Reis')).toBeHidden();
  await page.getByRole('button', { name: /Ana Lúcia/ }).click();

  await page.getByRole('button', { name: 'Add credit' }).click();
  await page.getByLabel('Amount', { exact: true }).fill('40,5');
  await page.getByRole('button', { name: 'Add this amount' }).click();
  await expect(visibleText(page, '+$40.50')).toBeVisible();

  await page.getByRole('button', { name: 'Issue a code' }).click();
  const code = await visibleText(page, /^\d{6}$/).innerText();
  await page.getByRole('button', { name: 'Suspend', exact: true }).click();
  await page.getByRole('button', { name: 'Yes, suspend' }).click();
  await expect(page.getByRole('button', { name: 'Lift suspension' })).toBeEnabled();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectAccessible(page);

  const { user } = await ana.call(accountRoutes.verifyCode, { body: { email: ana.email, code } });
  expect(user).toMatchObject({ credit_cents: 4050, suspended: true });
});

test('staff complete a deletion, which signs the player out', async ({ club }) => {
  const ana = await club.player('Ana Lima', { creditCents: 2500 });
  const phone = await club.open(ana, '/settings');
  const desk = await club.open(club.staff, '/admin/deletions');
  await expect(visibleText(desk, 'No requests waiting')).toBeVisible();

  await ana.call(deletionRoutes.request);
  await expect(visibleText(desk, '30 days left')).toBeVisible();
  await expect(visibleText(desk, 'Pay out $25 first')).toBeVisible();
  await expectAccessible(desk);
  await desk.getByRole('button', { name: 'Delete data' }).click();
  await desk.getByRole('button', { name: 'Delete for good' }).click();
  await expect(visibleText(desk, 'No requests waiting')).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
});
