import { randomUUID } from 'node:crypto';

import type { AuditEvent } from '@safety/domain/audit/api';
import { toFen } from '@safety/domain/common/money';
import { idReused } from '@safety/domain/common/refusal';
import { dayOf } from '@safety/domain/common/time';
import { recheckOpensAt } from '@safety/domain/hazards/follow-up';
import {
  deadlineHistory,
  extendedBy,
  extendedByOrder,
  instructionsIn,
} from '@safety/domain/hazards/history';
import {
  deadlineAtAssignment,
  deadlineAtDowngrade,
  deadlineAtUpgrade,
  deadlineNeedsReason,
  OPEN_STATES,
  type Verdict,
} from '@safety/domain/hazards/model';
import { acceptorsOf } from '@safety/domain/hazards/moves';
import * as refuse from '@safety/domain/hazards/refusals';
import { memberName } from '@safety/domain/organisations/directory';

import { historyOf } from '../audit/history';
import { attachSignature, type AttachTarget, evidenceOf } from '../evidence/attach';
import { attachOrPromise, type Enclosed } from '../evidence/promises';
import { guardAssignee } from '../organisations/assignee-guards';
import { fromJson, toJson } from '../platform/db/json';
import { insert, lock, update, type Write } from '../platform/db/writes';
import type { Caller } from '../platform/http/caller';
import { visibleHazards } from './access';
import type { Effect, Effects } from './apply-move';
import { checkLaterDeadline, FOLLOW_UP_EFFECTS, todayFor } from './follow-up-effects';
import { factsOf, type HazardRow } from './views';

function handTo(
  caller: Caller,
  hazard: HazardRow,
  assigneeId: string,
): Effect & { writes: Write[] } {
  const { directory, now } = caller;
  const writes = [guardAssignee(caller, assigneeId)];
  const name = memberName(directory, assigneeId) ?? '';
  if (assigneeId === hazard.assigneeId) throw refuse.sameAssignee(name);
  if (acceptorsOf(directory, { ...factsOf(hazard), assigneeId }, now).length === 0) {
    throw refuse.nobodyLeftToAccept(name);
  }
  return { set: { assigneeId, assignerId: caller.userId }, writes };
}

/**
 * Nobody may take over work whose deadline they extended, since that would be extending their own.
 */
function refuseOwnExtension(caller: Caller, hazard: HazardRow, timeline: AuditEvent[]): void {
  const extension = extendedBy(timeline, hazard, caller.directory.organisation.timeZone);
  if (extension?.userId === caller.userId) throw refuse.ownExtension(extension.defaultDeadline);
}

export function attachTarget(
  { orgId, userId, now }: Caller,
  hazard: Pick<HazardRow, 'id'>,
  attemptId: string,
): AttachTarget {
  return { orgId, ownerId: hazard.id, attemptId, authorId: userId, receivedAt: now };
}

export function attemptEffect(
  caller: Caller,
  hazard: HazardRow,
  { id, note, costYuan }: { id: string; note: string; costYuan: number },
  files: Enclosed,
): Effect {
  const rectifierIds = [...factsOf(hazard).rectifierIds, caller.userId];
  const attempt = {
    id,
    orgId: hazard.orgId,
    hazardId: hazard.id,
    attempt: rectifierIds.length,
    byId: caller.userId,
    byName: caller.name,
    note,
    costFen: toFen(costYuan),
    submittedAt: caller.now,
    verdict: 'pending' as const,
  };
  return {
    set: {
      rectifierIds: toJson(rectifierIds),
      costFen: hazard.costFen + attempt.costFen,
    },
    writes: [insert('rectifications', attempt, idReused), ...files.writes],
    detail: { note, costYuan, rectificationId: id, ...files.detail },
  };
}

function judge(caller: Caller, hazard: HazardRow, verdict: Verdict, reason: string | null): Write {
  const by = { verdictById: caller.userId, verdictByName: caller.name, verdictAt: caller.now };
  return update(
    'rectifications',
    { hazardId: hazard.id, verdict: 'pending' },
    { verdict, reason, ...by },
  );
}

