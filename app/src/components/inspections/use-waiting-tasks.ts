import { useRounds } from './use-rounds';

/** The count on the Tasks tab. It is right offline too. */
export function useWaitingTasks(): number {
  return useRounds().due.length;
}
