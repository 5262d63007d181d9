import { peopleApi, type Person } from '@safety/domain/organisations/people-api';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { messageOf } from '@/api/errors';
import { SignOutMemberButton } from '@/components/accounts/sign-out-member-button';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { useApiMutation } from '@/hooks/use-api';

import { IssuedCode } from './issued-code';
import { PersonStatus, shownStatus } from './person-status';

/** Shows whether the person can sign in, and issues their invite or reset code. */
export function PersonAccess({ person }: { person: Person }): ReactNode {
  const { id, name, status, agencyName: agency, lastDay } = person;
  const { t } = useTranslation();
  const issue = useApiMutation(peopleApi.issueCode);
  const invited = status === 'invited';
  const issueCode = (): void =>
    issue.mutate({ params: { id } }, { onError: (error) => toast.error(messageOf(error)) });

  return (
    <>
      <Card title={name} action={<PersonStatus {...person} />} className="gap-3">
        {agency ? <Text>{t('admin:agency.term', { agency, lastDay })}</Text> : null}
        <Text variant="secondary">{t(`admin:people.access.${shownStatus(person)}`)}</Text>
        {status === 'deactivated' ? null : (
          <Button
            testID="issue-code"
            variant="outline"
            icon={KeyRound}
            label={t(invited ? 'admin:people.newCode' : 'admin:people.resetCode')}
            loading={issue.isPending}
            onPress={issueCode}
          />
        )}
        {status === 'active' ? <SignOutMemberButton person={person} /> : null}
      </Card>
      {issue.data ? (
        <Sheet
          open
          onClose={issue.reset}
          title={t(invited ? 'admin:code.invite' : 'admin:code.reset', { name })}
        >
          <IssuedCode name={name} {...issue.data} />
        </Sheet>
      ) : null}
    </>
  );
}
