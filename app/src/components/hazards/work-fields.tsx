import { attemptFields } from '@safety/domain/hazards/report';
import type { ReactNode } from 'react';
import type { Control, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { TextField } from '@/components/ui/text-field';

export const workFields = attemptFields.extend({
  costYuan: attemptFields.shape.costYuan.nullable().transform((cost) => cost ?? undefined),
});

/** What was done and what it cost, in any form that holds `workFields`. */
export function WorkFields<Values extends z.input<typeof workFields>, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        optional
        multiline
        control={control}
        name={'note' as Path<Values>}
        label={t('hazards:move.rectify.note')}
      />
      <TextField
        optional
        kind="decimal"
        control={control}
        name={'costYuan' as Path<Values>}
        label={t('hazards:move.rectify.cost')}
        placeholder="0.00"
        unit={t('hazards:move.rectify.yuan')}
      />
    </>
  );
}
