import { taskApi } from '@safety/domain/inspections/api';
import { isOutstanding, opensLater } from '@safety/domain/inspections/model';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryLink } from '@/components/audit/history-link';
import { QueryView, shownData } from '@/components/common/query-view';
import { Screen, useAtSide } from '@/components/common/screen';
import { toast } from '@/components/ui/toast';
import { useApi } from '@/hooks/use-api';
import { useMarkOpened } from '@/hooks/use-mark-opened';
import { useNow } from '@/hooks/use-now';
import { dropDraft, useRoundDrafts } from '@/stores/round-drafts';

import { RoundPapers } from '../proof/round-papers';
import { CountersignButton, RoundSignatures, TeamLink } from '../proof/round-proof';
import { useQueuedRuns } from '../queued-runs';
import { tryToSave } from '../try-to-save';
import { useRounds } from '../use-rounds';
import { ManageRound } from './manage-round';
import { QueueNotice } from './queue-notice';
import { RoundRecord } from './round-record';
import { RoundToWalk } from './round-to-walk';
import { WalkingScreen } from './walking-screen';

export function RoundScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useApi(taskApi.get, { params: { id } });
  useMarkOpened(id);
  const now = useNow();
  const atSide = useAtSide();
  const fetched = shownData(query);
  // The person's own rounds need no answer from the server, which may not even have issued them yet.
  const own = useRounds().rounds.find((task) => task.id === id);
  const queued = useQueuedRuns().get(id);
  const task =
    queued?.task ??
    [fetched, own].find((known) => known && !isOutstanding(known)) ??
    own ??
    fetched;

  // A colleague has finished this round, so the draft can no longer be submitted.
  const overtaken = useRoundDrafts((drafts) => id in drafts) && !queued && Boolean(task?.run);
  useEffect(() => {
    if (!overtaken) return;
    tryToSave(() => dropDraft(id));
    toast.info(t('inspections:overtaken'));
  }, [overtaken, id, t]);

  // A refusal may mean that a colleague has finished it.
  const { refetch } = query;
  useEffect(() => {
    if (queued?.refusal) void refetch();
  }, [queued?.refusal, refetch]);

  const offered = Boolean(own || fetched?.offered);
  if (task && offered && isOutstanding(task) && !opensLater(task, now)) {
    if (atSide) return <RoundToWalk task={task} />;
    return <WalkingScreen task={task} />;
  }
  return (
    <Screen
      testID="round-screen"
      title={t('inspections:round.title')}
      width="form"
      onRefresh={query.refetch}
      footer={fetched?.canCountersign ? <CountersignButton task={fetched} /> : null}
      actions={task ? <ManageRound {...{ task, offered }} /> : null}
    >
      <QueueNotice hopeless queued={queued} />
      {task ? (
        <RoundRecord task={task} queued={Boolean(queued?.task)}>
          {fetched ? <RoundPapers task={fetched} /> : null}
        </RoundRecord>
      ) : (
        <QueryView query={query}>{() => null}</QueryView>
      )}
      {fetched ? (
        <>
          <RoundSignatures task={fetched} evidence={fetched.evidence} />
          <TeamLink task={fetched} />
          <HistoryLink entityId={id} />
        </>
      ) : null}
    </Screen>
  );
}
