import { hazardApi } from '@safety/domain/hazards/api';
import type { ReactNode } from 'react';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { signature, SignatureField } from '@/components/evidence/signature-field';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useApiMutation } from '@/hooks/use-api';
import { useMembership } from '@/hooks/use-membership';
import { useZodForm } from '@/hooks/use-zod-form';
import type { Stroke } from '@/lib/evidence/signature';
import { pathOf } from '@/lib/evidence/signature';
import { captureSignature, discardCaptures, uploadCapture } from '@/services/capture.service';

import { type MoveProps, MoveSheet } from './move-sheet';

const acceptance = hazardApi.accept.body.pick({ opinion: true }).extend({ strokes: signature });

/** Uploads a drawing only once, so that a retry is the same request as the first try. */
function useSignatureKey(): (strokes: Stroke[]) => Promise<string> {
  const uploaded = useRef<{ path: string; key: string }>(undefined);
  return async (strokes) => {
    const path = pathOf(strokes);
    if (uploaded.current?.path !== path) {
      const capture = await captureSignature(strokes);
      const key = await uploadCapture(capture).finally(() => discardCaptures([capture]));
      uploaded.current = { path, key };
    }
    return uploaded.current.key;
  };
}

export function AcceptSheet(props: MoveProps): ReactNode {
  const { t } = useTranslation();
  const { name } = useMembership();
  const { number, rectifications } = props.hazard;
  const form = useZodForm(acceptance, {
    banner: true,
    defaultValues: { strokes: [], opinion: '' },
  });
  const keyOf = useSignatureKey();
  const { mutateAsync } = useApiMutation(hazardApi.accept);
  return (
    <MoveSheet
      {...props}
      move="accept"
      variant="positive"
      form={form}
      submitLabel={t('hazards:move.accept.submit')}
      send={async ({ params, body: { strokes, ...body } }) =>
        mutateAsync({ params, body: { ...body, signatureKey: await keyOf(strokes) } })
      }
    >
      <Text variant="secondary">
        {t('hazards:move.accept.statement', { number, name: rectifications.at(-1)?.byName })}
      </Text>
      <SignatureField
        control={form.control}
        name="strokes"
        label={t('evidence:signature.label', { name })}
      />
      <TextField
        optional
        control={form.control}
        name="opinion"
        label={t('hazards:move.accept.opinion')}
      />
    </MoveSheet>
  );
}
