import { cn } from '@gluestack-ui/utils/nativewind-utils';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useRef, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/hooks/use-colors';
import { useKeyboardInset } from '@/hooks/use-keyboard-inset';

import { DRAWING_ONLY } from './drawing-only';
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

/** A closed picker: the current choice, in an input's frame. */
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

interface Row extends Option {
  selected: boolean;
  choose: () => void;
}

/** Replaces the library's row, which a screen reader takes for plain text. */
function OptionRow({ item, onLayout }: Pick<ViewProps, 'onLayout'> & { item: Row }): ReactNode {
  return (
    <Tappable
      role="option"
      aria-selected={item.selected}
      onLayout={onLayout}
      onPress={item.choose}
      className={cn(
        'min-h-12 flex-row items-center gap-3 px-4 py-2',
        item.selected ? 'bg-selection-tint' : null,
      )}
    >
      <OptionText option={item} />
      {item.selected ? <Icon as={Check} color="selection" /> : null}
    </Tappable>
  );
}

// This role exists only on the web.
const LIST_OF_OPTIONS = Platform.select<object>({ web: { role: 'listbox' } });

/** The library takes no name for its dialog, which a browser's screen reader needs. */
function nameDialogAround(view: View | null, name: string): void {
  if (Platform.OS === 'web' && view instanceof Element) {
    view.closest('[aria-modal]')?.setAttribute('aria-label', name);
  }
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
  const [search, setSearch] = useState('');
  const rows = [...(noneLabel ? [{ value: '' as const, label: noneLabel }] : []), ...options]
    .filter(matching(search))
    .map((option): Row => ({
      ...option,
      selected: option.value === (value ?? ''),
      choose() {
        onChange(option.value || null);
        dropdown.current.close();
      },
    }));

  const heading = (
    <View ref={(view) => nameDialogAround(view, button.label)} className="gap-2 px-3 pb-1 pt-3">
      <Text role="heading" variant="label" className="px-1 text-muted">
        {button.label}
      </Text>
      {options.length >= SEARCH_FROM ? (
        <SearchField
          testID="picker-search"
          pause={0}
          placeholder={t('common:search')}
          onSearch={setSearch}
        />
      ) : null}
      {rows.length > 0 ? null : (
        <Text className="px-1 py-3 text-muted">{t('common:noMatches')}</Text>
      )}
    </View>
  );

  return (
    <View>
      {/* The library's own face takes no keyboard focus, so it lies hidden beneath ours. */}
      <View {...DRAWING_ONLY} className="absolute inset-0">
        <Dropdown
          ref={dropdown}
          data={rows}
          labelField="label"
          valueField="value"
          mode="modal"
          dropdownPosition="bottom"
          autoScroll={false}
          inverted={false}
          search
          renderInputSearch={() => heading}
          onChange={({ choose }: Row) => choose()}
          onBlur={() => setSearch('')}
          style={[StyleSheet.absoluteFill, { opacity: 0 }]}
          backgroundColor={colors.scrim}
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
            ...LIST_OF_OPTIONS,
            accessibilityLabel: button.label,
            CellRendererComponent: OptionRow,
          }}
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
