import { taskApi, type TaskFilter, taskFilter } from '@safety/domain/inspections/api';
import { TASK_STATE_NAMES, TASK_STATES } from '@safety/domain/inspections/model';
import type { Task } from '@safety/domain/inspections/views';
import { DEPARTMENT_GROUP_NAMES } from '@safety/domain/organisations/department-groups';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/common/query-list';
import { Screen } from '@/components/common/screen';
import { IconButton } from '@/components/ui/button';
import { Pill, PillRow } from '@/components/ui/pill';
import { Tabs } from '@/components/ui/tabs';
import { useAddressFilter } from '@/hooks/use-address-filter';
import { useApiList } from '@/hooks/use-api';
import { useStructure } from '@/hooks/use-structure';
import { useLanguage } from '@/lib/i18n';

import { TaskCard } from '../task-card';
import { HistoryFilterSheet } from './history-filter-sheet';

const PARTS = [
  'departmentId',
  'group',
  'templateId',
  'assigneeId',
  'from',
  'to',
  'late',
  'flagged',
  'toCountersign',
] as const;

function nameOn(task: Task, personId: string | undefined): string | null {
  if (task.run && task.run.byId === personId) return task.run.byName;
  return task.missedById === personId ? task.missedByName : task.assigneeName;
}

/** Every round that the person may see. Other screens link here with a filter in the address. */
export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [filter, setFilter] = useAddressFilter<TaskFilter>(taskFilter);
  const [filtering, setFiltering] = useState(false);
  const list = useApiList(taskApi.list, { query: filter });
  const departments = useStructure().data?.departments;
  const [sample] = list.items;
  const parts = PARTS.filter((key) => filter[key]);
  const names = {
    departmentId: departments?.find(({ id }) => id === filter.departmentId)?.name,
    group: DEPARTMENT_GROUP_NAMES[filter.group ?? 'none'][language],
    templateId: sample?.title,
    assigneeId: sample && nameOn(sample, filter.assigneeId),
    from: t('hazards:filter.from', { day: filter.from }),
    to: t('hazards:filter.to', { day: filter.to }),
    late: t('inspections:doneLate'),
    flagged: t('proof:flagged'),
    toCountersign: t('proof:awaiting'),
  };
  const states = TASK_STATES.map((value) => ({ value, label: TASK_STATE_NAMES[value][language] }));
  const clear = { label: t('common:clear'), onPress: () => setFilter({}) };

  const toolbar = (
    <>
      <Tabs
        testID="state"
        options={[{ value: 'all' as const, label: t('common:all') }, ...states]}
        value={filter.state ?? 'all'}
        onChange={(state) => setFilter({ ...filter, state: state === 'all' ? undefined : state })}
      />
      {parts.length > 0 ? (
        <PillRow>
          {parts.map((key) => (
            <Pill
              key={key}
              selected
              testID="pill-part"
              icon={X}
              label={
                key === 'group' || key === 'late' || key === 'flagged' || key === 'toCountersign'
                  ? names[key]
                  : (names[key] ?? t(`inspections:field.${key}`))
              }
              onPress={() => setFilter({ ...filter, [key]: undefined })}
            />
          ))}
        </PillRow>
      ) : null}
    </>
  );
  return (
    <Screen
      testID="history-screen"
      title={t('inspections:history.title')}
      scroll={false}
      toolbar={toolbar}
      actions={
        <IconButton
          testID="open-filter"
          icon={SlidersHorizontal}
          label={t('inspections:history.filter')}
          onPress={() => setFiltering(true)}
        />
      }
    >
      <QueryList
        query={list}
        keyOf={({ id }) => id}
        renderItem={(task) => <TaskCard task={task} />}
        empty={
          Object.keys(filter).length > 0
            ? { icon: CalendarClock, title: t('common:noMatches'), action: clear }
            : {
                icon: CalendarClock,
                title: t('inspections:history.empty'),
                message: t('inspections:history.emptyHint'),
              }
        }
      />
      {filtering ? (
        <HistoryFilterSheet
          filter={filter}
          onApply={setFilter}
          onClose={() => setFiltering(false)}
        />
      ) : null}
    </Screen>
  );
}
