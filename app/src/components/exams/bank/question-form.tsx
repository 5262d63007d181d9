import {
  MOST_OPTIONS,
  optionLetter,
  QUESTION_TYPE_NAMES,
  QUESTION_TYPES,
  type QuestionFields,
  questionFields,
} from '@safety/domain/exams/question';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Choices } from '@/components/ui/choices';
import { Field } from '@/components/ui/field';
import { Input } from '@/components/ui/input';
import { MultiPickerField } from '@/components/ui/multi-picker-field';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import type { ZodForm } from '@/hooks/use-zod-form';
import { useLanguage } from '@/lib/i18n';

import { useJobTypeOptions } from '../describe';
import { QuestionChoices } from '../question-choices';

/** Typed options stay in the form while true/false is chosen, and are left out when it is saved. */
export const questionForm = z
  .custom<QuestionFields>()
  .transform((draft) => (draft.type === 'truefalse' ? { ...draft, options: [] } : draft))
  .pipe(questionFields);

interface FormProps {
  form: ZodForm<QuestionFields, QuestionFields>;
}

function OptionsCard({ form: { control, getValues, setValue } }: FormProps): ReactNode {
  const { t } = useTranslation();
  const { value: options, onChange } = useController({ control, name: 'options' }).field;
  const problems = useFormState({ control }).errors.options;

  function remove(gone: number): void {
    onChange(options.filter((_text, at) => at !== gone));
    const left = getValues('answer').filter((at) => at !== gone);
    const answer = left.map((at) => (at > gone ? at - 1 : at));
    setValue('answer', answer, { shouldDirty: true });
  }

  return (
    <Card>
      {options.map((text, at) => {
        const label = t('exams:bank.option', { letter: optionLetter(at) });
        const error = problems?.[at]?.message;
        return (
          <Field key={at} {...{ label, error }}>
            <View className="flex-row items-center">
              <View className="flex-1">
                <Input
                  testID={`field-option-${at}`}
                  aria-label={label}
                  invalid={Boolean(error)}
                  value={text}
                  onChangeText={(typed) => onChange(options.map((o, i) => (i === at ? typed : o)))}
                />
              </View>
              {options.length > 2 ? (
                <IconButton
                  icon={X}
                  color="muted"
                  label={t('exams:bank.removeOption', { letter: optionLetter(at) })}
                  onPress={() => remove(at)}
                />
              ) : null}
            </View>
          </Field>
        );
      })}
      {problems?.message ? (
        <Text role="alert" variant="secondary" className="text-error">
          {problems.message}
        </Text>
      ) : null}
      {options.length < MOST_OPTIONS ? (
        <Button
          testID="add-option"
          variant="ghost"
          icon={Plus}
          label={t('exams:bank.addOption')}
          onPress={() => onChange([...options, ''])}
        />
      ) : null}
    </Card>
  );
}

export function QuestionForm({ form }: FormProps): ReactNode {
  const { control } = form;
  const { t } = useTranslation();
  const language = useLanguage();
  const { field: type } = useController({ control, name: 'type' });
  const { field: answer, fieldState } = useController({ control, name: 'answer' });
  const [options, jobTypeIds] = useWatch({ control, name: ['options', 'jobTypeIds'] });
  const jobTypes = useJobTypeOptions(jobTypeIds);
  return (
    <>
      <Card>
        <Field label={t('exams:bank.type')}>
          <Choices
            inline
            testID="field-type"
            label={t('exams:bank.type')}
            options={QUESTION_TYPES.map((value) => ({
              value,
              label: QUESTION_TYPE_NAMES[value][language],
            }))}
            value={type.value}
            onChange={(value) => {
              if (value !== type.value) answer.onChange([]);
              type.onChange(value);
            }}
          />
        </Field>
        <TextField control={control} name="text" label={t('exams:bank.text')} multiline />
      </Card>
      {type.value === 'truefalse' ? null : <OptionsCard form={form} />}
      <Card>
        <Field label={t('exams:bank.answer')} error={fieldState.error?.message}>
          <QuestionChoices
            question={{ type: type.value, options }}
            label={t('exams:bank.answer')}
            value={answer.value}
            onChange={answer.onChange}
          />
        </Field>
        <MultiPickerField
          control={control}
          name="jobTypeIds"
          optional
          label={t('exams:jobTypes')}
          hint={t('exams:bank.jobTypesHint')}
          options={jobTypes}
        />
      </Card>
    </>
  );
}
