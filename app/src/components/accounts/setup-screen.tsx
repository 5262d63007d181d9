import { organisationApi } from '@safety/domain/organisations/api';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { call } from '@/api/client';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ChoiceField } from '@/components/ui/choices';
import { TextField } from '@/components/ui/text-field';
import { useApi } from '@/hooks/use-api';
import { useZodForm } from '@/hooks/use-zod-form';
import { beginSession } from '@/stores/session';

import { Entrance, Failure } from './entrance';
import { NewPasswordField } from './new-password-field';
import { useTypeOptions } from './use-type-options';

const schema = organisationApi.setUp.body.omit({ token: true });

function SetupForm({ token }: { token: string }): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(schema, {
    banner: true,
    defaultValues: {
      name: '',
      type: 'enterprise',
      adminName: '',
      adminPhone: '',
      adminEmail: '',
      password: '',
    },
    // The server checks contacts under the names that they have on a person.
    refusedAs: { phone: 'adminPhone', email: 'adminEmail' },
  });
  const { control } = form;
  const setUp = form.submit(async (values) => {
    await beginSession(await call(organisationApi.setUp, { body: { ...values, token } }));
    router.replace('/admin', { withAnchor: true });
  });
  const types = useTypeOptions();

  return (
    <>
      <TextField control={control} name="name" label={t('accounts:setup.name')} />
      <ChoiceField
        inline
        control={control}
        name="type"
        label={t('accounts:setup.type')}
        options={types}
      />
      <TextField
        control={control}
        name="adminName"
        autoComplete="name"
        label={t('accounts:setup.adminName')}
      />
      <TextField
        control={control}
        name="adminPhone"
        kind="phone"
        autoComplete="tel"
        label={t('accounts:setup.adminPhone')}
        hint={t('accounts:setup.phoneHint')}
      />
      <TextField
        optional
        control={control}
        name="adminEmail"
        kind="email"
        autoComplete="email"
        label={t('accounts:setup.adminEmail')}
      />
      <NewPasswordField control={control} name="password" onSubmit={setUp} />
      <Failure message={form.failure} />
      <Button
        testID="setup-submit"
        label={t('accounts:setup.submit')}
        loading={form.formState.isSubmitting}
        onPress={setUp}
      />
    </>
  );
}

export function SetupScreen(): ReactNode {
  const { t } = useTranslation();
  const { token } = useLocalSearchParams<{ token?: string }>();
  const done = useApi(organisationApi.setupStatus).data?.needed === false;
  if (!token) return <Redirect href="/" />;
  return (
    <Entrance
      testID="setup-screen"
      title={t('accounts:setup.title')}
      subtitle={t('accounts:setup.subtitle')}
    >
      {done ? (
        <>
          <Banner message={t('accounts:setup.done')} />
          <Button label={t('accounts:signIn.submit')} onPress={() => router.replace('/')} />
        </>
      ) : (
        <SetupForm token={token} />
      )}
    </Entrance>
  );
}
