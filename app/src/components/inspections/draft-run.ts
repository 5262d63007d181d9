import { toIso } from '@safety/domain/common/time';
import type { NewRun } from '@safety/domain/inspections/api';
import type { Task } from '@safety/domain/inspections/views';

import { serverNow } from '@/lib/time/clock';
import type { RoundDraft } from '@/stores/round-drafts';

/** The request for a draft that is finished now. */
export function runOf({ task, marks, startedAt, scannedAt }: RoundDraft, id: string): NewRun {
  const now = serverNow();
  return {
    id,
    templateVersion: task.templateVersion,
    marks: Object.values(marks).map(({ markedAt, hazard }) => ({
      ok: !hazard,
      markedAt: toIso(markedAt),
      hazardId: hazard?.id,
    })),
    // The clock can be corrected backwards during a round.
    startedAt: toIso(Math.min(startedAt, now)),
    finishedAt: toIso(now),
    deviceTime: toIso(Date.now()),
    scannedAt: toIso(scannedAt),
  };
}

/** How the round will read once the server has that request. */
export function asDone(draft: RoundDraft, run: NewRun, by: { id: string; name: string }): Task {
  const { task } = draft;
  const { marks, startedAt, finishedAt, scannedAt = null } = run;
  return {
    ...task,
    state: 'done',
    late: Date.parse(finishedAt) >= Date.parse(task.overdueAt),
    completedAt: finishedAt,
    results: marks.map(({ hazardId = null, ...mark }, index) => ({
      ...mark,
      point: task.checkPoints[index] ?? '',
      hazardId,
      hazardNumber: draft.marks[index]?.hazard?.number ?? null,
    })),
    run: {
      byId: by.id,
      byName: by.name,
      startedAt,
      finishedAt,
      scannedAt,
      receivedAt: finishedAt,
      clockSuspect: false,
    },
  };
}
