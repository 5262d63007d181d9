import { type HazardAlerts, inboxApi, type SentAlert } from '@safety/domain/alerts/inbox-api';
import type { HazardDetail } from '@safety/domain/hazards/views';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Spinner } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import { useFormat } from '@/hooks/use-format';
import { useMarkOpened } from '@/hooks/use-mark-opened';

import { SentAlertRow } from './sent-alert-row';

const OCCASIONS_AT_FIRST = 2;

type Occasion = [SentAlert, ...SentAlert[]];

/** Groups alerts by event and time. In each group, people with the most channels come first. */
function occasionsOf(told: SentAlert[]): Occasion[] {
  const occasions = new Map<string, Occasion>();
  for (const sentAlert of told) {
    const key = sentAlert.createdAt + sentAlert.event;
    occasions.set(key, [sentAlert, ...(occasions.get(key) ?? [])]);
  }
  return [...occasions.values()].map((people) =>
    people.sort((a, b) => b.channels.length - a.channels.length),
  );
}

function NextStep({ alerts, assigned }: { alerts: HazardAlerts; assigned: boolean }): ReactNode {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const { next, escalationLevel: level } = alerts;
  if (!next) return null;
  const outcome = next.isReminder ? 'reminded' : 'told';
  return (
    <Banner
      testID="next-escalation"
      tone={level > 0 ? 'warning' : 'neutral'}
      icon={ChevronsUp}
      title={level > 0 ? t('inbox:next.level', { level }) : t('inbox:next.none')}
      message={t(`inbox:next.${assigned ? 'open' : 'unassigned'}.${outcome}`, {
        time: dateTime(next.at, 'MM-dd HH:mm'),
        names: next.names.join(t('common:listSeparator')),
      })}
    />
  );
}

function Occasions({ told }: { told: SentAlert[] }): ReactNode {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const [whole, setWhole] = useState(false);
  const occasions = occasionsOf(told);
  const shown = whole ? occasions : occasions.slice(0, OCCASIONS_AT_FIRST);
  const names: Record<string, string> = t('inbox:occasions', { returnObjects: true });
  return (
    <>
      {shown.map((people) => {
        const [{ event, createdAt }] = people;
        return (
          <View key={createdAt + event} className="gap-3 border-t border-hairline pt-3">
            <View className="flex-row items-center gap-3">
              <Text variant="label" className="flex-1 text-muted">
                {names[event] ?? names.other}
              </Text>
              <Text variant="meta">{dateTime(createdAt)}</Text>
            </View>
            {people.map((sentAlert) => (
              <SentAlertRow key={sentAlert.id} sentAlert={sentAlert} />
            ))}
          </View>
        );
      })}
      {shown.length < occasions.length ? (
        <Button
          testID="earlier-alerts"
          variant="ghost"
          label={t('inbox:told.earlier', { more: occasions.length - shown.length })}
          onPress={() => setWhole(true)}
        />
      ) : null}
    </>
  );
}

export function AlertedCard({ hazard }: { hazard: HazardDetail }): ReactNode {
  const { t } = useTranslation();
  const { data, isError, refetch } = useApi(inboxApi.ofHazard, { params: { id: hazard.id } });
  useMarkOpened(hazard.id);
  const failed = (
    <Banner
      tone="neutral"
      message={t('inbox:told.failed')}
      action={{ label: t('inbox:told.reload'), onPress: () => void refetch() }}
    />
  );
  const pending = isError ? failed : <Spinner />;
  return (
    <Card testID="alerted-card" title={t('inbox:told.title')}>
      {data ? (
        <>
          <NextStep alerts={data} assigned={hazard.state !== 'reported'} />
          <Occasions told={data.told} />
        </>
      ) : (
        pending
      )}
    </Card>
  );
}
