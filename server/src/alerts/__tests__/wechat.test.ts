import { accountApi } from '@safety/domain/accounts/api';
import { channelApi, wechatApi as api } from '@safety/domain/alerts/channels-api';
import { HOUR, MINUTE } from '@safety/domain/common/time';
import { peopleApi } from '@safety/domain/organisations/people-api';
import sharp from 'sharp';
import { encode } from 'uqr';
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import { createOrganisation, createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { startOfficialAccount } from './support/official-account';
import { actionsOn, healthOf, messageAbout } from './support/scene';
import { startSmsReceiver } from './support/sms-receiver';

let server, plant, wechat, sms;
const isBound = async (person) => (await person.call(api.binding)).bound;
async function bind(person, openid) {
  await person.call(api.createCode);
  expect(await (await wechat.scan(server, openid)).text()).toBe('success');
}

beforeAll(async () => {
  [wechat, sms] = await Promise.all([startOfficialAccount(), startSmsReceiver()]);
  server = await startServer({
    env: { ...wechat.env, ...sms.env, PUBLIC_URL: 'https://safety.example.com' },
  });
  plant = await createPlant(server);
  await plant.head.call(accountApi.setLanguage, { body: { language: 'zh' } });
  await bind(plant.head, 'openid-head');
});
afterAll(() => server.close().then(() => Promise.all([wechat.close(), sms.close()])));
beforeEach(() => {
  Object.assign(wechat, { messages: [], tokenRequests: 0, beforeAnswer: async () => {} });
  server.clock.advance(1000);
});

const stateOf = (hazard) => messageAbout(server, hazard, 'wechat');

describe('sending', () => {
  test('values are fitted to their fields, and a receipt finds a msgid above 2^53', async () => {
    const hazard = await plant.hazard('reported', {
      title: '配电箱门损坏🔥带电部位裸露且附近🔥堆放了大量纸箱',
    });
    const message = await stateOf(hazard);
    const [sent] = wechat.messages;
    expect(sent).toMatchObject({
      touser: 'openid-head',
      client_msg_id: message.id,
      url: expect.stringContaining(`https://safety.example.com/hazards/${hazard.id}`),
      data: {
        thing1: { value: '一般 配电箱门损坏🔥带电部位裸露且附…' },
        character_string2: { value: hazard.number },
      },
    });
    expect(message).toMatchObject({ state: 'sent', gatewayId: sent.msgid });
    expect(wechat.tokenRequests).toBe(0);

    await wechat.receipt(server, { ...sent, msgid: String(BigInt(sent.msgid) + 1n) });
    expect((await stateOf(hazard)).state).toBe('sent');
    await wechat.receipt(server, sent);
    expect((await stateOf(hazard)).state).toBe('delivered');
    await wechat.receipt(server, sent, 'failed: system failed');
    expect((await stateOf(hazard)).state).toBe('delivered');
  });

  test("a receipt that overtakes the send's answer is kept for it", async () => {
    wechat.beforeAnswer = (sent) => wechat.receipt(server, sent, 'failed:user block');
    const hazard = await plant.hazard();
    await server.sweep();
    server.clock.advance(5000);
    expect(await stateOf(hazard)).toMatchObject({ state: 'failed', fault: 'recipient' });
    expect((await healthOf(plant, 'wechat')).status).toBe('working');
  });

  test('a token that has lapsed is fetched again, once', async () => {
    wechat.token = 'the-next-token';
    expect(await stateOf(await plant.hazard())).toMatchObject({ state: 'sent', retries: 0 });
    expect(wechat.tokenRequests).toBe(1);
  });

  test.each([
    [[-1], 'unavailable', 'sent'],
    [[45011], 'unavailable', 'sent'],
    [[40164], 'setup', 'sent'],
    [[40014, 40001], 'setup', 'sent'],
    [[43101], 'recipient', 'failed'],
    [[47003], 'setup', 'sent'],
    [[47001], 'rejected', 'failed'],
  ])('%j is a fault of kind %s, ends as %s, and holds up no SMS', async (errcodes, fault, end) => {
    wechat.errcodes = [...errcodes];
    const hazard = await plant.hazard();
    const message = await stateOf(hazard);
    expect(message).toMatchObject({ fault, faultCode: `errcode ${errcodes.at(-1)}` });
    expect((await messageAbout(server, hazard, 'sms')).state).toBe('sent');
    server.clock.advance(MINUTE);
    expect((await stateOf(hazard)).state).toBe(end);
    expect(await actionsOn(server, message)).toEqual(end === 'sent' ? ['retry', 'send'] : ['fail']);
  });

  test('a message whose answer was lost is retried under its id, and arrives once', async () => {
    wechat.beforeAnswer = async () => 'garble';
    const hazard = await plant.hazard();
    expect((await stateOf(hazard)).fault).toBe('unavailable');
    wechat.beforeAnswer = async () => {};
    server.clock.advance(MINUTE);
    expect((await stateOf(hazard)).state).toBe('sent');
    expect(wechat.messages).toHaveLength(1);
  });

  test('a value that WeChat refuses is reported with its key', async () => {
    const env = {
      ...wechat.env,
      WECHAT_TEMPLATE_FIELDS: 'thing1="一,二",character_string2=number',
    };
    const mistyped = await startServer({ env });
    onTestFinished(mistyped.close);
    const { head, hazard } = await createPlant(mistyped);
    await head.call(api.createCode);
    await wechat.scan(mistyped, 'openid-other');
    expect(await messageAbout(mistyped, await hazard(), 'wechat')).toMatchObject({
      state: 'queued',
      fault: 'setup',
      faultCode: 'errcode 47003 thing3',
    });
  });

  test('a spent quota pauses the channel', async () => {
    wechat.errcodes = [45009];
    await stateOf(await plant.hazard());
    server.clock.advance(10 * MINUTE);
    expect((await stateOf(await plant.hazard())).state).toBe('queued');
    expect(await healthOf(plant, 'wechat')).toMatchObject({
      status: 'failing',
      fault: { kind: 'quota' },
    });
    server.clock.advance(HOUR);
    await server.sweep();
    expect(wechat.messages).toHaveLength(2);
  });

  test('a wrong secret is reported to whoever asks for a code', async () => {
    const { secret } = wechat;
    Object.assign(wechat, { secret: 'another', token: 'another' });
    await expect(plant.worker.call(api.createCode)).rejects.toThrow(/set-up is wrong.*40001/);
    wechat.secret = secret;
  });

  test('a test needs a binding, and fills the fields that it has no facts for', async () => {
    const sendTest = () => plant.admin.call(channelApi.sendTest, { body: { channel: 'wechat' } });
    await expect(sendTest()).rejects.toMatchObject({ code: 'no_address' });
    await bind(plant.admin, 'openid-admin');
    await sendTest();
    await server.sweep();
    expect(wechat.messages).toMatchObject([
      { touser: 'openid-admin', data: { character_string2: { value: '-' } } },
    ]);
  });
});

describe('binding', () => {
  const openidIn = async (orgId, { id }) =>
    (await server.services.directoryOf(orgId)).members.get(id).wechatOpenid;

  test('a code works once, for ten minutes, until a newer one is made', async () => {
    const { officer } = plant;
    await officer.call(api.createCode);
    await officer.call(api.createCode);
    await wechat.scan(server, 'openid-officer', wechat.scenes.at(-2));
    server.clock.advance(10 * MINUTE);
    const late = await wechat.scan(server, 'openid-officer');
    expect(wechat.readReply(await late.text())).toEqual({
      to: 'openid-officer',
      text: expect.stringContaining('已过期'),
    });
    expect(await isBound(officer)).toBe(false);
    expect(await (await wechat.scan(server, 'openid-officer', 'a-poster')).text()).toBe('success');

    await bind(officer, 'openid-officer');
    await wechat.scan(server, 'openid-onlooker');
    expect(await openidIn(plant.orgId, officer)).toBe('openid-officer');
    await officer.call(api.unbind);
    expect(await openidIn(plant.orgId, officer)).toBeNull();
    expect((await actionsOn(server, officer)).slice(-2)).toEqual(['bind_wechat', 'unbind_wechat']);
  });

  test('the code comes as a PNG that holds its address', async () => {
    const { url, image } = await plant.worker.call(api.createCode);
    const png = sharp(Buffer.from(image.replace('data:image/png;base64,', ''), 'base64'));
    const { data, size } = encode(url, { ecc: 'M', border: 4 });
    const pixels = await png
      .resize({ width: size, kernel: 'nearest' })
      .greyscale()
      .raw()
      .toBuffer();
    expect([...pixels].map((shade) => shade === 0)).toEqual(data.flat());
  });

  test('a scan that WeChat sends three times binds once', async () => {
    wechat.answersLost = 2;
    await bind(plant.rectifier, 'openid-rectifier');
    expect(
      (await actionsOn(server, plant.rectifier)).filter((action) => action.endsWith('wechat')),
    ).toEqual(['bind_wechat']);
  });

  test('it moves with a scan, reaches an organisation once joined, and ends on unfollowing', async () => {
    const { leader, bystander } = plant;
    await bind(bystander, 'openid-shared');
    await bind(leader, 'openid-shared');
    expect(await isBound(bystander)).toBe(false);

    const rival = await createOrganisation(server, { name: 'Rival' });
    const body = { name: 'Lee', phone: leader.phone, roles: ['worker'] };
    const { inviteCode } = await rival.call(peopleApi.invite, { body });
    expect(await openidIn(rival.orgId, leader)).toBeNull();
    await leader.call(accountApi.join, { body: { code: inviteCode } });
    expect(await openidIn(rival.orgId, leader)).toBe('openid-shared');

    await wechat.callback(server, { FromUserName: 'openid-shared', Event: 'unsubscribe' })();
    for (const { orgId } of [plant, rival]) expect(await openidIn(orgId, leader)).toBeNull();
  });
});

describe('callbacks', () => {
  const unfollow = (options?) =>
    wechat.callback(server, { FromUserName: 'openid-head', Event: 'unsubscribe' }, options);

  test('the address check is echoed only when signed', async () => {
    const check = (options?) =>
      server.anonymous.send(api.handshake, {
        query: { ...wechat.signedQuery(server, options), echostr: '4711' },
      });
    expect(await (await check()).text()).toBe('4711');
    expect((await check({ token: 'guess' })).status).toBe(403);
  });

  test.each([
    ['signed with another token', { token: 'guess' }],
    ['for another account', { appId: 'wxffffffffffffffff' }],
    ['too old', { age: 6 * MINUTE }],
    ['not in safe mode', { rewrite: (_, plain) => plain }],
    ['altered', { rewrite: (body) => body.replace('CDATA[', 'CDATA[AAAA') }],
    ['with a DTD', { rewrite: (body) => `<!DOCTYPE xml [<!ENTITY a "b">]>${body}` }],
    ['that is not XML', { rewrite: () => '<<<' }],
  ])('one %s is refused', async (_, options) => {
    expect((await unfollow(options)()).status).toBe(403);
    expect(await isBound(plant.head)).toBe(true);
  });

  test('a repeat is answered with success, and changes nothing', async () => {
    const post = unfollow();
    expect((await post()).status).toBe(200);
    await bind(plant.head, 'openid-head');
    expect(await (await post()).text()).toBe('success');
    expect(await isBound(plant.head)).toBe(true);
  });
});
