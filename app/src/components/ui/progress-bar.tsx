import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/lib/theme/colors';

import { TONES } from './tones';

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  /** What a screen reader says. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({ value, label, tone = 'selection' }: ProgressBarProps): ReactNode {
  const percent = Math.round(Math.min(Math.max(value || 0, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-hairline"
    >
      <View
        className={cn('h-2 rounded-full', TONES[tone].solid)}
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
