import { WEEKDAY_NAMES } from '@safety/domain/common/weekdays';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { type BoundProps, Field, fieldTestID } from '@/components/ui/field';
import { Pill } from '@/components/ui/pill';
import { useLanguage } from '@/lib/i18n';

/** Holds a list of weekdays, with 1 for Monday. */
export function WeekdaysField<Values extends FieldValues, Output>(
  props: BoundProps<Values, Output>,
): ReactNode {
  const { control, name, label, hint } = props;
  const language = useLanguage();
  const { field, fieldState } = useController({ control, name });
  const chosen: number[] = field.value ?? [];
  const toggle = (day: number): void =>
    field.onChange(chosen.includes(day) ? chosen.filter((each) => each !== day) : [...chosen, day]);
  return (
    <Field {...{ label, hint }} error={fieldState.error?.message}>
      <View className="flex-row flex-wrap gap-x-2">
        {Object.values(WEEKDAY_NAMES).map((names, index) => (
          <Pill
            key={index}
            testID={`${fieldTestID(props)}-${index + 1}`}
            label={names[language]}
            selected={chosen.includes(index + 1)}
            onPress={() => toggle(index + 1)}
          />
        ))}
      </View>
    </Field>
  );
}
