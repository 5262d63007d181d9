import type { TaskFilter } from '@safety/domain/inspections/api';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormFooter } from '@/components/common/form-footer';
import { DepartmentField } from '@/components/people/department-field';
import { PersonField } from '@/components/people/person-field';
import { DateField } from '@/components/ui/date-field';
import { Sheet } from '@/components/ui/sheet';
import { useCan } from '@/hooks/use-membership';

interface HistoryFilterSheetProps {
  filter: TaskFilter;
  onApply: (filter: TaskFilter) => void;
  onClose: () => void;
}

export function HistoryFilterSheet({ filter, ...props }: HistoryFilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const oversees = useCan('people.read');
  const { control, handleSubmit } = useForm({ defaultValues: filter });
  const apply = handleSubmit((chosen) => {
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
      <DateField optional control={control} name="from" label={t('inspections:field.from')} />
      <DateField optional control={control} name="to" label={t('inspections:field.to')} />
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
        </>
      ) : null}
    </Sheet>
  );
}
