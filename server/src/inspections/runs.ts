import { oversees } from '@safety/domain/accounts/access';
import { checksOf } from '@safety/domain/checklists/checks';
import { day } from '@safety/domain/common/fields';
import { found, notFound } from '@safety/domain/common/refusal';
import { dayOf, formatInZone, instantOn, toIso } from '@safety/domain/common/time';
import type { NewRun } from '@safety/domain/inspections/api';
import { partsOfTaskId } from '@safety/domain/inspections/model';
import * as refuse from '@safety/domain/inspections/refusals';
import { judgeRun } from '@safety/domain/inspections/run';
import { beginsOn, periodFrom } from '@safety/domain/inspections/schedule';
import type { Run, Task } from '@safety/domain/inspections/views';
import { unknownChoice } from '@safety/domain/organisations/refusals';

import { subjectsAlertedTo } from '../alerts/queue';
import { fromJson, toJson } from '../platform/db/json';
import type { Database, Row } from '../platform/db/tables';
import { insert, type Outcome, update } from '../platform/db/writes';
import { emit } from '../platform/events';
import type { Caller } from '../platform/http/caller';
import type { Platform } from '../platform/services';
import { advanceTemplate, roundsOwed } from './issue';
import { loadTemplate } from './queries';
import { recordMarks } from './results';
import {
  aboutTask,
  fieldsOf,
  newTaskRow,
  type TaskRow,
  taskView,
  type TemplateRow,
  templateView,
} from './views';

interface Walk {
  template: TemplateRow;
  periodStart: string;
  /** Missing if the phone worked the round out offline and the server has not issued it. */
  stored: TaskRow | undefined;
}

/**
 * A round that the caller may walk. That includes whoever held it, or its template, before a
 * reassignment, since their phone may not have heard, and whoever was alerted about it.
 */
export async function loadRoundToWalk(db: Database, caller: Caller, id: string): Promise<Walk> {
  const { userId, orgId } = caller;
  const { templateId, periodStart } = partsOfTaskId(id);
  if (id !== `${templateId}_${periodStart}` || !day.safeParse(periodStart).success)
    throw notFound();
  const template = await loadTemplate(db, orgId, templateId);
  const stored = await db.selectFrom('tasks').selectAll().where('id', '=', id).executeTakeFirst();
  const { departmentId, assigneeId } = stored ?? fieldsOf(template);
  const held = stored && fromJson(stored.formerAssigneeIds).includes(userId);
  if (assigneeId !== userId && !held && !oversees(caller, departmentId)) {
    const versions = db.selectFrom('taskTemplateVersions').select('version');
    found(
      (await versions
        .where((eb) => eb.and({ templateId, assigneeId: userId }))
        .executeTakeFirst()) ??
        (await subjectsAlertedTo(db, caller).where('subjectId', '=', id).executeTakeFirst()),
    );
  }
  return { template, periodStart, stored };
}

async function loadVersion(
  db: Database,
  templateId: string,
  version: number,
): Promise<Row<'taskTemplateVersions'>> {
  const row = await db
    .selectFrom('taskTemplateVersions')
    .selectAll()
    .where((eb) => eb.and({ templateId, version }))
    .executeTakeFirst();
  if (!row) throw unknownChoice('templateVersion');
  return row;
}

/** The round that a phone worked out from a version since paused, archived or rescheduled. */
function unissuedRound(
  { directory, orgId }: Caller,
  { template, periodStart }: Walk,
  { definition, version, firstPeriod }: Row<'taskTemplateVersions'>,
): TaskRow {
  const walked = templateView(directory, { ...template, definition, version });
  const { timeZone } = directory.organisation;
  if (!firstPeriod || !beginsOn(walked, firstPeriod, periodStart)) throw notFound();
  return newTaskRow(orgId, walked, periodFrom(walked, periodStart, timeZone));
}

function inUtc(instant: string): string {
  return toIso(Date.parse(instant));
}

export function refuseIfDone({ directory }: Caller, { run, completedAt }: TaskRow): void {
  if (run === null || completedAt === null) return;
  const { byName } = fromJson(run);
  throw refuse.alreadyWalked(byName, formatInZone(completedAt, directory.organisation.timeZone));
}

export async function submitRun(
  platform: Platform,
  caller: Caller,
  id: string,
  body: NewRun,
): Promise<Outcome<Task>> {
  const { db } = platform;
  const { userId, directory, now } = caller;
  const { timeZone } = directory.organisation;
  const walk = await loadRoundToWalk(db, caller, id);
  const { template, stored } = walk;
  if (stored) refuseIfDone(caller, stored);
  else if (walk.periodStart > dayOf(now, timeZone)) throw refuse.notBegun();

  // A run can get here before the sweep has issued its round.
  const owed = roundsOwed(directory, template, now);
  const issued = stored ?? owed.rounds.find((round) => round.id === id);
  const version = body.templateVersion ?? issued?.templateVersion ?? template.version;
  const walked = await loadVersion(db, template.id, version);
  const round = issued ?? unissuedRound(caller, walk, walked);
  const recorded = await recordMarks(platform, caller, checksOf(fieldsOf(walked)), body, id);

  const { completedAt, late, clockSuspect } = judgeRun(
    { beganAt: instantOn(round.periodStart, timeZone), overdueAt: round.overdueAt },
    {
      finishedAt: Date.parse(body.finishedAt),
      deviceTime: body.deviceTime ? Date.parse(body.deviceTime) : null,
      receivedAt: now,
    },
  );
  const run: Run = {
    byId: userId,
    byName: caller.name,
    startedAt: inUtc(body.startedAt),
    finishedAt: inUtc(body.finishedAt),
    scannedAt: body.scannedAt ? inUtc(body.scannedAt) : null,
    receivedAt: toIso(now),
    clockSuspect,
  };
  const outcome = {
    state: 'done',
    reviewAt: null,
    completedAt,
    completedById: userId,
    results: toJson(recorded.results),
    run: toJson(run),
  } as const;
  const done = { ...round, ...outcome };
  const detail = {
    area: round.area,
    assigneeId: round.assigneeId,
    due: formatInZone(round.dueAt, timeZone),
    finished: formatInZone(completedAt, timeZone),
    late,
    scanned: run.scannedAt !== null,
    checklist: fieldsOf(walked).checklistTitle,
    checklistVersion: fieldsOf(walked).checklistVersion,
    templateVersion: version,
    run,
    ...recorded.detail,
  };
  const others = owed.rounds.filter((other) => other.id !== id);
  return {
    writes: [
      ...(stored
        ? [update('tasks', { id, state: stored.state }, outcome)]
        : [
            advanceTemplate(template, { nextPeriod: owed.nextPeriod }),
            ...[...others, done].map((row) => insert('tasks', row)),
          ]),
      ...recorded.writes,
      emit('task.complete', { author: caller, ...aboutTask(round), detail, was: round }),
    ],
    answer: taskView(directory, done, now),
  };
}
