import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useColors } from '@/hooks/use-colors';
import type { ColorToken } from '@/lib/theme/colors';

interface IconProps {
  as: LucideIcon;
  color?: ColorToken;
  size?: number;
  strokeWidth?: number;
}

export function Icon({ as: Drawing, color = 'body', size = 20, ...props }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Drawing {...props} size={size} color={colors[color]} />
    </View>
  );
}

interface SpinnerProps {
  color?: ColorToken;
  size?: 'small' | 'large';
}

export function Spinner({ color = 'neutral', size }: SpinnerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ActivityIndicator aria-label={t('common:loading')} size={size} color={useColors()[color]} />
  );
}
