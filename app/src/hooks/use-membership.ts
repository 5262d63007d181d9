import type { Verb } from '@safety/domain/accounts/access';
import type { Me, Membership } from '@safety/domain/accounts/api';
import { useState } from 'react';

import { selectMembership, useSession } from '@/stores/session';

/** A guarded screen renders once more while it unmounts, when the value has already gone. */
function useGuarded<T>(current: T | null): T {
  const [last, setLast] = useState(current);
  if (current !== null && current !== last) setLast(current);
  const value = current ?? last;
  if (value === null) throw new Error('This screen must sit behind the sign-in guard');
  return value;
}

export function useMe(): Me {
  return useGuarded(useSession((session) => session.me));
}

export function useMembership(): Membership {
  return useGuarded(useSession(selectMembership));
}

export function useCan(verb: Verb): boolean {
  return useSession((session) => selectMembership(session)?.verbs.includes(verb) ?? false);
}
