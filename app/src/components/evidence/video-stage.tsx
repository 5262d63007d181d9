import type { Evidence } from '@safety/domain/evidence/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Spinner } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useEvidenceFile } from '@/hooks/use-evidence-file';
import type { Capture } from '@/lib/evidence/capture';

import { EvidenceImage } from './evidence-image';
import { LazyPlayer } from './lazy-player';

type Video = Evidence | Capture;

const stampOf = (video: Video): string => video.watermarkText?.replaceAll('\n', ' · ') ?? '';

/** Shows the watermark's text until the server has made the watermarked copy. */
function StampToCome({ video }: { video: Video }): ReactNode {
  const { t } = useTranslation();
  const delayed = 'url' in video && video.copyFailed;
  const onServer = delayed ? 'delayedNote' : 'processingNote';
  return (
    <Banner
      testID="stamp-to-come"
      tone={delayed ? 'warning' : 'info'}
      className="mx-4 mt-2"
      title={t(`evidence:video.${'url' in video ? onServer : 'toBeStamped'}`)}
      message={stampOf(video)}
    />
  );
}

/** Plays the watermarked copy, or the original until there is one: a hazard cannot wait. */
export function VideoStage({ video }: { video: Video }): ReactNode {
  const { t } = useTranslation();
  const stamped = 'url' in video && video.watermarked;
  const { uri, failed, retry } = useEvidenceFile(video, stamped ? 'full' : 'original');
  const unplayable = <Banner tone="warning" message={t('evidence:video.unplayable')} />;
  const absent = failed ? (
    <Banner
      tone="error"
      message={t('evidence:video.notLoaded')}
      action={{ label: t('common:retry'), onPress: retry }}
    />
  ) : (
    <>
      <EvidenceImage source={video} fit="contain" className="absolute inset-0 bg-ink" />
      <Spinner color="paper" />
    </>
  );
  return (
    <>
      <View className="flex-1 justify-center">
        {uri ? <LazyPlayer uri={uri} unplayable={unplayable} /> : absent}
      </View>
      {stamped ? (
        // A player's controls can cover the foot of the picture.
        <Text variant="secondary" className="px-4 pt-2 text-center text-paper">
          {stampOf(video)}
        </Text>
      ) : (
        <StampToCome video={video} />
      )}
    </>
  );
}
