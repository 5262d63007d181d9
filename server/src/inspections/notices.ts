import type { AlertEvent } from '@safety/domain/alerts/routing';
import { verbatim } from '@safety/domain/common/language';
import { roundName } from '@safety/domain/inspections/model';
import { WITHIN_A_DAY } from '@safety/domain/inspections/schedule-fields';
import type { Directory } from '@safety/domain/organisations/directory';

import { queueAlerts } from '../alerts/queue';
import { withdraw } from '../alerts/withdrawal';
import { fromJson } from '../platform/db/json';
import type { Write } from '../platform/db/writes';
import { on, type Payloads } from '../platform/events';
import type { Author } from '../platform/http/caller';
import { answerablePeople, holdersOfRow } from './holders';
import type { TaskRow } from './views';

declare module '../platform/events' {
  interface Events {
    /** `superseded` if a later round of the same template is overdue too. */
    'task.overdue': { directory: Directory; task: TaskRow; superseded: boolean };
    /** `quiet` for a hand-over, which alerts nobody. */
    'task.reassign': { directory: Directory; was: TaskRow; assigneeId: string; quiet: boolean };
    'task.complete': { was: TaskRow };
    'task.waive': { was: TaskRow };
    'task.due_soon': { author: Author; directory: Directory; task: TaskRow };
  }
}

const CALLS_TO_WALK = [
  'round_due_soon',
  'round_assigned',
  'round_overdue',
  'round_taken_over',
] as const;

function roundAlerts(
  directory: Directory,
  { userId, now }: Author,
  task: TaskRow,
  event: AlertEvent,
  except?: string,
): Write[] {
  const inspector =
    event === 'round_due_soon'
      ? holdersOfRow(directory, task)
      : answerablePeople(directory, task, now);
  return queueAlerts(
    directory,
    {
      event,
      subject: { kind: 'task', id: task.id, path: `/tasks/${task.id}` },
      departmentId: task.departmentId,
      areaId: task.areaId,
      urgent: false,
      level: null,
      number: null,
      place: task.area,
      title: verbatim(WITHIN_A_DAY.includes(task.recurrence) ? roundName(task) : task.title),
      parties: { inspector },
      causedBy: userId ?? undefined,
      except,
    },
    now,
  );
}

/** Tells whoever held a round that it was reassigned, and alerts the new inspector. */
function reassignmentAlerts(event: Payloads['task.reassign']): Write[] {
  const { author, directory, was, assigneeId, quiet } = event;
  if (quiet) return [];
  const about = { orgId: was.orgId, subjectId: was.id };
  const former = holdersOfRow(directory, was);
  const is = { ...was, assignTo: 'person', assigneeId, crewId: null } as const;
  const call = was.state === 'overdue' ? 'round_taken_over' : 'round_assigned';
  return [
    ...former.flatMap((userId) => [
      ...withdraw({ ...about, event: CALLS_TO_WALK, userId }),
      ...withdraw({ ...about, event: CALLS_TO_WALK, standsInFor: userId }),
    ]),
    ...withdraw({ ...about, event: ['round_passed_on'], userId: assigneeId }),
    ...roundAlerts(directory, author, was, 'round_passed_on', assigneeId),
    ...roundAlerts(directory, author, is, call),
  ];
}

/** Most rounds are walked before anyone is alerted, and those need no look at the alerts. */
function mayHaveAlerted({ state, remindAt, formerAssigneeIds }: TaskRow, now: number): boolean {
  return (
    state === 'overdue' || (remindAt ?? Infinity) <= now || fromJson(formerAssigneeIds).length > 0
  );
}

export const roundListeners = [
  on(['task.overdue'], ({ author, directory, task, superseded }) =>
    // After downtime, one message a template says all that there is to do.
    superseded ? [] : roundAlerts(directory, author, task, 'round_overdue'),
  ),
  on(['task.reassign'], reassignmentAlerts),
  on(['task.due_soon'], ({ author, directory, task }) =>
    roundAlerts(directory, author, task, 'round_due_soon'),
  ),
  on(['task.complete', 'task.waive'], ({ author, was }) =>
    mayHaveAlerted(was, author.now)
      ? withdraw({ orgId: was.orgId, subjectId: was.id, event: CALLS_TO_WALK })
      : [],
  ),
];
