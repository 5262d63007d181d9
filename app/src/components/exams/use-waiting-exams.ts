export function useWaitingExams(): number | undefined {
  return undefined;
}
