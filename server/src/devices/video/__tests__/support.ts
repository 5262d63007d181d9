import type { Plant } from '../../../__tests__/support/plant';
import type { TestServer } from '../../../__tests__/support/server';
import { system } from '../../../audit/events';
import { grantCameraNetworks } from '../networks';

/** Leaves loopback as the only place where this plant's cameras can be. */
export async function allowLoopback({ services }: TestServer, { orgId }: Pick<Plant, 'orgId'>) {
  const author = system(orgId, services.clock());
  await services.commit(await grantCameraNetworks(services, author, ['127.0.0.1']));
}
