export function useWaitingTasks(): number | undefined {
  return undefined;
}
