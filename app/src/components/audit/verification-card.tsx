import { describeFinding, parseCheckpoint } from '@safety/domain/audit/integrity';
import { recordsApi, type Verification } from '@safety/domain/audit/records-api';
import { notACheckpoint } from '@safety/domain/audit/refusals';
import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import FileCheck from 'lucide-react-native/icons/file-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showFailure } from '@/components/common/show-failure';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useApiMutation } from '@/hooks/use-api';
import { useFormat } from '@/hooks/use-format';
import { documents } from '@/lib/documents/documents';
import { useLanguage } from '@/lib/i18n';

const LARGEST_CHECKPOINT_BYTES = 10_000;

function Outcome({ verification }: { verification: Verification }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const format = useFormat();
  const { report, progress, askerName: name, startedAt } = verification;
  const asked = (
    <Text variant="meta">{t('audit:verify.asked', { name, at: format.dateTime(startedAt) })}</Text>
  );
  if (!report) {
    return (
      <>
        <Text>{t('audit:verify.running')}</Text>
        <ProgressBar value={progress} label={t('audit:verify.running')} />
        {asked}
      </>
    );
  }
  const { finding, checkpoint, ...counts } = report;
  const path = finding?.path;
  const lines = finding
    ? [describeFinding(finding)[language], t('audit:verify.whatNext')]
    : [
        t('audit:verify.checked', counts),
        ...(checkpoint ? [t('audit:verify.matches', { checkpoint })] : []),
      ];
  return (
    <>
      <Banner
        testID="verify-result"
        tone={finding ? 'error' : 'success'}
        title={t(finding ? 'audit:verify.failed' : 'audit:verify.intact')}
        message={lines.join('\n')}
      />
      {path ? (
        <Button
          testID="open-finding"
          variant="outline"
          icon={ArrowRight}
          label={t('audit:verify.open')}
          onPress={() => router.push(path)}
        />
      ) : null}
      {asked}
    </>
  );
}

export function VerificationCard({ latest }: { latest: Verification | null }): ReactNode {
  const { t } = useTranslation();
  const start = useApiMutation(recordsApi.verify);
  const busy = start.isPending || latest?.report === null;

  async function verifyAgainstFile(): Promise<void> {
    const file = await documents.pick('application/json');
    if (!file) return;
    if (file.size > LARGEST_CHECKPOINT_BYTES) throw notACheckpoint();
    await start.mutateAsync({ body: { checkpoint: parseCheckpoint(await file.text()) } });
  }

  return (
    <Card title={t('audit:verify.title')} className="gap-3">
      <Text variant="secondary">{t('audit:verify.about')}</Text>
      {latest ? <Outcome verification={latest} /> : null}
      <Button
        testID="verify"
        icon={ShieldCheck}
        label={t('audit:verify.start')}
        loading={busy}
        onPress={() => start.mutate({ body: {} }, { onError: showFailure })}
      />
      <Button
        testID="verify-against"
        variant="outline"
        icon={FileCheck}
        label={t('audit:verify.against')}
        disabled={busy}
        onPress={() => void verifyAgainstFile().catch(showFailure)}
      />
    </Card>
  );
}
