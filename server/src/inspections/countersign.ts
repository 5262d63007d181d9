import { verbatim } from '@safety/domain/common/language';
import { found, type Refusal } from '@safety/domain/common/refusal';
import { toIso } from '@safety/domain/common/time';
import { taskApi } from '@safety/domain/inspections/api';
import {
  countersignersOf,
  isAskedToCountersign,
  mayCountersign,
} from '@safety/domain/inspections/countersigners';
import { roundName } from '@safety/domain/inspections/model';
import * as refuse from '@safety/domain/inspections/proof';
import type { Directory } from '@safety/domain/organisations/directory';

import { queueAlerts } from '../alerts/queue';
import { withdraw } from '../alerts/withdrawal';
import { attachSignature } from '../evidence/attach';
import type { ObligationKind } from '../obligations/kind';
import type { Services } from '../organisations/directories';
import { fromJson, toJson } from '../platform/db/json';
import { update } from '../platform/db/writes';
import { emit, on } from '../platform/events';
import type { Author, Caller } from '../platform/http/caller';
import { decide, type Route } from '../platform/http/routes';
import { openableTasks } from './queries';
import { aboutTask, type TaskRow, taskView } from './views';

declare module '../platform/events' {
  interface Events {
    'round.await_countersignature': { author: Author; directory: Directory; task: TaskRow };
  }
}

/** A flagged round can be countersigned too, which is how its flag is answered. */
export function whyNotCountersign(
  { directory, userId, now }: Caller,
  task: TaskRow,
): Refusal | null {
  if (task.completedById === userId) return refuse.ownWalk();
  if (!mayCountersign(directory, userId, task, now)) return refuse.notASupervisor();
  const given = fromJson(task.countersignature);
  if (given) return refuse.alreadyCountersigned(given.byName);
  return (task.countersignDueAt ?? task.flaggedAt) === null ? refuse.nothingToCountersign() : null;
}

export function countersignRoute(services: Services): Route {
  return decide(taskApi.countersign, async ({ caller, params: { id }, body, now }) => {
    const { orgId, userId, name, directory } = caller;
    const task = found(
      await openableTasks(services.db, caller).selectAll().where('id', '=', id).executeTakeFirst(),
    );
    const refusal = whyNotCountersign(caller, task);
    if (refusal) throw refusal;
    const { note, signatureKey } = body;
    if (task.flaggedAt !== null && !note) throw refuse.explanationNeeded();
    const target = { orgId, ownerId: id, attemptId: null, authorId: userId, receivedAt: now };
    const { rows, writes, hashes } = await attachSignature(services, caller, signatureKey, target);
    const signed = { byId: userId, byName: name, at: toIso(now), note };
    const set = {
      countersignDueAt: null,
      countersignature: toJson({ ...signed, signatureId: found(rows[0]).id }),
    };
    const about = aboutTask(task);
    return {
      writes: [
        update('tasks', { id, countersignature: null }, set),
        ...writes,
        emit('task.countersign', {
          author: caller,
          ...about,
          detail: { note, walkerId: task.completedById, evidence: hashes },
          seenBy: [...(about.seenBy ?? []), `involved:${id}`],
        }),
      ],
      answer: taskView(directory, { ...task, ...set }, now),
    };
  });
}

export function countersignObligations({ db }: Services): ObligationKind<TaskRow> {
  return {
    name: 'countersignature',
    describe: (task) => ({
      id: task.id,
      path: `/tasks/${task.id}`,
      number: null,
      title: verbatim(roundName(task)),
      place: task.area,
      departmentId: task.departmentId,
      assigneeId: null,
      action: { name: 'countersign', label: { zh: '去复核', en: 'Countersign' } },
      urgency: 'normal',
      dueAt: task.countersignDueAt,
      escalation: null,
    }),
    // Who is asked follows the directory, so a leaver has nothing to hand over.
    async waitingOn({ orgId, userId, directory, now }) {
      const waiting = db
        .selectFrom('tasks')
        .where('orgId', '=', orgId)
        .where('countersignDueAt', 'is not', null);
      const walks = await waiting.select(['departmentId', 'completedById']).distinct().execute();
      const asked = walks.filter((walk) => isAskedToCountersign(directory, userId, walk, now));
      if (asked.length === 0) return [];
      return waiting
        .selectAll()
        .where((eb) => eb.or(asked.map((walk) => eb.and(walk))))
        .execute();
    },
  };
}

export const countersignListeners = [
  on(['round.await_countersignature'], ({ author: { now }, directory, task }) =>
    queueAlerts(
      directory,
      {
        event: 'round_to_countersign',
        subject: { kind: 'task', id: task.id, path: `/tasks/${task.id}` },
        departmentId: task.departmentId,
        urgent: false,
        level: null,
        number: null,
        place: task.area,
        title: verbatim(roundName(task)),
        parties: { alerted: countersignersOf(directory, task, now).map(({ userId }) => userId) },
        except: task.completedById,
      },
      now,
    ),
  ),
  on(['task.countersign'], ({ author: { orgId }, entityId }) =>
    withdraw({ orgId, subjectId: entityId, event: ['round_to_countersign'] }),
  ),
];
