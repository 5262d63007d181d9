import { hazardApi } from '@safety/domain/hazards/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/text-field';
import { useApiMutation } from '@/hooks/use-api';
import { useZodForm } from '@/hooks/use-zod-form';

import { type MoveProps, MoveSheet } from './move-sheet';

export function CommentSheet(props: MoveProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(hazardApi.comment.body, { banner: true, defaultValues: { text: '' } });
  const { mutateAsync } = useApiMutation(hazardApi.comment);
  return (
    <MoveSheet
      {...props}
      move="comment"
      submitLabel={t('common:submit')}
      form={form}
      send={mutateAsync}
    >
      <TextField
        multiline
        control={form.control}
        name="text"
        label={t('hazards:move.comment.text')}
        hint={t('hazards:move.comment.hint')}
      />
    </MoveSheet>
  );
}
