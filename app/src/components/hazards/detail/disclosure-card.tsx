import { hazardFields } from '@safety/domain/hazards/events';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { LabelledValue } from '@/components/ui/labelled-value';
import { useLanguage } from '@/lib/i18n';

import { CardAction } from './card-action';
import type { DetailCardProps } from './card-props';

const PARTS = ['clause', 'regulatorToldOn', 'congressToldOn'] as const;

/** What makes a hazard major, and when those who must know were told. */
export function DisclosureCard({ hazard, onMove }: DetailCardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const editable = hazard.moves.includes('disclose');
  const isFilled = PARTS.some((part) => hazard[part]);
  if (!editable && !isFilled) return null;
  const label = t(isFilled ? 'common:edit' : 'hazards:plan.add');
  return (
    <Card
      testID="hazard-disclosure"
      className="gap-3"
      title={t('hazards:move.disclose.action')}
      action={editable ? <CardAction move="disclose" label={label} onMove={onMove} /> : null}
    >
      {(isFilled ? PARTS : []).map((part) => (
        <LabelledValue
          key={part}
          label={hazardFields[part][language]}
          value={hazard[part] ?? t('hazards:move.disclose.none')}
        />
      ))}
    </Card>
  );
}
