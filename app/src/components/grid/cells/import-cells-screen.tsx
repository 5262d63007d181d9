import { cellApi } from '@safety/domain/grid/cells-api';
import type { Datum } from '@safety/domain/grid/shape';
import { useMutation } from '@tanstack/react-query';
import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { upload } from '@/api/client';
import { messageOf } from '@/api/errors';
import { FormFooter } from '@/components/common/form-footer';
import { goBack, Screen } from '@/components/common/screen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Choices } from '@/components/ui/choices';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { documents } from '@/lib/documents/documents';
import type { PickedUpload } from '@/lib/documents/documents-type';
import { refreshAfterWrite } from '@/stores/refresh-after-write';

import { useDatumOptions } from './datum-options';

type UploadFile = PickedUpload['file'];

export function ImportCellsScreen(): ReactNode {
  const { t } = useTranslation();
  const datums = useDatumOptions();
  const [datum, setDatum] = useState<Datum>('wgs84');
  const preview = useMutation({
    mutationFn: (file: UploadFile) =>
      upload(cellApi.import, { fields: {}, file, query: { dryRun: true } }),
  });
  const store = useMutation({
    mutationFn: (file: UploadFile) =>
      upload(cellApi.import, { fields: {}, file, query: { datum } }),
    onSuccess({ imported }) {
      refreshAfterWrite();
      toast.success(t('grid:import.done', { n: imported }));
      goBack();
    },
  });
  const { imported = 0, names = [], skipped = [] } = preview.data ?? {};
  const failure = store.error ?? preview.error;

  async function choose(): Promise<void> {
    // Few systems know a media type for .geojson, and asking for one would hide the file.
    const picked = await documents.pickUpload(['*/*']);
    if (!picked) return;
    store.reset();
    preview.mutate(picked.file);
  }

  return (
    <Screen
      testID="import-cells-screen"
      width="form"
      title={t('grid:import.title')}
      footer={
        <>
          {failure ? <Banner tone="error" message={messageOf(failure)} /> : null}
          <FormFooter
            submitLabel={t('grid:import.submit')}
            disabled={imported === 0}
            loading={store.isPending}
            onSubmit={() => (preview.variables ? store.mutate(preview.variables) : undefined)}
          />
        </>
      }
    >
      <Card>
        <Text>{t('grid:import.hint')}</Text>
        <Button
          testID="choose-file"
          variant="outline"
          icon={FileUp}
          label={t('grid:import.choose')}
          loading={preview.isPending}
          onPress={choose}
        />
      </Card>
      <Card title={t('grid:import.datum')} className="gap-2">
        <Text variant="secondary">{t('grid:import.datumHint')}</Text>
        <Choices
          testID="datum"
          label={t('grid:import.datum')}
          options={datums}
          value={datum}
          onChange={setDatum}
        />
      </Card>
      {preview.data ? (
        <Card testID="to-add" title={t('grid:import.toAdd', { n: imported })}>
          <Text>{names.join(t('common:listSeparator')) || t('common:none')}</Text>
        </Card>
      ) : null}
      {skipped.length > 0 ? (
        <Card
          testID="skipped"
          title={t('grid:import.skipped', { n: skipped.length })}
          className="gap-2"
        >
          {skipped.map((each) => (
            <Text key={each.row} variant="secondary">
              {t('grid:import.reason', each)}
            </Text>
          ))}
        </Card>
      ) : null}
    </Screen>
  );
}
