import { AppState } from 'react-native';

import type { Turn, TurnTaker } from './stream-turn-type';

/**
 * A phone runs one copy of the app. It reconnects on each return to the foreground, since sleep
 * kills sockets silently.
 */
export function takeTurns({ hold }: TurnTaker): Turn {
  let turn = new AbortController();
  hold(turn.signal);
  const resuming = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    turn.abort();
    turn = new AbortController();
    hold(turn.signal);
  });
  return {
    passOn: () => undefined,
    leave() {
      resuming.remove();
      turn.abort();
    },
  };
}
