import { evidenceApi } from '@safety/domain/evidence/api';
import { expect, onTestFinished, test } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { photoBytes, uploadForm } from '../../__tests__/support/media';
import { createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';

test("each person's uploads stop at their quota, until the organisation's next day", async () => {
  const server = await startServer({ env: { UPLOAD_MB_A_DAY: '1' } });
  onTestFinished(() => server.close());
  const { worker, head } = await createPlant(server);
  const upload = async (by, fields?) =>
    by.call(evidenceApi.upload, uploadForm(Buffer.concat([await photoBytes()], 400_000), fields));

  await refused(upload(worker, { sha256: 'f'.repeat(64) }), 400, 'hash_mismatch');
  const together = await Promise.allSettled([1, 2, 3].map(() => upload(worker)));
  expect(together.filter(({ status }) => status === 'fulfilled')).toHaveLength(2);
  server.clock.set('2027-03-10T23:59:00+08:00');
  await refused(upload(worker), 429, 'upload_quota');
  await worker.photo();
  await upload(head);
  server.clock.set('2027-03-11T00:00:00+08:00');
  await upload(worker);
});
