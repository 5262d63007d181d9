import { checklistApi } from '@safety/domain/checklists/api';
import { toIso } from '@safety/domain/common/time';

import type { Services } from '../organisations/directories';
import type { Feature } from '../platform/feature';
import { numberBelow, olderThan, pageFrom } from '../platform/http/paging';
import { decide, respond } from '../platform/http/routes';
import { searchable, searchPatterns } from '../platform/search-text';
import { checklistView, loadChecklist, summaryView, templateCounts } from './queries';
import { newChecklist } from './save';

/** Editing a checklist also changes its templates, so that route belongs to inspections. */
export function checklistsFeature({ db }: Services): Feature {
  return {
    routes: [
      respond(checklistApi.list, async ({ caller, query }) => {
        const patterns = searchPatterns(query.q);
        const all = await db
          .selectFrom('checklists')
          .selectAll()
          .where('orgId', '=', caller.orgId)
          .where('archivedAt', query.archived ? 'is not' : 'is', null)
          .where(olderThan('createdAt', query.cursor))
          .orderBy('createdAt', 'desc')
          .orderBy('id', 'desc')
          .execute();
        // A library holds hundreds at most.
        const rows = all
          .filter(({ title }) => patterns.every((pattern) => searchable(title).includes(pattern)))
          .slice(0, query.limit + 1);
        const counts = await templateCounts(
          db,
          rows.map(({ id }) => id),
        );
        return pageFrom(
          rows,
          query.limit,
          ({ createdAt, id }) => `${createdAt}.${id}`,
          (row) => summaryView(row, counts.get(row.id)),
        );
      }),
      respond(checklistApi.get, async ({ caller, params, query }) =>
        checklistView(db, await loadChecklist(db, caller.orgId, params.id, query.version)),
      ),
      respond(checklistApi.versions, async ({ caller, params, query }) => {
        const { id } = await loadChecklist(db, caller.orgId, params.id);
        const rows = await db
          .selectFrom('checklistVersions')
          .select(['version', 'savedAt', 'savedByName'])
          .where('checklistId', '=', id)
          .where('version', '<', numberBelow(query.cursor))
          .orderBy('version', 'desc')
          .limit(query.limit + 1)
          .execute();
        return pageFrom(
          rows,
          query.limit,
          ({ version }) => version,
          (row) => ({ ...row, savedAt: toIso(row.savedAt) }),
        );
      }),
      decide(checklistApi.create, ({ caller, body }) => {
        const { writes, answer } = newChecklist(caller, body);
        return { writes, answer: { ...summaryView(answer), points: answer.points } };
      }),
    ],
  };
}
