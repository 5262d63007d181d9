import type { Turn, TurnTaker } from './stream-turn-type';

type Message = { claim: number } | { released: true } | { news: string };

/**
 * A browser allows six connections to a host over HTTP/1.1, so its tabs share one stream. The tab
 * that was looked at last holds it. Web Locks would do, but plain HTTP does not have them.
 */
export function takeTurns({ hold, hear }: TurnTaker): Turn {
  const tabs = new BroadcastChannel('safety.stream');
  const post = (message: Message): void => tabs.postMessage(message);
  const listening = new AbortController();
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

  tabs.onmessage = ({ data }: MessageEvent<Message>) => {
    if ('news' in data) hear(data.news);
    else if ('released' in data) claim();
    else if (data.claim > rank) yieldTurn();
    else if (turn) post({ claim: rank });
  };

  const options = { signal: listening.signal };
  const claimIfSeen = (): void => void (document.hidden || claim());
  for (const event of ['focus', 'pageshow']) window.addEventListener(event, claim, options);
  document.addEventListener('visibilitychange', claimIfSeen, options);
  document.addEventListener('freeze', release, options);
  window.addEventListener('pagehide', release, options);
  window.addEventListener(
    'online',
    () => {
      if (!turn) return;
      yieldTurn();
      claim();
    },
    options,
  );
  claim();

  return {
    passOn: (news) => post({ news }),
    leave() {
      listening.abort();
      release();
      tabs.close();
    },
  };
}
