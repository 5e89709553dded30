import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,server}/src/**/__tests__/*.test.ts', 'drills/__tests__/*.test.ts'],
    // Most files start a database, which takes seconds on a busy machine.
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
