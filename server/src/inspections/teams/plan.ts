import { randomUUID } from 'node:crypto';

import { dayOf, instantOn, MINUTE, shiftDay } from '@safety/domain/common/time';
import { TEMPLATE_DEFAULTS } from '@safety/domain/inspections/api';
import { memberName } from '@safety/domain/organisations/directory';
import type { NewTeam, TeamSummary } from '@safety/domain/teams/api';
import { dueDateOutOfRange } from '@safety/domain/teams/refusals';

import { guardAssignee } from '../../organisations/assignee-guards';
import { chosen } from '../../organisations/choices';
import { toJson } from '../../platform/db/json';
import type { Database } from '../../platform/db/tables';
import { insert, type Outcome, type Write } from '../../platform/db/writes';
import { emit } from '../../platform/events';
import type { Caller } from '../../platform/http/caller';
import { oncePerKey } from '../../platform/jobs/each-row';
import { roundsOwed } from '../issue';
import { contentOf } from '../template-content';
import { newTemplateRow, versionWrites } from '../templates';
import type { TaskRow } from '../views';
import type { TeamRow } from './queries';
import { aboutTeam, teamSummary } from './views';

/** Each part is a single round, issued now. Its template is archived from the start. */
async function issueParts(
  db: Database,
  caller: Caller,
  teamId: string,
  { title, startDate, dueDate, parts }: NewTeam,
): Promise<{ rounds: TaskRow[]; writes: Write[] }> {
  const { directory, orgId, now } = caller;
  const { timeZone } = directory.organisation;
  const today = dayOf(now, timeZone);
  if (dueDate < today || dueDate > shiftDay(today, 365)) throw dueDateOutOfRange();
  const opensAt = instantOn(startDate, timeZone);
  const dueAt = instantOn(dueDate, timeZone, TEMPLATE_DEFAULTS.dueTime);
  const contentFor = oncePerKey((checklistId: string) => contentOf(db, orgId, { checklistId }));
  const issued = parts.map(async ({ areaId, checklistId, assigneeId }) => {
    const content = await contentFor(checklistId);
    const template = {
      ...newTemplateRow(caller, {
        ...TEMPLATE_DEFAULTS,
        ...content,
        title: [...`${title} · ${content.checklistTitle}`].slice(0, 100).join(''),
        departmentId: chosen(directory.areas, areaId, 'areaId').departmentId,
        areaId,
        assigneeId,
        recurrence: 'once',
        dueDate,
        windowMinutes: (dueAt - opensAt) / MINUTE,
      }),
      archivedAt: now,
    };
    const { rounds } = roundsOwed(directory, { ...template, nextPeriod: today }, now);
    return { rounds, writes: versionWrites(directory, caller, null, template, today) };
  });
  const all = await Promise.all(issued);
  const rounds = all.flatMap((part) => part.rounds).map((round) => ({ ...round, teamId }));
  return {
    rounds,
    writes: [...all.flatMap((part) => part.writes), ...rounds.map((row) => insert('tasks', row))],
  };
}

export async function planTeam(
  db: Database,
  caller: Caller,
  body: NewTeam,
): Promise<Outcome<TeamSummary>> {
  const { directory, orgId, now } = caller;
  const { title, leaderId, dueDate, parts } = body;
  // The report must not claim days on which nothing could have been walked.
  const today = dayOf(now, directory.organisation.timeZone);
  const startDate = body.startDate < today ? today : body.startDate;
  const id = randomUUID();
  const walkerIds = parts.map(({ assigneeId }) => assigneeId);
  const memberIds = [...new Set([leaderId, ...body.memberIds, ...walkerIds])];
  const guards = memberIds.map((userId) => guardAssignee(caller, userId));
  const { rounds, writes } = await issueParts(db, caller, id, { ...body, startDate });
  const team: TeamRow = {
    ...{ id, orgId, title, leaderId, startDate, dueDate },
    memberIds: toJson(memberIds),
    taskIds: toJson(rounds.map((round) => round.id)),
    createdAt: now,
    conclusion: null,
    hazardIds: null,
    signatures: toJson([]),
    cancelReason: null,
    reviewAt: null,
    version: 1,
  };
  const detail = {
    teamLeader: memberName(directory, leaderId),
    teamMembers: memberIds.map((userId) => memberName(directory, userId)),
    teamParts: rounds.map(
      (round) => `${round.area} · ${round.title} · ${memberName(directory, round.assigneeId)}`,
    ),
    startDate,
    dueDate,
    leaderId,
  };
  return {
    writes: [
      ...guards,
      ...writes,
      insert('teamInspections', team),
      emit('team_inspection.create', {
        author: caller,
        ...aboutTeam(team),
        detail,
        directory,
        team,
      }),
    ],
    answer: teamSummary({ ...team, partsLeft: rounds.length }, caller),
  };
}
