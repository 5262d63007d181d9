import { oversees } from '@safety/domain/accounts/access';
import type { AnswerOf } from '@safety/domain/common/endpoint';
import { toYuan } from '@safety/domain/common/money';
import { type Period, periodFilter } from '@safety/domain/common/period';
import { dayOf } from '@safety/domain/common/time';
import { parseInput } from '@safety/domain/common/validation';
import { dashboardApi, type DepartmentTally, type Tally } from '@safety/domain/dashboard/api';
import { monthOf } from '@safety/domain/dashboard/figures';
import { inTreeOrder, withinDepartment } from '@safety/domain/organisations/department-tree';
import {
  type Department,
  type Directory,
  memberName,
} from '@safety/domain/organisations/directory';
import { personOrCrewName } from '@safety/domain/shifts/duty';

import { hazardViewer } from '../hazards/views';
import type { Database } from '../platform/db/tables';
import type { Feature } from '../platform/feature';
import type { Caller } from '../platform/http/caller';
import { respond } from '../platform/http/routes';
import type { Platform } from '../platform/services';
import {
  lateCounts,
  openCounts,
  periodFigures,
  PRESSING_SHOWN,
  pressingHazards,
  roundCounts,
} from './queries';
import { trends } from './trends';

type Counts = Partial<
  Record<Exclude<keyof Tally, 'done' | 'costYuan'> | 'rounds' | 'waived' | 'cost', number>
>;

function tallyOf(rows: Counts[]): Tally {
  const sum = (key: keyof Counts): number =>
    rows.reduce((total, row) => total + (row[key] ?? 0), 0);
  return {
    done: sum('rounds') - sum('pending') - sum('overdue') - sum('waived'),
    late: sum('late'),
    pending: sum('pending'),
    overdue: sum('overdue'),
    open: sum('open'),
    openMajor: sum('openMajor'),
    openOverdue: sum('openOverdue'),
    carriedIn: sum('carriedIn'),
    reported: sum('reported'),
    fixed: sum('fixed'),
    fixedOnTime: sum('fixedOnTime'),
    carriedOut: sum('carriedOut'),
    dismissed: sum('dismissed'),
    costYuan: toYuan(sum('cost')),
  };
}

function overdueByPerson(
  directory: Directory,
  rounds: { assigneeId: string; overdue: number }[],
): DepartmentTally['overdueBy'] {
  const counts = new Map<string, number>();
  for (const { assigneeId, overdue } of rounds) {
    if (overdue > 0 && assigneeId) counts.set(assigneeId, overdue + (counts.get(assigneeId) ?? 0));
  }
  return [...counts]
    .map(([assigneeId, count]) => ({
      assigneeId,
      name: personOrCrewName(directory, assigneeId) ?? '',
      count,
    }))
    .sort((a, b) => b.count - a.count);
}

async function dashboard(
  db: Database,
  caller: Caller,
  period: Period,
): Promise<AnswerOf<typeof dashboardApi.get>> {
  const { directory, now } = caller;
  const [rounds, late, open, figures, pressing] = await Promise.all([
    roundCounts(db, caller, period),
    lateCounts(db, caller, period),
    openCounts(db, caller),
    periodFigures(db, caller, period),
    pressingHazards(db, caller),
  ]);
  const counts = [...rounds, ...late, ...open, ...figures];
  const view = hazardViewer(directory, now);

  function rowFor(department: Department | null): DepartmentTally[] {
    const isOwn: ReturnType<typeof withinDepartment> = department
      ? withinDepartment(directory, department.id)
      : ({ departmentId }) => departmentId === null;
    const own = counts.filter(isOwn);
    if (own.length === 0 && (!department || department.archived)) return [];
    const { id = null, name = null, parentId = null, headUserId = null } = department ?? {};
    return [
      {
        id,
        name,
        parentId,
        headName: memberName(directory, headUserId),
        ...tallyOf(own),
        overdueBy: overdueByPerson(directory, rounds.filter(isOwn)),
        pressing: pressing.filter(isOwn).slice(0, PRESSING_SHOWN).map(view),
      },
    ];
  }

  const overseen = inTreeOrder([...directory.departments.values()]).filter(({ id }) =>
    oversees(caller, id),
  );
  return { ...period, total: tallyOf(counts), departments: [...overseen, null].flatMap(rowFor) };
}

/** A day that is left out is this month's first or last. */
function periodOf({ directory, now }: Caller, { from, to }: Partial<Period>): Period {
  const month = monthOf(dayOf(now, directory.organisation.timeZone));
  const period = { from: from ?? month.from, to: to ?? month.to };
  // One day alone can still fall on the wrong side of the other's default.
  parseInput(periodFilter, period);
  return period;
}

export function dashboardFeature({ db }: Platform): Feature {
  return {
    routes: [
      respond(dashboardApi.get, ({ caller, query }) =>
        dashboard(db, caller, periodOf(caller, query)),
      ),
      respond(dashboardApi.trends, ({ caller, query: { departmentId, group, ...period } }) =>
        trends(db, caller, periodOf(caller, period), { departmentId, group }),
      ),
    ],
  };
}
