import type { AnswerOf } from '@safety/domain/common/endpoint';
import { gridSubjectId } from '@safety/domain/grid/alerts';
import { gridApi } from '@safety/domain/grid/api';
import { GRID_MOVES, type GridMove } from '@safety/domain/grid/moves';
import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Factory from 'lucide-react-native/icons/factory';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasCode } from '@/api/errors';
import { QueryView } from '@/components/common/query-view';
import { goBack, Screen } from '@/components/common/screen';
import { EmptyState } from '@/components/common/states';
import { AttemptCards } from '@/components/hazards/detail/attempt-cards';
import { DisclosureCard } from '@/components/hazards/detail/disclosure-card';
import { EvidenceCard } from '@/components/hazards/detail/evidence-card';
import { FactsCard } from '@/components/hazards/detail/facts-card';
import { PlanCard } from '@/components/hazards/detail/plan-card';
import { RecheckCard } from '@/components/hazards/detail/recheck-card';
import { SummaryCard } from '@/components/hazards/detail/summary-card';
import { TimelineCard } from '@/components/hazards/detail/timeline-card';
import { Button } from '@/components/ui/button';
import { Row, Section } from '@/components/ui/section';
import { useApi } from '@/hooks/use-api';
import { useMarkOpened } from '@/hooks/use-mark-opened';
import { useCan, useMe } from '@/hooks/use-membership';

import { LowerSheet } from './lower-sheet';

interface CardsProps {
  hazard: AnswerOf<typeof gridApi.hazard>;
  onLower: (move: GridMove) => void;
}

function Cards({ hazard, onLower }: CardsProps): ReactNode {
  const { t } = useTranslation();
  // The cards' own buttons are for the enterprise's moves, none of which an officer has.
  const card = { hazard, onMove: () => undefined };
  return (
    <>
      <Section>
        <Row
          icon={Factory}
          label={hazard.enterpriseName}
          onPress={() => router.navigate(`/grid/enterprises/${hazard.enterpriseId}`)}
        />
      </Section>
      <SummaryCard {...card} />
      <AttemptCards {...card} />
      <EvidenceCard {...card} source={gridApi.hazard} />
      <PlanCard {...card} />
      <DisclosureCard {...card} />
      <RecheckCard {...card} />
      <FactsCard {...card} />
      {GRID_MOVES.filter((move) => hazard.moves.includes(move)).map((move) => (
        <Button
          key={move}
          testID={`move-${move}`}
          variant="outline"
          label={t(`grid:lower.${move}.action`)}
          onPress={() => onLower(move)}
        />
      ))}
      <TimelineCard {...card} />
    </>
  );
}

export function GridHazardScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const hasCells = useCan('grid.use');
  const query = useApi(gridApi.hazard, { params: { id } });
  const [move, setMove] = useState<GridMove | null>(null);
  useMarkOpened(gridSubjectId(id));

  function afterLowering(): void {
    setMove(null);
    // Once it is downgraded or dismissed, only the officer who raised it may see it.
    if (query.data?.reporterId !== me.id) goBack();
  }

  return (
    <Screen
      testID="grid-hazard-screen"
      width="form"
      title={t('hazards:detail.title')}
      onRefresh={query.refetch}
    >
      {hasCode(query.error, 'not_found') ? (
        <EmptyState
          icon={EyeOff}
          title={t('grid:outOfSight.title')}
          message={t('grid:outOfSight.message')}
          action={
            hasCells
              ? { label: t('grid:views.cells'), onPress: () => router.dismissTo('/grid') }
              : undefined
          }
        />
      ) : (
        <QueryView query={query}>
          {(hazard) => <Cards hazard={hazard} onLower={setMove} />}
        </QueryView>
      )}
      {move && query.data ? (
        <LowerSheet
          hazard={query.data}
          move={move}
          onClose={() => setMove(null)}
          onDone={afterLowering}
        />
      ) : null}
    </Screen>
  );
}
