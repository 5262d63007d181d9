import { chainApi } from '@safety/domain/alerts/chain-api';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useApi } from '@/hooks/use-api';

/** Says so on the Admin screen when the admins stand in for the chain, or for a step of it. */
export function NoChainWarning(): ReactNode {
  const { t } = useTranslation();
  const steps = useApi(chainApi.get).data?.steps;
  if (!steps || (steps.length > 0 && !steps.some(({ hasLeft }) => hasLeft))) return null;
  return (
    <Banner
      testID="no-chain"
      tone="warning"
      message={t(steps.length > 0 ? 'inbox:chain.gap' : 'inbox:chain.missing')}
      action={{ label: t('inbox:chain.setUp'), onPress: () => router.push('/admin/chain') }}
    />
  );
}
