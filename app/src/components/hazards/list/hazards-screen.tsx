import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/screen';
import { SearchBar } from '@/components/common/search-bar';
import type { EmptyStateProps } from '@/components/common/states';
import { ItemCard } from '@/components/outbox/item-card';
import { useHazardFilter } from '@/hooks/use-hazard-filter';
import { useCan } from '@/hooks/use-membership';
import { isUnsentReport } from '@/lib/outbox/item';
import { useOutbox } from '@/stores/outbox';

import { FilterPills } from './filter-pills';
import { FilterSheet } from './filter-sheet';
import { HazardList } from './hazard-list';

export function HazardsScreen(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useHazardFilter();
  const [filtering, setFiltering] = useState(false);
  const reporter = useCan('hazard.report');
  const queued = useOutbox(({ items }) => items)
    .filter(isUnsentReport)
    .reverse();

  function emptyState(): EmptyStateProps {
    const parts = Object.keys(filter).length;
    if (parts === 0 && queued.length > 0)
      return { icon: ShieldCheck, title: t('hazards:list.noOthers') };
    if (parts === 0) {
      const action = { label: t('hazards:report.title'), onPress: () => router.push('/report') };
      const invitation = reporter ? { message: t('hazards:list.emptyHint'), action } : null;
      return { icon: ShieldCheck, title: t('hazards:list.empty'), ...invitation };
    }
    const action = { label: t('hazards:list.showAll'), onPress: () => setFilter({}) };
    if (parts === 1 && filter.waiting) {
      return { icon: CircleCheck, title: t('hazards:list.nothingWaiting'), action };
    }
    const message = t('hazards:list.noMatchHint');
    return { icon: SearchX, title: t('hazards:list.noMatch'), message, action };
  }

  const toolbar = (
    <>
      <SearchBar
        q={filter.q ?? ''}
        placeholder={t('hazards:list.search')}
        onSearch={(q) => setFilter({ ...filter, q })}
        filtersLabel={t('hazards:filter.title')}
        onOpenFilters={() => setFiltering(true)}
      />
      <FilterPills filter={filter} onChange={setFilter} />
    </>
  );
  return (
    <Screen
      testID="hazards-screen"
      title={t('navigation:hazards')}
      scroll={false}
      toolbar={toolbar}
    >
      <HazardList
        filter={filter}
        empty={emptyState()}
        header={queued.map((item) => (
          <ItemCard key={item.id} item={item} brief />
        ))}
      />
      {filtering ? (
        <FilterSheet filter={filter} onApply={setFilter} onClose={() => setFiltering(false)} />
      ) : null}
    </Screen>
  );
}
