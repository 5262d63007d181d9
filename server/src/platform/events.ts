import type { Verb } from '@safety/domain/accounts/access';
import type { Topic } from '@safety/domain/alerts/topics';
import { type ActionOn, CATALOGUE, type Entity } from '@safety/domain/audit/catalogue';

import type { AnyEvent, Write } from './db/writes';
import type { Author } from './http/caller';

/**
 * Members of an organisation. `head` is whoever heads that department or one above it, and
 * `involved` whoever has acted on the thing with that id or been alerted about it.
 */
export type Audience =
  `can:${Verb}` | `${'user' | 'crew' | 'department' | 'head' | 'involved'}:${string}`;

/** The payload of every event in the audit catalogue. */
export interface Audited {
  author: Author;
  entityId: string;
  /** What the thing is called now, since names change and events do not. */
  subject: string;
  /** Its department, whose heads may read the event. */
  departmentId?: string | null;
  areaId?: string | null;
  /**
   * Names and words for people, beside ids and hashes for programs. Never a secret. A person's id
   * puts the event in their history, and `evidence` lists the hashes of files that it seals.
   */
  detail?: Record<string, unknown>;
  /** Who can see the thing, besides the author and those who may read the event. */
  seenBy?: Audience[];
}

/**
 * Payloads by event name, which each feature adds to beside its listeners. An event in the audit
 * catalogue is listed only if its listeners need more than `Audited`.
 */
export interface Events {
  /** Open apps of these people fetch what shows the topic again. */
  'apps.refresh': { orgId: string; topic: Topic; audiences: Audience[] };
}

export type AuditedName<E extends Entity = Entity> = { [K in E]: `${K}.${ActionOn<K>}` }[E];
export type EventName = AuditedName | keyof Events;

export type Payloads = {
  [N in EventName]: (N extends AuditedName ? Audited : unknown) &
    (N extends keyof Events ? Events[N] : unknown);
};

/** Something that has happened. It travels with a decision's writes. */
interface Event<N extends EventName> extends AnyEvent {
  name: N;
  payload: Payloads[N];
}

/** Answers the events among these writes with further writes. */
export type Listener = (writes: readonly Write[]) => Write[];

export function emit<N extends EventName>(name: N, payload: Payloads[N]): Write {
  return { kind: 'event', name, payload };
}

/** The names of everything that the audit catalogue lists for these kinds of thing. */
export function eventsOf<E extends Entity>(...entities: E[]): AuditedName<E>[] {
  return entities.flatMap((entity) =>
    Object.keys(CATALOGUE[entity]).map((action) => `${entity}.${action}` as AuditedName<E>),
  );
}

export const AUDITED_EVENTS = eventsOf(...(Object.keys(CATALOGUE) as Entity[]));

export function eventsIn<N extends EventName>(
  writes: readonly Write[],
  names: readonly N[],
): Event<N>[] {
  const events = writes.filter(
    (write) => write.kind === 'event' && names.includes(write.name as N),
  );
  return events as Event<N>[];
}

/** `react` is pure. Whatever takes a query is read by the decision, and comes in the payload. */
export function on<N extends EventName>(
  names: readonly N[],
  react: (payload: Payloads[N], name: N) => Write[],
): Listener {
  return (writes) => eventsIn(writes, names).flatMap(({ name, payload }) => react(payload, name));
}

/** The writes, followed by what the listeners add, and by their answers to any events in that. */
export function applyListeners(listeners: readonly Listener[], writes: Write[]): Write[] {
  if (!writes.some(({ kind }) => kind === 'event')) return writes;
  const added = listeners.flatMap((listener) => listener(writes));
  return [...writes, ...applyListeners(listeners, added)];
}

/** Those who oversee what happens in a department, or in none. */
export function overseersOf(departmentId?: string | null): Audience[] {
  return departmentId ? ['can:scope.all', `head:${departmentId}`] : ['can:scope.all'];
}
