import { type Directory, memberName } from '@safety/domain/organisations/directory';
import { personOrCrewName } from '@safety/domain/shifts/duty';

import { type Handover, type Holding, REVIEW_SOON } from '../obligations/kind';
import { fromJson, toJson } from '../platform/db/json';
import type { Database } from '../platform/db/tables';
import { insert, update, type Write } from '../platform/db/writes';
import { emit } from '../platform/events';
import type { Author } from '../platform/http/caller';
import { answerableCrewId } from './holders';
import { roundsOwed } from './issue';
import { outstanding } from './queries';
import { versionWrites } from './templates';
import {
  aboutTask,
  audiencesOf,
  fieldsOf,
  missedBy,
  type TaskRow,
  type TemplateRow,
} from './views';

/** If the round is already overdue, the miss stays where it is. */
function reassignment(
  directory: Directory,
  author: Author,
  task: TaskRow,
  assigneeId: string,
  quiet: boolean,
): { set: Partial<TaskRow>; event: Write } {
  const formerAssigneeId = task.assigneeId;
  const crewId = answerableCrewId(directory, task);
  const missedById = missedBy({ ...task, crewId }, author.now);
  const detail = {
    assigneeId,
    formerAssigneeId,
    missedById,
    missedBy: personOrCrewName(directory, missedById),
    before: { assignee: personOrCrewName(directory, formerAssigneeId ?? crewId) },
    after: { assignee: memberName(directory, assigneeId) },
  };
  const formerAssigneeIds = toJson(
    [...fromJson(task.formerAssigneeIds), formerAssigneeId ?? crewId ?? []].flat(),
  );
  return {
    set: {
      assignTo: 'person',
      assigneeId,
      crewId: null,
      formerAssigneeIds,
      missedById,
      reviewAt: REVIEW_SOON,
    },
    event: emit('task.reassign', {
      author,
      ...aboutTask(task),
      detail,
      seenBy: audiencesOf([formerAssigneeId, assigneeId], [crewId]),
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

function passTemplateOn(was: TemplateRow, { author, before, successor }: Handover): Write[] {
  const assigneeId = successor.userId;
  // Periods that have begun were the leaver's, even if no sweep has seen them.
  const { rounds, nextPeriod } = roundsOwed(before, was, author.now);
  return [
    ...versionWrites(before, author, was, {
      ...was,
      assigneeId,
      definition: toJson({ ...fieldsOf(was), assigneeId }),
      nextPeriod,
      version: was.version + 1,
    }),
    ...rounds.flatMap((round) => {
      const { set, event } = reassignment(before, author, round, assigneeId, true);
      return [insert('tasks', { ...round, ...set }), event];
    }),
  ];
}

export function roundHoldings(db: Database): Holding[] {
  const templates: Holding<TemplateRow> = {
    name: 'templates',
    label: { zh: '巡检模板', en: 'Inspection templates' },
    heldBy: (orgId, assigneeId) =>
      db
        .selectFrom('taskTemplates')
        .selectAll()
        .where((eb) => eb.and({ assigneeId, orgId }))
        .execute(),
    isCounted: ({ archivedAt }) => archivedAt === null,
    passOn: (template, handover) => ({
      writes: passTemplateOn(template, handover),
      objections: [],
    }),
  };
  const rounds: Holding<TaskRow> = {
    name: 'rounds',
    label: { zh: '未完成的巡检', en: 'Unfinished rounds' },
    heldBy: (orgId, assigneeId) =>
      db
        .selectFrom('tasks')
        .selectAll()
        .where((eb) => eb.and({ assigneeId, orgId }))
        .where(outstanding)
        .execute(),
    passOn: (task, { author, before, successor }) => ({
      writes: reassignRound(before, author, task, successor.userId, { quiet: true }).writes,
      objections: [],
    }),
  };
  // Templates are read first: a round issued after that makes its template's update lose the race.
  return [templates, rounds];
}
