import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,server}/**/*.test.ts'],
    globalSetup: 'server/test/global-setup.ts',
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
