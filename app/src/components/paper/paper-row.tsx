import type { ExportRequest } from '@safety/domain/audit/paper-api';
import { PAPER_NAMES } from '@safety/domain/audit/paper-events';
import FileText from 'lucide-react-native/icons/file-text';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Spinner } from '@/components/ui/icon';
import { Row } from '@/components/ui/section';
import { useLanguage } from '@/lib/i18n';

import { useExport } from './use-export';

export function PaperRow({ request, about }: { request: ExportRequest; about: string }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { current, start } = useExport();
  const { kind } = request;
  return (
    <Row
      testID={`export-${kind}`}
      icon={kind === 'pack' ? Package : FileText}
      label={PAPER_NAMES[kind][language]}
      detail={current ? t('paper:making') : about}
      trailing={current ? <Spinner /> : null}
      onPress={current ? undefined : () => start(request)}
    />
  );
}
