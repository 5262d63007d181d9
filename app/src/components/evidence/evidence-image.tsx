import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Spinner } from '@/components/ui/icon';
import { type EvidenceSize, type EvidenceSource, useEvidenceFile } from '@/hooks/use-evidence-file';

interface EvidenceImageProps {
  source: EvidenceSource;
  /** A thumbnail fills its frame. The full picture is shown whole, watermark and all. */
  size?: EvidenceSize;
  /** Left out where the picture only decorates something that has its own words. */
  label?: string;
  className?: string;
  testID?: string;
}

export function EvidenceImage({
  source,
  size = 'thumbnail',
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
  return (
    <View
      testID={testID}
      className={cn('items-center justify-center overflow-hidden bg-inset', className)}
    >
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessibilityLabel={label ?? ''}
          cachePolicy="memory"
          contentFit={size === 'full' ? 'contain' : 'cover'}
          contentPosition={size === 'full' ? 'center' : 'bottom left'}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        absent
      )}
    </View>
  );
}
