import { HOUR, SECOND } from '@safety/domain/common/time';

import { termList, tidyTermIndex } from '../platform/db/term-index';
import { AUDITED_EVENTS, eventsIn } from '../platform/events';
import type { Worker } from '../platform/jobs/workers';
import { tagTerm, textTerms } from '../platform/search-text';
import type { Platform } from '../platform/services';
import type { StoredEvent } from './stored-event';

const QUOTED_ID = /(?<=")[0-9a-f]{8}-[0-9a-f-]{27}(?=")/g;

const EVENTS_BETWEEN_TIDYINGS = 100;

/** Hours in each size of time span. An event is tagged with the span of each size that it is in. */
const SPANS = [8 ** 6, 8 ** 5, 8 ** 4, 8 ** 3, 8 ** 2, 8, 1];

/** The index's names for what a search can filter by. */
export const TAGS = {
  entity: (entity: string) => `entity:${entity}`,
  action: (action: string) => `action:${action}`,
  department: (id: string) => `department:${id}`,
  area: (id: string) => `area:${id}`,
  involving: (id: string) => `involving:${id}`,
  actor: (id: string) => `actor:${id}`,
  span: (hour: number, size: number) => `span:${size}:${Math.floor(hour / size)}`,
};

/** The fewest spans that cover the time from one instant up to another. */
export function spanTags(from: number, until: number): string[] {
  const tags = [];
  const end = Math.ceil(until / HOUR);
  for (let hour = Math.floor(from / HOUR); hour < end;) {
    const size = SPANS.find((span) => hour % span === 0 && hour + span <= end) ?? 1;
    tags.push(TAGS.span(hour, size));
    hour += size;
  }
  return tags;
}

/** An event's `terms` column. It involves its actor, its subject and each id in its detail. */
export function termsOf(event: Omit<StoredEvent, 'id'>, searchText: string): string {
  const { orgId, entity, actorId, departmentId, areaId } = event;
  const involved = [
    actorId,
    entity === 'user' ? event.entityId : null,
    ...(event.detail.match(QUOTED_ID) ?? []),
  ];
  const tags = [
    TAGS.entity(entity),
    TAGS.action(event.action),
    actorId && TAGS.actor(actorId),
    departmentId && TAGS.department(departmentId),
    areaId && TAGS.area(areaId),
    ...involved.map((id) => id && TAGS.involving(id)),
    ...SPANS.map((size) => TAGS.span(Math.floor(event.at / HOUR), size)),
  ];
  return termList([
    ...textTerms(orgId, searchText),
    ...tags.flatMap((tag) => (tag ? tagTerm(orgId, tag) : [])),
  ]);
}

export function indexTidier({ db, onCommit }: Platform): Worker {
  let added = 0;
  onCommit((writes) => (added += eventsIn(writes, AUDITED_EVENTS).length));
  return {
    name: 'index tidier',
    everyMs: SECOND / 2,
    async run() {
      if (added < EVENTS_BETWEEN_TIDYINGS) return;
      added = 0;
      await tidyTermIndex(db, 'auditEvents');
    },
  };
}
