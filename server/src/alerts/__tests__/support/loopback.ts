import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface Answer {
  status?: number;
  headers?: Record<string, string>;
  body?: string;
}

export async function serveOnLoopback(
  answer: (request: IncomingMessage, body: string) => Answer | Promise<Answer>,
) {
  const server = createServer(async (request, response) => {
    const { status = 200, headers, body } = await answer(request, await text(request));
    response.writeHead(status, headers).end(body);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
