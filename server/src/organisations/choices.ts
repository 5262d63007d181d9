import {
  type Directory,
  type Member,
  type Named,
  presentMember,
} from '@safety/domain/organisations/directory';
import { unknownChoice } from '@safety/domain/organisations/refusals';

/** The department, area or job type that an input names, if it is still in use. */
export function chosen<T extends Named>(
  from: ReadonlyMap<string, T>,
  id: string,
  field: string,
): T {
  const item = from.get(id);
  if (!item || item.archived) throw unknownChoice(field);
  return item;
}

export function chosenMember(directory: Directory, id: string, field: string, now: number): Member {
  const member = presentMember(directory, id, now);
  if (!member) throw unknownChoice(field);
  return member;
}
