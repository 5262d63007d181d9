import { inboxApi } from '@safety/domain/alerts/inbox-api';
import { expect } from 'vitest';

export const eventually = (read) => expect.poll(read, { interval: 20 });

/** Opens a client's event stream and gathers what comes. */
export async function listen(client) {
  const response = await client.send(inboxApi.stream);
  expect(response.status).toBe(200);
  const dataOf = (event) =>
    [...stream.text.matchAll(new RegExp(`^event: ${event}\ndata: (.*)\n\n`, 'gm'))].map(
      ([, data]) => data,
    );
  const stream = {
    headers: Object.fromEntries(response.headers),
    text: '',
    ended: false,
    notices: () => dataOf('notices').flatMap((data) => JSON.parse(data)),
    paths: () => stream.notices().map(({ path }) => path),
    topics: () => [...new Set(dataOf('topics').flatMap((data) => data.split(' ')))].sort(),
    changes: () => dataOf('changed'),
  };
  const sink = new WritableStream({ write: (text) => void (stream.text += text) });
  const end = () => (stream.ended = true);
  response.body.pipeThrough(new TextDecoderStream()).pipeTo(sink).then(end, end);
  return stream;
}
