import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { createInstallation, startServer } from '../../__tests__/support/server';

test('SQLite flushes every commit, on the first open and on later ones', async () => {
  const installation = await createInstallation();
  onTestFinished(installation.destroy);
  for (const open of ['first', 'second']) {
    const server = await startServer({ installation });
    const { rows } = await sql`select * from pragma_synchronous, pragma_journal_mode`.execute(
      server.db,
    );
    await server.close();
    expect(rows, open).toEqual([{ synchronous: 2, journal_mode: 'wal' }]);
  }
});
