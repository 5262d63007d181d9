import type { Bilingual } from '../common/language';

/** Most urgent first. Alarms are `critical` or `warning`, and a major hazard is `major`. */
export const URGENCIES = ['critical', 'major', 'warning', 'normal'] as const;
export type Urgency = (typeof URGENCIES)[number];

/** How far something has climbed the chain, and why it may climb further. */
export interface EscalationState {
  level: number;
  /** When the chain was last told. */
  escalatedAt: number | null;
  /** Since when nobody has taken it on: an unassigned hazard, an unacknowledged alarm. */
  waitingSince: number | null;
  /** The end of its deadline, while it is open. */
  overdueFrom: number | null;
  /** Each step hears once, and the last is not reminded. */
  withoutReminders?: boolean;
}

/** The one thing to do about an obligation. The app picks its button by `name`. */
export interface Action {
  name: string;
  label: Bilingual;
}

/** Something that waits on someone, in the terms that all kinds share. */
export interface Obligation {
  /** The id of its subject, which its alerts also carry. */
  id: string;
  /** The app's screen for it. */
  path: string;
  number: string | null;
  title: Bilingual;
  place: string | null;
  departmentId: string | null;
  /** Null when it waits on any of several people, such as a department's managers. */
  assigneeId: string | null;
  action: Action;
  urgency: Urgency;
  /** It is overdue from then on. */
  dueAt: number | null;
  /** Null for work that never climbs the chain. */
  escalation: EscalationState | null;
}

/** Sorts as text: by urgency, then by what is due first. */
export function priorityOf({ urgency, dueAt }: Obligation): string {
  const due = String(dueAt ?? Number.MAX_SAFE_INTEGER).padStart(16, '0');
  return `${URGENCIES.indexOf(urgency)}.${due}`;
}
