import { oversees } from '@safety/domain/accounts/access';
import type { AnswerOf } from '@safety/domain/common/endpoint';
import { toYuan } from '@safety/domain/common/money';
import { dayOf } from '@safety/domain/common/time';
import { dashboardApi, type DepartmentTally, type Tally } from '@safety/domain/dashboard/api';
import { monthOf, type Period } from '@safety/domain/dashboard/figures';
import { memberName } from '@safety/domain/organisations/directory';

import { hazardViewer } from '../hazards/views';
import type { Database } from '../platform/db/tables';
import type { Feature } from '../platform/feature';
import type { Caller } from '../platform/http/caller';
import { respond } from '../platform/http/routes';
import type { Platform } from '../platform/services';
import { openCounts, pressingHazards, reportedCounts, roundCounts } from './queries';

type Counts = Partial<
  Record<Exclude<keyof Tally, 'done' | 'costYuan'> | 'rounds' | 'costFen', number>
>;

function tallyOf(rows: Counts[]): Tally {
  const sum = (key: keyof Counts): number =>
    rows.reduce((total, row) => total + (row[key] ?? 0), 0);
  return {
    done: sum('rounds') - sum('pending') - sum('overdue'),
    pending: sum('pending'),
    overdue: sum('overdue'),
    open: sum('open'),
    openMajor: sum('openMajor'),
    openOverdue: sum('openOverdue'),
    reported: sum('reported'),
    costYuan: toYuan(sum('costFen')),
  };
}

async function dashboard(
  db: Database,
  caller: Caller,
  period: Period,
): Promise<AnswerOf<typeof dashboardApi.get>> {
  const { directory, now } = caller;
  const [rounds, open, reported, pressing] = await Promise.all([
    roundCounts(db, caller, period),
    openCounts(db, caller),
    reportedCounts(db, caller, period),
    pressingHazards(db, caller),
  ]);
  const counts = [...rounds, ...open, ...reported];
  const view = hazardViewer(directory, now);

  function rowFor(id: string | null): DepartmentTally[] {
    const own = <T extends { departmentId: string | null }>(rows: T[]): T[] =>
      rows.filter(({ departmentId }) => departmentId === id);
    const department = id === null ? undefined : directory.departments.get(id);
    const inUse = department && !department.archived && oversees(caller, id);
    if (!inUse && own(counts).length === 0) return [];
    const overdueBy = own(rounds)
      .filter(({ overdue }) => overdue > 0)
      .map(({ assigneeId, overdue }) => ({
        assigneeId,
        name: memberName(directory, assigneeId) ?? '',
        count: overdue,
      }))
      .sort((a, b) => b.count - a.count);
    const headName = memberName(directory, department?.headUserId ?? null);
    const name = department?.name ?? null;
    return [
      { id, name, headName, ...tallyOf(own(counts)), overdueBy, pressing: own(pressing).map(view) },
    ];
  }

  const departments = [...directory.departments.keys(), null].flatMap(rowFor);
  return { ...period, total: tallyOf(counts), departments };
}

export function dashboardFeature({ db }: Platform): Feature {
  return {
    routes: [
      respond(dashboardApi.get, ({ caller, query, now }) => {
        const month = monthOf(dayOf(now, caller.directory.organisation.timeZone));
        return dashboard(db, caller, { from: query.from ?? month.from, to: query.to ?? month.to });
      }),
    ],
  };
}
