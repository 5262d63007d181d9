import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/screen';
import { NoChainWarning } from '@/components/inbox/no-chain-warning';
import { Banner } from '@/components/ui/banner';
import { Row, Section } from '@/components/ui/section';
import { useMembership } from '@/hooks/use-membership';
import { useStructure } from '@/hooks/use-structure';

import { ADMIN_GROUPS, ADMIN_SECTIONS } from './sections';

export function AdminScreen(): ReactNode {
  const { t } = useTranslation();
  const { data: structure } = useStructure();
  const { orgType } = useMembership();
  const sections = ADMIN_SECTIONS.filter(({ only = orgType }) => only === orgType);
  return (
    <Screen testID="admin-screen" title={t('navigation:admin')} width="form">
      {structure?.departments.length === 0 ? (
        <Banner title={t('admin:start.title')} message={t('admin:start.message')} />
      ) : null}
      <NoChainWarning />
      {ADMIN_GROUPS.map((group) => (
        <Section key={group} title={t(`admin:groups.${group}`)}>
          {sections
            .filter((section) => section.group === group)
            .map(({ href, title, icon, summary }) => (
              <Row
                key={href}
                testID={href.slice(1).replaceAll('/', '-')}
                icon={icon}
                label={t(title)}
                value={structure && summary ? String(summary(structure)) : null}
                onPress={() => router.push(href)}
              />
            ))}
        </Section>
      ))}
    </Screen>
  );
}
