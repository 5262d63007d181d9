import { PAPER_NAMES } from '@safety/domain/audit/paper-events';
import { checksOf, itemName } from '@safety/domain/checklists/checks';
import {
  describeResult,
  type PointResult,
  RESULT_NAMES,
  RESULTS,
} from '@safety/domain/checklists/marks';
import { describeLimits } from '@safety/domain/checklists/point';
import type { Language } from '@safety/domain/common/language';
import { found } from '@safety/domain/common/refusal';
import { dayOf, formatInZone } from '@safety/domain/common/time';
import { partsOfTaskId, roundName, TASK_STATE_NAMES } from '@safety/domain/inspections/model';
import { describeKey } from '@safety/domain/inspections/periods';
import { describeFlag, FLAG_NAMES } from '@safety/domain/inspections/proof';
import { WITHIN_A_DAY } from '@safety/domain/inspections/schedule-fields';
import type { Task } from '@safety/domain/inspections/views';

import { evidenceOf } from '../../evidence/attach';
import { openableTasks } from '../../inspections/queries';
import { taskView } from '../../inspections/views';
import { type ExportContext, exportedByLine, localTime } from './context';
import type { GridRow } from './grid';
import { Pages, type Picture, SIGNATURE_HEIGHT } from './page';
import { printable } from './pictures';
import { refuseIfForged } from './proven';
import { roundLabelsIn } from './round-words';

const LONGEST_TITLE = 20;

export const dotted = (...parts: (string | null | undefined | false)[]): string =>
  parts.filter(Boolean).join(' · ');

/** Heads a paper and ends each of its sheets, so that a loose one can be placed. */
export function paperNumber(title: string, period: string): string {
  const characters = [...title];
  const isLong = characters.length > LONGEST_TITLE;
  return dotted(isLong ? `${characters.slice(0, LONGEST_TITLE).join('')}…` : title, period);
}

/** Never a bare "done" for a round that is late, flagged or waiting to be countersigned. */
export function stateLine(task: Task, language: Language): string {
  const label = roundLabelsIn(language);
  const flags = new Set(task.run?.flags?.map(({ kind }) => FLAG_NAMES[kind][language]));
  return dotted(
    task.late ? label.late : TASK_STATE_NAMES[task.state][language],
    ...flags,
    task.countersignDueAt && label.awaitingCountersignature,
  );
}

export function flagLines({ run }: Task, language: Language): string[] {
  return [
    ...(run?.flags ?? []).map((flag) => describeFlag(flag, language)),
    ...(run?.clockSuspect ? [roundLabelsIn(language).clock] : []),
  ];
}

export function waiverLine(context: ExportContext, { waiver }: Task): string {
  return waiver ? dotted(waiver.reason, waiver.byName, localTime(context, waiver.at)) : '';
}

export function resultCounts(results: readonly PointResult[], language: Language): string {
  return dotted(
    ...RESULTS.map((kind) => {
      const count = results.filter(({ result }) => result === kind).length;
      return count > 0 && `${RESULT_NAMES[kind][language]} ${count}`;
    }),
  );
}

/** A round that was not walked lists what should have been checked. */
function resultRows({ language, caller }: ExportContext, task: Task): GridRow[] {
  const { timeZone } = caller.directory.organisation;
  const lines = task.run
    ? task.results.map((result) => ({ ...result, result }))
    : checksOf(task).map(({ point, item }) => ({
        ...point,
        point: point.text,
        item,
        result: null,
      }));
  let group = '';
  return lines.flatMap((line, index) => {
    const { result, item } = line;
    const title = dotted(item && itemName(item), item?.place, line.section);
    const heading = title === group || !title ? [] : [{ heading: title }];
    group = title;
    const isBad = result?.result === 'hazard';
    const cells = [
      String(index + 1),
      line.point,
      describeLimits(line),
      { text: dotted(result && describeResult(result)[language], result?.hazardNumber), isBad },
      result ? formatInZone(Date.parse(result.markedAt), timeZone, 'MM-dd HH:mm:ss') : '',
    ];
    return [...heading, { cells }];
  });
}

