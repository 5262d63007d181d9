import { accountApi } from '@safety/domain/accounts/api';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { call } from '@/api/client';
import { hasCode } from '@/api/errors';
import { confirmSignOut } from '@/components/outbox/sign-out';
import { Button } from '@/components/ui/button';
import { useZodForm } from '@/hooks/use-zod-form';
import { beginSession, useSession } from '@/stores/session';

import { CodeField } from './code-field';
import { Entrance, Failure, goHome } from './entrance';
import { JoinAnother } from './join-another';
import { NewPasswordField } from './new-password-field';
import { ServerButton } from './server-button';

export function JoinScreen(): ReactNode {
  const { t } = useTranslation();
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  const { me, server } = useSession();
  const form = useZodForm(accountApi.redeemInvite.body, {
    banner: true,
    defaultValues: { code, password: '' },
  });
  const { isSubmitting } = form.formState;
  const redeem = form.submit(async (body) => {
    try {
      await beginSession(await call(accountApi.redeemInvite, { body }));
      goHome();
    } catch (error) {
      if (!hasCode(error, 'sign_in_to_join')) throw error;
      router.replace({ pathname: '/sign-in', params: { code: body.code } });
    }
  });

  if (me && !isSubmitting) {
    return (
      <Entrance
        testID="join-screen"
        title={t('accounts:join.another')}
        subtitle={t('accounts:join.signedInAs', { name: me.name })}
      >
        <JoinAnother code={code} />
        <Button
          testID="sign-out"
          variant="outline"
          label={t('accounts:signOut')}
          onPress={confirmSignOut}
        />
        <Button variant="ghost" label={t('navigation:home')} onPress={goHome} />
      </Entrance>
    );
  }
  return (
    <Entrance
      testID="join-screen"
      title={t('accounts:join.title')}
      subtitle={t('accounts:join.subtitle')}
    >
      <CodeField
        control={form.control}
        name="code"
        label={t('accounts:join.code')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField control={form.control} name="password" onSubmit={redeem} />
      <Failure message={form.failure} />
      <Button
        testID="join-submit"
        label={t('accounts:join.submit')}
        loading={isSubmitting}
        disabled={!server}
        onPress={redeem}
      />
      <Button
        variant="outline"
        label={t('accounts:backToSignIn')}
        onPress={() => router.replace('/sign-in')}
      />
      <ServerButton />
    </Entrance>
  );
}
