import { SECOND } from '@safety/domain/common/time';
import type { ExamAttempt } from '@safety/domain/exams/api';
import { type ReactNode, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type ColorFormat, CountdownCircleTimer } from 'react-native-countdown-circle-timer';

import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';
import { serverNow } from '@/lib/time/clock';

const RESYNC_SECONDS = 10;

function tick(onTick: () => void): () => void {
  const timer = setInterval(onTick, SECOND / 4);
  return () => clearInterval(timer);
}

function secondsLeft({ expiresAt }: ExamAttempt): number {
  return Math.max(0, Math.ceil((Date.parse(expiresAt) - serverNow()) / SECOND));
}

export function useTimeIsUp(attempt: ExamAttempt): boolean {
  return useSyncExternalStore(tick, () => secondsLeft(attempt) === 0);
}

export function Timer({ attempt }: { attempt: ExamAttempt }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const duration = (Date.parse(attempt.expiresAt) - Date.parse(attempt.startedAt)) / SECOND;
  const left = useSyncExternalStore(tick, () => Math.min(duration, secondsLeft(attempt)));
  const clock = `${Math.floor(left / 60)}:${String(left % 60).padStart(2, '0')}`;
  const lastMinute = left <= 60;
  return (
    <View testID="exam-timer" role="timer" aria-label={t('exams:take.timeLeft', { clock })}>
      <CountdownCircleTimer
        // The ring counts frames, which stop in the background, so the server's time restarts it.
        key={Math.floor(left / RESYNC_SECONDS)}
        isPlaying
        updateInterval={1}
        duration={duration}
        initialRemainingTime={left}
        size={72}
        strokeWidth={5}
        colors={colors[lastMinute ? 'error' : 'selection'] as ColorFormat}
        trailColor={colors.hairline as ColorFormat}
      >
        {() => (
          <Text
            variant="strong"
            maxFontSizeMultiplier={1.2}
            className={lastMinute ? 'text-[16px] text-error' : 'text-[16px]'}
          >
            {clock}
          </Text>
        )}
      </CountdownCircleTimer>
    </View>
  );
}