export async function roundRecord(context: ExportContext, id: string): Promise<Buffer> {
  const { platform, caller, language } = context;
  const { directory, orgId, now } = caller;
  const { timeZone } = directory.organisation;
  const label = roundLabelsIn(language);
  const round = openableTasks(platform.db, caller).selectAll().where('id', '=', id);
  const row = found(await round.executeTakeFirst());
  const files = await evidenceOf(platform.db, orgId, id);
  await refuseIfForged(context, roundName(row), [id]);
  const task = taskView(directory, row, now);
  const { run, countersignature } = task;
  const time = (at: string | null | undefined): string => localTime(context, at ?? null);
  const picture = (fileId: string | undefined, caption: string): Promise<Picture> =>
    printable(context, found(files.find((file) => file.id === fileId)), [caption]);

  const isWithinADay = WITHIN_A_DAY.includes(task.recurrence);
  const period = isWithinADay
    ? describeKey(partsOfTaskId(id).key)
    : [...new Set([dayOf(Date.parse(task.opensAt), timeZone), task.periodEnd])].join(' ~ ');
  const pages = new Pages(
    directory.organisation.name,
    PAPER_NAMES.round[language],
    paperNumber(task.title, period),
  );
  pages.heading(label.facts);
  pages.facts([
    [label.title, task.title],
    [label.state, stateLine(task, language)],
    [label.department, task.departmentName],
    [label.place, task.area],
    [label.opens, time(task.opensAt)],
    [label.due, time(task.dueAt)],
    [label.assignee, task.assigneeName ?? task.crewName],
    [label.missedBy, task.missedByName],
    [label.inspector, run?.byName],
    [label.scanned, run && (time(run.scannedAt) || label.notScanned)],
    [label.started, time(run?.startedAt)],
    [label.finished, time(task.completedAt)],
    [label.received, time(run?.receivedAt)],
    [label.results, resultCounts(task.results, language)],
    [label.flags, flagLines(task, language).join('\n')],
    [label.waiver, waiverLine(context, task)],
  ]);
  pages.heading(label.results);
  pages.grid({
    columns: [
      { title: '#', width: 28, centred: true },
      { title: label.point },
      { title: label.limits, width: 74 },
      { title: label.result, width: 136 },
      { title: label.time, width: 72, centred: true },
    ],
    rows: resultRows(context, task),
  });
  const photos: Picture[] = [];
  for (const [index, { photos: ids = [], point }] of task.results.entries()) {
    for (const photo of ids) photos.push(await picture(photo, `${index + 1}. ${point}`));
  }
  if (photos.length > 0) pages.heading(label.photos, true);
  pages.pictures(photos);
  if (!run) return pages.finish(exportedByLine(context));

  const signatures = [
    ...(run.signatureId
      ? [await picture(run.signatureId, dotted(label.inspector, run.byName))]
      : []),
    ...(countersignature
      ? [
          await picture(
            countersignature.signatureId,
            dotted(label.countersigner, countersignature.byName),
          ),
        ]
      : []),
  ];
  pages.signed(
    {
      heading: label.signatures,
      words: [[label.countersignNote, countersignature?.note]],
      decision: [
        [label.inspector, dotted(run.byName, time(task.completedAt))],
        [
          label.countersigner,
          countersignature
            ? dotted(countersignature.byName, time(countersignature.at))
            : task.countersignDueAt && label.awaitingCountersignature,
        ],
      ],
    },
    () =>
      signatures.length > 0
        ? pages.pictures(signatures, SIGNATURE_HEIGHT)
        : pages.blanks([label.inspector, label.countersigner, label.date]),
  );
  return pages.finish(exportedByLine(context));
}
