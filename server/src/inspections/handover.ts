import { type Directory, memberName } from '@safety/domain/organisations/directory';

import { auditEvent } from '../audit/events';
import type { Database } from '../platform/db/tables';
import { update, type Write } from '../platform/db/writes';
import type { Author } from '../platform/http/caller';
import { versionWrites } from './templates';
import { aboutTask, fieldsOf, type TaskRow } from './views';

export function reassignRound(
  directory: Directory,
  author: Author,
  task: TaskRow,
  assigneeId: string,
): Write[] {
  const detail = {
    assigneeId,
    formerAssigneeId: task.assigneeId,
    before: { assignee: memberName(directory, task.assigneeId) },
    after: { assignee: memberName(directory, assigneeId) },
  };
  const formerAssigneeIds = JSON.stringify([
    ...JSON.parse(task.formerAssigneeIds),
    task.assigneeId,
  ]);
  return [
    update(
      'tasks',
      { id: task.id, assigneeId: task.assigneeId, completedAt: null },
      { assigneeId, formerAssigneeIds },
    ),
    auditEvent(author, { ...aboutTask(task), action: 'reassign', detail }),
  ];
}

/** Gives one person's templates and unfinished rounds to another, whom the caller has checked. */
export async function handOverInspections(
  db: Database,
  directory: Directory,
  author: Author,
  { from, to }: { from: string; to: string },
): Promise<Write[]> {
  const theirs = { assigneeId: from, orgId: author.orgId };
  // Read first: a round issued after this makes the template's update lose its race.
  const templates = await db
    .selectFrom('taskTemplates')
    .selectAll()
    .where((eb) => eb.and(theirs))
    .execute();
  const unfinished = await db
    .selectFrom('tasks')
    .selectAll()
    .where((eb) => eb.and(theirs))
    .where('completedAt', 'is', null)
    .execute();
  return [
    ...templates.flatMap((was) =>
      versionWrites(directory, author, was, {
        ...was,
        assigneeId: to,
        definition: JSON.stringify({ ...fieldsOf(was), assigneeId: to }),
        version: was.version + 1,
      }),
    ),
    ...unfinished.flatMap((task) => reassignRound(directory, author, task, to)),
  ];
}
