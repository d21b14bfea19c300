import type { Page } from '@playwright/test';
import { accountRoutes, complexRoutes, formatMoney } from '@sports-complex/contract';
import { caller } from './caller';
import { WIDE, drag } from './desk-steps';
import { expect, expectAccessible, test } from './fixtures';
import { button } from './locators';

/** `SATURDAY=full` plays it at the size of a real complex, which takes some minutes. */
const SIZE =
  process.env.SATURDAY === 'full'
    ? { members: 900, standing: 60, bookings: 100, moreCourts: ['Padel 4', 'Padel 5', 'Padel 6'] }
    : { members: 12, standing: 1, bookings: 6, moreCourts: [] };

const OWNER = { email: 'bia@example.com', password: 'correct horse' };
const COURTS = ['Padel 1', 'Padel 2', 'Padel 3', 'Sand 1', 'Sand 2', 'Tennis 1', ...SIZE.moreCourts];
const PRICES: Record<string, number> = { Padel: 40, Sand: 30, Tennis: 35 };

const dollars = (amount: number) => formatMoney(amount * 100, 'USD');
const memberName = (index: number) => `Ana Reis ${1000 + index}`;

/** Hour by hour from 09:00: members and walk-ins in turn, who pay cash, by card or later. */
function gameAt(index: number) {
  const court = COURTS[index % COURTS.length]!;
  return {
    court,
    time: `${String(9 + Math.floor(index / COURTS.length)).padStart(2, '0')}:00`,
    name: index % 2 ? `Zed Walker ${index}` : memberName(index),
    price: PRICES[court.split(' ')[0]!]!,
    pays: index === 0 ? undefined : (['Cash', 'Card', undefined] as const)[index % 3],
  };
}

