import { defaultDeadline, HAZARD_LEVELS, LEVEL_NAMES } from '@safety/domain/hazards/model';
import { categoryName, DEFAULT_CATEGORIES } from '@safety/domain/organisations/categories';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { ChoiceField } from '@/components/ui/choices';
import { PickerField } from '@/components/ui/picker';
import { TextField } from '@/components/ui/text-field';
import { useStructure } from '@/hooks/use-structure';
import { useToday } from '@/hooks/use-today';
import { useLanguage } from '@/lib/i18n';

import type { ReportForm } from './report-form';

export function ProblemFields({ form: { control } }: { form: ReportForm }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const level = useWatch({ control, name: 'level' });
  const categories = useStructure().data?.categories ?? DEFAULT_CATEGORIES;
  const day = defaultDeadline(level, useToday());
  return (
    <Card>
      <ChoiceField
        inline
        control={control}
        name="level"
        label={t('hazards:field.level')}
        hint={t(`hazards:report.${level}`, { day })}
        options={HAZARD_LEVELS.map((value) => ({ value, label: LEVEL_NAMES[value][language] }))}
      />
      <PickerField
        control={control}
        name="category"
        label={t('hazards:field.category')}
        options={categories.map((value) => ({ value, label: categoryName(value)[language] }))}
      />
      <TextField
        control={control}
        name="title"
        label={t('hazards:field.title')}
        placeholder={t('hazards:report.titleExample')}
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
