import { formatYuan } from '@safety/domain/common/money';
import { otherDeadlines } from '@safety/domain/hazards/history';
import { SOURCE_NAMES } from '@safety/domain/hazards/model';
import { categoryName } from '@safety/domain/organisations/categories';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { LabelledValue } from '@/components/ui/labelled-value';
import { useFormat } from '@/hooks/use-format';
import { formatPosition } from '@/lib/evidence/capture';
import { useLanguage } from '@/lib/i18n';

import { CardAction } from './card-action';
import type { DetailCardProps } from './card-props';

export function FactsCard({ hazard, onMove }: DetailCardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const format = useFormat();
  const { deadline, closedAt, lat, lng, state } = hazard;
  const endedAt = closedAt && format.dateTime(closedAt);
  const facts = {
    place: hazard.area,
    department: hazard.departmentName,
    assignee: hazard.assigneeName ?? t('hazards:unassigned'),
    cost: formatYuan(hazard.costYuan),
    deadline,
    ...otherDeadlines(hazard),
    orderedDeadline: hazard.orderedDeadline,
    documentNumber: hazard.documentNumber,
    finder: hazard.finder,
    reporter: hazard.reporterName,
    foundAt: format.dateTime(hazard.foundAt, hazard.finder ? 'yyyy-MM-dd' : undefined),
    reportedAt: format.dateTime(hazard.createdAt),
    category: categoryName(hazard.category)[language],
    source: SOURCE_NAMES[hazard.source][language],
    closedAt: state === 'closed' ? endedAt : null,
    dismissedAt: state === 'dismissed' ? endedAt : null,
    gps: lat === null || lng === null ? null : formatPosition({ lat, lng }),
  };
  const names = Object.keys(facts) as (keyof typeof facts)[];
  return (
    <Card
      testID="hazard-facts"
      title={t('hazards:detail.facts')}
      action={
        hazard.moves.includes('correct') ? (
          <CardAction move="correct" label={t('hazards:move.correct.action')} onMove={onMove} />
        ) : null
      }
    >
      <View className="-mx-1 flex-row flex-wrap gap-y-3">
        {names.map((name) =>
          facts[name] ? (
            <LabelledValue
              key={name}
              className={name === 'gps' ? 'w-full px-1' : 'min-w-1/2 max-w-full px-1'}
              label={t(`hazards:field.${name}`)}
              value={facts[name]}
            />
          ) : null,
        )}
      </View>
    </Card>
  );
}
