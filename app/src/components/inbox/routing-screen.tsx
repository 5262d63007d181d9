import { defaultTell } from '@safety/domain/alerts/routing';
import { routingApi } from '@safety/domain/alerts/routing-api';
import { describeTell, eventName, type Rule, ruleOf } from '@safety/domain/alerts/rules';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { Badge } from '@/components/ui/badge';
import { Row, Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import { useLanguage } from '@/lib/i18n';

import { AreaOwners } from './area-owners';
import { RuleSheet } from './rule-sheet';

export function RoutingScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const routing = useApi(routingApi.get);
  const [editing, setEditing] = useState<Rule | null>(null);

  function ruleRow(rule: Rule): ReactNode {
    const { event, tell } = rule;
    const told = describeTell(tell, language);
    const isDefault = told === describeTell(ruleOf(event, defaultTell(event)).tell, language);
    return (
      <Row
        key={event}
        testID={`rule-${event}`}
        label={eventName(event)[language]}
        detail={told}
        trailing={isDefault ? null : <Badge tone="warning" label={t('inbox:routing.changed')} />}
        onPress={() => setEditing(rule)}
      />
    );
  }

  return (
    <Screen title={t('admin:links.routing')} width="form">
      <QueryView query={routing}>
        {() => (
          <>
            <Text variant="secondary">{t('inbox:routing.intro')}</Text>
            <Section title={t('inbox:routing.events')}>{routing.data?.rules.map(ruleRow)}</Section>
            <AreaOwners />
          </>
        )}
      </QueryView>
      {editing && routing.data ? (
        <RuleSheet rule={editing} table={routing.data} onClose={() => setEditing(null)} />
      ) : null}
    </Screen>
  );
}
