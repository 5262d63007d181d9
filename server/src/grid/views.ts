import type { AnswerOf } from '@safety/domain/common/endpoint';
import type { Evidence } from '@safety/domain/evidence/api';
import type { gridApi, WatchedEnterprise } from '@safety/domain/grid/api';
import type { HazardMove } from '@safety/domain/hazards/moves';
import type { Hazard } from '@safety/domain/hazards/views';
import type { Directory } from '@safety/domain/organisations/directory';

import { hazardDetail, type HazardRow, hazardViewer } from '../hazards/views';
import type { PlacedEnterprise } from '../organisations/cells';
import type { Services } from '../organisations/directories';
import type { Database } from '../platform/db/tables';

type Listed = AnswerOf<typeof gridApi.raised>['items'][number];

/** An officer is no member of the enterprise, so their files come through the grid's own route. */
export function forOfficer<View extends Hazard>(view: View): View {
  return { ...view, thumbnailUrl: view.thumbnailUrl && `/grid${view.thumbnailUrl}` };
}

function fileForOfficer(file: Evidence): Evidence {
  return { ...file, url: `/grid${file.url}` };
}

export function listedHazard(directory: Directory, row: HazardRow, now: number): Listed {
  const { id: enterpriseId, name: enterpriseName } = directory.organisation;
  return { ...forOfficer(hazardViewer(directory, now)(row)), enterpriseId, enterpriseName };
}

export async function gridHazardDetail(
  db: Database,
  at: { directory: Directory; now: number },
  row: HazardRow,
  moves: HazardMove[],
): Promise<AnswerOf<typeof gridApi.hazard>> {
  const detail = await hazardDetail(db, at, row, moves);
  return {
    ...detail,
    ...listedHazard(at.directory, row, at.now),
    media: detail.media.map(fileForOfficer),
    // Comments are the enterprise's own talk.
    timeline: detail.timeline.filter(({ action }) => action !== 'comment'),
    recheck: detail.recheck && {
      ...detail.recheck,
      media: detail.recheck.media.map(fileForOfficer),
    },
    rectifications: detail.rectifications.map((attempt) => ({
      ...attempt,
      media: attempt.media.map(fileForOfficer),
      signature: attempt.signature && fileForOfficer(attempt.signature),
    })),
  };
}

export async function enterpriseView(
  { directoryOf }: Services,
  { id, name, lat, lng, revision }: PlacedEnterprise,
  watched: HazardRow[],
  now: number,
): Promise<WatchedEnterprise> {
  const rows = watched.filter(({ orgId }) => orgId === id).sort((a, b) => b.ordinal - a.ordinal);
  const hazards = rows[0] ? rows.map(hazardViewer(await directoryOf(id, revision), now)) : [];
  return { id, name, lat, lng, hazards: hazards.map(forOfficer) };
}
