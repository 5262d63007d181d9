import { joinLink } from '@safety/domain/accounts/invite-code';
import { isLoopback } from '@safety/domain/common/address';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { QrCode } from '@/components/ui/qr-code';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { useFormat } from '@/hooks/use-format';
import { useMembership } from '@/hooks/use-membership';
import { useSession } from '@/stores/session';

interface IssuedCodeProps {
  name: string;
  inviteCode: string;
  expiresAt: string;
  /** When it is not the current organisation. */
  orgName?: string;
}

/** An invite or reset code, to be read out, scanned or pasted into a message. */
export function IssuedCode({
  name,
  inviteCode: code,
  expiresAt,
  orgName,
}: IssuedCodeProps): ReactNode {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const current = useMembership().orgName;
  const organisation = orgName ?? current;
  const server = useSession((session) => session.server);
  const link = joinLink(server, code);

  async function copy(): Promise<void> {
    const message = t(isLoopback(server) ? 'admin:code.messageWithoutLink' : 'admin:code.message', {
      name,
      organisation,
      code,
      link,
    });
    if (await setStringAsync(message)) toast.success(t('admin:code.copied'));
    else toast.error(t('admin:code.copyFailed'));
  }

  return (
    <View className="gap-3">
      <View className="rounded-lg bg-inset px-3 py-4">
        <Text
          selectable
          testID="invite-code"
          className="text-center text-3xl font-bold tracking-widest"
        >
          {code}
        </Text>
      </View>
      <Text variant="secondary" className="text-center">
        {t('admin:code.once', { expiry: dateTime(expiresAt) })}
      </Text>
      {isLoopback(server) ? (
        <Banner message={t('admin:code.localOnly')} />
      ) : (
        <>
          <QrCode value={link} label={link} size={180} />
          <Text variant="meta" className="text-center">
            {t('admin:code.scan')}
          </Text>
        </>
      )}
      <Button
        testID="copy-code"
        variant="outline"
        icon={Copy}
        label={t('admin:code.copy')}
        onPress={copy}
      />
    </View>
  );
}
