import type { AlertEvent } from '@safety/domain/alerts/routing';
import { verbatim } from '@safety/domain/common/language';
import type { Directory } from '@safety/domain/organisations/directory';
import { describeDays } from '@safety/domain/teams/model';

import { queueAlerts } from '../../alerts/queue';
import { withdraw } from '../../alerts/withdrawal';
import { fromJson } from '../../platform/db/json';
import { updateAll, type Write } from '../../platform/db/writes';
import { on } from '../../platform/events';
import type { Author } from '../../platform/http/caller';
import type { TeamRow } from './queries';

interface AboutTeam {
  directory: Directory;
  team: TeamRow;
}

declare module '../../platform/events' {
  interface Events {
    'team_inspection.create': AboutTeam;
    'team_inspection.conclude': AboutTeam;
    'team_inspection.cancel': AboutTeam;
    /** Its last round has been done or waived. */
    'team.ready': AboutTeam & { author: Author };
  }
}

function teamAlerts(
  event: AlertEvent,
  { author, directory, team }: AboutTeam & { author: Author },
  userIds = fromJson(team.memberIds),
): Write[] {
  const { id, title } = team;
  return queueAlerts(
    directory,
    {
      event,
      subject: { kind: 'task', id, path: `/tasks/teams/${id}` },
      departmentId: null,
      urgent: false,
      level: null,
      number: null,
      place: describeDays(team),
      title: verbatim(title),
      parties: { alerted: userIds },
      causedBy: author.userId ?? undefined,
    },
    author.now,
  );
}

const outdated = ({ orgId, id }: TeamRow): Write[] =>
  withdraw({ orgId, subjectId: id, event: ['team_planned', 'team_ready'] });

export const teamListeners = [
  on(['team_inspection.create'], (event) => teamAlerts('team_planned', event)),
  on(['team.ready'], (event) => teamAlerts('team_ready', event, [event.team.leaderId])),
  on(['team_inspection.conclude'], (event) => [
    ...outdated(event.team),
    ...teamAlerts('team_to_sign', event),
  ]),
  on(['team_inspection.cancel'], (event) => [
    ...outdated(event.team),
    ...teamAlerts('team_cancelled', event),
  ]),
  on(['team_inspection.sign'], ({ author: { orgId, userId }, entityId }) =>
    userId ? withdraw({ orgId, subjectId: entityId, userId, event: ['team_to_sign'] }) : [],
  ),
  // Rounds end side by side, so only the sweep can tell which was the last.
  on(['task.complete', 'task.waive'], ({ author, was: { teamId } }) =>
    teamId ? [updateAll('teamInspections', { id: teamId }, { reviewAt: author.now })] : [],
  ),
];
