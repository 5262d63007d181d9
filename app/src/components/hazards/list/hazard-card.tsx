import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { formatYuan } from '@safety/domain/common/money';
import { isOpen, LEVEL_NAMES, STATE_NAMES } from '@safety/domain/hazards/model';
import type { Hazard } from '@safety/domain/hazards/views';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LEVEL_LOOKS, STATE_TONES } from '@/components/common/hazard-looks';
import { EvidenceImage } from '@/components/evidence/evidence-image';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useLanguage } from '@/lib/i18n';

interface CardProps {
  hazard: Hazard;
  onPress: () => void;
  testID: string;
}

/** A department's first area bears its name, which need not be said twice. */
function placeOf({ area, departmentName }: Hazard): string {
  return departmentName && departmentName !== area ? `${area} · ${departmentName}` : area;
}

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  urgent?: boolean;
}

/** White in either theme, as the fill beneath it is the same in both. */
function Chip({ label, icon, urgent }: ChipProps): ReactNode {
  return (
    <View
      className={cn(
        'max-w-full flex-row items-center gap-1 rounded-md px-2 py-1',
        urgent ? 'bg-ink' : 'bg-paper',
      )}
    >
      {icon ? <Icon as={icon} size={13} color={urgent ? 'paper' : 'ink'} /> : null}
      <Text
        variant="meta"
        numberOfLines={1}
        className={cn('shrink font-semibold', urgent ? 'text-paper' : 'text-ink')}
      >
        {label}
      </Text>
    </View>
  );
}

function OpenCard({ hazard, ...props }: CardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const format = useFormat();
  const look = LEVEL_LOOKS[hazard.level];
  const day = hazard.deadline.slice('yyyy-'.length);
  return (
    <Tappable {...props} className={cn('gap-3 rounded-xl p-4', look.fill)}>
      <View className="flex-row items-center gap-2">
        <Icon as={TriangleAlert} color={look.icon} />
        <Text variant="strong" className={cn('flex-1 font-bold', look.text)}>
          {hazard.number} · {LEVEL_NAMES[hazard.level][language]}
        </Text>
        <Text variant="secondary" className={look.text}>
          {format.ago(hazard.foundAt)}
        </Text>
      </View>
      <View className="flex-row gap-3">
        <View className="flex-1 gap-1">
          <Text variant="heading" numberOfLines={2} className={look.text}>
            {hazard.title}
          </Text>
          <View className="flex-row items-center gap-1">
            <Icon as={MapPin} size={16} color={look.icon} />
            <Text variant="secondary" numberOfLines={1} className={cn('flex-1', look.text)}>
              {placeOf(hazard)}
            </Text>
          </View>
        </View>
        {hazard.thumbnailUrl ? (
          <EvidenceImage source={{ url: hazard.thumbnailUrl }} className="h-16 w-16 rounded-lg" />
        ) : null}
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <Chip label={STATE_NAMES[hazard.state][language]} />
        {hazard.assigneeName ? <Chip icon={Wrench} label={hazard.assigneeName} /> : null}
        <Chip
          icon={CalendarClock}
          urgent={hazard.overdue}
          label={t(hazard.overdue ? 'hazards:overdueSince' : 'hazards:due', { day })}
        />
        {hazard.spentYuan ? <Chip label={formatYuan(hazard.spentYuan)} /> : null}
        {hazard.repeat ? <Chip label={t('hazards:repeat.badge')} /> : null}
        {hazard.escalationLevel > 0 ? (
          <Chip
            urgent
            icon={ChevronsUp}
            label={t('hazards:escalated', { level: hazard.escalationLevel })}
          />
        ) : null}
      </View>
    </Tappable>
  );
}

function EndedCard({ hazard, ...props }: CardProps): ReactNode {
  const language = useLanguage();
  const format = useFormat();
  return (
    <Card {...props} stripe={hazard.state === 'closed' ? 'success-solid' : 'neutral-solid'}>
      <View className="flex-row items-center gap-2">
        <Badge tone={STATE_TONES[hazard.state]} label={STATE_NAMES[hazard.state][language]} />
        <Text variant="secondary" className="flex-1">
          {hazard.number} · {LEVEL_NAMES[hazard.level][language]}
        </Text>
        <Text variant="meta">{format.ago(hazard.closedAt ?? hazard.foundAt)}</Text>
      </View>
      <Text variant="strong" numberOfLines={2}>
        {hazard.title}
      </Text>
      {hazard.spentYuan ? <Text variant="strong">{formatYuan(hazard.spentYuan)}</Text> : null}
      <Text variant="secondary" numberOfLines={1}>
        {[placeOf(hazard), hazard.assigneeName].filter(Boolean).join(' · ')}
      </Text>
    </Card>
  );
}

/** Filled with its level's colour while the hazard is open, and plain afterwards. */
export function HazardCard({ hazard, href }: { hazard: Hazard; href?: string }): ReactNode {
  const Face = isOpen(hazard.state) ? OpenCard : EndedCard;
  return (
    <Face
      hazard={hazard}
      testID={`hazard-${hazard.number}`}
      onPress={() => router.push(href ?? `/hazards/${hazard.id}`)}
    />
  );
}
