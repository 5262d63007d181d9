import type { SentAlert } from '@safety/domain/alerts/inbox-api';
import { MAX_PHOTOS } from '@safety/domain/evidence/api';
import type { HazardDetail } from '@safety/domain/hazards/views';

import { sentAlertsAbout } from '../../alerts/inbox/sent-alerts';
import { type EvidenceFile, evidenceOf } from '../../evidence/attach';
import { missingFilesOf, type PromisedFile } from '../../evidence/promises';
import { loadHazard } from '../../hazards/access';
import { hazardDetail, RECHECK_FILES } from '../../hazards/views';
import type { ExportContext } from './context';

/** All that is known of one hazard. */
export interface HazardCase {
  hazard: HazardDetail;
  told: SentAlert[];
  /** In the order of the story. The label is the same in the dossier and in the pack. */
  files: (EvidenceFile & { label: string })[];
  /** Those that were promised and have not arrived. Each keeps the label of its place. */
  missing: (PromisedFile & { label: string })[];
}

export async function loadCase(
  { platform: { db }, caller }: ExportContext,
  id: string,
): Promise<HazardCase> {
  const row = await loadHazard(db, caller, id);
  // Read first, so that a file which arrives meanwhile is not left out of both lists.
  const awaited = await missingFilesOf(db, caller.orgId, id);
  const hazard = await hazardDetail(db, caller, row, []);
  const arrived = await evidenceOf(db, caller.orgId, id);
  const isMissing = (file: { id: string }): boolean =>
    hazard.missingFiles.some((missing) => missing.id === file.id);
  const rows = [...arrived.filter((file) => !isMissing(file)), ...awaited.filter(isMissing)];
  const placeOf = ({ kind, position }: (typeof rows)[number]): number =>
    kind === 'signature' ? MAX_PHOTOS : position;
  const groups = [
    { attemptId: null, letter: 'A' },
    ...hazard.rectifications.map(({ id }, index) => ({ attemptId: id, letter: `B${index + 1}` })),
    { attemptId: RECHECK_FILES, letter: 'C' },
  ];
  const labelled = groups.flatMap(({ attemptId, letter }) =>
    rows
      .filter((file) => file.attemptId === attemptId)
      .sort((a, b) => placeOf(a) - placeOf(b))
      .map((file, index) => ({ ...file, label: `${letter}-${index + 1}` })),
  );
  return {
    hazard,
    files: labelled.filter((file) => 'receivedAt' in file),
    missing: labelled.filter((file) => 'promisedAt' in file),
    told: (await sentAlertsAbout(db, caller.directory, id)).reverse(),
  };
}
