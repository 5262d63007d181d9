import type { Readable } from 'node:stream';

import { oversees } from '@safety/domain/accounts/access';
import { PAPER_NAMES } from '@safety/domain/audit/paper-events';
import type { Bilingual } from '@safety/domain/common/language';
import { toYuan } from '@safety/domain/common/money';
import { type Period, spanOf } from '@safety/domain/common/period';
import { BALANCE, FIGURE_NAMES, fixedShare, sumOfFigures } from '@safety/domain/dashboard/figures';
import { HAZARD_LEVELS, LEVEL_NAMES } from '@safety/domain/hazards/model';
import { DEPARTMENT_GROUP_NAMES } from '@safety/domain/organisations/department-groups';
import {
  branchName,
  inTreeOrder,
  withinDepartment,
} from '@safety/domain/organisations/department-tree';

import { hazardsDuring } from '../../hazards/figures';
import type { ExportContext } from './context';
import { type Count, countByLevel, howMany, REGRADE_NAMES, REGRADES } from './counting';
import { subtitle } from './filter-text';
import { labelsIn } from './words';
import { type Cell, workbook } from './workbook';

const QUARTER_STARTS = ['01-01', '04-01', '07-01', '10-01'];
const QUARTER_ENDS = ['03-31', '06-30', '09-30', '12-31'];
const INDENT = '\u3000';

const WORDS = {
  rate: { zh: '整改率', en: 'Rate' },
  underPlan: { zh: '结转的重大隐患中已列入治理方案', en: 'Major, carried out under a plan' },
  itself: { zh: '（本级）', en: ' (itself)' },
  unfinished: { zh: '本期尚未结束，数据截至导出时', en: 'The period is not over: figures so far' },
  balance: {
    zh: '上期结转 + 本期排查 − 本期撤销 − 本期整改 ± 等级调整 = 结转下期。整改率 = 本期整改 ÷（本期整改 + 结转下期）。',
    en: 'Carried in + found − dismissed − fixed ± regrades = carried out. The rate is fixed ÷ (fixed + carried out).',
  },
  dates: {
    zh: '排查按系统收到上报的日期计，整改按验收通过的日期计，资金按提交整改的日期计。',
    en: 'A hazard counts as found when its report was received, and as fixed when it was accepted. Money counts when the work was submitted.',
  },
  corrections: {
    zh: '排查按上报时的等级计。撤销和等级调整计入发生的当期，不改动往期。隐患计入其期末所在的部门。部门按导出时的隶属关系汇总，合计中每条隐患只计一次。',
    en: 'A hazard is found at the level of its report. A dismissal or a regrade counts in the period in which it was made, never an earlier one. A hazard counts in the department that had it when the period ended. Departments are grouped as at the export, and the total counts each hazard once.',
  },
} satisfies Record<string, Bilingual>;

interface YearOrQuarter {
  year: number;
  quarter?: number;
}

function daysOf({ year, quarter }: YearOrQuarter): Period {
  return {
    from: `${year}-${QUARTER_STARTS[(quarter ?? 1) - 1]}`,
    to: `${year}-${QUARTER_ENDS[(quarter ?? 4) - 1]}`,
  };
}

function headings({ language }: ExportContext): [string, number][] {
  const label = labelsIn(language);
  const perLevel = [...BALANCE.map((figure) => FIGURE_NAMES[figure]), WORDS.rate];
  const counts = [
    ...HAZARD_LEVELS.flatMap((level) =>
      perLevel.map((name) => `${LEVEL_NAMES[level][language]}\n${name[language]}`),
    ),
    ...REGRADES.map((regrade) => REGRADE_NAMES[regrade][language]),
  ];
  return [
    [label.department, 32],
    ...counts.map((heading): [string, number] => [heading, 11]),
    [WORDS.underPlan[language], 20],
    [label.cost, 16],
  ];
}

function rowOf(name: string, counts: Count[]): Cell[] {
  const levels = HAZARD_LEVELS.map((level) => sumOfFigures(counts.map((count) => count[level])));
  return [
    name,
    ...levels.flatMap((figures) => {
      const share = fixedShare(figures);
      return [...BALANCE.map((figure) => figures[figure]), share === null ? null : { share }];
    }),
    ...REGRADES.map((regrade) => howMany(counts, regrade)),
    howMany(counts, 'underPlan'),
    { yuan: toYuan(sumOfFigures(levels).cost) },
  ];
}

/** A department includes those beneath it. What is its own then follows, so that the rows add up. */
function departmentRows({ caller, language }: ExportContext, counts: Count[]): Cell[][] {
  const { directory } = caller;
  const ownTo = (id: string | null): Count[] =>
    counts.filter(({ departmentId }) => departmentId === id);
  const rowIfAny = (name: string, some: Count[]): Cell[][] =>
    some.length > 0 ? [rowOf(name, some)] : [];
  const rows = inTreeOrder([...directory.departments.values()]).flatMap(({ id, name, above }) => {
    if (!oversees(caller, id)) return [];
    const indent = INDENT.repeat(above.filter((parent) => oversees(caller, parent.id)).length);
    const [own, branch] = [ownTo(id), counts.filter(withinDepartment(directory, id))];
    if (own.length === branch.length) return rowIfAny(indent + name, own);
    return [
      rowOf(indent + branchName(directory, id)[language], branch),
      ...rowIfAny(indent + INDENT + name + WORDS.itself[language], own),
    ];
  });
  return [...rows, ...rowIfAny(DEPARTMENT_GROUP_NAMES.none[language], ownTo(null))];
}

export async function statistics(
  context: ExportContext,
  request: YearOrQuarter,
): Promise<Readable> {
  const { platform, caller, language } = context;
  const { organisation } = caller.directory;
  const period = daysOf(request);
  const span = spanOf(period, organisation.timeZone);
  const counts = await countByLevel(context, await hazardsDuring(platform.db, caller, span), span);

  const label = labelsIn(language);
  const name = PAPER_NAMES.statistics[language];
  const unfinished = caller.now < span.end && WORDS.unfinished[language];
  const notes = [WORDS.balance, WORDS.dates, WORDS.corrections].map((note) => note[language]);
  return workbook({
    name,
    above: [
      `${organisation.name} ${name}`,
      subtitle(context, [`${period.from} – ${period.to}`, unfinished]),
    ],
    columns: headings(context),
    batches: [[...departmentRows(context, counts), rowOf(label.total, counts)]],
    below: [...notes, '', label.directorSigns],
  });
}
