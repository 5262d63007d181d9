import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { isOpen, STATE_NAMES } from '@safety/domain/hazards/model';
import { router } from 'expo-router';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Repeat from 'lucide-react-native/icons/repeat';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LEVEL_LOOKS, STATE_TONES } from '@/components/common/hazard-looks';
import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/lib/i18n';

import { hasForwardMove } from '../moves/move-buttons';
import { CardAction } from './card-action';
import type { DetailCardProps } from './card-props';
import { ProgressSteps } from './progress-steps';

const ENDED_LOOK = { fill: 'bg-inset', text: 'text-heading', icon: 'heading' } as const;

/** What a reader most needs to know next: why it came back, or whom it waits for. */
function Situation({ hazard }: Pick<DetailCardProps, 'hazard'>): ReactNode {
  const { t } = useTranslation();
  const { state, duplicateOf } = hazard;
  const original = hazard.related?.original;
  const attempt = hazard.rectifications.at(-1);
  if (duplicateOf) {
    return (
      <Banner
        tone="neutral"
        message={t('hazards:detail.duplicateOf', { number: duplicateOf.number })}
        action={
          original
            ? {
                label: t('hazards:detail.view'),
                onPress: () => router.push(`/hazards/${original.id}`),
              }
            : undefined
        }
      />
    );
  }
  if (state === 'closed' || state === 'dismissed') return null;
  if (attempt?.verdict === 'failed') {
    return (
      <Banner
        testID="sent-back"
        tone="warning"
        title={t('hazards:detail.sentBack', { name: attempt.verdictByName })}
        message={attempt.reason ?? ''}
      />
    );
  }
  return hasForwardMove(hazard) || hazard.moves.includes('start') ? null : (
    <Text variant="secondary" className="text-muted">
      {t(`hazards:detail.next.${state}`, { name: hazard.assigneeName })}
    </Text>
  );
}

export function SummaryCard({ hazard, onMove }: DetailCardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { instructions } = hazard;
  const open = isOpen(hazard.state);
  const look = open ? LEVEL_LOOKS[hazard.level] : ENDED_LOOK;
  return (
    <Card className="gap-0 p-0">
      <View className={cn('flex-row items-center gap-2 px-4 py-2.5', look.fill)}>
        <Icon as={TriangleAlert} color={look.icon} size={18} />
        <Text variant="strong" className={cn('flex-1', look.text)}>
          {t(`hazards:detail.level.${hazard.level}`)}
        </Text>
        <Text selectable testID="hazard-number" variant="strong" className={look.text}>
          {hazard.number}
        </Text>
      </View>
      <View className="gap-3 p-4">
        <Text selectable role="heading" variant="title">
          {hazard.title}
        </Text>
        {open && instructions ? (
          <Banner
            testID="instructions"
            icon={ClipboardList}
            title={t('hazards:detail.instructions', { name: instructions.byName })}
            message={instructions.text}
          />
        ) : null}
        {hazard.description ? (
          <Text selectable className="text-body">
            {hazard.description}
          </Text>
        ) : null}
        <View className="flex-row flex-wrap items-center gap-2">
          <Badge
            solid
            testID="hazard-state"
            tone={STATE_TONES[hazard.state]}
            label={STATE_NAMES[hazard.state][language]}
          />
          {open ? (
            <Badge
              tone={hazard.overdue ? 'error' : 'neutral'}
              label={t(hazard.overdue ? 'hazards:overdueSince' : 'hazards:due', {
                day: hazard.deadline,
              })}
            />
          ) : null}
          {hazard.escalationLevel > 0 ? (
            <Badge
              tone={open ? 'error' : 'neutral'}
              icon={ChevronsUp}
              label={t('hazards:escalated', { level: hazard.escalationLevel })}
            />
          ) : null}
          {hazard.repeat ? (
            <Badge testID="repeat" tone="warning" icon={Repeat} label={t('hazards:repeat.badge')} />
          ) : null}
          {hazard.moves.includes('nudge') ? (
            <View className="ml-auto">
              <CardAction move="nudge" label={t('hazards:move.nudge.action')} onMove={onMove} />
            </View>
          ) : null}
        </View>
        <ProgressSteps state={hazard.state} />
        <Situation hazard={hazard} />
      </View>
    </Card>
  );
}
