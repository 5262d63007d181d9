import { type SignIn, signInsApi } from '@safety/domain/accounts/security-api';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormSheet } from '@/components/common/form-sheet';
import { QueryList } from '@/components/common/query-list';
import { Screen } from '@/components/common/screen';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useApiList, useApiMutation } from '@/hooks/use-api';
import { useFormat } from '@/hooks/use-format';
import { useZodForm } from '@/hooks/use-zod-form';

import { CurrentPasswordField } from './current-password-field';

interface Ending {
  title: string;
  /** With none, every sign-in but this one ends. */
  signInId?: string;
}

function EndingSheet({ signInId, ...sheet }: Ending & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const end = useApiMutation(signInsApi.end);
  const form = useZodForm(signInsApi.end.body, {
    banner: true,
    defaultValues: { currentPassword: '' },
  });
  return (
    <FormSheet
      {...sheet}
      testID="end-sign-in-sheet"
      variant="danger"
      done={t('settings:signIns.ended')}
      form={form}
      save={(body) => end.mutateAsync({ body: { ...body, signInId } })}
    >
      <Text variant="secondary">{t('settings:signIns.confirm')}</Text>
      <CurrentPasswordField control={form.control} name="currentPassword" />
    </FormSheet>
  );
}

interface SignInCardProps {
  signIn: SignIn;
  onEnd: (ending: Ending) => void;
}

function SignInCard({ signIn, onEnd }: SignInCardProps): ReactNode {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const device = signIn.device ?? t('settings:signIns.unknownDevice');
  const title = t('settings:signIns.endOn', { device });
  return (
    <Card testID="sign-in-card" className="flex-row flex-wrap items-center gap-3">
      <View className="shrink grow gap-0.5">
        <Text variant="strong">{device}</Text>
        <Text variant="secondary" className="text-muted">
          {t('settings:signIns.started', { time: dateTime(signIn.startedAt) })}
        </Text>
        {signIn.current ? null : (
          <Text variant="secondary" className="text-muted">
            {t('settings:signIns.used', { time: dateTime(signIn.usedAt) })}
          </Text>
        )}
      </View>
      {signIn.current ? (
        <Badge tone="success" label={t('settings:signIns.thisDevice')} />
      ) : (
        <Button
          variant="outline"
          label={t('settings:signIns.end')}
          aria-label={title}
          onPress={() => onEnd({ title, signInId: signIn.id })}
        />
      )}
    </Card>
  );
}

export function SignInsScreen(): ReactNode {
  const { t } = useTranslation();
  const signIns = useApiList(signInsApi.list);
  const [ending, setEnding] = useState<Ending | null>(null);
  const endOthers = t('settings:signIns.endOthers');
  const footer = signIns.items.some(({ current }) => !current) ? (
    <Button
      testID="end-other-sign-ins"
      variant="outline"
      icon={LogOut}
      label={endOthers}
      onPress={() => setEnding({ title: endOthers })}
    />
  ) : null;

  return (
    <Screen
      testID="sign-ins-screen"
      title={t('settings:signIns.title')}
      width="form"
      scroll={false}
      footer={footer}
    >
      <QueryList
        query={signIns}
        keyOf={({ id }) => id}
        header={<Text variant="secondary">{t('settings:signIns.advice')}</Text>}
        renderItem={(signIn) => <SignInCard signIn={signIn} onEnd={setEnding} />}
        empty={{ icon: MonitorSmartphone, title: t('accounts:signIn.expired') }}
      />
      {ending ? <EndingSheet {...ending} onClose={() => setEnding(null)} /> : null}
    </Screen>
  );
}
