import type { Device } from '@safety/domain/devices/views';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import Radio from 'lucide-react-native/icons/radio';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import VideoOff from 'lucide-react-native/icons/video-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isOffline, messageOf } from '@/api/errors';
import { Autoplay } from '@/components/common/autoplay';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Spinner } from '@/components/ui/icon';
import { useFormat } from '@/hooks/use-format';

import { StillImage } from './camera-still';
import { Corner, Notice } from './overlays';
import { useLiveStream } from './use-live-stream';
import { useOfflineText } from './use-offline-text';

function Connecting({ stillAt }: { stillAt?: string | null }): ReactNode {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  return (
    <View testID="live-connecting" className="absolute inset-0 items-center justify-center">
      <View className="rounded-full bg-scrim p-3">
        <Spinner color="on-solid" size="large" />
      </View>
      <Corner>
        <Badge solid label={t('live:connecting')} />
        {stillAt ? (
          <Badge solid label={t('live:stillFrom', { time: dateTime(stillAt, 'HH:mm:ss') })} />
        ) : null}
      </Corner>
    </View>
  );
}

function Stream({ device }: { device: Device }): ReactNode {
  const { t } = useTranslation();
  const { video, health, failure, retry } = useLiveStream(device.id);
  const [paused, setPaused] = useState(false);

  function overlay(): ReactNode {
    if (paused) return null;
    if (failure) {
      const { error } = failure;
      return (
        <Notice
          testID="live-failed"
          title={t(isOffline(error) ? 'live:needsConnection' : 'live:failed')}
          message={error ? messageOf(error) : t('live:interrupted')}
        >
          <Button
            testID="live-retry"
            icon={RefreshCw}
            label={t('common:retry')}
            className="mt-1"
            onPress={retry}
          />
        </Notice>
      );
    }
    if (health === 'starting') return <Connecting stillAt={device.camera?.lastSeen} />;
    const badge =
      health === 'live'
        ? ({ tone: 'error', icon: Radio, label: t('live:live') } as const)
        : ({ tone: 'warning', icon: TriangleAlert, label: t('live:stalled') } as const);
    return (
      <Corner>
        <Badge testID="live-badge" solid {...badge} />
      </Corner>
    );
  }

  return (
    <>
      {video ? (
        <View
          accessible
          role="img"
          aria-label={t('live:videoOf', { name: device.name })}
          className="absolute inset-0"
        >
          <video.View key={video.attempt} {...video.props} paused={paused} />
        </View>
      ) : null}
      {overlay()}
      {video ? <Autoplay key={video.attempt} onRefused={setPaused} /> : null}
    </>
  );
}

/** Fills its black parent with a camera's video, or with its last still and the reason for none. */
export function Stage({ device }: { device: Device }): ReactNode {
  const { t } = useTranslation();
  const offlineText = useOfflineText();
  const online = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  const inFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const onTop = useIsFocused();
  const { camera } = device;

  function content(): ReactNode {
    if (!camera) return <Notice testID="live-none" icon={VideoOff} title={t('live:noCamera')} />;
    if (!online) {
      return (
        <Notice
          testID="live-needs-connection"
          icon={WifiOff}
          title={t('live:needsConnection')}
          message={t('live:needsConnectionHint')}
        />
      );
    }
    // A camera that has never answered is tried, since that tells its installer what is wrong.
    if (camera.status === 'offline' && camera.lastSeen) {
      return (
        <Notice
          testID="live-offline"
          icon={VideoOff}
          title={offlineText(camera.lastSeen)}
          message={t('live:offlineHint')}
        />
      );
    }
    // Video that nobody can see would cost the viewer's data and one of the server's relays.
    return inFront && onTop ? <Stream key={device.id} device={device} /> : null;
  }

  return (
    <>
      <StillImage device={device} fit="contain" />
      {content()}
    </>
  );
}
