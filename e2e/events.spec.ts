import { eventRoutes, registrationRoutes } from '@sports-complex/contract';
import { expect, expectAccessible, test, visibleText } from './fixtures';
import { button } from './locators';
import { addPhoto, expectUprightAndSmall } from './photo-steps';

function addEvent(club, fields) {
  const body = {
    title: 'Autumn Open',
    type: 'tournament',
    starts_at: '2027-03-20T09:00:00Z',
    ends_at: '2027-03-20T18:00:00Z',
    registration_closes: '2027-03-19T20:00:00Z',
    rules: 'Best of three sets.',
    capacity: 2,
    format: 'single',
    fee_cents: 0,
    ...fields,
  };
  return club.staff.call(eventRoutes.create, { body });
}

const registered = (page) => page.getByRole('list', { name: 'Registered players' }).getByRole('listitem');

test('check 8: a waitlisted player is confirmed and notified when a registrant cancels', async ({ club }) => {
  const [ana, bo, cy] = await Promise.all(
    ['Ana Lima', 'Bo Reis', 'Cy Melo'].map((name) => club.player(name)),
  );
  const { id } = await addEvent(club, {});
  for (const player of [ana, bo]) await player.call(registrationRoutes.create, { params: { id }, body: {} });

  const waiting = await club.open(cy, '/events');
  await expect(button(waiting, /Autumn Open/)).toContainText('Full');
  await expectAccessible(waiting);
  await button(waiting, /Autumn Open/).click();
  await button(waiting, 'Join the waitlist').click();
  await expect(visibleText(waiting, 'Number 1 in line.')).toBeVisible();

  const leaving = await club.open(ana, `/events/${id}`);
  await button(leaving, 'Cancel registration').click();
  await button(leaving, 'Yes, cancel it').click();

  await expect(registered(waiting)).toContainText(['Bo Reis', 'Cy Melo']);
  await expect(visibleText(waiting, 'Confirmed', { exact: true }).last()).toBeVisible();
  await waiting.goto(`${club.url}/inbox`);
  await expect(visibleText(waiting, 'A place opened up in Autumn Open.')).toBeVisible();
});

test('check 9: a pair is invited until the partner accepts, and then both are listed', async ({ club }) => {
  const [ana, bo] = [await club.player('Ana Lima', { creditCents: 10_000 }), await club.player('Bo Reis')];
  const { id } = await addEvent(club, { format: 'pair', fee_cents: 6000 });

  const inviting = await club.open(ana, `/events/${id}`);
  await button(inviting, 'Pick a partner').click();
  await button(inviting, /Bo Reis/).click();
  await button(inviting, 'Register').click();
  await expect(visibleText(inviting, 'Invited', { exact: true })).toBeVisible();
  await expect(registered(inviting)).toHaveCount(0);

  const invited = await club.open(bo, `/events/${id}`);
  await expect(visibleText(invited, 'Ana Lima invited you')).toBeVisible();
  await expectAccessible(invited);
  await button(invited, 'Accept').click();

  await expect(visibleText(inviting, 'Confirmed', { exact: true })).toBeVisible();
  await expect(registered(inviting)).toContainText(['Ana Lima', 'Bo Reis']);
  await button(inviting, 'Pay $60').click();
  await expect(visibleText(invited, 'The $60 fee is paid.')).toBeVisible();

  await addPhoto(invited, Buffer.from('not a picture'));
  await expect(visibleText(invited, /JPEG/)).toBeVisible();
  await addPhoto(invited);
  await expectUprightAndSmall(inviting.getByAltText('Photo by Bo Reis'));

  await invited.goto('/settings');
  await button(invited, /Name, photo/).click();
  await addPhoto(invited);
  await expect(button(invited, 'Change photo')).toBeVisible();
  await button(invited, 'Save').click();
  await expect(visibleText(invited, 'Profile saved')).toBeVisible();
  await inviting.reload();
  await expectUprightAndSmall(registered(inviting).getByAltText('Bo Reis'));
});

test('staff add an event and a registrant, take the fee and cancel the event', async ({ club }) => {
  await club.player('Ana Lima');
  const page = await club.open(club.staff, '/admin/events');
  await button(page, 'New event').click();
  await page.getByLabel('Title', { exact: true }).fill('Serve Clinic');
  await page.getByLabel('Fee', { exact: true }).fill('40,50');
  await expectAccessible(page);
  await button(page, /back/i).click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save event').click();

  await button(page, 'Add a player').click();
  await button(page, /Ana Lima/).click();
  await button(page, 'Add to the event').click();
  await button(page, 'Take payment: Ana Lima').click();
  await button(page, 'Cash').click();
  await expect(button(page, 'Undo $40.50 in cash')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(visibleText(page, 'Paid $40.50', { exact: true })).toBeVisible();

  await button(page, 'Cancel event').click();
  await button(page, 'Yes, cancel event').click();
  await expect(visibleText(page, 'No events scheduled')).toBeVisible();
});

test('the event form brings an error into view, and asks before saving a start that has passed', async ({
  club,
}) => {
  const page = await club.open(club.staff, '/admin/events/new');
  await page.getByLabel('Fee', { exact: true }).fill('forty');
  await page.getByLabel('Title', { exact: true }).fill('Serve Clinic');
  await button(page, 'Save event').click();
  await expect(visibleText(page, 'Give an amount')).toBeInViewport({ ratio: 1 });

  await page.getByLabel('Fee', { exact: true }).fill('40');
  await page.getByLabel('Start date').fill('2026-03-17');
  await button(page, 'Save event').click();
  await expect(visibleText(page, 'It is set for 17 Mar 2026')).toBeVisible();
  await button(page, 'Change the date').click();

  await page.getByLabel('Start date').fill('2027-03-10');
  await page.getByLabel('Start time').fill('11:00');
  await button(page, 'Save event').click();
  await expect(visibleText(page, 'Register by Wed 10 Mar, 11:00')).toBeVisible();
});
