import { dayOf } from '@safety/domain/common/time';
import type { Task } from '@safety/domain/inspections/views';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { toast } from '@/components/ui/toast';
import { useFormat } from '@/hooks/use-format';
import { useMembership } from '@/hooks/use-membership';
import { useToday } from '@/hooks/use-today';
import { recordScan } from '@/stores/round-drafts';

import { ScanButton } from '../scan-button';
import { tryToSave } from '../try-to-save';

interface RoundScanButtonProps {
  task: Task;
  /** The label was of one of the round's items. */
  onItem: (id: string) => void;
  compact?: boolean;
}

/** Takes the label of the round's area, or of any of its items. */
export function RoundScanButton({ task, onItem, compact }: RoundScanButtonProps): ReactNode {
  const { t } = useTranslation();
  function scannedArea(id: string): void {
    if (id === task.areaId) tryToSave(() => recordScan(task));
    else toast.error(t('inspections:scan.elsewhere', { area: task.area }));
  }
  function scannedItem(id: string): void {
    if (task.items?.some((item) => item.id === id)) {
      tryToSave(() => recordScan(task));
      onItem(id);
    } else {
      toast.info(t('equipment:round.notCovered'));
      router.push(`/scan/equipment/${id}`);
    }
  }
  if (!task.areaId && !task.items?.length) return null;
  return <ScanButton compact={compact} onArea={scannedArea} onItem={scannedItem} />;
}

interface ScannedNoticeProps {
  task: Task;
  at: number;
  /** The button to scan again. */
  children: ReactNode;
}

/** Whoever scanned the label may have come only to report something. */
export function ScannedNotice({ task, at, children }: ScannedNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const isToday = dayOf(at, useMembership().timeZone) === useToday();
  const time = isToday ? dateTime(at, 'HH:mm') : dateTime(at);
  const { areaId } = task;
  return (
    <>
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          <Banner
            testID="scanned"
            tone={isToday ? 'success' : 'info'}
            icon={ScanLine}
            message={t('inspections:round.scannedAt', { time })}
          />
        </View>
        {children}
      </View>
      {areaId ? (
        <Button
          testID="report-here"
          variant="outline"
          icon={Camera}
          label={t('inspections:scan.report')}
          onPress={() => router.push({ pathname: '/report', params: { areaId } })}
        />
      ) : null}
    </>
  );
}
