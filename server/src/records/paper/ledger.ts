import type { Readable } from 'node:stream';

import { PAPER_NAMES } from '@safety/domain/audit/paper-events';
import { formatYuan, toYuan } from '@safety/domain/common/money';
import { spanOf } from '@safety/domain/common/period';
import { dayOf } from '@safety/domain/common/time';
import { FIGURE_NAMES, FIGURES, figuresOf, sumOfFigures } from '@safety/domain/dashboard/figures';
import { hazardFields } from '@safety/domain/hazards/events';
import type { HazardFilter } from '@safety/domain/hazards/filter';
import { RECHECK_RESULT_NAMES } from '@safety/domain/hazards/follow-up';
import { deadlineHistory } from '@safety/domain/hazards/history';
import {
  LEVEL_NAMES,
  SOURCE_NAMES,
  STATE_NAMES,
  VERDICT_NAMES,
} from '@safety/domain/hazards/model';
import { type Plan, PLAN_PART_NAMES } from '@safety/domain/hazards/plan';
import { HAZARD_LIST } from '@safety/domain/lists/hazards';
import { categoryName } from '@safety/domain/organisations/categories';
import { departmentName, memberName } from '@safety/domain/organisations/directory';

import { historiesOf } from '../../audit/history';
import { hazardsDuring } from '../../hazards/figures';
import { filteredHazards } from '../../hazards/filters';
import { type HazardRow, hazardViewer } from '../../hazards/views';
import { fromJson } from '../../platform/db/json';
import type { Database, Row } from '../../platform/db/tables';
import type { Caller } from '../../platform/http/caller';
import type { ExportContext } from './context';
import { countByLevel, howMany, REGRADE_NAMES, REGRADES } from './counting';
import { listSubtitle } from './filter-text';
import { labelsIn, REGULATORY_FIELDS } from './words';
import { type Cell, workbook } from './workbook';

const BATCH = 100;

interface Entry extends HazardRow, ReturnType<typeof deadlineHistory> {
  parts: Plan;
  last: Row<'rectifications'> | undefined;
}

async function countLedger(db: Database, caller: Caller, filter: HazardFilter): Promise<number> {
  const counting = filteredHazards(db, caller, filter).select(db.fn.countAll<number>().as('rows'));
  return (await counting.executeTakeFirstOrThrow()).rows;
}

/** The matching hazards, oldest first, a batch at a time, each batch with its attempts in order. */
async function* hazardBatches(
  { platform: { db }, caller, pause }: ExportContext,
  filter: HazardFilter,
): AsyncGenerator<[HazardRow[], Row<'rectifications'>[]]> {
  const total = await countLedger(db, caller, filter);
  for (let after = 0, done = 0; ;) {
    const hazards = await filteredHazards(db, caller, filter)
      .selectAll()
      .where('ordinal', '>', after)
      .orderBy('ordinal')
      .limit(BATCH)
      .execute();
    const last = hazards.at(-1);
    if (!last) return;
    const ids = hazards.map(({ id }) => id);
    const attempts = db.selectFrom('rectifications').selectAll().where('hazardId', 'in', ids);
    yield [hazards, await attempts.orderBy('attempt').execute()];
    after = last.ordinal;
    done += hazards.length;
    await pause(done / Math.max(total, done));
  }
}

