import type { QueryOf } from '@safety/domain/common/endpoint';
import type { Page } from '@safety/domain/common/fields';
import type { taskApi } from '@safety/domain/inspections/api';
import { TASK_STATES } from '@safety/domain/inspections/model';
import { RECURRENCES } from '@safety/domain/inspections/schedule-fields';
import type { Task } from '@safety/domain/inspections/views';
import { departmentName, memberName } from '@safety/domain/organisations/directory';
import { sql } from 'kysely';

import type { Database } from '../platform/db/tables';
import type { Caller } from '../platform/http/caller';
import { byCases, byColumn, byName, byRank, sortedPage } from '../platform/http/sorting';
import { filteredTasks, pageOfTasks, taskIsIn, tasksMatching, visibleTasks } from './queries';
import { taskView } from './views';

export async function listRounds(
  db: Database,
  caller: Caller,
  { sort, cursor, limit, ...filter }: QueryOf<typeof taskApi.list>,
): Promise<Page<Task>> {
  if (!sort) return pageOfTasks(db, filteredTasks(db, caller, filter), caller, { cursor, limit });
  const { directory, now } = caller;
  const crews = new Map(directory.roster.crews.map(({ id, name }) => [id, name]));
  const nameOf = (id: string): string | null => crews.get(id) ?? memberName(directory, id);
  const orders = {
    due: byColumn('dueAt', 'number'),
    completed: byColumn('completedAt', 'number'),
    state: byCases(TASK_STATES.map((state) => taskIsIn(state, now))),
    recurrence: byRank('recurrence', RECURRENCES),
    title: byName('title'),
    area: byName('area'),
    department: byName('departmentId', (id) => departmentName(directory, id)),
    // As `missedBy` decides it.
    missed: byName(
      sql`(case when "waivedAt" is null and coalesce("completedAt", ${now}) >= "overdueAt"
        then coalesce("missedById", "assigneeId", "crewId") end)`,
      nameOf,
    ),
    inspector: byName(sql`coalesce("completedById", "assigneeId", "crewId")`, nameOf),
  };
  const { items, next } = await sortedPage(
    visibleTasks(db, caller).where(tasksMatching(caller, filter)),
    {
      orders,
      usual: {
        keys: [
          ['dueAt', 'number'],
          ['id', 'text'],
        ],
        descending: true,
      },
    },
    { sort, cursor, limit },
  );
  return { items: items.map((row) => taskView(directory, row, now)), next };
}
