import { hazardApi } from '@safety/domain/hazards/api';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HazardHistoryLink } from '@/components/audit/history-link';
import { QueryView, shownData } from '@/components/common/query-view';
import { Screen, useTwoColumns } from '@/components/common/screen';
import { AlarmOrigin } from '@/components/devices/alarm-origin';
import { HazardItem } from '@/components/equipment/hazard-item';
import { AlertedCard } from '@/components/inbox/alerted-card';
import { RoundOrigin } from '@/components/inspections/round-origin';
import { HazardPapers } from '@/components/paper/hazard-papers';
import { useApi } from '@/hooks/use-api';
import { useQueuedMoves } from '@/hooks/use-hazard-work';
import { useRequestedAction } from '@/hooks/use-requested-action';

import { hasForwardMove, MoveButtons } from '../moves/move-buttons';
import type { SheetMove } from '../moves/move-sheet';
import { MOVE_SHEETS } from '../moves/sheets';
import { AttemptCards } from './attempt-cards';
import type { DetailCardProps } from './card-props';
import { DisclosureCard } from './disclosure-card';
import { EvidenceCard } from './evidence-card';
import { FactsCard } from './facts-card';
import { NextToAccept, useNextToAccept } from './next-to-accept';
import { PlanCard } from './plan-card';
import { RecheckCard } from './recheck-card';
import { RelatedHazards } from './related-hazards';
import { StartOnOpening } from './start-on-opening';
import { SummaryCard } from './summary-card';
import { TimeRequestCard } from './time-request-card';
import { TimelineCard } from './timeline-card';

/** Accepting is not among them, since it begins with looking at the evidence. */
const OPENED_FROM_HOME = ['assign', 'rectify'] as const;

/** Two columns at a desk: what happened, and the record of it. One after the other on a phone. */
function Cards(props: DetailCardProps): ReactNode {
  const wide = useTwoColumns();
  return (
    <View className={wide ? 'flex-row items-start gap-3' : 'gap-3'}>
      <View className={wide ? 'flex-3 gap-3' : 'gap-3'}>
        <StartOnOpening {...props} />
        <SummaryCard {...props} />
        <TimeRequestCard {...props} />
        <RecheckCard {...props} />
        <AttemptCards {...props} />
        <EvidenceCard {...props} />
        <HazardItem hazard={props.hazard} />
        <RoundOrigin hazard={props.hazard} />
        <AlarmOrigin hazard={props.hazard} />
        <PlanCard {...props} />
        <DisclosureCard {...props} />
        <RelatedHazards hazard={props.hazard} />
      </View>
      <View className={wide ? 'flex-2 gap-3' : 'gap-3'}>
        <FactsCard {...props} />
        <MoveButtons {...props} kind="adjustments" />
        <AlertedCard hazard={props.hazard} />
        <HazardPapers hazard={props.hazard} />
        <TimelineCard {...props} takesComments />
        <HazardHistoryLink hazard={props.hazard} />
      </View>
    </View>
  );
}

export function HazardScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useApi(hazardApi.get, { params: { id } });
  const [move, setMove] = useState<SheetMove | null>(null);
  const shown = useQueuedMoves(shownData(query));
  useRequestedAction(
    OPENED_FROM_HOME.filter((name) => shown?.moves.includes(name)),
    setMove,
  );
  const next = useNextToAccept(shown);
  const MoveForm = move && MOVE_SHEETS[move];
  return (
    <Screen
      testID="hazard-screen"
      title={t('hazards:detail.title')}
      onRefresh={query.refetch}
      footer={
        shown && hasForwardMove(shown) ? (
          <MoveButtons hazard={shown} kind="forward" onMove={setMove} />
        ) : (
          next && <NextToAccept next={next} />
        )
      }
    >
      <QueryView query={query}>{(hazard) => <Cards hazard={hazard} onMove={setMove} />}</QueryView>
      {/* An open form outlives the right to use it, so that its draft and the refusal can be read. */}
      {MoveForm && query.data ? (
        <MoveForm hazard={query.data} onClose={() => setMove(null)} />
      ) : null}
    </Screen>
  );
}
