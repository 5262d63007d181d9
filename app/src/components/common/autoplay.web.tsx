import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';

import type { AutoplayProps } from './autoplay-type';

/**
 * Starts the video that shares its parent, and shows a button if the browser wants a tap first.
 * WeChat's browser ignores the `autoplay` attribute, even on a camera's preview.
 */
export function Autoplay({ onRefused }: AutoplayProps): ReactNode {
  const { t } = useTranslation();
  const marker = useRef<HTMLSpanElement>(null);
  const [waiting, setWaiting] = useState<HTMLVideoElement | null>(null);

  useEffect(() => {
    const parent = marker.current?.parentElement;
    if (!parent) return undefined;
    const start = (): void => {
      const video = parent.querySelector('video');
      if (!video || !(video.src || video.srcObject)) return;
      // Any other failure is the source's, and whoever shows the video reports it.
      video.play().catch(({ name }: Error) => name === 'NotAllowedError' && setWaiting(video));
    };
    const started = (): void => setWaiting(null);
    // Media events do not bubble, so they are caught on their way down.
    parent.addEventListener('loadstart', start, true);
    parent.addEventListener('play', started, true);
    start();
    return () => {
      parent.removeEventListener('loadstart', start, true);
      parent.removeEventListener('play', started, true);
    };
  }, []);

  useEffect(() => {
    onRefused?.(waiting !== null);
    return () => onRefused?.(false);
  }, [onRefused, waiting]);

  return (
    <>
      <span ref={marker} hidden />
      {waiting ? (
        <View className="absolute inset-0 items-center justify-center">
          <Button
            testID="start-picture"
            icon={Play}
            label={t('common:startPicture')}
            onPress={() => void waiting.play().catch(() => undefined)}
          />
        </View>
      ) : null}
    </>
  );
}
