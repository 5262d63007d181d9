import { type ExportRequest, noRoundsInMonth } from '@safety/domain/audit/paper-api';
import { found } from '@safety/domain/common/refusal';
import { partsOfTaskId } from '@safety/domain/inspections/model';

import { loadTemplate, openableTasks } from '../../inspections/queries';
import { loadTeam } from '../../inspections/teams/queries';
import { aboutTask } from '../../inspections/views';
import type { Database } from '../../platform/db/tables';
import type { Audited } from '../../platform/events';
import type { Caller } from '../../platform/http/caller';
import { roundsInMonth } from './month-rounds';

/** What a paper about rounds is about. Refuses one that the caller may not see. */
export async function roundSubject(
  db: Database,
  caller: Caller,
  request: Extract<ExportRequest, { kind: 'round' | 'month' | 'team' }>,
): Promise<Pick<Audited, 'subject' | 'departmentId' | 'areaId'> & { tag: string }> {
  if (request.kind === 'team') {
    const { title, dueDate } = await loadTeam(db, caller, request.teamId);
    return { tag: dueDate, subject: title };
  }
  if (request.kind === 'round') {
    const round = openableTasks(db, caller).selectAll().where('id', '=', request.taskId);
    const { subject, departmentId, areaId } = aboutTask(found(await round.executeTakeFirst()));
    return { tag: partsOfTaskId(request.taskId).key, subject, departmentId, areaId };
  }
  await loadTemplate(db, caller.orgId, request.templateId);
  const round = await roundsInMonth(db, caller, request).selectAll().limit(1).executeTakeFirst();
  if (!round) throw noRoundsInMonth();
  const { title, departmentId, areaId } = round;
  return { tag: request.month, subject: `${title} ${request.month}`, departmentId, areaId };
}
