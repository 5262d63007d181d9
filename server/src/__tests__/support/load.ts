import { createHash, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { hazardApi } from '@safety/domain/hazards/api';
import { expect } from 'vitest';

import { apiClient, ApiRefusal } from '../../client/api-client';
import { verifyRecord } from '../../records/verify/record';
import { photoBytes } from './media';
import type { Plant } from './plant';
import type { TestServer } from './server';

const MOST_REPORTS_EACH = 150;
const MOST_TRIES = 600;

export async function reportTo(url: string, plant: Plant, id = randomUUID(), photo?: Buffer) {
  const worker = apiClient(url, plant.worker.tokens);
  const fields = { takenAt: '2027-03-10T01:00:00Z', watermarkText: 'Now' };
  const media = [await worker.upload('photo', photo ?? (await photoBytes()), fields)];
  const body = {
    id,
    title: 'Leak',
    level: 'general',
    category: 'plant',
    areaId: plant.area.id,
    media,
  };
  return worker.call(hazardApi.report, { body });
}

/** Four phones that report without pause and, like the Outbox, repeat whatever got no answer. */
export function startReporting(url: string, plant: Plant) {
  const acknowledged = [];
  let stopped = false;

  async function deliver() {
    const [id, photo] = [randomUUID(), await photoBytes()];
    for (let tries = 0; tries < MOST_TRIES; tries++) {
      try {
        const { number } = await reportTo(url, plant, id, photo);
        return { id, number, sha256: createHash('sha256').update(photo).digest('hex') };
      } catch (error) {
        if (error instanceof ApiRefusal && error.status < 500) throw error;
        await sleep(100);
      }
    }
    throw new Error('The server never came back');
  }

  const phones = Array.from({ length: 4 }, async () => {
    for (let sent = 0; sent < MOST_REPORTS_EACH && !stopped; sent++)
      acknowledged.push(await deliver());
  });
  const finished = Promise.all(phones);
  return {
    /** Resolves once that many more reports have been acknowledged, or the phones have run out. */
    async more(count: number) {
      const wanted = Math.min(acknowledged.length + count, 4 * MOST_REPORTS_EACH);
      while (acknowledged.length < wanted) await Promise.race([sleep(5), finished]);
    },
    async stop() {
      stopped = true;
      await finished;
      return acknowledged;
    },
  };
}

/** Each acknowledged report is there once, with its file, event and alerts, and the record verifies. */
export async function expectAllKept(server: TestServer, plant: Plant, acknowledged) {
  const { db } = server;
  const sorted = (rows, ...columns) =>
    rows.map((row) => columns.map((name) => row[name]).join()).sort();
  const all = (table, where = {}) =>
    db
      .selectFrom(table)
      .selectAll()
      .where((eb) => eb.and(where))
      .execute();
  const ids = sorted(acknowledged, 'id');
  await server.sweep();

  expect(sorted(await all('hazards'), 'id', 'number')).toEqual(
    sorted(acknowledged, 'id', 'number'),
  );
  expect(sorted(await all('evidence'), 'ownerId', 'sha256')).toEqual(
    sorted(acknowledged, 'id', 'sha256'),
  );
  expect(
    sorted(await all('auditEvents', { entity: 'hazard', action: 'report' }), 'entityId'),
  ).toEqual(ids);
  expect(
    sorted(await all('alerts', { event: 'hazard_reported', channel: 'sms' }), 'subjectId'),
  ).toEqual(ids);
  expect(await verifyRecord(server.services, plant.orgId, {})).toMatchObject({ finding: null });
}
