import { useRounds } from './use-rounds';

/** The count on the Tasks tab. It is right offline too. */
export function useWaitingTasks(): number {
  return useRounds().rounds.filter(({ state }) => state !== 'done').length;
}
