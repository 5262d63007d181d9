import { inTreeOrder, pathAbove } from '@safety/domain/organisations/department-tree';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/field';
import type { Option } from '@/components/ui/option';
import { Picker } from '@/components/ui/picker';
import { useStructure } from '@/hooks/use-structure';

interface Place {
  departmentId?: string | null;
  areaId?: string | null;
}

interface PlacePickersProps {
  place: Place;
  onChange: (key: keyof Place, id: string | undefined) => void;
  className?: string;
}

/** Archived departments and areas are on offer too, since their record remains. */
export function usePlaceOptions(): Record<keyof Place, Option[]> {
  const { departments = [], areas = [] } = useStructure().data ?? {};
  return {
    departmentId: inTreeOrder(departments).map((one) => ({
      value: one.id,
      label: one.name,
      detail: pathAbove(one),
    })),
    areaId: areas.map(({ id, name }) => ({ value: id, label: name })),
  };
}

export function PlacePickers({ place, onChange, className }: PlacePickersProps): ReactNode {
  const { t } = useTranslation();
  const choices = usePlaceOptions();
  return (['departmentId', 'areaId'] as const).map((key) => (
    <Field key={key} label={t(`audit:filter.${key}`)} className={className}>
      <Picker
        testID={key === 'areaId' ? 'filter-area' : 'filter-department'}
        label={t(`audit:filter.${key}`)}
        noneLabel={t('audit:filter.any')}
        options={choices[key]}
        value={place[key]}
        onChange={(id) => onChange(key, id ?? undefined)}
      />
    </Field>
  ));
}
