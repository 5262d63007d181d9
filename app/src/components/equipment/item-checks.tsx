import { type Item, itemName } from '@safety/domain/checklists/checks';
import type { Task } from '@safety/domain/inspections/views';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TaskCard } from '@/components/inspections/task-card';
import { tryToSave } from '@/components/inspections/try-to-save';
import { useOpenHazards } from '@/components/inspections/use-open-hazards';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { recordScan } from '@/stores/round-drafts';

import { OpenHazardRows } from './open-hazard-rows';

interface ChecksDueProps {
  id: string;
  rounds: Task[];
  scanned?: boolean;
}

/** The person's rounds that go over an item. Each opens at that item's checks. */
export function ChecksDue({ id, rounds, scanned }: ChecksDueProps): ReactNode {
  const { t } = useTranslation();
  function open(task: Task): void {
    if (scanned) tryToSave(() => recordScan(task));
    router.push({ pathname: '/tasks/[id]', params: { id: task.id, group: id } });
  }
  return rounds.length > 0 ? (
    <View testID="checks-due" className="gap-2">
      <Text role="heading" variant="label" className="px-1 pt-1 text-muted">
        {t('equipment:checksDue')}
      </Text>
      {rounds.map((task) => (
        <TaskCard key={task.id} task={task} onPress={() => open(task)} />
      ))}
    </View>
  ) : null;
}

interface ItemOfRoundProps {
  item: Item;
  round: Task;
  /** False while the rest may still arrive. */
  offline: boolean;
  children: ReactNode;
}

/** What the phone knows of an item from a round, with no signal. */
export function ItemOfRound({ item, round, offline, children }: ItemOfRoundProps): ReactNode {
  const { t } = useTranslation();
  const hazards = useOpenHazards(round).filter(({ equipmentId }) => equipmentId === item.id);
  return (
    <>
      <Card testID="item-facts" className="gap-2">
        <Text role="heading" variant="title">
          {itemName(item)}
        </Text>
        <Text variant="secondary">{item.place}</Text>
      </Card>
      {children}
      <OpenHazardRows hazards={hazards} />
      {offline ? <Banner message={t('equipment:restNeedsSignal')} /> : null}
    </>
  );
}
