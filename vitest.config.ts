import { configDefaults, defineConfig } from 'vitest/config';

/** These start the command on its embedded database, so a run on PostgreSQL would only repeat them. */
const EMBEDDED_ONLY = ['server/src/cli/{command,crash}.test.ts'];

export default defineConfig({
  test: {
    include: ['{contract,server}/**/*.test.ts'],
    exclude: [...configDefaults.exclude, ...(process.env.TEST_DATABASE_URL ? EMBEDDED_ONLY : [])],
    globalSetup: 'server/test/global-setup.ts',
    // Files in one worker share loaded modules and the compiled database, which saves 3 s for each.
    isolate: false,
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
