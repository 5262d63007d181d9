import { type Endpoint, endpoint } from '@safety/domain/common/endpoint';
import { z } from 'zod';

import { VERSION } from '../version';
import { describeApi } from './openapi';
import { respond, type Route } from './routes';

const openApi = endpoint({
  method: 'GET',
  path: '/openapi.json',
  summary: 'This document',
  access: 'public',
  response: z.record(z.string(), z.unknown()),
});

export function serviceRoutes(others: Endpoint[]): Route[] {
  let document: Record<string, unknown> | undefined;
  return [respond(openApi, () => (document ??= describeApi([openApi, ...others], VERSION)))];
}
