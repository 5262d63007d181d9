import { attemptFields } from '@safety/domain/hazards/api';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { photos, PhotosField } from '@/components/evidence/photos-field';
import { TextField } from '@/components/ui/text-field';
import { useDraftFiles } from '@/hooks/use-draft-files';
import { useZodForm } from '@/hooks/use-zod-form';
import { newId } from '@/lib/ids';
import { sendRectification } from '@/services/hazard-sending.service';

import { type MoveProps, MoveSheet } from './move-sheet';

const attempt = attemptFields.extend({
  media: photos,
  costYuan: attemptFields.shape.costYuan.nullable().transform((cost) => cost ?? undefined),
});

export function RectifySheet(props: MoveProps): ReactNode {
  const { t } = useTranslation();
  const [id] = useState(newId);
  const [progress, setProgress] = useState(0);
  const form = useZodForm(attempt, {
    banner: true,
    defaultValues: { media: [], note: '', costYuan: null },
  });
  const { control } = form;
  useDraftFiles(() => form.getValues('media'));
  return (
    <MoveSheet
      {...props}
      move="rectify"
      form={form}
      progress={progress}
      submitLabel={t('common:submit')}
      send={({ params, body }) => sendRectification(params.id, { ...body, id }, setProgress)}
    >
      <PhotosField control={control} name="media" label={t('hazards:move.rectify.photos')} />
      <TextField
        optional
        multiline
        control={control}
        name="note"
        label={t('hazards:move.rectify.note')}
      />
      <TextField
        optional
        kind="decimal"
        control={control}
        name="costYuan"
        label={t('hazards:move.rectify.cost')}
        placeholder="0.00"
        unit={t('hazards:move.rectify.yuan')}
      />
    </MoveSheet>
  );
}
