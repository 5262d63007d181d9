import { dayOf } from '@safety/domain/common/time';
import * as refuse from '@safety/domain/hazards/follow-up-refusals';
import { deadlineInThePast, deadlineNotLater } from '@safety/domain/hazards/refusals';

import { historyOf } from '../audit/history';
import { attachMedia } from '../evidence/attach';
import type { Caller } from '../platform/http/caller';
import type { Effects } from './apply-move';
import { correctionEffect } from './correction';
import { type HazardRow, RECHECK_FILES } from './views';

export function todayFor({ directory, now }: Caller): string {
  return dayOf(now, directory.organisation.timeZone);
}

export function checkLaterDeadline(caller: Caller, hazard: HazardRow, deadline: string): void {
  if (deadline < todayFor(caller)) throw deadlineInThePast();
  if (deadline <= hazard.deadline) throw deadlineNotLater(hazard.deadline);
}

/** The moves that go on beside a hazard's way from report to closure. */
export const FOLLOW_UP_EFFECTS = {
  correct: correctionEffect,

  async comment({ platform, hazard, body }) {
    const timeline = await historyOf(platform.db, hazard.orgId, 'hazard', hazard.id);
    const commenters = timeline.flatMap(({ action, actorId }) =>
      action === 'comment' && actorId ? actorId : [],
    );
    return { detail: { comment: body.text }, commenters };
  },

  nudge: ({ caller, body }) => ({
    set: { nudgedAt: caller.now },
    detail: { note: body.note || undefined },
  }),

  ask_time({ caller, hazard, body: { deadline, reason } }) {
    checkLaterDeadline(caller, hazard, deadline);
    return { set: { askedDeadline: deadline }, detail: { askedDeadline: deadline, reason } };
  },

  refuse_time: ({ hazard: { askedDeadline }, body: { reason } }) => ({
    set: { askedDeadline: null },
    detail: { askedDeadline, reason },
  }),

  disclose({ caller, hazard, body }) {
    const { clause, regulatorToldOn, congressToldOn } = { ...hazard, ...body };
    const foundOn = dayOf(hazard.foundAt, caller.directory.organisation.timeZone);
    for (const [field, day] of Object.entries({ regulatorToldOn, congressToldOn })) {
      if (day && day > todayFor(caller)) throw refuse.dayInTheFuture(field);
      if (day && day < foundOn) throw refuse.toldBeforeFound(field, foundOn);
    }
    return { set: { clause: clause || null, regulatorToldOn, congressToldOn } };
  },

  async recheck({ platform, caller, hazard, body: { note, media } }) {
    const { writes, hashes } = await attachMedia(platform, caller, media, {
      orgId: hazard.orgId,
      ownerId: hazard.id,
      attemptId: RECHECK_FILES,
      authorId: caller.userId,
      receivedAt: caller.now,
    });
    const set = { recheckResult: 'held' } as const;
    return { set, writes, detail: { ...set, note, evidence: hashes } };
  },
} satisfies Partial<Effects>;
