import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useMemo, useRef } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/hooks/use-colors';
import { useKeyboardInset } from '@/hooks/use-keyboard-inset';

import { type BoundProps, Field, fieldTestID } from './field';
import { Icon } from './icon';
import { inputFrame } from './input';
import { matching, type Option, OptionText, SEARCH_FROM } from './option';
import { SearchField } from './search-field';
import { Tappable } from './tappable';
import { Text } from './text';

interface PickerButtonProps {
  label: string;
  text: string | undefined;
  placeholder?: string;
  icon?: typeof ChevronDown;
  invalid?: boolean;
  disabled?: boolean;
  onPress: () => void;
  testID?: string;
}

/** The closed face of any picker: what is chosen, in an input's frame. */
export function PickerButton({
  label,
  text,
  placeholder,
  icon = ChevronDown,
  invalid,
  onPress,
  ...props
}: PickerButtonProps): ReactNode {
  const { t } = useTranslation();
  const shown = text || (placeholder ?? t('common:choose'));
  return (
    <Tappable
      {...props}
      aria-label={`${label}: ${shown}`}
      className={`${inputFrame(invalid)} gap-2 px-3 py-3`}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    >
      <Text numberOfLines={2} className={text ? 'flex-1' : 'flex-1 text-muted'}>
        {shown}
      </Text>
      <Icon as={icon} color="muted" size={18} />
    </Tappable>
  );
}

interface Choosing<Value extends string> {
  options: readonly Option<Value>[];
  placeholder?: string;
  /** Adds a first choice with this label, which gives null. */
  noneLabel?: string;
  disabled?: boolean;
}

interface PickerProps<Value extends string> extends Choosing<Value> {
  label: string;
  value: Value | null | undefined;
  onChange: (value: Value | null) => void;
  invalid?: boolean;
  testID?: string;
}

export function Picker<Value extends string>({
  options,
  noneLabel,
  value,
  onChange,
  placeholder,
  ...button
}: PickerProps<Value>): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const keyboard = useKeyboardInset();
  const dropdown = useRef<IDropdownRef>(null!);
  // Copies, because the dropdown writes to its items.
  const data = useMemo<Option<Value | ''>[]>(
    () => [
      ...(noneLabel ? [{ value: '' as const, label: noneLabel }] : []),
      ...options.map((option) => ({ ...option })),
    ],
    [options, noneLabel],
  );

  return (
    <View>
      {/* The library's own face takes no keyboard focus, so it lies hidden beneath ours. */}
      <View aria-hidden className="absolute inset-0">
        <Dropdown
          ref={dropdown}
          data={data}
          value={value ?? ''}
          labelField="label"
          valueField="value"
          searchField="value"
          mode="modal"
          dropdownPosition="bottom"
          autoScroll={false}
          inverted={false}
          search={options.length >= SEARCH_FROM}
          searchQuery={(text, key) =>
            data.some((option) => option.value === key && matching(text)(option))
          }
          onChange={(option: Option<Value | ''>) => onChange(option.value || null)}
          style={[StyleSheet.absoluteFill, { opacity: 0 }]}
          backgroundColor={colors.scrim}
          activeColor={colors['selection-tint']}
          containerStyle={{
            // Near the top, where neither a keyboard nor the window's edge can cut it off.
            position: 'absolute',
            top: top + 64,
            left: undefined,
            alignSelf: 'center',
            width: Math.min(width - 32, 480),
            maxHeight: Math.min(height * 0.65, height - top - keyboard - 96),
            overflow: 'hidden',
            borderRadius: 12,
            borderColor: colors.hairline,
            backgroundColor: colors.card,
          }}
          flatListProps={{
            ListHeaderComponent: (
              <Text role="heading" variant="label" className="px-4 pb-1 pt-3 text-muted">
                {button.label}
              </Text>
            ),
            ListEmptyComponent: <Text className="p-4 text-muted">{t('common:noMatches')}</Text>,
          }}
          renderInputSearch={(onSearch) => (
            <SearchField
              testID="picker-search"
              className="mx-3 mt-3"
              pause={0}
              placeholder={t('common:search')}
              onSearch={onSearch}
            />
          )}
          renderItem={(option: Option<Value | ''>, selected) => (
            <View
              role="option"
              aria-selected={selected}
              className="min-h-12 flex-row items-center gap-3 px-4 py-2"
            >
              <OptionText option={option} />
              {selected ? <Icon as={Check} color="selection" /> : null}
            </View>
          )}
        />
      </View>
      <PickerButton
        {...button}
        text={options.find((option) => option.value === value)?.label}
        placeholder={placeholder ?? noneLabel}
        onPress={() => dropdown.current.open()}
      />
    </View>
  );
}

export function PickerField<Values extends FieldValues, Output>(
  props: BoundProps<Values, Output> & Choosing<string>,
): ReactNode {
  const { control, name, hint, optional, className, ...picker } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...{ hint, optional, className }} label={props.label} error={fieldState.error?.message}>
      <Picker
        {...picker}
        testID={fieldTestID(props)}
        value={field.value}
        onChange={field.onChange}
        invalid={fieldState.invalid}
      />
    </Field>
  );
}
