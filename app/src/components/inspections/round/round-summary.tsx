import type { Task } from '@safety/domain/inspections/views';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { factLine } from '@/components/people/describe';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';

import { TaskBadge } from '../task-badge';
import { useDueText } from '../use-due-text';
import { usePeopleText } from '../use-people-text';

export function RoundSummary({ task, children }: { task: Task; children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const department = task.departmentName === task.area ? null : task.departmentName;
  const people = usePeopleText(task);
  const inGrace = task.state === 'pending' && task.overdueAt !== task.dueAt;
  return (
    <Card testID="round-summary">
      <View className="gap-2">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <TaskBadge testID="round-state" task={task} />
          <Text variant="label" className="text-body">
            {useDueText(task)}
          </Text>
        </View>
        <Text role="heading" variant="title">
          {task.title}
        </Text>
        <Text variant="secondary">{factLine(task.area, department, people)}</Text>
        {inGrace ? (
          <Text variant="meta">
            {t('inspections:round.overdueFrom', { time: dateTime(task.overdueAt) })}
          </Text>
        ) : null}
      </View>
      {children}
    </Card>
  );
}
