import { taskApi } from '@safety/domain/inspections/api';
import type { Task } from '@safety/domain/inspections/views';
import { useMemo } from 'react';
import { create } from 'zustand';

import { call } from '@/api/client';
import { messageOf } from '@/api/errors';
import { useMe } from '@/hooks/use-membership';
import { serverNow } from '@/lib/clock';
import { queryClient } from '@/stores/query-cache';
import { dropDraft, restoreDraft, type RoundDraft } from '@/stores/round-drafts';

import { asDone, type FinishedRound, runOf } from './finished-round';

export interface QueuedRun {
  task: Task;
  /** Why the server would not take it. */
  refusal: string | null;
  /** Takes it back as a draft, to be corrected. */
  reopen: () => void;
}

const useSending = create<{ runs: { finished: FinishedRound; refusal: string | null }[] }>(() => ({
  runs: [],
}));

function note(finished: FinishedRound, state: { refusal: string | null } | null): void {
  useSending.setState(({ runs }) => ({
    runs: [
      ...runs.filter((run) => run.finished !== finished),
      ...(state ? [{ finished, ...state }] : []),
    ],
  }));
}

export function queueRun(draft: RoundDraft): void {
  const finished = { ...draft, finishedAt: serverNow(), deviceTime: Date.now() };
  note(finished, { refusal: null });
  call(taskApi.run, { params: { id: draft.task.id }, body: runOf(finished) }).then(
    async () => {
      await queryClient.invalidateQueries();
      dropDraft(draft.task.id);
      note(finished, null);
    },
    (error: unknown) => note(finished, { refusal: messageOf(error) }),
  );
}

/** The runs that the server does not have yet, by their round's id. */
export function useQueuedRuns(): ReadonlyMap<string, QueuedRun> {
  const me = useMe();
  const { runs } = useSending();
  return useMemo(
    () =>
      new Map(
        runs.map(({ finished, refusal }) => {
          const reopen = (): void => {
            restoreDraft(finished);
            note(finished, null);
          };
          return [finished.task.id, { task: asDone(finished, me), refusal, reopen }];
        }),
      ),
    [runs, me],
  );
}
