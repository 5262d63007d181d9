import { keyAt } from '@safety/domain/inspections/periods';
import { periodsBegun } from '@safety/domain/inspections/schedule';
import type { Directory } from '@safety/domain/organisations/directory';
import { timetableOf } from '@safety/domain/shifts/duty';

import type { Services } from '../organisations/directories';
import { insert, update, type Write } from '../platform/db/writes';
import { drainRows, eachRow, oncePerKey } from '../platform/jobs/each-row';
import { newTaskRow, type TaskRow, type TemplateRow, templateView } from './views';

const PERIODS_PER_BATCH = 31;

/** The rounds that have begun since a template last issued one, and its `nextPeriod` after them. */
export function roundsOwed(
  directory: Directory,
  row: TemplateRow,
  now: number,
  most?: number,
): { rounds: TaskRow[]; nextPeriod: string | null } {
  if (!row.nextPeriod) return { rounds: [], nextPeriod: null };
  const template = templateView(directory, row);
  const timetable = timetableOf(directory);
  const { periods, nextPeriod } = periodsBegun(template, row.nextPeriod, now, timetable, most);
  const issued = template.placeArchived ? [] : periods;
  return {
    rounds: issued.map((period) => newTaskRow(row.orgId, template, period, timetable)),
    nextPeriod,
  };
}

/** Loses its race to an edit or to another sweep, which is what issues each round exactly once. */
export function advanceTemplate(was: TemplateRow, set: Partial<TemplateRow>): Write {
  const { id, version, nextPeriod } = was;
  return update('taskTemplates', { id, version, nextPeriod }, set);
}

function issueInZone(services: Services, timeZone: string, now: number): Promise<void> {
  const owing = services.db
    .selectFrom('taskTemplates')
    .innerJoin('organisations', 'organisations.id', 'taskTemplates.orgId')
    .selectAll('taskTemplates')
    .where('nextPeriod', '<=', keyAt(now, timeZone))
    .where('timeZone', '=', timeZone)
    .orderBy('nextPeriod');
  let directoryOf = services.directoryOf;
  return drainRows(
    (limit) => {
      // Each batch reads the directories afresh, so that a row that lost a race is decided anew.
      directoryOf = oncePerKey(services.directoryOf);
      return owing.limit(limit).execute();
    },
    async (template) => {
      const directory = await directoryOf(template.orgId);
      const { rounds, nextPeriod } = roundsOwed(directory, template, now, PERIODS_PER_BATCH);
      await services.commit([
        advanceTemplate(template, { nextPeriod }),
        ...rounds.map((round) => insert('tasks', round)),
      ]);
    },
  );
}

/** Issues the rounds whose period has begun. */
export async function issueRounds(services: Services, now: number): Promise<void> {
  const zones = await services.db
    .selectFrom('organisations')
    .select('timeZone')
    .distinct()
    .execute();
  const names = zones.map(({ timeZone }) => timeZone);
  await eachRow(names, (timeZone) => issueInZone(services, timeZone, now), 1);
}
