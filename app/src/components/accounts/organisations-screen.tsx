import { ORGANISATION_TYPE_NAMES } from '@safety/domain/accounts/roles';
import { roleLine } from '@safety/domain/organisations/people-words';
import { Redirect } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/common/screen';
import { confirmSignOut } from '@/components/outbox/sign-out';
import { factLine } from '@/components/people/describe';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Choices } from '@/components/ui/choices';
import { useLanguage } from '@/lib/i18n';
import { chooseOrganisation, useSession } from '@/stores/session';

import { Entrance, goHome } from './entrance';
import { JoinAnother } from './join-another';

export function OrganisationsScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { me, orgId } = useSession();
  const [joining, setJoining] = useState(false);
  if (!me) return <Redirect href="/sign-in" />;

  const options = me.memberships.map((membership) => ({
    value: membership.orgId,
    label: membership.orgName,
    detail: factLine(
      ORGANISATION_TYPE_NAMES[membership.orgType][language],
      roleLine(membership.roles, language),
    ),
  }));

  function enter(chosen: string): void {
    chooseOrganisation(chosen);
    goHome();
  }

  return (
    <Entrance
      testID="organisations-screen"
      title={t('accounts:organisations.title')}
      subtitle={t('accounts:organisations.subtitle', { name: me.name })}
    >
      {options.length > 0 ? (
        <Choices
          testID="organisation"
          label={t('accounts:organisations.title')}
          options={options}
          value={orgId}
          onChange={enter}
        />
      ) : (
        <Banner tone="warning" message={t('accounts:organisations.none')} />
      )}
      {joining || options.length === 0 ? (
        <JoinAnother />
      ) : (
        <Button
          testID="join-another"
          variant="outline"
          icon={Plus}
          label={t('accounts:join.another')}
          onPress={() => setJoining(true)}
        />
      )}
      {orgId ? (
        <Button testID="back" variant="ghost" label={t('common:back')} onPress={goBack} />
      ) : (
        <Button
          testID="sign-out"
          variant="ghost"
          label={t('accounts:signOut')}
          onPress={confirmSignOut}
        />
      )}
    </Entrance>
  );
}
