import { ASSIGNMENTS } from '@safety/domain/inspections/schedule-fields';
import { ASSIGNMENT_NAMES } from '@safety/domain/inspections/schedule-names';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PersonField } from '@/components/people/person-field';
import { CrewField } from '@/components/shifts/crew-field';
import { useRoster } from '@/components/shifts/use-roster';
import { Field } from '@/components/ui/field';
import { Tabs } from '@/components/ui/tabs';
import { useLanguage } from '@/lib/i18n';

import type { ScheduleProps } from './form-props';

interface AssignmentProps extends ScheduleProps {
  /** What it means to name no person, where that is allowed. */
  noPersonLabel?: string;
}

/** An organisation without crews is asked only for a person. */
export function AssignmentFields({ control, noPersonLabel }: AssignmentProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { field, fieldState } = useController({ control, name: 'assignTo' });
  const hasCrews = useRoster().data?.crews.some(({ archived }) => !archived);
  return (
    <>
      {hasCrews || field.value !== 'person' ? (
        <Field
          label={t('inspections:field.assignTo')}
          hint={field.value === 'person' ? undefined : t(`inspections:editor.${field.value}Hint`)}
          error={fieldState.error?.message}
        >
          <Tabs
            testID="field-assign-to"
            options={ASSIGNMENTS.map((value) => ({
              value,
              label: ASSIGNMENT_NAMES[value][language],
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        </Field>
      ) : null}
      {field.value === 'person' ? (
        <PersonField
          control={control}
          name="assigneeId"
          label={t('inspections:field.assigneeId')}
          noneLabel={noPersonLabel}
          offer={({ assignable }) => assignable}
        />
      ) : null}
      {field.value === 'crew' ? (
        <CrewField control={control} name="crewId" label={t('inspections:field.crewId')} />
      ) : null}
    </>
  );
}
