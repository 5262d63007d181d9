import { notFound } from '@safety/domain/common/refusal';
import type { FastifyInstance } from 'fastify';

import type { Connections } from '../connections';

/** WeChat checks that a domain is ours by reading a file at its root. */
export function serveVerificationFile(
  http: FastifyInstance,
  { settings }: Connections['wechat'],
): void {
  http.get<{ Params: { rest: string } }>('/MP_verify_:rest', async ({ params }, reply) => {
    const { verifyFile, verifyText } = (await settings.current()) ?? settings.overrides;
    if (!verifyText || verifyFile !== `MP_verify_${params.rest}`) throw notFound();
    return reply.type('text/plain').send(verifyText);
  });
}
