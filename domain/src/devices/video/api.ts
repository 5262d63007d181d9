import { z } from 'zod';

import { endpoint } from '../../common/endpoint';
import { id, network, nothing, text } from '../../common/fields';
import { MINUTE } from '../../common/time';

/** How long a stream or still link works unless it is renewed. */
export const LINK_LIFETIME = 5 * MINUTE;

export const cameraNetworks = z.object({ networks: z.array(network).max(100) });

export const videoApi = {
  watch: endpoint({
    method: 'POST',
    path: '/devices/:id/watch',
    summary: "Start a camera's relay, wait for its picture, and get a fresh stream link",
    access: 'records.read',
    body: nothing,
    response: z.object({ streamUrl: z.string() }),
    unaudited: 'Watching changes no record.',
  }),
  renew: endpoint({
    method: 'POST',
    path: '/streams/renew',
    summary: 'Keep a stream link of your own working for another five minutes',
    access: 'records.read',
    body: z.object({ streamUrl: text(1000) }),
    response: nothing,
    unaudited: 'Watching changes no record.',
  }),
  file: endpoint({
    method: 'GET',
    path: '/streams/:link/:file',
    summary: "A camera's HLS playlist, segments and latest still, behind a signed link",
    access: 'public',
    produces: 'application/vnd.apple.mpegurl',
  }),
  relayed: endpoint({
    method: 'GET',
    path: '/relays/:pass/:file',
    summary: "A relay's files, for the other server processes, which sign the pass",
    access: 'public',
    produces: 'application/octet-stream',
  }),
  test: endpoint({
    method: 'POST',
    path: '/cameras/test',
    summary: 'Take one picture from a typed address, or else from the one saved on a device',
    access: 'device.manage',
    body: z.object({ cameraUrl: text(1000).optional(), deviceId: id.optional() }),
    response: z.object({ /** A JPEG as a data URL. */ picture: z.string() }),
    unaudited: 'Nothing is stored.',
  }),
  networks: endpoint({
    method: 'GET',
    path: '/organisations/:id/camera-networks',
    summary: "The networks that an organisation's cameras may be on",
    access: 'operator',
    response: cameraNetworks,
  }),
  setNetworks: endpoint({
    method: 'PUT',
    path: '/organisations/:id/camera-networks',
    summary: "Replace the networks that an organisation's cameras may be on",
    access: 'operator',
    body: cameraNetworks,
    response: cameraNetworks,
  }),
};
