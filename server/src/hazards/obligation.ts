import type { HazardAlerts } from '@safety/domain/alerts/inbox-api';
import { verbatim } from '@safety/domain/common/language';
import { toIso } from '@safety/domain/common/time';
import { gridSubjectId } from '@safety/domain/grid/alerts';
import { hazardReminders, hazardTiming } from '@safety/domain/hazards/agenda';
import { type HazardState, OPEN_STATES } from '@safety/domain/hazards/model';
import { type PlannedAlert, tellsTheChain } from '@safety/domain/obligations/agenda';
import type { Action, Obligation } from '@safety/domain/obligations/model';
import { type Directory, memberName } from '@safety/domain/organisations/directory';

import { sentAlertsAbout } from '../alerts/inbox/sent-alerts';
import { noticesAbout } from '../alerts/past-notices';
import { system } from '../audit/author';
import type { Holding, ObligationKind, Schedule } from '../obligations/kind';
import { plannedAlerts } from '../obligations/sweep';
import type { Services } from '../organisations/directories';
import type { Write } from '../platform/db/writes';
import { emit } from '../platform/events';
import type { Caller } from '../platform/http/caller';
import { loadHazard } from './access';
import { filteredHazards } from './filters';
import { raiserAlerts } from './grid-notices';
import { lostAcceptors, passHazardOn } from './handover';
import { hazardAlerts } from './notices';
import { aboutHazard, type HazardRow } from './views';

const OPEN_HAZARDS = { zh: '未闭环隐患', en: 'Open hazards' };

function actionIn(state: HazardState): Action {
  switch (state) {
    case 'reported':
      return { name: 'assign', label: { zh: '指派', en: 'Assign' } };
    case 'assigned':
    case 'rectifying':
      return { name: 'rectify', label: { zh: '整改', en: 'Rectify' } };
    default:
      return { name: 'accept', label: { zh: '验收', en: 'Accept' } };
  }
}

function namesOf(directory: Directory, { userIds }: PlannedAlert): string[] {
  return userIds.flatMap((userId) => memberName(directory, userId) ?? []);
}

function climbEvent(
  directory: Directory,
  hazard: HazardRow,
  planned: PlannedAlert,
  now: number,
): Write {
  return emit(planned.event === 'reminder' ? 'hazard.remind' : 'hazard.escalate', {
    author: system(hazard.orgId, now),
    ...aboutHazard(hazard),
    detail: {
      escalationLevel: hazard.escalationLevel,
      escalatedTo: namesOf(directory, planned),
      assigneeId: hazard.assigneeId,
    },
  });
}

function hazardSchedule(services: Services): Schedule<HazardRow> {
  const { db } = services;
  return {
    table: 'hazards',
    open: { state: OPEN_STATES },
    load: (ids) => db.selectFrom('hazards').selectAll().where('id', 'in', ids).execute(),
    asRead: ({ version, escalatedAt }) => ({ version, escalatedAt }),
    reminders: hazardReminders,
    async pastNotices(ids) {
      const hazardIds = new Map(ids.map((id) => [gridSubjectId(id), id]));
      const notices = await noticesAbout(db, [...ids, ...hazardIds.keys()]);
      // The grid's other alerts do not show that anybody at the enterprise has heard.
      return notices.map((notice) =>
        notice.event === 'grid_overdue'
          ? { ...notice, subjectId: hazardIds.get(notice.subjectId) ?? notice.subjectId }
          : notice,
      );
    },
    announce(hazard, due, { directory, now }) {
      const author = system(hazard.orgId, now);
      const { event, userIds } = due;
      if (event === 'grid_overdue') return raiserAlerts(services, directory, author, hazard, event);
      return [
        ...(tellsTheChain(due) ? [climbEvent(directory, hazard, due, now)] : []),
        ...hazardAlerts(directory, author, hazard, event, userIds),
      ];
    },
  };
}

/** How every kind of work on a hazard names it. */
export function hazardSubject(
  hazard: HazardRow,
): Pick<Obligation, 'id' | 'path' | 'number' | 'title' | 'place' | 'departmentId'> {
  const { id, number, title, area: place, departmentId } = hazard;
  return { id, path: `/hazards/${id}`, number, title: verbatim(title), place, departmentId };
}

export function hazardObligations(services: Services): ObligationKind<HazardRow> {
  const { db } = services;
  const open = db.selectFrom('hazards').selectAll().where('state', 'in', OPEN_STATES);
  const held: Holding<HazardRow> = {
    name: 'hazards',
    label: OPEN_HAZARDS,
    heldBy: (orgId, assigneeId) => open.where((eb) => eb.and({ orgId, assigneeId })).execute(),
    passOn: (hazard, handover) => passHazardOn(db, hazard, handover),
  };
  return {
    name: 'hazard',
    describe(hazard, directory) {
      const action = actionIn(hazard.state);
      return {
        ...hazardSubject(hazard),
        assigneeId: action.name === 'rectify' ? hazard.assigneeId : null,
        action,
        ...hazardTiming(directory, hazard),
      };
    },
    waitingOn: (caller) => filteredHazards(db, caller, { waiting: true }).selectAll().execute(),
    schedule: hazardSchedule(services),
    holdings: [held],
    dependencies: [
      {
        label: OPEN_HAZARDS,
        // A hazard keeps its area's name, and its department decides who manages it.
        list: async ({ organisation }) =>
          (await open.where('orgId', '=', organisation.id).execute()).map(
            ({ number, assigneeId, departmentId }) => ({
              name: number,
              assigneeId,
              uses: [departmentId],
            }),
          ),
      },
    ],
    objections: (change) => lostAcceptors(db, change),
  };
}

/** A hazard's level, who is next and when, and who has been told. */
export async function alertsOf(
  services: Services,
  caller: Caller,
  id: string,
): Promise<HazardAlerts> {
  const { db } = services;
  const { directory, now } = caller;
  const hazard = await loadHazard(db, caller, id);
  const [past, told] = await Promise.all([
    noticesAbout(db, [id]),
    sentAlertsAbout(db, directory, id),
  ]);
  const planned = plannedAlerts(hazardObligations(services), hazard, { directory, past, now });
  const climb = planned.find(tellsTheChain);
  const next = climb && {
    at: toIso(climb.at),
    level: climb.escalationLevel,
    isReminder: climb.event === 'reminder',
    names: namesOf(directory, climb),
  };
  return { escalationLevel: hazard.escalationLevel, next: next ?? null, told };
}
