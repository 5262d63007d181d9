import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useDraftFiles } from '@/hooks/use-draft-files';
import { currentScope } from '@/stores/outbox';
import type { DraftSlot } from '@/stores/report-drafts';

import type { ReportForm, ReportValues } from './report-form';

interface KeptDraft {
  /** The last change could not be written. */
  notKept: boolean;
  /** The Outbox holds the report now. */
  handOver: () => void;
  /** The server refused it at once, so it is a draft again. */
  takeBack: () => void;
}

/**
 * Writes each change to the slot, so the report outlives the app. Leaving the screen gives it up,
 * files and all, unless it was the sign-in that ended.
 */
export function useKeptDraft(form: ReportForm, slot: DraftSlot<ReportValues> | null): KeptDraft {
  const { getValues, watch } = form;
  const [scope] = useState(currentScope);
  const [notKept, setNotKept] = useState(false);
  const handedOver = useRef(false);

  const isGivenUp = (): boolean => currentScope() === scope;

  function keep(): void {
    if (handedOver.current) return;
    try {
      slot?.write(getValues());
      setNotKept(false);
    } catch {
      setNotKept(true);
    }
  }

  const onChange = useEffectEvent(() => {
    const { media, title, description, area } = getValues();
    if (media.length > 0 || title || description || area) keep();
    else slot?.clear();
  });
  const onLeave = useEffectEvent(() => {
    if (isGivenUp()) slot?.clear();
  });
  useDraftFiles(() => (isGivenUp() ? getValues('media') : []));
  useEffect(() => {
    const changes = watch((_values, { name }) => (name ? onChange() : undefined));
    return () => {
      changes.unsubscribe();
      onLeave();
    };
  }, [watch]);

  return {
    notKept,
    handOver() {
      handedOver.current = true;
      slot?.clear();
    },
    takeBack() {
      handedOver.current = false;
      keep();
    },
  };
}
