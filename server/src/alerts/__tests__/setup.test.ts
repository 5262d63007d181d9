import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import {
  smsSettingsApi as sms,
  wechatSettingsApi,
} from '@safety/domain/alerts/channel-settings-api';
import { wechatApi } from '@safety/domain/alerts/channels-api';
import { expect, onTestFinished, test } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { createPlant } from '../../__tests__/support/plant';
import { createInstallation, startServer } from '../../__tests__/support/server';
import { createBackup } from '../../backup/backup';
import { restoreBackup } from '../../backup/restore';
import { coreSettings } from '../../platform/settings';
import { openConnections } from '../connections';
import { KEY, startHttpGateway } from './support/http-gateway';
import { startOfficialAccount } from './support/official-account';
import { healthOf, messageAbout } from './support/scene';

async function start(options = {}) {
  const server = await startServer(options);
  onTestFinished(server.close);
  const plant = await createPlant(server);
  return { server, plant, operator: plant.admin };
}
async function running(starting) {
  const standIn = await starting;
  onTestFinished(standIn.close);
  return standIn;
}
const outcomes = ({ steps }) => steps.map(({ step, outcome }) => `${step} ${outcome}`);

test('saved settings apply at once, wherever they are read, and keep their secret', async () => {
  const gateway = await running(startHttpGateway());
  const { server, plant, operator } = await start();
  const elsewhere = openConnections(server.services).sms;
  expect(await elsewhere.gateway()).toBeNull();

  const { version } = await operator.call(sms.save, { body: { ...gateway.settings, version: 0 } });
  expect(await elsewhere.gateway()).not.toBeNull();
  const shown = await operator.call(sms.get);
  expect(shown).toMatchObject({ source: 'screen', version, settings: { secret: '' } });

  await operator.call(sms.save, { body: { ...shown.settings, signature: '新名', version } });
  await refused(operator.call(sms.save, { body: { ...shown.settings, version } }), 409, 'conflict');
  expect((await messageAbout(server, await plant.hazard())).state).toBe('sent');
  const sent = new URLSearchParams(gateway.requests[0].body);
  expect([sent.get('apikey'), sent.get('text').slice(0, 4)]).toEqual([KEY, '【新名】']);

  const tables = ['channelSettings', 'auditEvents', 'storedAnswers', 'alerts'];
  const stored = JSON.stringify(
    await Promise.all(tables.map((table) => server.db.selectFrom(table).selectAll().execute())),
  );
  expect(stored).toContain('"action":"connect"');
  expect(stored).not.toContain(KEY);
  expect(stored).not.toContain(gateway.settings.url);

  await operator.call(sms.remove);
  expect(await elsewhere.gateway()).toBeNull();
  expect((await healthOf(plant, 'sms')).status).toBe('off');
  expect((await messageAbout(server, await plant.hazard())).state).toBe('recorded');
});

test('a test shows each step, masks the key, and never sends a stored key elsewhere', async () => {
  const [gateway, other] = [await running(startHttpGateway()), await running(startHttpGateway())];
  const { operator } = await start();
  const trial = (settings?) =>
    operator.call(sms.test, { body: { phone: '13800138000', settings } });
  await refused(trial(), 409, 'channel_not_connected');
  expect(outcomes(await trial(gateway.settings))).toEqual([
    'text passed',
    'answer passed',
    'verdict passed',
  ]);
  expect((await operator.call(sms.get)).source).toBe('none');

  await operator.call(sms.save, { body: gateway.settings });
  gateway.answer = ({ body }) => ({
    body: JSON.stringify({ code: 9, msg: `bad ${KEY} in ${body.split('&')[0]}` }),
  });
  expect((await trial()).steps.slice(1)).toEqual([
    {
      step: 'answer',
      outcome: 'passed',
      detail: 'HTTP 200\n{"code":9,"msg":"bad *** in apikey=***"}',
    },
    { step: 'verdict', outcome: 'failed', detail: 'code 9' },
  ]);

  await expect(trial({ ...other.settings, secret: '' })).rejects.toMatchObject({ field: 'secret' });
  expect(other.requests).toEqual([]);
});

