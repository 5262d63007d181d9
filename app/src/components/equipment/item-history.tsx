import { describeResult, RESULT_NAMES } from '@safety/domain/checklists/marks';
import { type ItemCheck, itemChecksApi } from '@safety/domain/equipment/checks';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/query-view';
import { factLine } from '@/components/people/describe';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Row, Section } from '@/components/ui/section';
import { useApiList } from '@/hooks/use-api';
import { useFormat } from '@/hooks/use-format';
import { useCan } from '@/hooks/use-membership';
import { useLanguage } from '@/lib/i18n';

const TONES = {
  ok: 'success',
  hazard: 'error',
  unchecked: 'warning',
  not_applicable: 'neutral',
} as const;

function CheckRow({ check }: { check: ItemCheck }): ReactNode {
  const language = useLanguage();
  const { dateTime } = useFormat();
  const opensRounds = useCan('scope.all');
  const notable = check.results
    .filter(({ result, value }) => result !== 'ok' || typeof value === 'number')
    .map((each) => factLine(each.point, describeResult(each)[language], each.hazardNumber));
  return (
    <Row
      testID="item-check"
      label={dateTime(check.completedAt)}
      detail={[factLine(check.title, check.byName), ...notable].join('\n')}
      trailing={<Badge tone={TONES[check.result]} label={RESULT_NAMES[check.result][language]} />}
      onPress={opensRounds ? () => router.push(`/tasks/${check.taskId}`) : undefined}
    />
  );
}

export function ItemHistory({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const list = useApiList(itemChecksApi.list, { params: { id }, query: { limit: 12 } });
  return (
    <QueryView query={list}>
      {() => (
        <>
          <Section testID="item-history" title={t('equipment:history')}>
            {list.items.map((check) => (
              <CheckRow key={check.taskId} check={check} />
            ))}
            {list.items.length === 0 ? <Row label={t('equipment:noHistory')} /> : null}
          </Section>
          {list.hasNextPage ? (
            <Button
              variant="ghost"
              label={t('common:loadMore')}
              loading={list.isFetchingNextPage}
              onPress={list.loadMore}
            />
          ) : null}
        </>
      )}
    </QueryView>
  );
}
