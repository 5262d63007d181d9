import { userEvents } from '../accounts/events';
import { alertEvents } from '../alerts/events';
import { hazardEvents } from '../hazards/events';
import {
  areaEvents,
  departmentEvents,
  jobTypeEvents,
  organisationEvents,
} from '../organisations/events';
import type { EventWording, Phrase } from './wording';

/** Every kind of event. The server can write only what is listed, so each one has its words. */
const CATALOGUE = {
  hazard: hazardEvents,
  alert: alertEvents,
  user: userEvents,
  organisation: organisationEvents,
  department: departmentEvents,
  area: areaEvents,
  job_type: jobTypeEvents,
};

export type Entity = keyof typeof CATALOGUE;
export type ActionOn<E extends Entity> = keyof (typeof CATALOGUE)[E] & string;

export function phraseFor(event: { entity: string; action: string }): Phrase {
  const wordings: Record<string, EventWording> = CATALOGUE;
  // An older app can meet an action that a newer server wrote.
  return wordings[event.entity]?.[event.action] ?? { zh: event.action, en: event.action };
}
