import { hazardApi } from '@safety/domain/hazards/api';
import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EvidenceImage } from '@/components/evidence/evidence-image';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import { useFormat } from '@/hooks/use-format';

const SHOWN = 5;

/** Lists open hazards nearby, to prevent duplicates. Shows nothing if they cannot be loaded. */
export function OpenNearby({ areaId }: { areaId: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [unfolded, setUnfolded] = useState(false);
  const query = { areaId, state: 'open', limit: SHOWN } as const;
  const hazards = useApi(hazardApi.list, { query }).data?.items ?? [];
  if (hazards.length === 0) return null;
  return (
    <View testID="open-nearby" className="rounded-lg bg-info-tint px-3">
      <Tappable
        aria-expanded={unfolded}
        onPress={() => setUnfolded(!unfolded)}
        className="min-h-12 flex-row items-center gap-3 py-2"
      >
        <View className="flex-1">
          <Text variant="label">{t('hazards:report.nearby')}</Text>
          {unfolded ? null : (
            <Text variant="secondary" numberOfLines={1}>
              {hazards.map(({ title }) => title).join(t('common:listSeparator'))}
            </Text>
          )}
        </View>
        <Icon as={unfolded ? ChevronUp : ChevronDown} color="body" size={18} />
      </Tappable>
      {(unfolded ? hazards : []).map(({ id, number, title, foundAt, thumbnailUrl }) => (
        <Tappable
          key={id}
          onPress={() => router.push(`/hazards/${id}`)}
          className="min-h-12 flex-row items-center gap-3 pb-3"
        >
          {thumbnailUrl ? (
            <EvidenceImage source={{ url: thumbnailUrl }} className="h-12 w-12 rounded" />
          ) : null}
          <View className="flex-1">
            <Text variant="label" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="meta" className="text-body">
              {number} · {format.ago(foundAt)}
            </Text>
          </View>
          <Icon as={ChevronRight} color="body" size={18} />
        </Tappable>
      ))}
    </View>
  );
}
