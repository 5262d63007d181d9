import { requiredText, text } from '@safety/domain/common/fields';
import { MAX_NOTE_LENGTH } from '@safety/domain/inspections/proof';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SendingFooter } from '@/components/common/sending-footer';
import { signature, SignatureField } from '@/components/evidence/signature-field';
import { Banner } from '@/components/ui/banner';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useMembership } from '@/hooks/use-membership';
import { useZodForm } from '@/hooks/use-zod-form';
import type { Capture } from '@/lib/evidence/capture';
import type { Stroke } from '@/lib/evidence/signature';
import { captureSignature } from '@/services/capture.service';
import type { RoundDraft } from '@/stores/round-drafts';

/** What goes with a run beside its marks. */
export interface GivenProof {
  signature?: Capture;
  noScanReason?: string;
}

export function proofOwed({ task, scannedAt }: RoundDraft): { scan: boolean; signature: boolean } {
  // A draft from an earlier release has no such field.
  const { requires = [] } = task;
  return {
    scan: requires.includes('scan') && !scannedAt,
    signature: requires.includes('signature'),
  };
}

interface FinishSheetProps {
  draft: RoundDraft;
  onFinish: (given: GivenProof) => void;
  onClose: () => void;
}

/** Needs no network: the signature goes through the Outbox with the run. */
export function FinishSheet({ draft, onFinish, onClose }: FinishSheetProps): ReactNode {
  const { t } = useTranslation();
  const { name } = useMembership();
  const owed = proofOwed(draft);
  const schema = z.object({
    noScanReason: (owed.scan ? requiredText : text)(MAX_NOTE_LENGTH),
    strokes: owed.signature ? signature : z.custom<Stroke[]>(),
  });
  const form = useZodForm(schema, {
    banner: true,
    defaultValues: { noScanReason: '', strokes: [] },
  });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const title = t('proof:finish.title');
  const submit = form.submit(async ({ noScanReason, strokes }) => {
    onFinish({
      noScanReason: noScanReason || undefined,
      signature: owed.signature ? await captureSignature(strokes) : undefined,
    });
    onClose();
  });
  return (
    <Sheet
      open
      testID="finish-sheet"
      {...{ title, onClose }}
      dirty={isDirty}
      footer={<SendingFooter form={form} submitLabel={title} onSubmit={submit} />}
    >
      {owed.scan ? (
        <>
          <Banner tone="warning" message={t('proof:finish.unscanned')} />
          <TextField control={control} name="noScanReason" label={t('proof:finish.reason')} />
        </>
      ) : null}
      {owed.signature ? (
        <SignatureField
          control={control}
          name="strokes"
          label={t('evidence:signature.label', { name })}
        />
      ) : null}
    </Sheet>
  );
}
