import { parse, stringify } from 'node:querystring';

import {
  DOWNLOAD_LIFETIME,
  downloadApi,
  downloadExpired,
  type downloadRequest,
} from '@safety/domain/common/download-api';
import { pathTo } from '@safety/domain/common/endpoint';
import type { Language } from '@safety/domain/common/language';
import { found } from '@safety/domain/common/refusal';
import { parseInput } from '@safety/domain/common/validation';
import type { z } from 'zod';

import type { Gate } from '../platform/http/caller';
import { type Call, respond, type Route } from '../platform/http/routes';
import type { Keyring } from '../platform/keyring';
import { accessToken } from './sessions';

interface Claims extends z.output<typeof downloadRequest> {
  sessionId: string;
  orgId: string;
  language: Language;
  until: number;
}

const UNFIT_FOR_A_FILE_NAME = /[\p{Cc}\p{Cs}/\\:*?"<>|]|^\.+/gu;
// The router limits a parameter's length, and a Chinese character takes nine.
const NAME_IN_PATH = 40;

function attachment(name: string): string {
  const encoded = encodeURIComponent(name).replace(
    /['()]/g,
    (character) => `%${character.charCodeAt(0).toString(16)}`,
  );
  return `attachment; filename*=UTF-8''${encoded}`;
}

/**
 * Signed addresses for every route that gives a member a file. WeChat's browser saves no `blob:`,
 * and may pass an address to another browser with no headers.
 */
export function downloadRoutes(keys: Keyring, gate: Gate, routes: Route[]): Route[] {
  const fileRoutes = new Map(
    routes
      .filter((route) => 'respond' in route)
      .filter(({ endpoint }) => endpoint.method === 'GET' && endpoint.produces)
      .filter(({ endpoint }) => !['public', 'account'].includes(endpoint.access))
      .map((route) => [route.endpoint.path, route]),
  );
  const headersOf = ({ sessionId, until, orgId, language }: Claims): Record<string, string> => ({
    authorization: `Bearer ${accessToken(keys, sessionId, until)}`,
    'x-org-id': orgId,
    'accept-language': language,
  });

  return [
    respond(downloadApi.link, async ({ caller, body, language, now, request, reply }) => {
      const { endpoint } = found(fileRoutes.get(body.route));
      const name = body.name.replace(UNFIT_FOR_A_FILE_NAME, '-');
      const { sessionId, orgId } = caller;
      const claims = { ...body, name, sessionId, orgId, language, until: now + DOWNLOAD_LIFETIME };

      // Tried now, because the app can show a refusal and a browser's download list cannot.
      const trial = await request.server.inject({
        url: `/api${pathTo(endpoint, body.params)}?${stringify(body.query)}`,
        headers: headersOf(claims),
        payloadAsStream: true,
      });
      if (trial.statusCode >= 400) {
        return reply.code(trial.statusCode).type('application/json').send(trial.stream());
      }
      trial.stream().resume();

      // Some download managers name a file after its path.
      const path = pathTo(downloadApi.file, { name: [...name].slice(-NAME_IN_PATH).join('') });
      return { url: `/api${path}?link=${keys.sign('download', claims)}`, name };
    }),

    respond(downloadApi.file, async (call) => {
      const { request, reply, now } = call;
      const claims = keys.verify<Claims>('download', call.query.link);
      if (!claims || claims.until <= now) throw downloadExpired();
      const route = found(fileRoutes.get(claims.route));
      const { access, query } = route.endpoint;
      Object.assign(request.headers, headersOf(claims));
      const caller = await gate(access, request, now);

      // Named twice: a route either sends the reply itself, or returns bytes under its own name.
      const nameFile = (): unknown => reply.header('content-disposition', attachment(claims.name));
      nameFile();
      const file = await route.respond({
        ...call,
        caller,
        params: claims.params,
        query: query && parseInput(query, parse(stringify(claims.query))),
        language: claims.language,
      } as Call);
      if (!reply.sent) nameFile();
      return file;
    }),
  ];
}
