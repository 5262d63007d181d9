import { isDeepStrictEqual } from 'node:util';

import { type RecordedHazard, replayHazard } from '@safety/domain/audit/replay';

import { historiesOf } from '../../audit/events';
import { type HazardRow, subjectOf } from '../../hazards/views';
import { type Discrepancy, discrepancy, type Inspection } from './inspection';

const HAZARDS_AT_ONCE = 100;

type Shown = Pick<RecordedHazard, 'attempts' | 'evidence'>;

const listed = (evidence: Shown['evidence']): string[] =>
  evidence.map(({ attemptId, sha256 }) => `${attemptId} ${sha256}`).sort();

/** The name of the first fact that the app would show differently from the history. */
function differingFact(row: HazardRow, shown: Shown, told: RecordedHazard): string | undefined {
  const { report, attempts } = told;
  const facts = {
    title: [subjectOf(row), report.subject],
    description: [row.description, report.detail.description],
    area: [row.area, report.detail.area],
    areaId: [row.areaId, report.areaId],
    departmentId: [row.departmentId, report.departmentId],
    reporterId: [row.reporterId, report.actorId],
    createdAt: [row.createdAt, Date.parse(report.at)],
    state: [row.state, told.state],
    level: [row.level, told.level],
    deadline: [row.deadline, told.deadline],
    assigneeId: [row.assigneeId, told.assigneeId],
    closedAt: [row.closedAt, told.closedAt && Date.parse(told.closedAt)],
    cost: [row.costFen, attempts.reduce((sum, { costFen }) => sum + costFen, 0)],
    rectifications: [shown.attempts, attempts],
    evidence: [listed(shown.evidence), listed(told.evidence)],
  };
  return Object.entries(facts).find(([, [is, was]]) => !isDeepStrictEqual(is, was))?.[0];
}

async function discrepanciesIn(
  { db, orgId }: Inspection,
  rows: HazardRow[],
): Promise<[HazardRow, Discrepancy][]> {
  const ids = rows.map(({ id }) => id);
  const histories = await historiesOf(db, orgId, 'hazard', ids);
  const attempts = await db
    .selectFrom('rectifications')
    .select(['hazardId', 'id', 'byId', 'note', 'costFen', 'verdict', 'verdictById'])
    .where('hazardId', 'in', ids)
    .orderBy('attempt')
    .execute();
  const evidence = await db
    .selectFrom('evidence')
    .select(['ownerId', 'attemptId', 'sha256'])
    .where('ownerId', 'in', ids)
    .execute();
  return rows.flatMap((row): [HazardRow, Discrepancy][] => {
    const told = replayHazard(histories.get(row.id) ?? []);
    const shown = {
      attempts: attempts.flatMap(({ hazardId, ...rest }) => (hazardId === row.id ? rest : [])),
      evidence: evidence.filter(({ ownerId }) => ownerId === row.id),
    };
    const fact = told ? differingFact(row, shown, told) : 'report';
    return fact ? [[row, discrepancy('hazard_differs', 'hazard', row.number, fact)]] : [];
  });
}

/** Screens read a hazard's row, so it must say what its events say. */
export async function checkHazards(inspection: Inspection): Promise<void> {
  const hazards = inspection.db
    .selectFrom('hazards')
    .selectAll()
    .where('orgId', '=', inspection.orgId);
  for (let after = -Number.MAX_SAFE_INTEGER; ;) {
    const rows = await hazards
      .where('ordinal', '>', after)
      .orderBy('ordinal')
      .limit(HAZARDS_AT_ONCE)
      .execute();
    const last = rows.at(-1);
    if (!last) return;
    for (const [{ id, version }, found] of await discrepanciesIn(inspection, rows)) {
      // Unless someone moved it on between the reads.
      const current = await hazards.where('id', '=', id).executeTakeFirst();
      if (current?.version === version) throw found;
    }
    inspection.sound.hazards += rows.length;
    after = last.ordinal;
    await inspection.pause();
  }
}
