import { type AddressedCode, operatorApi } from '@safety/domain/organisations/operator-api';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTypeOptions } from '@/components/accounts/use-type-options';
import { FormSheet } from '@/components/common/form-sheet';
import { CurrentPasswordField } from '@/components/settings/current-password-field';
import { ChoiceField } from '@/components/ui/choices';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useApiMutation } from '@/hooks/use-api';
import { useZodForm } from '@/hooks/use-zod-form';

interface IssuingProps {
  onIssued: (code: AddressedCode) => void;
  onClose: () => void;
}

export function NewOrganisationSheet({ onIssued, onClose }: IssuingProps): ReactNode {
  const { t } = useTranslation();
  const types = useTypeOptions();
  const { mutateAsync } = useApiMutation(operatorApi.create);
  const form = useZodForm(operatorApi.create.body, {
    banner: true,
    defaultValues: { name: '', type: 'enterprise', adminName: '', adminPhone: '', adminEmail: '' },
    refusedAs: { phone: 'adminPhone', email: 'adminEmail' },
  });
  const { control } = form;
  const field = { control, autoComplete: 'off' } as const;
  return (
    <FormSheet
      {...{ form, onClose }}
      testID="organisation-sheet"
      title={t('operator:add')}
      done={t('common:saved')}
      save={async (body) => onIssued(await mutateAsync({ body }))}
    >
      <TextField {...field} name="name" label={t('accounts:setup.name')} />
      <ChoiceField
        inline
        control={control}
        name="type"
        label={t('accounts:setup.type')}
        options={types}
      />
      <TextField {...field} name="adminName" label={t('operator:adminName')} />
      <TextField {...field} name="adminPhone" kind="phone" label={t('operator:adminPhone')} />
      <TextField
        {...field}
        optional
        name="adminEmail"
        kind="email"
        label={t('operator:adminEmail')}
      />
    </FormSheet>
  );
}

export function ResetSheet({ onIssued, onClose }: IssuingProps): ReactNode {
  const { t } = useTranslation();
  const { mutateAsync } = useApiMutation(operatorApi.resetCode);
  const form = useZodForm(operatorApi.resetCode.body, {
    banner: true,
    defaultValues: { login: '' },
  });
  return (
    <FormSheet
      {...{ form, onClose }}
      testID="reset-sheet"
      title={t('admin:people.resetCode')}
      done={t('operator:issued')}
      save={async (body) => onIssued(await mutateAsync({ body }))}
    >
      <TextField
        control={form.control}
        name="login"
        kind="email"
        autoComplete="off"
        label={t('operator:login')}
        hint={t('operator:warning')}
      />
    </FormSheet>
  );
}

export function HandOverSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { mutateAsync } = useApiMutation(operatorApi.handOver);
  const form = useZodForm(operatorApi.handOver.body, {
    banner: true,
    defaultValues: { login: '', currentPassword: '' },
  });
  return (
    <FormSheet
      {...{ form, onClose }}
      testID="hand-over-sheet"
      variant="danger"
      title={t('operator:handOver.title')}
      done={t('operator:handOver.done')}
      save={(body) => mutateAsync({ body }).then(() => router.dismissTo('/settings'))}
    >
      <Text variant="secondary">{t('operator:handOver.note')}</Text>
      <TextField
        control={form.control}
        name="login"
        kind="email"
        autoComplete="off"
        label={t('operator:handOver.login')}
      />
      <CurrentPasswordField control={form.control} name="currentPassword" />
    </FormSheet>
  );
}
