import { agendaOf, type PastNotice, type PlannedAlert } from '@safety/domain/alerts/hazard-agenda';
import { type HazardAlerts, inboxApi } from '@safety/domain/alerts/inbox-api';
import { MINUTE, toIso } from '@safety/domain/common/time';
import { gridSubjectId } from '@safety/domain/grid/alerts';
import { type Directory, memberName } from '@safety/domain/organisations/directory';

import { sentAlertsAbout } from '../alerts/inbox/sent-alerts';
import { noticesAbout } from '../alerts/past-notices';
import { system } from '../audit/author';
import type { Services } from '../organisations/directories';
import type { Database } from '../platform/db/tables';
import { update, type Write } from '../platform/db/writes';
import { emit } from '../platform/events';
import type { Feature } from '../platform/feature';
import type { Caller } from '../platform/http/caller';
import { respond } from '../platform/http/routes';
import { eachRow, inBatches, oncePerKey } from '../platform/jobs/each-row';
import { loadHazard } from './access';
import { resetHazardTimes } from './future-times';
import { raiserAlerts } from './grid-notices';
import { hazardAlerts } from './notices';
import { aboutHazard, type HazardRow } from './views';

function namesOf(directory: Directory, { userIds }: PlannedAlert): string[] {
  return userIds.flatMap((userId) => memberName(directory, userId) ?? []);
}

function tellsTheChain(planned: PlannedAlert): planned is Required<PlannedAlert> {
  return planned.escalationLevel !== undefined;
}

function climbEvent(
  directory: Directory,
  hazard: HazardRow,
  planned: PlannedAlert,
  now: number,
): Write {
  const name = planned.event === 'reminder' ? 'hazard.remind' : 'hazard.escalate';
  return emit(name, {
    author: system(hazard.orgId, now),
    ...aboutHazard(hazard),
    detail: {
      escalationLevel: hazard.escalationLevel,
      escalatedTo: namesOf(directory, planned),
      assigneeId: hazard.assigneeId,
    },
  });
}

/** Does whatever is due, and says when to look again. */
async function review(
  services: Services,
  directory: Directory,
  was: HazardRow,
  past: PastNotice[],
  now: number,
): Promise<Write[]> {
  const { id, orgId, version, reviewAt, escalatedAt } = was;
  const due = agendaOf(directory, was, past, now).filter(({ at }) => at <= now);
  const climb = due.find(tellsTheChain);
  const risen = climb && { escalationLevel: climb.escalationLevel, escalatedAt: now };
  const is = { ...was, ...risen };
  const next = agendaOf(directory, is, past, now).find(({ at }) => at > now);
  const author = system(orgId, now);
  const alerts = due.map(async ({ event, userIds }) =>
    event === 'grid_overdue'
      ? raiserAlerts(services, directory, author, is, event)
      : hazardAlerts(directory, author, is, event, userIds),
  );
  return [
    // Loses to a person's move, to an edit of the chain and to another process's sweep.
    update(
      'hazards',
      { id, version, reviewAt, escalatedAt },
      { ...risen, reviewAt: next?.at ?? null },
    ),
    ...(climb ? [climbEvent(directory, is, climb, now)] : []),
    ...(await Promise.all(alerts)).flat(),
  ];
}

async function reviewAll(services: Services, ids: string[], now: number): Promise<void> {
  const { db, commit } = services;
  // The hazards come first: whatever changes after this read makes their update lose.
  const hazards = await db
    .selectFrom('hazards')
    .selectAll()
    .where('id', 'in', ids)
    .where('reviewAt', '<=', now)
    .execute();
  const notices = await noticesAbout(db, [...ids, ...ids.map(gridSubjectId)]);
  const directoryOf = oncePerKey(services.directoryOf);
  await eachRow(hazards, async (hazard) => {
    // The grid's other alerts do not show that anybody at the enterprise has heard.
    const past = notices.filter(
      ({ subjectId, event }) =>
        subjectId === (event === 'grid_overdue' ? gridSubjectId(hazard.id) : hazard.id),
    );
    await commit(await review(services, await directoryOf(hazard.orgId), hazard, past, now));
  });
}

async function sweep(services: Services, now: number): Promise<void> {
  const due = await services.db
    .selectFrom('hazards')
    .select('id')
    .where('reviewAt', '<=', now)
    .orderBy('reviewAt')
    .execute();
  const ids = due.map(({ id }) => id);
  await eachRow(inBatches(ids), (batch) => reviewAll(services, batch, now), 1);
}

async function alertsOf(db: Database, caller: Caller, id: string): Promise<HazardAlerts> {
  const { directory, now } = caller;
  const hazard = await loadHazard(db, caller, id);
  const [past, told] = await Promise.all([
    noticesAbout(db, [id]),
    sentAlertsAbout(db, directory, id),
  ]);
  const climb = agendaOf(directory, hazard, past, now).find(tellsTheChain);
  const next = climb && {
    at: toIso(climb.at),
    level: climb.escalationLevel,
    isReminder: climb.event === 'reminder',
    names: namesOf(directory, climb),
  };
  return { escalationLevel: hazard.escalationLevel, next: next ?? null, told };
}

export function escalationFeature(services: Services): Feature {
  return {
    routes: [
      respond(inboxApi.ofHazard, ({ caller, params }) => alertsOf(services.db, caller, params.id)),
    ],
    workers: [{ name: 'escalation', everyMs: MINUTE, run: (now) => sweep(services, now) }],
    resetFutureTimes: (now) => resetHazardTimes(services, now),
  };
}
