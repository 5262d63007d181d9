import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

/** One thing to choose, in a picker, a group of choices or a row of tabs. */
export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  /** A second, smaller line. */
  detail?: string | null;
  /** Badges, beside the label. */
  marks?: ReactNode;
}

/** A list of this many options gets a search field. */
export const SEARCH_FROM = 8;

export function matching(text: string): (option: Option) => boolean {
  const wanted = text.toLowerCase();
  return ({ label, detail }) => `${label} ${detail ?? ''}`.toLowerCase().includes(wanted);
}

export function OptionText({ option }: { option: Option }): ReactNode {
  return (
    <View className="shrink grow">
      {option.marks ? (
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text className="max-w-full">{option.label}</Text>
          {option.marks}
        </View>
      ) : (
        <Text>{option.label}</Text>
      )}
      {option.detail ? (
        <Text variant="secondary" className="text-muted">
          {option.detail}
        </Text>
      ) : null}
    </View>
  );
}
