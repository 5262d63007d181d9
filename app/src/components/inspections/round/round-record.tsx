import { MINUTE, SECOND } from '@safety/domain/common/time';
import type { Run, Task } from '@safety/domain/inspections/views';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { factLine } from '@/components/people/describe';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { LabelledValue } from '@/components/ui/labelled-value';
import { Section } from '@/components/ui/section';
import { useFormat } from '@/hooks/use-format';

import { PointHeading } from './point-heading';
import { RoundSummary } from './round-summary';

function RunFacts({ run, queued }: { run: Run; queued: boolean }): ReactNode {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const took = Date.parse(run.finishedAt) - Date.parse(run.startedAt);
  const [minutes, seconds] = [Math.floor(took / MINUTE), Math.floor((took % MINUTE) / SECOND)];
  const facts = {
    by: run.byName,
    took: t(minutes > 0 ? 'inspections:run.minutes' : 'inspections:run.seconds', {
      minutes,
      seconds,
    }),
    finished: dateTime(run.finishedAt),
    received: queued ? t('inspections:queue.waiting') : dateTime(run.receivedAt),
    scanned: run.scannedAt ? dateTime(run.scannedAt) : t('inspections:run.notScanned'),
  };
  return (
    <View className="flex-row flex-wrap gap-y-3 border-t border-hairline pt-4">
      {(Object.keys(facts) as (keyof typeof facts)[]).map((name) => (
        <LabelledValue
          key={name}
          testID={`run-${name}`}
          className="w-1/2 pr-2"
          label={t(`inspections:run.${name}`)}
          value={facts[name]}
        />
      ))}
    </View>
  );
}

/** The read-only view of a round that is done or was missed. */
export function RoundRecord({ task, queued }: { task: Task; queued: boolean }): ReactNode {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const { run, results } = task;
  const points = run ? results.map(({ point }) => point) : task.checkPoints;
  return (
    <>
      <RoundSummary task={task}>{run ? <RunFacts run={run} queued={queued} /> : null}</RoundSummary>
      {run?.clockSuspect ? <Banner tone="warning" message={t('inspections:run.clock')} /> : null}
      {run ? null : <Banner tone="warning" message={t('inspections:round.missed')} />}
      <Section testID="results" title={t('inspections:field.checkPoints')}>
        {points.map((text, index) => {
          const { ok, markedAt, hazardId, hazardNumber } = results[index] ?? {};
          const verdict = t(ok ? 'inspections:round.ok' : 'inspections:round.hazard');
          const note = markedAt && factLine(verdict, dateTime(markedAt, 'HH:mm:ss'));
          return (
            <View key={index} className="gap-2 px-4 py-3">
              <PointHeading {...{ index, text, ok, note }} />
              {hazardNumber ? (
                <Button
                  variant="outline"
                  className="ml-10 self-start"
                  label={t('inspections:run.openHazard', { number: hazardNumber })}
                  onPress={() => router.push(`/hazards/${hazardId}`)}
                />
              ) : null}
            </View>
          );
        })}
      </Section>
    </>
  );
}
