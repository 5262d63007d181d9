import { authenticatorApi, bothFactors } from '@safety/domain/accounts/security-api';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { AuthenticatorCodeField } from '@/components/accounts/authenticator-code-field';
import { FormSheet } from '@/components/common/form-sheet';
import { ErrorState, LoadingState } from '@/components/common/states';
import type { ButtonVariant } from '@/components/ui/button';
import { Copyable } from '@/components/ui/copyable';
import { QrCode } from '@/components/ui/qr-code';
import { Text } from '@/components/ui/text';
import { useApiMutation } from '@/hooks/use-api';
import { useZodForm } from '@/hooks/use-zod-form';

import { CurrentPasswordField } from './current-password-field';

interface BothFactorsSheetProps {
  title: string;
  done: string;
  save: (factors: z.output<typeof bothFactors>) => Promise<unknown>;
  onClose: () => void;
  variant?: ButtonVariant;
  children: ReactNode;
}

function BothFactorsSheet({ children, ...sheet }: BothFactorsSheetProps): ReactNode {
  const form = useZodForm(bothFactors, {
    banner: true,
    defaultValues: { currentPassword: '', code: '' },
  });
  return (
    <FormSheet {...sheet} testID="two-step-sheet" form={form}>
      {children}
      <CurrentPasswordField
        control={form.control}
        name="currentPassword"
        onSubmitEditing={() => form.setFocus('code')}
      />
      <AuthenticatorCodeField control={form.control} name="code" />
    </FormSheet>
  );
}

export function TwoStepOnSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { mutate: askForKey, data: offer, error } = useApiMutation(authenticatorApi.newKey);
  const turnOn = useApiMutation(authenticatorApi.turnOn);
  useEffect(() => askForKey({}), [askForKey]);
  const retry = (): void => askForKey({});
  const waiting = error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />;

  return (
    <BothFactorsSheet
      title={t('settings:twoStep.turnOn')}
      done={t('settings:twoStep.turnedOn')}
      save={(factors) => turnOn.mutateAsync({ body: { ...factors, key: offer?.key ?? '' } })}
      onClose={onClose}
    >
      <Text variant="secondary">{t('settings:twoStep.howTo')}</Text>
      {offer ? (
        <>
          <QrCode value={offer.uri} label={t('settings:twoStep.qrCode')} size={160} />
          <Copyable
            testID="authenticator-key"
            label={t('settings:twoStep.key')}
            hint={t('settings:twoStep.ifLost')}
            text={offer.key}
          />
        </>
      ) : (
        waiting
      )}
    </BothFactorsSheet>
  );
}

export function TwoStepOffSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const turnOff = useApiMutation(authenticatorApi.turnOff);
  return (
    <BothFactorsSheet
      variant="danger"
      title={t('settings:twoStep.turnOff')}
      done={t('settings:twoStep.turnedOff')}
      save={(body) => turnOff.mutateAsync({ body })}
      onClose={onClose}
    >
      <Text variant="secondary">{t('settings:twoStep.offNote')}</Text>
    </BothFactorsSheet>
  );
}
