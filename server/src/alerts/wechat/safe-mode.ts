import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';

import { callbackRefused } from '@safety/domain/alerts/channel-refusals';
import type { WechatSettings } from '@safety/domain/alerts/channel-settings';
import { SECOND } from '@safety/domain/common/time';

/** Sixteen random bytes, then the length of the XML. */
const HEADER_BYTES = 20;
/** WeChat pads to this, which is not the cipher's own block. */
const BLOCK_BYTES = 32;

function keyAndIv({ aesKey }: WechatSettings): [Buffer, Buffer] {
  const key = Buffer.from(aesKey, 'base64');
  return [key, key.subarray(0, 16)];
}

export function signatureOf({ callbackToken }: WechatSettings, ...parts: string[]): string {
  return createHash('sha1')
    .update([callbackToken, ...parts].sort().join(''))
    .digest('hex');
}

export function decrypt(settings: WechatSettings, sealed: string): string {
  const bytes = Buffer.from(sealed, 'base64');
  if (bytes.length === 0 || bytes.length % BLOCK_BYTES !== 0) throw callbackRefused();
  const cipher = createDecipheriv('aes-256-cbc', ...keyAndIv(settings)).setAutoPadding(false);
  const padded = Buffer.concat([cipher.update(bytes), cipher.final()]);
  const end = HEADER_BYTES + padded.readUInt32BE(HEADER_BYTES - 4);
  const appId = padded.subarray(end, -padded.readUInt8(padded.length - 1)).toString();
  if (appId !== settings.appId) throw callbackRefused();
  return padded.subarray(HEADER_BYTES, end).toString();
}

function encrypt(settings: WechatSettings, xml: string): string {
  const header = randomBytes(HEADER_BYTES);
  header.writeUInt32BE(Buffer.byteLength(xml), HEADER_BYTES - 4);
  const plain = Buffer.concat([header, Buffer.from(xml + settings.appId)]);
  const padding = BLOCK_BYTES - (plain.length % BLOCK_BYTES);
  const cipher = createCipheriv('aes-256-cbc', ...keyAndIv(settings)).setAutoPadding(false);
  const padded = Buffer.concat([plain, Buffer.alloc(padding, padding)]);
  return Buffer.concat([cipher.update(padded), cipher.final()]).toString('base64');
}

function toXml(fields: Record<string, string | number>): string {
  const tags = Object.entries(fields).map(([name, value]) => {
    const content =
      typeof value === 'number' ? value : `<![CDATA[${value.replaceAll(']]>', '')}]]>`;
    return `<${name}>${content}</${name}>`;
  });
  return `<xml>${tags.join('')}</xml>`;
}

/** An answer to a callback that WeChat shows to the person as a chat message. */
export function textReply(
  settings: WechatSettings,
  callback: { FromUserName: string; ToUserName: string },
  text: string,
  now: number,
): string {
  const seconds = Math.floor(now / SECOND);
  const nonce = String(randomBytes(4).readUInt32BE());
  const sealed = encrypt(
    settings,
    toXml({
      ToUserName: callback.FromUserName,
      FromUserName: callback.ToUserName,
      CreateTime: seconds,
      MsgType: 'text',
      Content: text,
    }),
  );
  return toXml({
    Encrypt: sealed,
    MsgSignature: signatureOf(settings, String(seconds), nonce, sealed),
    TimeStamp: seconds,
    Nonce: nonce,
  });
}
