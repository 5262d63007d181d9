import multipart from '@fastify/multipart';
import staticFiles from '@fastify/static';
import { notFound } from '@safety/domain/common/refusal';
import { MINUTE } from '@safety/domain/common/time';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';

import type { Platform } from '../services';
import { sendError } from './errors';
import { securityHeaders } from './security-headers';

const MAX_JSON_BYTES = 1024 * 1024;

/** Routes are checked by zod. Given this, Fastify does not load its own compilers, which are large. */
const noSchemas = () => (): never => {
  throw new Error('Routes have no JSON schemas');
};

/** Lets a write that needs no body leave it out, whatever its content type says. */
function acceptEmptyJson(http: FastifyInstance): void {
  const parse = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) =>
      text === '' ? done(null, undefined) : void parse(request, text, done),
  );
}

/** Everything about HTTP but the API's routes. `webDir` is the app's web export. */
export async function createHttpServer(
  { settings, log, clock }: Platform,
  webDir: string | undefined,
): Promise<FastifyInstance> {
  const http = Fastify({
    loggerInstance: log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUST_PROXY ?? false,
    bodyLimit: MAX_JSON_BYTES,
    routerOptions: { maxParamLength: 500 },
    schemaController: {
      compilersFactory: { buildValidator: noSchemas, buildSerializer: noSchemas },
    },
    frameworkErrors: sendError,
    // A connection that has sent and received nothing for this long is dead.
    connectionTimeout: 2 * MINUTE,
  });
  acceptEmptyJson(http);
  // Left as text: a route that takes XML checks who sent it before parsing.
  http.addContentTypeParser(
    ['text/xml', 'application/xml'],
    { parseAs: 'string' },
    (_, text, done) => done(null, text),
  );
  await http.register(multipart);
  if (webDir) {
    await http.register(staticFiles, { root: webDir, preCompressed: true, cacheControl: false });
  }

  const headers = securityHeaders(settings.PUBLIC_URL);
  http.addHook('onRequest', (request, reply, done) => {
    reply.headers(headers);
    if (request.url.startsWith('/api/')) {
      reply.header('x-server-time', clock()).header('cache-control', 'no-store');
    } else {
      const namedByHash = /[.-][0-9a-f]{32}[.@]/.test(request.url);
      reply.header('cache-control', namedByHash ? 'max-age=31536000, immutable' : 'no-cache');
    }
    done();
  });
  // The route's pattern is logged, never the address, which can hold a code or a search.
  http.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    const line = {
      method,
      route: routeOptions.url,
      status: statusCode,
      ms: Math.round(elapsedTime),
    };
    log[statusCode >= 400 ? 'info' : 'debug'](line, 'request');
    done();
  });

  http.setErrorHandler(sendError);
  http.setNotFoundHandler((request, reply) => {
    const isScreen = request.method === 'GET' && !/^\/(api|_expo|assets)\//.test(request.url);
    if (!webDir || !isScreen) throw notFound();
    return reply.header('cache-control', 'no-cache').sendFile('index.html');
  });
  return http;
}
