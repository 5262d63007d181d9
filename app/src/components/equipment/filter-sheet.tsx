import { equipmentApi, type EquipmentFilter } from '@safety/domain/equipment/api';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormFooter } from '@/components/common/form-footer';
import { AreaField } from '@/components/people/area-field';
import { DepartmentField } from '@/components/people/department-field';
import { PersonField } from '@/components/people/person-field';
import { PickerField } from '@/components/ui/picker';
import { Sheet } from '@/components/ui/sheet';
import { useApi } from '@/hooks/use-api';
import { useCan } from '@/hooks/use-membership';

import { useStatusOptions } from './use-status-options';

interface FilterSheetProps {
  filter: EquipmentFilter;
  onApply: (filter: EquipmentFilter) => void;
  onClose: () => void;
}

export function FilterSheet({ filter, onApply, onClose }: FilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: filter });
  const types = useApi(equipmentApi.types).data?.items ?? [];
  const apply = handleSubmit((chosen) => {
    onApply(chosen);
    onClose();
  });
  const field = (name: 'type' | 'departmentId' | 'areaId' | 'keeperId' | 'status') =>
    ({ control, name, label: t(`equipment:field.${name}`), noneLabel: t('common:all') }) as const;
  return (
    <Sheet
      open
      title={t('equipment:filter')}
      onClose={onClose}
      footer={<FormFooter submitLabel={t('equipment:show')} onSubmit={apply} />}
    >
      <PickerField {...field('type')} options={types.map((value) => ({ value, label: value }))} />
      <DepartmentField {...field('departmentId')} />
      <AreaField {...field('areaId')} />
      {useCan('people.read') ? <PersonField {...field('keeperId')} /> : null}
      <PickerField {...field('status')} options={useStatusOptions()} />
    </Sheet>
  );
}
