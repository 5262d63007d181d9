import { AGENCY_ROLES } from '@safety/domain/accounts/roles';
import { agencyApi } from '@safety/domain/organisations/agency-api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack, Screen } from '@/components/common/screen';
import { SendingFooter } from '@/components/common/sending-footer';
import { useLeaveGuard } from '@/components/common/use-leave-guard';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ChoiceField } from '@/components/ui/choices';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useApiMutation } from '@/hooks/use-api';
import { useZodForm } from '@/hooks/use-zod-form';

import { IssuedCode } from './issued-code';
import { LastDayField } from './last-day-field';
import { useRoleOptions } from './use-role-options';

export function AgencyScreen(): ReactNode {
  const { t } = useTranslation();
  const roles = useRoleOptions(AGENCY_ROLES);
  const { data: invited, mutateAsync } = useApiMutation(agencyApi.invite);
  const form = useZodForm(agencyApi.invite.body, {
    banner: true,
    defaultValues: { login: '', roles: ['safety_officer'], lastDay: '' },
    refusedAs: { phone: 'login' },
  });
  const { control } = form;
  useLeaveGuard(form.formState.isDirty && !invited);
  const footer = invited ? (
    <Button testID="code-done" label={t('common:done')} onPress={goBack} />
  ) : (
    <SendingFooter
      form={form}
      submitLabel={t('admin:people.invite')}
      onSubmit={form.submit((body) => mutateAsync({ body }))}
    />
  );

  return (
    <Screen title={t('admin:agency.title')} width="form" footer={footer}>
      {invited ? (
        <Card title={t('admin:code.invite', { name: invited.name })}>
          <Text>
            {t('admin:agency.term', { agency: invited.agencyName, lastDay: invited.lastDay })}
          </Text>
          <Banner message={t('admin:agency.redeem')} />
          <IssuedCode {...invited} />
        </Card>
      ) : (
        <>
          <Text variant="secondary">{t('admin:agency.intro')}</Text>
          <Card>
            <TextField
              control={control}
              name="login"
              kind="email"
              autoComplete="off"
              label={t('admin:agency.login')}
            />
            <ChoiceField
              multiple
              control={control}
              name="roles"
              label={t('admin:people.roles')}
              options={roles}
            />
            <LastDayField control={control} name="lastDay" />
          </Card>
        </>
      )}
    </Screen>
  );
}
