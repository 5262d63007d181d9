import { MINUTE, SECOND } from '@safety/domain/common/time';
import { timeWalked } from '@safety/domain/inspections/run';
import type { Run, Task } from '@safety/domain/inspections/views';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { LabelledValue } from '@/components/ui/labelled-value';
import { useFormat } from '@/hooks/use-format';

import { RoundFlags } from '../proof/round-proof';
import { NotWalkedNotice } from './not-walked-notice';
import { RoundResults } from './round-results';
import { RoundSummary } from './round-summary';

function RunFacts({ run, took, queued }: { run: Run; took: number; queued: boolean }): ReactNode {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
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

interface RoundRecordProps {
  task: Task;
  queued: boolean;
  /** Shown ahead of the results, which can run to hundreds. */
  children?: ReactNode;
}

/** The read-only view of a round that is done or was missed. */
export function RoundRecord({ task, queued, children }: RoundRecordProps): ReactNode {
  const { t } = useTranslation();
  const { run } = task;
  return (
    <>
      <RoundSummary task={task}>
        {run ? <RunFacts run={run} took={timeWalked(run, task.results)} queued={queued} /> : null}
      </RoundSummary>
      {run?.clockSuspect ? <Banner tone="warning" message={t('inspections:run.clock')} /> : null}
      <RoundFlags task={task} />
      {run ? null : <NotWalkedNotice task={task} />}
      {children}
      <RoundResults task={task} />
    </>
  );
}
