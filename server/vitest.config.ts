import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    // Each worker has its own database and pool, which its test files share.
    maxWorkers: 2,
    isolate: false,
    restoreMocks: true,
    testTimeout: 90_000,
    hookTimeout: 90_000,
    expect: {poll: {timeout: 30_000, interval: 20}},
  },
});
