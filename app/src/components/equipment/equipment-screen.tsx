import { type Equipment, equipmentApi } from '@safety/domain/equipment/api';
import { DATE_NAMES, datesOf } from '@safety/domain/equipment/dates';
import { equipmentName } from '@safety/domain/equipment/model';
import { EQUIPMENT_LIST } from '@safety/domain/lists/equipment';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import FireExtinguisher from 'lucide-react-native/icons/fire-extinguisher';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddButton } from '@/components/common/add-button';
import { ListScreen } from '@/components/lists/list-screen';
import { factLine } from '@/components/people/describe';
import { CellBadge, CellText } from '@/components/table/cells';
import type { Cells } from '@/components/table/table';
import { Card } from '@/components/ui/card';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { useAddressFilter } from '@/hooks/use-address-filter';
import { useApi, useApiList } from '@/hooks/use-api';
import { useCan } from '@/hooks/use-membership';
import { useLanguage } from '@/lib/i18n';

import { ItemBadge, toneOf } from './item-badge';
import { ItemScreen } from './item-screen';
import { useLabels } from './use-labels';

function ItemCard({ item }: { item: Equipment }): ReactNode {
  const language = useLanguage();
  const [next] = datesOf(item);
  return (
    <Card
      testID="item"
      stripe={`${toneOf(item)}-solid`}
      onPress={() => router.push(`/equipment/${item.id}`)}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <ItemBadge item={item} />
        {next ? (
          <Text variant="label" className="text-body">
            {DATE_NAMES[next.kind][language]} {next.day}
          </Text>
        ) : null}
      </View>
      <Text variant="strong" numberOfLines={2}>
        {equipmentName(item)}
      </Text>
      <Text variant="secondary" numberOfLines={2}>
        {factLine(item.area, item.place, item.keeperName)}
      </Text>
    </Card>
  );
}

function dateCell(kind: NonNullable<Equipment['due']>['kind']): Cells<Equipment>[string] {
  return function DateCell(item, text) {
    return item.due?.kind === kind ? <CellBadge text={text} tone={toneOf(item)} /> : null;
  };
}

const CELLS: Cells<Equipment> = {
  code: (_item, text) => <CellText text={text} className="font-medium text-heading" />,
  status: ({ status }, text) => (
    <CellBadge text={text} tone={status === 'in_use' ? 'success' : 'neutral'} />
  ),
  inspection: dateCell('nextInspectionDate'),
  scrap: dateCell('scrapDate'),
};

export function EquipmentScreen(): ReactNode {
  const { t } = useTranslation();
  const manages = useCan('template.manage');
  const [view, setView] = useAddressFilter(EQUIPMENT_LIST.schema);
  const query = useApiList(equipmentApi.list, { query: view });
  const types = useApi(equipmentApi.types).data?.items;
  const { sort: _, ...filter } = view;
  const labels = useLabels(filter);
  const create = { label: t('equipment:create'), onPress: () => router.push('/equipment/new') };

  const pills = (
    <>
      <Pill
        testID="import-equipment"
        icon={FileUp}
        label={t('equipment:import')}
        onPress={() => router.push('/import/equipment')}
      />
      {query.items.length > 0 ? (
        <Pill
          testID="print-labels"
          icon={Printer}
          label={t(labels.isPending ? 'common:loading' : 'equipment:labels')}
          onPress={labels.print}
        />
      ) : null}
    </>
  );
  return (
    <ListScreen
      {...{ view, query }}
      list={EQUIPMENT_LIST}
      onView={setView}
      exported={{ kind: 'equipment', filter: view }}
      testID="equipment-screen"
      title={t('equipment:title')}
      actions={manages ? <AddButton {...create} /> : null}
      searchHint={t('equipment:search')}
      shortcuts={[{ name: 'due', label: t('equipment:due'), filter: { due: true } }]}
      pills={manages ? pills : null}
      suggestions={{ type: types }}
      empty={{
        icon: FireExtinguisher,
        title: t('equipment:empty'),
        message: t(manages ? 'equipment:emptyHint' : 'equipment:emptyForOthers'),
        action: manages ? create : undefined,
      }}
      card={(item) => <ItemCard item={item} />}
      cells={CELLS}
      side={(id) => <ItemScreen id={id} />}
      hrefOf={(id) => `/equipment/${id}`}
    />
  );
}
