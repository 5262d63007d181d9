import type { MemberStatus } from '@safety/domain/organisations/directory';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';

const TONES = {
  invited: 'warning',
  active: 'success',
  deactivated: 'neutral',
  expired: 'error',
} as const;

interface Standing {
  status: MemberStatus;
  invitationExpired?: boolean;
}

export function shownStatus({ status, invitationExpired }: Standing): keyof typeof TONES {
  return status === 'invited' && invitationExpired ? 'expired' : status;
}

export function PersonStatus(standing: Standing): ReactNode {
  const { t } = useTranslation();
  const status = shownStatus(standing);
  return <Badge tone={TONES[status]} label={t(`admin:people.status.${status}`)} />;
}
