import type { ExamOutcome } from '@safety/domain/exams/api';
import { STANDING_NAMES } from '@safety/domain/exams/marking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useLanguage } from '@/lib/i18n';

const TONES = { not_sat: 'neutral', sitting: 'info', passed: 'success', failed: 'error' } as const;

interface OutcomeCardProps {
  outcome: ExamOutcome;
  title: string;
  summary: string;
  testID: string;
  children?: ReactNode;
}

/** How one person stands in one exam. */
export function OutcomeCard(props: OutcomeCardProps): ReactNode {
  const { standing, score, submittedAt, retakeAllowed } = props.outcome;
  const { t } = useTranslation();
  const language = useLanguage();
  const { dateTime } = useFormat();
  return (
    <Card testID={props.testID} stripe={`${TONES[standing]}-solid`}>
      <View className="flex-row flex-wrap items-center gap-2">
        <Badge solid tone={TONES[standing]} label={STANDING_NAMES[standing][language]} />
        {score === null ? null : <Text variant="label">{t('exams:score', { score })}</Text>}
        {retakeAllowed ? <Badge tone="info" label={t('exams:retakeAllowed')} /> : null}
        <View className="grow" />
        {submittedAt ? <Text variant="meta">{dateTime(submittedAt)}</Text> : null}
      </View>
      <Text variant="strong">{props.title}</Text>
      {props.summary ? <Text variant="secondary">{props.summary}</Text> : null}
      {props.children}
    </Card>
  );
}
