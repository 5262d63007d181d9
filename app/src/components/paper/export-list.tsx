import type { ListExport } from '@safety/domain/audit/paper-api';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Spinner } from '@/components/ui/icon';

import { useExport } from './use-export';

export function ExportList({ request }: { request: ListExport }): ReactNode {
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
      testID={`export-${request.kind}`}
      icon={Download}
      label={t('paper:exportResults')}
      onPress={() => start(request)}
    />
  );
}
