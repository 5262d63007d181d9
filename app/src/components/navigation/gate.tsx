import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { selectMembership, useSession } from '@/stores/session';

export function useAdmitted(): boolean {
  return useSession(
    (session) => session.status === 'signed-in' && selectMembership(session) !== null,
  );
}

/** Sends someone who is not yet admitted to the step that they are missing. */
export function ToEntrance(): ReactNode {
  const signedIn = useSession((session) => session.status === 'signed-in');
  return <Redirect href={signedIn ? '/organisations' : '/sign-in'} />;
}

let wanted: string | null = null;

/** Keeps the link that someone opened, while they sign in and choose an organisation. */
export function keepWantedLink(link: string | null): void {
  wanted = link;
}

export function wantedLink(): string | null {
  return wanted;
}
