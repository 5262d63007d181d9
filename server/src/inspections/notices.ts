import type { AlertEvent } from '@safety/domain/alerts/routing';
import { verbatim } from '@safety/domain/common/language';
import type { Directory } from '@safety/domain/organisations/directory';

import { queueAlerts } from '../alerts/queue';
import { withdraw } from '../alerts/withdrawal';
import type { Write } from '../platform/db/writes';
import type { Author } from '../platform/http/caller';
import type { TaskRow } from './views';

const CALLS_TO_WALK = ['round_overdue', 'round_taken_over'] as const;

export function roundAlerts(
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

/** For a round that has now been walked, given as it was. */
export function withdrawRoundAlerts({ orgId, id, state }: TaskRow): Write[] {
  return state === 'overdue' ? withdraw({ orgId, subjectId: id, event: CALLS_TO_WALK }) : [];
}

/** Tells the previous inspector that an overdue round was reassigned, and alerts the new one. */
export function reassignmentAlerts(
  directory: Directory,
  author: Author,
  was: TaskRow,
  assigneeId: string,
): Write[] {
  if (was.state !== 'overdue') return [];
  const about = { orgId: was.orgId, subjectId: was.id };
  return [
    ...withdraw({ ...about, event: CALLS_TO_WALK, userId: was.assigneeId }),
    ...withdraw({ ...about, event: CALLS_TO_WALK, standsInFor: was.assigneeId }),
    ...withdraw({ ...about, event: ['round_passed_on'], userId: assigneeId }),
    ...roundAlerts(directory, author, was, 'round_passed_on', assigneeId),
    ...roundAlerts(directory, author, { ...was, assigneeId }, 'round_taken_over'),
  ];
}
