import { typeName } from '@safety/domain/devices/model';
import { unmatchedTypes } from '@safety/domain/devices/readings';
import { thresholdFormula } from '@safety/domain/devices/thresholds';
import type { Device } from '@safety/domain/devices/views';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useFormat } from '@/hooks/use-format';
import { useLanguage } from '@/lib/i18n';

import { stoppedReadings } from '../looks';

/** Warns of thresholds that cannot trip, because their readings have stopped or never came. */
export function ReadingNotices({ device }: { device: Device }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { dateTime } = useFormat();
  const sent = device.readings.map(({ type }) => type).join(', ');
  const limitsOn = (type: string): string =>
    device.thresholds
      .filter((each) => each.type === type)
      .map(thresholdFormula)
      .join(', ');
  return (
    <>
      {stoppedReadings(device).map(({ type, at }) => (
        <Banner
          key={type}
          testID="stopped-reading"
          tone="warning"
          title={t('devices:readings.stopped', { name: typeName(type)[language] })}
          message={t('devices:readings.stoppedSince', { time: dateTime(at) })}
        />
      ))}
      {unmatchedTypes(device).map((type) => (
        <Banner
          key={type}
          testID="unmatched-threshold"
          tone="warning"
          title={`${typeName(type)[language]} ${limitsOn(type)}`}
          message={[
            t('devices:threshold.unmatched', { type }),
            sent && t('devices:threshold.typesSent', { types: sent }),
          ]
            .join(' ')
            .trim()}
        />
      ))}
    </>
  );
}
