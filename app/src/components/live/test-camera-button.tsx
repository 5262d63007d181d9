import { videoApi } from '@safety/domain/devices/video/api';
import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import Cctv from 'lucide-react-native/icons/cctv';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { call } from '@/api/client';
import { messageOf } from '@/api/errors';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';

interface TestCameraButtonProps {
  /** As typed so far. */
  cameraUrl?: string | null;
  /** While nothing is typed, this device's saved address is tested. */
  deviceId?: string;
}

export function TestCameraButton({ cameraUrl, deviceId }: TestCameraButtonProps): ReactNode {
  const { t } = useTranslation();
  const typed = cameraUrl?.trim() ?? '';
  const test = useMutation({
    mutationFn: (address: string) =>
      call(videoApi.test, { body: { cameraUrl: address, deviceId } }),
    gcTime: 0,
  });
  // A verdict is about the address that was tested, so it goes when that is edited.
  const verdict = test.variables === typed ? test : undefined;

  return (
    <View className="gap-3">
      <Button
        testID="test-camera"
        variant="outline"
        icon={Cctv}
        label={t('live:test.button')}
        disabled={!typed && !deviceId}
        loading={verdict?.isPending}
        onPress={() => test.mutate(typed)}
      />
      {verdict?.error ? (
        <Banner testID="camera-verdict" tone="error" message={messageOf(verdict.error)} />
      ) : null}
      {verdict?.data ? (
        <>
          <Banner testID="camera-verdict" tone="success" message={t('live:test.works')} />
          <View className="aspect-video overflow-hidden rounded-lg bg-ink">
            <Image
              source={{ uri: verdict.data.picture }}
              accessibilityLabel={t('live:test.picture')}
              cachePolicy="none"
              contentFit="contain"
              style={StyleSheet.absoluteFill}
            />
          </View>
        </>
      ) : null}
    </View>
  );
}
