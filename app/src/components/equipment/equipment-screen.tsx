import { type Equipment, equipmentApi, equipmentFilter } from '@safety/domain/equipment/api';
import { DATE_NAMES, datesOf } from '@safety/domain/equipment/dates';
import { equipmentName } from '@safety/domain/equipment/model';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import FireExtinguisher from 'lucide-react-native/icons/fire-extinguisher';
import Printer from 'lucide-react-native/icons/printer';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddButton } from '@/components/common/add-button';
import { QueryList } from '@/components/common/query-list';
import { Screen } from '@/components/common/screen';
import { SearchBar } from '@/components/common/search-bar';
import { factLine } from '@/components/people/describe';
import { Card } from '@/components/ui/card';
import { Pill, PillRow } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { useAddressFilter } from '@/hooks/use-address-filter';
import { useApiList } from '@/hooks/use-api';
import { useCan } from '@/hooks/use-membership';
import { useLanguage } from '@/lib/i18n';

import { FilterSheet } from './filter-sheet';
import { ItemBadge, toneOf } from './item-badge';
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

export function EquipmentScreen(): ReactNode {
  const { t } = useTranslation();
  const manages = useCan('template.manage');
  const [filter, setFilter] = useAddressFilter(equipmentFilter);
  const [filtering, setFiltering] = useState(false);
  const list = useApiList(equipmentApi.list, { query: filter });
  const labels = useLabels(filter);
  const isFiltered = Object.keys(filter).length > 0;
  const hasItems = list.items.length > 0;
  const create = { label: t('equipment:create'), onPress: () => router.push('/equipment/new') };
  const showAll = { label: t('equipment:showAll'), onPress: () => setFilter({}) };

  const toolbar = (
    <>
      {hasItems || isFiltered ? (
        <SearchBar
          q={filter.q ?? ''}
          placeholder={t('equipment:search')}
          onSearch={(q) => setFilter({ ...filter, q })}
          filtersLabel={t('equipment:filter')}
          onOpenFilters={() => setFiltering(true)}
        />
      ) : null}
      <PillRow>
        {isFiltered ? <Pill testID="show-all" {...showAll} /> : null}
        {hasItems || isFiltered ? (
          <Pill
            testID="only-due"
            label={t('equipment:due')}
            selected={Boolean(filter.due)}
            onPress={() => setFilter({ ...filter, due: !filter.due })}
          />
        ) : null}
        {manages ? (
          <Pill
            testID="import-equipment"
            icon={FileUp}
            label={t('equipment:import')}
            onPress={() => router.push('/import/equipment')}
          />
        ) : null}
        {manages && hasItems ? (
          <Pill
            testID="print-labels"
            icon={Printer}
            label={t(labels.isPending ? 'common:loading' : 'equipment:labels')}
            onPress={labels.print}
          />
        ) : null}
      </PillRow>
    </>
  );
  const none = {
    title: t('equipment:empty'),
    message: t(manages ? 'equipment:emptyHint' : 'equipment:emptyForOthers'),
    action: manages ? create : undefined,
  };

  return (
    <Screen
      testID="equipment-screen"
      title={t('equipment:title')}
      scroll={false}
      actions={manages ? <AddButton {...create} /> : null}
      toolbar={toolbar}
    >
      <QueryList
        query={list}
        keyOf={({ id }) => id}
        renderItem={(item) => <ItemCard item={item} />}
        empty={{
          icon: FireExtinguisher,
          ...(isFiltered ? { title: t('common:noMatches'), action: showAll } : none),
        }}
      />
      {filtering ? (
        <FilterSheet filter={filter} onApply={setFilter} onClose={() => setFiltering(false)} />
      ) : null}
    </Screen>
  );
}
