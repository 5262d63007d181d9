import { isReversed, REVERSED_PERIOD } from '@safety/domain/common/period';
import type { FilterPart } from '@safety/domain/lists/filters';
import type { FilterField, ListView } from '@safety/domain/lists/model';
import { categoryName } from '@safety/domain/organisations/categories';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PersonPicker } from '@/components/people/person-field';
import { usePlaceOptions } from '@/components/people/place-pickers';
import { DateInput } from '@/components/ui/date-input';
import { Field } from '@/components/ui/field';
import { Input } from '@/components/ui/input';
import { type Option, SEARCH_FROM } from '@/components/ui/option';
import { Picker } from '@/components/ui/picker';
import { Pill } from '@/components/ui/pill';
import { Switch } from '@/components/ui/switch';
import { useStructure } from '@/hooks/use-structure';
import { useLanguage } from '@/lib/i18n';

export function isBeforeItsStart<Row>({ key, field }: FilterPart<Row>, view: ListView): boolean {
  if (field.kind !== 'day' || !field.notBefore) return false;
  return isReversed({ from: String(view[field.notBefore] ?? ''), to: String(view[key] ?? '') });
}

function useOptions<Row>(field: FilterField<Row>, view: ListView): Option[] | undefined {
  const language = useLanguage();
  const places = usePlaceOptions();
  const categories = useStructure().data?.categories ?? [];
  switch (field.kind) {
    case 'department':
      return places.departmentId;
    case 'area':
      return places.areaId;
    case 'category':
      return categories.map((value) => ({ value, label: categoryName(value)[language] }));
    case 'choice':
      return Object.entries(field.options(view)).map(([value, name]) => ({
        value,
        label: name[language],
      }));
    default:
      return undefined;
  }
}

interface FilterControlProps<Row> {
  part: FilterPart<Row>;
  view: ListView;
  /** The values in use, for a text that is better picked than typed. */
  suggestions?: string[];
  onChange: (value: string | boolean | undefined) => void;
  onSubmit: () => void;
}

/** The input for one part of a filter, chosen by its declared kind. */
export function FilterControl<Row>(props: FilterControlProps<Row>): ReactNode {
  const { part, view, suggestions } = props;
  const { key, field } = part;
  const { t } = useTranslation();
  const language = useLanguage();
  const options = useOptions(field, view) ?? suggestions?.map((value) => ({ value, label: value }));
  const named = { label: field.name[language], testID: `filter-${key}` };
  const hint = field.hint?.[language];
  const value = view[key] ? String(view[key]) : null;
  const onChange = (next: string | boolean | null): void => props.onChange(next || undefined);
  const error = isBeforeItsStart(part, view) ? REVERSED_PERIOD[language] : undefined;
  const any = t('lists:any');

  function input(): ReactNode {
    if (field.kind === 'person') {
      return (
        <PersonPicker
          {...named}
          noneLabel={any}
          chosen={value ? [value] : []}
          onChange={([id]) => onChange(id ?? null)}
        />
      );
    }
    if (field.kind === 'day') {
      return (
        <DateInput
          {...named}
          {...{ value, onChange }}
          optional
          mode="date"
          invalid={Boolean(error)}
        />
      );
    }
    if (!options) {
      return (
        <Input
          testID={named.testID}
          aria-label={named.label}
          maxLength={100}
          value={value ?? ''}
          onChangeText={onChange}
          onSubmitEditing={props.onSubmit}
        />
      );
    }
    if (field.kind !== 'choice' || field.dependsOn || options.length >= SEARCH_FROM) {
      return <Picker {...named} {...{ options, value, onChange }} noneLabel={any} />;
    }
    return (
      <View className="flex-row flex-wrap gap-x-2">
        {[{ value: null, label: any }, ...options].map((option) => (
          <Pill
            key={option.value}
            testID={`filter-${option.value ?? 'any'}`}
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    );
  }

  if (field.kind === 'flag') {
    return <Switch {...named} {...{ hint, onChange }} value={value !== null} />;
  }
  if (options?.length === 0) return null;
  return (
    <Field label={named.label} {...{ hint, error }}>
      {input()}
    </Field>
  );
}
