import { inject } from 'vitest';

// Set in the worker, because the global set-up's environment would reach the SQLite project too.
process.env.TEST_POSTGRES_URL = inject('postgresUrl');
