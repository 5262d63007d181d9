import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';

import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useRoom } from '@/hooks/use-room';

interface FigureProps {
  label: string;
  value: number;
  /** Drawn in red unless it is zero. */
  alarming?: boolean;
  /** The list that it counts. */
  href: Href;
  testID: string;
}

export function Figure({ label, value, alarming, href, testID }: FigureProps): ReactNode {
  return (
    <Tappable
      testID={testID}
      onPress={() => router.push(href)}
      style={useRoom()(64)}
      className="min-h-16 items-center rounded-lg bg-inset px-1 py-2"
    >
      <Text variant="title" className={cn(alarming && value > 0 ? 'text-error' : null)}>
        {value}
      </Text>
      <Text variant="meta" className="text-center text-body">
        {label}
      </Text>
    </Tappable>
  );
}
