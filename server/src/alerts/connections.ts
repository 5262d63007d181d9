import type { SmsSettings, WechatSettings } from '@safety/domain/alerts/channel-settings';

import type { Platform } from '../platform/services';
import type { Gateway } from './gateway';
import { type SettingsStore, settingsStore } from './setup/store';
import { smsGateway } from './sms/gateways';
import { smsSetup } from './sms/setup';
import { type OfficialAccount, officialAccount } from './wechat/account';
import { wechatSetup } from './wechat/setup';

interface Connection<Settings, Connected> {
  settings: SettingsStore<Settings>;
  /** Null while the channel is not connected. The same object until its settings change. */
  gateway(): Promise<Connected | null>;
}

export interface Connections {
  sms: Connection<SmsSettings, Gateway>;
  wechat: Connection<WechatSettings, OfficialAccount>;
}

function connection<Settings extends object, Connected>(
  settings: SettingsStore<Settings>,
  connect: (settings: Settings) => Connected,
): Connection<Settings, Connected> {
  const connected = new WeakMap<Settings, Connected>();
  return {
    settings,
    async gateway() {
      const current = await settings.current();
      if (!current) return null;
      const gateway = connected.get(current) ?? connect(current);
      connected.set(current, gateway);
      return gateway;
    },
  };
}

/** Throws a SetupError if the environment holds half of a set-up. */
export function openConnections(platform: Platform): Connections {
  return {
    sms: connection(settingsStore(platform, smsSetup), (settings) =>
      smsGateway(platform, settings),
    ),
    wechat: connection(settingsStore(platform, wechatSetup), (settings) =>
      officialAccount(settings, platform.clock),
    ),
  };
}
