import { localPhone } from '@safety/domain/organisations/people-words';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import Server from 'lucide-react-native/icons/server';
import ServerCog from 'lucide-react-native/icons/server-cog';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WechatSection } from '@/components/channels/wechat-section';
import { LANGUAGE_OPTIONS } from '@/components/common/language-names';
import { Screen } from '@/components/common/screen';
import { StandInSection } from '@/components/inbox/stand-in-section';
import { confirmSignOut } from '@/components/outbox/sign-out';
import { factLine } from '@/components/people/describe';
import { Row, Section } from '@/components/ui/section';
import { useMe, useMembership } from '@/hooks/use-membership';
import { THEME_CHOICES, usePreferences } from '@/stores/preferences';
import { useSession } from '@/stores/session';

import { ChoiceRow } from './choice-row';
import { SecuritySection } from './security-section';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { phone, email, isOperator } = useMe();
  const { name, orgName } = useMembership();
  const server = useSession((session) => session.server);
  const { language, setLanguage, theme, setTheme } = usePreferences();

  return (
    <Screen testID="settings-screen" title={t('navigation:settings')} width="form">
      <Section title={t('settings:account')}>
        <Row icon={User} label={name} detail={factLine(localPhone(phone), email)} />
        <Row
          testID="settings-organisation"
          icon={Building}
          label={t('settings:organisation')}
          detail={orgName}
          onPress={() => router.push('/organisations')}
        />
      </Section>
      <SecuritySection />
      <WechatSection />
      <StandInSection />
      <Section title={t('settings:display')}>
        <ChoiceRow
          testID="language"
          icon={Languages}
          label={t('settings:language')}
          options={[{ value: 'system' as const, label: t('settings:system') }, ...LANGUAGE_OPTIONS]}
          value={language}
          onChange={setLanguage}
        />
        <ChoiceRow
          testID="theme"
          icon={SunMoon}
          label={t('settings:theme')}
          options={THEME_CHOICES.map((value) => ({ value, label: t(`settings:${value}`) }))}
          value={theme}
          onChange={setTheme}
        />
      </Section>
      <Section title={t('settings:about')}>
        <Row icon={Server} label={t('accounts:server.title')} detail={server} />
        {isOperator ? (
          <Row
            testID="settings-operator"
            icon={ServerCog}
            label={t('operator:title')}
            onPress={() => router.push('/operator')}
          />
        ) : null}
        <Row icon={Info} label={t('settings:version')} value={Constants.expoConfig?.version} />
      </Section>
      <Section>
        <Row
          danger
          testID="sign-out"
          icon={LogOut}
          label={t('accounts:signOut')}
          onPress={confirmSignOut}
        />
      </Section>
    </Screen>
  );
}
