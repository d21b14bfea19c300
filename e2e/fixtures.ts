import { type BrowserContext, type Page, test as base, expect } from '@playwright/test';
import {
  type Court,
  type Kiosk,
  type SignedIn,
  accountRoutes,
  complexRoutes,
  standInRoutes,
  statusRoutes,
  tillRoutes,
} from '@sports-complex/contract';
import axe from 'axe-core';
import { type Call, caller } from './caller';
import { type Server, startStandIn } from './servers';

export { expect };

const START = '2027-03-10T09:00:00.000Z';
const PASSWORD = 'correct horse';

/** The browser logs every refusal and lost connection, which some tests bring about. */
const NETWORK_NOISE =
  /^(Failed to load resource|WebSocket connection to|An unknown error occurred when fetching the script)/;

export type Options = { host: string };
export type Member = { id: string; name: string; email: string; password: string; token: string; call: Call };

type Opener = (url: string, member: Member | null, path: string) => Promise<Page>;

function visit(url: string, opener: Opener) {
  const call = caller(url);
  return {
    url,
    call,
    /** Each page has a browser context of its own, as a second device would. */
    open: (member: Member | null, path = '/') => opener(url, member, path),
    setClock: (now: string) => call(standInRoutes.setClock, { body: { now } }),
  };
}
type Site = ReturnType<typeof visit>;

function memberOf(site: Site, { token, user }: SignedIn, password = PASSWORD): Member {
  return { id: user.id, name: user.name, email: user.email, password, token, call: caller(site.url, token) };
}

export async function setUpClub(site: Site) {
  const complex = { name: 'Arena Sol', time_zone: 'UTC', currency: 'USD' };
  const account = { name: 'Front Desk', email: 'desk@example.com', password: PASSWORD };
  const staff = memberOf(
    site,
    await site.call(accountRoutes.setUp, { body: { setup_code: '000000', complex, ...account } }),
  );
  const items = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, opens: '08:00', closes: '22:00' }));
  await staff.call(complexRoutes.setHours, { body: { items } });
  return {
    ...site,
    staff,
    async player(name: string, { creditCents = 0 } = {}) {
      const email = `${name.toLowerCase().replace(/\W+/g, '.')}@example.com`;
      const player = memberOf(
        site,
        await site.call(accountRoutes.signUp, { body: { name, email, password: PASSWORD } }),
      );
      if (creditCents)
        await staff.call(tillRoutes.topUp, {
          params: { id: player.id },
          body: { amount_cents: creditCents },
        });
      return player;
    },
    court: (name: string, overrides: Partial<Court> = {}) =>
      staff.call(complexRoutes.createCourt, {
        body: { name, sport: 'padel', price_per_hour_cents: 4000, ...overrides },
      }),
    kiosk: (name: string, overrides: Partial<Kiosk> = {}) =>
      staff.call(complexRoutes.createKiosk, {
        body: { name, capacity: 12, price_cents: 5000, ...overrides },
      }),
  };
}

function enterDemo(site: Site) {
  return {
    ...site,
    async signIn(role: 'player' | 'staff') {
      const { stand_in } = await site.call(statusRoutes.read);
      const body = stand_in!.sign_ins.find(({ email }) => email.startsWith(role))!;
      return memberOf(site, await site.call(accountRoutes.logIn, { body }), body.password);
    },
  };
}

type Fixtures = {
  /** Stops the server with the test, which fails on any error or warning in a page's console. */
  serve: (server: Server) => Site;
  /** A server that nobody has set up yet. */
  blank: Site;
  /** Set up, with staff and opening hours but no courts. */
  club: Awaited<ReturnType<typeof setUpClub>>;
  /** The sample complex. */
  demo: ReturnType<typeof enterDemo>;
};

export const test = base.extend<Options & Fixtures>({
  host: ['127.0.0.1', { option: true }],

  async serve({ browser, host }, use) {
    const contexts: BrowserContext[] = [];
    const servers: Server[] = [];
    const faults: string[] = [];

    const opener: Opener = async (url, member, path) => {
      const origin = url.replace('127.0.0.1', host);
      const device = {
        name: 'device',
        value: JSON.stringify({ state: { token: member?.token ?? null }, version: 0 }),
      };
      const context = await browser.newContext({
        baseURL: origin,
        storageState: { cookies: [], origins: [{ origin, localStorage: [device] }] },
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => faults.push(String(error.stack)));
      page.on('console', (message) => {
        if (['error', 'warning'].includes(message.type()) && !NETWORK_NOISE.test(message.text()))
          faults.push(message.text());
      });
      await page.goto(path);
      return page;
    };

    await use((server) => {
      servers.push(server);
      return visit(server.url, opener);
    });

    await Promise.all(contexts.map((context) => context.close()));
    await Promise.all(servers.map((server) => server.stop()));
    expect(faults, 'errors and warnings in the browser console').toEqual([]);
  },

  blank: async ({ serve }, use) => use(serve(await startStandIn({ empty: true }))),
  club: async ({ blank }, use) => {
    await blank.setClock(START);
    await use(await setUpClub(blank));
  },
  demo: async ({ serve }, use) => use(enterDemo(serve(await startStandIn({ empty: false })))),
});

/** Fails on any serious or critical fault that axe finds. */
export async function expectAccessible(page: Page) {
  await page.evaluate(axe.source);
  const faults = await page.evaluate(async () => {
    // Text that is still fading in has no contrast to speak of.
    const ending = document
      .getAnimations()
      .filter(({ effect }) => effect?.getTiming().iterations !== Infinity);
    // One on a hidden screen may never end.
    await Promise.race([
      Promise.allSettled(ending.map(({ finished }) => finished)),
      new Promise((resolve) => setTimeout(resolve, 3000)),
    ]);
    const { violations } = await (window as unknown as { axe: typeof axe }).axe.run();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
  });
  expect(faults, `accessibility faults on ${page.url()}`).toEqual([]);
}

/** Other tabs and earlier screens stay in the page, hidden, and may hold the same words. */
export function visibleText(page: Page, text: string | RegExp, options?: { exact: boolean }) {
  return page.getByText(text, options).filter({ visible: true });
}
