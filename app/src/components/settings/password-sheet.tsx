import { accountApi } from '@safety/domain/accounts/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NewPasswordField } from '@/components/accounts/new-password-field';
import { FormFooter } from '@/components/common/form-footer';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { useApiMutation } from '@/hooks/use-api';
import { useZodForm } from '@/hooks/use-zod-form';

import { CurrentPasswordField } from './current-password-field';

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const change = useApiMutation(accountApi.changePassword);
  const form = useZodForm(accountApi.changePassword.body, {
    defaultValues: { currentPassword: '', password: '' },
  });
  const save = form.submit(async (body) => {
    await change.mutateAsync({ body });
    toast.success(t('settings:password.changed'));
    onClose();
  });

  return (
    <Sheet
      open
      onClose={onClose}
      title={t('settings:password.title')}
      dirty={form.formState.isDirty}
      footer={<FormFooter loading={change.isPending} onSubmit={save} />}
    >
      <Text variant="secondary">{t('settings:password.note')}</Text>
      <CurrentPasswordField
        control={form.control}
        name="currentPassword"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField control={form.control} name="password" onSubmit={save} />
    </Sheet>
  );
}
