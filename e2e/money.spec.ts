import { readFileSync } from 'node:fs';
import { bookingRoutes, tillRoutes } from '@sports-complex/contract';
import { expect, expectAccessible, test, visibleText } from './fixtures';
import { button } from './locators';
import { doubleTap, loseNextReply } from './mishaps';

async function book(club, fields) {
  const { id } = await club.court(`Padel ${fields.walk_in_name ? 2 : 1}`);
  const span = { starts_at: '2027-03-10T18:00:00Z', ends_at: '2027-03-10T19:00:00Z' };
  return club.staff.call(bookingRoutes.create, {
    body: { resource_type: 'court', resource_id: id, pay_method: 'desk', ...span, ...fields },
  });
}

const line = (page, name) => page.getByRole('group', { name, exact: true });

test('the desk takes part of a debt and undoes a slip, the member pays the rest, and the till agrees', async ({
  club,
}) => {
  const ana = await club.player('Ana Lima', { creditCents: 5000 });
  await book(club, { user_id: ana.id });
  const [desk, member] = [await club.open(club.staff, '/admin/money'), await club.open(ana, '/credit')];
  await expect(line(desk, 'Owed to you')).toContainText('$40');
  await expectAccessible(desk);

  await button(desk, /Ana Lima/).click();
  await doubleTap(button(desk, 'Card'));
  await button(desk, 'Undo $40 by card').click();
  await button(desk, 'Other').click();
  await desk.getByLabel('Amount').fill('12,50');
  await loseNextReply(desk, tillRoutes.take);
  await button(desk, 'Cash').click();
  await expect(visibleText(desk, "Can't reach the server")).toBeVisible();
  await button(desk, 'Cash').click();
  await expect(visibleText(desk, 'Took $12.50 in cash')).toBeVisible();
  await desk.keyboard.press('Escape');

  await expect(visibleText(member, 'To pay · $27.50')).toBeVisible();
  await expectAccessible(member);
  await button(member, /Padel 1/).click();
  await expect(button(member, 'Pay $27.50')).toBeEnabled();
  await expectAccessible(member);
  await button(member, 'Pay $27.50').click();
  await expect(line(member, 'Your balance')).toContainText('$22.50');

  await expect(line(desk, 'Owed to you')).toContainText('$0');
  await expect(line(desk, 'Cash')).toContainText('$12.50');
  await expect(line(desk, 'Card')).toContainText('$0');
  const [file] = await Promise.all([desk.waitForEvent('download'), button(desk, 'Export as CSV').click()]);
  expect(readFileSync(await file.path(), 'utf8')).toMatch(
    /^\ufeffDay,[^]*,Payment,12\.50,USD,cash,Ana Lima,/,
  );
});

test('a walk-in who was rained off is paid back from the Money page', async ({ club }) => {
  const { id } = await book(club, { walk_in_name: 'Wes', paid_by: 'cash' });
  await club.staff.call(bookingRoutes.cancel, { params: { id } });
  const desk = await club.open(club.staff, '/admin/money');
  await expect(line(desk, 'Cash')).toContainText('$40');

  await button(desk, /Wes/).click();
  await button(desk, 'Pay back $40 in cash').click();
  await button(desk, 'Yes, paid back').click();
  await expect(visibleText(desk, 'Paid back', { exact: true })).toBeVisible();
  await desk.keyboard.press('Escape');

  await expect(line(desk, 'Cash')).toContainText('$0');
  await expect(button(desk, /Wes/)).toHaveCount(0);
});
