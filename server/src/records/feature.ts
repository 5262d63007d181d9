import { scopeOf } from '@safety/domain/accounts/access';
import { auditApi } from '@safety/domain/audit/api';

import { eventView } from '../audit/events';
import { contains } from '../platform/db/dialect';
import type { Feature } from '../platform/feature';
import { numberBelow, pageFrom } from '../platform/http/paging';
import { respond } from '../platform/http/routes';
import { searchWords } from '../platform/search-text';
import type { Platform } from '../platform/services';

export function recordsFeature({ db }: Platform): Feature {
  return {
    routes: [
      respond(auditApi.search, async ({ caller, query }) => {
        const scope = scopeOf(caller);
        let events = db
          .selectFrom('auditEvents')
          .selectAll()
          .where('orgId', '=', caller.orgId)
          .where('id', '<', numberBelow(query.cursor));
        if (scope !== 'all') events = events.where('departmentId', 'in', scope);
        if (query.entityId) events = events.where('entityId', '=', query.entityId);
        for (const word of searchWords(query.q))
          events = events.where(contains('searchText', word));
        const rows = await events
          .orderBy('id', 'desc')
          .limit(query.limit + 1)
          .execute();
        return pageFrom(rows, query.limit, ({ id }) => id, eventView);
      }),
    ],
  };
}
