import type { ExportRequest } from '@safety/domain/audit/paper-api';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';

import { useExport } from './use-export';

interface ExportButtonProps {
  request: ExportRequest;
  disabled?: boolean;
}

export function ExportButton({ request, disabled }: ExportButtonProps): ReactNode {
  const { t } = useTranslation();
  const { current, start } = useExport();
  return (
    <>
      <Button
        testID={`export-${request.kind}`}
        icon={Download}
        label={current ? t('paper:making') : t('paper:export')}
        disabled={disabled}
        loading={current !== null}
        onPress={() => start(request)}
      />
      {current?.progress ? (
        <ProgressBar value={current.progress} label={t('paper:making')} />
      ) : null}
    </>
  );
}
