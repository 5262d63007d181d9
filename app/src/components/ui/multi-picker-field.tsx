import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { Choices } from './choices';
import { type BoundProps, Field, fieldTestID } from './field';
import { matching, type Option, SEARCH_FROM } from './option';
import { PickerButton } from './picker';
import { SearchField } from './search-field';
import { Sheet } from './sheet';
import { Text } from './text';

const SHOWN_AT_ONCE = 50;

interface MultiPickerFieldProps<Values extends FieldValues, Output> extends BoundProps<
  Values,
  Output
> {
  options: readonly Option[];
  placeholder?: string;
}

/** Several out of a long list, ticked in a sheet. For a short list use `ChoiceField multiple`. */
export function MultiPickerField<Values extends FieldValues, Output>(
  props: MultiPickerFieldProps<Values, Output>,
): ReactNode {
  const { control, name, label, hint, optional, className, options, placeholder } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const [search, setSearch] = useState('');
  const testID = fieldTestID(props);
  const chosen: string[] = field.value ?? [];
  const found = options.filter(matching(search));
  const names = options.filter(({ value }) => chosen.includes(value)).map((option) => option.label);

  const hasAllFound = found.every(({ value }) => chosen.includes(value));

  function toggleFound(): void {
    const values = found.map(({ value }) => value);
    const others = chosen.filter((value) => !values.includes(value));
    field.onChange(hasAllFound ? others : [...others, ...values]);
  }

  function close(): void {
    setOpen(false);
    setSearch('');
  }

  return (
    <Field {...{ label, hint, optional, className }} error={fieldState.error?.message}>
      <PickerButton
        {...{ label, placeholder, testID }}
        text={names.join(t('common:listSeparator'))}
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        onClose={close}
        title={label}
        footer={
          <Button
            testID={`${testID}-done`}
            label={t('common:doneChoosing', { chosen: chosen.length })}
            onPress={close}
          />
        }
      >
        {options.length >= SEARCH_FROM ? (
          <SearchField
            testID="picker-search"
            placeholder={t('common:search')}
            onSearch={setSearch}
          />
        ) : null}
        {options.length >= SEARCH_FROM && found.length > 0 ? (
          <Button
            testID={`${testID}-all`}
            variant="outline"
            label={t(hasAllFound ? 'common:selectNone' : 'common:selectAll', {
              number: found.length,
            })}
            onPress={toggleFound}
          />
        ) : null}
        <Choices
          multiple
          {...{ label, testID }}
          options={found.slice(0, SHOWN_AT_ONCE)}
          value={chosen}
          onChange={field.onChange}
        />
        {found.length === 0 ? <Text className="text-muted">{t('common:noMatches')}</Text> : null}
        {found.length > SHOWN_AT_ONCE ? (
          <Text variant="meta">
            {t('common:searchForMore', { more: found.length - SHOWN_AT_ONCE })}
          </Text>
        ) : null}
      </Sheet>
    </Field>
  );
}
