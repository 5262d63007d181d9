import { hazardApi } from '@safety/domain/hazards/api';
import type { HazardMove } from '@safety/domain/hazards/moves';
import type { HazardDetail } from '@safety/domain/hazards/views';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/errors';
import { SendingFooter } from '@/components/common/sending-footer';
import type { ButtonVariant } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { toast } from '@/components/ui/toast';
import { useApi } from '@/hooks/use-api';
import type { ZodForm } from '@/hooks/use-zod-form';

/** `start` has no sheet: it happens when the assignee opens the hazard. */
export type SheetMove = Exclude<HazardMove, 'start'>;

/** What the sheet of every move is given. */
export interface MoveProps {
  hazard: HazardDetail;
  onClose: () => void;
}

interface MoveSheetProps<In extends FieldValues, Out> extends MoveProps {
  move: SheetMove;
  form: ZodForm<In, Out>;
  /** Resolves to `'queued'` when the move is waiting in the Outbox. */
  send: (request: { params: { id: string }; body: Out & { version: number } }) => Promise<unknown>;
  submitLabel?: string;
  variant?: ButtonVariant;
  progress?: number;
  /** It opened with a kept draft, which closing would give up. */
  restored?: boolean;
  children: ReactNode;
}

const isOvertaken = (error: unknown): boolean =>
  error instanceof ApiError && (error.status === 403 || error.status === 409);

/**
 * A decision applies to the hazard as it was when its sheet opened, whatever has loaded since.
 * Only after being told that someone else acted can the person decide again on the newer one.
 */
export function MoveSheet<In extends FieldValues, Out>(props: MoveSheetProps<In, Out>): ReactNode {
  const { move, hazard, form, send, onClose, submitLabel, restored, children, ...footer } = props;
  const { t } = useTranslation();
  const params = { id: hazard.id };
  const { refetch } = useApi(hazardApi.get, { params, enabled: false });
  const [version, setVersion] = useState(hazard.version);
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const title = t(`hazards:move.${move}.action`);

  async function decide(values: Out): Promise<void> {
    try {
      if ((await send({ params, body: { ...values, version } })) === 'queued') {
        toast.info(t('outbox:queued'));
        return onClose();
      }
    } catch (error) {
      if (isOvertaken(error)) setVersion((await refetch()).data?.version ?? version);
      throw error;
    }
    // Refetch before closing, so that the button that was just used does not show again.
    await refetch({ cancelRefetch: false });
    toast.success(t(`hazards:move.${move}.done`));
    onClose();
  }

  return (
    <Sheet
      open
      testID={`${move}-sheet`}
      title={title}
      dirty={isDirty || isSubmitting || restored}
      onClose={onClose}
      footer={
        <SendingFooter
          {...footer}
          form={form}
          submitLabel={submitLabel ?? title}
          onSubmit={form.submit(decide)}
        />
      }
    >
      {children}
    </Sheet>
  );
}
