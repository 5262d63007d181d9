import type { Check } from '@safety/domain/checklists/checks';
import type { Task } from '@safety/domain/inspections/views';
import { useLocalSearchParams } from 'expo-router';
import ArrowDownToDot from 'lucide-react-native/icons/arrow-down-to-dot';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReadingsSheet } from '@/components/checklists/readings-sheet';
import { CheckList, type CheckListHandle } from '@/components/checklists/walk/check-list';
import { Screen } from '@/components/common/screen';
import { Banner } from '@/components/ui/banner';
import { Button, IconButton } from '@/components/ui/button';
import { useMe } from '@/hooks/use-membership';
import type { DraftMarks, LinkedHazard } from '@/stores/round-drafts';

import { FinishSheet, proofOwed } from '../proof/finish-sheet';
import { ProofRequired } from '../proof/proof-required';
import { useLastReadings } from '../use-last-readings';
import { useOpenHazards } from '../use-open-hazards';
import { ManageRound } from './manage-round';
import { QueueNotice } from './queue-notice';
import { RoundProgress, useRoundProgress } from './round-progress';
import { RoundScanButton, ScannedNotice } from './round-scan';
import { RoundSummary } from './round-summary';
import { useWalk } from './use-walk';

const NO_MARKS: DraftMarks = {};

/** There is deliberately no way to mark every point at once. */
export function WalkingScreen({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const { group } = useLocalSearchParams<{ group?: string }>();
  const me = useMe();
  const walk = useWalk(task);
  const list = useRef<CheckListHandle>(null);
  const [charted, setCharted] = useState<Check | null>(null);
  const { task: walked = task, marks = NO_MARKS, scannedAt } = walk.draft ?? {};
  const progress = useRoundProgress({ task: walked, marks });
  const lastReadings = useLastReadings(walked);
  const left = progress.left.length;
  const [finishing, setFinishing] = useState(false);
  const owesProof = walk.draft && Object.values(proofOwed(walk.draft)).includes(true);

  const known = new Map<string, LinkedHazard>();
  for (const mark of Object.values(marks)) if (mark?.hazard) known.set(mark.hazard.id, mark.hazard);
  for (const { id, title, number, equipmentId } of useOpenHazards(task)) {
    known.set(id, { id, title, number, equipmentId });
  }

  const scanning = { task, onItem: (id: string) => list.current?.showItem(id) };
  // A walker goes from label to label, so the button stays in reach.
  const scansItems = Boolean(walked.items?.length);
  const scanButton = scansItems ? null : (
    <RoundScanButton {...scanning} compact={Boolean(scannedAt)} />
  );
  const header = (
    <>
      <QueueNotice queued={walk.refused} />
      <RoundSummary task={task}>
        {scannedAt ? (
          <ScannedNotice task={task} at={scannedAt}>
            {scanButton}
          </ScannedNotice>
        ) : (
          scanButton
        )}
        <ProofRequired task={walked} />
      </RoundSummary>
      {!task.assigneeId || task.assigneeId === me.id ? null : (
        <Banner message={t('inspections:round.standingIn', { name: task.assigneeName })} />
      )}
    </>
  );
  const footer = (
    <>
      <RoundProgress draft={{ task: walked, marks }} />
      <View className="flex-row gap-3">
        {scansItems && left > 0 ? <RoundScanButton {...scanning} compact /> : null}
        <Button
          testID="submit-round"
          className="min-h-14 flex-1"
          disabled={left > 0}
          label={left > 0 ? t('inspections:round.left', { left }) : t('inspections:round.submit')}
          onPress={() => (owesProof ? setFinishing(true) : walk.submit())}
        />
        {left > 0 && walk.draft ? (
          <IconButton
            testID="next-unmarked"
            icon={ArrowDownToDot}
            className="h-auto w-14 rounded border border-input"
            label={t('checklists:walk.nextUnmarked')}
            onPress={() => list.current?.showFirstUnmarked()}
          />
        ) : null}
      </View>
    </>
  );
  return (
    <Screen
      testID="round-screen"
      title={t('inspections:round.title')}
      width="form"
      scroll={false}
      footer={footer}
      actions={<ManageRound task={task} />}
    >
      <CheckList
        key={group}
        ref={list}
        {...{ progress, marks, lastReadings, header }}
        initialItemId={group}
        knownHazards={[...known.values()]}
        onMark={walk.mark}
        onReport={walk.report}
        onChart={setCharted}
        footer={
          walk.draft ? (
            <Button
              testID="discard-round"
              variant="ghost"
              label={t('inspections:discard.confirm')}
              onPress={walk.discard}
            />
          ) : null
        }
      />
      {finishing && walk.draft ? (
        <FinishSheet
          draft={walk.draft}
          onFinish={walk.submit}
          onClose={() => setFinishing(false)}
        />
      ) : null}
      {charted ? (
        <ReadingsSheet
          templateId={task.templateId}
          point={{ ...charted.point, itemId: charted.item?.id }}
          onClose={() => setCharted(null)}
        />
      ) : null}
    </Screen>
  );
}
