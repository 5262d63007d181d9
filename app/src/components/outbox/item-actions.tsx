import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm';
import { toast } from '@/components/ui/toast';
import { canNeverArrive, isRefused, isStuck, type OutboxItem } from '@/lib/outbox/item';
import { discard, retry } from '@/services/outbox.service';

interface ItemActionsProps {
  item: OutboxItem;
  /** Replaces going to the item's own screen, when that is the one showing it. */
  onCorrect?: () => void;
}

/** Only a refused item can be discarded, since any other may have reached the server already. */
export function ItemActions({ item, onCorrect }: ItemActionsProps): ReactNode {
  const { t } = useTranslation();
  const { id, title, correctAt } = item;

  async function askAndDiscard(): Promise<void> {
    const agreed = await confirm({
      title: t('outbox:discard.title', { title }),
      message: t(item.recordSent ? 'outbox:discard.filesOnly' : 'outbox:discard.message'),
      confirmLabel: t('outbox:discard.action'),
      danger: true,
    });
    if (agreed) discard(id);
  }

  function sendAgain(): void {
    try {
      retry(id);
    } catch {
      toast.error(t('outbox:notStored'));
    }
  }

  return (
    <View className="mt-1 flex-row flex-wrap gap-2">
      {isRefused(item) || isStuck(item) ? (
        <Button
          testID="outbox-discard"
          variant="outline"
          className="grow"
          label={t('outbox:discard.action')}
          onPress={askAndDiscard}
        />
      ) : null}
      {canNeverArrive(item) ? null : (
        <Button
          testID="outbox-retry"
          variant="outline"
          className="grow"
          label={t('common:retry')}
          onPress={sendAgain}
        />
      )}
      {isRefused(item) && correctAt && !canNeverArrive(item) && !item.recordSent ? (
        <Button
          testID="outbox-correct"
          className="grow"
          label={t('outbox:correct')}
          onPress={() => (onCorrect ? onCorrect() : router.push(correctAt))}
        />
      ) : null}
    </View>
  );
}
