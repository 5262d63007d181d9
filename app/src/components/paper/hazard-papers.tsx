import { type HazardPaper, papersOf } from '@safety/domain/audit/paper-api';
import { PAPER_NAMES } from '@safety/domain/audit/paper-events';
import type { HazardDetail } from '@safety/domain/hazards/views';
import FileText from 'lucide-react-native/icons/file-text';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Spinner } from '@/components/ui/icon';
import { Row, Section } from '@/components/ui/section';
import { useCan } from '@/hooks/use-membership';
import { useLanguage } from '@/lib/i18n';

import { useExport } from './use-export';

function PaperRow({ kind, hazardId }: { kind: HazardPaper; hazardId: string }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { current, start } = useExport();
  return (
    <Row
      testID={`export-${kind}`}
      icon={kind === 'pack' ? Package : FileText}
      label={PAPER_NAMES[kind][language]}
      detail={current ? t('paper:making') : t(`paper:about.${kind}`)}
      trailing={current ? <Spinner /> : null}
      onPress={current ? undefined : () => start({ kind, hazardId })}
    />
  );
}

export function HazardPapers({ hazard }: { hazard: HazardDetail }): ReactNode {
  const { t } = useTranslation();
  return useCan('records.read') ? (
    <Section title={t('paper:papers')}>
      {papersOf(hazard).map((kind) => (
        <PaperRow key={kind} kind={kind} hazardId={hazard.id} />
      ))}
    </Section>
  ) : null;
}
