import type { Hazard } from '@safety/domain/hazards/views';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { STATE_TONES } from '@/components/common/hazard-looks';
import { CellBadge, CellText } from '@/components/table/cells';
import type { Cells } from '@/components/table/table';
import { Icon } from '@/components/ui/icon';

function TitleCell({ hazard }: { hazard: Hazard }): ReactNode {
  const { t } = useTranslation();
  const { title, closedAt, escalationLevel: level } = hazard;
  return (
    <>
      <CellText text={title} className={closedAt ? undefined : 'font-medium text-heading'} />
      {hazard.repeat ? (
        <View role="img" aria-label={t('hazards:repeat.badge')}>
          <Icon as={Repeat} size={14} color="warning" />
        </View>
      ) : null}
      {level > 0 && !closedAt ? (
        <View role="img" aria-label={t('hazards:escalated', { level })}>
          <Icon as={ChevronsUp} size={14} color="error" />
        </View>
      ) : null}
    </>
  );
}

function OverdueCell({ day }: { day: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <CellText text={day} className="font-semibold text-error" />
      <View role="img" aria-label={t('hazards:list.overdue')}>
        <Icon as={ClockAlert} size={14} color="error" />
      </View>
    </>
  );
}

export const HAZARD_CELLS: Cells<Hazard> = {
  level: ({ level, closedAt }, text) =>
    level === 'major' ? <CellBadge text={text} tone="error" solid={!closedAt} /> : null,
  title: (hazard) => <TitleCell hazard={hazard} />,
  state: ({ state }, text) => <CellBadge text={text} tone={STATE_TONES[state]} />,
  deadline: ({ overdue }, text) => (overdue ? <OverdueCell day={text} /> : null),
};
