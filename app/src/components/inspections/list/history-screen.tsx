import { taskApi } from '@safety/domain/inspections/api';
import { TASK_STATE_NAMES, TASK_STATES } from '@safety/domain/inspections/model';
import type { Task } from '@safety/domain/inspections/views';
import { ROUND_LIST } from '@safety/domain/lists/rounds';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListScreen } from '@/components/lists/list-screen';
import { CellBadge, CellText } from '@/components/table/cells';
import type { Cells } from '@/components/table/table';
import { useAddressFilter } from '@/hooks/use-address-filter';
import { useApiList } from '@/hooks/use-api';
import { useLanguage } from '@/lib/i18n';

import { RoundScreen } from '../round/round-screen';
import { toneOf } from '../task-badge';
import { TaskCard } from '../task-card';

const CELLS: Cells<Task> = {
  title: (_task, text) => <CellText text={text} className="font-medium text-heading" />,
  state: (task, text) => <CellBadge text={text} tone={toneOf(task)} />,
};

/** Every round that the person may see. Other screens link here with a filter in the address. */
export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [view, setView] = useAddressFilter(ROUND_LIST.schema);
  const query = useApiList(taskApi.list, { query: view });
  return (
    <ListScreen
      {...{ view, query }}
      list={ROUND_LIST}
      onView={setView}
      exported={{ kind: 'rounds', filter: view }}
      testID="history-screen"
      title={t('inspections:history.title')}
      searchHint={t('lists:search.rounds')}
      shortcuts={TASK_STATES.map((state) => ({
        name: state,
        label: TASK_STATE_NAMES[state][language],
        filter: { state },
      }))}
      empty={{
        icon: CalendarClock,
        title: t('inspections:history.empty'),
        message: t('inspections:history.emptyHint'),
      }}
      card={(task) => <TaskCard task={task} />}
      cells={CELLS}
      side={(id) => <RoundScreen id={id} />}
      hrefOf={(id) => `/tasks/${id}`}
    />
  );
}
