import type { Occurrence } from '@safety/domain/alerts/routing';
import { MINUTE } from '@safety/domain/common/time';
import { type Directory, type Member, presentMember } from '@safety/domain/organisations/directory';

import { system } from '../audit/author';
import type { Services } from '../organisations/directories';
import { personEvent } from '../organisations/people';
import type { Database, Row } from '../platform/db/tables';
import { raiseRevision, update, type Write } from '../platform/db/writes';
import { emit, on } from '../platform/events';
import { eachRow } from '../platform/jobs/each-row';
import type { Worker } from '../platform/jobs/workers';
import { queueAlerts } from './queue';

declare module '../platform/events' {
  interface Events {
    /** All that one look found in an organisation, which make one alert. */
    'invitations.expire': { directory: Directory; expired: Member[]; now: number };
  }
}

const NAMES_SHOWN = 3;

type Changed = Pick<Row<'memberships'>, 'orgId' | 'userId' | 'invitationExpiredAt'>;

/** Those whose last code has run out since the last look, or who have been given a new one. */
function wronglyMarked(db: Database, now: number): Promise<Changed[]> {
  return db
    .selectFrom('memberships as m')
    .select(['orgId', 'userId', 'invitationExpiredAt'])
    .where('joinedAt', 'is', null)
    .where('deactivatedAt', 'is', null)
    .where((eb) => {
      const hasCode = eb.exists(
        eb
          .selectFrom('inviteCodes as code')
          .select('hash')
          .whereRef('code.userId', '=', 'm.userId')
          .whereRef('code.orgId', '=', 'm.orgId')
          .where('expiresAt', '>', now),
      );
      return eb.or([
        eb('invitationExpiredAt', 'is', null).and(eb.not(hasCode)),
        eb('invitationExpiredAt', 'is not', null).and(hasCode),
      ]);
    })
    .execute();
}

function newsOf({ organisation }: Directory, people: Member[]): Occurrence {
  const names = people.slice(0, NAMES_SHOWN).map(({ name }) => name);
  const more = people.length - names.length;
  return {
    event: 'invitation_expired',
    subject: { kind: 'person', id: organisation.id, path: '/admin/people' },
    departmentId: null,
    urgent: false,
    level: null,
    number: null,
    place: organisation.name,
    title: {
      zh: names.join('、') + (more > 0 ? `等 ${people.length} 人` : ''),
      en: names.join(', ') + (more > 0 ? ` and ${more} more` : ''),
    },
  };
}

function mark(directory: Directory, member: Member, expiredAt: number | null): Write {
  const { userId, invitationExpiredAt } = member;
  return update(
    'memberships',
    { orgId: directory.organisation.id, userId, joinedAt: null, invitationExpiredAt },
    { invitationExpiredAt: expiredAt },
  );
}

async function review(
  services: Services,
  orgId: string,
  changed: Changed[],
  now: number,
): Promise<void> {
  const directory = await services.directoryOf(orgId);
  const whose = (wasMarked: boolean): Member[] =>
    changed
      .filter((row) => row.orgId === orgId && (row.invitationExpiredAt !== null) === wasMarked)
      .flatMap(({ userId }) => presentMember(directory, userId, now) ?? [])
      // Another process may have got there first.
      .filter(({ invitationExpiredAt }) => (invitationExpiredAt !== null) === wasMarked);
  const expired = whose(false);
  await services.commit([
    ...whose(true).flatMap((member) => [mark(directory, member, null), raiseRevision(orgId)]),
    ...expired.flatMap((member) => [
      mark(directory, member, now),
      personEvent(system(orgId, now), member, 'invitation_expire'),
    ]),
    ...(expired.length > 0 ? [emit('invitations.expire', { directory, expired, now })] : []),
  ]);
}

/** Stops the alerts of people whose invite code has run out, and resumes them with a new code. */
export function invitationWatch(services: Services): Worker {
  return {
    name: 'expired invitations',
    everyMs: MINUTE,
    wakeOn: ['user.reinvite'],
    async run(now) {
      const changed = await wronglyMarked(services.db, now);
      const orgIds = [...new Set(changed.map(({ orgId }) => orgId))];
      await eachRow(orgIds, (orgId) => review(services, orgId, changed, now));
    },
  };
}

export const invitationListeners = [
  on(['invitations.expire'], ({ directory, expired, now }) => {
    const members = new Map(directory.members);
    for (const member of expired)
      members.set(member.userId, { ...member, invitationExpiredAt: now });
    return queueAlerts({ ...directory, members }, newsOf(directory, expired), now);
  }),
];
