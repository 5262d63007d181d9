import { type Channel, CHANNEL_NAMES, CHANNELS } from '@safety/domain/alerts/notifier';
import { defaultTell } from '@safety/domain/alerts/routing';
import { routingApi, type RoutingTable } from '@safety/domain/alerts/routing-api';
import {
  AUDIENCE_NAMES,
  audiencesOf,
  eventName,
  minimumOf,
  type NamedAudience,
  type Rule,
  ruleOf,
} from '@safety/domain/alerts/rules';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { messageOf } from '@/api/errors';
import { FormFooter } from '@/components/common/form-footer';
import { Button } from '@/components/ui/button';
import { Choices } from '@/components/ui/choices';
import { Field } from '@/components/ui/field';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { useApiMutation } from '@/hooks/use-api';
import { useLanguage } from '@/lib/i18n';

/** A text never goes without the app's notice. */
function toggled(channels: readonly Channel[], channel: Channel): Channel[] {
  if (!channels.includes(channel)) return ['push', ...channels, channel];
  return channel === 'push' ? [] : channels.filter((other) => other !== channel);
}

interface RuleSheetProps {
  rule: Rule;
  table: RoutingTable;
  onClose: () => void;
}

export function RuleSheet({ rule, table, onClose }: RuleSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [draft, setDraft] = useState(rule);
  const set = useApiMutation(routingApi.set);
  const { event, tell } = draft;

  function save(): void {
    const rules = table.rules.map((each) => (each.event === event ? draft : each));
    const onSuccess = (): void => {
      toast.success(t('common:saved'));
      onClose();
    };
    set.mutate({ body: { rules, version: table.version } }, { onSuccess });
  }

  function audienceRow(audience: NamedAudience): ReactNode {
    const name = AUDIENCE_NAMES[audience][language];
    const channels = tell[audience] ?? [];
    return (
      <Field key={audience} label={name}>
        <View className="flex-row flex-wrap gap-2">
          {CHANNELS.map((channel) => (
            <Choices
              key={channel}
              multiple
              inline
              testID={`tell-${audience}`}
              label={name}
              options={[{ value: channel, label: CHANNEL_NAMES[channel][language] }]}
              value={channels}
              disabled={minimumOf(event, audience).includes(channel)}
              onChange={() =>
                setDraft(ruleOf(event, { ...tell, [audience]: toggled(channels, channel) }))
              }
            />
          ))}
        </View>
      </Field>
    );
  }

  return (
    <Sheet
      open
      testID="rule-sheet"
      onClose={onClose}
      title={eventName(event)[language]}
      dirty={draft !== rule}
      footer={
        <FormFooter
          notice={set.error ? messageOf(set.error) : undefined}
          loading={set.isPending}
          onSubmit={save}
        />
      }
    >
      <Text variant="secondary">{t('inbox:routing.minimum')}</Text>
      {audiencesOf(event).map(audienceRow)}
      <Button
        variant="ghost"
        label={t('inbox:routing.reset')}
        onPress={() => setDraft(ruleOf(event, defaultTell(event)))}
      />
    </Sheet>
  );
}
