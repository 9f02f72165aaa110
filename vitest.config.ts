import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,apps/server,apps/console,dev}/**/*.test.ts'],
    // Each worker's servers hold up to 22 of PostgreSQL's default 100 connections.
    maxWorkers: 3,
    // Tests keep their state in fixtures, so a worker can reuse its loaded modules.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000 } },
  },
});
