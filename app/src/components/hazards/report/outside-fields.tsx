import { hazardFields } from '@safety/domain/hazards/events';
import { SOURCE_NAMES } from '@safety/domain/hazards/model';
import { OUTSIDE_SOURCES } from '@safety/domain/hazards/outside';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { ChoiceField } from '@/components/ui/choices';
import { DateField } from '@/components/ui/date-field';
import { Switch } from '@/components/ui/switch';
import { TextField } from '@/components/ui/text-field';
import { useCan } from '@/hooks/use-membership';
import { useToday } from '@/hooks/use-today';
import { useLanguage } from '@/lib/i18n';

import type { ReportForm } from './report-form';

/** Turns a report into the registration of what an inspector or expert from outside found. */
export function OutsideFields({ form }: { form: ReportForm }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const { control, setValue, clearErrors } = form;
  const outside = useWatch({ control, name: 'outside' });
  const refusal = useFormState({ control, name: 'outside' }).errors.outside?.message;
  if (!useCan('scope.all')) return null;

  function toggle(isOn: boolean): void {
    const blank = { finder: '', foundOn: today, documentNumber: '', orderedDeadline: '' };
    setValue('outside', isOn ? { source: 'government', ...blank } : null, { shouldDirty: true });
    clearErrors('outside');
  }

  return (
    <Card>
      <Switch
        testID="from-outside"
        label={t('hazards:outside.switch')}
        hint={outside ? t('hazards:outside.hint') : undefined}
        value={Boolean(outside)}
        onChange={toggle}
      />
      {refusal ? <Banner tone="error" message={refusal} /> : null}
      {outside ? (
        <>
          <ChoiceField
            inline
            control={control}
            name="outside.source"
            label={t('hazards:field.source')}
            options={OUTSIDE_SOURCES.map((value) => ({
              value,
              label: SOURCE_NAMES[value][language],
            }))}
          />
          <TextField
            control={control}
            name="outside.finder"
            label={hazardFields.finder[language]}
          />
          <TextField
            control={control}
            name="outside.documentNumber"
            label={hazardFields.documentNumber[language]}
            hint={t('hazards:outside.numberHint')}
          />
          <DateField
            control={control}
            name="outside.foundOn"
            label={hazardFields.foundOn[language]}
            max={today}
          />
          <DateField
            control={control}
            name="outside.orderedDeadline"
            label={hazardFields.orderedDeadline[language]}
          />
        </>
      ) : null}
    </Card>
  );
}
