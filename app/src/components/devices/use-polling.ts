import { SECOND } from '@safety/domain/common/time';
import { useIsFocused } from 'expo-router';

/** Heartbeats and readings are not events, so a screen asks for them while it is in front. */
export function usePolling(seconds: number): { refetchInterval?: number } {
  return { refetchInterval: useIsFocused() ? seconds * SECOND : undefined };
}
