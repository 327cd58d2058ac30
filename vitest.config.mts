import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    include: ['test/{contract,server,unit}/**/*.test.ts'],
    globalSetup: 'test/support/template-database.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each test file opens about 20 of PostgreSQL's default 100 connections.
    maxWorkers: 3,
    expect: { poll: { timeout: 30_000 } },
  },
});
