import type { Check } from '@safety/domain/checklists/checks';
import type { Task } from '@safety/domain/inspections/views';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { reportPrefill } from '@/components/checklists/walk/draft-marks';
import { confirm } from '@/components/ui/confirm';
import { serverNow } from '@/lib/time/clock';
import { discard } from '@/services/outbox.service';
import { beginRound, type DraftMark, draftOf, dropDraft, markCheck } from '@/stores/round-drafts';

import type { GivenProof } from '../proof/finish-sheet';
import { type QueuedRun, queueRun, useQueuedRuns } from '../queued-runs';
import { tryToSave } from '../try-to-save';
import { type BegunRound, useBegunRound } from './use-checks';

interface Walk {
  draft: BegunRound;
  /** An earlier submission that the server would not take. */
  refused: QueuedRun | undefined;
  mark: (check: Check, mark: DraftMark | undefined) => void;
  /** The report screen marks the check once the report is safe. */
  report: (check: Check, mark: DraftMark | undefined) => void;
  submit: (proof?: GivenProof) => void;
  discard: () => Promise<void>;
}

export function useWalk(task: Task): Walk {
  const { t } = useTranslation();
  const draft = useBegunRound(task);
  const refused = useQueuedRuns().get(task.id);
  const [openedAt] = useState(serverNow);

  return {
    draft,
    refused,
    mark({ key }, mark) {
      tryToSave(() => {
        beginRound(task, openedAt);
        markCheck(task.id, key, mark);
      });
    },
    report(check, mark) {
      const { id, areaId, area, title } = draft?.task ?? task;
      const params = {
        taskId: id,
        point: check.index,
        ...(check.item ? { equipmentId: check.item.id } : null),
        ...(areaId ? { areaId } : { area }),
        ...reportPrefill(check, mark, title),
      };
      tryToSave(() => {
        beginRound(task, openedAt);
        router.push({ pathname: '/report', params });
      });
    },
    submit(proof) {
      const whole = draftOf(task.id);
      if (whole) tryToSave(() => queueRun(whole, refused, proof));
    },
    async discard() {
      const agreed = await confirm({
        title: t('inspections:discard.title'),
        message: t('inspections:discard.message'),
        confirmLabel: t('inspections:discard.confirm'),
        danger: true,
      });
      if (!agreed) return;
      if (refused) discard(refused.id);
      tryToSave(() => dropDraft(task.id));
    },
  };
}
