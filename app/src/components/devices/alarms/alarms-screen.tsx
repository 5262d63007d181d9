import { alarmApi } from '@safety/domain/devices/alarm-api';
import type { Alarm } from '@safety/domain/devices/views';
import { ALARM_LIST } from '@safety/domain/lists/alarms';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListScreen } from '@/components/lists/list-screen';
import { CellBadge, CellText } from '@/components/table/cells';
import type { Cells } from '@/components/table/table';
import { useAddressFilter } from '@/hooks/use-address-filter';
import { useApiList } from '@/hooks/use-api';

import { SEVERITY_LOOKS } from '../looks';
import { usePolling } from '../use-polling';
import { useWaitingAlarms } from '../use-waiting-alarms';
import { AlarmCard } from './alarm-card';
import { AlarmScreen } from './alarm-screen';

const SHORTCUTS = ['waiting', 'active'] as const;

const CELLS: Cells<Alarm> = {
  severity: ({ severity, clearedAt }, text) => (
    <CellBadge text={text} tone={SEVERITY_LOOKS[severity].tone} solid={!clearedAt} />
  ),
  type: ({ clearedAt }, text) =>
    clearedAt ? null : <CellText text={text} className="font-medium text-heading" />,
  state({ quietAt, clearedAt, severity }, text) {
    const tone = clearedAt ? 'success' : SEVERITY_LOOKS[severity].tone;
    return <CellBadge text={text} tone={quietAt ? 'warning' : tone} />;
  },
  outcome: ({ waiting }, text) => (waiting ? <CellBadge text={text} tone="error" /> : null),
};

export function AlarmsScreen(): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useAddressFilter(ALARM_LIST.schema);
  const waiting = useWaitingAlarms();
  const query = useApiList(alarmApi.list, { query: view, ...usePolling(15) });
  const sole = SHORTCUTS.find((name) => Object.keys(view).join() === name);
  const quiet = {
    icon: ShieldCheck,
    title: t(`devices:alarms.empty.${sole ?? 'all'}`),
    message: t('devices:alarms.empty.hint'),
  };
  return (
    <ListScreen
      {...{ view, query }}
      list={ALARM_LIST}
      onView={setView}
      exported={{ kind: 'alarms', filter: view }}
      testID="alarms-screen"
      title={t('devices:alarms.title')}
      searchHint={t('lists:search.alarms')}
      shortcuts={SHORTCUTS.map((name) => ({
        name,
        label: t(`devices:alarms.${name}`),
        filter: { [name]: true },
        count: name === 'waiting' ? waiting : undefined,
      }))}
      empty={quiet}
      noMatch={sole ? quiet : undefined}
      card={(alarm) => <AlarmCard alarm={alarm} />}
      cells={CELLS}
      side={(id) => <AlarmScreen id={id} />}
      hrefOf={(id) => `/alarms/${id}`}
    />
  );
}
