import type { AuditFilter } from '@safety/domain/audit/api';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Spinner } from '@/components/ui/icon';

import { useExport } from './use-export';

export function ExportEvents({ filter }: { filter: AuditFilter }): ReactNode {
  const { t } = useTranslation();
  const { current, start } = useExport();
  return current ? (
    <View
      accessible
      role="progressbar"
      aria-label={t('paper:making')}
      className="h-12 w-12 items-center justify-center"
    >
      <Spinner />
    </View>
  ) : (
    <IconButton
      testID="export-events"
      icon={Download}
      label={t('paper:exportResults')}
      onPress={() => start({ kind: 'events', filter })}
    />
  );
}
