import { bookingRoutes } from '@sports-complex/contract';
import { expect, expectAccessible, test, visibleText } from './fixtures';

test('the desk books a walk-in, takes the money, cancels and pays it back', async ({ club }) => {
  await club.court('Padel 1', { price_per_hour_cents: 4000 });
  const page = await club.open(club.staff, '/admin/desk');
  await page.getByRole('button', { name: 'Padel 1, 11:00, free' }).click();
  await expect(page.getByLabel('Who is it for?')).toBeFocused();
  await page.keyboard.type('Zed Walker\n');
  await expect(page.getByRole('button', { name: 'Book · $40' })).toBeFocused();
  await expectAccessible(page);
  await page.keyboard.press('Enter');

  await page.getByRole('button', { name: 'Padel 1, 11:00, Zed Walker, Owes $40' }).click();
  await page.getByRole('button', { name: 'Mark $40 paid' }).click();
  await expect(visibleText(page, 'Paid at the desk').locator('..')).toContainText('$40');
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Padel 1, 11:00, Zed Walker, Paid' }).click();
  await page.getByRole('button', { name: 'Cancel booking' }).click();
  await page.getByRole('button', { name: 'Cancel and refund' }).click();
  await page.getByRole('button', { name: 'Pay back' }).click();
  await page.getByRole('button', { name: 'Yes, paid back' }).click();
  await expect(visibleText(page, 'To pay back')).toBeHidden();
});

test('a block lists the booking in its way before it cancels it, and can be lifted', async ({ club }) => {
  const court = await club.court('Padel 1');
  const ana = await club.player('Ana Lima');
  const { id } = await ana.call(bookingRoutes.create, {
    body: {
      resource_type: 'court',
      resource_id: court.id,
      starts_at: '2027-03-10T11:00:00Z',
      ends_at: '2027-03-10T12:00:00Z',
      pay_method: 'desk',
    },
  });
  const page = await club.open(club.staff, '/admin/desk');
  await page.getByRole('button', { name: 'Padel 1, 11:00, Ana Lima' }).click();
  await page.getByRole('button', { name: 'Block this time' }).click();
  await page.getByRole('button', { name: 'Rain' }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(page.getByRole('dialog').last()).toContainText('Ana Lima');
  await page
    .getByRole('dialog')
    .last()
    .getByRole('button', { name: /^Cancel/ })
    .click();

  await page.getByRole('button', { name: 'Padel 1, 11:00, blocked, Rain' }).click();
  expect((await ana.call(bookingRoutes.read, { params: { id } })).status).toBe('cancelled');
  await page.getByRole('button', { name: 'Lift this one' }).click();
  await expect(page.getByRole('button', { name: 'Padel 1, 11:00, free' })).toBeVisible();
});
