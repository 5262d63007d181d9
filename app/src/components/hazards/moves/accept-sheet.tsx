import { hazardApi } from '@safety/domain/hazards/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { signature, SignatureField } from '@/components/evidence/signature-field';
import { useSignatureKey } from '@/components/evidence/use-signature-key';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useApiMutation } from '@/hooks/use-api';
import { useMembership } from '@/hooks/use-membership';
import { useZodForm } from '@/hooks/use-zod-form';

import { type MoveProps, MoveSheet } from './move-sheet';

const acceptance = hazardApi.accept.body.pick({ opinion: true }).extend({ strokes: signature });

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
