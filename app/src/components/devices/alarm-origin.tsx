import { alarmApi } from '@safety/domain/devices/alarm-api';
import { alarmCourse } from '@safety/domain/devices/alarm-words';
import type { HazardDetail } from '@safety/domain/hazards/views';
import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/query-view';
import { EvidenceGrid } from '@/components/evidence/evidence-grid';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/section';
import { useApi } from '@/hooks/use-api';
import { useFormat } from '@/hooks/use-format';
import { useLanguage } from '@/lib/i18n';

export function AlarmOrigin({ hazard }: { hazard: HazardDetail }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { dateTime } = useFormat();
  const enabled = hazard.source === 'alarm';
  const query = useApi(alarmApi.ofHazard, { params: { id: hazard.id }, enabled });
  return enabled ? (
    <Card testID="alarm-origin" title={t('devices:alarm.origin')} className="gap-2">
      <QueryView query={query}>
        {(alarm) => (
          <>
            <Row
              icon={Siren}
              className="px-0"
              label={alarmCourse(alarm, dateTime(alarm.peakAt ?? alarm.at))[language]}
              detail={`${alarm.deviceName} · ${dateTime(alarm.at)}`}
              onPress={alarm.canOpen ? () => router.push(`/alarms/${alarm.id}`) : undefined}
            />
            {alarm.still ? (
              <EvidenceGrid testID="alarm-still" items={[alarm.still]} columns={2} />
            ) : null}
          </>
        )}
      </QueryView>
    </Card>
  ) : null;
}
