import { hazardApi, type HazardFilter } from '@safety/domain/hazards/api';
import type { ReactNode } from 'react';

import { QueryList } from '@/components/common/query-list';
import type { EmptyStateProps } from '@/components/common/states';
import { useApiList } from '@/hooks/use-api';

import { HazardCard } from './hazard-card';

interface HazardListProps {
  filter: HazardFilter;
  empty: EmptyStateProps;
  header?: ReactNode;
}

/** Fills a `<Screen scroll={false}>`. */
export function HazardList({ filter, empty, header }: HazardListProps): ReactNode {
  return (
    <QueryList
      testID="hazard-list"
      query={useApiList(hazardApi.list, { query: filter })}
      keyOf={(hazard) => hazard.id}
      renderItem={(hazard) => <HazardCard hazard={hazard} />}
      empty={empty}
      header={header}
    />
  );
}
