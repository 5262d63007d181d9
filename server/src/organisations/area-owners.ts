import {
  type Area,
  type Directory,
  type Member,
  memberName,
} from '@safety/domain/organisations/directory';

import { toJson } from '../platform/db/json';
import { updateAll, type Write } from '../platform/db/writes';
import { emit } from '../platform/events';
import type { Author } from '../platform/http/caller';

export function areasOwnedBy(directory: Directory, userId: string): Area[] {
  return [...directory.areas.values()].filter(({ id }) => directory.areaOwners[id] === userId);
}

export function withOwner(
  directory: Directory,
  areas: Area[],
  owner: Member | undefined,
): Directory {
  const areaOwners = { ...directory.areaOwners };
  for (const { id } of areas) {
    if (owner) areaOwners[id] = owner.userId;
    else delete areaOwners[id];
  }
  return { ...directory, areaOwners };
}

/** Gives the areas to an owner, or to nobody. The caller guards the directory. */
export function areaOwnerWrites(
  author: Author,
  directory: Directory,
  areas: Area[],
  owner: Member | undefined,
): Write[] {
  const changed = areas.filter(({ id }) => directory.areaOwners[id] !== owner?.userId);
  if (changed.length === 0) return [];
  const areaOwners = toJson(withOwner(directory, changed, owner).areaOwners);
  return [
    updateAll('organisations', { id: author.orgId }, { areaOwners }),
    ...changed.map(({ id, name, departmentId }) =>
      emit('routing.set_owner', {
        author,
        entityId: id,
        subject: name,
        departmentId,
        areaId: id,
        detail: {
          before: { areaOwner: memberName(directory, directory.areaOwners[id] ?? null) },
          after: { areaOwner: owner?.name ?? null },
        },
      }),
    ),
  ];
}
