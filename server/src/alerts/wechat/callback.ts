import { callbackRefused } from '@safety/domain/alerts/channel-refusals';
import type { WechatSettings } from '@safety/domain/alerts/channel-settings';
import { wechatApi as api } from '@safety/domain/alerts/channels-api';
import { found } from '@safety/domain/common/refusal';
import { MINUTE, SECOND } from '@safety/domain/common/time';
import { z } from 'zod';

import type { Services } from '../../organisations/directories';
import { insert, type Write } from '../../platform/db/writes';
import { respond, type Route } from '../../platform/http/routes';
import { sameSecret } from '../../platform/keyring';
import type { Connections } from '../connections';
import { bindByScene, isBindingScene, unbindOpenid } from './binding';
import { holdReceipt } from './receipts';
import { decrypt, signatureOf, textReply } from './safe-mode';

const FRESH_FOR = 5 * MINUTE;
const LONGEST_BODY = 32 * 1024;
// In both languages, since a spent code no longer says whose it was.
const SPENT_CODE = [
  '此二维码已过期或已被使用，本次未能绑定。请在应用的“设置 → 微信提醒”中获取新的二维码。',
  'This code has expired or been used, so nothing was linked. Get a new one in the app, under Settings → WeChat alerts.',
].join('\n');

const envelope = z.object({ Encrypt: z.string() });
const identifier = z.string().regex(/^[ -~]{0,128}$/);
const event = z.object({
  FromUserName: identifier.min(1),
  ToUserName: identifier.default(''),
  Event: z.string().default(''),
  EventKey: z.string().default(''),
  MsgID: identifier.default(''),
  Status: z.string().default(''),
});

async function readXml<S extends z.ZodType>(schema: S, xml: unknown): Promise<z.output<S>> {
  if (typeof xml !== 'string' || xml.length > LONGEST_BODY || /<!(DOCTYPE|ENTITY)/i.test(xml)) {
    throw callbackRefused();
  }
  const { XMLParser } = await import('fast-xml-parser');
  try {
    // Values stay text, since a MsgID can exceed 2^53.
    return schema.parse(
      new XMLParser({ parseTagValue: false, processEntities: false }).parse(xml).xml,
    );
  } catch {
    throw callbackRefused();
  }
}

function checkSignature(
  settings: WechatSettings,
  { timestamp, nonce }: { timestamp: string; nonce: string },
  { signature, covering = '', now }: { signature: string; covering?: string; now: number },
): void {
  const isFresh = Math.abs(now - Number(timestamp) * SECOND) <= FRESH_FOR;
  if (!isFresh || !sameSecret(signature, signatureOf(settings, timestamp, nonce, covering))) {
    throw callbackRefused();
  }
}

async function effectsOf(
  services: Services,
  told: z.output<typeof event>,
  now: number,
): Promise<{ writes: Write[]; reply?: string }> {
  switch (told.Event) {
    case 'subscribe':
    case 'SCAN': {
      const scene = told.EventKey.replace(/^qrscene_/, '');
      const writes = await bindByScene(services, scene, told.FromUserName, now);
      return writes.length === 0 && isBindingScene(scene)
        ? { writes, reply: SPENT_CODE }
        : { writes };
    }
    case 'unsubscribe':
      return { writes: await unbindOpenid(services.db, told.FromUserName, now) };
    case 'TEMPLATESENDJOBFINISH':
      return { writes: holdReceipt(told.MsgID, told.Status, now) };
    default:
      return { writes: [] };
  }
}

/** False for a repeat, which changes nothing. It is known by its content, as it may be signed anew. */
async function commitOnce(
  { commit, keys }: Services,
  xml: string,
  writes: Write[],
  now: number,
): Promise<boolean> {
  const name = `wechat-callback:${keys.digest('wechat-callback', xml)}`;
  const repeat = callbackRefused();
  try {
    await commit([
      insert('counters', { name, value: 1, expiresAt: now + 2 * FRESH_FOR }, () => repeat),
      ...writes,
    ]);
    return true;
  } catch (error) {
    if (error === repeat) return false;
    throw error;
  }
}

/** Only safe mode is taken: in the other modes the signature does not cover the body. */
export function callbackRoutes(services: Services, wechat: Connections['wechat']): Route[] {
  return [
    respond(api.handshake, async ({ query, now }) => {
      checkSignature(found(await wechat.settings.current()), query, {
        signature: query.signature,
        now,
      });
      return query.echostr;
    }),

    respond(api.callback, async ({ query, request, now }) => {
      const settings = found(await wechat.settings.current());
      const { Encrypt } = await readXml(envelope, request.body);
      checkSignature(settings, query, { signature: query.msg_signature, covering: Encrypt, now });
      const xml = decrypt(settings, Encrypt);
      const told = await readXml(event, xml);
      const { writes, reply } = await effectsOf(services, told, now);
      const isNew = await commitOnce(services, xml, writes, now);
      return isNew && reply ? textReply(settings, told, reply, now) : 'success';
    }),
  ];
}
