import { createCipheriv, createDecipheriv, createHash, randomBytes, randomUUID } from 'node:crypto';

import { serveOnLoopback } from './loopback';

const APP_ID = 'wx0123456789abcdef';
const SECRET = 'the-app-secret';
const CALLBACK_TOKEN = 'callbacktoken';
const AES_KEY = 'abcdefghijklmnopqrstuvwxyz0123456789ABCDEFG';
const TEMPLATE_ID = 'hazard-template';

/** Each template's keys, with the documented limits of their kinds. */
const TEMPLATES = {
  [TEMPLATE_ID]: {
    thing1: /^[^\r\n]{1,20}$/,
    character_string2: /^[ -~]{1,32}$/,
    thing3: /^[^\r\n]{1,20}$/,
    time4: /^\d{4}-\d\d-\d\d \d\d:\d\d$/,
    const5: /^安全隐患$/,
  },
  'every-kind': {
    phrase1: /^\p{sc=Han}{1,5}$/u,
    short_thing2: /^.{1,5}$/,
    number3: /^[\d.]{1,32}$/,
    amount5: /^[¥￥$]?\d{1,10}(\.\d+)?元?$/,
    date6: /^\d{4}-\d\d-\d\d( \d\d:\d\d)?$/,
    name7: /^(\D{1,10}|[ -/:-~]{1,20})$/,
    phone_number8: /^[\d+-]{1,17}$/,
    car_number9: /^.[A-Z\d]{0,6}.$/,
    letter10: /^[a-z]{1,32}$/i,
    symbol11: /^\W{1,5}$/,
    first: /^.+$/,
    keyword1: /^.+$/,
    remark: /^.+$/,
  },
};

const sha1 = (parts: string[]) => createHash('sha1').update(parts.sort().join('')).digest('hex');

function encrypt(xml: string, appId: string) {
  const key = Buffer.from(`${AES_KEY}=`, 'base64');
  const length = Buffer.alloc(4);
  length.writeUInt32BE(Buffer.byteLength(xml));
  const plain = Buffer.concat([randomBytes(16), length, Buffer.from(xml + appId)]);
  const padding = 32 - (plain.length % 32);
  const cipher = createCipheriv('aes-256-cbc', key, key.subarray(0, 16)).setAutoPadding(false);
  const padded = Buffer.concat([plain, Buffer.alloc(padding, padding)]);
  return Buffer.concat([cipher.update(padded), cipher.final()]).toString('base64');
}

/** The text of an encrypted reply to a callback, if it is properly signed. */
function readReply(xml: string) {
  const tag = (name: string, within = xml) =>
    new RegExp(`<${name}>(?:<!\\[CDATA\\[)?(.*?)(?:]]>)?</${name}>`, 's').exec(within)?.[1] ?? '';
  const signed = [CALLBACK_TOKEN, tag('TimeStamp'), tag('Nonce'), tag('Encrypt')];
  if (sha1(signed) !== tag('MsgSignature')) return null;
  const key = Buffer.from(`${AES_KEY}=`, 'base64');
  const cipher = createDecipheriv('aes-256-cbc', key, key.subarray(0, 16)).setAutoPadding(false);
  const plain = Buffer.concat([cipher.update(tag('Encrypt'), 'base64'), cipher.final()]);
  const reply = plain.subarray(20, 20 + plain.readUInt32BE(16)).toString();
  return { to: tag('ToUserName', reply), text: tag('Content', reply) };
}

interface Spoiling {
  token?: string;
  appId?: string;
  age?: number;
  rewrite?(body: string, plainXml: string): string;
}

interface Target {
  url: string;
  clock: { now(): number };
}

