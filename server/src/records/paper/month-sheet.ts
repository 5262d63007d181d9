import { noRoundsInMonth } from '@safety/domain/audit/paper-api';
import { PAPER_NAMES } from '@safety/domain/audit/paper-events';
import { checkName, checksOf, type Item, itemName } from '@safety/domain/checklists/checks';
import {
  describeResult,
  type PointResult,
  type Result,
  RESULT_NAMES,
  RESULTS,
} from '@safety/domain/checklists/marks';
import { describeLimits } from '@safety/domain/checklists/point';
import type { Day } from '@safety/domain/common/time';
import { partsOfTaskId, TASK_STATE_NAMES } from '@safety/domain/inspections/model';
import { sheetDay } from '@safety/domain/inspections/month';
import { describeKey } from '@safety/domain/inspections/periods';
import { RECURRENCE_NAMES } from '@safety/domain/inspections/schedule-names';
import type { Task } from '@safety/domain/inspections/views';

import { type ExportContext, exportedByLine, localTime } from './context';
import type { GridCell, GridRow } from './grid';
import { daysOf, type Month, provenRounds } from './month-rounds';
import { type Fact, Pages } from './page';
import { dotted, flagLines, paperNumber, waiverLine } from './round-record';
import { roundLabelsIn } from './round-words';

const MARKS: Record<Result, string> = { ok: '√', hazard: '×', not_applicable: '/', unchecked: '?' };
const DAY_WIDTH = 18.5;
const LONGEST_NAME = 3;

/** One item's points at one time of day: a block of the sheet. */
interface Block {
  item?: Item;
  /** By the point's id and wording, so that no mark stands beside words that it was not made for. */
  lines: Map<string, { label: string; cells: Map<Day, GridCell> }>;
}

interface Sheet {
  context: ExportContext;
  days: Day[];
  dayOf(task: Task): Day;
  /** What a person is called in a cell. */
  tagOf(name: string): string;
  noteNumbers: Map<Task, number>;
}

function cellOf({ result, value }: PointResult): GridCell {
  const text = typeof value === 'number' ? String(value) : MARKS[result];
  return { text, isBad: result === 'hazard' };
}

function blocksOf({ context, dayOf }: Sheet, rounds: Task[]): Block[] {
  const label = roundLabelsIn(context.language);
  const unwalked = { overdue: { text: label.missedMark, isBad: true }, waived: label.waivedMark };
  const blocks = new Map<string | undefined, Block>();
  for (const task of rounds) {
    const blank = unwalked[task.state as keyof typeof unwalked] ?? '';
    const entries = task.run
      ? task.results.map((each) => ({
          ...each,
          id: each.pointId,
          text: each.point,
          cell: cellOf(each),
        }))
      : checksOf(task)
          .filter(({ point }) => !point.showIf)
          .map(({ point, item }) => ({ ...point, item, cell: blank }));
    for (const entry of entries) {
      const { item, id, text, unit, cell } = entry;
      const block: Block = blocks.get(item?.id) ?? { item, lines: new Map() };
      const limits = describeLimits(entry) || unit;
      const words = limits ? `${text} (${limits})` : text;
      const line = block.lines.get(id + words) ?? { label: words, cells: new Map() };
      line.cells.set(dayOf(task), cell);
      blocks
        .set(item?.id, block)
        .get(item?.id)
        ?.lines.set(id + words, line);
    }
  }
  return [...blocks.values()];
}

/** Who walked and countersigned each round, and its note. */
function footRows(sheet: Sheet, rounds: Task[]): GridRow[] {
  const { context, days, dayOf, tagOf, noteNumbers } = sheet;
  const label = roundLabelsIn(context.language);
  const byDay = new Map(rounds.map((task) => [dayOf(task), task]));
  const lines: [string, (task: Task) => GridCell | null | undefined][] = [
    [label.inspector, ({ run }) => run && tagOf(run.byName)],
    [
      label.countersigner,
      ({ countersignature: given, countersignDueAt }) =>
        given ? tagOf(given.byName) : countersignDueAt && label.awaitingShort,
    ],
    [
      label.notes,
      (task) =>
        noteNumbers.has(task)
          ? { text: `[${noteNumbers.get(task)}]`, isBad: task.late || Boolean(task.run?.flags) }
          : null,
    ],
  ];
  return lines.flatMap(([title, cellFor]) => {
    const cells = days.map((day) => byDay.get(day)).map((task) => (task && cellFor(task)) ?? '');
    return cells.some(Boolean) ? [{ cells: [title, ...cells] }] : [];
  });
}

