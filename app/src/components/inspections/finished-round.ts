import { toIso } from '@safety/domain/common/time';
import type { NewRun } from '@safety/domain/inspections/api';
import type { Task } from '@safety/domain/inspections/views';

import type { RoundDraft } from '@/stores/round-drafts';

/** A draft at the moment that it was submitted. */
export interface FinishedRound extends RoundDraft {
  finishedAt: number;
  /** The phone's own clock at that moment, uncorrected. */
  deviceTime: number;
}

export function runOf({ task, marks, ...times }: FinishedRound): NewRun {
  return {
    templateVersion: task.templateVersion,
    marks: Object.values(marks).map(({ markedAt, hazard }) => ({
      ok: !hazard,
      markedAt: toIso(markedAt),
      hazardId: hazard?.id,
    })),
    // The clock can be corrected backwards during a round.
    startedAt: toIso(Math.min(times.startedAt, times.finishedAt)),
    finishedAt: toIso(times.finishedAt),
    deviceTime: toIso(times.deviceTime),
    scannedAt: toIso(times.scannedAt),
  };
}

/** How the round will read once the server has it. */
export function asDone(finished: FinishedRound, by: { id: string; name: string }): Task {
  const { task } = finished;
  const { marks, startedAt, finishedAt, scannedAt = null } = runOf(finished);
  return {
    ...task,
    state: 'done',
    late: finished.finishedAt >= Date.parse(task.overdueAt),
    completedAt: finishedAt,
    results: marks.map(({ hazardId = null, ...mark }, index) => ({
      ...mark,
      point: task.checkPoints[index] ?? '',
      hazardId,
      hazardNumber: finished.marks[index]?.hazard?.number ?? null,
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
