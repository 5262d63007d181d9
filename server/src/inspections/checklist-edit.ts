import { checklistApi } from '@safety/domain/checklists/api';

import { checklistView, loadChecklist } from '../checklists/queries';
import { reviseChecklist } from '../checklists/save';
import type { Database } from '../platform/db/tables';
import { decide, type Route } from '../platform/http/routes';
import { contentFrom } from './template-content';
import { editTemplate } from './templates';

/** A checklist's new version becomes a new version of each template that names it. */
export function checklistEditRoute(db: Database): Route {
  return decide(checklistApi.update, async ({ caller, params, body }) => {
    const was = await loadChecklist(db, caller.orgId, params.id);
    const { writes, answer: is } = reviseChecklist(caller, was, body);
    const using = db.selectFrom('taskTemplates').select('id').where('checklistId', '=', is.id);
    for (const { id } of is.version === was.version ? [] : await using.execute()) {
      writes.push(...(await editTemplate(db, caller, id, {}, contentFrom(is))).writes);
    }
    return { writes, answer: await checklistView(db, is) };
  });
}
