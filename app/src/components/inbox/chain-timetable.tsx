import { DEFAULT_AFTER_HOURS, hoursUntilAlerted } from '@safety/domain/obligations/escalation';
import type { ChainStep } from '@safety/domain/organisations/directory';
import { peopleApi } from '@safety/domain/organisations/people-api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { TimelineEntry } from '@/components/ui/timeline-entry';
import { useApi } from '@/hooks/use-api';

function Hearer({
  userId,
  step,
  hours,
}: {
  userId: string;
  step: number;
  hours: number;
}): ReactNode {
  const { t } = useTranslation();
  const name = useApi(peopleApi.get, { params: { id: userId }, enabled: !!userId }).data?.name;
  const label = t('inbox:chain.step', { step });
  return (
    <TimelineEntry
      title={name ?? label}
      actor={name ? label : null}
      time={t('inbox:chain.timetable.after', { hours: Number.isFinite(hours) ? hours : '…' })}
      note={step === 1 ? t('inbox:chain.timetable.first') : null}
    />
  );
}

/** Spells out the chain as it is being typed. */
export function ChainTimetable({
  steps,
  adminNames,
}: {
  steps: ChainStep[];
  adminNames: string[];
}): ReactNode {
  const { t } = useTranslation();
  const hours = hoursUntilAlerted(steps.map(({ afterHours }) => Number(afterHours ?? NaN)));
  return (
    <Card testID="chain-timetable" title={t('inbox:chain.timetable.title')}>
      {steps.length > 0 ? (
        steps.map(({ userId }, index) => (
          <Hearer key={index} userId={userId} step={index + 1} hours={hours[index] ?? NaN} />
        ))
      ) : (
        <TimelineEntry
          color="warning"
          title={adminNames.join(t('common:listSeparator'))}
          time={t('inbox:chain.timetable.after', { hours: DEFAULT_AFTER_HOURS })}
          note={t('inbox:chain.timetable.admins')}
        />
      )}
      <Text variant="secondary">{t('inbox:chain.timetable.rest')}</Text>
    </Card>
  );
}
