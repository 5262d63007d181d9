import type { AlertEvent } from '@safety/domain/alerts/routing';
import { verbatim } from '@safety/domain/common/language';
import type { Directory } from '@safety/domain/organisations/directory';

import { queueAlerts } from '../alerts/queue';
import { withdraw } from '../alerts/withdrawal';
import type { Write } from '../platform/db/writes';
import { on, type Payloads } from '../platform/events';
import type { Author } from '../platform/http/caller';
import type { TaskRow } from './views';

declare module '../platform/events' {
  interface Events {
    /** `superseded` if a later round of the same template is overdue too. */
    'task.overdue': { directory: Directory; task: TaskRow; superseded: boolean };
    /** `quiet` for a hand-over, which alerts nobody. */
    'task.reassign': { directory: Directory; was: TaskRow; assigneeId: string; quiet: boolean };
    'task.complete': { was: TaskRow };
  }
}

const CALLS_TO_WALK = ['round_overdue', 'round_taken_over'] as const;

function roundAlerts(
  directory: Directory,
  { userId, now }: Author,
  task: TaskRow,
  event: AlertEvent,
  except?: string,
): Write[] {
  return queueAlerts(
    directory,
    {
      event,
      subject: { kind: 'task', id: task.id, path: `/tasks/${task.id}` },
      departmentId: task.departmentId,
      urgent: false,
      level: null,
      number: null,
      place: task.area,
      title: verbatim(task.title),
      parties: { inspector: [task.assigneeId] },
      causedBy: userId ?? undefined,
      except,
    },
    now,
  );
}

/** Tells the previous inspector that an overdue round was reassigned, and alerts the new one. */
function reassignmentAlerts(event: Payloads['task.reassign']): Write[] {
  const { author, directory, was, assigneeId, quiet } = event;
  if (quiet || was.state !== 'overdue') return [];
  const about = { orgId: was.orgId, subjectId: was.id };
  return [
    ...withdraw({ ...about, event: CALLS_TO_WALK, userId: was.assigneeId }),
    ...withdraw({ ...about, event: CALLS_TO_WALK, standsInFor: was.assigneeId }),
    ...withdraw({ ...about, event: ['round_passed_on'], userId: assigneeId }),
    ...roundAlerts(directory, author, was, 'round_passed_on', assigneeId),
    ...roundAlerts(directory, author, { ...was, assigneeId }, 'round_taken_over'),
  ];
}

export const roundListeners = [
  on(['task.overdue'], ({ author, directory, task, superseded }) =>
    // After downtime, one message a template says all that there is to do.
    superseded ? [] : roundAlerts(directory, author, task, 'round_overdue'),
  ),
  on(['task.reassign'], reassignmentAlerts),
  on(['task.complete'], ({ was: { orgId, id, state } }) =>
    state === 'overdue' ? withdraw({ orgId, subjectId: id, event: CALLS_TO_WALK }) : [],
  ),
];