/** The particulars of each move. Who may make it, and when, has been checked. */
export const EFFECTS: Effects = {
  ...FOLLOW_UP_EFFECTS,

  async assign({ platform, caller, hazard, body }) {
    const today = todayFor(caller);
    const byDefault = deadlineAtAssignment(hazard, today);
    const { assigneeId, deadline = byDefault, reason, note } = body;
    if (deadline < today) throw refuse.deadlineInThePast();
    if (deadline > byDefault && assigneeId === caller.userId) throw refuse.ownDeadline(byDefault);
    if (hazard.orderedDeadline && assigneeId === caller.userId) {
      const timeline = await historyOf(platform.db, hazard.orgId, 'hazard', hazard.id);
      const order = extendedByOrder(timeline, deadline, caller.directory.organisation.timeZone);
      if (order?.userId === assigneeId) throw refuse.ownDeadline(order.defaultDeadline);
    }
    if (deadlineNeedsReason(hazard, deadline, today) && !reason) {
      throw refuse.deadlineUnexplained(byDefault);
    }
    // A deadline that was already missed stays on show.
    const originalDeadline = hazard.deadline < today ? hazard.originalDeadline : deadline;
    const handing = handTo(caller, hazard, assigneeId);
    return {
      ...handing,
      set: { ...handing.set, deadline, originalDeadline },
      detail: { note, reason: reason || undefined },
    };
  },

  start: () => ({}),

  async rectify({ platform, caller, hazard, body }) {
    const { id = randomUUID() } = body;
    const files = await attachOrPromise(platform, caller, body, attachTarget(caller, hazard, id));
    return attemptEffect(caller, hazard, { ...body, id }, files);
  },

  reject: ({ caller, hazard, body: { reason } }) => ({
    writes: [judge(caller, hazard, 'failed', reason)],
    detail: { reason },
  }),

  async accept({ platform, caller, hazard, body: { signatureKey, opinion } }) {
    const { id } = await platform.db
      .selectFrom('rectifications')
      .select('id')
      .where('hazardId', '=', hazard.id)
      .orderBy('attempt', 'desc')
      .executeTakeFirstOrThrow();
    const files = await evidenceOf(platform.db, hazard.orgId, hazard.id);
    if (!files.some(({ attemptId }) => attemptId === id)) throw refuse.workNotShown();
    const signature = await attachSignature(
      platform,
      caller,
      signatureKey,
      attachTarget(caller, hazard, id),
    );
    const { timeZone } = caller.directory.organisation;
    const recheckAt = hazard.level === 'major' ? recheckOpensAt(caller.now, timeZone) : null;
    const closure = todayFor(caller) > hazard.deadline ? 'late' : 'onTime';
    return {
      set: { closedAt: caller.now, closure, recheckAt },
      writes: [judge(caller, hazard, 'passed', opinion || null), ...signature.writes],
      detail: { opinion, rectificationId: id, evidence: signature.hashes },
    };
  },

  async reassign({ platform, caller, hazard, body: { assigneeId, reason, note } }) {
    const handing = handTo(caller, hazard, assigneeId);
    const timeline = await historyOf(platform.db, hazard.orgId, 'hazard', hazard.id);
    if (assigneeId === caller.userId) refuseOwnExtension(caller, hazard, timeline);
    // Unchanged instructions stay credited to their original author.
    const isKept = note === (instructionsIn(timeline)?.text ?? '');
    return { ...handing, detail: { reason, note: isKept ? undefined : note } };
  },

  extend({ caller, hazard, body: { deadline, reason } }) {
    checkLaterDeadline(caller, hazard, deadline);
    // It answers a request for more time, even with less than was asked for.
    return { set: { deadline, askedDeadline: null }, detail: { reason } };
  },

  async regrade({ platform, caller, hazard, body: { level, reason } }) {
    if (level === hazard.level) throw refuse.hazardChangedMeanwhile(hazard);
    const today = todayFor(caller);
    if (level === 'major') {
      const deadline = deadlineAtUpgrade(hazard.deadline, today);
      return { set: { level, deadline }, detail: { reason } };
    }
    const { timeZone } = caller.directory.organisation;
    const timeline = await historyOf(platform.db, hazard.orgId, 'hazard', hazard.id);
    const terms = { ...hazard, ...deadlineHistory(timeline, hazard, timeZone) };
    const deadline = deadlineAtDowngrade(terms, dayOf(hazard.createdAt, timeZone), today);
    return { set: { level, deadline }, detail: { reason } };
  },

  async dismiss({ platform, caller, hazard, body: { reason, duplicateOfId = null } }) {
    const original =
      duplicateOfId === null
        ? null
        : await visibleHazards(platform.db, caller)
            .select(['id', 'number'])
            .where('id', '=', duplicateOfId)
            .where('id', '!=', hazard.id)
            .where('state', 'in', OPEN_STATES)
            .executeTakeFirst();
    if (original === undefined) throw refuse.badDuplicate();
    return {
      set: { closedAt: caller.now, duplicateOfId },
      writes: original ? [lock('hazards', { id: original.id, closedAt: null })] : [],
      detail: { reason, duplicateOf: original?.number },
    };
  },

  plan: ({ hazard, body }) => ({
    set: { plan: toJson({ ...fromJson(hazard.plan), ...body.plan }) },
  }),
};
