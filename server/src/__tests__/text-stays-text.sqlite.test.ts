// Pages, spreadsheets and video watermarks have such tests beside their own.
import { execFileSync } from 'node:child_process';

import { paperApi } from '@safety/domain/audit/paper-api';
import { videoApi } from '@safety/domain/devices/video/api';
import { evidenceApi } from '@safety/domain/evidence/api';
import { hazardApi } from '@safety/domain/hazards/api';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { programOrSkip } from '../../../testing/programs';
import { serveOnLoopback } from '../alerts/__tests__/support/loopback';
import { startSmsReceiver } from '../alerts/__tests__/support/sms-receiver';
import { allowLoopback } from '../devices/video/__tests__/support';
import { refused } from './support/expectations';
import { photoBytes, uploadForm } from './support/media';
import { createPlant } from './support/plant';
import { startServer } from './support/server';

const TITLE = 'Leak\r\nX-Typed: "yes"&to=1\u202e%s';
const MARKUP = ') Tj /URI (x) <b>bold</b>';

let server, plant, sms, hazard;
beforeAll(async () => {
  sms = await startSmsReceiver();
  server = await startServer({ env: { ...sms.env, PUBLIC_URL: 'https://safety.example.com' } });
  plant = await createPlant(server);
  const form = { ...uploadForm(await photoBytes()).form, name: '../typed.html' };
  const { key } = await plant.worker.call(evidenceApi.upload, { form });
  const typed = { title: TITLE, description: MARKUP, areaId: undefined, area: 'Gate\n2' };
  const { id } = await plant.hazard('reported', { ...typed, media: [key] });
  hazard = await plant.worker.call(hazardApi.get, { params: { id } });
});
afterAll(() => server.close().then(sms.close));

async function dossier() {
  const body = { kind: 'dossier', hazardId: hazard.id };
  const { id } = await plant.officer.call(paperApi.start, { body });
  await server.sweep();
  return plant.officer.send(paperApi.file, { params: { id } });
}

test('in an SMS it adds no line, and turns no link round', async () => {
  await server.sweep();
  const [{ to, text, params }] = sms.messages;
  expect(to).toBe(`+86${plant.head.phone}`);
  expect(text).toContain('地点：Gate 2，内容：Leak X-Typed: yes &to=1 %s，');
  expect(params.summary).toBe('Leak X-Typed: "yes"&to=1 %s');
});

test('in a PDF it is printed as typed', async (context) => {
  const input = Buffer.from(await (await dossier()).arrayBuffer());
  const text = execFileSync(programOrSkip('pdftotext', context), ['-', '-'], { input });
  expect(String(text)).toContain(MARKUP);
});

test('it reaches no header, since the server names every file itself', async () => {
  const [{ id: evidenceId }] = hazard.media;
  const photo = await plant.officer.send(hazardApi.file, { params: { id: hazard.id, evidenceId } });
  const headers = [photo, await dossier()].map((answer) => Object.fromEntries(answer.headers));
  expect(headers.map((each) => each['content-disposition'])).toEqual([
    `inline; filename="${evidenceId}.jpeg"`,
    expect.stringMatching(`^attachment; .*${hazard.number}.pdf$`),
  ]);
  expect(JSON.stringify(headers)).not.toMatch(/typed/i);
});

test("in a camera's address it gives ffmpeg no option, and the camera no header", async (context) => {
  programOrSkip('ffmpeg', context);
  const requests = [];
  const camera = await serveOnLoopback((request) => (requests.push(request), { status: 404 }));
  onTestFinished(camera.close);
  await allowLoopback(server, plant);
  const body = { cameraUrl: `${camera.url}/a -version;$(id)\r\nX-Typed: yes` };
  await refused(plant.admin.call(videoApi.test, { body }), 422, 'camera_path_wrong');
  expect(decodeURI(requests[0].url)).toBe('/a -version;$(id)X-Typed: yes');
  expect(requests[0].headers).not.toHaveProperty('x-typed');
});
