import type { WechatSettings } from '@safety/domain/alerts/channel-settings';
import type { WechatTemplate } from '@safety/domain/alerts/channel-settings-api';
import { fillTemplate } from '@safety/domain/alerts/wechat-fields';
import { SECOND } from '@safety/domain/common/time';
import { z } from 'zod';

import type { Clock } from '../../platform/clock';
import type { Gateway, OnAnswer } from '../gateway';
import { type WechatClient, wechatClient } from './client';

const sendAnswer = z.object({ msgid: z.string().optional() });
const codeAnswer = z.object({ url: z.string() });
const templatesAnswer = z.object({
  template_list: z.array(
    z.object({ template_id: z.string(), title: z.string(), content: z.string() }),
  ),
});

export async function listTemplates(client: WechatClient): Promise<WechatTemplate[]> {
  const answer = await client.call('template/get_all_private_template', null, templatesAnswer);
  return answer.template_list.map(({ template_id: id, title, content }) => ({
    id,
    title,
    keys: [...content.matchAll(/([^\n{}]{0,100})\{\{\s*(\w+)\.DATA\s*\}\}/g)].map(
      ([, label = '', key = '']) => ({
        key,
        label: label.trim().replace(/[:：]$/, ''),
      }),
    ),
  }));
}

export interface OfficialAccount extends Gateway {
  client: WechatClient;
  /** What to draw as a QR code. Scanning it reports the scene to the callback. */
  codeFor(scene: string, lifetimeMs: number): Promise<string>;
}

export function officialAccount(
  settings: WechatSettings,
  clock: Clock,
  onAnswer?: OnAnswer,
): OfficialAccount {
  const client = wechatClient(settings, clock, onAnswer);
  return {
    client,
    perSecond: settings.perSecond,
    async send(_userId, _channel, _title, _body, { id, address, params }) {
      const message = {
        touser: address,
        template_id: settings.templateId,
        url: params.link || undefined,
        client_msg_id: id,
        data: fillTemplate(settings.fields, params),
      };
      const { msgid } = await client.call('message/template/send', message, sendAnswer);
      return { state: 'sent', gatewayId: msgid };
    },
    async codeFor(scene, lifetimeMs) {
      const code = {
        action_name: 'QR_STR_SCENE',
        expire_seconds: lifetimeMs / SECOND,
        action_info: { scene: { scene_str: scene } },
      };
      return (await client.call('qrcode/create', code, codeAnswer)).url;
    },
  };
}