test('the environment wins, as a whole connection or as one option', async () => {
  const gateway = await running(startHttpGateway());
  const { url, body } = gateway.settings;
  const env = {
    SMS_HTTP_URL: url,
    SMS_HTTP_KEY: KEY,
    SMS_HTTP_FORMAT: 'form',
    SMS_HTTP_BODY: body,
    SMS_HTTP_SUCCESS_FIELD: 'code',
    SMS_HTTP_SUCCESS_VALUE: '0',
  };
  const whole = await start({ env });
  expect(await whole.operator.call(sms.get)).toMatchObject({
    source: 'environment',
    settings: null,
  });
  await refused(
    whole.operator.call(sms.save, { body: gateway.settings }),
    409,
    'set_by_environment',
  );
  expect((await messageAbout(whole.server, await whole.plant.hazard())).state).toBe('sent');

  const part = await start({ env: { SMS_SIGNATURE: '环境' } });
  await part.operator.call(sms.save, { body: gateway.settings });
  expect(await part.operator.call(sms.get)).toMatchObject({
    overriddenBy: ['SMS_SIGNATURE'],
    fixedWording: { signature: '环境' },
  });
  await messageAbout(part.server, await part.plant.hazard());
  expect(new URLSearchParams(gateway.requests.at(-1).body).get('text')).toMatch(/^【环境】/);
});

test('saved settings come back with a restored backup', async () => {
  const gateway = await running(startHttpGateway());
  const scratch = mkdtempSync(join(tmpdir(), 'safety-backups-'));
  const [installation, other] = [await createInstallation(), await createInstallation()];
  onTestFinished(() =>
    Promise.all([installation.destroy(), other.destroy()]).then(() =>
      rmSync(scratch, { recursive: true }),
    ),
  );
  const { server, operator } = await start({ installation });
  await operator.call(sms.save, { body: gateway.settings });
  await createBackup(server.services, join(scratch, 'backup'));
  await restoreBackup(coreSettings.parse(other.env), server.services.log, join(scratch, 'backup'));

  const restored = await startServer({ installation: other });
  onTestFinished(restored.close);
  expect(await openConnections(restored.services).sms.settings.current()).toMatchObject(
    gateway.settings,
  );
});

test('WeChat is connected by picking a template, with every kind of key', async () => {
  const wechat = await running(startOfficialAccount());
  const { server, plant, operator } = await start();
  const api = wechatSettingsApi;
  const wrong = { ...wechat.settings, appSecret: 'wrong' };
  await expect(operator.call(api.templates, { body: wrong })).rejects.toThrow(/40001/);
  expect(outcomes(await operator.call(api.test, { body: { settings: wrong } }))).toEqual([
    'token failed',
  ]);

  const { items } = await operator.call(api.templates, { body: wechat.settings });
  const template = items.find(({ id }) => id === 'every-kind');
  expect(template.keys).toContainEqual({ key: 'phrase1', label: 'Field phrase1' });
  const words = {
    amount5: '¥0',
    phone_number8: '0510-1234567',
    car_number9: '苏B12345',
    letter10: 'EHS',
    symbol11: '!',
    remark: '请尽快处理',
  };
  const facts = { phrase1: ['level'], number3: ['number'], date6: ['time'] };
  const fields = template.keys.map(({ key }) =>
    key in words
      ? { key, words: words[key] }
      : { key, facts: facts[key] ?? ['headline', 'summary'] },
  );
  const file = { verifyFile: 'MP_verify_Ab12.txt', verifyText: 'Ab12' };
  const save = (fields) =>
    operator.call(api.save, {
      body: { ...wechat.settings, ...file, templateId: template.id, fields },
    });
  await expect(save(fields.slice(1))).rejects.toThrow(/no value: phrase1/);
  await expect(save([{ key: 'phrase1', words: 'OK' }])).rejects.toThrow(/5 Chinese characters/);
  await save(fields);

  expect(await (await fetch(`${server.url}/MP_verify_Ab12.txt`)).text()).toBe('Ab12');
  expect((await fetch(`${server.url}/MP_verify_other.txt`)).status).toBe(404);
  const trial = () => operator.call(api.test, { body: {} });
  expect(outcomes(await trial())).toEqual(['token passed', 'mapping passed', 'message skipped']);
  for (const person of [operator, plant.head]) {
    await person.call(wechatApi.createCode);
    await wechat.scan(server, `openid-${person.id}`);
  }
  const passed = await trial();
  expect(outcomes(passed).at(-1)).toBe('message passed');
  const hazard = await plant.hazard('reported', {
    title: '3号配电箱🔥门损坏，带电部位裸露且附近堆放了大量纸箱',
  });
  expect((await messageAbout(server, hazard, 'wechat')).state).toBe('sent');

  const shown = JSON.stringify([passed, await operator.call(api.get)]);
  const { appSecret, callbackToken, aesKey } = wechat.settings;
  for (const secret of [appSecret, callbackToken, aesKey, wechat.token])
    expect(shown).not.toContain(secret);
});
