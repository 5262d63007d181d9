import { ORGANISATION_TYPE_NAMES, ROLE_NAMES } from '@safety/domain/accounts/roles';
import {
  type AddressedCode,
  type ListedOrganisation,
  operatorApi,
} from '@safety/domain/organisations/operator-api';
import { localPhone } from '@safety/domain/organisations/people-words';
import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { messageOf } from '@/api/errors';
import { PersonStatus } from '@/components/admin/person-status';
import { factLine } from '@/components/people/describe';
import { confirm } from '@/components/ui/confirm';
import { Row, Section } from '@/components/ui/section';
import { toast } from '@/components/ui/toast';
import { useApiMutation } from '@/hooks/use-api';
import { useMe } from '@/hooks/use-membership';
import { useLanguage } from '@/lib/i18n';

interface OrganisationSectionProps {
  organisation: ListedOrganisation;
  onIssued: (code: AddressedCode) => void;
}

export function OrganisationSection({
  organisation,
  onIssued,
}: OrganisationSectionProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const me = useMe();
  const { mutate } = useApiMutation(operatorApi.adminCode);
  const { id, type, admins } = organisation;

  async function issue(userId: string, name: string): Promise<void> {
    const question = { title: t('operator:question', { name }), message: t('operator:warning') };
    if (!(await confirm({ ...question, confirmLabel: t('operator:issue') }))) return;
    mutate(
      { params: { id, userId } },
      { onSuccess: (code) => onIssued(code), onError: (error) => toast.error(messageOf(error)) },
    );
  }

  return (
    <Section testID="organisation">
      <Row
        icon={Building}
        className="bg-inset"
        label={organisation.name}
        value={ORGANISATION_TYPE_NAMES[type][language]}
      />
      {admins.map(({ id: userId, name, phone, email, status }) => (
        <Row
          key={userId}
          icon={KeyRound}
          label={name}
          detail={factLine(ROLE_NAMES.admin[language], localPhone(phone) || email)}
          trailing={status === 'active' ? null : <PersonStatus status={status} />}
          onPress={userId === me.id && status === 'active' ? undefined : () => issue(userId, name)}
        />
      ))}
      {type === 'enterprise' ? (
        <Row
          testID="placement"
          icon={MapIcon}
          label={t('operator:placement')}
          onPress={() => router.push(`/operator/placement/${id}`)}
        />
      ) : null}
    </Section>
  );
}
