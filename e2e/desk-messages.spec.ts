import { ask } from './assistant-steps';
import { button, shown } from './booking-steps';
import { expect, expectAccessible, test, visibleText } from './fixtures';

test('a question goes to the desk, the reply comes back, and one tap makes it a fact', async ({ club }) => {
  const chat = await club.open(await club.player('Ana Lima'), '/assistant');
  const desk = await club.open(club.staff, '/admin/messages');
  await desk.setViewportSize({ width: 1440, height: 900 });
  await ask(chat, 'Is there a sauna?');
  await button(chat, /^Ask the desk/).click();
  await expect(chat.getByRole('textbox', { name: 'Your message' })).toHaveValue('Is there a sauna?');
  await expect(shown(desk, 'No messages waiting')).toBeVisible();
  await button(chat, 'Send to the desk').click();
  await expect(shown(chat, 'Sent to the desk')).toBeVisible();

  await expect(desk.getByRole('group', { name: 'Is there a sauna?' })).toContainText('Ana Lima');
  await expect(desk.getByRole('navigation').getByLabel(/^Messages/)).toContainText('1');
  await expectAccessible(desk);
  await button(desk, /^Reply$/).click();
  await desk.getByRole('textbox', { name: 'Reply' }).fill('Yes, at weekends.');
  await button(desk, 'Send reply').click();
  await expect(shown(chat, 'Yes, at weekends.')).toBeVisible();
  await expect(visibleText(chat, 'The desk', { exact: true })).toBeVisible();
  await expectAccessible(chat);

  await button(desk, 'Make it a fact: Sauna').click();
  await expect(button(desk, 'Edit the fact: Sauna')).toBeVisible();
  const other = await club.open(await club.player('Bruno Costa'), '/assistant');
  await ask(other, 'do you have a sauna');
  await expect(shown(other, 'Yes, at weekends.')).toBeVisible();
});

test('staff paste a page, check its facts, and try a question', async ({ club }) => {
  const page = await club.open(club.staff, '/admin/facts');
  await expect(shown(page, 'The assistant finds facts by their own words only')).toBeVisible();
  await button(page, 'Paste an FAQ or rules page').click();
  await page
    .getByRole('textbox', { name: 'Your FAQ or house rules' })
    .fill('Is there parking?\nBehind the gate.\nDo you lend towels?\nAt the desk.\nWho are we?\nA club.');
  await button(page, 'Split into facts').click();
  await button(page, 'Leave out Who are we?').click();
  await button(page, 'Save 2 facts').click();

  await page.getByRole('textbox', { name: 'Try a question' }).fill('can I get a towel');
  await button(page, 'Try it').click();
  await expect(shown(page, 'Answered by “Do you lend towels?”')).toBeVisible();
});
