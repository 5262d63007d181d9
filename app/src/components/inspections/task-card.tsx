import { isOutstanding } from '@safety/domain/inspections/model';
import type { Task } from '@safety/domain/inspections/views';
import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { factLine } from '@/components/people/describe';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/use-membership';
import { useRoundDrafts } from '@/stores/round-drafts';

import { useQueuedRuns } from './queued-runs';
import { RoundProgress } from './round/round-progress';
import { TaskBadge, toneOf } from './task-badge';
import { useDueText } from './use-due-text';
import { useFetchedReadings } from './use-last-readings';
import { usePeopleText } from './use-people-text';

export function TaskCard({ task, onPress }: { task: Task; onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const begun = useRoundDrafts((drafts) => task.id in drafts);
  const queued = useQueuedRuns().get(task.id);
  const found = task.results.filter(({ hazardId }) => hazardId).length;
  const unchecked = task.results.filter(({ result }) => result === 'unchecked').length;
  useFetchedReadings(task);
  const people = usePeopleText(task, me.id);
  const points = factLine(
    task.items && t('equipment:round.items', { number: task.items.length }),
    t('inspections:points', { number: task.checkPoints.length }),
  );
  return (
    <Card
      testID={`task-${task.id}`}
      stripe={`${toneOf(task)}-solid`}
      onPress={onPress ?? (() => router.push(`/tasks/${task.id}`))}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <TaskBadge task={task} />
        <Text variant="label" className={task.state === 'overdue' ? 'text-error' : 'text-body'}>
          {useDueText(task)}
        </Text>
      </View>
      <Text variant="strong" numberOfLines={2}>
        {task.title}
      </Text>
      <View className="flex-row items-center gap-1.5">
        <Icon as={MapPin} size={16} color="muted" />
        <Text variant="secondary" numberOfLines={2} className="flex-1">
          {factLine(task.area, people, points)}
        </Text>
      </View>
      {begun && isOutstanding(task) ? <RoundProgress task={task} /> : null}
      {found > 0 || unchecked > 0 || queued ? (
        <View className="flex-row flex-wrap gap-2">
          {found > 0 ? (
            <Badge
              tone="warning"
              icon={TriangleAlert}
              label={t('inspections:found', { number: found })}
            />
          ) : null}
          {unchecked > 0 ? (
            <Badge tone="warning" label={t('checklists:unchecked', { number: unchecked })} />
          ) : null}
          {queued ? (
            <Badge
              tone={queued.refusal ? 'error' : 'info'}
              icon={CloudUpload}
              label={t(queued.refusal ? 'inspections:queue.refused' : 'inspections:queue.waiting')}
            />
          ) : null}
        </View>
      ) : null}
    </Card>
  );
}
