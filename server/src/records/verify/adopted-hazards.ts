import type { AuditEvent } from '@safety/domain/audit/api';
import { type RecordedHazard, replayHazard } from '@safety/domain/audit/replay';
import { type Plan, PLAN_PARTS } from '@safety/domain/hazards/plan';

import { historiesOf } from '../../audit/history';
import type { Facts, Journalled } from '../../platform/db/journalled';
import { fromJson, type Json } from '../../platform/db/json';
import { aboutRow } from './findings';
import type { Mismatch, Replay, RowSet } from './row-set';
import type { VerifyRun } from './run';

/**
 * Release 0.1.0 kept no journal, so its hazards entered it as the upgrade found them. That state is
 * compared here with the events before it. Later columns need no line in this file.
 */

/** SQLite stored half of an emoji as several replacement characters. */
function comparable(value: unknown): unknown {
  if (typeof value !== 'string') return value ?? null;
  return value.toWellFormed().replace(/\uFFFD+/g, '\uFFFD');
}

function firstDifference(table: Journalled, row: Facts, told: Facts): Mismatch | undefined {
  const column = Object.keys(told).find((name) => comparable(told[name]) !== comparable(row[name]));
  if (!column) return undefined;
  const difference = { column, sealed: told[column], found: row[column] };
  return { problem: 'row_differs', table, row, difference };
}

function planIn(values: object): string {
  const written = Object.entries(values).filter(([, text]) => text);
  return JSON.stringify(Object.fromEntries(written), [...PLAN_PARTS]);
}

function compareHazard(row: Facts, told: RecordedHazard): Mismatch | undefined {
  const { report, state, level, deadline, assigneeId, closedAt, attempts } = told;
  const { description, area, category, source, lat, lng } = report.detail as Facts;
  const [number, ...title] = report.subject.split(' ');
  return firstDifference(
    'hazards',
    { ...row, plan: planIn(fromJson(row.plan as Json<Plan>)) },
    {
      ...{ number, title: title.join(' '), description, area, category, source, lat, lng },
      ...{ state, level, deadline, assigneeId, plan: planIn(told) },
      areaId: report.areaId,
      departmentId: report.departmentId,
      reporterId: report.actorId,
      reporterName: report.actorName,
      createdAt: Date.parse(report.at),
      closedAt: closedAt && Date.parse(closedAt),
      costFen: attempts.reduce((sum, { costFen }) => sum + costFen, 0),
    },
  );
}

function compareList(
  table: Journalled,
  key: string,
  rows: Facts[],
  told: Facts[],
): Mismatch | undefined {
  for (const sealed of told) {
    const row = rows.find((each) => each[key] === sealed[key]);
    if (!row) return { problem: 'row_missing', table, row: sealed };
    const mismatch = firstDifference(table, row, sealed);
    if (mismatch) return mismatch;
  }
  const row = rows.find((each) => !told.some((sealed) => sealed[key] === each[key]));
  return row && { problem: 'row_added', table, row };
}

function compare(row: Facts, rows: RowSet, history: AuditEvent[]): Mismatch | undefined {
  const told = replayHazard(history);
  if (!told) return { problem: 'row_added', table: 'hazards', row };
  const attempts = told.attempts.map((attempt, index) => ({ ...attempt, attempt: index + 1 }));
  return (
    compareHazard(row, told) ??
    compareList('rectifications', 'id', rows.of('rectifications'), attempts) ??
    compareList('evidence', 'sha256', rows.of('evidence'), told.evidence)
  );
}

export async function checkAdoptedHazards(run: VerifyRun, replays: Replay[]): Promise<void> {
  const { db, orgId } = run;
  const hazards = replays.flatMap(({ adopted }) =>
    adopted.rows.of('hazards').map((row) => ({ ...adopted, row, id: row.id as string })),
  );
  const ids = hazards.map(({ id }) => id);
  const histories = await historiesOf(db, orgId, 'hazard', ids);
  for (const { id, row, rows, atEvent } of hazards) {
    const history = (histories.get(id) ?? []).filter((event) => event.id <= atEvent);
    const mismatch = compare(row, rows, history);
    if (mismatch) throw await aboutRow(run, id, rows, mismatch);
  }
}
