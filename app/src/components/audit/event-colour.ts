import type { AuditEvent } from '@safety/domain/audit/api';

import type { ColorToken } from '@/lib/theme/colors';

const HAZARD_STEPS: Record<string, ColorToken> = {
  accept: 'success-solid',
  reject: 'error-solid',
  escalate: 'warning-solid',
  remind: 'warning-solid',
  dismiss: 'neutral-solid',
};

/** A hazard's steps stand out from housekeeping, and its verdicts from its other steps. */
export function eventColour({ entity, action }: AuditEvent): ColorToken {
  return entity === 'hazard' ? (HAZARD_STEPS[action] ?? 'accent') : 'input';
}
