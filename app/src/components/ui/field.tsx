import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from './text';

interface Labelling {
  label: string;
  hint?: string;
  optional?: boolean;
  className?: string;
}

/** What every field bound to react-hook-form takes. */
export interface BoundProps<Values extends FieldValues, Output> extends Labelling {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Defaults to `field-` and the name in kebab case. */
  testID?: string;
}

export function fieldTestID({ name, testID }: { name: string; testID?: string }): string {
  return testID ?? `field-${name.replace(/\.|(?=[A-Z])/g, '-').toLowerCase()}`;
}

interface FieldProps extends Labelling {
  error?: string;
  children: ReactNode;
}

/** The label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  optional,
  error,
  className,
  children,
}: FieldProps): ReactNode {
  const { t } = useTranslation();
  const help = hint ? <Text variant="meta">{hint}</Text> : null;
  return (
    <View className={cn('gap-1.5', className)}>
      <View className="flex-row items-baseline gap-2">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        {optional ? <Text variant="meta">{t('common:optional')}</Text> : null}
      </View>
      {children}
      {error ? (
        <Text role="alert" variant="secondary" className="text-error">
          {error}
        </Text>
      ) : (
        help
      )}
    </View>
  );
}
