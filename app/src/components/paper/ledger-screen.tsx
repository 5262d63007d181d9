import { PAPER_NAMES } from '@safety/domain/audit/paper-events';
import { isReversed } from '@safety/domain/common/period';
import { FIGURE_NAMES, FIGURES } from '@safety/domain/dashboard/figures';
import type { HazardFilter } from '@safety/domain/hazards/filter';
import { HAZARD_LEVELS, LEVEL_NAMES } from '@safety/domain/hazards/model';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PeriodFields } from '@/components/common/period-fields';
import { Screen } from '@/components/common/screen';
import { PlacePickers } from '@/components/people/place-pickers';
import { Card } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { Picker, PickerField } from '@/components/ui/picker';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/use-today';
import { useLanguage } from '@/lib/i18n';

import { ExportButton } from './export-button';

const YEARS_ON_OFFER = 10;
const QUARTERS = ['1', '2', '3', '4'];

function LedgerCard({ thisYear }: { thisYear: number }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control, setValue } = useForm<HazardFilter>({
    defaultValues: { from: `${thisYear}-01-01` },
  });
  const draft = useWatch({ control });
  const filter: HazardFilter = Object.fromEntries(
    Object.entries(draft).filter(([, value]) => value),
  );
  return (
    <Card title={PAPER_NAMES.ledger[language]} className="gap-3">
      <Text variant="secondary">{t('paper:about.ledger')}</Text>
      <PeriodFields
        optional
        period={draft}
        labels={{ from: t('audit:filter.from'), to: t('audit:filter.to') }}
        onChange={setValue}
      />
      <PickerField
        control={control}
        name="figure"
        label={t('paper:rows')}
        noneLabel={t('paper:allReceived')}
        options={FIGURES.map((value) => ({ value, label: FIGURE_NAMES[value][language] }))}
      />
      <View className="flex-row flex-wrap gap-3">
        <PlacePickers
          className="min-w-32 max-w-full grow"
          place={draft}
          onChange={(key, id) => setValue(key, id ?? '')}
        />
      </View>
      <PickerField
        control={control}
        name="level"
        label={t('paper:level')}
        noneLabel={t('audit:filter.any')}
        options={HAZARD_LEVELS.map((value) => ({ value, label: LEVEL_NAMES[value][language] }))}
      />
      <ExportButton request={{ kind: 'ledger', filter }} disabled={isReversed(filter)} />
    </Card>
  );
}

function StatisticsCard({ thisYear }: { thisYear: number }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [year, setYear] = useState(thisYear);
  const [quarter, setQuarter] = useState<string | null>(null);
  const years = Array.from({ length: YEARS_ON_OFFER }, (_, back) => String(thisYear - back));
  return (
    <Card title={PAPER_NAMES.statistics[language]} className="gap-3">
      <Text variant="secondary">{t('paper:about.statistics')}</Text>
      <View className="flex-row gap-3">
        <Field label={t('paper:year')} className="min-w-0 flex-1">
          <Picker
            label={t('paper:year')}
            options={years.map((value) => ({ value, label: value }))}
            value={String(year)}
            onChange={(chosen) => setYear(Number(chosen ?? thisYear))}
          />
        </Field>
        <Field label={t('paper:period')} className="min-w-0 flex-1">
          <Picker
            label={t('paper:period')}
            noneLabel={t('paper:wholeYear')}
            options={QUARTERS.map((value) => ({
              value,
              label: t('paper:quarter', { number: value }),
            }))}
            value={quarter}
            onChange={setQuarter}
          />
        </Field>
      </View>
      <ExportButton
        request={{ kind: 'statistics', year, quarter: quarter ? Number(quarter) : undefined }}
      />
    </Card>
  );
}

export function LedgerScreen(): ReactNode {
  const { t } = useTranslation();
  const thisYear = Number(useToday().slice(0, 4));
  return (
    <Screen testID="ledger-screen" title={t('navigation:ledger')} width="form">
      <LedgerCard thisYear={thisYear} />
      <StatisticsCard thisYear={thisYear} />
    </Screen>
  );
}
