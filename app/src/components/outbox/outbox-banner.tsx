import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column } from '@/components/common/screen';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { TONES } from '@/components/ui/tones';
import { host } from '@/lib/outbox/host';
import { isRefused } from '@/lib/outbox/item';
import { useOutbox } from '@/stores/outbox';

export function OutboxBanner(): ReactNode {
  const { t } = useTranslation();
  const items = useOutbox((outbox) => outbox.items);
  const refused = items.filter(isRefused).length;
  const storageFull = useOutbox((outbox) => outbox.storageFull);
  const troubled = refused > 0 || storageFull;
  const tone = troubled ? 'error' : 'warning';
  return items.length > 0 ? (
    <Tappable
      testID="outbox-banner"
      className={TONES[tone].tint}
      onPress={() => router.push('/outbox')}
    >
      <Column className="min-h-12 flex-row items-center gap-3 py-2">
        <Icon as={troubled ? CircleAlert : CloudUpload} color={tone} />
        <View aria-live="polite" className="flex-1">
          <Text variant="label" className={cn('font-bold', TONES[tone].text)}>
            {t('outbox:waiting', { count: items.length })}
          </Text>
          {refused > 0 ? (
            <Text variant="secondary" className="text-heading">
              {t('outbox:refused', { count: refused })}
            </Text>
          ) : null}
          {host.insideAnotherApp ? (
            <Text variant="secondary" className="text-heading">
              {t('outbox:keepOpen')}
            </Text>
          ) : null}
          {storageFull ? (
            <Text variant="secondary" className="text-heading">
              {t('outbox:storageFull')}
            </Text>
          ) : null}
        </View>
        <Icon as={ChevronRight} color={tone} size={18} />
      </Column>
    </Tappable>
  ) : null;
}
