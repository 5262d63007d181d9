import { createDecipheriv, createHash } from 'node:crypto';

import { callbackRefused } from '@safety/domain/alerts/channel-refusals';
import { wechatApi as api } from '@safety/domain/alerts/channels-api';
import { found } from '@safety/domain/common/refusal';
import { MINUTE, SECOND } from '@safety/domain/common/time';
import { z } from 'zod';

import type { Services } from '../../organisations/directories';
import { insert, type Write } from '../../platform/db/writes';
import { respond, type Route } from '../../platform/http/routes';
import { sameSecret } from '../../platform/keyring';
import { bindByScene, unbindOpenid } from './binding';
import { holdReceipt } from './receipts';
import type { WechatSettings } from './settings';

const FRESH_FOR = 5 * MINUTE;
const LONGEST_BODY = 32 * 1024;
/** Sixteen random bytes, then the length of the XML. */
const HEADER_BYTES = 20;

const envelope = z.object({ Encrypt: z.string() });
const identifier = z.string().regex(/^[ -~]{0,128}$/);
const event = z.object({
  FromUserName: identifier.min(1),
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
  const signed = [settings.WECHAT_CALLBACK_TOKEN, timestamp, nonce, covering].sort().join('');
  const isFresh = Math.abs(now - Number(timestamp) * SECOND) <= FRESH_FOR;
  if (!isFresh || !sameSecret(signature, createHash('sha1').update(signed).digest('hex'))) {
    throw callbackRefused();
  }
}

function decrypt({ WECHAT_AES_KEY: key, WECHAT_APP_ID }: WechatSettings, sealed: string): string {
  const bytes = Buffer.from(sealed, 'base64');
  if (bytes.length === 0 || bytes.length % 32 !== 0) throw callbackRefused();
  // WeChat pads to 32 bytes, which is not the cipher's own block.
  const cipher = createDecipheriv('aes-256-cbc', key, key.subarray(0, 16)).setAutoPadding(false);
  const padded = Buffer.concat([cipher.update(bytes), cipher.final()]);
  const end = HEADER_BYTES + padded.readUInt32BE(HEADER_BYTES - 4);
  const appId = padded.subarray(end, -padded.readUInt8(padded.length - 1)).toString();
  if (appId !== WECHAT_APP_ID) throw callbackRefused();
  return padded.subarray(HEADER_BYTES, end).toString();
}

async function effectsOf(
  services: Services,
  told: z.output<typeof event>,
  now: number,
): Promise<Write[]> {
  switch (told.Event) {
    case 'subscribe':
    case 'SCAN':
      return bindByScene(services, told.EventKey.replace(/^qrscene_/, ''), told.FromUserName, now);
    case 'unsubscribe':
      return unbindOpenid(services.db, told.FromUserName, now);
    case 'TEMPLATESENDJOBFINISH':
      return holdReceipt(told.MsgID, told.Status, now);
    default:
      return [];
  }
}

/** Only safe mode is taken: in the other modes the signature does not cover the body. */
export function callbackRoutes(services: Services, given: WechatSettings | null): Route[] {
  return [
    respond(api.handshake, ({ query, now }) => {
      checkSignature(found(given), query, { signature: query.signature, now });
      return query.echostr;
    }),

    respond(api.callback, async ({ query, request, now }) => {
      const settings = found(given);
      const { Encrypt } = await readXml(envelope, request.body);
      checkSignature(settings, query, { signature: query.msg_signature, covering: Encrypt, now });
      const told = await readXml(event, decrypt(settings, Encrypt));
      const seen = {
        name: `wechat-callback:${query.msg_signature}`,
        value: 1,
        expiresAt: now + 2 * FRESH_FOR,
      };
      await services.commit([
        insert('counters', seen, callbackRefused),
        ...(await effectsOf(services, told, now)),
      ]);
      return 'success';
    }),
  ];
}
