import type { ListExport } from '@safety/domain/audit/paper-api';
import { fieldsOf, type FilterPart } from '@safety/domain/lists/filters';
import type { Column, List, ListView } from '@safety/domain/lists/model';
import { type Href, router, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import {
  type ComponentProps,
  type ComponentType,
  Fragment,
  type ReactElement,
  type ReactNode,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryList } from '@/components/common/query-list';
import { QueryView, shownData } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { SearchBar } from '@/components/common/search-bar';
import { EmptyState, type EmptyStateProps } from '@/components/common/states';
import { ExportList } from '@/components/paper/export-list';
import type { ColumnFilter } from '@/components/table/heading';
import type { Selection } from '@/components/table/selection';
import { type Cells, Table } from '@/components/table/table';
import { PillRow } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import type { ApiList } from '@/hooks/use-api';
import { useCan } from '@/hooks/use-membership';
import { useWide } from '@/hooks/use-wide';
import { useLanguage } from '@/lib/i18n';

import { FilterPills, type Shortcut } from './filter-pills';
import { FilterSheet } from './filter-sheet';
import { SidePanel } from './side-panel';

interface ListScreenProps<Row, Shown> {
  list: List<Row, Shown>;
  view: Shown;
  onView: (view: Shown) => void;
  query: ApiList<Row>;
  exported: ListExport;
  title: string;
  testID: string;
  listTestID?: string;
  /** For a list that shares its screen with other tabs. */
  frame?: ComponentType<ComponentProps<typeof Screen>>;
  actions?: ReactNode;
  searchHint: string;
  shortcuts?: Shortcut<Shown>[];
  /** Follow the filters' own pills. */
  pills?: ReactNode;
  suggestions?: Record<string, string[] | undefined>;
  /** Stands above the rows. */
  header?: ReactNode;
  /** For a list with no rows and no filter, and for a filter that has words of its own. */
  empty: EmptyStateProps;
  noMatch?: Partial<EmptyStateProps>;
  /** A row on a phone. */
  card: (row: Row, index: number) => ReactElement;
  cells?: Cells<Row>;
  /** A row's screen, to draw at the side, and its own address. */
  side: (id: string) => ReactNode;
  hrefOf?: (id: string) => Href;
  selection?: Selection<Row>;
  /** Takes the place of the line beneath the table. */
  selectionBar?: ReactNode;
}

const keyOf = ({ id }: { id: string | number }): string => String(id);

/** A declared list: a table at a desk and cards on a phone, with the same search and filters. */
export function ListScreen<Row extends { id: string | number }, Shown extends ListView>(
  props: ListScreenProps<Row, Shown>,
): ReactNode {
  const { list, view, onView, query, title, frame: Frame = Screen, selection } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const wide = useWide();
  const [exports, readsPeople] = [useCan('records.read'), useCan('people.read')];
  const { open } = useLocalSearchParams<{ open?: string }>();
  const [filtering, setFiltering] = useState<{ title: string; parts: FilterPart<Row>[] }>();
  const rows = shownData(query) ? query.items : [];
  const offered = fieldsOf(list).filter(
    ({ field }) => !field.byLink && (readsPeople || field.kind !== 'person'),
  );

  function filterOf({ name, filters }: Column<Row>): ColumnFilter | undefined {
    const parts = offered.filter(({ key }) => filters?.includes(key));
    if (parts.length === 0) return undefined;
    return {
      isSet: parts.some(({ key }) => view[key]),
      open: () => setFiltering({ title: t('lists:filterBy', { name: name[language] }), parts }),
    };
  }

  const noMatch = {
    icon: SearchX,
    title: t('common:noMatches'),
    message: t('lists:noMatchHint'),
    action: { label: t('lists:showAll'), onPress: () => onView({ sort: view.sort } as Shown) },
    ...props.noMatch,
  };
  const empty = fieldsOf(list).some(({ key }) => view[key]) ? noMatch : props.empty;
  const search = (
    <SearchBar
      q={view.q ?? ''}
      placeholder={props.searchHint}
      onSearch={(q) => onView({ ...view, q })}
      filtersLabel={t('lists:filters')}
      onOpenFilters={() =>
        setFiltering({ title: t('lists:filters'), parts: offered.filter(({ key }) => key !== 'q') })
      }
    />
  );
  const pills = (
    <>
      <FilterPills
        {...{ list, view }}
        shortcuts={props.shortcuts ?? []}
        firstRow={rows[0]}
        onChange={onView}
      />
      {props.pills}
    </>
  );
  const toolbar = wide ? (
    <View className="-mt-1 flex-row flex-wrap items-center gap-x-2 pb-1">
      <View className="mr-1 max-w-88 grow basis-48">{search}</View>
      {pills}
    </View>
  ) : (
    <>
      {search}
      <PillRow>{pills}</PillRow>
    </>
  );

  const table = (
    <View testID={props.listTestID} className="flex-1">
      {props.header ? <View className="gap-2 px-4 pb-2">{props.header}</View> : null}
      <QueryView query={query}>
        {() => (
          <>
            <Table
              {...{ rows, keyOf, filterOf, selection }}
              label={title}
              columns={list.columns}
              cells={props.cells}
              sort={view.sort ?? list.defaultSort}
              onSort={(sort) =>
                onView({ ...view, sort: sort === list.defaultSort ? undefined : sort })
              }
              openKey={open}
              onOpen={(row) => router.setParams({ open: keyOf(row) })}
              onEndReached={query.isError ? undefined : query.loadMore}
            />
            {rows.length === 0 ? <EmptyState {...empty} /> : null}
          </>
        )}
      </QueryView>
      {props.selectionBar ??
        (rows.length > 0 ? (
          <View className="flex-row flex-wrap justify-between gap-x-4 border-t border-hairline bg-card px-4 py-1.5">
            <Text testID="row-count" variant="meta">
              {t(query.hasNextPage ? 'lists:rowsSoFar' : 'lists:rows', { rows: rows.length })}
            </Text>
            <Text variant="meta">{t(selection ? 'lists:keysToSelect' : 'lists:keys')}</Text>
          </View>
        ) : null)}
    </View>
  );

  return (
    <View className="flex-1 flex-row">
      <Frame
        {...{ title, toolbar }}
        testID={props.testID}
        width={wide ? 'full' : 'page'}
        scroll={false}
        actions={
          <>
            {exports ? <ExportList request={props.exported} /> : null}
            {props.actions}
          </>
        }
      >
        {wide ? (
          table
        ) : (
          <QueryList
            {...{ query, keyOf, empty }}
            testID={props.listTestID}
            renderItem={props.card}
            header={props.header}
          />
        )}
        {filtering ? (
          <FilterSheet
            {...filtering}
            {...{ list, view }}
            suggestions={props.suggestions}
            onApply={onView}
            onClose={() => setFiltering(undefined)}
          />
        ) : null}
      </Frame>
      {wide && open ? (
        <SidePanel href={props.hrefOf?.(open)}>
          <Fragment key={open}>{props.side(open)}</Fragment>
        </SidePanel>
      ) : null}
    </View>
  );
}
