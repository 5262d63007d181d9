import { invitationListeners } from './alerts/expired-invitations';
import { alertListeners } from './alerts/queue';
import { auditListeners } from './audit/listeners';
import { alarmListeners } from './devices/alarms/announce';
import { equipmentListeners } from './equipment/register';
import { assignManyListener } from './hazards/assign-many';
import { gridListeners } from './hazards/grid-notices';
import { hazardListeners } from './hazards/notices';
import { countersignListeners } from './inspections/countersign';
import { roundListeners } from './inspections/notices';
import { teamListeners } from './inspections/teams/notices';
import { directoryListeners } from './organisations/listeners';
import type { Listener } from './platform/events';

/** The server and the command both commit through these. */
export const LISTENERS: Listener[] = [
  ...auditListeners,
  ...directoryListeners,
  ...alertListeners,
  ...invitationListeners,
  ...hazardListeners,
  assignManyListener,
  ...gridListeners,
  ...roundListeners,
  ...equipmentListeners,
  ...alarmListeners,
  ...countersignListeners,
  ...teamListeners,
];
