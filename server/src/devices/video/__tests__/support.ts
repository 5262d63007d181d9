import { once } from 'node:events';
import { createServer, get } from 'node:http';

import type { Plant } from '../../../__tests__/support/plant';
import type { TestServer } from '../../../__tests__/support/server';
import { system } from '../../../audit/author';
import { replaceGrant } from '../../../organisations/grants';
import { startCamera } from '../../../simulator/camera';

/** Leaves loopback as the only place where this plant's cameras can be. */
export async function allowLoopback({ services }: TestServer, { orgId }: Pick<Plant, 'orgId'>) {
  const author = system(orgId, services.clock());
  const { writes } = await replaceGrant(services.db, author, 'cameraNetworks', ['127.0.0.1']);
  await services.commit(writes);
}

/** The simulated camera behind a password, which can be changed. It counts the wrong ones. */
export async function startLockedCamera(password: string) {
  const inner = await startCamera();
  const lock = createServer((request, response) => {
    const { authorization, host } = request.headers;
    if (request.url === '/') return response.end('<html>Sign in</html>');
    if (authorization !== `Basic ${btoa(`admin:${camera.password}`)}`) {
      if (authorization) camera.wrongPasswords++;
      return response.writeHead(401, { 'www-authenticate': 'Basic realm="cam"' }).end();
    }
    if (host !== camera.host) return response.writeHead(404).end();
    const video = get(inner.url, (frames) => frames.pipe(response));
    video.on('error', () => response.destroy());
    response.on('close', () => video.destroy());
  });
  await once(lock.listen(0, '127.0.0.1'), 'listening');
  const camera = {
    host: `127.0.0.1:${lock.address().port}`,
    password,
    wrongPasswords: 0,
    urlWith: (given: string) => `http://admin:${given}@${camera.host}/video`,
    stop() {
      lock.close().closeAllConnections();
      return inner.stop();
    },
  };
  return camera;
}
