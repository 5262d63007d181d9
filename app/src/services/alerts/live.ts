import type { Topic } from '@safety/domain/alerts/topics';
import { MINUTE, SECOND } from '@safety/domain/common/time';
import type { EventSourceMessage } from 'eventsource-parser';

import { takeTurns } from '@/lib/network/stream-turn';
import { notifier } from '@/lib/notifications/notifier';
import { log } from '@/lib/runtime/logging';
import { useSession } from '@/stores/session';

import { catchUp, present } from './present';
import { createRefresher } from './refresh';
import { readStream } from './stream';

const EVERYTHING: string = 'everything' satisfies Topic;
const FIRST_PAUSE = SECOND;
const LONGEST_PAUSE = 30 * SECOND;

function pause(milliseconds: number, until: AbortSignal): Promise<void> {
  return new Promise((resume) => {
    const finish = (): void => {
      clearTimeout(timer);
      until.removeEventListener('abort', finish);
      resume();
    };
    const timer = setTimeout(finish, milliseconds);
    until.addEventListener('abort', finish);
  });
}

/** Keeps alerts arriving and screens fresh for whoever is signed in. Returns a function that stops. */
export function startLiveUpdates(): () => void {
  const refresher = createRefresher();
  let justOpened = true;
  /** What the next `changed` is about. A server that does not say may have changed anything. */
  let topics = EVERYTHING;

  /** `news` is an organisation's id and its topics, with spaces between. */
  function changed(news: string): void {
    const [orgId, ...changedTopics] = news.split(' ');
    if (orgId === useSession.getState().orgId) refresher.request(changedTopics);
  }

  function announce(orgId: string | null, about: string): void {
    if (!orgId) return;
    changed(`${orgId} ${about}`);
    turn.passOn(`${orgId} ${about}`);
  }

  function onEvent({ event, data }: EventSourceMessage): void {
    if (event === 'changed') announce(data, topics);
    topics = event === 'topics' ? data : EVERYTHING;
    if (event !== 'notices') return;
    present(JSON.parse(data)).catch(() => log.warn('An alert could not be marked delivered'));
  }

  async function hold(until: AbortSignal): Promise<void> {
    let wait = FIRST_PAUSE;
    while (!until.aborted) {
      const began = Date.now();
      try {
        const quiet = justOpened;
        justOpened = false;
        // This also renews the token, and brings alerts through a proxy that passes no stream.
        await catchUp({ quiet, signal: until });
        // Changes made before the stream opened were missed, so refresh once it is open.
        await readStream(until, () => announce(useSession.getState().orgId, EVERYTHING), onEvent);
      } catch {
        // Being offline is ordinary, and the screens say so themselves.
      }
      if (until.aborted) return;
      wait = Date.now() - began > MINUTE ? FIRST_PAUSE : Math.min(2 * wait, LONGEST_PAUSE);
      // A random delay, so that apps do not all reconnect to a restarted server at once.
      await pause(wait * (0.25 + 0.75 * Math.random()), until);
    }
  }

  notifier.registerToken().catch(() => log.warn('This device could not register for pushes'));
  const turn = takeTurns({ hold: (until) => void hold(until), hear: changed });
  return () => {
    turn.leave();
    refresher.stop();
  };
}
