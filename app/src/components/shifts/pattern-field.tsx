import type { CrewFields, Shift } from '@safety/domain/shifts/roster';
import Delete from 'lucide-react-native/icons/delete';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '@/components/ui/field';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';

interface PatternFieldProps {
  control: Control<CrewFields, unknown, CrewFields>;
  shifts: Shift[];
}

/** A rota is tapped out a day at a time, as it is said: day, day, night, night, off, off. */
export function PatternField({ control, shifts }: PatternFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'pattern' });
  const pattern = field.value;
  const choices = [...shifts, { id: null, name: t('shifts:off') }];
  const names = pattern.map((shiftId) => choices.find(({ id }) => id === shiftId)?.name ?? '?');
  return (
    <Field
      label={t('shifts:crew.pattern')}
      hint={
        pattern.length > 0
          ? t('shifts:crew.repeats', { days: pattern.length })
          : t('shifts:crew.patternHint')
      }
      error={fieldState.error?.message}
    >
      <Text testID="pattern" className="rounded bg-inset p-3">
        {names.join(' → ') || t('shifts:crew.noRota')}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">
        {choices.map(({ id, name }, index) => (
          <Pill
            key={id}
            testID={`pattern-${id ? index : 'off'}`}
            icon={Plus}
            label={name}
            onPress={() => field.onChange([...pattern, id])}
          />
        ))}
        {pattern.length > 0 ? (
          <Pill
            icon={Delete}
            label={t('shifts:crew.undo')}
            onPress={() => field.onChange(pattern.slice(0, -1))}
          />
        ) : null}
      </View>
    </Field>
  );
}
