import type { Equipment } from '@safety/domain/equipment/api';
import { DATE_KINDS, DATE_NAMES } from '@safety/domain/equipment/dates';
import { equipmentName } from '@safety/domain/equipment/model';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import Wrench from 'lucide-react-native/icons/wrench';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { factLine } from '@/components/people/describe';
import { Card } from '@/components/ui/card';
import { LabelledValue } from '@/components/ui/labelled-value';
import { Row, Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useCan } from '@/hooks/use-membership';
import { useRequestedAction } from '@/hooks/use-requested-action';
import { useLanguage } from '@/lib/i18n';

import { ItemBadge } from './item-badge';
import { ServiceSheet } from './service-sheet';
import { useLabels } from './use-labels';

export function ItemFacts({ item }: { item: Equipment }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const facts = [
    { label: t('equipment:field.model'), value: item.model },
    { label: t('equipment:field.keeperId'), value: item.keeperName },
    ...DATE_KINDS.map((kind) => ({ label: DATE_NAMES[kind][language], value: item[kind] })),
  ];
  const department = item.departmentName === item.area ? null : item.departmentName;
  return (
    <Card testID="item-facts">
      <View className="items-start gap-2">
        <ItemBadge item={item} />
        <Text role="heading" variant="title">
          {equipmentName(item)}
        </Text>
        <Text variant="secondary">{factLine(department, item.area, item.place)}</Text>
      </View>
      <View className="flex-row flex-wrap gap-y-3 border-t border-hairline pt-4">
        {facts.map((fact) => (
          <LabelledValue key={fact.label} className="w-1/2 pr-2" {...fact} />
        ))}
      </View>
    </Card>
  );
}

export function ItemActions({ item }: { item: Equipment }): ReactNode {
  const { t } = useTranslation();
  const manages = useCan('template.manage');
  const labels = useLabels({ equipmentId: item.id });
  const [servicing, setServicing] = useState(false);
  useRequestedAction(item.canService ? ['service'] : [], () => setServicing(true));
  if (!item.canService) return null;
  return (
    <>
      <Section>
        <Row
          testID="service-item"
          icon={Wrench}
          label={t('equipment:service.title')}
          onPress={() => setServicing(true)}
        />
        {manages ? (
          <Row
            testID="edit-item"
            icon={Pencil}
            label={t('common:edit')}
            onPress={() => router.push(`/equipment/${item.id}/edit`)}
          />
        ) : null}
        {manages && item.status !== 'scrapped' ? (
          <Row
            testID="print-label"
            icon={Printer}
            label={t(labels.isPending ? 'common:loading' : 'equipment:label')}
            onPress={labels.print}
          />
        ) : null}
      </Section>
      {servicing ? <ServiceSheet item={item} onClose={() => setServicing(false)} /> : null}
    </>
  );
}
