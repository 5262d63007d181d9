import { missingPlanParts, PLAN_PART_NAMES, PLAN_PARTS } from '@safety/domain/hazards/plan';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { LabelledValue } from '@/components/ui/labelled-value';
import { useLanguage } from '@/lib/i18n';

import { CardAction } from './card-action';
import type { DetailCardProps } from './card-props';

export function PlanCard({ hazard, onMove }: DetailCardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { level, plan } = hazard;
  const filled = PLAN_PARTS.filter((part) => plan[part]);
  const missing = hazard.state === 'dismissed' ? [] : missingPlanParts(level, plan);
  const editable = hazard.moves.includes('plan');
  if (!editable && filled.length === 0 && missing.length === 0) return null;
  const label = t(filled.length > 0 ? 'common:edit' : 'hazards:plan.add');
  return (
    <Card
      testID="hazard-plan"
      className="gap-3"
      title={t(level === 'major' ? 'hazards:plan.majorTitle' : 'hazards:plan.title')}
      action={editable ? <CardAction move="plan" label={label} onMove={onMove} /> : null}
    >
      {filled.map((part) => (
        <LabelledValue key={part} label={PLAN_PART_NAMES[part][language]} value={plan[part]} />
      ))}
      {missing.length > 0 ? (
        <Banner
          testID="plan-missing"
          tone="warning"
          title={t('hazards:plan.missing')}
          message={missing
            .map((part) => PLAN_PART_NAMES[part][language])
            .join(t('common:listSeparator'))}
        />
      ) : null}
    </Card>
  );
}
