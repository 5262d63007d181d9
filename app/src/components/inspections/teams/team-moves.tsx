import { MAX_CONCLUSION_LENGTH, teamApi, type TeamInspection } from '@safety/domain/teams/api';
import Ban from 'lucide-react-native/icons/ban';
import Signature from 'lucide-react-native/icons/signature';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/common/form-sheet';
import { Button } from '@/components/ui/button';
import { Row, Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useApiMutation } from '@/hooks/use-api';
import { useZodForm } from '@/hooks/use-zod-form';

import { SignSheet } from '../proof/sign-sheet';

/** The leader's signature comes with the conclusion, and the members sign beneath it. */
export function SignTeamButton({ team }: { team: TeamInspection }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const conclude = useApiMutation(teamApi.conclude);
  const sign = useApiMutation(teamApi.sign);
  const params = { id: team.id };
  const concludes = team.moves.includes('conclude');
  const title = t(concludes ? 'proof:teams.conclude' : 'proof:teams.sign');
  const words = { label: t('proof:teams.conclusion'), most: MAX_CONCLUSION_LENGTH, required: true };
  return (
    <>
      <Button
        testID="sign-team"
        variant="positive"
        icon={Signature}
        label={title}
        onPress={() => setOpen(true)}
      />
      {open ? (
        <SignSheet
          title={title}
          done={t('proof:teams.signed')}
          statement={team.conclusion}
          words={concludes ? words : undefined}
          send={(signatureKey, conclusion) =>
            concludes
              ? conclude.mutateAsync({ params, body: { signatureKey, conclusion } })
              : sign.mutateAsync({ params, body: { signatureKey } })
          }
          onClose={() => setOpen(false)}
        />
      ) : null}
    </>
  );
}

function CancelSheet({ id, onClose }: { id: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { mutateAsync } = useApiMutation(teamApi.cancel);
  const form = useZodForm(teamApi.cancel.body, { banner: true, defaultValues: { reason: '' } });
  return (
    <FormSheet
      testID="cancel-team-sheet"
      variant="danger"
      title={t('proof:teams.cancel')}
      done={t('proof:teams.cancelled')}
      form={form}
      save={(body) => mutateAsync({ params: { id }, body })}
      onClose={onClose}
    >
      <Text variant="secondary">{t('proof:teams.cancelHint')}</Text>
      <TextField control={form.control} name="reason" label={t('proof:teams.cancelReason')} />
    </FormSheet>
  );
}

export function CancelTeam({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Section>
        <Row
          danger
          testID="cancel-team"
          icon={Ban}
          label={t('proof:teams.cancel')}
          onPress={() => setOpen(true)}
        />
      </Section>
      {open ? <CancelSheet id={id} onClose={() => setOpen(false)} /> : null}
    </>
  );
}
