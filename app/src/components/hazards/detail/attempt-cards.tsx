import { formatYuan } from '@safety/domain/common/money';
import type { Evidence } from '@safety/domain/evidence/api';
import { type Verdict, VERDICT_NAMES } from '@safety/domain/hazards/model';
import type { Rectification } from '@safety/domain/hazards/views';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClockWarning } from '@/components/evidence/clock-warning';
import { EvidenceGrid } from '@/components/evidence/evidence-grid';
import { EvidenceImage } from '@/components/evidence/evidence-image';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { LabelledValue } from '@/components/ui/labelled-value';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useLanguage } from '@/lib/i18n';
import type { Tone } from '@/lib/theme/colors';

import type { DetailCardProps } from './card-props';
import { MissingFiles } from './missing-files';

const VERDICT_TONES: Record<Verdict, Tone> = {
  pending: 'selection',
  passed: 'success',
  failed: 'error',
  void: 'neutral',
};

function Side({ side, media }: { side: 'before' | 'after'; media: Evidence[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <LabelledValue label={t(`hazards:attempt.${side}`)} className="flex-1 gap-1.5">
      <EvidenceGrid testID={side} items={media} columns={media.length > 2 ? 2 : 1} />
    </LabelledValue>
  );
}

function Decision({ attempt }: { attempt: Rectification }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { verdict, verdictAt, verdictByName: name, reason, signature } = attempt;
  if (!verdictAt) return null;
  const key = verdict === 'passed' ? 'hazards:attempt.acceptedBy' : 'hazards:attempt.rejectedBy';
  return (
    <View className="gap-2 border-t border-hairline pt-3">
      <Text variant="secondary" className="text-muted">
        {t(key, { name, time: format.dateTime(verdictAt) })}
      </Text>
      {reason ? <Text selectable>{reason}</Text> : null}
      {signature ? (
        <EvidenceImage
          testID="signature"
          source={signature}
          size="full"
          label={t('hazards:attempt.signatureOf', { name })}
          className="h-24 w-48 rounded-lg border border-hairline bg-paper"
        />
      ) : null}
    </View>
  );
}

/** A card for each attempt, the newest first. */
export function AttemptCards({ hazard }: DetailCardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const format = useFormat();
  const cards = hazard.rectifications.map((attempt, index) => (
    <Card
      key={attempt.id}
      testID={`attempt-${index + 1}`}
      className="gap-3"
      title={
        hazard.fixedOnTheSpot && index === 0
          ? t('hazards:onTheSpot.title')
          : t('hazards:attempt.title', { number: index + 1 })
      }
      action={
        <Badge
          tone={VERDICT_TONES[attempt.verdict]}
          label={VERDICT_NAMES[attempt.verdict][language]}
        />
      }
    >
      <View className="flex-row gap-3">
        <Side side="before" media={hazard.media} />
        <Side side="after" media={attempt.media} />
      </View>
      <MissingFiles hazard={hazard} />
      <MissingFiles hazard={hazard} attempt={attempt} />
      <ClockWarning media={attempt.media} />
      {attempt.note ? <Text selectable>{attempt.note}</Text> : null}
      <View className="flex-row items-center gap-3">
        <Text variant="secondary" className="flex-1 text-muted">
          {attempt.byName} · {format.dateTime(attempt.submittedAt)}
        </Text>
        <Text variant="strong">{formatYuan(attempt.costYuan)}</Text>
      </View>
      <Decision attempt={attempt} />
    </Card>
  ));
  return cards.reverse();
}
