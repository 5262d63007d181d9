import type { Evidence } from '@safety/domain/evidence/api';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import type { Capture } from '@/lib/evidence/capture';

import { DarkModal } from './dark-modal';
import { EvidenceImage } from './evidence-image';
import { VideoStage } from './video-stage';
import { Zoomable } from './zoomable';

interface EvidenceViewerProps {
  items: readonly (Evidence | Capture)[];
  first: number;
  onClose: () => void;
}

export function EvidenceViewer({ items, first, onClose }: EvidenceViewerProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [index, setIndex] = useState(first);
  const item = items[index];
  if (!item) return null;
  const isVideo = item.kind === 'video';
  const label = isVideo ? t('evidence:video.name') : t('evidence:photo', { number: index + 1 });
  const several = items.length > 1;
  const turn = (step: number): void => setIndex(items[index + step] ? index + step : index);

  return (
    <DarkModal testID="evidence-viewer" label={label} onClose={onClose}>
      <View className="min-h-14 flex-row items-center px-1">
        <IconButton
          testID="viewer-close"
          icon={X}
          color="paper"
          label={t('common:close')}
          onPress={onClose}
        />
        <Text variant="strong" className="flex-1 pr-12 text-center text-paper">
          {isVideo ? label : `${index + 1} / ${items.length}`}
        </Text>
      </View>
      {isVideo ? (
        <VideoStage video={item} />
      ) : (
        <Zoomable key={item.id} onSwipe={turn}>
          <EvidenceImage source={item} size="full" label={label} className="flex-1 bg-ink" />
        </Zoomable>
      )}
      <View className="w-full max-w-form flex-row items-center gap-2 self-center px-1 py-3">
        {several ? (
          <IconButton
            testID="viewer-previous"
            icon={ChevronLeft}
            color="paper"
            size={28}
            label={t('evidence:viewer.previous')}
            disabled={index === 0}
            onPress={() => turn(-1)}
          />
        ) : null}
        <View className="flex-1 gap-1 px-2">
          <Text variant="secondary" className="text-center text-paper">
            {t('evidence:viewer.taken', {
              time: format.dateTime(item.takenAt, 'yyyy-MM-dd HH:mm:ss'),
            })}
          </Text>
          <Text selectable variant="meta" className="text-center text-paper opacity-70">
            SHA-256 {item.sha256}
          </Text>
          {'url' in item && item.copySha256 ? (
            <Text selectable variant="meta" className="text-center text-paper opacity-70">
              {t('evidence:video.copyHash', { hash: item.copySha256 })}
            </Text>
          ) : null}
        </View>
        {several ? (
          <IconButton
            testID="viewer-next"
            icon={ChevronRight}
            color="paper"
            size={28}
            label={t('evidence:viewer.next')}
            disabled={index === items.length - 1}
            onPress={() => turn(1)}
          />
        ) : null}
      </View>
    </DarkModal>
  );
}
