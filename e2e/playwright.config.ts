import { execSync } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import type { Options } from './fixtures';

/** Not localhost, so the browser withholds what it withholds from a phone on the club's network. */
const INSECURE_HOST = 'complex.test';

export default defineConfig<Options>({
  testDir: '.',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.max(2, Math.min(availableParallelism() - 1, 4)),
  // A busy machine can outlast a wait. The report names a test that needed its second try.
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    // Far from the complex's zone, so that any use of the device's own shows.
    timezoneId: 'Pacific/Auckland',
    locale: 'en-GB',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM ?? execSync('command -v chromium', { encoding: 'utf8' }).trim(),
      args: ['--no-proxy-server', `--host-resolver-rules=MAP ${INSECURE_HOST} 127.0.0.1`],
    },
  },
  projects: [
    { name: 'chromium' },
    { name: 'insecure origin', grep: /@insecure/, use: { host: INSECURE_HOST } },
  ],
});
