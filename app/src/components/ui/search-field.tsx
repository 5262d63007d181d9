import { cn } from '@gluestack-ui/utils/nativewind-utils';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './button';
import { Icon } from './icon';
import { Input } from './input';

interface SearchFieldProps {
  placeholder: string;
  /** Gets the trimmed text once typing pauses. */
  onSearch: (text: string) => void;
  /** To clear the field from outside, give it a new `key`. */
  defaultValue?: string;
  pause?: number;
  className?: string;
  testID?: string;
}

export function SearchField({
  placeholder,
  onSearch,
  defaultValue = '',
  pause = 250,
  className,
  testID = 'search',
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(defaultValue);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  function search(next: string, wait: number): void {
    setText(next);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => onSearch(next.trim()), wait);
  }

  return (
    <Input
      testID={testID}
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      value={text}
      maxLength={100}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      onChangeText={(next) => search(next, pause)}
      onSubmitEditing={() => search(text, 0)}
      className={cn('rounded-lg', className)}
      leading={
        <View className="pl-3">
          <Icon as={Search} color="muted" size={18} />
        </View>
      }
      trailing={
        text ? (
          <IconButton
            icon={X}
            size={18}
            color="muted"
            label={t('common:clear')}
            onPress={() => search('', 0)}
          />
        ) : null
      }
    />
  );
}
