import { defineConfig } from 'vitest/config';

// Vitest runs the code that needs only Node. Jest runs the code that imports React Native.
export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'node',
          // The contract suites use the globals, because Jest runs them too.
          globals: true,
          include: [
            '{core,sidecar,dev,bench}/**/*.test.ts',
            'test/{acceptance,contracts,engine,device,sidecar}/**/*.test.ts',
          ],
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'browser',
          include: ['test/browser/**/*.test.ts'],
          testTimeout: 180_000,
          hookTimeout: 180_000,
        },
      },
      {
        test: {
          name: 'native',
          include: ['test/native/**/*.test.ts'],
          // V8's optimizing compiler needs gigabytes of memory for the tree-sitter grammars.
          execArgv: ['--liftoff-only'],
          testTimeout: 300_000,
          hookTimeout: 1_200_000,
        },
      },
      {
        test: {
          name: 'lan',
          include: ['test/lan/**/*.test.ts'],
          globalSetup: 'test/lan/support/globalSetup.ts',
          testTimeout: 300_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
