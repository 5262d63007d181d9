import { defaultDeadline, HAZARD_LEVELS, LEVEL_NAMES } from '@safety/domain/hazards/model';
import {
  categoryName,
  DEFAULT_CATEGORIES,
  suggestedTitles,
} from '@safety/domain/organisations/categories';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { ChoiceField } from '@/components/ui/choices';
import { Field } from '@/components/ui/field';
import { Picker } from '@/components/ui/picker';
import { TextField } from '@/components/ui/text-field';
import { type Places, useStructure } from '@/hooks/use-structure';
import { useToday } from '@/hooks/use-today';
import { useLanguage } from '@/lib/i18n';

import { QuickChoices } from './quick-choices';
import type { ReportForm } from './report-form';

const QUICK_CATEGORIES = 6;

interface ProblemFieldsProps {
  form: ReportForm;
  places?: Places;
}

export function ProblemFields({ form, places }: ProblemFieldsProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control, setValue } = form;
  const [level, title, outside] = useWatch({ control, name: ['level', 'title', 'outside'] });
  const { field: category, fieldState } = useController({ control, name: 'category' });
  const structure = useStructure().data;
  const options = ((places ?? structure)?.categories ?? DEFAULT_CATEGORIES).map((value) => ({
    value,
    label: categoryName(value)[language],
  }));
  const quick = options.slice(0, QUICK_CATEGORIES);
  const titles = category.value ? suggestedTitles(category.value).map((one) => one[language]) : [];
  // What the person typed, or a round filled in, is never replaced.
  const untitled = title === '' || titles.includes(title);
  const day = defaultDeadline(level, useToday());

  const setTitle = (text: string): void =>
    setValue('title', text, { shouldDirty: true, shouldValidate: true });

  function chooseCategory(value: string | null): void {
    if (!value || value === category.value) return;
    category.onChange(value);
    if (untitled) setTitle(suggestedTitles(value)[0][language]);
  }

  return (
    <Card>
      <Field label={t('hazards:field.category')} error={fieldState.error?.message}>
        <QuickChoices
          testID="quick-category"
          options={quick}
          chosen={category.value}
          onChoose={chooseCategory}
        />
        {options.length > quick.length ? (
          <Picker
            testID="field-category"
            label={t('hazards:field.category')}
            placeholder={t('hazards:report.moreCategories')}
            options={options}
            value={quick.some(({ value }) => value === category.value) ? null : category.value}
            onChange={chooseCategory}
          />
        ) : null}
      </Field>
      <TextField
        control={control}
        name="title"
        label={t('hazards:field.title')}
        placeholder={t('hazards:report.titleExample')}
      />
      <QuickChoices
        testID="quick-title"
        className="-my-2"
        options={untitled ? titles.slice(1).map((label) => ({ value: label, label })) : []}
        chosen={title}
        onChoose={setTitle}
      />
      <ChoiceField
        inline
        control={control}
        name="level"
        label={t('hazards:field.level')}
        hint={outside ? undefined : t(`hazards:report.${level}`, { day })}
        options={HAZARD_LEVELS.map((value) => ({ value, label: LEVEL_NAMES[value][language] }))}
      />
      <TextField
        optional
        multiline
        control={control}
        name="description"
        label={t('hazards:field.description')}
      />
    </Card>
  );
}
