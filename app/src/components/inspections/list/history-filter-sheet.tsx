import { isReversed } from '@safety/domain/common/period';
import type { TaskFilter } from '@safety/domain/inspections/api';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormFooter } from '@/components/common/form-footer';
import { PeriodFields } from '@/components/common/period-fields';
import { DepartmentField } from '@/components/people/department-field';
import { PersonField } from '@/components/people/person-field';
import { Sheet } from '@/components/ui/sheet';
import { SwitchField } from '@/components/ui/switch';
import { useCan } from '@/hooks/use-membership';

interface HistoryFilterSheetProps {
  filter: TaskFilter;
  onApply: (filter: TaskFilter) => void;
  onClose: () => void;
}

export function HistoryFilterSheet({ filter, ...props }: HistoryFilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const oversees = useCan('people.read');
  const { control, handleSubmit, setValue } = useForm({ defaultValues: filter });
  const draft = useWatch({ control });
  const apply = handleSubmit((chosen) => {
    if (isReversed(chosen)) return;
    props.onApply(chosen);
    props.onClose();
  });
  const all = t('common:all');
  return (
    <Sheet
      open
      title={t('inspections:history.filter')}
      onClose={props.onClose}
      footer={<FormFooter submitLabel={t('inspections:history.show')} onSubmit={apply} />}
    >
      <PeriodFields
        optional
        period={draft}
        labels={{ from: t('inspections:field.from'), to: t('inspections:field.to') }}
        onChange={setValue}
      />
      {oversees ? (
        <>
          <DepartmentField
            control={control}
            name="departmentId"
            label={t('inspections:field.departmentId')}
            noneLabel={all}
          />
          <PersonField
            control={control}
            name="assigneeId"
            label={t('inspections:field.assigneeId')}
            noneLabel={all}
          />
          <SwitchField control={control} name="flagged" label={t('proof:flagged')} />
          <SwitchField control={control} name="toCountersign" label={t('proof:awaiting')} />
        </>
      ) : null}
    </Sheet>
  );
}
