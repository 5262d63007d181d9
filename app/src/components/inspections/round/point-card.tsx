import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { factLine } from '@/components/people/describe';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { DraftMark } from '@/stores/round-drafts';

import { PointHeading } from './point-heading';

interface PointCardProps {
  index: number;
  text: string;
  mark: DraftMark | undefined;
  onOk: () => void;
  onHazard: () => void;
}

/** Marking it OK does not change its height, so the next button stays under the thumb. */
export function PointCard({ index, text, mark, onOk, onHazard }: PointCardProps): ReactNode {
  const { t } = useTranslation();
  const ok = mark && !mark.hazard;
  return (
    <Card testID={`point-${index}`} className="gap-3">
      <PointHeading index={index} text={text} ok={ok} />
      <View role="radiogroup" aria-label={text} className="flex-row flex-wrap gap-3">
        <Button
          testID={`point-${index}-ok`}
          role="radio"
          aria-checked={ok === true}
          variant={ok ? 'positive' : 'outline'}
          icon={Check}
          label={t('inspections:round.ok')}
          className="min-h-16 rounded-lg"
          needs={112}
          onPress={onOk}
        />
        <Button
          testID={`point-${index}-hazard`}
          role="radio"
          aria-checked={ok === false}
          variant={ok === false ? 'danger' : 'outline'}
          icon={TriangleAlert}
          label={t('inspections:round.hazard')}
          className="min-h-16 rounded-lg"
          needs={112}
          onPress={onHazard}
        />
      </View>
      {mark?.hazard ? (
        <Text variant="secondary" className="rounded-lg bg-error-tint px-3 py-2 text-heading">
          {factLine(mark.hazard.number, mark.hazard.title)}
        </Text>
      ) : null}
    </Card>
  );
}
