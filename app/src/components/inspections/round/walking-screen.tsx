import type { Check } from '@safety/domain/checklists/checks';
import type { Task } from '@safety/domain/inspections/views';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadingsSheet } from '@/components/checklists/readings-sheet';
import { CheckList, type CheckListHandle } from '@/components/checklists/walk/check-list';
import { Screen } from '@/components/common/screen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useMe } from '@/hooks/use-membership';
import { type LinkedHazard, useRoundDrafts } from '@/stores/round-drafts';

import { ProofRequired } from '../proof/proof-required';
import { useLastReadings } from '../use-last-readings';
import { useOpenHazards } from '../use-open-hazards';
import { ManageRound } from './manage-round';
import { QueueNotice } from './queue-notice';
import { RoundScanButton, ScannedNotice } from './round-scan';
import { RoundSummary } from './round-summary';
import { useChecks } from './use-checks';
import { useWalk } from './use-walk';
import { WalkingFooter } from './walking-footer';

/** There is deliberately no way to mark every point at once. */
export function WalkingScreen({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const { group } = useLocalSearchParams<{ group?: string }>();
  const me = useMe();
  const walk = useWalk(task);
  const list = useRef<CheckListHandle>(null);
  const [charted, setCharted] = useState<Check | null>(null);
  const { task: walked = task, scannedAt } = walk.draft ?? {};
  const checks = useChecks(task);
  const lastReadings = useLastReadings(walked);

  const linked = useRoundDrafts((drafts) =>
    Object.values(drafts[task.id]?.marks ?? {}).flatMap((mark) => mark?.hazard ?? []),
  );
  const known = new Map<string, LinkedHazard>(linked.map((hazard) => [hazard.id, hazard]));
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
    <WalkingFooter
      task={task}
      scanButton={scansItems ? <RoundScanButton {...scanning} compact /> : null}
      onNextUnmarked={walk.draft ? () => list.current?.showFirstUnmarked() : null}
      onSubmit={walk.submit}
    />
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
        taskId={task.id}
        {...{ checks, lastReadings, header }}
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
