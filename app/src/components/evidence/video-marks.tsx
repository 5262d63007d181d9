import type { Evidence } from '@safety/domain/evidence/api';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import type { Capture } from '@/lib/evidence/capture';

/** Drawn over a video's poster: that it plays, and whether its watermark is still to come. */
export function VideoMarks({ video }: { video: Evidence | Capture }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="absolute inset-0 items-center justify-center">
      <View className="rounded-full border border-paper bg-ink p-2.5">
        <Icon as={Play} color="paper" size={20} />
      </View>
      {'url' in video && !video.watermarked ? (
        <View testID="video-processing" className="absolute left-1 top-1">
          <Badge
            tone={video.copyFailed ? 'warning' : 'info'}
            label={t(video.copyFailed ? 'evidence:video.delayed' : 'evidence:video.processing')}
          />
        </View>
      ) : null}
    </View>
  );
}
