import { defineConfig } from 'vitest/config';

// Apart from the other suites, since these need the package registry and compile for minutes.
export default defineConfig({
  test: {
    include: ['testing/install/__tests__/*.install.ts'],
    testTimeout: 3_600_000,
    hookTimeout: 600_000,
  },
});
