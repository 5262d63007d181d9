import { once } from 'node:events';
import { connect } from 'node:http2';
import { json } from 'node:stream/consumers';

import { expect, onTestFinished, test } from 'vitest';

import { apiClient } from '../client/api-client';
import { refused } from './support/expectations';
import { startNginx } from './support/nginx';
import { createPlant } from './support/plant';
import { startServer } from './support/server';

test('the shipped nginx site serves TLS and HTTP/2, and holds back no alert or upload', async (context) => {
  const env = { PUBLIC_URL: 'https://safety.example.com', TRUST_PROXY: '127.0.0.1' };
  const server = await startServer({ env });
  onTestFinished(server.close);
  const plant = await createPlant(server);
  const nginx = await startNginx(context, [server.url]);

  const moved = await fetch(`${nginx.redirectingUrl}/hazards?mine=1`, { redirect: 'manual' });
  expect(moved.headers.get('location')).toBe('https://127.0.0.1/hazards?mine=1');

  const session = connect(nginx.secureUrl, {
    ca: nginx.certificate,
    servername: 'safety.example.com',
  });
  onTestFinished(() => session.destroy());
  const authorization = `Bearer ${plant.head.tokens.token}`;
  const get = (path) => session.request({ ':path': path, authorization });

  const me = get('/api/me');
  const [headers] = await once(me, 'response');
  expect(headers['strict-transport-security']).toContain('max-age');
  expect(await json(me)).toMatchObject({ name: 'Hugh Head' });

  let streamed = '';
  get('/api/inbox/stream').on('data', (bytes) => (streamed += bytes));
  const { number } = await plant.hazard();
  await expect.poll(() => streamed).toContain(number);

  const tooLarge = apiClient(nginx.url, plant.worker.tokens).upload(
    'video',
    Buffer.alloc(51 * 2 ** 20),
    { takenAt: '2027-03-10T01:00:00Z', watermarkText: 'Now' },
  );
  await refused(tooLarge, 413, 'file_too_large');
});
