import { accountApi } from '@safety/domain/accounts/api';
import { organisationApi } from '@safety/domain/organisations/api';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { call } from '@/api/client';
import { hasCode, messageOf } from '@/api/errors';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { toast } from '@/components/ui/toast';
import { useApi } from '@/hooks/use-api';
import { useZodForm } from '@/hooks/use-zod-form';
import { beginSession, joinOrganisation, useSession } from '@/stores/session';

import { AuthenticatorCodeField } from './authenticator-code-field';
import { Entrance, Failure } from './entrance';
import { ServerButton } from './server-button';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  // An invite code to redeem once the person has signed in.
  const { code: inviteCode } = useLocalSearchParams<{ code?: string }>();
  const { status, expired, server } = useSession();
  const setup = useApi(organisationApi.setupStatus, { enabled: server !== '' });
  const form = useZodForm(accountApi.signIn.body, {
    banner: true,
    defaultValues: { login: '', password: '', code: '' },
  });
  const { isSubmitting } = form.formState;
  // On a shared phone, the next login typed may have no second step.
  const [twoStepLogin, setTwoStepLogin] = useState<string | null>(null);
  const needsCode = useWatch({ control: form.control, name: 'login' }).trim() === twoStepLogin;
  const signIn = form.submit(async ({ code, ...credentials }) => {
    const body = needsCode ? { ...credentials, code } : credentials;
    try {
      await beginSession(await call(accountApi.signIn, { body }));
    } catch (error) {
      if (needsCode || !hasCode(error, 'authenticator_needed')) throw error;
      return setTwoStepLogin(body.login);
    }
    if (!inviteCode) return;
    await joinOrganisation(inviteCode).catch((error) => toast.error(messageOf(error)));
  });

  if (status === 'signed-in' && !isSubmitting) return <Redirect href="/" />;
  return (
    <Entrance
      testID="sign-in-screen"
      title={t('common:appName')}
      subtitle={t('accounts:signIn.subtitle')}
    >
      {setup.data?.needed ? (
        <Banner tone="warning" message={t('accounts:signIn.setupNeeded')} />
      ) : null}
      {expired ? <Banner tone="warning" message={t('accounts:signIn.expired')} /> : null}
      {inviteCode ? <Banner message={t('accounts:signIn.toJoin', { code: inviteCode })} /> : null}
      <TextField
        testID="sign-in-login"
        control={form.control}
        name="login"
        kind="email"
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        label={t('accounts:signIn.login')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        testID="sign-in-password"
        control={form.control}
        name="password"
        kind="password"
        autoComplete="current-password"
        enterKeyHint="go"
        label={t('accounts:password')}
        hint={t('accounts:signIn.forgot')}
        onSubmitEditing={signIn}
      />
      {needsCode ? (
        <AuthenticatorCodeField
          autoFocus
          control={form.control}
          name="code"
          hint={t('accounts:authenticator.hint')}
          onSubmitEditing={signIn}
        />
      ) : null}
      <Failure message={form.failure} />
      <Button
        testID="sign-in-submit"
        label={t('accounts:signIn.submit')}
        loading={isSubmitting}
        disabled={!server}
        onPress={signIn}
      />
      <Button
        testID="use-code"
        variant="outline"
        label={t('accounts:signIn.useCode')}
        onPress={() => router.replace('/join')}
      />
      <ServerButton />
    </Entrance>
  );
}