/** A stand-in for WeChat's API, written from its documentation. Give its `env` to the server. */
export async function startOfficialAccount() {
  // Odd and above 2^53, so that reading it as a number changes it.
  let msgid = 4_000_000_000_000_000_001n;

  async function send(message) {
    if (account.errcodes.length > 0) return { errcode: account.errcodes.shift() };
    const template = TEMPLATES[message.template_id];
    if (!template) return { errcode: 40037 };
    if (!account.followers.has(message.touser)) return { errcode: 43004 };
    const [unfit] =
      Object.entries<RegExp>(template).find(
        ([key, limit]) => !limit.test(message.data[key]?.value ?? ''),
      ) ?? [];
    if (unfit)
      return { errcode: 47003, errmsg: `argument invalid! data.${unfit}.value invalid rid: 1` };
    let taken = account.messages.find(
      ({ client_msg_id }) => client_msg_id === message.client_msg_id,
    );
    if (!taken) account.messages.push((taken = { ...message, msgid: String((msgid += 2n)) }));
    const lost = await account.beforeAnswer(taken);
    if (lost === 'garble') return 'Bad gateway';
    return `{"errcode":0,"errmsg":"ok","msgid":${taken.msgid}}`;
  }

  function answer({ pathname, searchParams }: URL, body) {
    if (pathname === '/cgi-bin/stable_token') {
      account.tokenRequests += 1;
      if (body.grant_type !== 'client_credential' || body.force_refresh) return { errcode: 40002 };
      if (body.appid !== APP_ID) return { errcode: 40013 };
      if (body.secret !== account.secret) return { errcode: 40001 };
      return { access_token: account.token, expires_in: 7200 };
    }
    if (searchParams.get('access_token') !== account.token) return { errcode: 42001 };
    if (pathname === '/cgi-bin/message/template/send') return send(body);
    if (pathname === '/cgi-bin/template/get_all_private_template') {
      const template_list = Object.entries(TEMPLATES).map(([id, keys]) => ({
        template_id: id,
        title: id === TEMPLATE_ID ? '隐患整改通知' : '综合通知',
        content: Object.keys(keys)
          .map((key) => `Field ${key}:{{${key}.DATA}}`)
          .join('\n'),
      }));
      return { template_list };
    }
    const scene = body.action_info?.scene?.scene_str ?? '';
    const isCode = pathname === '/cgi-bin/qrcode/create' && body.action_name === 'QR_STR_SCENE';
    if (!isCode || !/^.{1,64}$/.test(scene)) return { errcode: 47001 };
    account.scenes.push(scene);
    return {
      ticket: 'ticket',
      expire_seconds: body.expire_seconds,
      url: `${url}/q/${randomUUID()}`,
    };
  }

  const { url, close } = await serveOnLoopback(async (request, body) => {
    const result = await answer(new URL(request.url ?? '', url), JSON.parse(body || '{}'));
    return { body: typeof result === 'string' ? result : JSON.stringify(result) };
  });

  function signedQuery(server: Target, { token = CALLBACK_TOKEN, age = 0 } = {}) {
    const timestamp = String(Math.floor((server.clock.now() - age) / 1000));
    const nonce = String(randomBytes(4).readUInt32BE());
    return { timestamp, nonce, signature: sha1([token, timestamp, nonce]) };
  }

  /** A safe-mode callback, as a function that posts it. The options spoil it in one way each. */
  function callback(server: Target, fields: object, options: Spoiling = {}) {
    const { token = CALLBACK_TOKEN, appId = APP_ID, rewrite = (body) => body } = options;
    const tags = Object.entries({
      ToUserName: 'gh_account',
      CreateTime: Math.floor(server.clock.now() / 1000),
      MsgType: 'event',
      ...fields,
    }).map(
      ([name, value]) => `<${name}>${name === 'MsgID' ? value : `<![CDATA[${value}]]>`}</${name}>`,
    );
    const xml = `<xml>${tags.join('')}</xml>`;
    const sealed = encrypt(xml, appId);
    const signed = signedQuery(server, options);
    const query = new URLSearchParams({
      ...signed,
      encrypt_type: 'aes',
      msg_signature: sha1([token, signed.timestamp, signed.nonce, sealed]),
    });
    const body = rewrite(`<xml><Encrypt><![CDATA[${sealed}]]></Encrypt></xml>`, xml);
    return () =>
      fetch(`${server.url}/api/channels/wechat/callback?${query}`, {
        method: 'POST',
        headers: { 'content-type': 'text/xml' },
        body,
      });
  }

  /** Sends a callback as WeChat does: again, up to three times, while no answer is heard. */
  async function deliver(server: Target, fields: object) {
    let response = await callback(server, fields)();
    for (let retries = 0; retries < 3 && (!response.ok || account.answersLost-- > 0); retries++) {
      response = await callback(server, fields)();
    }
    return response;
  }

  const account = {
    /** For the form, in place of `env`. */
    settings: {
      apiUrl: url,
      appId: APP_ID,
      appSecret: SECRET,
      callbackToken: CALLBACK_TOKEN,
      aesKey: AES_KEY,
      templateId: TEMPLATE_ID,
      fields: [{ key: 'thing1', facts: ['summary'] }],
    },
    /** How many of the next answers to a callback come too late to be heard. */
    answersLost: 0,
    readReply,
    env: {
      WECHAT_API_URL: url,
      WECHAT_APP_ID: APP_ID,
      WECHAT_APP_SECRET: SECRET,
      WECHAT_CALLBACK_TOKEN: CALLBACK_TOKEN,
      WECHAT_AES_KEY: AES_KEY,
      WECHAT_TEMPLATE_ID: TEMPLATE_ID,
      WECHAT_TEMPLATE_FIELDS:
        'thing1=level+summary,character_string2=number,thing3=place,time4=time,const5=安全隐患',
    },
    secret: SECRET,
    token: randomUUID(),
    tokenRequests: 0,
    /** What the next sends are answered with, in order. */
    errcodes: [] as number[],
    followers: new Set<string>(),
    scenes: [] as string[],
    messages: [] as { touser: string; msgid: string; client_msg_id: string }[],
    beforeAnswer: async (_message): Promise<unknown> => undefined,
    signedQuery,
    callback,
    /** Someone scans a code, by default the newest. */
    scan(server: Target, openid: string, scene = account.scenes.at(-1)) {
      const event = account.followers.has(openid)
        ? { Event: 'SCAN', EventKey: scene }
        : { Event: 'subscribe', EventKey: `qrscene_${scene}` };
      account.followers.add(openid);
      return deliver(server, { FromUserName: openid, ...event });
    },
    receipt: (server: Target, { touser, msgid }, Status = 'success') =>
      deliver(server, {
        FromUserName: touser,
        Event: 'TEMPLATESENDJOBFINISH',
        MsgID: msgid,
        Status,
      }),
    close,
  };
  return account;
}
