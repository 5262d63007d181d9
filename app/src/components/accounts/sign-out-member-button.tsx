import { peopleApi, type Person } from '@safety/domain/organisations/people-api';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { messageOf } from '@/api/errors';
import { Button } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm';
import { toast } from '@/components/ui/toast';
import { useApiMutation } from '@/hooks/use-api';

/** For an admin whose colleague has lost a phone. */
export function SignOutMemberButton({ person: { id, name } }: { person: Person }): ReactNode {
  const { t } = useTranslation();
  const signOut = useApiMutation(peopleApi.signOut);

  async function ask(): Promise<void> {
    const sure = await confirm({
      title: t('accounts:everywhere.title', { name }),
      message: t('accounts:everywhere.message'),
      confirmLabel: t('accounts:everywhere.confirm'),
      danger: true,
    });
    if (!sure) return;
    signOut.mutate(
      { params: { id } },
      {
        onSuccess: () => toast.success(t('accounts:everywhere.done', { name })),
        onError: (error) => toast.error(messageOf(error)),
      },
    );
  }

  return (
    <Button
      testID="sign-out-member"
      variant="outline"
      icon={LogOut}
      label={t('accounts:everywhere.label')}
      loading={signOut.isPending}
      onPress={ask}
    />
  );
}
