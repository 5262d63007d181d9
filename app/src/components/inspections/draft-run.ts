import { checkKey, checksOf } from '@safety/domain/checklists/checks';
import { resultFrom } from '@safety/domain/checklists/marks';
import { toIso } from '@safety/domain/common/time';
import type { NewRun } from '@safety/domain/inspections/api';
import { fastFlag } from '@safety/domain/inspections/proof';
import type { Task } from '@safety/domain/inspections/views';

import { marksOf } from '@/components/checklists/walk/draft-marks';
import type { Capture } from '@/lib/evidence/capture';
import { serverNow } from '@/lib/time/clock';
import type { RoundDraft } from '@/stores/round-drafts';

export type Finish = Pick<NewRun, 'finishedAt' | 'deviceTime'>;

/** The request for a draft that is finished now, or was at `finish`, and the photos that go with it. */
export function runOf(
  draft: RoundDraft,
  id: string,
  finish: Finish = { finishedAt: toIso(serverNow()), deviceTime: toIso(Date.now()) },
): { body: NewRun; media: Capture[] } {
  const { task, startedAt, scannedAt } = draft;
  const { marks, media } = marksOf(checksOf(task), draft.marks);
  const body = {
    id,
    templateVersion: task.templateVersion,
    marks,
    // The clock can be corrected backwards during a round.
    startedAt: toIso(Math.min(startedAt, Date.parse(finish.finishedAt))),
    ...finish,
    scannedAt: toIso(scannedAt),
  };
  return { body, media };
}

/** How the round will read once the server has that request. */
export function asDone(draft: RoundDraft, run: NewRun, by: { id: string; name: string }): Task {
  const { task } = draft;
  const { marks, startedAt, finishedAt, scannedAt = null } = run;
  const checks = checksOf(task);
  const byKey = new Map(checks.map((check) => [check.key, check]));
  const results = marks.flatMap((mark, at) => {
    const check = mark.pointId ? byKey.get(checkKey(mark.pointId, mark.itemId)) : checks[at];
    if (!check) return [];
    const { hazard, photos } = draft.marks[check.key] ?? {};
    const hazardNumber = hazard?.number ?? null;
    return resultFrom(check, mark, { hazardNumber, photos: photos?.map(({ id }) => id) });
  });
  // The server adds those that only it can know.
  const flags = fastFlag(run, results);
  if (run.noScanReason) flags.push({ kind: 'unscanned', reason: run.noScanReason });
  return {
    ...task,
    state: 'done',
    late: Date.parse(finishedAt) >= Date.parse(task.overdueAt),
    completedAt: finishedAt,
    results,
    run: {
      byId: by.id,
      byName: by.name,
      startedAt,
      finishedAt,
      scannedAt,
      receivedAt: finishedAt,
      clockSuspect: false,
      flags: flags.length > 0 ? flags : undefined,
    },
  };
}
