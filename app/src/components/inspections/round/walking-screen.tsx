import type { Task } from '@safety/domain/inspections/views';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/screen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useFormat } from '@/hooks/use-format';
import { useCan, useMe } from '@/hooks/use-membership';
import type { LinkedHazard } from '@/stores/round-drafts';

import { ScanButton } from '../scan-button';
import { useOpenHazards } from '../use-open-hazards';
import { LinkHazardSheet } from './link-hazard-sheet';
import { PointCard } from './point-card';
import { QueueNotice } from './queue-notice';
import { ReassignButton } from './reassign-button';
import { RoundProgress } from './round-progress';
import { RoundSummary } from './round-summary';
import { useWalk } from './use-walk';

/** There is deliberately no way to mark every point at once. */
export function WalkingScreen({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const me = useMe();
  const reassigns = useCan('template.manage');
  const walk = useWalk(task);
  const [linking, setLinking] = useState<number | null>(null);
  const { task: walked = task, marks = {}, scannedAt } = walk.draft ?? {};
  const left = walked.checkPoints.length - Object.keys(marks).length;

  const known = new Map<string, LinkedHazard>();
  for (const { hazard } of Object.values(marks)) if (hazard) known.set(hazard.id, hazard);
  for (const { id, title, number } of useOpenHazards(task)) known.set(id, { id, title, number });

  const scanButton = task.areaId ? <ScanButton onArea={walk.scanned} /> : null;
  const footer = (
    <>
      <RoundProgress draft={{ task: walked, marks }} />
      <Button
        testID="submit-round"
        className="min-h-14"
        disabled={left > 0}
        label={left > 0 ? t('inspections:round.left', { left }) : t('inspections:round.submit')}
        onPress={walk.submit}
      />
    </>
  );
  return (
    <Screen
      testID="round-screen"
      title={t('inspections:round.title')}
      width="form"
      footer={footer}
      actions={reassigns ? <ReassignButton task={task} /> : null}
    >
      <QueueNotice queued={walk.refused} />
      <RoundSummary task={task}>
        {scannedAt ? (
          <Banner
            testID="scanned"
            tone="success"
            icon={ScanLine}
            message={t('inspections:round.scannedAt', { time: dateTime(scannedAt, 'HH:mm') })}
          />
        ) : (
          scanButton
        )}
      </RoundSummary>
      {task.assigneeId === me.id ? null : (
        <Banner message={t('inspections:round.standingIn', { name: task.assigneeName })} />
      )}
      {walked.checkPoints.map((text, index) => (
        <PointCard
          key={index}
          {...{ index, text }}
          mark={marks[index]}
          onOk={() => void walk.markOk(index)}
          onHazard={() => (known.size > 0 ? setLinking(index) : walk.report(index))}
        />
      ))}
      {walk.draft ? (
        <Button
          testID="discard-round"
          variant="ghost"
          label={t('inspections:discard.confirm')}
          onPress={walk.discard}
        />
      ) : null}
      {linking === null ? null : (
        <LinkHazardSheet
          point={walked.checkPoints[linking] ?? ''}
          known={[...known.values()]}
          chosen={marks[linking]?.hazard?.id}
          onClose={() => setLinking(null)}
          onReport={() => {
            setLinking(null);
            walk.report(linking);
          }}
          onLink={(hazard) => {
            setLinking(null);
            walk.link(linking, hazard);
          }}
        />
      )}
    </Screen>
  );
}
