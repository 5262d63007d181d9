import type { MemberStatus } from '@safety/domain/organisations/directory';
import { statusName } from '@safety/domain/organisations/people-words';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import { useLanguage } from '@/lib/i18n';

export const STATUS_TONES = {
  invited: 'warning',
  active: 'success',
  deactivated: 'neutral',
  expired: 'error',
} as const;

interface Standing {
  status: MemberStatus;
  invitationExpired?: boolean;
}

export function shownStatus({ status, invitationExpired }: Standing): keyof typeof STATUS_TONES {
  return status === 'invited' && invitationExpired ? 'expired' : status;
}

export function PersonStatus(standing: Standing): ReactNode {
  const label = statusName(standing)[useLanguage()];
  return <Badge tone={STATUS_TONES[shownStatus(standing)]} label={label} />;
}
