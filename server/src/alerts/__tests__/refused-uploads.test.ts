import { HOUR } from '@safety/domain/common/time';
import { evidenceApi } from '@safety/domain/evidence/api';
import { expect, onTestFinished, test } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { photoBytes, uploadForm } from '../../__tests__/support/media';
import { createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { verifyRecord } from '../../records/verify/record';
import { startSmsReceiver } from './support/sms-receiver';

test('a photo that a full disk refuses alerts the head and the safety officers, once', async () => {
  const sms = await startSmsReceiver();
  const server = await startServer({
    env: { ...sms.env, DISK_FLOOR_MB: '1e12', LOG_LEVEL: 'silent' },
  });
  onTestFinished(() => server.close().then(sms.close));
  const plant = await createPlant(server);
  const photo = await photoBytes();
  const another = Buffer.concat([photo, Buffer.from('another')]);
  async function textedAfter(file) {
    await refused(plant.worker.call(evidenceApi.upload, uploadForm(file)), 507, 'storage_full');
    await server.sweep();
    const texts = sms.messages.splice(0).filter(({ template }) => template === 'upload_refused');
    for (const { text } of texts) expect(text).toContain(plant.worker.name);
    return texts.map(({ to }) => to).sort();
  }

  const both = [plant.head, plant.officer].map(({ phone }) => `+86${phone}`).sort();
  expect(await textedAfter(photo)).toEqual(both);
  expect(await textedAfter(another)).toEqual([]);
  server.clock.advance(HOUR);
  expect(await textedAfter(photo)).toEqual([]);
  expect(await textedAfter(another)).toEqual(both);
  expect(await verifyRecord(server.services, plant.orgId)).toMatchObject({ finding: null });
});
