import { accountApi } from '@safety/domain/accounts/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useZodForm } from '@/hooks/use-zod-form';
import { joinOrganisation } from '@/stores/session';

import { CodeField } from './code-field';
import { Failure, goHome } from './entrance';

/** Adds a membership to the account that is signed in, and enters that organisation. */
export function JoinAnother({ code = '' }: { code?: string }): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(accountApi.join.body, { banner: true, defaultValues: { code } });
  const join = form.submit(async (values) => {
    await joinOrganisation(values.code);
    goHome();
  });
  return (
    <>
      <CodeField
        control={form.control}
        name="code"
        label={t('accounts:join.inviteCode')}
        onSubmitEditing={join}
      />
      <Failure message={form.failure} />
      <Button
        testID="join-confirm"
        label={t('accounts:join.confirm')}
        loading={form.formState.isSubmitting}
        onPress={join}
      />
    </>
  );
}
