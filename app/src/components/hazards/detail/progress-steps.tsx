import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { HazardState } from '@safety/domain/hazards/model';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

const STEPS = ['reported', 'assigned', 'rectified', 'accepted'] as const;

const STEPS_DONE: Record<Exclude<HazardState, 'dismissed'>, number> = {
  reported: 1,
  assigned: 2,
  rectifying: 2,
  awaiting_acceptance: 3,
  closed: 4,
};

/** How far along the fixed flow a hazard is. The state's badge says the same in words. */
export function ProgressSteps({ state }: { state: HazardState }): ReactNode {
  const { t } = useTranslation();
  if (state === 'dismissed') return null;
  const done = STEPS_DONE[state];
  return (
    <View aria-hidden className="flex-row gap-1">
      {STEPS.map((step, index) => (
        <View key={step} className="flex-1 gap-1.5">
          <View
            className={cn(
              'h-1.5 rounded-full',
              index < done ? 'bg-success-solid' : 'bg-hairline',
              index === done ? 'bg-accent' : null,
            )}
          />
          <Text variant="meta" className={index === done ? 'font-bold text-selection' : undefined}>
            {t(`hazards:detail.steps.${step}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
