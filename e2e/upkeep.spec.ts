import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { DAY, bookingRoutes } from '@sports-complex/contract';
// @ts-expect-error -- it ships no types
import { SMTPServer } from 'smtp-server';
import { buildApp } from '../server/src/app';
import { dailyBackups } from '../server/src/backups';
import { readSettings } from '../server/src/core/settings';
import { openInMemory } from '../server/src/db/embedded';
import { expect, expectAccessible, setUpClub, test, visibleText } from './fixtures';

test('staff see mail and backups fail, and come right, without reloading', async ({ serve }) => {
  let isDown = true;
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onMailFrom: (_sender: unknown, _session: unknown, done: (error?: Error) => void) =>
      done(isDown ? new Error('Daily sending limit reached') : undefined),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'sports-complex-browser-'));
  const SMTP_URL = `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`;
  const { app, services } = await buildApp({
    settings: readSettings({ DATA_DIR, SMTP_URL, SETUP_CODE: '000000', ENCODER: 'off', LOG_LEVEL: 'silent' }),
    database: await openInMemory(),
    webRoot: fileURLToPath(new URL('../dist/web', import.meta.url)),
  });
  async function stop() {
    await app.close();
    smtp.close();
    rmSync(DATA_DIR, { recursive: true });
  }
  const club = await setUpClub(serve({ url: await app.listen({ host: '127.0.0.1', port: 0 }), stop }));
  const page = await club.open(club.staff, '/admin/upkeep');
  await expect(visibleText(page, 'There is no backup yet.')).toBeVisible();

  const backUp = () => dailyBackups.run(services, new AbortController().signal);
  writeFileSync(join(DATA_DIR, 'backups'), 'a file in the way');
  await backUp();
  const date = new Date(Date.now() + 3 * DAY).toISOString().slice(0, 10);
  const { id } = await club.staff.call(bookingRoutes.create, {
    body: {
      resource_type: 'court',
      resource_id: (await club.court('Padel 1')).id,
      user_id: (await club.player('Ana Reis')).id,
      starts_at: `${date}T18:00:00Z`,
      ends_at: `${date}T19:00:00Z`,
      pay_method: 'desk',
    },
  });
  await club.staff.call(bookingRoutes.cancel, { params: { id } });
  for (const text of ['Backups are failing', 'Daily sending limit reached', '1 unsent mail', 'Ana Reis'])
    await expect(visibleText(page, text)).toBeVisible();
  await expectAccessible(page);

  isDown = false;
  rmSync(join(DATA_DIR, 'backups'));
  await backUp();
  await page.getByRole('button', { name: 'Send me a test mail' }).click();
  await expect(visibleText(page, 'Mail is on')).toBeVisible();
  await expect(visibleText(page, 'The last backup is from')).toBeVisible();
});
