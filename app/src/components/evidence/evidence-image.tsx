import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Spinner } from '@/components/ui/icon';
import { type EvidenceSize, type EvidenceSource, useEvidenceFile } from '@/hooks/use-evidence-file';

import { LazyPlayer } from './lazy-player';

interface EvidenceImageProps {
  source: EvidenceSource;
  /** A thumbnail fills its frame. The full picture is shown whole, watermark and all. */
  size?: Exclude<EvidenceSize, 'original'>;
  fit?: 'cover' | 'contain';
  /** Left out where the picture only decorates something that has its own words. */
  label?: string;
  className?: string;
  testID?: string;
}

export function EvidenceImage({
  source,
  size = 'thumbnail',
  fit = size === 'full' ? 'contain' : 'cover',
  label,
  className,
  testID,
}: EvidenceImageProps): ReactNode {
  const { t } = useTranslation();
  const { uri, failed } = useEvidenceFile(source, size);
  const absent = failed ? (
    <View accessible role="img" aria-label={t('evidence:notLoaded')}>
      <Icon as={ImageOff} color="muted" size={24} />
    </View>
  ) : (
    <Spinner color="muted" />
  );
  // Only the server makes posters, so a video still on this device shows its own first frame.
  const isClip = source.kind === 'video' && !('url' in source);
  const draw = (address: string): ReactNode =>
    isClip ? (
      <LazyPlayer still uri={address} />
    ) : (
      <Image
        source={{ uri: address }}
        recyclingKey={address}
        accessibilityLabel={label ?? ''}
        cachePolicy="memory"
        contentFit={fit}
        contentPosition={fit === 'contain' ? 'center' : 'bottom left'}
        style={StyleSheet.absoluteFill}
      />
    );
  return (
    <View
      testID={testID}
      className={cn('items-center justify-center overflow-hidden bg-inset', className)}
    >
      {uri ? draw(uri) : absent}
    </View>
  );
}
