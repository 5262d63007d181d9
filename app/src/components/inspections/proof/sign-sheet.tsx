import { requiredText, text } from '@safety/domain/common/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet } from '@/components/common/form-sheet';
import { signature, SignatureField } from '@/components/evidence/signature-field';
import { useSignatureKey } from '@/components/evidence/use-signature-key';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useMembership } from '@/hooks/use-membership';
import { useZodForm } from '@/hooks/use-zod-form';

interface SignSheetProps {
  title: string;
  done: string;
  /** What is being signed. */
  statement?: string | null;
  /** Words of the signer's own, above the signature. */
  words?: { label: string; most: number; required: boolean };
  send: (signatureKey: string, words: string) => Promise<unknown>;
  onClose: () => void;
}

export function SignSheet({ statement, words, send, ...sheet }: SignSheetProps): ReactNode {
  const { t } = useTranslation();
  const { name } = useMembership();
  const keyOf = useSignatureKey();
  const typed = (words?.required ? requiredText : text)(words?.most ?? 0);
  const form = useZodForm(z.object({ words: typed, strokes: signature }), {
    banner: true,
    defaultValues: { words: '', strokes: [] },
  });
  const { control } = form;
  return (
    <FormSheet
      {...sheet}
      testID="sign-sheet"
      variant="positive"
      form={form}
      save={async (values) => send(await keyOf(values.strokes), values.words)}
    >
      {statement ? <Text variant="secondary">{statement}</Text> : null}
      {words ? (
        <TextField
          multiline
          optional={!words.required}
          control={control}
          name="words"
          label={words.label}
        />
      ) : null}
      <SignatureField
        control={control}
        name="strokes"
        label={t('evidence:signature.label', { name })}
      />
    </FormSheet>
  );
}
