export function useWaitingAlarms(): number | undefined {
  return undefined;
}
