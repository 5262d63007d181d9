import { formatInZone, toIso } from '@safety/domain/common/time';
import type { NewRun } from '@safety/domain/inspections/api';
import { judgeRun } from '@safety/domain/inspections/run';
import type { Run, Task } from '@safety/domain/inspections/views';
import { unknownChoice } from '@safety/domain/organisations/refusals';

import { toJson } from '../platform/db/json';
import type { Database, Row } from '../platform/db/tables';
import { insert, type Outcome, update } from '../platform/db/writes';
import { emit } from '../platform/events';
import type { Caller } from '../platform/http/caller';
import type { Platform } from '../platform/services';
import { answerableCrewId, opensAtOf } from './holders';
import { advanceTemplate, roundsOwed } from './issue';
import { recordProof, withoutSignature } from './proof';
import { itemsDetail, listInHistories, recordRun } from './round-items';
import { aboutTask, fieldsOf, taskView } from './views';
import { loadRoundToWalk, refuseIfNotWalkable, unissuedRound } from './walks';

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

function inUtc(instant: string): string {
  return toIso(Date.parse(instant));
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

  // A run can get here before the sweep has issued its round.
  const owed = roundsOwed(directory, template, now);
  const issued = stored ?? owed.rounds.find((round) => round.id === id);
  const version = body.templateVersion ?? issued?.templateVersion ?? template.version;
  const walked = await loadVersion(db, template.id, version);
  const round = issued ?? unissuedRound(caller, walk, walked);
  refuseIfNotWalkable(caller, round);
  const recorded = await recordRun(platform, caller, fieldsOf(walked), withoutSignature(body), id);

  const { completedAt, late, clockSuspect } = judgeRun(
    { beganAt: opensAtOf(directory, round), overdueAt: round.overdueAt },
    {
      finishedAt: Date.parse(body.finishedAt),
      deviceTime: body.deviceTime ? Date.parse(body.deviceTime) : null,
      receivedAt: now,
    },
  );
  const { requires = [] } = fieldsOf(walked);
  const proof = await recordProof(platform, caller, {
    round,
    requires,
    body,
    recorded,
    completedAt,
  });
  const run: Run = {
    byId: userId,
    byName: caller.name,
    startedAt: inUtc(body.startedAt),
    finishedAt: inUtc(body.finishedAt),
    scannedAt: body.scannedAt ? inUtc(body.scannedAt) : null,
    receivedAt: toIso(now),
    clockSuspect,
    ...proof.run,
  };
  const outcome = {
    state: 'done',
    reviewAt: null,
    completedAt,
    completedById: userId,
    crewId: answerableCrewId(directory, round),
    waivedAt: null,
    waiver: null,
    results: toJson(recorded.results),
    run: toJson(run),
    ...proof.columns,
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
    ...itemsDetail(recorded.results),
    ...proof.detail,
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
      ...listInHistories(id, completedAt, recorded.results),
      ...proof.writes,
      emit('task.complete', { author: caller, ...aboutTask(round), detail, was: round }),
    ],
    answer: taskView(directory, done, now),
  };
}
