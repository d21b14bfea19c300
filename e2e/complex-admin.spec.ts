import { bookingRoutes, complexRoutes } from '@sports-complex/contract';
import { expect, expectAccessible, test, visibleText } from './fixtures';

test('staff add a court, with the price as they type it', async ({ club }) => {
  const page = await club.open(club.staff, '/admin');
  await page.getByRole('button', { name: /^Courts/ }).click();
  await expect(visibleText(page, 'No courts yet')).toBeVisible();
  await page.getByRole('button', { name: 'Add a court' }).click();
  await page.getByRole('button', { name: 'Save court' }).click();
  await expect(visibleText(page, 'The name is required')).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill('Sand 1');
  await page.getByRole('radio', { name: 'Beach tennis' }).click();
  await page.getByRole('textbox', { name: 'Price per hour' }).fill('40,5');
  await expectAccessible(page);

  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.goBack();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page).toHaveURL(/\/admin\/courts$/);
  await page.getByRole('button', { name: 'Save court' }).click();

  await expect(visibleText(page, 'Beach tennis · $40.50 an hour')).toBeVisible();
  expect((await club.staff.call(complexRoutes.read)).courts).toMatchObject([
    { name: 'Sand 1', sport: 'beach_tennis', price_per_hour_cents: 4050, active: true },
  ]);
});

test('shorter hours list the bookings that they strand, and cancel them only when staff agree', async ({
  club,
}) => {
  const court = await club.court('Padel 1');
  const ana = await club.player('Ana Lima');
  const span = { starts_at: '2027-03-11T21:00:00Z', ends_at: '2027-03-11T22:00:00Z' };
  const { id } = await ana.call(bookingRoutes.create, {
    body: { resource_type: 'court', resource_id: court.id, pay_method: 'desk', ...span },
  });
  const status = async () => (await ana.call(bookingRoutes.read, { params: { id } })).status;

  const page = await club.open(club.staff, '/admin/hours');
  await page.getByRole('button', { name: /Thursday/ }).click();
  await page.getByLabel('Closes').fill('20:00');
  await page.getByRole('radio', { name: 'Mon to Fri' }).click();
  await page.getByRole('button', { name: 'Save hours' }).click();
  await expect(visibleText(page, 'Padel 1 · Thu 11 Mar, 21:00–22:00')).toBeVisible();
  await page.getByRole('button', { name: 'Change nothing' }).click();
  expect(await status()).toBe('confirmed');

  await page.getByRole('button', { name: 'Save hours' }).click();
  await page.getByRole('button', { name: 'Cancel 1 booking and go ahead' }).click();
  await expect(visibleText(page, '08:00–20:00')).toHaveCount(5);
  expect(await status()).toBe('cancelled');
});
