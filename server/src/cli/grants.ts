import { chatHosts } from '@safety/domain/alerts/group-api';
import { parseInput } from '@safety/domain/common/validation';
import { cameraNetworks } from '@safety/domain/devices/video/api';

import { system } from '../audit/author';
import { type Grant, grantedTo, replaceGrant } from '../organisations/grants';
import { SetupError } from '../platform/settings';
import { withServices } from './task';

/** What each grant's list is called in the answer, and its rules. */
const LISTS: Record<Grant, { key: string; parse(list: string[]): string[] }> = {
  cameraNetworks: {
    key: 'networks',
    parse: (networks) => parseInput(cameraNetworks, { networks }).networks,
  },
  chatHosts: { key: 'hosts', parse: (hosts) => parseInput(chatHosts, { hosts }).hosts },
};

export async function changeGrant(
  grant: Grant,
  orgId: string | undefined,
  { add = [], remove = [] }: { add?: string[]; remove?: string[] },
): Promise<void> {
  const { key, parse } = LISTS[grant];
  const changing = add.length + remove.length > 0;
  if (changing && !orgId)
    throw new SetupError('Name an organisation. Run this alone to list them.');
  const answer = await withServices(async ({ db, clock, commit }) => {
    if (!orgId) {
      const all = await db.selectFrom('organisations').select(['id', 'name']).execute();
      return Promise.all(
        all.map(async ({ id, name }) => ({
          orgId: id,
          name,
          [key]: await grantedTo(db, id, grant),
        })),
      );
    }
    const held = await grantedTo(db, orgId, grant);
    if (!changing) return { [key]: held };
    const unknown = remove.find((each) => !held.includes(each));
    if (unknown) throw new SetupError(`${unknown} is not among its ${key}: ${held.join(', ')}`);
    const wanted = parse([...held.filter((each) => !remove.includes(each)), ...add]);
    const { writes, granted } = await replaceGrant(db, system(orgId, clock()), grant, wanted);
    await commit(writes);
    return { [key]: granted };
  });
  console.log(JSON.stringify(answer));
}
