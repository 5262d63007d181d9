import { dayOf } from '@safety/domain/common/time';
import { templateApi } from '@safety/domain/inspections/api';
import { WITHIN_A_DAY } from '@safety/domain/inspections/schedule-fields';
import type { Task } from '@safety/domain/inspections/views';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { EmptyState } from '@/components/common/states';
import { Pill, PillRow } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import { useCan, useMembership } from '@/hooks/use-membership';
import { useToday } from '@/hooks/use-today';

import { ScanButton } from '../scan-button';
import { TaskCard } from '../task-card';
import { TeamsPill } from '../teams/teams-screen';
import { useRounds } from '../use-rounds';

const GROUPS = ['overdue', 'today', 'later', 'notOpen', 'done'] as const;

function NoTasks({ hasOtherWork }: { hasOtherWork: boolean }): ReactNode {
  const { t } = useTranslation();
  const author = useCan('template.manage');
  const templates = useApi(templateApi.list, { query: { limit: 1 }, enabled: author }).data;
  const first = author && !templates?.items.length;
  if (hasOtherWork && !first) return null;
  const create = {
    testID: 'create-template',
    label: t('inspections:templates.create'),
    onPress: () => router.push('/tasks/templates/new'),
  };
  return (
    <EmptyState
      icon={ClipboardCheck}
      title={t(first ? 'navigation:noTasks.titleForAuthors' : 'navigation:noTasks.title')}
      message={t('navigation:noTasks.message')}
      action={author ? create : undefined}
    />
  );
}

function Shortcuts(): ReactNode {
  const { t } = useTranslation();
  const author = useCan('template.manage');
  return (
    <PillRow>
      <Pill
        testID="open-history"
        icon={CalendarClock}
        label={t('inspections:history.title')}
        onPress={() => router.push('/tasks/all')}
      />
      {author ? (
        <>
          <Pill
            testID="open-templates"
            icon={ListChecks}
            label={t('inspections:templates.short')}
            onPress={() => router.push('/tasks/templates')}
          />
          <Pill
            testID="open-checklists"
            icon={ClipboardList}
            label={t('checklists:library.title')}
            onPress={() => router.push('/checklists')}
          />
          <Pill
            testID="open-labels"
            icon={QrCode}
            label={t('inspections:labels.short')}
            onPress={() => router.push('/labels')}
          />
        </>
      ) : null}
      <TeamsPill />
    </PillRow>
  );
}

/** What Home adds to the rounds. */
interface TasksScreenProps {
  above: ReactNode;
  /** Beneath the overdue rounds, and above the others. */
  between: ReactNode;
  below: ReactNode;
  hasOtherWork: boolean;
  onRefresh: () => Promise<unknown>;
}

export function TasksScreen({
  above,
  between,
  below,
  hasOtherWork,
  onRefresh,
}: TasksScreenProps): ReactNode {
  const { t } = useTranslation();
  const { query, rounds, due } = useRounds();
  const { timeZone } = useMembership();
  const today = useToday();
  const scans = useCan('hazard.report');

  function groupOf(task: Task): (typeof GROUPS)[number] {
    const { state, recurrence, dueAt } = task;
    if (state !== 'pending') return state === 'overdue' ? state : 'done';
    if (!due.includes(task)) return 'notOpen';
    const isToday =
      WITHIN_A_DAY.includes(recurrence) || dayOf(Date.parse(dueAt), timeZone) <= today;
    return isToday ? 'today' : 'later';
  }

  const [overdue, ...others] = GROUPS.map((name) => {
    const tasks = rounds.filter((task) => groupOf(task) === name);
    return tasks.length > 0 ? (
      <View key={name} testID={`group-${name}`} className="gap-3">
        <Text role="heading" variant="label" className="px-1 text-muted">
          {t(`inspections:groups.${name}`)} · {tasks.length}
        </Text>
        {tasks.map((task) => (
          <TaskCard key={task.id} task={task} />
        ))}
      </View>
    ) : null;
  });

  return (
    <Screen
      testID="tasks-screen"
      title={t('navigation:tasks')}
      actions={
        scans ? (
          <ScanButton
            compact
            onArea={(id) => router.push(`/scan/${id}`)}
            onItem={(id) => router.push(`/scan/equipment/${id}`)}
          />
        ) : null
      }
      toolbar={<Shortcuts />}
      onRefresh={() => Promise.all([query.refetch(), onRefresh()])}
      className="gap-4 pt-2"
    >
      {above}
      <QueryView query={query}>
        {() =>
          rounds.length > 0 ? (
            <>
              {overdue}
              {between}
              {others}
            </>
          ) : (
            <NoTasks hasOtherWork={hasOtherWork} />
          )
        }
      </QueryView>
      {below}
    </Screen>
  );
}
