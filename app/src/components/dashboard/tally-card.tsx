import { formatYuan } from '@safety/domain/common/money';
import type { Period } from '@safety/domain/common/period';
import type { DepartmentTally, Tally } from '@safety/domain/dashboard/api';
import {
  BALANCE,
  completionPercent,
  FIGURE_NAMES,
  onTimePercent,
} from '@safety/domain/dashboard/figures';
import { CLOSURE_NAMES, LEVEL_NAMES } from '@safety/domain/hazards/model';
import type { Hazard } from '@safety/domain/hazards/views';
import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { factLine } from '@/components/people/describe';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Row } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/lib/i18n';

import { Figure } from './figure';
import { type Counted, linkTo, roundsLink, type Within } from './links';
import { completionTone } from './tallies';

const ROW = '-mx-4 border-t border-hairline';

interface TallyCardProps {
  title: string;
  tally: Tally & Partial<DepartmentTally>;
  parentName?: string | null;
  hasChildren?: boolean;
  period: Period;
  within: Within;
}

function PressingHazard({ hazard }: { hazard: Hazard }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { id, number, title, level, assigneeName, deadline, costYuan, overdue } = hazard;
  const due = t(overdue ? 'dashboard:wasDue' : 'dashboard:due', { deadline });
  return (
    <Row
      className={ROW}
      label={title}
      detail={factLine(
        number,
        assigneeName ?? t('dashboard:unassigned'),
        due,
        formatYuan(costYuan),
      )}
      trailing={
        level === 'major' ? <Badge solid tone="error" label={LEVEL_NAMES.major[language]} /> : null
      }
      onPress={() => router.push(`/hazards/${id}`)}
    />
  );
}

export function TallyCard(props: TallyCardProps): ReactNode {
  const { title, tally, parentName, hasChildren, period, within } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const about = factLine(
    tally.headName && t('dashboard:head', { name: tally.headName }),
    parentName && t('dashboard:partOf', { name: parentName }),
    hasChildren ? t('dashboard:withChildren') : null,
  );
  const percent = completionPercent(tally);
  const tone = completionTone(tally);
  const onTime = onTimePercent(tally);
  const fixedLate = tally.fixed - tally.fixedOnTime;
  const completion = t('dashboard:completion', { share: percent === null ? '—' : `${percent}%` });
  const link = (name: Counted): Href => linkTo(name, within, period);

  return (
    <Card
      testID={`tally-${tally.id ?? 'all'}`}
      title={title}
      action={<Badge testID="completion" tone={tone} label={completion} />}
      className="gap-3 pb-0"
    >
      {about ? (
        <Text variant="meta" className="-mt-2">
          {about}
        </Text>
      ) : null}
      <ProgressBar value={(percent ?? 0) / 100} tone={tone} label={completion} />
      <View className="flex-row flex-wrap gap-2">
        {(['done', 'pending', 'overdue'] as const).map((state) => (
          <Figure
            key={state}
            testID={`rounds-${state}`}
            label={t(`dashboard:${state}`)}
            value={tally[state]}
            alarming={state === 'overdue'}
            href={link(state)}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Figure
          testID="hazards-open"
          label={t('dashboard:open')}
          value={tally.open}
          href={link('open')}
        />
        <Figure
          testID="hazards-major"
          label={t('dashboard:openMajor')}
          value={tally.openMajor}
          alarming
          href={link('openMajor')}
        />
        <Figure
          testID="hazards-overdue"
          label={t('dashboard:openOverdue')}
          value={tally.openOverdue}
          alarming
          href={link('openOverdue')}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {BALANCE.filter((figure) => figure !== 'dismissed').map((figure) => (
          <Figure
            key={figure}
            testID={`hazards-${figure}`}
            label={FIGURE_NAMES[figure][language]}
            value={tally[figure]}
            href={link(figure)}
          />
        ))}
      </View>
      <View>
        {tally.overdueBy?.map(({ assigneeId, name, count }) => (
          <Row
            key={assigneeId}
            testID="overdue-by"
            className={ROW}
            label={name}
            trailing={
              <Badge tone="error" label={t('dashboard:roundsOverdue', { rounds: count })} />
            }
            onPress={() =>
              router.push(roundsLink(within, { ...period, state: 'overdue', assigneeId }))
            }
          />
        ))}
        {tally.late > 0 ? (
          <Row
            testID="rounds-late"
            className={ROW}
            label={t('dashboard:late')}
            detail={t('dashboard:lateHint')}
            value={String(tally.late)}
            onPress={() => router.push(link('late'))}
          />
        ) : null}
        {tally.pressing?.map((hazard) => (
          <PressingHazard key={hazard.id} hazard={hazard} />
        ))}
        {onTime === null ? null : (
          <Row
            testID="on-time"
            className={ROW}
            label={CLOSURE_NAMES.onTime[language]}
            detail={t('dashboard:onTimeHint', { onTime: tally.fixedOnTime, fixed: tally.fixed })}
            value={`${onTime}%`}
            onPress={() => router.push(link('fixedOnTime'))}
          />
        )}
        {fixedLate > 0 ? (
          <Row
            testID="closed-late"
            className={ROW}
            label={CLOSURE_NAMES.late[language]}
            value={String(fixedLate)}
            onPress={() => router.push(link('fixedLate'))}
          />
        ) : null}
        {tally.dismissed > 0 ? (
          <Row
            testID="dismissed"
            className={ROW}
            label={FIGURE_NAMES.dismissed[language]}
            detail={t('dashboard:dismissedHint')}
            value={String(tally.dismissed)}
            onPress={() => router.push(link('dismissed'))}
          />
        ) : null}
        <Row
          testID="cost"
          className={ROW}
          label={FIGURE_NAMES.cost[language]}
          detail={t('dashboard:costHint')}
          value={formatYuan(tally.costYuan)}
          onPress={() => router.push(link('cost'))}
        />
      </View>
    </Card>
  );
}
