import type { MemberStatus } from '@safety/domain/organisations/directory';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';

const TONES = { invited: 'warning', active: 'success', deactivated: 'neutral' } as const;

export function PersonStatus({ status }: { status: MemberStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={TONES[status]} label={t(`admin:people.status.${status}`)} />;
}
