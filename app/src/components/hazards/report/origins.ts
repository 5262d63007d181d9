import type { Endpoint } from '@safety/domain/common/endpoint';
import { alarmApi } from '@safety/domain/devices/alarm-api';
import { hazardApi } from '@safety/domain/hazards/api';
import type { newHazard } from '@safety/domain/hazards/report';
import type { Hazard } from '@safety/domain/hazards/views';
import { taskApi } from '@safety/domain/inspections/api';
import type { z } from 'zod';

import type { Places } from '@/hooks/use-structure';
import { markHazard } from '@/stores/round-drafts';

/** Any route that takes a new hazard and answers with it. */
type ReportEndpoint = Endpoint & { body: typeof newHazard; response: z.ZodType<Hazard> };

/** Where a report comes from, which decides where it is sent. */
export interface ReportOrigin {
  endpoint: ReportEndpoint;
  params: Record<string, string>;
  /** The address of this form. Its draft is kept under it, and a refusal is corrected at it. */
  href: string;
  /** Those of another organisation, when the hazard is not in the reporter's own. */
  places?: Places;
  /** A place in words goes to the origin's department, so the form asks for none. */
  hasDepartment?: boolean;
  /** Takes over as soon as the report is queued, with no wait for the server. */
  onQueued?: (hazard: { id: string; title: string }) => void;
  /** The screen that shows the hazard once it has arrived. Defaults to its detail. */
  showAt?: (hazardId: string) => string;
}

export function originOf({
  taskId,
  point,
  alarmId,
  equipmentId,
  recurrenceOf,
  documentNumber,
}: Record<string, unknown>): ReportOrigin {
  if (typeof taskId === 'string') {
    return {
      endpoint: taskApi.report,
      params: { id: taskId },
      hasDepartment: true,
      href: `/report?taskId=${encodeURIComponent(taskId)}&point=${Number(point)}`,
      onQueued: (hazard) => markHazard(taskId, Number(point), hazard),
    };
  }
  if (typeof alarmId === 'string') {
    return {
      endpoint: alarmApi.reportHazard,
      params: { id: alarmId },
      href: `/report?alarmId=${encodeURIComponent(alarmId)}`,
    };
  }
  if (typeof recurrenceOf === 'string') {
    return {
      endpoint: hazardApi.reportRecurrence,
      params: { id: recurrenceOf },
      href: `/report?recurrenceOf=${encodeURIComponent(recurrenceOf)}`,
    };
  }
  if (typeof documentNumber === 'string') {
    const href = `/report?documentNumber=${encodeURIComponent(documentNumber)}`;
    return { endpoint: hazardApi.report, params: {}, href };
  }
  // Each item has its own draft, so that a report begun elsewhere is not taken for this item's.
  const item =
    typeof equipmentId === 'string' ? `?equipmentId=${encodeURIComponent(equipmentId)}` : '';
  return { endpoint: hazardApi.report, params: {}, href: `/report${item}` };
}
