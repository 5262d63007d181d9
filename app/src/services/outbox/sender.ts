import { MINUTE, SECOND } from '@safety/domain/common/time';
import { focusManager, onlineManager } from '@tanstack/react-query';

import { callLoosely } from '@/api/client';
import { host } from '@/lib/outbox/host';
import { sendable } from '@/lib/outbox/item';
import { log } from '@/lib/runtime/logging';
import { currentOutbox, currentScope, reloadOutbox, useOutbox } from '@/stores/outbox';
import { refreshAfterWrite } from '@/stores/refresh-after-write';
import { selectScope, useSession } from '@/stores/session';

import { discardCaptures } from '../capture.service';
import { deliverAll } from './delivery';
import { sweepStrayFiles } from './stray-files';
import { uploaderUntil } from './upload';

const FIRST_PAUSE = 3 * SECOND;
const LONGEST_PAUSE = MINUTE;

/** Forms that are waiting to hear what the server answered, by item id. */
export const answerListeners = new Map<string, (answer: unknown) => void>();

let running: Promise<void> | null = null;
let askedAgain = false;
let pause = FIRST_PAUSE;
let timer: ReturnType<typeof setTimeout> | undefined;

const hasWork = (): boolean => sendable(currentOutbox().all()).length > 0;

async function sendAsCurrentPerson(): Promise<void> {
  const scope = currentScope();
  const tenure = new AbortController();
  const { signal } = tenure;
  const stopFollowing = useSession.subscribe((now) => {
    if (selectScope(now) !== scope) tenure.abort();
  });
  try {
    await deliverAll(currentOutbox(), {
      signal,
      upload: uploaderUntil(signal),
      send: ({ id, kind, payload: { method, path, params } }, body) =>
        callLoosely(
          { method, path, summary: kind, access: 'member' },
          { params, body, signal, idempotencyKey: id },
        ),
      onProgress: ({ id }, progress) => useOutbox.setState({ sending: { id, progress } }),
      onAnswer({ id }, answer) {
        pause = FIRST_PAUSE;
        answerListeners.get(id)?.(answer);
        refreshAfterWrite();
      },
      onArrived({ media, promisedTo }) {
        discardCaptures(media);
        if (promisedTo) refreshAfterWrite();
      },
    });
  } finally {
    stopFollowing();
    useOutbox.setState({ sending: null });
  }
}

async function run(): Promise<void> {
  do {
    askedAgain = false;
    const storageFull = await host.exclusively(sendAsCurrentPerson).then(
      () => false,
      () => true,
    );
    useOutbox.setState({ storageFull });
  } while (askedAgain && hasWork());
  running = null;
  if (!hasWork()) return;
  // Spread out, so that a whole plant's phones do not return at the same instant.
  timer = setTimeout(sendOutbox, pause * (0.75 + Math.random() / 2));
  pause = Math.min(pause * 2, LONGEST_PAUSE);
}

/** Sends what is waiting now, rather than after the current pause. Never rejects. */
export async function sendOutbox(): Promise<void> {
  clearTimeout(timer);
  askedAgain = true;
  if (!running && hasWork()) running = run();
  await running;
}

/** Sends at the start, on reconnection and in the foreground. Returns a function that stops. */
export function keepOutboxMoving(): () => void {
  const resume = (possible: boolean): void => {
    if (!possible) return;
    pause = FIRST_PAUSE;
    void sendOutbox();
  };
  const stops = [
    onlineManager.subscribe(resume),
    focusManager.subscribe(resume),
    useSession.subscribe((now, before) => resume(selectScope(now) !== selectScope(before))),
    host.watch(() => {
      const before = useOutbox.getState().items.length;
      reloadOutbox();
      const now = useOutbox.getState().items.length;
      if (now < before) refreshAfterWrite();
      // Send items that another tab queued, since that tab may be closed first.
      resume(now > before);
    }),
  ];
  resume(true);
  sweepStrayFiles().catch(() => log.warn('Stray files could not be swept'));
  return () => {
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
}
