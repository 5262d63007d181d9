import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { useScheme } from '@/hooks/use-colors';
import { useLanguage } from '@/lib/i18n';

import { IconButton } from './button';
import type { DateInputProps } from './date-input-props';
import { PickerButton } from './picker';

const MODES = {
  date: { pattern: 'yyyy-MM-dd', prefix: '', icon: Calendar, display: 'inline' },
  time: { pattern: 'HH:mm', prefix: '2000-01-01T', icon: Clock, display: 'spinner' },
} as const;

/** Android opens its own dialog. iOS unfolds its calendar or wheels beneath the field. */
export function DateInput({
  mode,
  value,
  onChange,
  min,
  max,
  optional,
  ...button
}: DateInputProps): ReactNode {
  const { t } = useTranslation();
  const scheme = useScheme();
  const language = useLanguage();
  const [unfolded, setUnfolded] = useState(false);
  const { pattern, prefix, icon, display } = MODES[mode];
  const start = value || min;
  const picker = {
    mode,
    value: start ? parseISO(prefix + start) : new Date(),
    minimumDate: min ? parseISO(min) : undefined,
    maximumDate: max ? parseISO(max) : undefined,
    onValueChange: (_event: unknown, picked: Date) => onChange(format(picked, pattern)),
  };

  function open(): void {
    if (Platform.OS === 'android') return DateTimePickerAndroid.open({ ...picker, is24Hour: true });
    // iOS reports only changes, so what it first shows must already be the value.
    if (!value && !unfolded) onChange(format(picker.value, pattern));
    setUnfolded(!unfolded);
  }

  function clear(): void {
    setUnfolded(false);
    onChange(null);
  }

  return (
    <View>
      <View className="flex-row items-center">
        <View className="flex-1">
          <PickerButton {...button} icon={icon} text={value ?? undefined} onPress={open} />
        </View>
        {optional && value ? (
          <IconButton icon={X} color="muted" label={t('common:clear')} onPress={clear} />
        ) : null}
      </View>
      {unfolded ? (
        <DateTimePicker {...picker} display={display} themeVariant={scheme} locale={language} />
      ) : null}
    </View>
  );
}