function columnsOf({
  caller: { directory },
  language,
}: ExportContext): [string, number, (entry: Entry) => Cell][] {
  const label = labelsIn(language);
  const day = (at?: number | null): Cell =>
    at ? dayOf(at, directory.organisation.timeZone) : null;
  return [
    [label.number, 15, (it) => it.number],
    [label.found, 12, (it) => day(it.foundAt)],
    [label.source, 12, (it) => SOURCE_NAMES[it.source][language]],
    [label.reporter, 12, (it) => it.finder ?? it.reporterName],
    [label.department, 16, (it) => departmentName(directory, it.departmentId)],
    [label.location, 18, (it) => it.area],
    [label.description, 44, (it) => `${it.title}\n${it.description}`.trim()],
    [label.category, 14, (it) => categoryName(it.category)[language]],
    [label.level, 9, (it) => LEVEL_NAMES[it.level][language]],
    [PLAN_PART_NAMES.cause[language], 24, (it) => it.parts.cause],
    [PLAN_PART_NAMES.measures[language], 30, (it) => it.parts.measures || it.last?.note],
    [PLAN_PART_NAMES.interimMeasures[language], 24, (it) => it.parts.interimMeasures],
    [label.rectifier, 12, (it) => memberName(directory, it.assigneeId)],
    [label.deadline, 12, (it) => it.deadline],
    [label.cost, 15, (it) => ({ yuan: toYuan(it.costFen) })],
    [
      label.completed,
      12,
      ({ last }) =>
        last?.verdict === 'passed' || last?.verdict === 'pending' ? day(last.submittedAt) : null,
    ],
    [label.acceptor, 12, (it) => it.last?.verdictByName],
    [label.accepted, 12, (it) => day(it.last?.verdictAt)],
    [label.result, 12, ({ last }) => last && VERDICT_NAMES[last.verdict][language]],
    [label.state, 12, (it) => STATE_NAMES[it.state][language]],
    [label.receivedOn, 12, (it) => day(it.createdAt)],
    [label.defaultDeadline, 12, (it) => it.defaultDeadline],
    [label.missedDeadlines, 14, (it) => it.missedDeadlines.join('\n')],
    ...REGULATORY_FIELDS.map((name): [string, number, (entry: Entry) => Cell] => [
      hazardFields[name][language],
      16,
      (it) => it[name],
    ]),
    [
      hazardFields.recheckResult[language],
      12,
      (it) => it.recheckResult && RECHECK_RESULT_NAMES[it.recheckResult][language],
    ],
  ];
}

/** The figures of the ledger's period, unless it is filtered by something that changes afterwards. */
async function figuresLine(context: ExportContext, filter: HazardFilter): Promise<string[]> {
  const { platform, caller, language } = context;
  const { from, to, figure: _, level, departmentId, group, areaId, ...changing } = filter;
  if (!from || Object.values(changing).some(Boolean)) return [];
  const span = spanOf({ from, to }, caller.directory.organisation.timeZone);
  const hazards = await hazardsDuring(platform.db, caller, span, { departmentId, group, areaId });
  const counts = level ? await countByLevel(context, hazards, span) : [];
  const figures = sumOfFigures(
    level ? counts.map((count) => count[level]) : hazards.map((hazard) => figuresOf(hazard, span)),
  );
  const shown = { ...figures, cost: formatYuan(toYuan(figures.cost)) };
  const parts = FIGURES.map((figure) => `${FIGURE_NAMES[figure][language]} ${shown[figure]}`);
  // One level's figures balance only with what moved between the levels.
  const regrades = REGRADES.filter((regrade) => howMany(counts, regrade) > 0).map(
    (regrade) => `${REGRADE_NAMES[regrade][language]} ${howMany(counts, regrade)}`,
  );
  return [[...parts, ...regrades].join(' · ')];
}

export async function ledger(context: ExportContext, filter: HazardFilter): Promise<Readable> {
  const { platform, caller, language } = context;
  const { timeZone } = caller.directory.organisation;
  const columns = columnsOf(context);
  async function* batches(): AsyncGenerator<Cell[][]> {
    for await (const [hazards, attempts] of hazardBatches(context, filter)) {
      const latest = new Map(attempts.map((attempt) => [attempt.hazardId, attempt]));
      const histories = await historiesOf(
        platform.db,
        caller.orgId,
        'hazard',
        hazards.map(({ id }) => id),
      );
      yield hazards.map((hazard) => {
        const deadlines = deadlineHistory(histories.get(hazard.id) ?? [], hazard, timeZone);
        const entry = {
          ...hazard,
          ...deadlines,
          parts: fromJson(hazard.plan),
          last: latest.get(hazard.id),
        };
        return columns.map(([, , cell]) => cell(entry));
      });
    }
  }
  const first = await filteredHazards(platform.db, caller, filter)
    .selectAll()
    .limit(1)
    .executeTakeFirst();
  const name = PAPER_NAMES.ledger[language];
  const department = departmentName(caller.directory, filter.departmentId ?? null);
  const title = [caller.directory.organisation.name, department, name].filter(Boolean).join(' ');
  return workbook({
    name,
    above: [
      title,
      listSubtitle(
        context,
        HAZARD_LIST,
        filter,
        first && hazardViewer(caller.directory, caller.now)(first),
      ),
    ],
    columns: columns.map(([heading, width]) => [heading, width]),
    batches: batches(),
    below: await figuresLine(context, filter),
  });
}
