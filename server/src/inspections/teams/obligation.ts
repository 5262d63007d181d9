import { verbatim } from '@safety/domain/common/language';
import { endOfDay } from '@safety/domain/common/time';

import { system } from '../../audit/author';
import type { Holding, ObligationKind } from '../../obligations/kind';
import type { Services } from '../../organisations/directories';
import { fromJson, toJson } from '../../platform/db/json';
import type { Database } from '../../platform/db/tables';
import { update } from '../../platform/db/writes';
import { emit } from '../../platform/events';
import { type Team, type TeamRow, teamsOf, withProgress } from './queries';
import { aboutTeam, movesOf } from './views';

const UNCONCLUDED = { conclusion: null, cancelReason: null };
const LABEL = { zh: '担任组长的联合检查', en: 'Team inspections that they lead' };

function unconcluded(db: Database, only: Partial<TeamRow>): Promise<TeamRow[]> {
  return db
    .selectFrom('teamInspections')
    .selectAll()
    .where((eb) => eb.and({ ...only, ...UNCONCLUDED }))
    .execute();
}

function leadership(db: Database): Holding<TeamRow> {
  return {
    name: 'teams',
    label: LABEL,
    heldBy: (orgId, leaderId) => unconcluded(db, { orgId, leaderId }),
    passOn(team, { author, leaver, successor }) {
      const { id, version } = team;
      const leaderId = successor.userId;
      const memberIds = toJson([...new Set([leaderId, ...fromJson(team.memberIds)])]);
      const set = { leaderId, memberIds, reviewAt: author.now, version: version + 1 };
      const detail = { before: { teamLeader: leaver.name }, after: { teamLeader: successor.name } };
      return {
        writes: [
          update('teamInspections', { id, version }, set),
          emit('team_inspection.hand_over', { author, ...aboutTeam({ ...team, ...set }), detail }),
        ],
        objections: [],
      };
    },
  };
}

/** The conclusion and the signatures. Its rounds wait on their inspectors like any others. */
export function teamObligations({ db }: Services): ObligationKind<Team> {
  return {
    name: 'team_inspection',
    describe: (team, { organisation }) => ({
      id: team.id,
      path: `/tasks/teams/${team.id}`,
      number: null,
      title: verbatim(team.title),
      place: null,
      departmentId: null,
      assigneeId: team.conclusion === null ? team.leaderId : null,
      action:
        team.conclusion === null
          ? { name: 'conclude', label: { zh: '写结论', en: 'Conclude' } }
          : { name: 'sign', label: { zh: '去签字', en: 'Sign' } },
      urgency: 'normal',
      dueAt: endOfDay(team.dueDate, organisation.timeZone),
      escalation: null,
    }),
    async waitingOn(caller) {
      const own = teamsOf(db, caller.orgId, caller.userId).where('cancelReason', 'is', null);
      const teams = await withProgress(db, await own.selectAll().execute());
      return teams.filter((team) => movesOf(team, caller).some((move) => move !== 'cancel'));
    },
    schedule: {
      table: 'teamInspections',
      open: UNCONCLUDED,
      async load(ids) {
        const teams = db.selectFrom('teamInspections').selectAll().where('id', 'in', ids);
        return withProgress(db, await teams.execute());
      },
      asRead: ({ version }) => ({ version }),
      reminders: ({ partsLeft, conclusion, cancelReason, leaderId }) =>
        partsLeft === 0 && (conclusion ?? cancelReason) === null
          ? [{ at: 0, event: 'team_ready', userIds: [leaderId] }]
          : [],
      announce: (team, _, { directory, now }) => [
        emit('team.ready', { author: system(team.orgId, now), directory, team }),
      ],
    },
    holdings: [leadership(db)],
  };
}
