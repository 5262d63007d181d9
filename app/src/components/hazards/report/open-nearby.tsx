import { hazardApi } from '@safety/domain/hazards/api';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EvidenceImage } from '@/components/evidence/evidence-image';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import { useFormat } from '@/hooks/use-format';

import type { ReportForm } from './report-form';

const SHOWN = 3;

/** Helps to avoid a duplicate, and never stands in the way: with no answer it shows nothing. */
export function OpenNearby({ form: { control } }: { form: ReportForm }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const areaId = useWatch({ control, name: 'areaId' }) ?? undefined;
  const { data } = useApi(hazardApi.list, {
    query: { areaId, state: 'open', limit: SHOWN },
    enabled: areaId !== undefined,
  });
  return data?.items.length ? (
    <Card testID="open-nearby" title={t('hazards:report.nearby')} className="gap-2">
      {data.items.map(({ id, number, title, createdAt, thumbnailUrl }) => (
        <Tappable
          key={id}
          onPress={() => router.push(`/hazards/${id}`)}
          className="min-h-12 flex-row items-center gap-3"
        >
          <EvidenceImage source={{ url: thumbnailUrl }} className="h-11 w-11 rounded" />
          <View className="flex-1">
            <Text variant="label" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="meta">
              {number} · {format.ago(createdAt)}
            </Text>
          </View>
          <Icon as={ChevronRight} color="muted" size={18} />
        </Tappable>
      ))}
    </Card>
  ) : null;
}
