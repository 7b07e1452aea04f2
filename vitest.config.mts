import { defineConfig } from 'vitest/config';

const BROWSER_TIMEOUTS = { testTimeout: 240_000, hookTimeout: 240_000 };
const LONG_TESTS = '**/*.long.test.ts';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{src,dev,bench,plugins,test}/**/*.test.ts'],
          exclude: ['test/{e2e,render,phone}/**', LONG_TESTS],
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'render',
          include: ['test/render/**/*.test.ts'],
          exclude: [LONG_TESTS],
          maxWorkers: 2,
          sequence: { groupOrder: 1 },
          ...BROWSER_TIMEOUTS,
        },
      },
      {
        test: {
          name: 'e2e',
          include: ['test/e2e/**/*.test.ts'],
          exclude: [LONG_TESTS],
          globalSetup: 'test/e2e/support/globalSetup.ts',
          maxWorkers: 2,
          sequence: { groupOrder: 2 },
          ...BROWSER_TIMEOUTS,
        },
      },
      {
        test: {
          name: 'long',
          include: [`{src,dev,plugins,test}/${LONG_TESTS}`],
          exclude: ['test/e2e/**'],
          maxWorkers: 2,
          sequence: { groupOrder: 3 },
          ...BROWSER_TIMEOUTS,
        },
      },
      {
        test: {
          name: 'e2e-long',
          include: [`test/e2e/${LONG_TESTS}`],
          globalSetup: 'test/e2e/support/globalSetup.ts',
          maxWorkers: 2,
          sequence: { groupOrder: 4 },
          ...BROWSER_TIMEOUTS,
        },
      },
    ],
  },
});
