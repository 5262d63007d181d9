import type { Turn, TurnTaker } from './stream-turn-type';

type Message = { claim: number } | { released: true } | { news: string };

/**
 * A browser allows six connections to a host over HTTP/1.1, so its tabs share one stream. The tab
 * that was looked at last holds it. Web Locks would do, but plain HTTP does not have them.
 */
export function takeTurns({ hold, hear }: TurnTaker): Turn {
  // Before iOS 15.4 tabs cannot talk, so each holds a stream.
  const tabs = window.BroadcastChannel ? new BroadcastChannel('safety.stream') : null;
  const post = (message: Message): void => tabs?.postMessage(message);
  let turn: AbortController | null = null;
  let rank = 0;

  function claim(): void {
    // The fraction breaks a tie. A hidden tab ranks below any that is in view.
    rank = (document.hidden ? 0 : Date.now()) + Math.random();
    post({ claim: rank });
    if (turn) return;
    turn = new AbortController();
    hold(turn.signal);
  }

  function yieldTurn(): void {
    turn?.abort();
    turn = null;
  }

  function release(): void {
    if (turn) post({ released: true });
    yieldTurn();
  }

  function onMessage({ data }: MessageEvent<Message>): void {
    if ('news' in data) hear(data.news);
    else if ('released' in data) claim();
    else if (data.claim > rank) yieldTurn();
    else if (turn) post({ claim: rank });
  }

  function reconnect(): void {
    if (!turn) return;
    yieldTurn();
    claim();
  }

  if (tabs) tabs.onmessage = onMessage;
  const listeners: [EventTarget, string, () => void][] = [
    [window, 'focus', claim],
    [window, 'pageshow', claim],
    [document, 'visibilitychange', () => void (document.hidden || claim())],
    [document, 'freeze', release],
    [window, 'pagehide', release],
    [window, 'online', reconnect],
  ];
  for (const [target, event, listener] of listeners) target.addEventListener(event, listener);
  claim();

  return {
    passOn: (news) => post({ news }),
    leave() {
      // Not through the `signal` option, which browsers before Chrome 90 and iOS 15 ignore.
      for (const [target, event, listener] of listeners)
        target.removeEventListener(event, listener);
      release();
      tabs?.close();
    },
  };
}
