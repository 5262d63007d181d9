import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from './button';
import { type BoundProps, Field, fieldTestID } from './field';
import { Input, type InputProps } from './input';
import { Text } from './text';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const KINDS = {
  text: {},
  password: VERBATIM,
  email: { ...VERBATIM, inputMode: 'email' },
  url: { ...VERBATIM, inputMode: 'url' },
  phone: { inputMode: 'tel' },
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
} satisfies Record<string, InputProps>;

/** Text that is no number stays text, so that the schema refuses it rather than taking it as empty. */
export function toNumber(text: string): number | string | null {
  const plain = text.normalize('NFKC').trim();
  if (plain === '') return null;
  return /^-?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : text;
}

interface TextFieldProps<Values extends FieldValues, Output>
  extends BoundProps<Values, Output>, Omit<InputProps, 'value' | 'onChangeText' | 'ref'> {
  /** Sets the keypad. `integer` and `decimal` hold a number in the form, or null when empty. */
  kind?: keyof typeof KINDS;
  /** Shown inside the field, after the text. */
  unit?: string;
}

export function TextField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactNode {
  const { control, name, label, hint, optional, className, kind = 'text', unit, ...input } = props;
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [revealed, setRevealed] = useState(false);
  // "1." and "1.50" must stay as typed, though the form holds 1 and 1.5.
  const [typed, setTyped] = useState('');
  const numeric = kind === 'integer' || kind === 'decimal';

  const eye = (
    <IconButton
      icon={revealed ? EyeOff : Eye}
      size={20}
      color="muted"
      label={t(revealed ? 'common:hidePassword' : 'common:showPassword')}
      onPress={() => setRevealed(!revealed)}
    />
  );
  const suffix = unit ? <Text className="pr-3 text-muted">{unit}</Text> : null;

  return (
    <Field {...{ label, hint, optional, className }} error={fieldState.error?.message}>
      <Input
        {...KINDS[kind]}
        aria-label={label}
        secureTextEntry={kind === 'password' && !revealed}
        trailing={kind === 'password' ? eye : suffix}
        {...input}
        ref={ref}
        testID={fieldTestID(props)}
        invalid={fieldState.invalid}
        value={numeric && toNumber(typed) === value ? typed : String(value ?? '')}
        onBlur={(event) => {
          onBlur();
          input.onBlur?.(event);
        }}
        onChangeText={(text) => {
          setTyped(text);
          onChange(numeric ? toNumber(text) : text);
        }}
      />
    </Field>
  );
}
