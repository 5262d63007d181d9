import type { Task } from '@safety/domain/inspections/views';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { EmptyState, LoadingState } from '@/components/common/states';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useStructure } from '@/hooks/use-structure';
import { recordScan } from '@/stores/round-drafts';

import { TaskCard } from '../task-card';
import { tryToSave } from '../try-to-save';
import { useRounds } from '../use-rounds';

function openRound(task: Task): void {
  tryToSave(() => recordScan(task));
  router.replace(`/tasks/${task.id}`);
}

function openReport(areaId: string): void {
  router.replace({ pathname: '/report', params: { areaId } });
}

/** Where a label leads: to the round due there, to a choice if there are several, else to a report. */
export function ScannedAreaScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const structure = useStructure();
  const { query, due: dueAnywhere } = useRounds();
  const area = structure.data?.areas.find((each) => each.id === id && !each.archived);
  const due = dueAnywhere.filter(({ areaId }) => areaId === id);
  const [only] = due;
  // A cached round opens at once. If none is cached, wait for the server before opening a report.
  const settled = Boolean(area) && (due.length === 1 || (due.length === 0 && !query.isFetching));
  const left = useRef(false);

  useEffect(() => {
    if (!settled || left.current) return;
    left.current = true;
    if (only) openRound(only);
    else openReport(id);
  }, [settled, only, id]);

  function content(): ReactNode {
    if (area ? due.length < 2 : structure.isFetching) return <LoadingState />;
    if (!area) {
      return (
        <EmptyState
          icon={ScanLine}
          title={t('inspections:scan.unknownTitle')}
          message={t('inspections:scan.unknownArea')}
          action={{ label: t('navigation:home'), onPress: () => router.replace('/') }}
        />
      );
    }
    return (
      <>
        <Text variant="secondary">{t('inspections:scan.choose')}</Text>
        {due.map((task) => (
          <TaskCard key={task.id} task={task} onPress={() => openRound(task)} />
        ))}
        <Button
          variant="outline"
          icon={Camera}
          label={t('inspections:scan.report')}
          onPress={() => openReport(id)}
        />
      </>
    );
  }

  return (
    <Screen testID="scanned-area" title={area?.name ?? t('inspections:scan.title')} width="form">
      <QueryView query={structure}>{content}</QueryView>
    </Screen>
  );
}
