import { wechatApi } from '@safety/domain/alerts/channels-api';
import { SECOND } from '@safety/domain/common/time';
import { Image } from 'expo-image';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, LoadingState } from '@/components/common/states';
import { Banner } from '@/components/ui/banner';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { useApi, useApiMutation } from '@/hooks/use-api';
import { serverNow } from '@/lib/time/clock';

const CODE_STYLE = { width: 220, height: 220, alignSelf: 'center', borderRadius: 8 } as const;

function Code({
  image,
  expiresAt,
  onRenew,
}: {
  image: string;
  expiresAt: string;
  onRenew: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [expired, setExpired] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setExpired(true), Date.parse(expiresAt) - serverNow());
    return () => clearTimeout(timer);
  }, [expiresAt]);

  return expired ? (
    <Banner
      tone="warning"
      message={t('channels:wechat.expired')}
      action={{ label: t('channels:wechat.renew'), onPress: onRenew }}
    />
  ) : (
    <>
      <Image
        accessible
        source={image}
        accessibilityLabel={t('channels:wechat.code')}
        style={CODE_STYLE}
      />
      <Text className="text-center">{t('channels:wechat.scan')}</Text>
      <Text variant="secondary" className="text-center text-muted">
        {t('channels:wechat.samePhone')}
      </Text>
    </>
  );
}

/** Closes by itself once WeChat has reported the scan. */
export function WechatSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { mutate, data: code, error } = useApiMutation(wechatApi.createCode);
  const bound = useApi(wechatApi.binding, { refetchInterval: 2 * SECOND }).data?.bound;
  useEffect(() => mutate({}), [mutate]);
  useEffect(() => {
    if (!bound) return;
    toast.success(t('channels:wechat.linked'));
    onClose();
  }, [bound, onClose, t]);

  const renew = (): void => mutate({});
  const waiting = error ? <ErrorState error={error} onRetry={renew} /> : <LoadingState />;
  return (
    <Sheet open testID="wechat-sheet" title={t('channels:wechat.link')} onClose={onClose}>
      {code ? <Code key={code.url} {...code} onRenew={renew} /> : waiting}
    </Sheet>
  );
}
