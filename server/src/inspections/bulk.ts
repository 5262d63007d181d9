import type { AnswerOf, BodyOf } from '@safety/domain/common/endpoint';
import { TEMPLATE_DEFAULTS, type TemplateContent } from '@safety/domain/inspections/api';
import type { bulkTemplateApi } from '@safety/domain/inspections/bulk';
import { answerableFor } from '@safety/domain/organisations/directory';

import { chosen } from '../organisations/choices';
import type { Database } from '../platform/db/tables';
import type { Outcome, Write } from '../platform/db/writes';
import type { Caller } from '../platform/http/caller';
import { templatesInUse } from './queries';
import { contentOf, guardChecklist } from './template-content';
import { templateOf } from './templates';
import { fieldsOf } from './views';

type Create = typeof bulkTemplateApi.create;

/** A pair that already has a template like this one is left alone, so asking twice is safe. */
export async function createTemplates(
  db: Database,
  caller: Caller,
  { pairs, ...schedule }: BodyOf<Create>,
): Promise<Outcome<AnswerOf<Create>>> {
  const { orgId, directory, now } = caller;
  const taken = new Set(
    (await templatesInUse(db, orgId))
      .map(fieldsOf)
      .filter(({ recurrence }) => recurrence === schedule.recurrence)
      .filter(({ recurrence, dueDate }) => recurrence !== 'once' || dueDate === schedule.dueDate)
      .filter(({ equipmentType }) => (equipmentType ?? null) === (schedule.equipmentType ?? null))
      .map(({ checklistId, areaId }) => `${checklistId} ${areaId}`),
  );
  const contents = new Map<string, TemplateContent>();
  const created: Write[][] = [];
  for (const { checklistId, areaId } of pairs) {
    if (taken.has(`${checklistId} ${areaId}`)) continue;
    taken.add(`${checklistId} ${areaId}`);
    const { departmentId } = chosen(directory.areas, areaId, 'areaId');
    const content = contents.get(checklistId) ?? (await contentOf(db, orgId, { checklistId }));
    contents.set(checklistId, content);
    const assigneeId =
      schedule.assigneeId ?? answerableFor(directory, departmentId, now)[0]?.userId ?? null;
    const title = content.checklistTitle ?? '';
    const fields = {
      ...TEMPLATE_DEFAULTS,
      ...schedule,
      ...content,
      title,
      departmentId,
      areaId,
      assigneeId,
    };
    created.push(templateOf(caller, fields).writes);
  }
  return {
    writes: [...[...contents.values()].flatMap(guardChecklist), ...created.flat()],
    answer: { created: created.length, existing: pairs.length - created.length },
  };
}
