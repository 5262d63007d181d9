import { equipmentApi } from '@safety/domain/equipment/api';
import type { ReactNode } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BoundProps } from '@/components/ui/field';
import { PickerField } from '@/components/ui/picker';
import { useApi } from '@/hooks/use-api';

/** Shows only in an organisation that has equipment. */
export function EquipmentField<Values extends FieldValues, Output>(
  field: Pick<BoundProps<Values, Output>, 'control' | 'name'>,
): ReactNode {
  const { t } = useTranslation();
  const chosen: string | null | undefined = useWatch(field);
  const registered = useApi(equipmentApi.types).data?.items ?? [];
  const types = [...new Set([...registered, ...(chosen ? [chosen] : [])])];
  return types.length > 0 ? (
    <PickerField
      {...field}
      label={t('equipment:round.label')}
      noneLabel={t('equipment:round.none')}
      hint={chosen ? t('equipment:round.hint') : undefined}
      options={types.map((value) => ({ value, label: value }))}
    />
  ) : null;
}
