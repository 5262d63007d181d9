import { existsSync } from 'node:fs';
import { join } from 'node:path';

import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as base,
} from '@playwright/test';

import { ROOT } from '../../scripts/lib/run.js';
import { createPlant, type Plant } from '../../server/src/__tests__/support/plant';
import {
  startServer,
  type TestServer,
  type TestServerOptions,
} from '../../server/src/__tests__/support/server';
import { type Credentials, signedInStorage } from './app-storage';
import { setBrowserTime } from './browser-clock';
import { watchForFaults } from './page-faults';

export const WEB_DIR = process.env.E2E_WEB_DIR ?? join(ROOT, 'app/dist');

interface OpenOptions extends BrowserContextOptions {
  /** For a person with several memberships, who otherwise lands on the picker. */
  orgId?: string;
  /** Sets this device's clock wrong, by so many milliseconds. It otherwise shows the server's time. */
  clockError?: number;
}

interface Fixtures {
  serverOptions: Omit<TestServerOptions, 'webDir'>;
  server: TestServer;
  plant: Plant;
  /** Must be empty when the test ends. A test that provokes one on purpose takes it out. */
  faults: string[];
  /** Every browser profile of this test, with its clock's error. */
  profiles: Map<BrowserContext, number>;
  /** A page in a browser profile of its own: signed in as `person`, or signed out for null. */
  open: (person: Credentials | null, path?: string, options?: OpenOptions) => Promise<Page>;
  /** Moves the clock of the server and of every page. */
  passTime: (milliseconds: number) => Promise<void>;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],
  profiles: ({}, provide) => provide(new Map()),
  baseURL: ({ server }, provide) => provide(server.url),
  plant: async ({ server }, provide) => provide(await createPlant(server)),

  server: async ({ serverOptions }, provide) => {
    if (!existsSync(join(WEB_DIR, 'index.html'))) {
      throw new Error(`There is no web app in ${WEB_DIR}. Run: npm run -w app export:web`);
    }
    const server = await startServer({ ticking: true, ...serverOptions, webDir: WEB_DIR });
    await provide(server);
    await server.close();
  },

  faults: async ({}, provide) => {
    const faults: string[] = [];
    await provide(faults);
    expect(faults, 'faults in the browser').toEqual([]);
  },

  context: async ({ context, server, faults, profiles }, provide) => {
    profiles.set(context, 0);
    await watchForFaults(context, server.url, faults);
    await setBrowserTime(context, server.clock.now());
    await provide(context);
  },

  open: async ({ browser, server, faults, profiles }, provide) => {
    await provide(async (person, path = '/', { orgId, clockError = 0, ...options } = {}) => {
      const storageState = person ? await signedInStorage(server.url, person, orgId) : undefined;
      const context = await browser.newContext({ storageState, ...options });
      profiles.set(context, clockError);
      context.on('close', () => profiles.delete(context));
      await watchForFaults(context, server.url, faults);
      await setBrowserTime(context, server.clock.now() + clockError);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    for (const context of profiles.keys()) await context.close();
  },

  passTime: ({ server, profiles }, provide) =>
    provide(async (milliseconds) => {
      server.clock.advance(milliseconds);
      for (const [context, clockError] of profiles) {
        await setBrowserTime(context, server.clock.now() + clockError);
      }
    }),
});

export { expect };
