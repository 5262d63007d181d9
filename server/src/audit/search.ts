import { type Expression, expressionBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';

import { contains } from '../platform/db/dialect';
import type { Database, Tables } from '../platform/db/tables';
import { idsWithTerms, type TermQuery } from '../platform/db/term-index';
import { patternTerms, searchPatterns, tagTerm } from '../platform/search-text';
import { spanTags, TAGS } from './indexing';
import { EVENT_COLUMNS, type StoredEvent } from './stored-event';

/** Everything given must hold. */
export interface Criteria {
  q?: string;
  entity?: string;
  entityId?: string;
  action?: string;
  actorId?: string;
  /** They did it, or it was done or assigned to them. */
  personId?: string;
  departmentIds?: readonly string[];
  areaId?: string;
  /** From the first instant up to the second. */
  during?: [number, number];
}

/** The id that a page lies below, newest first, or above, oldest first. */
type Start = { below: number } | { above: number };

const RECHECKED_AT_ONCE = 400;
const IDS_A_WINDOW = 2 ** 14;

const eb = expressionBuilder<Tables, 'auditEvents'>();

function mentioning(q: string | undefined): Expression<SqlBool> {
  return eb.and(searchPatterns(q).map((pattern) => contains('searchText', pattern)));
}

/** The exact test for a match. The index only supplies candidates for it. */
function matching(
  db: Database,
  orgId: string,
  criteria: Criteria,
): SelectQueryBuilder<Tables, 'auditEvents', StoredEvent> {
  const { q, entity, entityId, action, actorId, personId, departmentIds, areaId, during } =
    criteria;
  const conditions = [
    eb.and({ orgId, entity, entityId, action, actorId, areaId }),
    personId &&
      eb.or([
        eb('actorId', '=', personId),
        eb.and({ entity: 'user', entityId: personId }),
        contains('detail', `"${personId}"`),
      ]),
    departmentIds && eb('departmentId', 'in', departmentIds),
    during && eb('at', '>=', during[0]).and('at', '<', during[1]),
    mentioning(q),
  ];
  return db
    .selectFrom('auditEvents')
    .select(EVENT_COLUMNS)
    .where(eb.and(conditions.flatMap((condition) => condition || [])));
}

function termsFor(orgId: string, criteria: Criteria): TermQuery {
  const { q, entity, action, actorId, personId, departmentIds, areaId, during } = criteria;
  const tags = [
    // An action narrows nearly as much alone, and its kind would be one more long list to walk.
    entity && !action && TAGS.entity(entity),
    action && TAGS.action(action),
    actorId && TAGS.actor(actorId),
    personId && TAGS.involving(personId),
    areaId && TAGS.area(areaId),
  ].flatMap((tag) => tag || []);
  const groups = [departmentIds?.map(TAGS.department), during && spanTags(...during)];
  const termOf = (tag: string): number => tagTerm(orgId, tag);
  return {
    all: [...patternTerms(orgId, searchPatterns(q)), ...tags.map(termOf)],
    anyOf: groups.flatMap((group) => (group ? [group.map(termOf)] : [])),
  };
}

async function* candidates(
  db: Database,
  orgId: string,
  terms: TermQuery,
  start: Start,
): AsyncGenerator<number[]> {
  const end = (order: 'asc' | 'desc'): Expression<number | null> =>
    db
      .selectFrom('auditEvents')
      .select('id')
      .where('orgId', '=', orgId)
      .orderBy('id', order)
      .limit(1)
      .$asScalar();
  const { first, last } = await db
    .selectNoFrom([eb.parens(end('asc')).as('first'), eb.parens(end('desc')).as('last')])
    .executeTakeFirstOrThrow();
  if (first === null || last === null) return;
  if ('below' in start) {
    yield* idsWithTerms(db, 'auditEvents', terms, [first, Math.min(last, start.below - 1)]);
    return;
  }
  // The index gives the newest first, so it is read a window at a time, and each is turned round.
  for (let low = Math.max(first, start.above + 1); low <= last; low += IDS_A_WINDOW) {
    const ids: number[] = [];
    for await (const batch of idsWithTerms(db, 'auditEvents', terms, [
      low,
      low + IDS_A_WINDOW - 1,
    ])) {
      ids.push(...batch.filter((id) => id >= low));
    }
    yield ids.reverse();
  }
}

/** The matching events beyond `start`, nearest first. The caller has narrowed the scope. */
export async function findEvents(
  db: Database,
  orgId: string,
  criteria: Criteria,
  { limit, ...start }: Start & { limit: number },
): Promise<StoredEvent[]> {
  const terms = termsFor(orgId, criteria);
  if (terms.anyOf.some((group) => group.length === 0)) return [];
  const events = matching(db, orgId, criteria).orderBy('id', 'below' in start ? 'desc' : 'asc');
  if (criteria.entityId || terms.all.length + terms.anyOf.length === 0) {
    const beyond = 'below' in start ? eb('id', '<', start.below) : eb('id', '>', start.above);
    return events.where(beyond).limit(limit).execute();
  }

  const found: StoredEvent[] = [];
  const waiting: number[] = [];
  async function recheck(count: number): Promise<void> {
    const ids = waiting.splice(0, count);
    found.push(...(await events.where('id', 'in', ids).execute()));
  }
  // Nearly every candidate matches, so the first try takes only as many as are wanted.
  let wanted = limit;
  for await (const batch of candidates(db, orgId, terms, start)) {
    waiting.push(...batch);
    while (waiting.length >= wanted) {
      await recheck(wanted);
      if (found.length >= limit) return found.slice(0, limit);
      wanted = Math.min(2 * wanted, Math.max(limit, RECHECKED_AT_ONCE));
    }
  }
  if (waiting.length > 0) await recheck(waiting.length);
  return found.slice(0, limit);
}
