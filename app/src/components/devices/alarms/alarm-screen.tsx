import { alarmApi } from '@safety/domain/devices/alarm-api';
import { needsClearing } from '@safety/domain/devices/alarm-rules';
import { alarmCourse, alarmTitle } from '@safety/domain/devices/alarm-words';
import { deviceApi } from '@safety/domain/devices/api';
import { isUndecided } from '@safety/domain/devices/model';
import type { AlarmDetail } from '@safety/domain/devices/views';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { messageOf } from '@/api/errors';
import { QueryView, shownData } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { EvidenceGrid } from '@/components/evidence/evidence-grid';
import { LiveView } from '@/components/live/live-view';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { confirm } from '@/components/ui/confirm';
import { toast } from '@/components/ui/toast';
import { useApi, useApiMutation } from '@/hooks/use-api';
import { useFormat } from '@/hooks/use-format';
import { useMarkOpened } from '@/hooks/use-mark-opened';
import { useCan } from '@/hooks/use-membership';
import { useRequestedAction } from '@/hooks/use-requested-action';
import { useLanguage } from '@/lib/i18n';

import { Columns } from '../columns';
import { usePolling } from '../use-polling';
import { AcknowledgeSheet } from './acknowledge-sheet';
import { AlarmCard } from './alarm-card';
import { AlarmRecord } from './alarm-record';

function RoomNow({ cameraId }: { cameraId: string }): ReactNode {
  const query = useApi(deviceApi.get, { params: { id: cameraId }, ...usePolling(15) });
  return <QueryView query={query}>{(device) => <LiveView device={device} />}</QueryView>;
}

function Cards({ alarm }: { alarm: AlarmDetail }): ReactNode {
  const { t } = useTranslation();
  const { cameraId, still, clearedAt, waiting } = alarm;
  return (
    <Columns
      main={
        <>
          <AlarmCard opens={false} alarm={alarm} />
          {/* An alarm that is over and dealt with is a record, and starts no relay. */}
          {cameraId && (waiting || !clearedAt) ? <RoomNow cameraId={cameraId} /> : null}
          {still ? (
            <Card title={t('devices:alarm.still')}>
              <EvidenceGrid testID="alarm-still" items={[still]} columns={2} />
            </Card>
          ) : null}
        </>
      }
      side={<AlarmRecord alarm={alarm} />}
    />
  );
}

function ReportButton({ alarm }: { alarm: AlarmDetail }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { dateTime } = useFormat();
  const { id, area, areaId, deviceName: device } = alarm;
  const words = { area, device, alarm: alarmTitle(alarm)[language], time: dateTime(alarm.at) };
  const course = alarmCourse(alarm, dateTime(alarm.peakAt ?? alarm.at));
  const params = {
    alarmId: id,
    title: t('devices:alarm.hazardTitle', words).slice(0, 100),
    description: t('devices:alarm.hazardDescription', { ...words, alarm: course[language] }),
    ...(areaId ? { areaId } : { area }),
  };
  return (
    <Button
      testID="report-from-alarm"
      variant="outline"
      needs={128}
      label={t('devices:alarm.report')}
      onPress={() => router.push({ pathname: '/report', params })}
    />
  );
}

function ClearButton({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending } = useApiMutation(alarmApi.clear);
  async function clear(): Promise<void> {
    const agreed = await confirm({
      title: t('devices:alarm.clear.question'),
      message: t('devices:alarm.clear.consequence'),
      confirmLabel: t('devices:alarm.clear.action'),
    });
    if (!agreed) return;
    mutate({ params: { id }, body: {} }, { onError: (error) => toast.error(messageOf(error)) });
  }
  return (
    <Button
      testID="clear-alarm"
      needs={128}
      loading={isPending}
      label={t('devices:alarm.clear.action')}
      onPress={() => void clear()}
    />
  );
}

export function AlarmScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useApi(alarmApi.get, { params: { id }, ...usePolling(5) });
  const [acknowledging, setAcknowledging] = useState(false);
  const alarm = shownData(query);
  useMarkOpened(alarm?.id);
  const canAcknowledge = alarm && isUndecided(alarm);
  useRequestedAction(canAcknowledge ? ['acknowledge'] : [], () => setAcknowledging(true));
  // An alarm that has alerted again may be worth a second hazard.
  const canReport = useCan('hazard.report') && alarm && (!alarm.hazardId || canAcknowledge);
  const canClear = alarm && !canAcknowledge && needsClearing(alarm);
  const footer =
    canReport || canAcknowledge || canClear ? (
      <View className="flex-row flex-wrap gap-3">
        {canReport ? <ReportButton alarm={alarm} /> : null}
        {canClear ? <ClearButton id={alarm.id} /> : null}
        {canAcknowledge ? (
          <Button
            testID="acknowledge"
            needs={128}
            label={t(alarm.outcome ? 'devices:alarm.conclude' : 'devices:alarm.acknowledge')}
            onPress={() => setAcknowledging(true)}
          />
        ) : null}
      </View>
    ) : null;
  return (
    <Screen
      testID="alarm-screen"
      title={t('devices:alarm.title')}
      onRefresh={query.refetch}
      footer={footer}
    >
      <QueryView query={query}>{(loaded) => <Cards alarm={loaded} />}</QueryView>
      {acknowledging && query.data ? (
        <AcknowledgeSheet alarm={query.data} onClose={() => setAcknowledging(false)} />
      ) : null}
    </Screen>
  );
}
