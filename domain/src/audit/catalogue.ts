import { userEvents } from '../accounts/events';
import { chainCatalogue } from '../alerts/chain-events';
import { deliveryCatalogue } from '../alerts/events';
import { groupChatCatalogue } from '../alerts/group-events';
import { checklistEvents } from '../checklists/events';
import { deviceCatalogue } from '../devices/events';
import { emergencyCatalogue } from '../emergency/events';
import { equipmentEvents } from '../equipment/events';
import { examCatalogue } from '../exams/events';
import { gridCatalogue } from '../grid/events';
import { hazardEvents } from '../hazards/events';
import { inspectionCatalogue } from '../inspections/events';
import {
  areaEvents,
  departmentEvents,
  jobTypeEvents,
  organisationEvents,
} from '../organisations/events';
import { shiftCatalogue } from '../shifts/events';
import { teamCatalogue } from '../teams/events';
import { paperCatalogue } from './paper-events';
import { recordCatalogue } from './record-events';
import type { EventWording, Phrase } from './wording';

/** Every kind of event. The server can write only what is listed, so each one has its words. */
export const CATALOGUE = {
  hazard: hazardEvents,
  user: userEvents,
  organisation: organisationEvents,
  department: departmentEvents,
  area: areaEvents,
  job_type: jobTypeEvents,
  checklist: checklistEvents,
  equipment: equipmentEvents,
  ...emergencyCatalogue,
  ...gridCatalogue,
  ...examCatalogue,
  ...paperCatalogue,
  ...recordCatalogue,
  ...deviceCatalogue,
  ...inspectionCatalogue,
  ...shiftCatalogue,
  ...chainCatalogue,
  ...groupChatCatalogue,
  ...teamCatalogue,
  ...deliveryCatalogue,
};

export type Entity = keyof typeof CATALOGUE;
export type ActionOn<E extends Entity> = keyof (typeof CATALOGUE)[E] & string;

export function phraseFor(event: { entity: string; action: string }): Phrase {
  const wordings: Record<string, EventWording> = CATALOGUE;
  // An older app can meet an action that a newer server wrote.
  return wordings[event.entity]?.[event.action] ?? { zh: event.action, en: event.action };
}
