import { randomUUID } from 'node:crypto';

import * as refuse from '@safety/domain/hazards/follow-up-refusals';
import { acceptorsOf } from '@safety/domain/hazards/moves';

import { changesBetween } from '../audit/changes';
import { chosen } from '../organisations/choices';
import { insert, type Write } from '../platform/db/writes';
import type { Effect, MoveInput } from './apply-move';
import { factsOf, type HazardRow } from './views';

type Correction = MoveInput<'correct'>;

/** The department follows a new area, unless the correction names one. */
function correctedPlace({
  caller: { directory },
  hazard,
  body,
}: Correction): Pick<HazardRow, 'areaId' | 'area' | 'departmentId'> {
  const { areaId = body.area ? null : hazard.areaId } = body;
  const area =
    areaId && areaId !== hazard.areaId ? chosen(directory.areas, areaId, 'areaId') : null;
  const departmentId = body.departmentId ?? area?.departmentId ?? hazard.departmentId;
  if (departmentId && departmentId !== hazard.departmentId) {
    chosen(directory.departments, departmentId, 'departmentId');
  }
  const typed = areaId === null ? body.area : null;
  return { areaId, area: area?.name ?? (typed || hazard.area), departmentId };
}

async function leavePlace({ platform, caller, hazard }: Correction): Promise<Write> {
  const { id: hazardId, orgId, departmentId, areaId, category } = hazard;
  const { lastLeftAt } = await platform.db
    .selectFrom('formerPlaces')
    .select(({ fn }) => fn.max<number | null>('leftAt').as('lastLeftAt'))
    .where('hazardId', '=', hazardId)
    .executeTakeFirstOrThrow();
  const enteredAt = lastLeftAt ?? hazard.createdAt;
  // Stays must not overlap, even after the clock has gone back.
  const stay = { enteredAt, leftAt: Math.max(caller.now, enteredAt) };
  const place = { departmentId, areaId, category };
  return insert('formerPlaces', { id: randomUUID(), orgId, hazardId, ...place, ...stay });
}

export async function correctionEffect(input: Correction): Promise<Effect> {
  const { caller, hazard, body } = input;
  const { title = hazard.title, category = hazard.category, reason } = body;
  const documentNumber = hazard.documentNumber && (body.documentNumber ?? hazard.documentNumber);
  const set = { title, category, documentNumber, ...correctedPlace(input) };
  const changed = changesBetween(hazard, set)?.after;
  if (!changed) throw refuse.nothingCorrected();
  const acceptors = acceptorsOf(caller.directory, factsOf({ ...hazard, ...set }), caller.now);
  if ('departmentId' in changed && acceptors.length === 0) throw refuse.nobodyToAcceptThere();
  const isRefiled = ['departmentId', 'areaId', 'category'].some((column) => column in changed);
  return { set, detail: { reason }, writes: isRefiled ? [await leavePlace(input)] : [] };
}
