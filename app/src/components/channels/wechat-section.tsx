import { wechatApi } from '@safety/domain/alerts/channels-api';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { messageOf } from '@/api/errors';
import { confirm } from '@/components/ui/confirm';
import { Row, Section } from '@/components/ui/section';
import { toast } from '@/components/ui/toast';
import { useApi, useApiMutation } from '@/hooks/use-api';

import { CHANNEL_ICONS } from './describe';
import { WechatSheet } from './wechat-sheet';

export function WechatSection(): ReactNode {
  const { t } = useTranslation();
  const { data } = useApi(wechatApi.binding);
  const unbind = useApiMutation(wechatApi.unbind);
  const [linking, setLinking] = useState(false);
  if (!data) return null;

  async function unlink(): Promise<void> {
    const sure = await confirm({
      title: t('channels:wechat.unlinkTitle'),
      message: t('channels:wechat.unlinkMessage'),
      confirmLabel: t('channels:wechat.unlink'),
      danger: true,
    });
    if (sure) unbind.mutate({}, { onError: (error) => toast.error(messageOf(error)) });
  }

  const link = data.available ? () => setLinking(true) : undefined;
  return (
    <>
      <Section note={t(data.available ? 'channels:wechat.note' : 'channels:wechat.unavailable')}>
        <Row
          testID="wechat-binding"
          icon={CHANNEL_ICONS.wechat}
          label={t('channels:wechat.title')}
          value={t(data.bound ? 'channels:wechat.bound' : 'channels:wechat.unbound')}
          onPress={data.bound ? () => void unlink() : link}
        />
      </Section>
      {linking ? <WechatSheet onClose={() => setLinking(false)} /> : null}
    </>
  );
}
