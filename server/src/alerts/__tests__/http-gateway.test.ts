import { accountApi } from '@safety/domain/accounts/api';
import { smsSettingsApi as api } from '@safety/domain/alerts/channel-settings-api';
import { channelApi } from '@safety/domain/alerts/channels-api';
import { MINUTE } from '@safety/domain/common/time';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test, vi } from 'vitest';

import { createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { sendTemplated } from '../templated-request';
import { KEY, startHttpGateway } from './support/http-gateway';
import { healthOf, messageAbout } from './support/scene';

let server, plant, gateway;
const save = (changes = {}) =>
  plant.admin.call(api.save, { body: { ...gateway.settings, ...changes } });

beforeAll(async () => {
  gateway = await startHttpGateway();
  server = await startServer({ env: { PUBLIC_URL: 'https://safety.example.com' } });
  plant = await createPlant(server);
  await plant.head.call(accountApi.setLanguage, { body: { language: 'zh' } });
});
afterAll(() => server.close().then(gateway.close));
beforeEach(async () => {
  gateway.reset();
  server.clock.advance(MINUTE);
  await save();
});
afterEach(() => vi.restoreAllMocks());

test('a hazard goes out in the one template, to a national number, with no link', async () => {
  const hazard = await plant.hazard('reported', {
    title: '【急】1#泵漏油&text=x 见http://evil.example/a',
  });
  expect((await messageAbout(server, hazard)).state).toBe('sent');
  expect(Object.fromEntries(new URLSearchParams(gateway.requests[0].body))).toEqual({
    apikey: KEY,
    mobile: plant.head.phone,
    text: `【江畔】安全提醒：新隐患。级别：一般，编号：${hazard.number}，地点：Workshop，内容：急 1号泵漏油&text=x 见，补充：无。请在应用中查看。`,
  });
});

test.each([
  ['{"code":3,"msg":"no balance"}', 'code 3'],
  [`{"code":"bad key ${KEY}"}`, 'REFUSED'],
  ['<html>Sign in to the network</html>', 'BAD_ANSWER'],
  ['', 'BAD_ANSWER'],
])(
  'HTTP 200 with %j is not sent, and goes out once the gateway takes it',
  async (body, faultCode) => {
    gateway.answer = () => ({ body });
    const hazard = await plant.hazard();
    expect(await messageAbout(server, hazard)).toMatchObject({
      state: 'queued',
      fault: 'setup',
      faultCode,
    });
    expect((await healthOf(plant, 'sms')).status).toBe('failing');

    gateway.reset();
    server.clock.advance(MINUTE);
    expect((await messageAbout(server, hazard)).state).toBe('sent');
    expect(gateway.requests).toHaveLength(1);
  },
);

test('a gateway that hangs is given up on, and tried again', async () => {
  const patience = new AbortController();
  const timeout = vi.spyOn(AbortSignal, 'timeout');
  const hazard = await plant.hazard('reported');
  await server.sweep();
  timeout.mockReturnValue(patience.signal);
  gateway.answer = () => {
    timeout.mockRestore();
    patience.abort(new DOMException('', 'TimeoutError'));
    return new Promise(() => {});
  };
  const { id } = await plant.admin.call(channelApi.resend, {
    params: { id: (await messageAbout(server, hazard)).id },
  });
  const copy = async () => {
    await server.sweep();
    return server.db.selectFrom('alerts').selectAll().where('id', '=', id).executeTakeFirst();
  };
  expect(await copy()).toMatchObject({
    state: 'queued',
    fault: 'unavailable',
    faultCode: 'TIMEOUT',
  });

  gateway.reset();
  server.clock.advance(MINUTE);
  expect((await copy()).state).toBe('sent');
});

test.each([
  ['in its body', { body: '{"code":22,"msg":"too often"}' }],
  ['by HTTP 429', { status: 429, headers: { 'retry-after': '60' } }],
])('a gateway that limits its rate %s gets every message once', async (_, refusal) => {
  const taken: string[] = [];
  let freeAt = 0;
  gateway.answer = ({ body }) => {
    if (server.clock.now() < freeAt) return refusal;
    freeAt = server.clock.now() + MINUTE;
    taken.push(body);
    return { body: '{"code":0}' };
  };
  const hazards = [await plant.hazard(), await plant.hazard(), await plant.hazard()];
  await server.sweep();
  expect(taken).toHaveLength(1);
  for (let minutes = 0; minutes < 4; minutes++) {
    server.clock.advance(MINUTE);
    await server.sweep();
  }
  for (const hazard of hazards) expect((await messageAbout(server, hazard)).state).toBe('sent');
  expect([taken.length, new Set(taken).size]).toEqual([3, 3]);
});

test('values are escaped for a query, for JSON and for a header', async () => {
  const text = 'a"b\\c&d=e+f {{key}}\r\nX-Evil: 隐患';
  const values = { text, key: KEY, mobiles: ['1', '2'] };
  const send = (changes) => sendTemplated({ ...gateway.settings, ...changes }, values);

  await send({
    method: 'GET',
    format: 'query',
    url: `${gateway.settings.url}?v=2`,
    body: 'a=1&t={{text}}',
  });
  await send({
    format: 'json',
    headers: 'X-Text: {{text}}\nAuthorization: Bearer {{key}}',
    body: '{"id":9007199254740993,"t":"<{{text}}>","at":"{{mobiles}}"}',
  });
  const [query, json] = gateway.requests;
  expect(Object.fromEntries(query.url.searchParams)).toEqual({ v: '2', a: '1', t: text });
  expect(json.body).toContain('9007199254740993');
  expect(JSON.parse(json.body)).toMatchObject({ t: `<${text}>`, at: ['1', '2'] });
  expect(json.headers.authorization).toBe(`Bearer ${KEY}`);
  expect(decodeURIComponent(json.headers['x-text'])).toBe(text);
});

test.each([
  ['', '0', '0\n'],
  ['result.0.code', '2|OK', '{"result":[{"code":"OK"}]}'],
  ['code', '0', '{"code":"0"}'],
])('the rule %j = %j accepts %j', async (successField, successValue, body) => {
  gateway.answer = () => ({ body });
  await save({ successField, successValue });
  expect((await messageAbout(server, await plant.hazard())).state).toBe('sent');
});

test.each([
  [{ body: 'text={{colour}}' }, 'body'],
  [{ format: 'json', body: '{"text":{{text}}}' }, 'body'],
  [{ url: 'http://127.0.0.1/{{place}}' }, 'url'],
  [{ url: 'http://127.0.0.1/?a={{colour}}' }, 'url'],
  [{ method: 'GET' }, 'format'],
  [{ headers: 'no colon' }, 'headers'],
  [{ successValue: '' }, 'successValue'],
])('%j is refused at its field', async (changes, field) => {
  await expect(save(changes)).rejects.toMatchObject({ code: 'invalid_input', field });
});

test('a key can go in the query of an address whose body is JSON', async () => {
  const url = `${gateway.settings.url}?key={{key}}`;
  await save({ url, format: 'json', body: '{"text":"{{text}}"}' });
  await messageAbout(server, await plant.hazard());
  expect(gateway.requests[0].url.searchParams.get('key')).toBe(KEY);
});

test('a stored key does not follow a new path on the same host', async () => {
  await save({});
  const moved = save({ url: `${gateway.settings.url}/other`, secret: '' });
  await expect(moved).rejects.toMatchObject({ code: 'invalid_input', field: 'secret' });
});

test('Kannel can be given national numbers', async () => {
  await save({ transport: 'kannel', user: 'safety', numberFormat: 'national' });
  await messageAbout(server, await plant.hazard());
  expect(gateway.requests[0].url.searchParams.get('to')).toBe(plant.head.phone);
});
