import { CHANNELS } from '@safety/domain/alerts/notifier';
import type { Occurrence } from '@safety/domain/alerts/routing';
import { DAY, HOUR } from '@safety/domain/common/time';
import { describeProblem, isWarning, type Problem } from '@safety/domain/monitoring/problems';
import {
  type Directory,
  holdersOf,
  type Member,
  statusOf,
} from '@safety/domain/organisations/directory';

import { membershipsOf } from '../accounts/memberships';
import { openConnections } from '../alerts/connections';
import { envelopeOf } from '../alerts/dispatch';
import type { Gateway } from '../alerts/gateway';
import { insertAlerts, noticeRows } from '../alerts/queue';
import type { Services } from '../organisations/directories';
import { ignoreLostRace } from '../platform/db/committer';
import type { NewRow } from '../platform/db/tables';
import { insert, update } from '../platform/db/writes';
import { sharedAddress } from '../platform/http/shared-address';

const REMIND_AFTER = DAY;
/** A problem that has been gone this long is alerted again if it returns. */
const OVER_AFTER = HOUR;

interface Audience {
  directory: Directory;
  members: Member[];
  path: string;
}

/** The operator or, on a server that has none in any organisation, the admins of its first. */
async function audienceOf({ db, directoryOf }: Services, now: number): Promise<Audience | null> {
  const operator = await db
    .selectFrom('users')
    .select('id')
    .where('operator', '=', 1)
    .executeTakeFirst();
  const memberships = operator ? await membershipsOf(db, operator.id) : [];
  const own = memberships.find((membership) => statusOf(membership, now) === 'active');
  if (own) {
    const directory = await directoryOf(own.orgId);
    const member = directory.members.get(own.userId);
    if (member) return { directory, members: [member], path: '/operator' };
  }
  const first = await db
    .selectFrom('organisations')
    .select('id')
    .orderBy('createdAt')
    .limit(1)
    .executeTakeFirst();
  if (!first) return null;
  const directory = await directoryOf(first.id);
  return { directory, members: holdersOf(directory, 'admin', now), path: '/' };
}

function alertRows(
  { directory, members, path }: Audience,
  problem: Problem,
  now: number,
): NewRow<'alerts'>[] {
  const { id, name } = directory.organisation;
  const occurrence: Occurrence = {
    event: 'server_problem',
    subject: { kind: 'server', id: problem.kind, path },
    departmentId: null,
    urgent: !isWarning(problem),
    level: null,
    number: null,
    place: name,
    title: describeProblem(problem),
  };
  const channels = new Set(CHANNELS);
  return members.flatMap((member) =>
    noticeRows(id, occurrence, { member, channels, standsInFor: null }, now),
  );
}

/** Tells the operator of each problem when it starts, and daily while it lasts. */
export function operatorAlerts(
  services: Services,
): (problems: Problem[], now: number) => Promise<void> {
  const { db, commit, log } = services;
  const { sms } = openConnections(services);
  let gateway: Gateway | null = null;
  let audience: Audience | null = null;
  let textedAt = -Infinity;

  async function queue(to: Audience, problem: Problem, now: number): Promise<void> {
    const id = problem.kind;
    const was = await db
      .selectFrom('serverProblems')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    const isKnown =
      was &&
      Math.abs(now - was.seenAt) < OVER_AFTER &&
      Math.abs(now - was.alertedAt) < REMIND_AFTER;
    const times = { seenAt: now, alertedAt: isKnown ? was.alertedAt : now };
    const alerts = isKnown ? [] : alertRows(to, problem, now);
    await commit([
      was
        ? update('serverProblems', { id, alertedAt: was.alertedAt }, times)
        : insert('serverProblems', { id, ...times }),
      ...insertAlerts(alerts),
    ]);
    if (!isKnown) log.error({ problem: id }, describeProblem(problem).en);
  }

  /** Nothing can be queued without the database, so this goes straight to the gateway, each hour. */
  async function textDirectly(to: Audience, problem: Problem, now: number): Promise<void> {
    if (!gateway || Math.abs(now - textedAt) < HOUR) return;
    for (const alert of alertRows(to, problem, now).filter(({ channel }) => channel === 'sms')) {
      const { userId, title, body } = alert;
      const phone = to.directory.members.get(userId)?.phone ?? '';
      await gateway.send(
        userId,
        'sms',
        title,
        body,
        envelopeOf(alert, to.directory, phone, sharedAddress(services)),
      );
      textedAt = now;
    }
  }

  return async (problems, now) => {
    // Looked up while all is well too, and kept for when the database cannot be read.
    audience = await audienceOf(services, now).catch(() => audience);
    gateway = await sms.gateway().catch(() => gateway);
    if (!audience) return;
    const outage = problems.find(({ kind }) => kind === 'database_unwritable');
    if (outage) return textDirectly(audience, outage, now);
    for (const problem of problems) await ignoreLostRace(queue(audience, problem, now));
  };
}
