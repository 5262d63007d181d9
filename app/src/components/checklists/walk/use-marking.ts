import type { Check } from '@safety/domain/checklists/checks';
import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { confirm } from '@/components/ui/confirm';
import { toast } from '@/components/ui/toast';
import { useMembership } from '@/hooks/use-membership';
import { cameraAccess } from '@/lib/evidence/camera';
import type { Capture } from '@/lib/evidence/capture';
import { serverNow } from '@/lib/time/clock';
import { discardCaptures } from '@/services/capture.service';
import { type DraftMark, draftOf, type LinkedHazard, withHazard } from '@/stores/round-drafts';

import { answerFails } from './draft-marks';

export interface MarkingOptions {
  /** The round whose draft holds the marks. */
  taskId: string;
  /** Undefined clears the mark. */
  onMark: (check: Check, mark: DraftMark | undefined) => void;
  /** Opens a report, which marks the check once it is safe. */
  onReport: (check: Check, mark: DraftMark | undefined) => void;
  onChart?: (check: Check) => void;
  /** Hazards that a check can be linked to, in place of a second report. */
  knownHazards: LinkedHazard[];
}

/** One item's fault is not offered for another item's check. */
export function hazardsFor({ item }: Check, known: LinkedHazard[]): LinkedHazard[] {
  return known.filter(({ equipmentId }) => !item || !equipmentId || equipmentId === item.id);
}

/** What a card can do. The object never changes, so marking one card redraws no other. */
export interface Marking {
  /** Any result but a hazard. */
  settle: (check: Check, result: 'ok' | 'not_applicable' | 'unchecked', reason?: string) => void;
  /** `final` says that the answer is whole, so one that fails can open its report. */
  answer: (check: Check, value: string, final: boolean) => void;
  hazard: (check: Check) => void;
  report: (check: Check) => void;
  link: (check: Check, hazard: LinkedHazard) => void;
  clear: (check: Check) => void;
  more: (check: Check) => void;
  chart: (check: Check) => void;
  openCamera: (check: Check) => void;
  addPhoto: (check: Check, photo: Capture) => void;
  removePhoto: (check: Check, photo: Capture) => void;
  close: () => void;
}

export interface Opened {
  what: 'link' | 'more' | 'camera';
  check: Check;
}

export function useMarking(options: MarkingOptions): { marking: Marking; opened: Opened | null } {
  const { t } = useTranslation();
  const { timeZone } = useMembership();
  const [opened, setOpened] = useState<Opened | null>(null);
  const latest = useRef(options);
  useLayoutEffect(() => {
    latest.current = options;
  });

  const marking = useMemo((): Marking => {
    const markOf = ({ key }: Check): DraftMark | undefined =>
      draftOf(latest.current.taskId)?.marks[key];
    const save: MarkingOptions['onMark'] = (check, mark) => latest.current.onMark(check, mark);
    const close = (): void => setOpened(null);

    function unlinking(check: Check, then: () => void): void {
      close();
      if (!markOf(check)?.hazard) return then();
      void confirm({
        title: t('checklists:unlink.title'),
        message: t('checklists:unlink.message'),
        confirmLabel: t('checklists:unlink.confirm'),
      }).then((agreed) => agreed && then());
    }

    function hazard(check: Check, mark = markOf(check)): void {
      const known = hazardsFor(check, latest.current.knownHazards);
      if (known.length > 0) return setOpened({ what: 'link', check });
      close();
      latest.current.onReport(check, mark);
    }

    async function openCamera(check: Check): Promise<void> {
      close();
      const obstacle = await cameraAccess.request();
      const inBrowser = obstacle === 'denied' && !cameraAccess.openSettings;
      if (obstacle) toast.error(t(`evidence:obstacle.${inBrowser ? 'deniedInBrowser' : obstacle}`));
      else setOpened({ what: 'camera', check });
    }

    function askForPhoto(check: Check, { photos }: DraftMark): void {
      if (check.point.photoRequired && !photos?.length) void openCamera(check);
    }

    return {
      close,
      hazard: (check) => hazard(check),
      openCamera: (check) => void openCamera(check),
      more: (check) => setOpened({ what: 'more', check }),
      chart: (check) => latest.current.onChart?.(check),
      settle: (check, result, reason) =>
        unlinking(check, () => {
          const was = markOf(check);
          const mark = { result, reason, photos: was?.photos, markedAt: serverNow() };
          if (was?.result !== result || was.reason !== reason) save(check, mark);
          if (result === 'ok') askForPhoto(check, mark);
        }),
      answer(check, value, final) {
        const was = markOf(check);
        const given = { hazard: was?.hazard, photos: was?.photos, value, markedAt: serverNow() };
        const fails = answerFails(check.point, given, timeZone);
        const passed = value.trim() ? 'ok' : undefined;
        const mark: DraftMark = { ...given, result: fails || given.hazard ? 'hazard' : passed };
        save(check, mark);
        if (!final || mark.hazard) return;
        if (fails) hazard(check, mark);
        else if (passed) askForPhoto(check, mark);
      },
      report(check) {
        close();
        latest.current.onReport(check, markOf(check));
      },
      link(check, linked) {
        close();
        save(check, withHazard(markOf(check), linked));
      },
      clear: (check) =>
        unlinking(check, () => {
          const photos = markOf(check)?.photos;
          save(check, photos?.length ? { photos, markedAt: serverNow() } : undefined);
        }),
      addPhoto(check, photo) {
        const was = markOf(check) ?? { markedAt: serverNow() };
        save(check, { ...was, photos: [...(was.photos ?? []), photo] });
      },
      removePhoto(check, photo) {
        const was = markOf(check);
        if (was) save(check, { ...was, photos: was.photos?.filter(({ id }) => id !== photo.id) });
        discardCaptures([photo]);
      },
    };
  }, [t, timeZone]);
  return { marking, opened };
}
