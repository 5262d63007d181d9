import { invalidInput } from '@safety/domain/common/refusal';
import { type Cell, cellApi, cellFields } from '@safety/domain/grid/cells-api';
import { readOutlines } from '@safety/domain/grid/geojson';
import { geometry, NOT_AN_AREA, type Shape } from '@safety/domain/grid/shape';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { messageOf } from '@/api/errors';
import { FormFooter } from '@/components/common/form-footer';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ChoiceField } from '@/components/ui/choices';
import { confirm } from '@/components/ui/confirm';
import { MultiPickerField } from '@/components/ui/multi-picker-field';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { toast } from '@/components/ui/toast';
import { useApi, useApiMutation } from '@/hooks/use-api';
import { useEditForm } from '@/hooks/use-edit-form';
import { documents } from '@/lib/documents/documents';

import { useDatumOptions } from './datum-options';

const cellForm = cellFields.extend({ shape: z.string().trim() });

function shapeIn(text: string): Shape {
  const [only, another] = readOutlines(text) ?? [];
  const { data } = geometry.safeParse(only?.geometry);
  if (!data || another) throw invalidInput(NOT_AN_AREA, 'shape');
  return data;
}

export function CellSheet({ cell, onClose }: { cell?: Cell; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const officerIds = cell?.officers.map(({ id }) => id) ?? [];
  const form = useEditForm(cellForm, {
    banner: true,
    values: { name: cell?.name ?? '', shape: '', datum: 'wgs84', officerIds },
    version: cell?.version,
    sets: ['officerIds'],
  });
  const { control, formState } = form;
  const hasShape = useWatch({ control, name: 'shape' }) !== '';
  const datums = useDatumOptions();
  const officers = useApi(cellApi.officers).data?.items ?? [];
  const create = useApiMutation(cellApi.create);
  const update = useApiMutation(cellApi.update);

  const save = (archived?: boolean): Promise<void> =>
    form.submit(async ({ shape, ...fields }) => {
      await (cell
        ? update.mutateAsync({
            params: { id: cell.id },
            body: form.versioned({
              ...fields,
              archived,
              shape: shape ? shapeIn(shape) : undefined,
            }),
          })
        : create.mutateAsync({ body: { ...fields, shape: shapeIn(shape) } }));
      toast.success(t('common:saved'));
      onClose();
    })();

  async function archive(): Promise<void> {
    const title = t('admin:archiveQuestion', { name: cell?.name });
    if (await confirm({ title, confirmLabel: t('admin:archive'), danger: true })) await save(true);
  }

  async function chooseFile(): Promise<void> {
    try {
      const file = await documents.pick('*/*');
      if (!file) return;
      const shape = JSON.stringify(shapeIn(await file.text()));
      form.setValue('shape', shape, { shouldDirty: true, shouldValidate: true });
    } catch (error) {
      form.setError('shape', { message: messageOf(error) });
    }
  }

  return (
    <Sheet
      open
      testID="cell-sheet"
      title={t(cell ? 'grid:cells.edit' : 'grid:cells.add')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          {form.failure ? <Banner tone="error" message={form.failure} /> : null}
          <FormFooter
            notice={form.formState.errors.root?.message}
            loading={formState.isSubmitting}
            onSubmit={save}
          />
        </>
      }
    >
      <TextField control={control} name="name" label={t('admin:name')} />
      <MultiPickerField
        control={control}
        name="officerIds"
        label={t('grid:cells.officers')}
        placeholder={t('common:choose')}
        options={officers.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <TextField
        multiline
        numberOfLines={4}
        autoCapitalize="none"
        autoCorrect={false}
        control={control}
        name="shape"
        label={t('grid:cells.shape')}
        hint={t(cell ? 'grid:cells.shapeKept' : 'grid:cells.shapeHint')}
      />
      <Button
        variant="outline"
        icon={FileUp}
        label={t('grid:import.choose')}
        onPress={chooseFile}
      />
      {hasShape ? (
        <ChoiceField
          control={control}
          name="datum"
          label={t('grid:import.datum')}
          options={datums}
        />
      ) : null}
      {cell ? (
        <Button
          testID={cell.archived ? 'restore' : 'archive'}
          variant="ghost"
          className="-ml-3 self-start"
          icon={cell.archived ? ArchiveRestore : Archive}
          label={t(cell.archived ? 'admin:restore' : 'admin:archive')}
          disabled={formState.isSubmitting}
          onPress={cell.archived ? () => save(false) : archive}
        />
      ) : null}
    </Sheet>
  );
}
