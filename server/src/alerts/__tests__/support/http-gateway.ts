import type { IncomingHttpHeaders } from 'node:http';

import { type Answer, serveOnLoopback } from './loopback';

export const KEY = 'the+static/key';

interface Received {
  url: URL;
  headers: IncomingHttpHeaders;
  body: string;
}

/** A gateway with a static key, which gives its verdict in the body. Save its `settings`. */
export async function startHttpGateway() {
  const accept = (_request: Received): Answer | Promise<Answer> => ({ body: '{"code":0}' });
  const { url, close } = await serveOnLoopback((request, body) => {
    const received = { url: new URL(request.url ?? '', url), headers: request.headers, body };
    gateway.requests.push(received);
    return gateway.answer(received);
  });
  const gateway = {
    settings: {
      transport: 'http',
      url: `${url}/send`,
      secret: KEY,
      method: 'POST',
      headers: '',
      format: 'form',
      body: 'apikey={{key}}\nmobile={{to}}\ntext={{text}}',
      successField: 'code',
      successValue: '0',
      signature: '江畔',
    },
    requests: [] as Received[],
    answer: accept,
    reset: () => void Object.assign(gateway, { requests: [], answer: accept }),
    close,
  };
  return gateway;
}
