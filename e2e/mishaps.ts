import type { Locator, Page } from '@playwright/test';
import { API_PREFIX, type Route } from '@sports-complex/contract';

export type Spot = { x: number; y: number };

/** Waits until the control can be tapped. */
export async function middleOf(control: Locator): Promise<Spot> {
  await control.click({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Two taps on one spot. The second lands on whatever is there by then. */
export async function doubleTapAt(page: Page, { x, y }: Spot, { apartMs = 250 } = {}) {
  const browser = await page.context().newCDPSession(page);
  const spot = { x, y, button: 'left', clickCount: 1 } as const;
  const tap = () =>
    (['mousePressed', 'mouseReleased'] as const).map((type) =>
      browser.send('Input.dispatchMouseEvent', { type, ...spot }),
    );
  // A finger doesn't wait for a busy page to take the first tap.
  const first = tap();
  await new Promise((resolve) => setTimeout(resolve, apartMs));
  await Promise.all([...first, ...tap()]);
  await browser.detach();
}

export async function doubleTap(control: Locator, options?: { apartMs?: number }) {
  await doubleTapAt(control.page(), await middleOf(control), options);
}

/** The next call to this route reaches the server, and its reply never comes back. */
export async function loseNextReply(page: Page, { method, path }: Route) {
  const address = new RegExp(`${API_PREFIX}${path.replace(/:\w+/g, '[^/]+')}(\\?|$)`);
  let isLost = false;
  await page.route(address, async (route) => {
    if (isLost || route.request().method() !== method) return route.fallback();
    isLost = true;
    await route.fetch();
    await route.abort('connectionreset');
  });
}
