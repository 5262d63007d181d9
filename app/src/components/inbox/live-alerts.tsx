import { router, useSegments } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { goHome } from '@/components/accounts/entrance';
import { startLiveUpdates } from '@/services/alerts/live';
import { useTap } from '@/services/alerts/taps';
import { chooseOrganisation, useSession } from '@/stores/session';

/** Opens a tapped notification's subject, first entering its organisation if need be. */
function useFollowTap(): void {
  const target = useTap((tap) => tap.target);
  const { me, orgId } = useSession();
  const [place] = useSegments() as string[];

  useEffect(() => {
    if (!target || !me) return;
    const belongs = me.memberships.some((membership) => membership.orgId === target.orgId);
    if (target.userId !== me.id || !belongs) {
      useTap.setState({ target: null });
    } else if (target.orgId !== orgId) {
      chooseOrganisation(target.orgId);
    } else if (place === '(app)') {
      useTap.setState({ target: null });
      router.push(target.path);
    } else if (place === 'organisations') {
      goHome();
    }
  }, [me, orgId, place, target]);
}

/** Draws nothing. While someone is signed in, their alerts arrive and their screens stay fresh. */
export function LiveAlerts(): ReactNode {
  const signInId = useSession(({ me, signInId }) => (me?.memberships.length ? signInId : null));
  useEffect(() => (signInId ? startLiveUpdates() : undefined), [signInId]);
  useFollowTap();
  return null;
}
