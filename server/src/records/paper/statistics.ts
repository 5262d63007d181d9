import type { Readable } from 'node:stream';

import { scopeOf } from '@safety/domain/accounts/access';
import { PAPER_NAMES } from '@safety/domain/audit/paper-events';
import { toYuan } from '@safety/domain/common/money';
import { type Day, endOfDay } from '@safety/domain/common/time';
import { HAZARD_LEVELS, LEVEL_NAMES } from '@safety/domain/hazards/model';
import { missingPlanParts } from '@safety/domain/hazards/plan';
import { departmentName } from '@safety/domain/organisations/directory';

import { hazardBatches } from './ledger';
import { imprint, type Making } from './making';
import { labelsIn } from './words';
import { type Cell, workbook } from './workbook';

const QUARTER_STARTS = ['01-01', '04-01', '07-01', '10-01'];
const QUARTER_ENDS = ['03-31', '06-30', '09-30', '12-31'];

interface Period {
  year: number;
  quarter?: number;
}

class Tally {
  general = { found: 0, fixed: 0 };
  major = { found: 0, fixed: 0 };
  underPlan = 0;
  costFen = 0;

  cells(): Cell[] {
    const levels = HAZARD_LEVELS.flatMap((level) => {
      const { found, fixed } = this[level];
      return [found, fixed, found > 0 ? { share: fixed / found } : null];
    });
    return [...levels, this.underPlan, { yuan: toYuan(this.costFen) }];
  }
}

function daysOf({ year, quarter }: Period): { from: Day; to: Day } {
  return {
    from: `${year}-${QUARTER_STARTS[(quarter ?? 1) - 1]}`,
    to: `${year}-${QUARTER_ENDS[(quarter ?? 4) - 1]}`,
  };
}

export async function statistics(making: Making, period: Period): Promise<Readable> {
  const { caller, language } = making;
  const { directory } = caller;
  const days = daysOf(period);
  const end = endOfDay(days.to, directory.organisation.timeZone);
  const scope = scopeOf(caller);
  const total = new Tally();
  const departments = new Map<string | null, Tally>();
  for await (const [hazards, attempts] of hazardBatches(making, days)) {
    for (const { id, state, level, plan, closedAt, departmentId } of hazards) {
      if (state === 'dismissed') continue;
      // A head also sees stray hazards of other departments, which would make misleading rows.
      if (scope !== 'all' && !scope.includes(departmentId ?? '')) continue;
      const department = departments.get(departmentId) ?? new Tally();
      departments.set(departmentId, department);
      const fixed = closedAt !== null && closedAt < end;
      const planned = level === 'major' && missingPlanParts(level, JSON.parse(plan)).length === 0;
      const paid = attempts.filter(
        ({ hazardId, submittedAt }) => hazardId === id && submittedAt < end,
      );
      for (const tally of [department, total]) {
        tally[level].found++;
        if (fixed) tally[level].fixed++;
        else if (planned) tally.underPlan++;
        for (const { costFen } of paid) tally.costFen += costFen;
      }
    }
  }

  const label = labelsIn(language);
  const name = PAPER_NAMES.statistics[language];
  const rows = [...directory.departments.keys(), null].flatMap((id) => {
    const tally = departments.get(id);
    return tally ? [[departmentName(directory, id) ?? '—', ...tally.cells()]] : [];
  });
  const counts = HAZARD_LEVELS.flatMap((level) =>
    [label.foundCount, label.fixedCount, label.rate].map((count): [string, number] => [
      `${LEVEL_NAMES[level][language]} ${count}`,
      14,
    ]),
  );
  const notes = [`${days.from} – ${days.to}`, imprint(making)];
  return workbook({
    name,
    above: [
      `${directory.organisation.name} ${name}`,
      (scope === 'all' ? notes : [...notes, label.ownScope]).join(' · '),
    ],
    columns: [[label.department, 24], ...counts, [label.underPlan, 20], [label.cost, 16]],
    batches: [[...rows, [label.total, ...total.cells()]]],
    below: [label.basis, '', label.directorSigns],
  });
}
