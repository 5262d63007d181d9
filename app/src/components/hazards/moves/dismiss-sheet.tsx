import { withMessage } from '@safety/domain/common/validation';
import { hazardApi } from '@safety/domain/hazards/api';
import { badDuplicate } from '@safety/domain/hazards/refusals';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ChoiceField } from '@/components/ui/choices';
import { TextField } from '@/components/ui/text-field';
import { useApiMutation } from '@/hooks/use-api';
import { useZodForm } from '@/hooks/use-zod-form';

import { HazardField } from './hazard-field';
import { type MoveProps, MoveSheet } from './move-sheet';

const KINDS = ['false', 'duplicate'] as const;

const dismissal = hazardApi.dismiss.body
  .extend({ kind: z.enum(KINDS) })
  .refine(
    ({ kind, duplicateOfId }) => kind === 'false' || Boolean(duplicateOfId),
    withMessage(badDuplicate().text, ['duplicateOfId']),
  )
  .transform(({ kind, reason, duplicateOfId }) => ({
    reason,
    duplicateOfId: kind === 'duplicate' ? duplicateOfId : null,
  }));

export function DismissSheet(props: MoveProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(dismissal, {
    banner: true,
    defaultValues: { kind: 'false', duplicateOfId: null, reason: '' },
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const { mutateAsync } = useApiMutation(hazardApi.dismiss);
  return (
    <MoveSheet {...props} move="dismiss" variant="danger" form={form} send={mutateAsync}>
      <ChoiceField
        inline
        control={control}
        name="kind"
        label={t('hazards:move.dismiss.why')}
        options={KINDS.map((value) => ({ value, label: t(`hazards:move.dismiss.${value}`) }))}
      />
      {kind === 'duplicate' ? (
        <HazardField
          control={control}
          name="duplicateOfId"
          label={t('hazards:move.dismiss.original')}
          except={props.hazard.id}
        />
      ) : null}
      <TextField
        multiline
        control={control}
        name="reason"
        label={t('hazards:field.reason')}
        hint={t('hazards:move.dismiss.final')}
      />
    </MoveSheet>
  );
}
