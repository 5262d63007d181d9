import type { AuditFilter } from '@safety/domain/audit/api';
import { actionNames, KIND_NAMES } from '@safety/domain/audit/kinds';
import { isReversed } from '@safety/domain/common/period';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PeriodFields } from '@/components/common/period-fields';
import { PersonField } from '@/components/people/person-field';
import { PlacePickers } from '@/components/people/place-pickers';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Picker, PickerField } from '@/components/ui/picker';
import { Sheet } from '@/components/ui/sheet';
import { useLanguage } from '@/lib/i18n';

interface EventFilterSheetProps {
  filter: AuditFilter;
  onApply: (filter: AuditFilter) => void;
  onClose: () => void;
}

export function EventFilterSheet({ filter, onApply, onClose }: EventFilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control, setValue } = useForm<AuditFilter>({ defaultValues: filter });
  const draft = useWatch({ control });
  const any = t('audit:filter.any');
  const actions = Object.entries(actionNames(draft.entity ?? '', language));

  function apply(chosen: AuditFilter): void {
    onApply(chosen);
    onClose();
  }

  const footer = (
    <View className="flex-row flex-wrap gap-3">
      <Button
        variant="outline"
        label={t('common:clear')}
        needs={80}
        onPress={() => apply({ q: filter.q })}
      />
      <Button
        testID="filter-apply"
        label={t('audit:filter.apply')}
        needs={160}
        disabled={isReversed(draft)}
        onPress={() => apply(draft)}
      />
    </View>
  );
  return (
    <Sheet open title={t('audit:filter.title')} footer={footer} onClose={onClose}>
      <PersonField
        control={control}
        name="personId"
        label={t('audit:filter.personId')}
        hint={t('audit:filter.personHint')}
        noneLabel={any}
      />
      <Field label={t('audit:filter.entity')}>
        <Picker
          testID="filter-kind"
          label={t('audit:filter.entity')}
          noneLabel={any}
          options={Object.entries(KIND_NAMES).map(([value, name]) => ({
            value,
            label: name[language],
          }))}
          value={draft.entity}
          onChange={(entity) => {
            setValue('entity', entity ?? '');
            setValue('action', '');
          }}
        />
      </Field>
      {actions.length > 0 ? (
        <PickerField
          control={control}
          name="action"
          label={t('audit:filter.action')}
          noneLabel={any}
          options={actions.map(([value, label]) => ({ value, label }))}
        />
      ) : null}
      <PlacePickers place={draft} onChange={(key, id) => setValue(key, id ?? '')} />
      <PeriodFields
        optional
        period={draft}
        labels={{ from: t('audit:filter.from'), to: t('audit:filter.to') }}
        onChange={setValue}
      />
    </Sheet>
  );
}
