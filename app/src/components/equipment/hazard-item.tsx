import { itemName } from '@safety/domain/checklists/checks';
import { equipmentApi } from '@safety/domain/equipment/api';
import { equipmentName } from '@safety/domain/equipment/model';
import type { Hazard } from '@safety/domain/hazards/views';
import { router } from 'expo-router';
import FireExtinguisher from 'lucide-react-native/icons/fire-extinguisher';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRounds } from '@/components/inspections/use-rounds';
import { factLine } from '@/components/people/describe';
import { IconButton } from '@/components/ui/button';
import { LabelledValue } from '@/components/ui/labelled-value';
import { Row, Section } from '@/components/ui/section';
import { useApi } from '@/hooks/use-api';

/** The item that a hazard is about, if it names one. */
export function HazardItem({
  hazard: { equipmentId, equipmentName: name },
}: {
  hazard: Hazard;
}): ReactNode {
  const { t } = useTranslation();
  if (!equipmentId) return null;
  return (
    <Section testID="hazard-item">
      <Row
        icon={FireExtinguisher}
        label={name ?? ''}
        detail={t('equipment:about')}
        onPress={() => router.push(`/equipment/${equipmentId}`)}
      />
    </Section>
  );
}

/** The item that a report is about. With no signal the phone may know only its id. */
export function ReportedItem({ id, onRemove }: { id: string; onRemove: () => void }): ReactNode {
  const { t } = useTranslation();
  const { data: item } = useApi(equipmentApi.get, { params: { id } });
  const listed = useRounds()
    .rounds.flatMap(({ items }) => items ?? [])
    .find((each) => each.id === id);
  const offlineName = listed ? itemName(listed) : t('equipment:scannedItem');
  return (
    <View testID="reported-item" className="flex-row items-center">
      <LabelledValue
        className="flex-1"
        label={t('equipment:about')}
        value={item ? factLine(equipmentName(item), item.area) : offlineName}
      />
      <IconButton
        icon={X}
        size={20}
        color="muted"
        label={t('equipment:remove')}
        onPress={onRemove}
      />
    </View>
  );
}
