import type { Task } from '@safety/domain/inspections/views';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { confirm } from '@/components/ui/confirm';
import { toast } from '@/components/ui/toast';
import { serverNow } from '@/lib/time/clock';
import { discard } from '@/services/outbox.service';
import {
  beginRound,
  dropDraft,
  type LinkedHazard,
  markHazard,
  recordScan,
  type RoundDraft,
  useRoundDrafts,
} from '@/stores/round-drafts';

import { type QueuedRun, queueRun, useQueuedRuns } from '../queued-runs';
import { tryToSave } from '../try-to-save';

interface Walk {
  /** Undefined until the first mark or scan. */
  draft: RoundDraft | undefined;
  /** An earlier submission that the server would not take. */
  refused: QueuedRun | undefined;
  markOk: (point: number) => Promise<void>;
  link: (point: number, hazard: LinkedHazard) => void;
  /** The report screen marks the point once the report is safe. */
  report: (point: number) => void;
  scanned: (areaId: string) => void;
  submit: () => void;
  discard: () => Promise<void>;
}

export function useWalk(task: Task): Walk {
  const { t } = useTranslation();
  const draft = useRoundDrafts()[task.id];
  const refused = useQueuedRuns().get(task.id);
  const [openedAt] = useState(serverNow);

  function mark(point: number, hazard: LinkedHazard | null): void {
    tryToSave(() => {
      beginRound(task, openedAt);
      markHazard(task.id, point, hazard);
    });
  }

  const ask = (about: 'unlink' | 'discard'): Promise<boolean> =>
    confirm({
      title: t(`inspections:${about}.title`),
      message: t(`inspections:${about}.message`),
      confirmLabel: t(`inspections:${about}.confirm`),
      danger: about === 'discard',
    });

  return {
    draft,
    refused,
    link: mark,
    async markOk(point) {
      const before = draft?.marks[point];
      if (!before || (before.hazard && (await ask('unlink')))) mark(point, null);
    },
    report(point) {
      const { id, areaId, area, title, checkPoints } = draft?.task ?? task;
      const description = t('inspections:round.foundAt', { title, point: checkPoints[point] });
      const place = areaId ? { areaId } : { area };
      tryToSave(() => {
        beginRound(task, openedAt);
        router.push({ pathname: '/report', params: { taskId: id, point, description, ...place } });
      });
    },
    scanned(areaId) {
      if (areaId === task.areaId) tryToSave(() => recordScan(task));
      else toast.error(t('inspections:scan.elsewhere', { area: task.area }));
    },
    submit() {
      if (draft) tryToSave(() => queueRun(draft, refused?.id));
    },
    async discard() {
      if (!(await ask('discard'))) return;
      if (refused) discard(refused.id);
      tryToSave(() => dropDraft(task.id));
    },
  };
}
