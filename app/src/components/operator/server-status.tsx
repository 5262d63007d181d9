import { MINUTE } from '@safety/domain/common/time';
import {
  type BackupStatus,
  monitoringApi,
  type ServerStatus as Status,
} from '@safety/domain/monitoring/api';
import { describeProblem, formatSpace, isWarning } from '@safety/domain/monitoring/problems';
import Activity from 'lucide-react-native/icons/activity';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/query-view';
import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Row, Section } from '@/components/ui/section';
import { useApi } from '@/hooks/use-api';
import { useFormat } from '@/hooks/use-format';
import { useLanguage } from '@/lib/i18n';

function ProblemBanners({ problems, backup }: Status): ReactNode {
  const language = useLanguage();
  return problems.map((problem) => {
    const words = describeProblem(problem)[language];
    const reason = problem.kind === 'backup_failed' ? backup.failure : null;
    return (
      <Banner
        key={problem.kind}
        testID="server-problem"
        tone={isWarning(problem) ? 'warning' : 'error'}
        message={reason ? `${words}\n${reason}` : words}
      />
    );
  });
}

function BackupWarnings({ kept, last, onAnotherDisk }: BackupStatus): ReactNode {
  const { t } = useTranslation();
  const warnings =
    kept === 0
      ? [t('operator:server.backupsOff')]
      : [
          !onAnotherDisk && t('operator:server.sameDisk'),
          last?.hasEvidence === false && t('operator:server.noEvidence'),
          last?.damaged && t('operator:server.damaged', { files: last.damaged }),
        ];
  return warnings.map((message) =>
    message ? (
      <Banner key={message} testID="backup-warning" tone="warning" message={message} />
    ) : null,
  );
}

function Figures({ problems, freeBytes, backup }: Status): ReactNode {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const { kept, folder, last } = backup;
  const isWell = problems.length === 0;
  const troubled = problems.every(isWarning) ? 'warning' : 'error';
  const noBackup = t(kept > 0 ? 'operator:server.noBackup' : 'operator:server.off');
  return (
    <Section
      testID="server-status"
      title={t('operator:server.title')}
      note={kept > 0 ? t('operator:server.rotation', { folder, kept }) : undefined}
    >
      <Row
        icon={Activity}
        label={t('operator:server.health')}
        trailing={
          <Badge
            tone={isWell ? 'success' : troubled}
            label={t(isWell ? 'operator:server.well' : 'operator:server.unwell')}
          />
        }
      />
      <Row icon={HardDrive} label={t('operator:server.space')} value={formatSpace(freeBytes)} />
      <Row
        testID="last-backup"
        icon={DatabaseBackup}
        label={t('operator:server.backup')}
        value={last ? dateTime(last.at) : noBackup}
      />
    </Section>
  );
}

export function ServerStatus(): ReactNode {
  const query = useApi(monitoringApi.status, { refetchInterval: MINUTE });
  return (
    <QueryView query={query}>
      {(status) => (
        <>
          <ProblemBanners {...status} />
          <Figures {...status} />
          <BackupWarnings {...status.backup} />
        </>
      )}
    </QueryView>
  );
}
