import { found } from '@safety/domain/common/refusal';
import { toIso } from '@safety/domain/common/time';
import { isOutstanding } from '@safety/domain/inspections/model';
import { teamApi, type TeamInspection, type TeamSummary } from '@safety/domain/teams/api';
import * as refuse from '@safety/domain/teams/refusals';

import { attachSignature } from '../../evidence/attach';
import { sendEvidence } from '../../evidence/serve';
import type { Services } from '../../organisations/directories';
import { fromJson, toJson } from '../../platform/db/json';
import { type Outcome, update, type Write } from '../../platform/db/writes';
import { emit } from '../../platform/events';
import type { Feature } from '../../platform/feature';
import type { Caller } from '../../platform/http/caller';
import { olderThan, pageFrom } from '../../platform/http/paging';
import { decide, respond } from '../../platform/http/routes';
import { taskView } from '../views';
import { waiveRound } from '../waivers';
import { planTeam } from './plan';
import {
  loadTeam,
  roundsOfTeam,
  type Team,
  type TeamRow,
  visibleTeams,
  withProgress,
} from './queries';
import { aboutTeam, findingsOf, movesOf, stateOf, teamSummary, teamView } from './views';

function checkMove(team: Team, caller: Caller, move: TeamInspection['moves'][number]): void {
  if (movesOf(team, caller).includes(move)) return;
  throw refuse.wrongTeamState(stateOf(team, caller.directory, caller.now));
}

function changed(
  caller: Caller,
  team: Team,
  set: Partial<TeamRow>,
  more: (is: Team) => Write[],
): Outcome<TeamSummary> {
  const { id, version } = team;
  const is = { ...team, ...set, partsLeft: 0 };
  return {
    writes: [
      update('teamInspections', { id, version }, { ...set, version: version + 1 }),
      ...more(is),
    ],
    answer: teamSummary(is, caller),
  };
}

async function addSignature(
  services: Services,
  caller: Caller,
  team: Team,
  key: string,
): Promise<Pick<TeamRow, 'signatures'> & { writes: Write[]; evidence: string[] }> {
  const { orgId, userId, name, now } = caller;
  const target = { orgId, ownerId: team.id, attemptId: null, authorId: userId, receivedAt: now };
  const { rows, writes, hashes } = await attachSignature(services, caller, key, target);
  const own = { byId: userId, byName: name, at: toIso(now), signatureId: found(rows[0]).id };
  return { signatures: toJson([...fromJson(team.signatures), own]), writes, evidence: hashes };
}

export function teamsFeature(services: Services): Feature {
  const { db } = services;
  return {
    routes: [
      respond(teamApi.list, async ({ caller, query }) => {
        const rows = await visibleTeams(db, caller)
          .selectAll()
          .where(olderThan('createdAt', query.cursor))
          .orderBy('createdAt', 'desc')
          .orderBy('id', 'desc')
          .limit(query.limit + 1)
          .execute();
        return pageFrom(
          await withProgress(db, rows),
          query.limit,
          ({ createdAt, id }) => `${createdAt}.${id}`,
          (team) => teamSummary(team, caller),
        );
      }),
      respond(teamApi.get, async ({ caller, params }) =>
        teamView(db, caller, await loadTeam(db, caller, params.id)),
      ),
      respond(teamApi.file, async ({ caller, params, query, reply }) => {
        const { id: ownerId, orgId } = await loadTeam(db, caller, params.id);
        return sendEvidence(services, reply, { orgId, ownerId, id: params.evidenceId }, query.size);
      }),
      decide(teamApi.create, ({ caller, body }) => planTeam(db, caller, body)),
      decide(teamApi.conclude, async ({ caller, params, body, now }) => {
        const { directory } = caller;
        const { conclusion, signatureKey } = body;
        const team = await loadTeam(db, caller, params.id);
        if (caller.userId !== team.leaderId) throw refuse.notTheLeader();
        checkMove(team, caller, 'conclude');
        const rounds = (await roundsOfTeam(db, team)).map((row) => taskView(directory, row, now));
        const findings = await findingsOf(db, caller, rounds);
        const walkerIds = rounds.flatMap(({ run }) => run?.byId ?? []);
        const signed = await addSignature(services, caller, team, signatureKey);
        const set = {
          conclusion,
          signatures: signed.signatures,
          hazardIds: toJson(findings.map(({ id }) => id)),
          memberIds: toJson([...new Set([...fromJson(team.memberIds), ...walkerIds])]),
        };
        const detail = {
          teamConclusion: conclusion,
          findings: findings.map(({ number, title }) => `${number} ${title}`),
          evidence: signed.evidence,
        };
        return changed(caller, team, set, (is) => [
          ...signed.writes,
          emit('team_inspection.conclude', {
            ...aboutTeam(is),
            ...{ author: caller, detail, directory, team: is },
          }),
        ]);
      }),
      decide(teamApi.sign, async ({ caller, params, body }) => {
        const { userId } = caller;
        const team = await loadTeam(db, caller, params.id);
        const isMember = userId !== team.leaderId && fromJson(team.memberIds).includes(userId);
        if (!isMember) throw refuse.notOnTheTeam();
        if (fromJson(team.signatures).some(({ byId }) => byId === userId)) {
          throw refuse.alreadySigned();
        }
        checkMove(team, caller, 'sign');
        const signed = await addSignature(services, caller, team, body.signatureKey);
        const { signatures, writes, evidence } = signed;
        return changed(caller, team, { signatures }, (is) => [
          ...writes,
          emit('team_inspection.sign', { author: caller, ...aboutTeam(is), detail: { evidence } }),
        ]);
      }),
      decide(teamApi.cancel, async ({ caller, params, body: { reason } }) => {
        const { directory } = caller;
        const team = await loadTeam(db, caller, params.id);
        checkMove(team, caller, 'cancel');
        const outstanding = (await roundsOfTeam(db, team)).filter(isOutstanding);
        return changed(caller, team, { cancelReason: reason }, (is) => [
          ...outstanding.flatMap((round) => waiveRound(caller, round, reason).writes),
          emit('team_inspection.cancel', {
            ...aboutTeam(is),
            ...{ author: caller, detail: { reason }, directory, team: is },
          }),
        ]);
      }),
    ],
  };
}
