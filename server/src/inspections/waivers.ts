import { formatInZone, toIso } from '@safety/domain/common/time';
import { personOrCrewName } from '@safety/domain/shifts/duty';

import { toJson } from '../platform/db/json';
import type { Database } from '../platform/db/tables';
import { update, type Write } from '../platform/db/writes';
import { emit } from '../platform/events';
import type { Caller } from '../platform/http/caller';
import { answerableCrewId } from './holders';
import { outstanding } from './queries';
import { aboutTask, type TaskRow } from './views';

export function waiveRound(
  caller: Caller,
  round: TaskRow,
  reason: string,
): { writes: Write[]; waived: TaskRow } {
  const { directory, userId, name, now } = caller;
  const { id, state, assigneeId, area } = round;
  const set = {
    state: 'waived',
    reviewAt: null,
    crewId: answerableCrewId(directory, round),
    waivedAt: now,
    waiver: toJson({ byId: userId, byName: name, at: toIso(now), reason }),
  } as const;
  const detail = {
    area,
    reason,
    assigneeId,
    assignee: personOrCrewName(directory, assigneeId ?? set.crewId),
    due: formatInZone(round.dueAt, directory.organisation.timeZone),
  };
  return {
    writes: [
      update('tasks', { id, state }, set),
      emit('task.waive', { author: caller, ...aboutTask(round), detail, was: round }),
    ],
    waived: { ...round, ...set },
  };
}

/** `unstored` are rounds that the same decision issues, before these writes. */
export async function waiveOutstanding(
  db: Database,
  caller: Caller,
  templateId: string,
  unstored: TaskRow[],
  reason: string,
): Promise<Write[]> {
  const stored = db.selectFrom('tasks').selectAll().where('templateId', '=', templateId);
  const rounds = [...(await stored.where(outstanding).orderBy('id').execute()), ...unstored];
  return rounds.flatMap((round) => waiveRound(caller, round, reason).writes);
}
