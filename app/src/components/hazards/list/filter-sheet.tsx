import type { HazardFilter } from '@safety/domain/hazards/api';
import {
  HAZARD_LEVELS,
  HAZARD_STATES,
  LEVEL_NAMES,
  STATE_NAMES,
} from '@safety/domain/hazards/model';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import type { Option } from '@/components/ui/option';
import { Picker } from '@/components/ui/picker';
import { Pill } from '@/components/ui/pill';
import { Sheet } from '@/components/ui/sheet';
import { Switch } from '@/components/ui/switch';
import { useStructure } from '@/hooks/use-structure';
import { useLanguage } from '@/lib/i18n';

interface OneOrAnyProps<Value extends string> {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function OneOrAny<Value extends string>(props: OneOrAnyProps<Value>): ReactNode {
  const { t } = useTranslation();
  const any = { value: undefined, label: t('hazards:filter.any') };
  return (
    <Field label={props.label}>
      <View className="flex-row flex-wrap gap-x-2">
        {[any, ...props.options].map(({ value, label }) => (
          <Pill
            key={label}
            testID={`filter-${value ?? 'any'}`}
            label={label}
            selected={value === props.value}
            onPress={() => props.onChange(value)}
          />
        ))}
      </View>
    </Field>
  );
}

interface FilterSheetProps {
  filter: HazardFilter;
  onApply: (filter: HazardFilter) => void;
  onClose: () => void;
}

export function FilterSheet({ filter, onApply, onClose }: FilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const departments = useStructure().data?.departments ?? [];
  const [draft, setDraft] = useState(filter);
  const change = (part: HazardFilter): void => setDraft({ ...draft, ...part });

  function apply(chosen: HazardFilter): void {
    onApply(chosen);
    onClose();
  }

  const footer = (
    <View className="flex-row flex-wrap gap-3">
      <Button
        variant="outline"
        needs={80}
        label={t('common:clear')}
        onPress={() => apply({ q: filter.q })}
      />
      <Button
        testID="filter-apply"
        needs={160}
        label={t('hazards:filter.apply')}
        onPress={() => apply(draft)}
      />
    </View>
  );
  return (
    <Sheet open title={t('hazards:filter.title')} footer={footer} onClose={onClose}>
      <OneOrAny
        label={t('hazards:field.state')}
        options={[
          { value: 'open' as const, label: t('hazards:list.open') },
          ...HAZARD_STATES.map((value) => ({ value, label: STATE_NAMES[value][language] })),
        ]}
        value={draft.state}
        onChange={(state) => change({ state })}
      />
      <OneOrAny
        label={t('hazards:field.level')}
        options={HAZARD_LEVELS.map((value) => ({ value, label: LEVEL_NAMES[value][language] }))}
        value={draft.level}
        onChange={(level) => change({ level })}
      />
      <Field label={t('hazards:field.department')}>
        <Picker
          testID="filter-department"
          label={t('hazards:field.department')}
          noneLabel={t('hazards:filter.any')}
          options={departments.map(({ id, name }) => ({ value: id, label: name }))}
          value={draft.departmentId}
          onChange={(departmentId) => change({ departmentId: departmentId ?? undefined })}
        />
      </Field>
      <Switch
        testID="filter-mine"
        label={t('hazards:filter.mine')}
        hint={t('hazards:filter.mineHint')}
        value={draft.mine ?? false}
        onChange={(mine) => change({ mine })}
      />
    </Sheet>
  );
}
