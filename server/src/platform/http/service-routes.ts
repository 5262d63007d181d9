import { type Endpoint, endpoint } from '@safety/domain/common/endpoint';
import { sql } from 'kysely';
import { z } from 'zod';

import type { Database } from '../db/tables';
import { VERSION } from '../version';
import { describeApi } from './openapi';
import { respond, type Route } from './routes';

const health = endpoint({
  method: 'GET',
  path: '/health',
  summary: 'Answers 200 while the server can reach its database',
  access: 'public',
  response: z.object({ status: z.literal('ok'), version: z.string() }),
});

const openApi = endpoint({
  method: 'GET',
  path: '/openapi.json',
  summary: 'This document',
  access: 'public',
  response: z.record(z.string(), z.unknown()),
});

export function serviceRoutes(db: Database, others: Endpoint[]): Route[] {
  let document: Record<string, unknown> | undefined;
  return [
    respond(health, async () => {
      await sql`select 1`.execute(db);
      return { status: 'ok' as const, version: VERSION };
    }),
    respond(openApi, () => (document ??= describeApi([health, openApi, ...others], VERSION))),
  ];
}
