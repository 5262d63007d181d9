import { taskApi } from '@safety/domain/inspections/api';
import { roundName } from '@safety/domain/inspections/model';
import type { Agenda, Task } from '@safety/domain/inspections/views';
import { useEffect, useMemo } from 'react';

import { useMe } from '@/hooks/use-membership';
import { useQueued } from '@/hooks/use-queued';
import { isRefused } from '@/lib/outbox/item';
import { newId } from '@/lib/runtime/ids';
import { enqueue } from '@/services/outbox.service';
import { answerListeners } from '@/services/outbox/sender';
import { currentScope } from '@/stores/outbox';
import { queryClient } from '@/stores/query-cache';
import { dropDraft, type RoundDraft, useRoundDrafts } from '@/stores/round-drafts';

import { asDone, type Finish, runOf } from './draft-run';
import type { GivenProof } from './proof/finish-sheet';
import { tryToSave } from './try-to-save';

export interface QueuedRun {
  /** Of its Outbox item. */
  id: string;
  /** The round as done, unless the server has refused it. */
  task: Task | null;
  refusal: string | null;
  /** Set where the walk was whole and only a hazard's report was lost, so a correction keeps it. */
  finish?: Finish;
}

/** The draft stays until the run has arrived, so a refused one is corrected under the same id. */
export function queueRun(draft: RoundDraft, refused?: QueuedRun, proof: GivenProof = {}): void {
  const { signature, noScanReason } = proof;
  const { task } = draft;
  const id = refused?.id ?? newId();
  const { body, media } = runOf(draft, id, refused?.finish);
  const screen = `/tasks/${task.id}`;
  enqueue(taskApi.run, {
    id,
    kind: 'task_run',
    kindName: { zh: '巡检记录', en: 'Inspection round' },
    title: roundName(task),
    params: { id: task.id },
    body: { ...body, noScanReason, signed: signature && true },
    media: signature ? [...media, signature] : media,
    refersTo: body.marks.flatMap(({ hazardId }) => hazardId ?? []),
    correctAt: screen,
    showAt: screen,
  });
}

/** Caches the answer, so that the round is not offered again if the network drops now. */
function noteArrival(scope: string, done: Task): void {
  if (scope !== currentScope()) return;
  queryClient.setQueriesData<Agenda>(
    { queryKey: [scope, taskApi.agenda.path] },
    (agenda) =>
      agenda && { ...agenda, items: [...agenda.items.filter(({ id }) => id !== done.id), done] },
  );
  tryToSave(() => dropDraft(done.id));
}

/** The runs that the server does not have yet, by their round's id. */
export function useQueuedRuns(): ReadonlyMap<string, QueuedRun> {
  const me = useMe();
  const items = useQueued(taskApi.run);
  const drafts = useRoundDrafts((all) => items.map(({ payload }) => all[payload.params.id ?? '']));

  useEffect(() => {
    const scope = currentScope();
    for (const { id } of items) {
      answerListeners.set(id, (answer) => {
        answerListeners.delete(id);
        noteArrival(scope, answer as Task);
      });
    }
  }, [items]);

  return useMemo(() => {
    const runs = items.map((item, at): [string, QueuedRun] => {
      const {
        params: { id: taskId = '' },
        body,
      } = item.payload;
      const draft = drafts[at];
      const refusal = isRefused(item) ? (item.failure?.message ?? '') : null;
      const task = draft && refusal === null ? asDone(draft, body, me) : null;
      const { finishedAt, deviceTime } = body;
      const finish =
        item.failure?.code === 'hazard_missing' ? { finishedAt, deviceTime } : undefined;
      return [taskId, { id: item.id, task, refusal, finish }];
    });
    return new Map(runs);
  }, [items, drafts, me]);
}
