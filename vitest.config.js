import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    chaiConfig: { truncateThreshold: 400 },
    include: ['{core,server,scripts}/test/**/*.test.{js,ts}'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
