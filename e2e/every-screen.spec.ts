import { bookingRoutes, eventRoutes } from '@sports-complex/contract';
import { expect, expectAccessible, test } from './fixtures';
import { SCREENS } from './screens';

/** Each of these needs a whole flow to reach, and its feature's own test makes it. */
const REACHED_BY_FLOWS = /^\/(matches|challenges)\/\[id\]/;

const OPENED = SCREENS.filter((path) => !REACHED_BY_FLOWS.test(path));

for (const role of ['player', 'staff'] as const) {
  test(`every ${role} screen opens from its address at 320 px, with no serious accessibility fault`, async ({
    demo,
  }) => {
    test.setTimeout(240_000);
    const [member, player] = [await demo.signIn(role), await demo.signIn('player')];
    const [event] = (await player.call(eventRoutes.list)).items;
    const [booking] = (await player.call(bookingRoutes.list)).items;
    const page = await demo.open(member, '/');
    await page.setViewportSize({ width: 320, height: 640 });

    for (const screen of OPENED.filter((path) => path.startsWith('/admin') === (role === 'staff'))) {
      const id = screen.includes('events') ? event.id : screen.includes('bookings') ? booking.id : player.id;
      const path = screen.replace('[id]', id);
      await page.goto(path === '/move' ? `${path}?move=${booking.id}` : path);
      await expect(page.getByRole('heading').first(), path).toBeVisible();
      await expect(page.getByRole('progressbar'), path).toHaveCount(0);
      expect(new URL(page.url()).pathname).toBe(path);
      await expectAccessible(page);
    }
  });
}
