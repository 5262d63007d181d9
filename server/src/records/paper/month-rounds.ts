import { type Day, shiftDay } from '@safety/domain/common/time';
import { taskIdOf } from '@safety/domain/inspections/model';
import { sheetDay } from '@safety/domain/inspections/month';
import type { Task } from '@safety/domain/inspections/views';
import type { SelectQueryBuilder } from 'kysely';

import { visibleTasks } from '../../inspections/queries';
import { taskView } from '../../inspections/views';
import type { Database, Tables } from '../../platform/db/tables';
import type { Caller } from '../../platform/http/caller';
import type { ExportContext } from './context';
import { refuseIfForged } from './proven';

export interface Month {
  templateId: string;
  /** Such as `2027-01`. */
  month: string;
}

export function daysOf(month: string): Day[] {
  return Array.from({ length: 31 }, (_, at) => shiftDay(`${month}-01`, at)).filter((day) =>
    day.startsWith(month),
  );
}

/** The template's rounds that the caller may see, and whose period touches the month. */
export function roundsInMonth(
  db: Database,
  caller: Caller,
  { templateId, month }: Month,
): SelectQueryBuilder<Tables, 'tasks', object> {
  return visibleTasks(db, caller)
    .where('templateId', '=', templateId)
    .where('periodStart', '<=', `${month}-31`)
    .where('periodEnd', '>=', `${month}-01`);
}

/** The journal is asked too, so that a round which was deleted or moved to another month shows. */
async function journalledIds(db: Database, orgId: string, wanted: Month): Promise<string[]> {
  const idAt = (key: string): string => taskIdOf(wanted.templateId, key);
  const [first, end] = [idAt(wanted.month), idAt(`${wanted.month}-32`)];
  const subjects = db
    .selectFrom('journal')
    .select('subjectId')
    .distinct()
    .where('orgId', '=', orgId);
  const within = subjects.where('subjectId', '>=', first).where('subjectId', '<', end);
  const before = subjects
    .where('subjectId', '>', idAt(''))
    .where('subjectId', '<', first)
    .orderBy('subjectId', 'desc')
    .limit(1);
  return [...(await within.execute()), ...(await before.execute())].map((row) => row.subjectId);
}

/** Oldest first. */
export async function provenRounds(context: ExportContext, wanted: Month): Promise<Task[]> {
  const { platform, caller } = context;
  const { directory, orgId, now } = caller;
  const rows = await roundsInMonth(platform.db, caller, wanted).selectAll().orderBy('id').execute();
  const ids = [...rows.map(({ id }) => id), ...(await journalledIds(platform.db, orgId, wanted))];
  await refuseIfForged(context, `${rows.at(-1)?.title ?? ''} ${wanted.month}`, [...new Set(ids)]);
  return rows
    .map((row) => taskView(directory, row, now))
    .filter((task) => sheetDay(task, directory.organisation.timeZone).startsWith(wanted.month));
}
