import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/ui/date-field';
import type { BoundProps } from '@/components/ui/field';
import { useToday } from '@/hooks/use-today';

export function LastDayField<Values extends FieldValues, Output>(
  props: Pick<BoundProps<Values, Output>, 'control' | 'name'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <DateField
      {...props}
      label={t('admin:agency.lastDay')}
      hint={t('admin:agency.lastDayHint')}
      min={useToday()}
    />
  );
}
