import { hazardApi } from '@safety/domain/hazards/api';
import { RECHECK_NAME, RECHECK_RESULT_NAMES } from '@safety/domain/hazards/follow-up';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EvidenceGrid } from '@/components/evidence/evidence-grid';
import { ItemCard } from '@/components/outbox/item-card';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useQueued } from '@/hooks/use-queued';
import { useLanguage } from '@/lib/i18n';

import type { DetailCardProps } from './card-props';

function RecheckButtons({ hazard, onMove }: DetailCardProps): ReactNode {
  const { t } = useTranslation();
  const { id, title, level, category, areaId, area, equipmentId } = hazard;
  const queued = [...useQueued(hazardApi.recheck), ...useQueued(hazardApi.reportRecurrence)].find(
    ({ payload }) => payload.params.id === id,
  );
  if (queued) return <ItemCard item={queued} />;
  const place = { ...(areaId ? { areaId } : { area }), ...(equipmentId && { equipmentId }) };
  const params = { recurrenceOf: id, title, level, category, ...place };
  return (
    <View className="flex-row flex-wrap gap-3">
      <Button
        testID="report-recurrence"
        variant="danger"
        needs={112}
        label={t('hazards:recheck.failed')}
        onPress={() => router.push({ pathname: '/report', params })}
      />
      <Button
        testID="move-recheck"
        variant="positive"
        needs={112}
        label={t('hazards:move.recheck.action')}
        onPress={() => onMove('recheck')}
      />
    </View>
  );
}

/** The check of a closed major hazard: when it comes, what to do once it has, and what it found. */
export function RecheckCard(props: DetailCardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const format = useFormat();
  const { recheck, moves } = props.hazard;
  if (!recheck) return null;
  const { result, at, byName, note, media, opensOn } = recheck;
  const isMine = moves.includes('recheck');
  const badge = result && (
    <Badge
      tone={result === 'held' ? 'success' : 'error'}
      label={RECHECK_RESULT_NAMES[result][language]}
    />
  );
  return (
    <Card testID="hazard-recheck" className="gap-3" title={RECHECK_NAME[language]} action={badge}>
      {media.length > 0 ? <EvidenceGrid testID="rechecked" items={media} columns={2} /> : null}
      {note ? <Text selectable>{note}</Text> : null}
      <Text variant="secondary" className="text-muted">
        {at
          ? `${byName} · ${format.dateTime(at)}`
          : t(isMine ? 'hazards:recheck.due' : 'hazards:recheck.opens', { day: opensOn })}
      </Text>
      {isMine ? <RecheckButtons {...props} /> : null}
    </Card>
  );
}
