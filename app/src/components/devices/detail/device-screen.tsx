import { KIND_NAMES } from '@safety/domain/devices/model';
import type { Device } from '@safety/domain/devices/views';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryLink } from '@/components/audit/history-link';
import { QueryView, shownData } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { LiveView } from '@/components/live/live-view';
import { useOfflineText } from '@/components/live/use-offline-text';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { LabelledValue } from '@/components/ui/labelled-value';
import { useFormat } from '@/hooks/use-format';
import { useLanguage } from '@/lib/i18n';

import { AlarmCard } from '../alarms/alarm-card';
import { Columns } from '../columns';
import { DeviceStatus } from '../device-status';
import { soundingAlarm } from '../looks';
import { AlarmHistory } from './alarm-history';
import { DeviceActions } from './device-actions';
import { ReadingNotices } from './reading-notices';
import { ReadingsCard } from './readings-card';
import { useDevice } from './use-device';

/** Banners about the device's state. A camera's player shows its own offline notice. */
function Notices({ device }: { device: Device }): ReactNode {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const offlineText = useOfflineText();
  const { sensor, camera, maintenance, retiredAt } = device;
  if (retiredAt) {
    return (
      <Banner tone="neutral" message={t('devices:retire.since', { time: dateTime(retiredAt) })} />
    );
  }
  const silence = sensor?.lastSeen ? offlineText(sensor.lastSeen) : t('devices:awaitingHeartbeat');
  return (
    <>
      {sensor?.status === 'offline' && !camera ? (
        <Banner testID="offline-banner" tone="warning" icon={WifiOff} message={silence} />
      ) : null}
      <ReadingNotices device={device} />
      {camera?.passwordRefused ? (
        <Banner tone="warning" message={t('devices:passwordRefused')} />
      ) : null}
      {maintenance ? (
        <Banner
          testID="maintenance-banner"
          icon={Wrench}
          title={t('devices:maintenance.until', { time: dateTime(maintenance.until) })}
          message={maintenance.reason}
        />
      ) : null}
    </>
  );
}

function Facts({ device }: { device: Device }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { dateTime } = useFormat();
  const { name, area, departmentName, kind, lastSeen } = device;
  return (
    <Card title={name} action={<DeviceStatus device={device} />} className="gap-3">
      <LabelledValue
        label={t('devices:form.area')}
        value={[...new Set([area, departmentName])].filter(Boolean).join(' · ')}
      />
      <LabelledValue label={t('devices:form.kind')} value={KIND_NAMES[kind][language]} />
      <LabelledValue
        label={t('devices:lastSeenLabel')}
        value={lastSeen ? dateTime(lastSeen, 'yyyy-MM-dd HH:mm:ss') : null}
      />
    </Card>
  );
}

function Cards({ device }: { device: Device }): ReactNode {
  const alarm = soundingAlarm(device);
  return (
    <Columns
      main={
        <>
          <Notices device={device} />
          {device.camera ? <LiveView device={device} /> : null}
          {alarm ? <AlarmCard placed={false} alarm={alarm} /> : null}
          <ReadingsCard device={device} />
        </>
      }
      side={
        <>
          <Facts device={device} />
          {device.retiredAt ? null : <DeviceActions device={device} />}
          <AlarmHistory device={device} />
          <HistoryLink entityId={device.id} />
        </>
      }
    />
  );
}

export function DeviceScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useDevice(id);
  return (
    <Screen
      testID="device-screen"
      title={shownData(query)?.name ?? t('navigation:devices')}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{(device) => <Cards device={device} />}</QueryView>
    </Screen>
  );
}
