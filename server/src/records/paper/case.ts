import type { SentAlert } from '@safety/domain/alerts/inbox-api';
import type { HazardDetail } from '@safety/domain/hazards/views';

import { sentAlertsAbout } from '../../alerts/inbox/sent-alerts';
import { type EvidenceFile, evidenceOf } from '../../evidence/attach';
import { loadHazard } from '../../hazards/access';
import { hazardDetail } from '../../hazards/views';
import type { ExportContext } from './context';

/** All that is known of one hazard. */
export interface HazardCase {
  hazard: HazardDetail;
  told: SentAlert[];
  /** In the order of the story. The label is the same in the dossier and in the pack. */
  files: (EvidenceFile & { label: string })[];
}

export async function loadCase(
  { platform: { db }, caller }: ExportContext,
  id: string,
): Promise<HazardCase> {
  const hazard = await hazardDetail(db, caller, await loadHazard(db, caller, id), []);
  const rows = await evidenceOf(db, caller.orgId, id);
  const groups = [
    hazard.media,
    ...hazard.rectifications.map(({ media, signature }) =>
      signature ? [...media, signature] : media,
    ),
  ];
  const files = groups.flatMap((group, attempt) =>
    group.flatMap((shown, index) => {
      const label = `${attempt === 0 ? 'A' : `B${attempt}`}-${index + 1}`;
      return rows.filter((row) => row.id === shown.id).map((row) => ({ ...row, label }));
    }),
  );
  return { hazard, files, told: (await sentAlertsAbout(db, caller.directory, id)).reverse() };
}
