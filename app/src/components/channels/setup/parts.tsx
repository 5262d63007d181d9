import {
  smsSettingsApi,
  type StoredChannel,
  type TestStep,
  wechatSettingsApi,
} from '@safety/domain/alerts/channel-settings-api';
import type { GatewayChannel } from '@safety/domain/alerts/delivery';
import type { ComponentProps, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { messageOf } from '@/api/errors';
import { EditorScreen } from '@/components/common/editor-screen';
import { goBack, Screen } from '@/components/common/screen';
import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { confirm } from '@/components/ui/confirm';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { toast } from '@/components/ui/toast';
import { useApiMutation } from '@/hooks/use-api';

const OUTCOME_TONES = { passed: 'success', failed: 'error', skipped: 'neutral' } as const;

export function FormCard({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Card className="gap-4">
      <Text role="heading" variant="strong">
        {title}
      </Text>
      {children}
    </Card>
  );
}

export function SecretField<Values extends FieldValues, Output>({
  isStored,
  hint,
  ...field
}: ComponentProps<typeof TextField<Values, Output>> & { isStored: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...field}
      kind="password"
      autoComplete="new-password"
      hint={[hint, t(isStored ? 'channels:setup.secretKept' : 'channels:setup.secretNew')]
        .filter(Boolean)
        .join('\n')}
    />
  );
}

export function TestSteps({ steps = [] }: { steps?: TestStep[] }): ReactNode {
  const { t } = useTranslation();
  return steps.map(({ step, outcome, detail }) => (
    <View key={step} testID={`step-${step}`} className="gap-1.5 rounded-lg bg-inset p-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="label">{t(`channels:setup.step.${step}`)}</Text>
        <Badge tone={OUTCOME_TONES[outcome]} label={t(`channels:setup.outcome.${outcome}`)} />
      </View>
      {detail ? (
        <Text selectable variant="secondary">
          {detail}
        </Text>
      ) : null}
    </View>
  ));
}

function Disconnect({ channel }: { channel: GatewayChannel }): ReactNode {
  const { t } = useTranslation();
  const remove = useApiMutation({ sms: smsSettingsApi, wechat: wechatSettingsApi }[channel].remove);

  async function disconnect(): Promise<void> {
    const sure = await confirm({
      title: t('channels:setup.disconnectTitle'),
      message: t('channels:setup.disconnectMessage'),
      confirmLabel: t('channels:setup.disconnect'),
      danger: true,
    });
    if (sure)
      remove.mutate(
        {},
        { onSuccess: () => goBack(), onError: (error) => toast.error(messageOf(error)) },
      );
  }

  return (
    <Button
      testID="disconnect"
      variant="ghost"
      label={t('channels:setup.disconnect')}
      loading={remove.isPending}
      onPress={disconnect}
    />
  );
}

type SetupScreenProps<In extends FieldValues, Out> = Omit<
  ComponentProps<typeof EditorScreen<In, Out, unknown>>,
  'title'
> & {
  channel: GatewayChannel;
  stored: StoredChannel | undefined;
  /** The fields. They are left out when the environment sets the channel. */
  fields: ReactNode;
};

export function SetupScreen<In extends FieldValues, Out>({
  channel,
  stored,
  fields,
  children,
  ...editor
}: SetupScreenProps<In, Out>): ReactNode {
  const { t } = useTranslation();
  const title = t(`channels:setup.${channel}.title`);
  const noAddress =
    stored?.address === null ? (
      <Banner tone="warning" message={t(`channels:setup.${channel}.noAddress`)} />
    ) : null;
  if (stored?.source === 'environment') {
    return (
      <Screen title={title} width="form">
        <Banner tone="info" message={t('channels:setup.byEnvironment')} />
        {noAddress}
        {children}
      </Screen>
    );
  }
  const names = stored?.overriddenBy.join(', ');
  return (
    <EditorScreen {...editor} title={title}>
      {noAddress}
      {names ? <Banner tone="info" message={t('channels:setup.overridden', { names })} /> : null}
      {fields}
      {children}
      {stored?.source === 'screen' ? <Disconnect channel={channel} /> : null}
    </EditorScreen>
  );
}
