import { accountApi } from '@safety/domain/accounts/api';
import { organisationApi } from '@safety/domain/organisations/api';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { call } from '@/api/client';
import { messageOf } from '@/api/errors';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { toast } from '@/components/ui/toast';
import { useApi } from '@/hooks/use-api';
import { useZodForm } from '@/hooks/use-zod-form';
import { beginSession, joinOrganisation, useSession } from '@/stores/session';

import { Entrance, Failure } from './entrance';
import { ServerButton } from './server-button';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  // An invite code that waits for its owner to sign in.
  const { code } = useLocalSearchParams<{ code?: string }>();
  const { status, expired, server } = useSession();
  const setup = useApi(organisationApi.setupStatus, { enabled: server !== '' });
  const form = useZodForm(accountApi.signIn.body, {
    banner: true,
    defaultValues: { login: '', password: '' },
  });
  const { isSubmitting } = form.formState;
  const signIn = form.submit(async (body) => {
    await beginSession(await call(accountApi.signIn, { body }));
    if (code) await joinOrganisation(code).catch((error) => toast.error(messageOf(error)));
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
      {code ? <Banner message={t('accounts:signIn.toJoin', { code })} /> : null}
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
