import { randomBytes } from 'node:crypto';

import { notConnected, wechatFailed } from '@safety/domain/alerts/channel-refusals';
import { wechatApi as api } from '@safety/domain/alerts/channels-api';
import { MINUTE, toIso } from '@safety/domain/common/time';

import { accountById } from '../../accounts/logins';
import { setWechat } from '../../accounts/wechat';
import type { Database } from '../../platform/db/tables';
import { insert, remove, update, type Write } from '../../platform/db/writes';
import { decide, respond, type Route } from '../../platform/http/routes';
import type { Platform } from '../../platform/services';
import { SendFailure } from '../gateway';
import { atMostHourly } from '../throttle';
import type { OfficialAccount } from './account';

const CODE_LIFETIME = 10 * MINUTE;
const CODES_AN_HOUR = 20;
const PURPOSE = 'wechat-scene';

/** Ends the binding of whichever account has this openid. */
export async function unbindOpenid(db: Database, openid: string, now: number): Promise<Write[]> {
  const holder = await db
    .selectFrom('users')
    .select('id')
    .where('wechatOpenid', '=', openid)
    .executeTakeFirst();
  return holder ? setWechat(db, holder.id, null, now) : [];
}

/** One WeChat belongs to one account, so a scan takes it from any other. */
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
  account: OfficialAccount | null,
): Route[] {
  return [
    respond(api.binding, async ({ caller }) => ({
      available: account !== null,
      bound: (await accountById(db, caller.userId)).wechatOpenid !== null,
    })),

    respond(api.createCode, async ({ caller: { userId: id }, now }) => {
      if (!account) throw notConnected('wechat');
      const scene = randomBytes(24).toString('hex');
      const expiresAt = now + CODE_LIFETIME;
      const writes = [
        remove('wechatCodes', { id }),
        insert('wechatCodes', { id, sceneHash: keys.digest(PURPOSE, scene), expiresAt }),
      ];
      await commit(atMostHourly(CODES_AN_HOUR, `wechat-code:${id}`, now, { writes, answer: null }));
      try {
        return { url: await account.codeFor(scene, CODE_LIFETIME), expiresAt: toIso(expiresAt) };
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
