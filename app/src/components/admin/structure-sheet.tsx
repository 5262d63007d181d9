import type { Named } from '@safety/domain/organisations/directory';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormFooter } from '@/components/common/form-footer';
import { Button } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { toast } from '@/components/ui/toast';
import type { EditForm } from '@/hooks/use-edit-form';

export type StructureKind = 'departments' | 'areas' | 'jobTypes';

export interface EditorProps<Item extends Named> {
  /** Absent when adding. */
  item?: Item;
  onClose: () => void;
}

interface StructureSheetProps<In extends FieldValues, Out> extends EditorProps<Named> {
  kind: StructureKind;
  form: EditForm<In, Out>;
  create: (input: { body: Out }) => Promise<unknown>;
  update: (input: {
    params: { id: string };
    body: Out & { archived: boolean; version: number | undefined };
  }) => Promise<unknown>;
  /** The fields after the name. */
  children?: ReactNode;
}

export function StructureSheet<In extends { name: string }, Out>({
  kind,
  item,
  form,
  create,
  update,
  onClose,
  children,
}: StructureSheetProps<In, Out>): ReactNode {
  const { t } = useTranslation();
  const { isDirty, isSubmitting } = form.formState;
  const saveAs = (archived: boolean): Promise<void> =>
    form.submit(async (body) => {
      await (item
        ? update({ params: { id: item.id }, body: form.versioned({ ...body, archived }) })
        : create({ body }));
      toast.success(t('common:saved'));
      onClose();
    })();
  const save = (): Promise<void> => saveAs(item?.archived ?? false);

  async function archive(): Promise<void> {
    const title = t('admin:archiveQuestion', { name: item?.name });
    const question = { title, message: t('admin:archiveHint'), confirmLabel: t('admin:archive') };
    if (await confirm({ ...question, danger: true })) await saveAs(true);
  }

  return (
    <Sheet
      open
      onClose={onClose}
      title={t(`admin:${kind}.${item ? 'edit' : 'add'}`)}
      dirty={isDirty}
      footer={
        <FormFooter
          notice={form.failure ?? form.formState.errors.root?.message}
          loading={isSubmitting}
          onSubmit={save}
        />
      }
    >
      <TextField
        control={form.control}
        name={'name' as Path<In>}
        label={t('admin:name')}
        onSubmitEditing={save}
      />
      {children}
      {item ? (
        <Button
          testID={item.archived ? 'restore' : 'archive'}
          variant="ghost"
          className="-ml-3 self-start"
          icon={item.archived ? ArchiveRestore : Archive}
          label={t(item.archived ? 'admin:restore' : 'admin:archive')}
          disabled={isSubmitting}
          onPress={item.archived ? () => saveAs(false) : archive}
        />
      ) : null}
    </Sheet>
  );
}
