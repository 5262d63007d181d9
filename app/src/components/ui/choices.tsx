import { cn } from '@gluestack-ui/utils/nativewind-utils';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { useRoom } from '@/hooks/use-room';

import { type BoundProps, Field, fieldTestID } from './field';
import { Icon } from './icon';
import { type Option, OptionText } from './option';
import { Tappable } from './tappable';

const MARKS = {
  radio: { on: CircleCheck, off: Circle },
  checkbox: { on: SquareCheck, off: Square },
};

interface Layout<Value extends string> {
  options: readonly Option<Value>[];
  /** Side by side and wrapping, for short labels. */
  inline?: boolean;
  disabled?: boolean;
}

type ChoicesProps<Value extends string> = Layout<Value> & {
  label?: string;
  /** Each choice gets this, a dash and its value. */
  testID?: string;
} & (
    | { multiple?: false; value: Value | null | undefined; onChange: (value: Value) => void }
    | { multiple: true; value: readonly Value[] | undefined; onChange: (value: Value[]) => void }
  );

export function Choices<Value extends string>(props: ChoicesProps<Value>): ReactNode {
  const { options, inline, disabled, label, testID = 'choice' } = props;
  const role = props.multiple ? 'checkbox' : 'radio';
  const room = useRoom();
  const chosen = props.multiple ? (props.value ?? []) : [props.value].filter((one) => one != null);

  function choose(value: Value): void {
    if (!props.multiple) props.onChange(value);
    else if (chosen.includes(value)) props.onChange(chosen.filter((other) => other !== value));
    else props.onChange([...chosen, value]);
  }

  return (
    <View
      role={props.multiple ? 'group' : 'radiogroup'}
      aria-label={label}
      className={cn('gap-2', inline ? 'flex-row flex-wrap' : null)}
    >
      {options.map((option) => {
        const checked = chosen.includes(option.value);
        return (
          <Tappable
            key={option.value}
            testID={`${testID}-${option.value}`}
            role={role}
            aria-checked={checked}
            disabled={disabled}
            onPress={() => choose(option.value)}
            className={cn(
              'min-h-12 flex-row items-center gap-2.5 rounded-lg border px-3 py-2.5',
              checked ? 'border-accent bg-selection-tint' : 'border-input bg-card',
            )}
            style={inline ? room(128) : undefined}
          >
            <Icon
              as={MARKS[role][checked ? 'on' : 'off']}
              color={checked ? 'selection' : 'muted'}
            />
            <OptionText option={option} />
          </Tappable>
        );
      })}
    </View>
  );
}

export function ChoiceField<Values extends FieldValues, Output>(
  props: BoundProps<Values, Output> & Layout<string> & { multiple?: boolean },
): ReactNode {
  const { control, name, hint, optional, className, multiple = false, ...choices } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...{ hint, optional, className }} label={props.label} error={fieldState.error?.message}>
      <Choices
        {...choices}
        multiple={multiple}
        testID={fieldTestID(props)}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
