import { authenticatorApi } from '@safety/domain/accounts/security-api';
import { localPhone } from '@safety/domain/organisations/people-words';
import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, Section } from '@/components/ui/section';
import { useApi } from '@/hooks/use-api';
import { useMembership } from '@/hooks/use-membership';

import { NewLoginSheet } from './new-login-sheet';
import { PasswordSheet } from './password-sheet';
import { TwoStepOffSheet, TwoStepOnSheet } from './two-step-sheets';

export function SecuritySection(): ReactNode {
  const { t } = useTranslation();
  const twoStep = useApi(authenticatorApi.status).data;
  const [sheet, setSheet] = useState<'login' | 'password' | 'turnOn' | 'turnOff' | null>(null);
  const login = localPhone(useMembership().newLogin);
  const close = (): void => setSheet(null);

  return (
    <>
      <Section title={t('settings:security')}>
        {login ? (
          <Row
            testID="new-login"
            icon={Smartphone}
            label={t('settings:login.title', { login })}
            onPress={() => setSheet('login')}
          />
        ) : null}
        <Row
          testID="change-password"
          icon={KeyRound}
          label={t('settings:password.title')}
          onPress={() => setSheet('password')}
        />
        <Row
          testID="two-step"
          icon={ShieldCheck}
          label={t('settings:twoStep.title')}
          value={twoStep ? t(twoStep.on ? 'settings:twoStep.on' : 'settings:twoStep.off') : null}
          onPress={twoStep ? () => setSheet(twoStep.on ? 'turnOff' : 'turnOn') : undefined}
        />
        <Row
          testID="sign-ins"
          icon={MonitorSmartphone}
          label={t('settings:signIns.title')}
          onPress={() => router.push('/settings/sign-ins')}
        />
      </Section>
      {sheet === 'login' ? <NewLoginSheet login={login} onClose={close} /> : null}
      {sheet === 'password' ? <PasswordSheet onClose={close} /> : null}
      {sheet === 'turnOn' ? <TwoStepOnSheet onClose={close} /> : null}
      {sheet === 'turnOff' ? <TwoStepOffSheet onClose={close} /> : null}
    </>
  );
}
