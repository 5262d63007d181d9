import type { AuditEvent } from '@safety/domain/audit/api';

import type { ColorToken } from '@/lib/theme/colors';

const FIELD_WORK = ['hazard', 'task', 'alarm'];

const STEPS: Record<string, ColorToken> = {
  accept: 'success-solid',
  complete: 'success-solid',
  clear: 'success-solid',
  reject: 'error-solid',
  raise: 'error-solid',
  overdue: 'warning-solid',
  escalate: 'warning-solid',
  remind: 'warning-solid',
  nudge: 'warning-solid',
  comment: 'neutral-solid',
  dismiss: 'neutral-solid',
};

/** Colours field work apart from administration, and outcomes apart from other steps. */
export function eventColour({ entity, action, detail }: AuditEvent): ColorToken {
  if (detail.finding) return 'error-solid';
  return FIELD_WORK.includes(entity) ? (STEPS[action] ?? 'accent') : 'input';
}
