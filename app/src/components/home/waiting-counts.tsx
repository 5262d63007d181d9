import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useCan } from '@/hooks/use-membership';
import { useRoom } from '@/hooks/use-room';

/** The kinds with a count of their own, and the list that each opens. The rest count as "Other". */
const LISTS = {
  alarm: '/alarms?show=waiting',
  hazard: '/hazards?waiting=true',
  round: null,
  exam: '/exams',
} as const;
type Counted = keyof typeof LISTS;

interface CountProps {
  name: Counted | 'other';
  count: number;
  href: Href | null;
}

function Count({ name, count, href }: CountProps): ReactNode {
  const { t } = useTranslation();
  const Frame = href ? Tappable : View;
  const colour = count === 0 ? 'text-muted' : name === 'alarm' ? 'text-error' : undefined;
  return (
    <Frame
      testID={`count-${name}`}
      {...(href ? { onPress: () => router.push(href) } : {})}
      style={useRoom()(56)}
      className="min-h-16 items-center justify-center rounded-xl border border-hairline bg-card px-1 py-2"
    >
      <Text variant="title" className={colour}>
        {count}
      </Text>
      <Text variant="meta" className="text-center text-body">
        {t(`home:counts.${name}`)}
      </Text>
    </Frame>
  );
}

export function WaitingCounts({ counts }: { counts: Record<string, number> }): ReactNode {
  const watchesDevices = useCan('records.read');
  const names = (Object.keys(LISTS) as Counted[]).filter(
    (name) => name !== 'alarm' || watchesDevices || counts.alarm,
  );
  const other = Object.entries(counts)
    .filter(([kind]) => !(kind in LISTS))
    .reduce((sum, [, count]) => sum + count, 0);
  return (
    <View className="flex-row flex-wrap gap-2">
      {names.map((name) => (
        <Count key={name} name={name} count={counts[name] ?? 0} href={LISTS[name]} />
      ))}
      {other > 0 ? <Count name="other" count={other} href={null} /> : null}
    </View>
  );
}
