import { type Directory, memberName } from '@safety/domain/organisations/directory';

import { fromJson, toJson } from '../platform/db/json';
import type { Database } from '../platform/db/tables';
import { insert, update, type Write } from '../platform/db/writes';
import { emit } from '../platform/events';
import type { Author } from '../platform/http/caller';
import { roundsOwed } from './sweep';
import { versionWrites } from './templates';
import { aboutTask, fieldsOf, missedBy, type TaskRow, type TemplateRow } from './views';

/** If the round is already overdue, the miss stays where it is. */
function reassignment(
  directory: Directory,
  author: Author,
  task: TaskRow,
  assigneeId: string,
  quiet: boolean,
): { set: Partial<TaskRow>; event: Write } {
  const formerAssigneeId = task.assigneeId;
  const missedById = missedBy(task, author.now);
  const detail = {
    assigneeId,
    formerAssigneeId,
    missedById,
    missedBy: memberName(directory, missedById),
    before: { assignee: memberName(directory, formerAssigneeId) },
    after: { assignee: memberName(directory, assigneeId) },
  };
  const formerAssigneeIds = toJson([...fromJson(task.formerAssigneeIds), formerAssigneeId]);
  return {
    set: { assigneeId, formerAssigneeIds, missedById },
    event: emit('task.reassign', {
      author,
      ...aboutTask(task),
      detail,
      seenBy: [`user:${formerAssigneeId}`, `user:${assigneeId}`],
      directory,
      was: task,
      assigneeId,
      quiet,
    }),
  };
}

export function reassignRound(
  directory: Directory,
  author: Author,
  task: TaskRow,
  to: string,
  { quiet = false } = {},
): { writes: Write[]; reassigned: TaskRow } {
  const { id, state, assigneeId } = task;
  const { set, event } = reassignment(directory, author, task, to, quiet);
  return {
    writes: [update('tasks', { id, state, assigneeId }, set), event],
    reassigned: { ...task, ...set },
  };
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
  const pass = (task: TaskRow): Write[] =>
    reassignRound(directory, author, task, to, { quiet: true }).writes;
  const passTemplate = (was: TemplateRow): Write[] => {
    // Periods that have begun were the leaver's, even if no sweep has seen them.
    const { rounds, nextPeriod } = roundsOwed(directory, was, author.now);
    return [
      ...versionWrites(directory, author, was, {
        ...was,
        assigneeId: to,
        definition: toJson({ ...fieldsOf(was), assigneeId: to }),
        nextPeriod,
        version: was.version + 1,
      }),
      ...rounds.flatMap((round) => {
        const { set, event } = reassignment(directory, author, round, to, true);
        return [insert('tasks', { ...round, ...set }), event];
      }),
    ];
  };
  return [...templates.flatMap(passTemplate), ...unfinished.flatMap(pass)];
}
