import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { type Bilingual, verbatim } from '@safety/domain/common/language';
import type { Period } from '@safety/domain/common/period';
import type { DepartmentTally } from '@safety/domain/dashboard/api';
import { completionPercent, FIGURE_NAMES, onTimePercent } from '@safety/domain/dashboard/figures';
import { type CellValue, type Column, readSort } from '@safety/domain/lists/model';
import { DEPARTMENT_GROUP_NAMES } from '@safety/domain/organisations/department-groups';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CellBadge, CellText } from '@/components/table/cells';
import { type Cells, Table } from '@/components/table/table';
import { Card } from '@/components/ui/card';
import { Tappable } from '@/components/ui/tappable';
import { useMembership } from '@/hooks/use-membership';
import { useLanguage } from '@/lib/i18n';

import { type Counted, linkTo } from './links';
import { childrenOf, completionTone, keyOf, withinOf } from './tallies';

type Row = DepartmentTally & { depth: number };

const INDENT = 16;
const ALARMING: Counted[] = ['overdue', 'openMajor', 'openOverdue'];
const PERCENTS = ['completion', 'fixedOnTime'];
/** Each of these columns opens the list of the same name. */
const LINKED = [
  ...ALARMING,
  'done',
  'pending',
  'open',
  'reported',
  'fixed',
  'fixedOnTime',
  'cost',
] as const;

function useColumns(): Column<Row>[] {
  const { t } = useTranslation();
  const figure = (
    key: string,
    name: Bilingual,
    width: number,
    value: Column<Row>['value'],
  ): Column<Row> => ({
    key,
    name,
    width,
    value,
    numeric: true,
    sortable: true,
  });
  const count = (
    key: 'done' | 'pending' | 'overdue' | 'open' | 'openMajor' | 'openOverdue',
  ): Column<Row> => figure(key, verbatim(t(`dashboard:columns.${key}`)), 76, (row) => row[key]);
  return [
    {
      key: 'name',
      name: verbatim(t('dashboard:columns.name')),
      width: 124,
      grows: true,
      sortable: true,
      value: ({ name }, { language }) => name ?? DEPARTMENT_GROUP_NAMES.none[language],
    },
    {
      key: 'head',
      name: verbatim(t('dashboard:columns.head')),
      width: 80,
      grows: true,
      sortable: true,
      value: ({ headName }) => headName,
    },
    figure('completion', verbatim(t('dashboard:columns.completion')), 92, completionPercent),
    ...(['done', 'pending', 'overdue', 'open', 'openMajor', 'openOverdue'] as const).map(count),
    figure('reported', FIGURE_NAMES.reported, 76, ({ reported }) => reported),
    figure('fixed', FIGURE_NAMES.fixed, 76, ({ fixed }) => fixed),
    figure('fixedOnTime', verbatim(t('dashboard:columns.onTime')), 92, onTimePercent),
    figure('cost', FIGURE_NAMES.cost, 104, ({ costYuan }) => ({ yuan: costYuan })),
  ];
}

function compare(a: CellValue, b: CellValue): number {
  if (typeof a === 'string' && typeof b === 'string') return a.localeCompare(b, 'zh');
  const amount = (value: CellValue): number =>
    value && typeof value === 'object' ? value.yuan : typeof value === 'string' ? 0 : (value ?? -1);
  return amount(a) - amount(b);
}

interface DepartmentTableProps {
  departments: DepartmentTally[];
  period: Period;
  sort: string | undefined;
  onSort: (sort: string) => void;
  openKey: string | undefined;
  onOpen: (key: string) => void;
}

export function DepartmentTable({
  departments,
  period,
  onOpen,
  ...table
}: DepartmentTableProps): ReactNode {
  const { t } = useTranslation();
  const reader = { language: useLanguage(), timeZone: useMembership().timeZone };
  const columns = useColumns();
  const { key, descending } = readSort(table.sort ?? '');
  const sortedBy = columns.find((column) => column.key === key);

  /** Departments are sorted among their siblings, so each stays beneath the one that includes it. */
  function rowsUnder(parent?: Row): Row[] {
    const depth = parent ? parent.depth + 1 : 0;
    const rows = childrenOf(departments, parent).map((tally) => ({ ...tally, depth }));
    if (sortedBy) {
      const sign = descending ? -1 : 1;
      rows.sort((a, b) => sign * compare(sortedBy.value(a, reader), sortedBy.value(b, reader)));
    }
    return rows.flatMap((row) => [row, ...rowsUnder(row)]);
  }

  const shown = (name: string, text: string): string =>
    PERCENTS.includes(name) ? (text ? `${text}%` : '—') : text;
  const cells: Cells<Row> = {
    name: ({ depth }, text) => (
      <View className="shrink flex-row" style={{ paddingLeft: depth * INDENT }}>
        <CellText text={text} className={depth === 0 ? 'font-semibold text-heading' : undefined} />
      </View>
    ),
    completion: (row, text) => (
      <CellBadge text={shown('completion', text)} tone={completionTone(row)} />
    ),
  };
  for (const name of LINKED) {
    cells[name] = (row, text) => (
      <Tappable
        testID={`figure-${name}`}
        role="link"
        className="grow flex-row items-center justify-end self-stretch"
        onPress={() => router.push(linkTo(name, withinOf(row), period))}
      >
        <CellText
          text={shown(name, text)}
          className={cn(
            'hover:underline',
            ALARMING.includes(name) && text !== '0' && 'font-bold text-error',
          )}
        />
      </Tappable>
    );
  }

  return (
    <Card className="gap-0 p-0">
      <Table
        {...table}
        fit
        label={t('dashboard:departments')}
        columns={columns}
        rows={rowsUnder()}
        keyOf={keyOf}
        cells={cells}
        onOpen={(row) => onOpen(keyOf(row))}
      />
    </Card>
  );
}
