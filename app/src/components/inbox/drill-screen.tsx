import { channelApi } from '@safety/domain/alerts/channels-api';
import { type Channel, CHANNEL_NAMES } from '@safety/domain/alerts/notifier';
import { type DrillStage, routingApi } from '@safety/domain/alerts/routing-api';
import { AUDIENCE_NAMES, eventName } from '@safety/domain/alerts/rules';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { AreaField } from '@/components/people/area-field';
import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { DateField } from '@/components/ui/date-field';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import { useFormat } from '@/hooks/use-format';
import { useToday } from '@/hooks/use-today';
import { useZodForm } from '@/hooks/use-zod-form';
import { useLanguage } from '@/lib/i18n';

/** `down` are the channels that would send nothing. */
function Person({
  person,
  down,
}: {
  person: DrillStage['people'][number];
  down: Channel[];
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { name, standsInForName, hasJoined, channels, noAddress } = person;
  const reached = channels.filter((channel) =>
    channel === 'push' ? hasJoined : !down.includes(channel),
  );
  const shouldBeTexted = channels.length + noAddress.length > 1;
  const isTexted = reached.some((channel) => channel !== 'push');
  return (
    <View testID="drill-person" className="gap-1.5">
      <Text>{name}</Text>
      {standsInForName ? (
        <Text variant="meta">{t('inbox:standingInFor', { name: standsInForName })}</Text>
      ) : null}
      <View className="flex-row flex-wrap gap-1.5">
        {reached.map((channel) => (
          <Badge key={channel} tone="success" label={CHANNEL_NAMES[channel][language]} />
        ))}
        {noAddress.map((channel) =>
          channel === 'push' || down.includes(channel) ? null : (
            <Badge key={channel} tone="warning" label={t(`inbox:drill.noAddress.${channel}`)} />
          ),
        )}
        {hasJoined ? null : <Badge tone="error" label={t('inbox:drill.notJoined')} />}
        {shouldBeTexted && !isTexted ? (
          <Badge tone="error" label={t('inbox:drill.appOnly')} />
        ) : null}
      </View>
    </View>
  );
}

function Stage({ stage, down }: { stage: DrillStage; down: Channel[] }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { dateTime } = useFormat();
  const { at, escalationLevel: level, people, empty } = stage;
  return (
    <View className="gap-3 border-t border-hairline pt-3">
      <Text variant="label" className="text-muted">
        {level === 0
          ? t('inbox:drill.atOnce')
          : t('inbox:drill.level', { level, time: dateTime(at, 'MM-dd HH:mm') })}
      </Text>
      {people.map((person) => (
        <Person key={person.userId} person={person} down={down} />
      ))}
      {empty.map((audience) => (
        <Banner
          key={audience}
          tone="warning"
          message={t('inbox:drill.empty', { audience: AUDIENCE_NAMES[audience][language] })}
        />
      ))}
    </View>
  );
}

export function DrillScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  // The night is when a gap is likeliest.
  const { control } = useZodForm(routingApi.drill.query, {
    defaultValues: { areaId: '', day: today, time: '02:00' },
  });
  const [areaId, day, time] = useWatch({ control, name: ['areaId', 'day', 'time'] });
  const enabled = Boolean(areaId && day && time);
  const drill = useApi(routingApi.drill, { query: { areaId, day, time }, enabled });
  const down = (useApi(channelApi.health).data?.items ?? [])
    .filter(({ status }) => status === 'off' || status === 'failing')
    .map(({ channel }) => channel);
  return (
    <Screen title={t('admin:links.drill')} width="form">
      <Text variant="secondary">{t('inbox:drill.intro')}</Text>
      <AreaField control={control} name="areaId" label={t('inbox:drill.area')} />
      <DateField control={control} name="day" label={t('inbox:drill.day')} />
      <DateField control={control} name="time" mode="time" label={t('inbox:drill.time')} />
      {down.map((channel) => (
        <Banner
          key={channel}
          tone="warning"
          message={t('inbox:drill.down', { channel: CHANNEL_NAMES[channel][language] })}
        />
      ))}
      {enabled ? (
        <QueryView query={drill}>
          {() =>
            drill.data?.cases.map(({ event, stages }) => (
              <Card key={event} testID={`drill-${event}`} title={eventName(event)[language]}>
                {stages.map((stage) => (
                  <Stage key={stage.escalationLevel} stage={stage} down={down} />
                ))}
              </Card>
            ))
          }
        </QueryView>
      ) : null}
    </Screen>
  );
}
