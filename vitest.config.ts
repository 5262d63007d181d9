import { defineConfig } from 'vitest/config';

const SERVER_TESTS = ['server/src/**/__tests__/**/*.test.ts'];

export default defineConfig({
  test: {
    // A busy two-core machine must not turn a slow test into a failing one.
    testTimeout: 300_000,
    hookTimeout: 300_000,
    expect: { poll: { timeout: 60_000 } },
    // Loading the server again for each file would take longer than most files' tests.
    isolate: false,
    projects: [
      { extends: true, test: { name: 'domain', include: ['domain/src/**/__tests__/*.test.ts'] } },
      {
        extends: true,
        test: { name: 'tooling', include: ['{scripts,testing}/**/__tests__/*.test.ts'] },
      },
      {
        extends: true,
        test: {
          name: 'sqlite',
          include: SERVER_TESTS,
          exclude: ['**/*.postgres.test.ts'],
          globalSetup: 'testing/build-global-setup.ts',
          env: { TEST_POSTGRES_URL: '' },
        },
      },
      {
        extends: true,
        test: {
          name: 'postgres',
          include: SERVER_TESTS,
          exclude: ['**/*.sqlite.test.ts'],
          globalSetup: ['testing/build-global-setup.ts', 'testing/postgres-global-setup.ts'],
          setupFiles: 'testing/postgres-worker-setup.ts',
        },
      },
    ],
  },
});
