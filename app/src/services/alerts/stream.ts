import { HEARTBEAT, inboxApi } from '@safety/domain/alerts/inbox-api';
import { createParser, type EventSourceMessage } from 'eventsource-parser';
import { fetch } from 'expo/fetch';

import { tokensOf } from '@/api/sign-in';
import { useSession } from '@/stores/session';

const SILENCE_LIMIT = 2.5 * HEARTBEAT;

/** Reads the server's events until it hangs up, falls silent or the signal says stop. */
export async function readStream(
  until: AbortSignal,
  onOpen: () => void,
  onEvent: (event: EventSourceMessage) => void,
): Promise<void> {
  const { server, signInId } = useSession.getState();
  const { token } = await tokensOf(signInId);
  if (until.aborted) return;
  const cutter = new AbortController();
  const cut = (): void => cutter.abort();
  let silence = setTimeout(cut, SILENCE_LIMIT);
  until.addEventListener('abort', cut);
  try {
    const response = await fetch(`${server}/api${inboxApi.stream.path}`, {
      headers: { Authorization: `Bearer ${token}`, Accept: inboxApi.stream.produces },
      signal: cutter.signal,
    });
    if (!response.ok || !response.body) return;
    onOpen();
    const reader = response.body.getReader();
    const decoder = new TextDecoder();
    const parser = createParser({ onEvent });
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      clearTimeout(silence);
      silence = setTimeout(cut, SILENCE_LIMIT);
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  } finally {
    until.removeEventListener('abort', cut);
    clearTimeout(silence);
    cut();
  }
}
