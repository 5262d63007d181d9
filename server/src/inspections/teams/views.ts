import { can } from '@safety/domain/accounts/access';
import { pathTo } from '@safety/domain/common/endpoint';
import type { Task } from '@safety/domain/inspections/views';
import { type Directory, memberName, presentMember } from '@safety/domain/organisations/directory';
import {
  teamApi,
  type TeamFinding,
  type TeamInspection,
  type TeamSummary,
} from '@safety/domain/teams/api';
import type { TeamState } from '@safety/domain/teams/model';

import { evidenceOf, evidenceView } from '../../evidence/attach';
import { visibleHazards } from '../../hazards/access';
import { fromJson } from '../../platform/db/json';
import type { Database } from '../../platform/db/tables';
import type { Audited } from '../../platform/events';
import type { Caller } from '../../platform/http/caller';
import { taskView } from '../views';
import { roundsOfTeam, type Team, type TeamRow } from './queries';

/** Someone who has left is not waited for. */
function yetToSign(team: TeamRow, directory: Directory, now: number): string[] {
  const signed = fromJson(team.signatures).map(({ byId }) => byId);
  return fromJson(team.memberIds).filter(
    (userId) => !signed.includes(userId) && presentMember(directory, userId, now),
  );
}

export function stateOf(team: Team, directory: Directory, now: number): TeamState {
  if (team.cancelReason !== null) return 'cancelled';
  if (team.conclusion === null) return team.partsLeft > 0 ? 'walking' : 'concluding';
  return yetToSign(team, directory, now).length > 0 ? 'signing' : 'signed';
}

export function movesOf(team: Team, caller: Caller): TeamInspection['moves'] {
  const { directory, userId, now } = caller;
  const state = stateOf(team, directory, now);
  const allowed = {
    conclude: state === 'concluding' && userId === team.leaderId,
    sign: state === 'signing' && yetToSign(team, directory, now).includes(userId),
    cancel: (state === 'walking' || state === 'concluding') && can(caller, 'template.manage'),
  };
  return (['conclude', 'sign', 'cancel'] as const).filter((move) => allowed[move]);
}

export function teamSummary(team: Team, { directory, now }: Caller): TeamSummary {
  const { id, title, leaderId, startDate, dueDate, partsLeft } = team;
  return {
    ...{ id, title, leaderId, startDate, dueDate, partsLeft },
    leaderName: memberName(directory, leaderId),
    state: stateOf(team, directory, now),
    partCount: fromJson(team.taskIds).length,
  };
}

/** Each hazard once, whether it was reported on a round or linked to one of its points. */
export async function findingsOf(
  db: Database,
  caller: Caller,
  rounds: Task[],
  only: string[] | null = null,
): Promise<TeamFinding[]> {
  const { directory, orgId } = caller;
  const results = rounds.flatMap((round) => round.results);
  const ids = only ?? [...new Set(results.flatMap(({ hazardId }) => hazardId ?? []))];
  const roundIds = only ? [] : rounds.map(({ id }) => id);
  const hazards = await db
    .selectFrom('hazards')
    .select(['id', 'number', 'title', 'level', 'state', 'area', 'assigneeId', 'deadline'])
    .where('orgId', '=', orgId)
    .where((eb) =>
      eb.or([
        ...(ids.length > 0 ? [eb('id', 'in', ids)] : []),
        ...(roundIds.length > 0 ? [eb('sourceId', 'in', roundIds)] : []),
      ]),
    )
    .orderBy('number')
    .execute();
  if (hazards.length === 0) return [];
  const visible = await visibleHazards(db, caller)
    .select('id')
    .where(
      'id',
      'in',
      hazards.map(({ id }) => id),
    )
    .execute();
  return hazards.map(({ assigneeId, ...hazard }) => ({
    ...hazard,
    assigneeName: memberName(directory, assigneeId),
    canOpen: visible.some(({ id }) => id === hazard.id),
    points: results.filter(({ hazardId }) => hazardId === hazard.id).map(({ point }) => point),
  }));
}

export async function teamView(db: Database, caller: Caller, team: Team): Promise<TeamInspection> {
  const { directory, orgId, now } = caller;
  const rounds = (await roundsOfTeam(db, team)).map((row) => taskView(directory, row, now));
  const files = await evidenceOf(db, orgId, team.id);
  const members = [...new Set([team.leaderId, ...fromJson(team.memberIds)])].map((id) => {
    const signed = fromJson(team.signatures).find(({ byId }) => byId === id);
    const file = files.find((each) => each.id === signed?.signatureId);
    return {
      id,
      name: signed?.byName ?? memberName(directory, id) ?? '',
      hasLeft: !presentMember(directory, id, now),
      signedAt: signed?.at ?? null,
      signature: file
        ? evidenceView(file, pathTo(teamApi.file, { id: team.id, evidenceId: file.id }))
        : null,
    };
  });
  return {
    ...teamSummary(team, caller),
    members,
    rounds,
    findings: await findingsOf(db, caller, rounds, fromJson(team.hazardIds)),
    conclusion: team.conclusion,
    cancelReason: team.cancelReason,
    moves: movesOf(team, caller),
  };
}

export function aboutTeam({ id, title, memberIds }: TeamRow): Omit<Audited, 'author'> {
  const seenBy = fromJson(memberIds).map((userId) => `user:${userId}` as const);
  return { entityId: id, subject: title, seenBy };
}
