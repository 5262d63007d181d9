import { videoApi as api } from '@safety/domain/devices/video/api';

import { type AccessCase, HEADS, OVERSEERS } from '../../../__tests__/support/access';
import { addDevice } from '../../__tests__/support';

const triedElsewhere = 'It needs a camera: see live-view.test.ts.';

export const cases: AccessCase[] = [
  {
    endpoint: api.watch,
    allowed: [...OVERSEERS, 'head'],
    request: async ({ server, plant }) => ({ params: (await addDevice(server, plant)).params }),
    triedElsewhere,
  },
  {
    endpoint: api.renew,
    allowed: [...OVERSEERS, ...HEADS],
    request: () => ({ body: { streamUrl: '' } }),
    triedElsewhere,
  },
  { endpoint: api.file, open: 'The signed link names a session, which is checked for each file.' },
  {
    endpoint: api.relayed,
    open: 'Only server processes can sign its pass, and none hands one out.',
  },
  { endpoint: api.test, allowed: ['admin'], request: () => ({ body: {} }), triedElsewhere },
  ...[api.networks, api.setNetworks].map((endpoint) => ({
    endpoint,
    allowed: ['operator'],
    request: ({ plant }) => ({
      params: { id: plant.orgId },
      body: 'body' in endpoint ? { networks: ['127.0.0.1'] } : undefined,
    }),
  })),
];
