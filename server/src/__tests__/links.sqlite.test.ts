import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { deviceApi } from '@safety/domain/devices/api';
import { labelApi } from '@safety/domain/inspections/api';
import { labelIn } from '@safety/domain/inspections/labels';
import { peopleApi } from '@safety/domain/organisations/people-api';
import { expect, onTestFinished, test } from 'vitest';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { programOrSkip } from '../../../testing/programs';
import { startSmsReceiver } from '../alerts/__tests__/support/sms-receiver';
import { notConnected } from '../cli/not-connected';
import { createPlant, nextPhone } from './support/plant';
import { startServer } from './support/server';

const PUBLIC = 'https://safety.example.com';
const AT_WORK = { 'x-forwarded-host': 'plant.example:8443', 'x-forwarded-proto': 'https' };

// Left to itself, the reader fetches this file from the internet.
const wasm = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(wasm)).buffer } });

async function codesIn(input: Buffer, context) {
  const page = execFileSync(programOrSkip('pdftoppm', context), ['-png', '-singlefile'], { input });
  return (await readBarcodes(page, { formats: ['QRCode'] })).map(({ text }) => text);
}

async function start(env = {}) {
  const sms = await startSmsReceiver();
  const server = await startServer({ env: { ...sms.env, TRUST_PROXY: '127.0.0.1', ...env } });
  onTestFinished(() => server.close().then(sms.close));
  return { sms, server, plant: await createPlant(server) };
}

test.for([
  [undefined, null],
  ['http://localhost:8080', null],
  [PUBLIC, PUBLIC],
])('with PUBLIC_URL %s, a text links to %s', async ([PUBLIC_URL, address]) => {
  const { sms, server, plant } = await start({ PUBLIC_URL, SMS_LINK: 'full' });
  const { id } = await plant.hazard();
  await server.sweep();
  const link = `${address}/hazards/${id}?org=${plant.orgId.slice(0, 8)}`;
  expect(sms.messages[0].text.match(/http\S+/g)).toEqual(address && [link]);
  expect(sms.messages[0].params.link).toBe(address ? link : '');
});

test.for([
  ['no address', undefined, {}, null],
  ["the admin's address", undefined, AT_WORK, 'https://plant.example:8443'],
  ['PUBLIC_URL', PUBLIC, AT_WORK, PUBLIC],
] as const)('labels and slips print %s', async ([, PUBLIC_URL, headers, address], context) => {
  const { server, plant } = await start({ PUBLIC_URL });
  const { admin, area } = plant;
  const sheet = await admin.send(labelApi.sheet, { query: { areaId: area.id }, headers });
  const [label] = await codesIn(Buffer.from(await sheet.arrayBuffer()), context);
  expect(label).toBe(`${address ?? 'workplace-safety:/'}/scan/${area.id}`);
  expect(labelIn(label)).toEqual({ kind: 'area', id: area.id });

  const body = { name: 'New', phone: nextPhone(), roles: ['worker' as const] };
  await admin.call(peopleApi.invite, { body });
  const { pdf } = await admin.call(peopleApi.codeSheet, { body: {}, headers });
  const input = Buffer.from(pdf, 'base64');
  const text = execFileSync(programOrSkip('pdftotext', context), ['-', '-'], { input }).toString();
  expect(text).toContain(address ? `${address}/join` : 'Enter the code in the app');
  const [code] = text.match(/^\w{4}-\w{4}$/m);
  expect(await codesIn(input, context)).toEqual(address ? [`${address}/join?code=${code}`] : []);

  const device = { name: 'Detector', area: 'Yard' };
  const { feed } = await admin.call(deviceApi.register, { body: device, headers });
  expect(feed.url).toBe(`${address ?? server.url}/api`);
});

test('the start names what is not connected, and nothing that is', async () => {
  const bare = await startServer();
  onTestFinished(() => bare.close());
  expect((await notConnected(bare.services)).match(/(?<=! )[^:]+/g)).toEqual([
    'SMS is not connected',
    'WeChat is not connected',
    'There is no public address',
    'Phones and devices cannot connect',
  ]);
  const { server } = await start({ PUBLIC_URL: PUBLIC });
  expect((await notConnected(server.services)).match(/(?<=! )[^:]+/g)).toEqual([
    'WeChat is not connected',
  ]);
});