async function book(page: Page, { court, time, name, pays }: ReturnType<typeof gameAt>, weekly: boolean) {
  await button(page, `${court}, ${time}, free`).click();
  await page.getByLabel('Who is it for?').fill(name);
  await page.keyboard.press('Enter');
  if (weekly) await page.getByRole('switch', { name: 'Every week' }).click();
  else if (pays) await page.getByRole('radio', { name: pays }).click();
  await button(page, /^Book ·/).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test.use({ viewport: WIDE, timezoneId: 'America/New_York' });

test('a complex moves in, runs a wet Saturday, and closes on a till that equals the drawer', async ({
  blank,
}) => {
  test.setTimeout(180_000 + 10_000 * (SIZE.bookings + SIZE.standing));
  const games = Array.from({ length: SIZE.bookings }, (_, index) => gameAt(index));
  const drawer = { Cash: 0, Card: 0 };
  await blank.setClock('2027-03-13T07:30:00-05:00');
  const page = await blank.open(null);
  const panel = page.getByRole('complementary');
  const menu = (name: string) => page.getByRole('navigation').getByRole('link', { name });
  const figures = page.getByLabel("The day's figures");

  await test.step('the first day', async () => {
    const details = {
      'Set-up code': '000000',
      'Complex name': 'Arena Sol',
      'Your name': 'Bia Costa',
      'E-mail': OWNER.email,
      Password: OWNER.password,
    };
    for (const [label, value] of Object.entries(details))
      await page.getByLabel(label, { exact: true }).fill(value);
    await button(page, 'Open the complex').click();
    await button(page, /^To do: Members/).click();
    const rows = Array.from(
      { length: SIZE.members },
      (_, index) => `${memberName(index)};555 ${1000 + index};25`,
    );
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Choose a CSV file').click();
    const buffer = Buffer.from(['Name;Phone;Credit', ...rows].join('\n'));
    await (await chooser).setFiles({ name: 'members.csv', mimeType: 'text/csv', buffer });
    await button(page, `Add ${SIZE.members} members`).click();
    await button(page, 'Done').click();
    await expect(button(page, /^Done: Members/)).toBeVisible();

    const call = caller(blank.url, (await blank.call(accountRoutes.logIn, { body: OWNER })).token);
    for (const name of SIZE.moreCourts)
      await call(complexRoutes.createCourt, { body: { name, sport: 'padel', price_per_hour_cents: 4000 } });
    for (const { id, sport } of (await call(complexRoutes.read)).courts)
      await call(complexRoutes.updateCourt, { params: { id }, body: { covered: sport === 'padel' } });
  });

  await test.step('standing games and callers', async () => {
    await button(page, 'Open the desk').click();
    await button(page, 'Day after').click();
    for (let index = 1; index < SIZE.standing; index++) await book(page, gameAt(index), true);
    await button(page, 'Today').click();
    for (const [index, game] of games.entries()) {
      await book(page, game, index === 0);
      if (game.pays) drawer[game.pays] += game.price;
    }
  });

  await test.step('part payments and moves', async () => {
    await button(page, /^Padel 1, 09:00–10:00.*every week/).click();
    await button(page, 'Other').click();
    await page.getByLabel('Amount').fill('15');
    await button(page, 'Cash').click();
    drawer.Cash += 15;
    await button(page, 'All, $25').click();
    await button(page, 'Credit').click();
    await expect(button(page, /^Padel 1, 09:00–10:00.*Paid/)).toBeVisible();

    await drag(button(page, /^Padel 2, 09:00–10:00/), { minutes: -60 });
    await expect(button(page, /^Padel 2, 08:00–09:00.*Paid/)).toBeVisible();
    await button(page, '+1 hour · +$40').click();
    await button(page, 'Cash').click();
    drawer.Cash += 40;
    await expect(button(page, /^Padel 2, 08:00–10:00.*Paid/)).toBeVisible();

    await page.getByLabel('Find a booking').fill('555 1002');
    await page.keyboard.press('Enter');
    await button(page, 'Move').click();
    await button(page, 'Move to Padel 3, 22:00, $40').click();
    games[2]!.time = '22:00';
  });

  const rainedOff = games.filter(({ court, time }) => !court.startsWith('Padel') && time < '11:00');
  await test.step('rain', async () => {
    await expect(button(page, /^Padel 3, 22:00–23:00/)).toBeVisible();
    await blank.setClock('2027-03-13T08:30:00-05:00');
    await page.reload();
    for (const name of ['Block courts', 'Rain, 2 hours', /^Block ·/]) await button(page, name).click();
    await button(page, `Cancel ${rainedOff.length} bookings and go ahead`).click();
    await expect(button(page, /^Sand 1, .*Rain, blocked/)).toBeVisible();
    await expectAccessible(page);
    for (const { name, pays, price } of rainedOff.filter((game) => game.name.startsWith('Zed'))) {
      await button(page, `Told ${name}`).click();
      await expect(button(page, `Told ${name}`)).toBeHidden();
      if (!pays) continue;
      await panel.getByRole('button', { name: `${name} Pay back` }).click();
      await button(page, /^Pay back/).click();
      await button(page, 'Yes, paid back').click();
      drawer[pays] -= price;
      await button(page, 'Close').click();
    }
  });

  await test.step('closing', async () => {
    for (const { court, time, price } of games
      .slice(1)
      .filter((game) => !game.pays && !rainedOff.includes(game))) {
      await button(page, new RegExp(`^${court}, ${time}–`)).click();
      await button(page, 'Card').click();
      drawer.Card += price;
      await expect(button(page, 'Card')).toBeHidden();
    }
    await expect(figures).toContainText(`Taken ${dollars(drawer.Cash + drawer.Card)}Owed $0`);
    await button(page, 'Close').click();
    await button(page, 'Count the till').click();
    for (const [method, amount] of Object.entries(drawer))
      await expect(page.getByRole('group', { name: method, exact: true })).toHaveText(
        `${method}${dollars(amount)}`,
      );

    await menu('Desk').click();
    await menu('Standing bookings').click();
    await expect(button(page, /weeks left/)).toHaveCount(SIZE.standing);
  });
});
