import { ORGANISATION_PARAMETER } from '@safety/domain/alerts/link';

import { chooseOrganisation, useSession } from '@/stores/session';

import { watchNotifications } from './taps';

/** A link in an SMS opens a browser. It names its organisation, which is entered once that can be. */
function enterLinkedOrganisation(): void {
  const linked = new URLSearchParams(window.location.search).get(ORGANISATION_PARAMETER);
  if (!linked) return;
  const stop = useSession.subscribe(({ status, me }) => {
    if (status !== 'signed-in') return;
    stop();
    const membership = me?.memberships.find(({ orgId }) => orgId.startsWith(linked));
    if (membership) chooseOrganisation(membership.orgId);
  });
}

enterLinkedOrganisation();
watchNotifications();
