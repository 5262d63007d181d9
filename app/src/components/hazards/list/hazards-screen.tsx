import { hazardApi } from '@safety/domain/hazards/api';
import type { HazardFilter } from '@safety/domain/hazards/filter';
import { stateAfter } from '@safety/domain/hazards/moves';
import type { Hazard } from '@safety/domain/hazards/views';
import { HAZARD_LIST, SPENDING_LIST } from '@safety/domain/lists/hazards';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EmptyStateProps } from '@/components/common/states';
import { ListScreen } from '@/components/lists/list-screen';
import { ItemCard } from '@/components/outbox/item-card';
import { useAddressFilter } from '@/hooks/use-address-filter';
import { useApi, useApiList } from '@/hooks/use-api';
import { useCan } from '@/hooks/use-membership';
import { isUnsentReport } from '@/lib/outbox/item';
import { useOutbox } from '@/stores/outbox';

import { HazardScreen } from '../detail/hazard-screen';
import { AssignManySheet } from './assign-many-sheet';
import { HazardCard } from './hazard-card';
import { HAZARD_CELLS } from './hazard-cells';
import { SelectionBar } from './selection-bar';

/** Each has a count of the same name. */
const SHORTCUTS = {
  waiting: { waiting: true },
  open: { state: 'open' },
  major: { state: 'open', level: 'major' },
  overdue: { overdue: true },
} satisfies Record<string, HazardFilter>;
const SHORTCUT_NAMES = Object.keys(SHORTCUTS) as (keyof typeof SHORTCUTS)[];

const canBeAssigned = ({ state }: Hazard): boolean => stateAfter('assign', state) !== null;

export function HazardsScreen(): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useAddressFilter(HAZARD_LIST.schema);
  const query = useApiList(hazardApi.list, { query: view });
  const { data: counts } = useApi(hazardApi.counts);
  const [reporter, manager] = [useCan('hazard.report'), useCan('hazard.manage')];
  const queued = useOutbox(({ items }) => items)
    .filter(isUnsentReport)
    .reverse();
  const [keys, setKeys] = useState<ReadonlySet<string>>(new Set());
  const [assigning, setAssigning] = useState<Hazard[]>();
  const selected = query.items.filter((hazard) => keys.has(hazard.id) && canBeAssigned(hazard));

  function emptyState(): EmptyStateProps {
    if (queued.length > 0) return { icon: ShieldCheck, title: t('hazards:list.noOthers') };
    const action = { label: t('hazards:report.title'), onPress: () => router.push('/report') };
    const invitation = reporter ? { message: t('hazards:list.emptyHint'), action } : null;
    return { icon: ShieldCheck, title: t('hazards:list.empty'), ...invitation };
  }

  const onlyWaiting =
    view.waiting && Object.keys(view).every((key) => key === 'waiting' || key === 'sort');
  return (
    <>
      <ListScreen
        {...{ view, query }}
        list={view.figure === 'cost' ? SPENDING_LIST : HAZARD_LIST}
        onView={setView}
        exported={{ kind: 'hazards', filter: view }}
        testID="hazards-screen"
        listTestID="hazard-list"
        title={t('navigation:hazards')}
        searchHint={t('hazards:list.search')}
        shortcuts={SHORTCUT_NAMES.map((name) => ({
          name,
          label: t(`hazards:list.${name}`),
          filter: SHORTCUTS[name],
          count: counts?.[name],
        }))}
        header={
          queued.length > 0 && queued.map((item) => <ItemCard key={item.id} item={item} brief />)
        }
        empty={emptyState()}
        noMatch={
          onlyWaiting
            ? { icon: CircleCheck, title: t('hazards:list.nothingWaiting'), message: undefined }
            : { title: t('hazards:list.noMatch') }
        }
        card={(hazard) => <HazardCard hazard={hazard} />}
        cells={HAZARD_CELLS}
        side={(id) => <HazardScreen id={id} />}
        hrefOf={(id) => `/hazards/${id}`}
        selection={
          manager
            ? { keys, onChange: setKeys, allows: canBeAssigned, nameOf: ({ number }) => number }
            : undefined
        }
        selectionBar={
          selected.length > 0 ? (
            <SelectionBar
              count={selected.length}
              onAssign={() => setAssigning(selected)}
              onClear={() => setKeys(new Set())}
            />
          ) : null
        }
      />
      {assigning ? (
        <AssignManySheet hazards={assigning} onClose={() => setAssigning(undefined)} />
      ) : null}
    </>
  );
}
