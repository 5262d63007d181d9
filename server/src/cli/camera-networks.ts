import { parseInput } from '@safety/domain/common/validation';
import { cameraNetworks } from '@safety/domain/devices/video/api';

import { system } from '../audit/author';
import { cameraNetworksOf, grantCameraNetworks } from '../devices/video/networks';
import type { Database } from '../platform/db/tables';
import { SetupError } from '../platform/settings';
import { withServices } from './task';

async function listAll(db: Database): Promise<object[]> {
  const all = await db.selectFrom('organisations').select(['id', 'name']).execute();
  return Promise.all(
    all.map(async ({ id, name }) => ({
      orgId: id,
      name,
      networks: await cameraNetworksOf(db, id),
    })),
  );
}

export async function changeCameraNetworks(
  orgId: string | undefined,
  { add = [], remove = [] }: { add?: string[]; remove?: string[] },
): Promise<void> {
  const changing = add.length + remove.length > 0;
  if (changing && !orgId)
    throw new SetupError('Name an organisation. Run this alone to list them.');
  const answer = await withServices(async (services) => {
    const { db, clock, commit } = services;
    if (!orgId) return listAll(db);
    const held = await cameraNetworksOf(db, orgId);
    if (!changing) return { networks: held };
    const unknown = remove.find((network) => !held.includes(network));
    if (unknown) throw new SetupError(`${unknown} is not among its networks: ${held.join(', ')}`);
    const kept = held.filter((network) => !remove.includes(network));
    const { networks } = parseInput(cameraNetworks, { networks: [...kept, ...add] });
    return commit(await grantCameraNetworks(services, system(orgId, clock()), networks));
  });
  console.log(JSON.stringify(answer));
}
