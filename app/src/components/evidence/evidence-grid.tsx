import type { Evidence } from '@safety/domain/evidence/api';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tappable } from '@/components/ui/tappable';
import type { Capture } from '@/lib/evidence/capture';

import { EvidenceImage } from './evidence-image';
import { EvidenceViewer } from './evidence-viewer';
import { VideoMarks } from './video-marks';

interface EvidenceGridProps {
  items: readonly (Evidence | Capture)[];
  columns: number;
  /** Drawn over a tile. */
  overlay?: (index: number) => ReactNode;
  /** One more tile, after the pictures. */
  last?: ReactNode;
  /** Each tile gets this, a dash and its index. */
  testID: string;
}

/** Thumbnails that open the full-screen viewer. */
export function EvidenceGrid({
  items,
  columns,
  overlay,
  last,
  testID,
}: EvidenceGridProps): ReactNode {
  const { t } = useTranslation();
  const [viewed, setViewed] = useState<number | null>(null);
  const cell = { width: `${Math.floor(10_000 / columns) / 100}%`, aspectRatio: 4 / 3 } as const;
  return (
    <View className="-m-1 flex-row flex-wrap">
      {items.map((item, index) => (
        <View key={item.id} className="evidence-cell p-1" style={cell}>
          <Tappable
            testID={`${testID}-${index}`}
            aria-label={
              item.kind === 'video'
                ? t('evidence:video.play')
                : t('evidence:photo', { number: index + 1 })
            }
            className="flex-1"
            onPress={() => setViewed(index)}
          >
            <EvidenceImage source={item} className="flex-1 rounded-lg" />
            {item.kind === 'video' ? <VideoMarks video={item} /> : null}
          </Tappable>
          {overlay?.(index)}
        </View>
      ))}
      {last ? (
        <View className="evidence-cell p-1" style={cell}>
          {last}
        </View>
      ) : null}
      {viewed === null ? null : (
        <EvidenceViewer items={items} first={viewed} onClose={() => setViewed(null)} />
      )}
    </View>
  );
}
