import { peopleApi } from '@safety/domain/organisations/people-api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/common/form-sheet';
import { Text } from '@/components/ui/text';
import { useApiMutation } from '@/hooks/use-api';
import { useMembership } from '@/hooks/use-membership';
import { useZodForm } from '@/hooks/use-zod-form';

import { CurrentPasswordField } from './current-password-field';

export function NewLoginSheet({
  login,
  onClose,
}: {
  login: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const organisation = useMembership().orgName;
  const { mutateAsync } = useApiMutation(peopleApi.adoptContacts);
  const form = useZodForm(peopleApi.adoptContacts.body, {
    banner: true,
    defaultValues: { currentPassword: '' },
  });
  return (
    <FormSheet
      {...{ form, onClose }}
      testID="new-login-sheet"
      title={t('settings:login.title', { login })}
      done={t('common:saved')}
      save={(body) => mutateAsync({ body })}
    >
      <Text variant="secondary">{t('settings:login.note', { organisation, login })}</Text>
      <CurrentPasswordField control={form.control} name="currentPassword" />
    </FormSheet>
  );
}
