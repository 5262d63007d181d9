import type { Bilingual } from '@safety/domain/common/language';

import { openConnections } from '../alerts/connections';
import { sharedAddress } from '../platform/http/shared-address';
import type { Platform } from '../platform/services';

const NO_SMS = {
  en: 'SMS is not connected: no text is sent. The operator connects it in the app, or sets SMS_*.',
  zh: '短信未接通：不会发出任何短信。',
};
const NO_WECHAT = {
  en: 'WeChat is not connected: no message is sent. The operator connects it in the app, or sets WECHAT_*.',
  zh: '微信未接通：不会发出任何微信消息。',
};
const NO_ADDRESS = {
  en: 'There is no public address: messages have no link, and a gateway on another machine cannot report delivery. Set PUBLIC_URL.',
  zh: '未设置对外地址：消息不带链接，其他机器上的网关无法回报送达。',
};
const LOCAL_ONLY = {
  en: 'Phones and devices cannot connect: only this computer can. Set HOST=0.0.0.0, or put a proxy in front.',
  zh: '手机和设备无法连接：目前仅本机可访问。',
};

/** What the settings leave unconnected, for whoever starts the server. Empty if nothing is. */
export async function notConnected(platform: Platform): Promise<string> {
  const { sms, wechat } = openConnections(platform);
  const hasAddress = sharedAddress(platform) !== null;
  const everyInterface = ['0.0.0.0', '::'].includes(platform.settings.HOST);
  const gaps: Bilingual[] = [
    ...((await sms.gateway()) ? [] : [NO_SMS]),
    ...((await wechat.gateway()) ? [] : [NO_WECHAT]),
    ...(hasAddress ? [] : [NO_ADDRESS]),
    ...(!hasAddress && !everyInterface ? [LOCAL_ONLY] : []),
  ];
  return gaps.map(({ en, zh }) => `  ! ${en}\n    ${zh}\n`).join('');
}
