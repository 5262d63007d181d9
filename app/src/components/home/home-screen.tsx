import type { WaitingItem } from '@safety/domain/obligations/api';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { canRetry, isOffline } from '@/api/errors';
import { TasksScreen } from '@/components/inspections/list/tasks-screen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { ApiList } from '@/hooks/use-api';

import { type Place, useWaitingWork } from './use-waiting-work';
import { WaitingCard } from './waiting-card';
import { WaitingCounts } from './waiting-counts';

/** Few enough to leave the rounds within reach. */
const FIRST_SHOWN = 5;

interface WaitingListProps {
  title: string;
  items: WaitingItem[];
  /** Given to the list that the next page would add to. */
  query?: ApiList<WaitingItem>;
}

function WaitingList({ title, items, query }: WaitingListProps): ReactNode {
  const { t } = useTranslation();
  const [expanded, setExpanded] = useState(false);
  // A critical one is never folded away.
  const shown = items.filter(
    ({ urgency }, index) => expanded || index < FIRST_SHOWN || urgency === 'critical',
  );
  const isFolded = shown.length < items.length;
  if (items.length === 0 && !query?.hasNextPage) return null;
  return (
    <View testID="waiting-list" className="gap-3">
      <Text role="heading" variant="label" className="px-1 text-muted">
        {title}
      </Text>
      {shown.map((item) => (
        <WaitingCard key={`${item.kind} ${item.id}`} item={item} />
      ))}
      {isFolded || query?.hasNextPage ? (
        <Button
          testID="more-waiting"
          variant="ghost"
          label={t('home:more')}
          loading={query?.isFetchingNextPage}
          onPress={() => (isFolded ? setExpanded(true) : query?.loadMore())}
        />
      ) : null}
    </View>
  );
}

/** The first tab: the task list, with everything else that waits on the person around it. */
export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { query, counts, parts, last } = useWaitingWork();
  const { error, refetch } = query;
  const list = (place: Place): ReactNode => (
    <WaitingList
      title={t(place === 'above' ? 'home:waiting' : 'home:alsoWaiting')}
      items={parts[place]}
      query={place === last ? query : undefined}
    />
  );
  const retry = { label: t('common:retry'), onPress: () => void refetch() };
  return (
    <TasksScreen
      onRefresh={refetch}
      hasOtherWork={parts.above.length > 0}
      above={
        <>
          {/* With no connection, the task list says so. */}
          {error && !isOffline(error) ? (
            <Banner
              tone="warning"
              message={t('home:notLoaded')}
              action={canRetry(error) ? retry : undefined}
            />
          ) : null}
          {counts ? <WaitingCounts counts={counts} /> : null}
          {list('above')}
        </>
      }
      between={list('between')}
      below={list('below')}
    />
  );
}
