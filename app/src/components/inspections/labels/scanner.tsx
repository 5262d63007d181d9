import { labelIn, type Labelled } from '@safety/domain/inspections/labels';
import { CameraView } from 'expo-camera';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Autoplay } from '@/components/common/autoplay';
import { DarkModal } from '@/components/evidence/dark-modal';
import { Banner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/button';
import { Spinner } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useStructure } from '@/hooks/use-structure';
import { prepareReader } from '@/lib/scanner/reader';

interface ScannerProps {
  onLabel: (label: Labelled) => void;
  onClose: () => void;
}

export function Scanner({ onLabel, onClose }: ScannerProps): ReactNode {
  const { t } = useTranslation();
  const structure = useStructure();
  const [status, setStatus] = useState<'loading' | 'ready' | 'broken'>('loading');
  const [torch, setTorch] = useState(false);
  // The camera reports a code many times a second, and on the web keeps its first handler.
  const [code, setCode] = useState<string | null>(null);
  const reported = useRef(false);
  const label = code ? labelIn(code) : null;
  const isArea = structure.data?.areas.some(({ id, archived }) => id === label?.id && !archived);
  const accepted = isArea || label?.kind === 'equipment' ? label : null;
  const unknown = label ? 'unknownArea' : 'notALabel';
  const refused = code && !accepted && !structure.isFetching ? unknown : null;
  const problem = status === 'broken' ? status : refused;

  useEffect(() => {
    prepareReader().then(
      () => setStatus('ready'),
      () => setStatus('broken'),
    );
  }, []);

  useEffect(() => {
    if (!accepted || reported.current) return;
    reported.current = true;
    onLabel(accepted);
  }, [accepted, onLabel]);

  return (
    <DarkModal testID="scanner" label={t('inspections:scan.title')} onClose={onClose}>
      <View className="min-h-14 flex-row items-center justify-between px-1">
        <IconButton icon={X} color="paper" label={t('common:close')} onPress={onClose} />
        <Text variant="strong" className="shrink text-paper">
          {t('inspections:scan.title')}
        </Text>
        <IconButton
          role="switch"
          aria-checked={torch}
          icon={torch ? Flashlight : FlashlightOff}
          color="paper"
          label={t('evidence:camera.torch')}
          onPress={() => setTorch(!torch)}
        />
      </View>
      <View className="flex-1 items-center justify-center">
        {status === 'ready' ? (
          <CameraView
            facing="back"
            enableTorch={torch}
            style={StyleSheet.absoluteFill}
            barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
            onBarcodeScanned={({ data }) => setCode(data)}
            onMountError={() => setStatus('broken')}
          />
        ) : null}
        <View className="h-60 w-60 items-center justify-center rounded-3xl border-4 border-paper">
          {status === 'loading' ? <Spinner color="paper" size="large" /> : null}
        </View>
        <Autoplay />
      </View>
      <View className="min-h-28 w-full max-w-dialog justify-center self-center p-4">
        {problem ? (
          <Banner testID="scan-problem" tone="error" message={t(`inspections:scan.${problem}`)} />
        ) : (
          <Text className="text-center text-paper">{t('inspections:scan.aim')}</Text>
        )}
      </View>
    </DarkModal>
  );
}