/** Rounds that share a day are told apart by their time, or after a change by their recurrence. */
function gridRows(sheet: Sheet, rounds: Task[]): GridRow[] {
  const slotOf = ({ id, recurrence }: Task): string =>
    describeKey(partsOfTaskId(id).key).slice(11) ||
    RECURRENCE_NAMES[recurrence][sheet.context.language];
  const slots = [...new Set(rounds.map(slotOf))].sort();
  return slots.flatMap((slot) => {
    const own = rounds.filter((task) => slotOf(task) === slot);
    const foot = footRows(sheet, own);
    return blocksOf(sheet, own).flatMap(({ item, lines }) => [
      { heading: dotted(item && itemName(item), item?.place, (!item || slots.length > 1) && slot) },
      ...[...lines.values()].map(({ label, cells }) => ({
        cells: [label, ...sheet.days.map((day) => cells.get(day) ?? '')],
      })),
      ...foot,
    ]);
  });
}

/** All that a cell has no room for. */
function noteOn(context: ExportContext, task: Task): string {
  const { language } = context;
  const label = roundLabelsIn(language);
  const remarks = task.results
    .filter(({ result }) => result === 'hazard' || result === 'unchecked')
    .map((each) =>
      dotted(checkName(each.point, each.item), describeResult(each)[language], each.hazardNumber),
    );
  const note = task.countersignature?.note;
  return [
    task.late && dotted(label.late, localTime(context, task.completedAt)),
    task.waiver && dotted(label.waiver, waiverLine(context, task)),
    ...remarks,
    ...flagLines(task, language),
    note && dotted(label.countersignNote, note),
  ]
    .filter(Boolean)
    .join('\n');
}

function tally({ language }: ExportContext, rounds: Task[]): Fact[] {
  const label = roundLabelsIn(language);
  const counted: [string, (task: Task) => unknown][] = [
    [TASK_STATE_NAMES.done[language], ({ state, late }) => state === 'done' && !late],
    [label.late, ({ late }) => late],
    [label.missed, ({ state }) => state === 'overdue'],
    [label.waiver, ({ state }) => state === 'waived'],
    [TASK_STATE_NAMES.pending[language], ({ state }) => state === 'pending'],
  ];
  const line = (counts: typeof counted): string =>
    dotted(...counts.map(([name, is]) => rounds.some(is) && `${name} ${rounds.filter(is).length}`));
  const doubts = line([
    [label.flagged, ({ run }) => run?.flags],
    [label.awaitingCountersignature, ({ countersignDueAt }) => countersignDueAt],
  ]);
  return [
    [label.tally, line(counted)],
    [label.ofThoseDone, doubts],
  ];
}

export async function monthSheet(context: ExportContext, wanted: Month): Promise<Buffer> {
  const { caller, language } = context;
  const { name, timeZone } = caller.directory.organisation;
  const label = roundLabelsIn(language);
  const rounds = await provenRounds(context, wanted);
  if (rounds.length === 0) throw noRoundsInMonth();
  const notes = rounds
    .map((task) => [task, noteOn(context, task)] as const)
    .filter(([, note]) => note);
  const longNames: string[] = [];
  const sheet: Sheet = {
    context,
    days: daysOf(wanted.month),
    dayOf: (task) => sheetDay(task, timeZone),
    tagOf(person) {
      if (person.length <= LONGEST_NAME) return person;
      if (!longNames.includes(person)) longNames.push(person);
      return `#${longNames.indexOf(person) + 1}`;
    },
    noteNumbers: new Map(notes.map(([task], at) => [task, at + 1])),
  };
  const rows = gridRows(sheet, rounds);
  const all = (of: (task: Task) => string | null): string => dotted(...new Set(rounds.map(of)));
  const key = [
    ...RESULTS.map((result) => `${MARKS[result]} ${RESULT_NAMES[result][language]}`),
    `${label.missedMark} ${label.missed}`,
    `${label.waivedMark} ${label.waiver}`,
  ];

  const pages = new Pages(
    name,
    PAPER_NAMES.month[language],
    paperNumber(rounds.at(-1)?.title ?? '', wanted.month),
    'landscape',
  );
  pages.facts([
    [label.title, all(({ title }) => title)],
    [label.department, all(({ departmentName }) => departmentName)],
    [label.place, all(({ area }) => area)],
    ...tally(context, rounds),
  ]);
  pages.list([
    [label.key, `${key.join('    ')}\n${label.keyRest}`],
    [label.people, dotted(...longNames.map((person, at) => `#${at + 1} ${person}`))],
  ]);
  await context.pause(null);
  const days = sheet.days.map((_, at) => ({
    title: String(at + 1),
    width: DAY_WIDTH,
    centred: true,
  }));
  pages.grid({ columns: [{ title: label.point }, ...days], rows, size: 7.5, keepGroups: true });
  if (notes.length > 0) pages.heading(label.notes);
  pages.list(
    notes.map(([task, note], at): Fact => {
      const time = describeKey(partsOfTaskId(task.id).key).slice(10);
      return [`[${at + 1}] ${sheet.dayOf(task).slice(5)}${time}`, note];
    }),
  );
  pages.blanks([label.headSigns, label.date]);
  return pages.finish(exportedByLine(context));
}
