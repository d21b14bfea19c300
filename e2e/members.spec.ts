import { readFileSync } from 'node:fs';
import { accountRoutes, deletionRoutes } from '@sports-complex/contract';
import { expect, expectAccessible, test, visibleText } from './fixtures';
import { button } from './locators';

test('staff find a member, add credit, issue a code and suspend them', async ({ club }) => {
  const ana = await club.player('Ana Lúcia');
  await club.player('Bo Reis');
  const page = await club.open(club.staff, '/admin/members');
  await expect(visibleText(page, 'Bo Reis')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Search by name, phone or e-mail').fill('lucia');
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

test('staff import pasted rows after a preview, and their export adds nobody', async ({ club }) => {
  await club.player('Bo Reis');
  const page = await club.open(club.staff, '/admin/members');
  await button(page, 'Import').click();
  const rows = [
    'First name\tSurname\tMobile\tE-mail\tBalance\tLevel',
    'Zoë\tO’Neill\t555 0100\tzoe@example.com\t40,50\t3',
    'Bo\tReis\t\tbo.reis@example.com\t10\t2',
    'Caio\tDias\t\tcaio at home\t\t1',
  ];
  await page.getByLabel('Or paste rows from a spreadsheet').fill(rows.join('\n'));
  await button(page, 'Preview pasted rows').click();
  await expect(visibleText(page, '1 member to add, with $40.50 of credit')).toBeVisible();
  await expect(visibleText(page, 'Line 4 · caio at home')).toBeVisible();
  await button(page, 'Already members · 1').click();
  await expect(visibleText(page, 'The $10 of credit is not added.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Add 1 member').click();
  await button(page, 'Done').click();
  await expect(button(page, /Zoë O’Neill.*555 0100.*\$40.50/)).toBeVisible();

  const saved = page.waitForEvent('download');
  await button(page, 'Export').click();
  const buffer = readFileSync(await (await saved).path());
  await button(page, 'Import').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a CSV file').click();
  await (await chooser).setFiles({ name: 'members.csv', mimeType: 'text/csv', buffer });
  await expect(visibleText(page, 'Nobody to add')).toBeVisible();
  await expect(button(page, 'Already members · 3')).toBeVisible();
});

test('staff add a member by name, correct them, and merge them into the account that they then make', async ({
  club,
}) => {
  const page = await club.open(club.staff, '/admin/members');
  await button(page, 'Add member').click();
  await page.getByLabel('Name', { exact: true }).fill('Nina Paz');
  await page.keyboard.press('Enter');
  await button(page, 'Edit name, e-mail or phone').click();
  await page.getByLabel('Phone · optional').fill('555 0142');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  const nina = await club.player('Nina Paz');
  await button(page, 'Merge into another account').click();
  await button(page, /Nina Paz.*nina.paz@example.com/).click();
  await button(page, 'Merge accounts').click();
  await expect(page).toHaveURL(new RegExp(nina.id));
  expect(await nina.call(accountRoutes.me)).toMatchObject({ phone: '555 0142' });
});
