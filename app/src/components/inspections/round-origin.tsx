import type { Hazard } from '@safety/domain/hazards/views';
import { taskApi } from '@safety/domain/inspections/api';
import { partsOfTaskId } from '@safety/domain/inspections/model';
import { describeKey } from '@safety/domain/inspections/periods';
import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { factLine } from '@/components/people/describe';
import { Row, Section } from '@/components/ui/section';
import { useApi } from '@/hooks/use-api';

/** The round that a hazard was found on, for those who may see that round. */
export function RoundOrigin({ hazard }: { hazard: Hazard }): ReactNode {
  const { t } = useTranslation();
  const id = hazard.taskInstanceId ?? '';
  const { data: task } = useApi(taskApi.get, { params: { id }, enabled: id !== '' });
  if (!task) return null;
  const point = task.results.find(({ hazardId }) => hazardId === hazard.id)?.point;
  return (
    <Section testID="round-origin">
      <Row
        icon={ClipboardCheck}
        label={t('inspections:origin', { title: task.title })}
        detail={factLine(describeKey(partsOfTaskId(task.id).key), point)}
        onPress={() => router.push(`/tasks/${id}`)}
      />
    </Section>
  );
}
