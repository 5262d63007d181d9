import { itemName } from '@safety/domain/checklists/checks';
import {
  describeResult,
  type PointResult,
  type Result,
  RESULT_NAMES,
  RESULTS,
} from '@safety/domain/checklists/marks';
import { describeLimits } from '@safety/domain/checklists/point';
import type { Evidence } from '@safety/domain/evidence/api';
import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EvidenceGrid } from '@/components/evidence/evidence-grid';
import { factLine } from '@/components/people/describe';
import { Button, IconButton } from '@/components/ui/button';
import { Pill, PillRow } from '@/components/ui/pill';
import { Section } from '@/components/ui/section';
import { useFormat } from '@/hooks/use-format';
import type { Capture } from '@/lib/evidence/capture';
import { useLanguage } from '@/lib/i18n';

import { PointHeading } from './point-heading';
import { UnlessRefused } from './unless-refused';

const AT_A_TIME = 60;

interface ResultListProps {
  results: readonly PointResult[];
  /** The photos that the results name. */
  evidence?: readonly (Evidence | Capture)[];
  onChart?: (result: PointResult) => void;
}

function ResultRow(props: Omit<ResultListProps, 'results'> & { result: PointResult }): ReactNode {
  const { result, evidence = [], onChart } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const { dateTime } = useFormat();
  const { hazardId, hazardNumber } = result;
  const photos = evidence.filter(({ id }) => result.photos?.includes(id));
  const limits = describeLimits(result);
  const chart =
    onChart && typeof result.value === 'number' ? (
      <IconButton
        testID="open-chart"
        icon={ChartLine}
        color="selection"
        className="-my-1 -mr-2"
        label={t('checklists:chart.open', { point: result.point })}
        onPress={() => onChart(result)}
      />
    ) : null;
  return (
    <View className="gap-2 px-4 py-3">
      <PointHeading
        number={0}
        text={result.point}
        result={result.result}
        notes={[
          factLine(describeResult(result)[language], dateTime(result.markedAt, 'HH:mm:ss')),
          limits && t('checklists:walk.limits', { limits }),
        ]}
        trailing={chart}
      />
      {photos.length > 0 ? <EvidenceGrid testID="result-photo" items={photos} columns={3} /> : null}
      {hazardId ? (
        <UnlessRefused hazardId={hazardId}>
          {hazardNumber ? (
            <Button
              variant="outline"
              className="ml-10 self-start"
              label={t('inspections:run.openHazard', { number: hazardNumber })}
              onPress={() => router.push(`/hazards/${hazardId}`)}
            />
          ) : null}
        </UnlessRefused>
      ) : null}
    </View>
  );
}

/** What a walk found, under each item or section. A long list can be narrowed to one result. */
export function ResultList({ results, ...rest }: ResultListProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [only, setOnly] = useState<Result | null>(null);
  const [most, setMost] = useState(AT_A_TIME);
  const having = (wanted: Result | null): PointResult[] =>
    results.filter(({ result }) => result === (wanted ?? result));
  const kinds = RESULTS.filter((result) => having(result).length > 0);
  const matching = having(only);

  const groups: { title: string; results: PointResult[] }[] = [];
  for (const result of matching.slice(0, most)) {
    const { item, section = t('inspections:field.checkPoints') } = result;
    const title = item ? itemName(item) : section;
    if (groups.at(-1)?.title !== title) groups.push({ title, results: [] });
    groups.at(-1)?.results.push(result);
  }
  return (
    <View testID="results" className="gap-3">
      {kinds.length > 1 && results.length > 8 ? (
        <PillRow>
          {kinds.map((result) => (
            <Pill
              key={result}
              testID={`only-${result}`}
              label={RESULT_NAMES[result][language]}
              count={having(result).length}
              selected={only === result}
              onPress={() => setOnly(only === result ? null : result)}
            />
          ))}
        </PillRow>
      ) : null}
      {groups.map((group, at) => (
        <Section key={at} title={group.title}>
          {group.results.map((result) => (
            <ResultRow key={`${result.item?.id}:${result.pointId}`} result={result} {...rest} />
          ))}
        </Section>
      ))}
      {matching.length > most ? (
        <Button
          variant="ghost"
          label={t('common:loadMore')}
          onPress={() => setMost(most + 2 * AT_A_TIME)}
        />
      ) : null}
    </View>
  );
}
