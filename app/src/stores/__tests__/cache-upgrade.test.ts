/** @jest-environment node */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { otherDeadlines } from '@safety/domain/hazards/history';
import Constants from 'expo-constants';
import { z } from 'zod';

import { writeJson } from '@/lib/storage';

import { upgradeAnswer } from '../cache-upgrade';
import { persistQueries, queryClient } from '../query-cache';
import { selectScope, useSession } from '../session';

const RELEASED = '../../../../server/src/backup/__tests__/releases/0.1.0/answers.json';
const { hazard, rounds } = JSON.parse(readFileSync(join(__dirname, RELEASED), 'utf8'));
const area = { id: 'dock', name: 'Dock', archived: false, departmentId: 'store' };
const profile = { id: 'plant', name: 'Works', type: 'enterprise', timeZone: 'Asia/Shanghai' };

const STORED = {
  '/hazards/:id': hazard,
  '/hazards': { pages: [{ items: [hazard], next: null }], pageParams: [null] },
  '/tasks/agenda': { items: rounds.items, templates: [] },
  '/organisation': { ...profile, categories: [], departments: [], areas: [area], jobTypes: [] },
  '/dashboard': { departments: [] },
};

test.each([Constants.expoConfig?.version, '0.0.1'])(
  'what release %s kept for working offline opens in the shape of today, and nothing else does',
  (release) => {
    const session = { ...useSession.getState(), orgId: `plant-${release}` };
    const scope = selectScope(session);
    const queries = Object.entries(STORED).map(([path, data]) => ({
      queryKey: [scope, path],
      queryHash: JSON.stringify([scope, path]),
      state: { data, dataUpdatedAt: 1, status: 'success' },
    }));
    writeJson(`queries|${scope}`, { release, mutations: [], queries });
    const stop = persistQueries();
    useSession.setState(session);
    stop();

    const kept = (path) => queryClient.getQueryData([scope, path]);
    expect(kept('/hazards/:id')).toMatchObject({ ...hazard, foundAt: hazard.createdAt });
    expect(otherDeadlines(kept('/hazards/:id')).missedDeadlines).toBeNull();
    expect(kept('/hazards').pages[0].items).toMatchObject([{ foundAt: hazard.createdAt }]);
    expect(kept('/tasks/agenda').items[0]).toMatchObject(STORED['/tasks/agenda'].items[0]);
    expect(kept('/organisation').areas).toMatchObject([area]);
    expect(kept('/dashboard')).toBeUndefined();
  },
);

test('a field that is added later is left blank, at any depth, and an unknowable one is not made up', () => {
  const added = { by: z.string().nullable(), tags: z.array(z.string()), seen: z.boolean() };
  const row = z.object({ id: z.string(), count: z.number(), ...added });
  const endpoint = { path: '/rows', response: z.object({ items: z.array(row).nullish() }) };
  expect(upgradeAnswer(endpoint, { items: [{ id: 'a', seen: true }] })).toEqual({
    items: [{ id: 'a', count: 0, by: null, tags: [], seen: true }],
  });
  expect(() => upgradeAnswer(endpoint, { items: [{}] })).toThrow();
});
