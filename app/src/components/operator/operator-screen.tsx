import { type AddressedCode, operatorApi } from '@safety/domain/organisations/operator-api';
import Building from 'lucide-react-native/icons/building';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IssuedCode } from '@/components/admin/issued-code';
import { ChannelLinks } from '@/components/channels/setup/channel-links';
import { AddButton } from '@/components/common/add-button';
import { QueryList } from '@/components/common/query-list';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useApiList } from '@/hooks/use-api';
import { useMe } from '@/hooks/use-membership';

import { HandOverSheet, NewOrganisationSheet, ResetSheet } from './operator-sheets';
import { OrganisationSection } from './organisation-section';
import { ServerStatus } from './server-status';

export function OperatorScreen(): ReactNode {
  const { t } = useTranslation();
  const { isOperator } = useMe();
  const organisations = useApiList(operatorApi.list, { query: {} });
  const [asking, setAsking] = useState<'organisation' | 'reset' | 'handOver' | null>(null);
  const [code, setCode] = useState<AddressedCode | null>(null);
  const issuing = { onIssued: setCode, onClose: () => setAsking(null) };
  const add = <AddButton label={t('operator:add')} onPress={() => setAsking('organisation')} />;
  const footer = (
    <>
      <Button
        testID="reset-password"
        variant="outline"
        icon={KeyRound}
        label={t('operator:reset')}
        onPress={() => setAsking('reset')}
      />
      <Button
        testID="hand-over"
        variant="ghost"
        label={t('operator:handOver.title')}
        onPress={() => setAsking('handOver')}
      />
    </>
  );

  return (
    <Screen
      testID="operator-screen"
      scroll={false}
      width="form"
      title={t('operator:title')}
      actions={isOperator ? add : null}
      footer={isOperator ? footer : null}
    >
      <QueryList
        query={organisations}
        header={
          isOperator ? (
            <>
              <ServerStatus />
              <ChannelLinks />
            </>
          ) : null
        }
        keyOf={({ id }) => id}
        renderItem={(each) => <OrganisationSection organisation={each} onIssued={setCode} />}
        empty={{ icon: Building, title: t('operator:empty') }}
      />
      {asking === 'organisation' ? <NewOrganisationSheet {...issuing} /> : null}
      {asking === 'reset' ? <ResetSheet {...issuing} /> : null}
      {asking === 'handOver' ? <HandOverSheet onClose={issuing.onClose} /> : null}
      {code && !asking ? (
        <Sheet open onClose={() => setCode(null)} title={t('operator:code', { name: code.name })}>
          <IssuedCode {...code} />
        </Sheet>
      ) : null}
    </Screen>
  );
}
