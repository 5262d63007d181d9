import { verbsOf } from '@safety/domain/accounts/access';
import type { Topic } from '@safety/domain/alerts/topics';
import { actorOf, type Directory } from '@safety/domain/organisations/directory';

import type { Services } from '../../organisations/directories';
import type { Database } from '../../platform/db/tables';
import { IDS_A_STATEMENT } from '../../platform/db/writes';
import type { Audience } from '../../platform/events';

const INVOLVED = 'involved:';

type People = Map<Audience, string[]>;

function add(people: People, audience: Audience, userId: string): void {
  if (people.has(audience)) people.get(audience)?.push(userId);
  else people.set(audience, [userId]);
}

const indexes = new WeakMap<Directory, People>();

/** Every audience that the directory alone decides, worked out once for each revision. */
function membersByAudience(directory: Directory): People {
  const known = indexes.get(directory);
  if (known) return known;
  const people: People = new Map();
  for (const member of directory.members.values()) {
    const actor = actorOf(directory, member);
    const { userId, departmentId, headOf } = actor;
    add(people, `user:${userId}`, userId);
    if (departmentId) add(people, `department:${departmentId}`, userId);
    for (const headed of headOf) add(people, `head:${headed}`, userId);
    for (const verb of verbsOf(actor)) add(people, `can:${verb}`, userId);
  }
  for (const { id, memberIds } of directory.roster.crews) {
    for (const userId of memberIds) add(people, `crew:${id}`, userId);
  }
  indexes.set(directory, people);
  return people;
}

async function peopleInvolved(db: Database, audiences: Audience[]): Promise<People> {
  const people: People = new Map();
  const unasked = audiences
    .filter((audience) => audience.startsWith(INVOLVED))
    .map((audience) => audience.slice(INVOLVED.length));
  while (unasked.length > 0) {
    const ids = unasked.splice(0, IDS_A_STATEMENT);
    const alerted = db
      .selectFrom('alerts')
      .select(['subjectId', 'userId'])
      .where('subjectId', 'in', ids);
    const rows = await db
      .selectFrom('auditEvents')
      .select(['entityId as subjectId', 'actorId as userId'])
      .where('entityId', 'in', ids)
      .union(alerted)
      .execute();
    for (const { subjectId, userId } of rows) {
      if (userId) add(people, `${INVOLVED}${subjectId}`, userId);
    }
  }
  return people;
}

/** The topics that each person is to hear of, by user id. */
export async function topicsFor(
  { db, directoryOf }: Services,
  orgId: string,
  changes: [Topic, Audience][],
): Promise<Map<string, Set<Topic>>> {
  const members = membersByAudience(await directoryOf(orgId));
  const involved = await peopleInvolved(
    db,
    changes.map(([, audience]) => audience),
  );
  const topics = new Map<string, Set<Topic>>();
  for (const [topic, audience] of changes) {
    for (const userId of members.get(audience) ?? involved.get(audience) ?? []) {
      topics.set(userId, (topics.get(userId) ?? new Set()).add(topic));
    }
  }
  return topics;
}
