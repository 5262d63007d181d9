import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { type Column, readSort } from '@safety/domain/lists/model';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ListFilter from 'lucide-react-native/icons/list-filter';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/lib/i18n';

import { useColumnStyle } from './cells';

export interface ColumnFilter {
  isSet: boolean;
  open: () => void;
}

interface HeadingProps<Row> {
  column: Column<Row>;
  sort: string | undefined;
  onSort: (sort: string) => void;
  filter?: ColumnFilter;
}

export function Heading<Row>({ column, sort, onSort, filter }: HeadingProps<Row>): ReactNode {
  const { t } = useTranslation();
  const name = column.name[useLanguage()];
  const style = useColumnStyle()(column);
  const { key, descending } = readSort(sort ?? '');
  const direction = descending ? 'descending' : 'ascending';
  const sorted = key === column.key;
  const frame = cn(
    'min-w-6 flex-1 flex-row items-center pl-2',
    column.numeric && 'justify-end pr-2',
  );
  const words = (
    <Text
      variant="meta"
      numberOfLines={1}
      className={cn('shrink font-semibold', sorted ? 'text-heading' : 'text-body')}
    >
      {name}
    </Text>
  );
  return (
    <View
      role="columnheader"
      {...{ 'aria-sort': sorted ? direction : undefined }}
      className="min-h-8 flex-row border-r border-hairline"
      style={style}
    >
      {column.sortable ? (
        <Tappable
          testID={`sort-${column.key}`}
          className={cn(frame, 'gap-0.5 hover:bg-neutral-tint')}
          onPress={() => onSort(sorted && !descending ? `-${key}` : column.key)}
        >
          {words}
          {sorted ? <Icon as={descending ? ArrowDown : ArrowUp} size={13} color="heading" /> : null}
        </Tappable>
      ) : (
        <View className={frame}>{words}</View>
      )}
      {filter ? (
        <Tappable
          testID={`filter-column-${column.key}`}
          aria-label={t('lists:filterBy', { name })}
          className={cn(
            'w-6 items-center justify-center',
            filter.isSet ? 'bg-selection-solid' : 'hover:bg-neutral-tint',
          )}
          onPress={filter.open}
        >
          <Icon as={ListFilter} size={13} color={filter.isSet ? 'on-solid' : 'muted'} />
        </Tappable>
      ) : null}
    </View>
  );
}
