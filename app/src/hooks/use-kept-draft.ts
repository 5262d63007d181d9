import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { Capture } from '@/lib/evidence/capture';
import { discardCaptures } from '@/services/capture.service';
import type { DraftHandover } from '@/services/outbox.service';
import { currentScope } from '@/stores/outbox';
import type { DraftSlot } from '@/stores/report-drafts';

interface KeptDraft extends DraftHandover {
  /** The last change could not be written. */
  notKept: boolean;
}

interface WithFiles {
  media: Capture[];
  after?: Capture[];
}

const filesIn = ({ media, after = [] }: WithFiles): Capture[] => [...media, ...after];

/**
 * Saves the form's draft at each change, so that it survives a restart. Leaving the form discards
 * the draft and any of its files that the Outbox does not hold. A sign-out keeps both.
 */
export function useKeptDraft<Values extends WithFiles>(
  { getValues, watch }: Pick<UseFormReturn<Values>, 'getValues' | 'watch'>,
  slot: DraftSlot<Values> | null,
  hasText: (values: Values) => boolean,
): KeptDraft {
  const [scope] = useState(currentScope);
  const [notKept, setNotKept] = useState(false);
  const handedOver = useRef(false);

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
    const values = getValues();
    if (filesIn(values).length > 0 || hasText(values)) keep();
    else slot?.clear();
  });
  const onLeave = useEffectEvent(() => {
    if (currentScope() !== scope) return;
    slot?.clear();
    discardCaptures(filesIn(getValues()));
  });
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
