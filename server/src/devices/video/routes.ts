import { found } from '@safety/domain/common/refusal';
import { videoApi } from '@safety/domain/devices/video/api';
import { tooManyTests } from '@safety/domain/devices/video/refusals';
import type { FastifyRequest } from 'fastify';

import type { Services } from '../../organisations/directories';
import { grantedTo, replaceGrant } from '../../organisations/grants';
import { updateAll } from '../../platform/db/writes';
import { decide, respond, type Route } from '../../platform/http/routes';
import { loadDevice } from '../queries';
import { cameraOf, unlessPasswordRefused } from './camera';
import { takePicture } from './capture';
import { fileForPeer } from './holder';
import { deviceBehind, linkPath, PLAYLIST, renewLink, STILL } from './links';
import type { Relays } from './relays';
import { latestStill, STILL_SIDE } from './stills';

const MOST_TESTS_AT_ONCE = 4;

/** A phone's player starts further behind the live edge than a browser's. */
function segmentsToStart({ headers }: FastifyRequest): number {
  return headers['user-agent']?.startsWith('Mozilla') ? 3 : 4;
}

export function videoRoutes(services: Services, relays: Relays, stopping: AbortSignal): Route[] {
  const { db, keys } = services;
  let testsUnderWay = 0;

  return [
    respond(videoApi.watch, async ({ caller, params, request }) => {
      const device = await loadDevice(db, caller, params.id);
      await relays.playlist(unlessPasswordRefused(device), segmentsToStart(request));
      return { streamUrl: linkPath(keys, caller, device.id)(PLAYLIST) };
    }),

    respond(videoApi.renew, async ({ caller, body }) => {
      await renewLink(services, caller, body.streamUrl);
      return {};
    }),

    respond(videoApi.file, async ({ params: { link, file }, now, request, reply }) => {
      const device = await deviceBehind(services, link, now);
      if (file === PLAYLIST) {
        const playlist = await relays.playlist(
          unlessPasswordRefused(device),
          segmentsToStart(request),
        );
        return reply.type(videoApi.file.produces).send(playlist);
      }
      if (file === STILL) {
        const still = found(await latestStill(services, device.id)).picture;
        return reply.type('image/jpeg').header('cache-control', 'private, max-age=60').send(still);
      }
      const segment = found(await relays.segment(device, file));
      return reply.type('video/mp4').send(segment);
    }),

    respond(videoApi.relayed, async ({ params: { pass, file }, reply }) =>
      reply.send(found(await fileForPeer(services, pass, file))),
    ),

    respond(videoApi.test, async ({ caller, body: { cameraUrl = '', deviceId } }) => {
      const saved = deviceId && !cameraUrl ? await loadDevice(db, caller, deviceId) : null;
      const camera = saved ? cameraOf(keys, saved) : { orgId: caller.orgId, url: cameraUrl };
      if (testsUnderWay >= MOST_TESTS_AT_ONCE) throw tooManyTests();
      testsUnderWay++;
      try {
        const picture = await takePicture(services, camera, { side: STILL_SIDE, signal: stopping });
        // It has been mended at the camera's end, so its next still need not wait.
        if (saved?.passwordRefusedAt) {
          await services.commit([
            updateAll('devices', { id: saved.id, version: saved.version }, { runAt: caller.now }),
          ]);
        }
        return { picture: `data:image/jpeg;base64,${picture.toString('base64')}` };
      } finally {
        testsUnderWay--;
      }
    }),

    respond(videoApi.networks, async ({ params }) => ({
      networks: await grantedTo(db, params.id, 'cameraNetworks'),
    })),

    decide(videoApi.setNetworks, async ({ caller: { userId }, params, body, now }) => {
      const name = (await services.directoryOf(params.id)).members.get(userId)?.name ?? null;
      const author = { orgId: params.id, now, userId, name };
      const { writes, granted } = await replaceGrant(db, author, 'cameraNetworks', body.networks);
      return { writes, answer: { networks: granted } };
    }),
  ];
}
