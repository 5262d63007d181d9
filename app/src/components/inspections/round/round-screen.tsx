import { taskApi } from '@safety/domain/inspections/api';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView, shownData } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { Banner } from '@/components/ui/banner';
import { useApi } from '@/hooks/use-api';
import { dropDraft, useRoundDrafts } from '@/stores/round-drafts';

import { keeping } from '../keeping';
import { type QueuedRun, useQueuedRuns } from '../queued-runs';
import { useRounds } from '../use-rounds';
import { RoundRecord } from './round-record';
import { WalkingScreen } from './walking-screen';

function QueueNotice({ queued }: { queued: QueuedRun }): ReactNode {
  const { t } = useTranslation();
  const reopen = { label: t('inspections:queue.reopen'), onPress: () => keeping(queued.reopen) };
  return queued.refusal ? (
    <Banner
      testID="run-refused"
      tone="error"
      title={t('inspections:queue.refused')}
      message={queued.refusal}
      action={reopen}
    />
  ) : (
    <Banner testID="run-queued" message={t('inspections:queue.kept')} />
  );
}

export function RoundScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useApi(taskApi.get, { params: { id } });
  const fetched = shownData(query);
  // The person's own rounds need no answer from the server, which may not even have issued them yet.
  const own = useRounds().rounds.find((task) => task.id === id);
  const queued = useQueuedRuns().get(id);
  const task = queued?.task ?? (fetched?.run ? fetched : (own ?? fetched));

  // Once a colleague has finished it, a half-done draft has nowhere to go.
  const overtaken = id in useRoundDrafts() && !queued && Boolean(task?.run);
  useEffect(() => {
    if (overtaken) keeping(() => dropDraft(id));
  }, [overtaken, id]);

  if (task && !task.run && (own || fetched?.offered)) return <WalkingScreen task={task} />;
  return (
    <Screen
      testID="round-screen"
      title={t('inspections:round.title')}
      width="form"
      onRefresh={query.refetch}
    >
      {queued ? <QueueNotice queued={queued} /> : null}
      {task ? (
        <RoundRecord task={task} queued={Boolean(queued)} />
      ) : (
        <QueryView query={query}>{() => null}</QueryView>
      )}
    </Screen>
  );
}
