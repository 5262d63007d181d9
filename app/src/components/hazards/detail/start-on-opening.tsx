import { hazardApi } from '@safety/domain/hazards/api';
import { useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { messageOf } from '@/api/errors';
import { ItemCard } from '@/components/outbox/item-card';
import { Banner } from '@/components/ui/banner';
import { useQueuedWork } from '@/hooks/use-hazard-work';
import { useOnline } from '@/hooks/use-online';
import { isRefused } from '@/lib/outbox/item';
import { enqueue } from '@/services/outbox.service';

import type { DetailCardProps } from './card-props';

/** Work starts when the assignee has this screen in front of them. Shows what has yet to arrive. */
export function StartOnOpening({ hazard, onMove }: DetailCardProps): ReactNode {
  const { t } = useTranslation();
  const { id, number, title, version, moves } = hazard;
  const { start, attempt } = useQueuedWork(id);
  const online = useOnline();
  const due = useIsFocused() && moves.includes('start');
  const { mutate, error } = useMutation({
    mutationFn: async () =>
      enqueue(hazardApi.start, {
        // A fixed id, so that opening the hazard again queues no second start.
        id: `start-${id}-${version}`,
        kind: 'start',
        kindName: { zh: '开始整改', en: 'Start of rectification' },
        title: `${number} ${title}`,
        params: { id },
        body: {},
        showAt: `/hazards/${id}`,
      }),
  });

  useEffect(() => {
    if (due) mutate();
  }, [due, id, version, mutate]);

  if (due && error) {
    return (
      <Banner
        tone="error"
        title={t('hazards:detail.notStarted')}
        message={messageOf(error)}
        action={{ label: t('common:retry'), onPress: () => mutate() }}
      />
    );
  }
  if (start && isRefused(start)) return <ItemCard item={start} />;
  if (attempt) return <ItemCard item={attempt} onCorrect={() => onMove('rectify')} />;
  return start && (start.failure || !online) ? (
    <Banner testID="start-queued" icon={CloudUpload} message={t('hazards:detail.startQueued')} />
  ) : null;
}
