import type { AuditEvent } from '@safety/domain/audit/api';
import { toYuan } from '@safety/domain/common/money';
import { dayOf, toIso } from '@safety/domain/common/time';
import { equipmentNameIn } from '@safety/domain/equipment/register';
import type { Evidence } from '@safety/domain/evidence/api';
import { deadlineHistory, instructionsIn, latestStep } from '@safety/domain/hazards/history';
import { isOverdue } from '@safety/domain/hazards/model';
import type { HazardFacts, HazardMove } from '@safety/domain/hazards/moves';
import type { Hazard, HazardDetail, Rectification } from '@safety/domain/hazards/views';
import { departmentName, type Directory, memberName } from '@safety/domain/organisations/directory';

import { historyOf } from '../audit/history';
import { evidenceOf, evidenceView } from '../evidence/attach';
import { missingFilesOf, missingFileView } from '../evidence/promises';
import { fromJson } from '../platform/db/json';
import type { Database, Row } from '../platform/db/tables';
import type { Audience, Audited } from '../platform/events';

export type HazardRow = Row<'hazards'>;

/** The `attemptId` of the photos that a re-check took. */
export const RECHECK_FILES = 'recheck';

export function factsOf(row: HazardRow): HazardFacts {
  return { ...row, rectifierIds: fromJson(row.rectifierIds) };
}

/** How an event names a hazard, and who can see it. */
export function aboutHazard(hazard: HazardRow): Omit<Audited, 'author'> {
  const { id, number, title, departmentId, areaId } = hazard;
  const seenBy: Audience[] = [`involved:${id}`];
  if (departmentId) seenBy.push(`department:${departmentId}`);
  return { entityId: id, subject: `${number} ${title}`, departmentId, areaId, seenBy };
}

function mediaUrl(hazardId: string, evidenceId: string): string {
  return `/hazards/${hazardId}/media/${evidenceId}`;
}

/** Shows the rows of one organisation as they stand at `now`. */
export function hazardViewer(directory: Directory, now: number): (row: HazardRow) => Hazard {
  const today = dayOf(now, directory.organisation.timeZone);
  return (row) => ({
    id: row.id,
    number: row.number,
    title: row.title,
    description: row.description,
    level: row.level,
    category: row.category,
    state: row.state,
    source: row.source,
    sourceId: row.sourceId,
    taskInstanceId: row.source === 'inspection' ? row.sourceId : null,
    departmentId: row.departmentId,
    departmentName: departmentName(directory, row.departmentId),
    areaId: row.areaId,
    area: row.area,
    equipmentId: row.equipmentId,
    equipmentName: equipmentNameIn(directory, row.equipmentId),
    lat: row.lat,
    lng: row.lng,
    reporterId: row.reporterId,
    reporterName: row.reporterName,
    assigneeId: row.assigneeId,
    assigneeName: memberName(directory, row.assigneeId),
    deadline: row.deadline,
    originalDeadline: row.originalDeadline,
    overdue: isOverdue(row, today),
    escalationLevel: row.escalationLevel,
    costYuan: toYuan(row.costFen),
    foundAt: toIso(row.foundAt),
    createdAt: toIso(row.createdAt),
    closedAt: toIso(row.closedAt),
    thumbnailUrl: row.coverId ? `${mediaUrl(row.id, row.coverId)}?size=thumbnail` : null,
    version: row.version,
  });
}

function attemptView(row: Row<'rectifications'>, files: Evidence[]): Rectification {
  return {
    id: row.id,
    byId: row.byId,
    byName: row.byName,
    note: row.note,
    costYuan: toYuan(row.costFen),
    media: files.filter(({ kind }) => kind !== 'signature'),
    submittedAt: toIso(row.submittedAt),
    verdict: row.verdict,
    verdictById: row.verdictById,
    verdictByName: row.verdictByName,
    verdictAt: toIso(row.verdictAt),
    reason: row.reason,
    signature: files.find(({ kind }) => kind === 'signature') ?? null,
  };
}

function followUpView(
  row: HazardRow,
  timeline: AuditEvent[],
  media: Evidence[],
  timeZone: string,
): Pick<HazardDetail, 'timeRequest' | 'recheck'> {
  const { askedDeadline, recheckAt } = row;
  const reason = String(latestStep(timeline, 'ask_time')?.detail.reason ?? '');
  const check = latestStep(timeline, 'recheck');
  const { note = '', recurrenceId = null } = (check?.detail ?? {}) as Record<string, string>;
  return {
    timeRequest: askedDeadline === null ? null : { deadline: askedDeadline, reason },
    recheck:
      recheckAt === null
        ? null
        : {
            opensOn: dayOf(recheckAt, timeZone),
            result: row.recheckResult,
            byName: check?.actorName ?? null,
            at: check?.at ?? null,
            note,
            media,
            recurrenceId,
          },
  };
}

export async function hazardDetail(
  db: Database,
  { directory, now }: { directory: Directory; now: number },
  row: HazardRow,
  moves: HazardMove[],
): Promise<HazardDetail> {
  const { id, orgId, duplicateOfId } = row;
  // First, so that a file which arrives meanwhile is not left out of both lists.
  const awaited = await missingFilesOf(db, orgId, id);
  const [evidence, attempts, timeline, duplicateOf] = await Promise.all([
    evidenceOf(db, orgId, id),
    db
      .selectFrom('rectifications')
      .selectAll()
      .where('hazardId', '=', id)
      .orderBy('attempt')
      .execute(),
    historyOf(db, orgId, 'hazard', id),
    duplicateOfId === null
      ? null
      : db
          .selectFrom('hazards')
          .select(['id', 'number'])
          .where('id', '=', duplicateOfId)
          .executeTakeFirstOrThrow(),
  ]);
  const filesOf = (attemptId: string | null): Evidence[] =>
    evidence
      .filter((file) => file.attemptId === attemptId)
      .map((file) => evidenceView(file, mediaUrl(id, file.id)));
  const missing = awaited.filter((promised) => !evidence.some((file) => file.id === promised.id));
  const isWorkShown = filesOf(attempts.at(-1)?.id ?? '').length > 0;
  return {
    ...hazardViewer(directory, now)(row),
    media: filesOf(null),
    evidencePending: missing.length,
    missingFiles: missing.map((promised) => missingFileView(promised, now)),
    fixedOnTheSpot: timeline.some(({ detail }) => detail.onTheSpot),
    rectifications: attempts.map((attempt) => attemptView(attempt, filesOf(attempt.id))),
    ...deadlineHistory(timeline, row, directory.organisation.timeZone),
    instructions: instructionsIn(timeline),
    plan: fromJson(row.plan),
    duplicateOf,
    finder: row.finder,
    documentNumber: row.documentNumber,
    orderedDeadline: row.orderedDeadline,
    clause: row.clause,
    regulatorToldOn: row.regulatorToldOn,
    congressToldOn: row.congressToldOn,
    ...followUpView(row, timeline, filesOf(RECHECK_FILES), directory.organisation.timeZone),
    timeline,
    moves: moves.filter((move) => move !== 'accept' || isWorkShown),
  };
}
