import { Image } from 'expo-image';
import Layers from 'lucide-react-native/icons/layers';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DRAWING_ONLY } from '@/components/ui/drawing-only';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { type EvidenceSource, useEvidenceFile } from '@/hooks/use-evidence-file';
import { cameraAccess } from '@/lib/evidence/camera';

const FAINT = 0.35;

/** An earlier photo, faint over the viewfinder, to line up the next. It is never in the picture. */
export function CameraGuide({ photo }: { photo: EvidenceSource }): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(true);
  // The thumbnail, since that is what a phone keeps for working offline.
  const { uri } = useEvidenceFile(photo, 'thumbnail');
  if (!uri) return null;
  const ink = shown ? 'ink' : 'paper';
  return (
    <>
      {shown ? (
        <View {...DRAWING_ONLY} testID="camera-guide" style={StyleSheet.absoluteFill}>
          <Image
            source={{ uri }}
            accessibilityLabel=""
            cachePolicy="memory"
            contentFit={cameraAccess.fit}
            style={[StyleSheet.absoluteFill, { opacity: FAINT }]}
          />
        </View>
      ) : null}
      <Tappable
        testID="camera-guide-switch"
        role="switch"
        aria-checked={shown}
        onPress={() => setShown(!shown)}
        className={`absolute bottom-3 min-h-12 flex-row items-center gap-2 self-center rounded-full px-4 ${shown ? 'bg-paper' : 'bg-ink'}`}
      >
        <Icon as={Layers} color={ink} size={18} />
        <Text variant="label" className={shown ? 'text-ink' : 'text-paper'}>
          {t('evidence:camera.guide')}
        </Text>
      </Tappable>
    </>
  );
}
