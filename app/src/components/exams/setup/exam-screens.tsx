import { examApi, type ExamSettings, examSettings } from '@safety/domain/exams/api';
import { EXAM_MODES } from '@safety/domain/exams/matching';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/components/common/editor-screen';
import { PersonField } from '@/components/people/person-field';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Choices } from '@/components/ui/choices';
import { Field } from '@/components/ui/field';
import { MultiPickerField } from '@/components/ui/multi-picker-field';
import { TextField } from '@/components/ui/text-field';
import { useApi, useApiMutation } from '@/hooks/use-api';
import { useEditForm } from '@/hooks/use-edit-form';
import { useStructure } from '@/hooks/use-structure';
import { useZodForm, type ZodForm } from '@/hooks/use-zod-form';

import { useJobTypeOptions } from '../describe';

const BLANK: ExamSettings = {
  title: '',
  mode: 'jobType',
  targetIds: [],
  count: 10,
  passMark: 80,
  minutes: 30,
};
const NUMBERS = ['count', 'passMark', 'minutes'] as const;

function ExamForm({ form }: { form: ZodForm<ExamSettings, ExamSettings> }): ReactNode {
  const { control } = form;
  const { t } = useTranslation();
  const { field: mode } = useController({ control, name: 'mode' });
  const jobTypes = useJobTypeOptions(useWatch({ control, name: 'targetIds' }));
  const targets = { control, name: 'targetIds' } as const;
  return (
    <>
      <Card>
        <TextField control={control} name="title" label={t('exams:setup.name')} />
        <Field label={t('exams:setup.mode')}>
          <Choices
            testID="field-mode"
            label={t('exams:setup.mode')}
            options={EXAM_MODES.map((value) => ({
              value,
              label: t(`exams:setup.modes.${value}`),
              detail: t(`exams:setup.matching.${value}`),
            }))}
            value={mode.value}
            onChange={(value) => {
              if (value !== mode.value) form.setValue('targetIds', [], { shouldDirty: true });
              mode.onChange(value);
            }}
          />
        </Field>
        {mode.value === 'person' ? (
          <PersonField multiple {...targets} label={t('exams:setup.people')} />
        ) : (
          <MultiPickerField {...targets} label={t('exams:jobTypes')} options={jobTypes} />
        )}
      </Card>
      <Card>
        {NUMBERS.map((name) => (
          <TextField
            key={name}
            {...{ control, name }}
            kind="integer"
            label={t(`exams:setup.${name}`)}
          />
        ))}
      </Card>
    </>
  );
}

export function NewExamScreen(): ReactNode {
  const { t } = useTranslation();
  const create = useApiMutation(examApi.create);
  const form = useZodForm(examSettings, { defaultValues: BLANK });
  return (
    <EditorScreen
      title={t('exams:setup.create')}
      form={form}
      query={useStructure()}
      save={(body) => create.mutateAsync({ body })}
    >
      <ExamForm form={form} />
    </EditorScreen>
  );
}

export function EditExamScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useApi(examApi.get, { params: { id } });
  const update = useApiMutation(examApi.update);
  const form = useEditForm(examSettings, {
    defaultValues: BLANK,
    values: query.data,
    version: query.data?.version,
  });
  return (
    <EditorScreen
      title={t('exams:setup.edit')}
      {...{ form, query }}
      save={(settings) => update.mutateAsync({ params: { id }, body: form.versioned(settings) })}
    >
      <Banner message={t('exams:setup.attemptsKeep')} />
      <ExamForm form={form} />
    </EditorScreen>
  );
}
