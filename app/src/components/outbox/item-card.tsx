import { router } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EvidenceImage } from '@/components/evidence/evidence-image';
import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useOnline } from '@/hooks/use-online';
import { useProgress } from '@/hooks/use-queued';
import { useLanguage } from '@/lib/i18n';
import {
  arrivedBefore,
  heldBy,
  isMajor,
  isRefused,
  isUnsentReport,
  type OutboxItem,
} from '@/lib/outbox/item';
import { useOutbox } from '@/stores/outbox';

import { ItemActions } from './item-actions';

const STATE_TONES = {
  waiting: 'warning',
  sending: 'info',
  held: 'neutral',
  refused: 'error',
} as const;

function NobodyAlerted({ item }: { item: OutboxItem }): ReactNode {
  const { t } = useTranslation();
  const nobody = t('outbox:nobodyAlerted');
  return isMajor(item) ? (
    <Banner tone="error" icon={Phone} title={nobody} message={t('outbox:phoneNow')} />
  ) : (
    <Banner tone="warning" icon={BellOff} message={nobody} />
  );
}

function Trouble({ item }: { item: OutboxItem }): ReactNode {
  const { t } = useTranslation();
  const { failure, attempts } = item;
  if (!failure) return null;
  if (failure.refused) {
    return (
      <Text testID="outbox-error" variant="secondary" className="text-error">
        {arrivedBefore(item) ? t('outbox:arrivedBefore') : failure.message}
      </Text>
    );
  }
  return (
    <Text testID="outbox-error" variant="secondary">
      {failure.code === 'offline' ? t('outbox:unreachable') : failure.message}{' '}
      {t('outbox:willRetry', { attempts })}
    </Text>
  );
}

interface ItemCardProps {
  item: OutboxItem;
  /** For a list of other things: no buttons, and a tap opens the item. */
  brief?: boolean;
  onCorrect?: () => void;
}

export function ItemCard({ item, brief, onCorrect }: ItemCardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const format = useFormat();
  const progress = useProgress(item.id);
  const holder = useOutbox(({ items }) => heldBy(item, items));
  const moving = useOnline() && progress !== null;
  const resting = holder?.failure?.refused ? 'held' : 'waiting';
  const state = isRefused(item) ? 'refused' : moving ? 'sending' : resting;
  const tone = STATE_TONES[state];
  const cover = item.media.find(({ kind }) => kind === 'photo');
  const total = item.media.length;
  const sent = item.media.filter(({ id }) => item.keys[id]).length;
  const files = t('outbox:files', { sent, total });

  return (
    <Card
      testID="outbox-item"
      stripe={`${tone}-solid`}
      onPress={brief ? () => router.push(`/outbox/${item.id}`) : undefined}
    >
      <View className="flex-row flex-wrap items-center gap-2">
        <Badge testID="outbox-state" tone={tone} label={t(`outbox:state.${state}`)} />
        <Text variant="secondary" className="grow">
          {item.kindName[language]}
        </Text>
        <Text variant="meta">{format.ago(item.queuedAt)}</Text>
      </View>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-1.5">
          <Text variant="strong" numberOfLines={2}>
            {item.title}
          </Text>
          {total > 0 ? (
            <>
              <ProgressBar label={files} value={progress ?? sent / total} />
              <Text variant="meta">{files}</Text>
            </>
          ) : null}
        </View>
        {cover ? <EvidenceImage source={cover} className="h-16 w-16 rounded-lg" /> : null}
      </View>
      {isUnsentReport(item) && !arrivedBefore(item) ? <NobodyAlerted item={item} /> : null}
      {item.recordSent ? <Banner tone="success" message={t('outbox:recordSent')} /> : null}
      {brief ? null : <Trouble item={item} />}
      {holder && state === 'held' ? (
        <Text variant="secondary">{t('outbox:heldBy', { title: holder.title })}</Text>
      ) : null}
      {brief || !item.failure ? null : <ItemActions item={item} onCorrect={onCorrect} />}
    </Card>
  );
}
