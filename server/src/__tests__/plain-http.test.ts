import { randomUUID } from 'node:crypto';

import { expect, onTestFinished, test } from 'vitest';

import { photoBytes, signatureBytes, uploadForm } from './support/media';
import { createOrganisation } from './support/plant';
import { startServer } from './support/server';

// Spelled out, so that renaming a route or a field in the shared declarations cannot go unnoticed.
test('scripts and devices can rely on these paths and smallest bodies', async () => {
  const server = await startServer();
  onTestFinished(() => server.close());

  const as = (token) => async (line, body) => {
    const [method, path] = line.split(' ');
    const isJson = body && !(body instanceof FormData);
    const response = await fetch(`${server.url}/api${path}`, {
      method,
      headers: {
        authorization: `Bearer ${token}`,
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const answer = await response.json();
    expect(response.ok, `${line}: ${answer.message}`).toBe(true);
    return answer;
  };
  function form(file, fields = {}) {
    const data = new FormData();
    for (const [name, value] of Object.entries(fields)) if (value) data.set(name, value);
    data.set('file', new Blob([file]), 'file');
    return data;
  }
  const upload = async (by, file, more) =>
    (await by('POST /media', form(file, uploadForm(file, more).form.fields))).key;

  const admin = as((await createOrganisation(server)).tokens.token);
  const { id: departmentId } = await admin('POST /departments', { name: 'Yard' });
  const person = { name: 'Wen', phone: '13700000001', roles: ['worker'], departmentId };
  const { id: assigneeId, inviteCode: code } = await admin('POST /users', person);
  await admin(`PATCH /departments/${departmentId}`, { headUserId: assigneeId });
  await as('')('POST /auth/invite', { code, password: 'long enough' });
  const { token } = await as('')('POST /auth/login', {
    login: person.phone,
    password: 'long enough',
  });
  const worker = as(token);
  expect(await worker('GET /me')).toMatchObject({ id: assigneeId, name: 'Wen', memberships: [{}] });

  const id = randomUUID();
  const media = async () => [await upload(worker, await photoBytes())];
  const report = {
    id,
    title: 'Leak',
    description: '',
    level: 'major',
    category: '消防安全',
    area: 'Gate',
  };
  const reported = await worker('POST /hazards', { ...report, media: await media() });
  expect(reported).toMatchObject({ id, number: 'H-2027-0001', state: 'reported' });
  const rectify = async () =>
    worker(`POST /hazards/${id}/rectifications`, {
      id: randomUUID(),
      note: 'Done',
      costYuan: 5,
      media: await media(),
    });
  await admin(`POST /hazards/${id}/assign`, { assigneeId });
  await worker(`POST /hazards/${id}/start`, {});
  await rectify();
  await admin(`POST /hazards/${id}/reject`, { reason: 'Still wet' });
  await rectify();
  const signatureKey = await upload(admin, await signatureBytes(), {
    kind: 'signature',
    watermarkText: null,
  });
  await admin(`POST /hazards/${id}/accept`, { signatureKey });
  const closed = { costYuan: 10, closedAt: expect.any(String), escalationLevel: 0 };
  expect(await admin(`GET /hazards/${id}`)).toMatchObject(closed);
  expect(await admin('GET /audit?q=wet')).toMatchObject({
    items: [{ entity: 'hazard', entityId: id, action: 'reject', detail: { reason: 'Still wet' } }],
    next: null,
  });

  const { id: deviceId, key } = await admin('POST /devices', { name: 'Gas', area: 'Pump room' });
  await as(key)('POST /ingest/heartbeat', {});
  await as(key)('POST /ingest/alarms', { type: 'gas', value: 31 });
  await as(key)('POST /ingest/alarms', { type: 'gas', cleared: true });
  expect((await admin('GET /devices')).items).toMatchObject([{ status: 'online' }]);
  expect((await admin('GET /alarms')).items).toMatchObject([
    { deviceId, type: 'gas', value: 31, count: 1 },
  ]);

  const roster = form('name,phone\nAnn,13700000002\nBob,12\n');
  expect(await admin('POST /users/import?dryRun=true', roster)).toMatchObject({
    imported: 1,
    skipped: [{ row: 3, reason: expect.any(String) }],
  });
});
