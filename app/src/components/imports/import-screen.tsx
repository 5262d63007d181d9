import {
  type ImportKind,
  importTemplateApi,
  MOST_MEGABYTES,
  MOST_ROWS,
} from '@safety/domain/imports/api';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { messageOf } from '@/api/errors';
import { saveFile } from '@/api/save-file';
import { Screen } from '@/components/common/screen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';

import { ImportReport } from './import-report';
import { useImport } from './use-import';

const NEXT_STEP = {
  staff: '/admin/codes',
  questions: '/questions',
  checklists: '/checklists',
  equipment: '/equipment',
} as const;

function ImportScreen({ kind }: { kind: ImportKind }): ReactNode {
  const { t } = useTranslation();
  const { choose, preview, confirm } = useImport(kind);
  const template = useMutation({
    async mutationFn() {
      const name = `${t(`imports:${kind}.template`)}.xlsx`;
      await saveFile(importTemplateApi[kind], { name });
    },
  });
  const chosen = preview.variables;
  const result = confirm.data ?? preview.data;
  const failure = preview.error ?? template.error;

  const footer = confirm.data ? (
    <Button
      testID="import-next"
      label={t(`imports:${kind}.next`)}
      onPress={() => router.dismissTo(NEXT_STEP[kind])}
    />
  ) : chosen && result?.imported ? (
    <>
      {confirm.error ? (
        <Banner tone="error" className="mb-2" message={messageOf(confirm.error)} />
      ) : null}
      <Button
        testID="import-confirm"
        label={t(`imports:${kind}.confirm`, { count: result.imported })}
        loading={confirm.isPending}
        onPress={() => confirm.mutate(chosen)}
      />
    </>
  ) : undefined;

  return (
    <Screen testID="import-screen" title={t(`imports:${kind}.title`)} width="form" footer={footer}>
      <Card className="gap-3">
        {result ? null : (
          <>
            <Text>{t(`imports:${kind}.about`)}</Text>
            <Text variant="secondary">
              {t('imports:limits', { rows: MOST_ROWS, megabytes: MOST_MEGABYTES })}
            </Text>
            <Button
              testID="import-template"
              variant="outline"
              icon={Download}
              label={t('imports:download')}
              loading={template.isPending}
              onPress={() => template.mutate()}
            />
          </>
        )}
        {chosen ? <Text variant="strong">{chosen.name}</Text> : null}
        <Button
          testID="import-choose"
          variant={result ? 'outline' : 'solid'}
          icon={FileUp}
          label={t(chosen ? 'imports:chooseAnother' : 'imports:choose')}
          loading={preview.isPending}
          disabled={confirm.isPending}
          onPress={choose}
        />
      </Card>
      {failure ? <Banner testID="import-error" tone="error" message={messageOf(failure)} /> : null}
      {confirm.data ? (
        <Banner
          testID="import-done"
          tone="success"
          title={t(`imports:${kind}.done`, { count: confirm.data.imported })}
          message={t(`imports:${kind}.after`)}
        />
      ) : result ? (
        <Banner
          tone={result.imported > 0 ? 'info' : 'warning'}
          message={t(result.imported > 0 ? 'imports:notYet' : 'imports:nothing')}
        />
      ) : null}
      {result ? <ImportReport result={result} done={confirm.isSuccess} /> : null}
    </Screen>
  );
}

export const StaffImportScreen = (): ReactNode => <ImportScreen kind="staff" />;
export const QuestionImportScreen = (): ReactNode => <ImportScreen kind="questions" />;
export const ChecklistImportScreen = (): ReactNode => <ImportScreen kind="checklists" />;
export const EquipmentImportScreen = (): ReactNode => <ImportScreen kind="equipment" />;
