import type { AuditEvent } from '../audit/api';
import type { HazardLevel } from '../hazards/model';
import type { Plan } from '../hazards/plan';

type Standing = Plan & { level: HazardLevel };

/** A hazard's level and plan at an instant: today's, with every later change undone. */
export function levelAndPlanAt(
  today: Standing,
  history: readonly AuditEvent[],
  instant: number,
): Standing {
  const later = history.filter(({ at }) => Date.parse(at) >= instant);
  return Object.assign({ ...today }, ...later.reverse().map(({ detail }) => detail.before));
}
