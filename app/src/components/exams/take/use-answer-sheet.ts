import { SECOND } from '@safety/domain/common/time';
import { type ExamAttempt, type GivenAnswers, sittingApi } from '@safety/domain/exams/api';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { call } from '@/api/client';
import { isTransient, messageOf } from '@/api/errors';
import { toast } from '@/components/ui/toast';
import { serverNow } from '@/lib/time/clock';
import { refreshAfterWrite } from '@/stores/refresh-after-write';

type ByIndex = Record<number, number[]>;

interface AnswerSheet {
  answers: number[][];
  /** All that was answered on this screen, to be handed in whether or not it has been saved. */
  given: GivenAnswers;
  give: (index: number, choices: number[]) => void;
  saving: boolean;
  /** The server is not answering, and the saves are being tried again. */
  stalled: boolean;
}

function overlaid(answers: number[][], changes: ByIndex): number[][] {
  return answers.map((choices, index) => changes[index] ?? choices);
}

/** Shows an answer at once, and sends answers in order until each is saved or time is up. */
export function useAnswerSheet({ id, answers, expiresAt }: ExamAttempt): AnswerSheet {
  const queryClient = useQueryClient();
  const [local, setLocal] = useState<ByIndex>({});
  const [stalled, setStalled] = useState(false);
  const save = useMutation({
    scope: { id },
    // At the default of 0, react-query would try to collect a queued save in a busy loop.
    gcTime: SECOND,
    mutationFn: (answer: GivenAnswers[number]) =>
      call(sittingApi.answer, { params: { id }, body: { answers: [answer] } }),
    retryDelay: SECOND,
    retry: (_failures, error) => {
      setStalled(isTransient(error));
      return isTransient(error) && serverNow() < Date.parse(expiresAt);
    },
    onSuccess: (_nothing, { index, choices }) => {
      setStalled(false);
      // The stored copy is what a reload shows first.
      queryClient.setQueriesData<ExamAttempt>(
        { predicate: ({ queryKey }) => queryKey[1] === sittingApi.get.path },
        (kept) =>
          kept?.id === id && kept.submittedAt === null
            ? { ...kept, answers: overlaid(kept.answers, { [index]: choices }) }
            : undefined,
      );
    },
    onError: (error) => {
      if (isTransient(error)) return;
      toast.error(messageOf(error));
      refreshAfterWrite();
    },
  });
  return {
    answers: overlaid(answers, local),
    given: Object.entries(local).map(([index, choices]) => ({ index: Number(index), choices })),
    give(index, choices) {
      setLocal((earlier) => ({ ...earlier, [index]: choices }));
      save.mutate({ index, choices });
    },
    saving: save.isPending || save.isError,
    stalled,
  };
}
