import { recordsApi } from '@safety/domain/audit/records-api';
import { SECOND } from '@safety/domain/common/time';
import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { saveFile } from '@/api/save-file';
import { QueryView } from '@/components/common/query-view';
import { showFailure } from '@/components/common/show-failure';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { LabelledValue } from '@/components/ui/labelled-value';
import { Text } from '@/components/ui/text';
import { useApi, useApiMutation } from '@/hooks/use-api';
import { useFormat } from '@/hooks/use-format';

import { AuditFrame } from './audit-frame';
import { VerificationCard } from './verification-card';

function SaveCheckpoint(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const request = useApiMutation(recordsApi.saveCheckpoint);

  async function save(): Promise<void> {
    const checkpoint = await request.mutateAsync({ body: {} });
    const day = format.dateTime(checkpoint.sealedAt, 'yyyy-MM-dd');
    await saveFile(recordsApi.checkpointFile, {
      name: `checkpoint-${day}-${checkpoint.number}.json`,
      params: { hash: checkpoint.hash },
    });
  }

  return (
    <Button
      testID="save-checkpoint"
      variant="outline"
      icon={Download}
      label={t('audit:checkpoint.save')}
      loading={request.isPending}
      onPress={() => void save().catch(showFailure)}
    />
  );
}

export function IntegrityView(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [following, setFollowing] = useState(false);
  const status = useApi(recordsApi.integrity, { refetchInterval: following ? SECOND : undefined });
  const running = status.data?.verification?.report === null;
  if (running !== following) setFollowing(running);

  return (
    <AuditFrame view="integrity" onRefresh={status.refetch}>
      <QueryView query={status}>
        {({ verification, sealed, fingerprint }) => (
          <>
            <VerificationCard latest={verification} />
            <Card title={t('audit:checkpoint.title')} className="gap-3">
              <Text variant="secondary">{t('audit:checkpoint.about')}</Text>
              <LabelledValue
                label={t('audit:checkpoint.sealed')}
                value={
                  sealed
                    ? t('audit:checkpoint.upTo', {
                        events: sealed.events,
                        at: format.dateTime(sealed.sealedAt),
                      })
                    : null
                }
              />
              <LabelledValue
                testID="fingerprint"
                label={t('audit:checkpoint.fingerprint')}
                value={fingerprint.replace(/.{8}(?!$)/g, '$& ')}
              />
              <SaveCheckpoint />
            </Card>
          </>
        )}
      </QueryView>
    </AuditFrame>
  );
}
