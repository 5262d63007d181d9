import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { Column } from '@safety/domain/lists/model';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type GestureResponderEvent, Pressable, ScrollView, View } from 'react-native';

import { useMembership } from '@/hooks/use-membership';
import { useLanguage } from '@/lib/i18n';

import { CellText, cellText, Tick, TICK_WIDTH, useColumnStyle } from './cells';
import { type ColumnFilter, Heading } from './heading';
import { type Selection, useTicking } from './selection';

const ROWS_A_SCREEN = 30;
const STEPS: Record<string, number> = {
  ArrowDown: 1,
  j: 1,
  ArrowUp: -1,
  k: -1,
  PageDown: 15,
  PageUp: -15,
};

/** By column key: draws a cell, given the text that it would otherwise show. */
export type Cells<Row> = Record<string, (row: Row, text: string) => ReactNode>;

interface TableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: readonly Row[];
  keyOf: (row: Row) => string;
  cells?: Cells<Row>;
  sort: string | undefined;
  onSort: (sort: string) => void;
  filterOf?: (column: Column<Row>) => ColumnFilter | undefined;
  /** The row that is open. While there is one, the arrow keys open its neighbours. */
  openKey?: string;
  onOpen?: (row: Row) => void;
  selection?: Selection<Row>;
  onEndReached?: () => void;
  /** Draws every row, for a table inside a page that scrolls. */
  fit?: boolean;
}

function withShift({ nativeEvent }: GestureResponderEvent): boolean {
  return 'shiftKey' in nativeEvent && nativeEvent.shiftKey === true;
}

/** A dense grid for a desk. Its rows are one stop for the Tab key, and the arrows move among them. */
export function Table<Row>(props: TableProps<Row>): ReactNode {
  const { columns, rows, keyOf, cells, sort, onSort, openKey, onOpen, selection, fit } = props;
  const { t } = useTranslation();
  const reader = { language: useLanguage(), timeZone: useMembership().timeZone };
  const styleOf = useColumnStyle();
  const ticking = useTicking(rows, keyOf, selection);
  const views = useRef(new Map<string, View | null>());
  const [focusedKey, setFocusedKey] = useState(openKey);
  const tabStop = Math.max(
    0,
    rows.findIndex((row) => keyOf(row) === focusedKey),
  );
  const width = columns.reduce((sum, column) => sum + column.width, selection ? TICK_WIDTH : 0);
  const tickStyle = styleOf({ width: TICK_WIDTH });

  function handleKey(event: KeyboardEvent, index: number): void {
    if (event.ctrlKey || event.metaKey || event.altKey) return;
    if (selection && (event.key === ' ' || event.key === 'x')) {
      event.preventDefault();
      return ticking.toggle(index, event.shiftKey);
    }
    const step = STEPS[event.key];
    const next = step && rows[Math.min(Math.max(index + step, 0), rows.length - 1)];
    if (!next) return;
    event.preventDefault();
    views.current.get(keyOf(next))?.focus();
    if (openKey) onOpen?.(next);
  }

  function renderRow(row: Row, index: number): ReactElement {
    const key = keyOf(row);
    const ticked = selection?.allows(row) && selection.keys.has(key);
    return (
      <Pressable
        key={key}
        ref={(view) => {
          views.current.set(key, view);
          return () => void views.current.delete(key);
        }}
        testID="table-row"
        role="row"
        aria-selected={selection ? Boolean(ticked) : undefined}
        tabIndex={index === tabStop ? 0 : -1}
        onFocus={() => setFocusedKey(key)}
        onPress={() => onOpen?.(row)}
        {...{ onKeyDown: (event: KeyboardEvent) => handleKey(event, index) }}
        className={cn(
          'min-h-8 flex-row border-b border-hairline',
          ticked || key === openKey ? 'bg-selection-tint' : 'hover:bg-inset',
        )}
      >
        {selection ? (
          <View role="cell" style={tickStyle}>
            {selection.allows(row) ? (
              <Tick
                testID="tick-row"
                tabIndex={-1}
                checked={Boolean(ticked)}
                label={selection.nameOf(row)}
                onPress={(event) => ticking.toggle(index, withShift(event))}
              />
            ) : null}
          </View>
        ) : null}
        {columns.map((column) => {
          const text = cellText(column.value(row, reader));
          return (
            <View
              key={column.key}
              role="cell"
              className={cn('flex-row items-center gap-1 px-2', column.numeric && 'justify-end')}
              style={styleOf(column)}
            >
              {cells?.[column.key]?.(row, text) ?? <CellText text={text} />}
            </View>
          );
        })}
        {key === openKey ? <View className="absolute inset-y-0 left-0 w-0.75 bg-accent" /> : null}
      </Pressable>
    );
  }

  return (
    <ScrollView
      horizontal
      className={cn('bg-card', !fit && rows.length > 0 ? 'flex-1' : 'shrink-0 grow-0')}
      contentContainerStyle={{ width: styleOf({ width }).flexBasis, minWidth: '100%' }}
    >
      <View testID="table" role="grid" aria-label={props.label} className="flex-1">
        <View role="row" className="flex-row border-y border-hairline bg-inset">
          {selection ? (
            <View role="columnheader" style={tickStyle}>
              <Tick
                testID="tick-all"
                checked={ticking.all}
                label={t('lists:selectAll')}
                onPress={ticking.toggleAll}
              />
            </View>
          ) : null}
          {columns.map((column) => (
            <Heading
              key={column.key}
              {...{ column, sort, onSort }}
              filter={props.filterOf?.(column)}
            />
          ))}
        </View>
        {fit ? (
          rows.map(renderRow)
        ) : (
          // Unlike FlashList, this keeps rows in the page's order, which the keyboard relies on.
          <FlatList
            key={sort}
            role="rowgroup"
            data={rows}
            keyExtractor={keyOf}
            renderItem={({ item, index }) => renderRow(item, index)}
            initialNumToRender={ROWS_A_SCREEN}
            maxToRenderPerBatch={ROWS_A_SCREEN}
            windowSize={5}
            onEndReached={props.onEndReached}
          />
        )}
      </View>
    </ScrollView>
  );
}
