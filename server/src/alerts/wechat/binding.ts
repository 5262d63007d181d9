import { randomBytes } from 'node:crypto';

import { notConnected, wechatFailed } from '@safety/domain/alerts/channel-refusals';
import { wechatApi as api } from '@safety/domain/alerts/channels-api';
import { MINUTE, toIso } from '@safety/domain/common/time';

import { accountById } from '../../accounts/logins';
import { setWechat } from '../../accounts/wechat';
import { loadSharp } from '../../evidence/images';
import type { Database } from '../../platform/db/tables';
import { insert, remove, update, type Write } from '../../platform/db/writes';
import { decide, respond, type Route } from '../../platform/http/routes';
import type { Platform } from '../../platform/services';
import type { Connections } from '../connections';
import { SendFailure } from '../gateway';
import { atMostHourly } from '../throttle';

const CODE_LIFETIME = 10 * MINUTE;
const CODES_AN_HOUR = 20;
const PURPOSE = 'wechat-scene';
const SCENE_BYTES = 24;
const PIXELS_A_SQUARE = 10;

/** The account may have other QR codes, whose scans are none of our business. */
export function isBindingScene(scene: string): boolean {
  return scene.length === SCENE_BYTES * 2 && /^[\da-f]+$/.test(scene);
}

/** A PNG, since a long press in WeChat reads an image and may not read a drawing. */
async function qrImage(url: string): Promise<string> {
  const [sharp, { encode }] = await Promise.all([loadSharp(), import('uqr')]);
  const { data, size } = encode(url, { ecc: 'M', border: 4 });
  const squares = Buffer.from(data.flat().map((dark) => (dark ? 0 : 255)));
  const png = await sharp(squares, { raw: { width: size, height: size, channels: 1 } })
    .resize({ width: size * PIXELS_A_SQUARE, kernel: 'nearest' })
    .png()
    .toBuffer();
  return `data:image/png;base64,${png.toString('base64')}`;
}

/** Ends the binding of whichever account has this openid. */
export async function unbindOpenid(db: Database, openid: string, now: number): Promise<Write[]> {
  const holder = await db
    .selectFrom('users')
    .select('id')
    .where('wechatOpenid', '=', openid)
    .executeTakeFirst();
  return holder ? setWechat(db, holder.id, null, now) : [];
}

/** No writes if the code is spent. One WeChat belongs to one account, so a scan takes it from any other. */
export async function bindByScene(
  { db, keys }: Platform,
  scene: string,
  openid: string,
  now: number,
): Promise<Write[]> {
  const code = await db
    .selectFrom('wechatCodes')
    .selectAll()
    .where('sceneHash', '=', keys.digest(PURPOSE, scene))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (!code) return [];
  return [
    update('wechatCodes', code, { expiresAt: 0 }),
    ...(await unbindOpenid(db, openid, now)),
    ...(await setWechat(db, code.id, openid, now)),
  ];
}

export function bindingRoutes(
  { db, keys, commit }: Platform,
  wechat: Connections['wechat'],
): Route[] {
  return [
    respond(api.binding, async ({ caller }) => ({
      available: (await wechat.gateway()) !== null,
      bound: (await accountById(db, caller.userId)).wechatOpenid !== null,
    })),

    respond(api.createCode, async ({ caller: { userId: id }, now }) => {
      const account = await wechat.gateway();
      if (!account) throw notConnected('wechat');
      const scene = randomBytes(SCENE_BYTES).toString('hex');
      const expiresAt = now + CODE_LIFETIME;
      const writes = [
        remove('wechatCodes', { id }),
        insert('wechatCodes', { id, sceneHash: keys.digest(PURPOSE, scene), expiresAt }),
      ];
      await commit(atMostHourly(CODES_AN_HOUR, `wechat-code:${id}`, now, { writes, answer: null }));
      try {
        const url = await account.codeFor(scene, CODE_LIFETIME);
        return { url, image: await qrImage(url), expiresAt: toIso(expiresAt) };
      } catch (error) {
        throw error instanceof SendFailure ? wechatFailed(error.fault, error.code) : error;
      }
    }),

    decide(api.unbind, async ({ caller, now }) => {
      const { id, wechatOpenid } = await accountById(db, caller.userId);
      return { writes: wechatOpenid ? await setWechat(db, id, null, now) : [], answer: {} };
    }),
  ];
}
