import { waiveReason } from '@safety/domain/inspections/api';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet } from '@/components/common/form-sheet';
import type { BoundProps } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useZodForm } from '@/hooks/use-zod-form';

/** The offer to waive a template's unfinished rounds, which is taken by giving a reason. */
export function WaiveOutstandingField<Values extends FieldValues, Output>({
  outstanding,
  ...field
}: Pick<BoundProps<Values, Output>, 'control' | 'name'> & { outstanding: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...field}
      optional
      label={t('inspections:waive.outstanding', { number: outstanding })}
      placeholder={t('inspections:waive.reason')}
      hint={t('inspections:waive.outstandingHint')}
    />
  );
}

interface ArchiveSheetProps {
  outstanding: number;
  archive: (answer: { waiveReason: string }) => Promise<unknown>;
  onClose: () => void;
}

const answer = z.object({ waiveReason });

export function ArchiveSheet({ outstanding, archive, onClose }: ArchiveSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(answer, { defaultValues: { waiveReason: '' } });
  return (
    <FormSheet
      testID="archive-sheet"
      title={t('inspections:archive.confirm')}
      done={t('common:saved')}
      variant="danger"
      save={archive}
      {...{ form, onClose }}
    >
      <Text className="text-body">{t('inspections:archive.message')}</Text>
      <WaiveOutstandingField control={form.control} name="waiveReason" outstanding={outstanding} />
    </FormSheet>
  );
}
