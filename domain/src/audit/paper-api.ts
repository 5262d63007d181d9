import { z } from 'zod';

import { endpoint } from '../common/endpoint';
import { id } from '../common/fields';
import { type Bilingual, LANGUAGES } from '../common/language';
import { Refusal } from '../common/refusal';
import { alarmListView } from '../devices/alarm-api';
import { equipmentListView } from '../equipment/api';
import { hazardFilter, hazardListView } from '../hazards/filter';
import type { HazardDetail } from '../hazards/views';
import { taskListView } from '../inspections/api';
import { peopleListView } from '../organisations/people-api';
import { auditListView } from './api';

export const HAZARD_PAPERS = ['dossier', 'notice', 'acceptance', 'reply', 'pack'] as const;
export type HazardPaper = (typeof HAZARD_PAPERS)[number];

export const MOST_ROWS = 200_000;

/** `language` defaults to the request's own. */
const written = z.object({ language: z.enum(LANGUAGES).optional() });

/** Each is a table of the app, with the filter and order of its own route. */
const listExports = [
  written.extend({ kind: z.literal('events'), filter: auditListView.default({}) }),
  written.extend({ kind: z.literal('hazards'), filter: hazardListView.default({}) }),
  written.extend({ kind: z.literal('rounds'), filter: taskListView.default({}) }),
  written.extend({ kind: z.literal('alarms'), filter: alarmListView.default({}) }),
  written.extend({ kind: z.literal('equipment'), filter: equipmentListView.default({}) }),
  written.extend({ kind: z.literal('people'), filter: peopleListView.default({}) }),
] as const;
export type ListExport = z.output<(typeof listExports)[number]>;

const exportRequest = z.discriminatedUnion('kind', [
  written.extend({ kind: z.enum(HAZARD_PAPERS), hazardId: id }),
  written.extend({ kind: z.literal('round'), taskId: id }),
  written.extend({
    kind: z.literal('month'),
    templateId: id,
    /** Such as `2027-01`. */
    month: z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/),
  }),
  written.extend({ kind: z.literal('team'), teamId: id }),
  written.extend({ kind: z.literal('ledger'), filter: hazardFilter.default({}) }),
  ...listExports,
  written.extend({
    kind: z.literal('statistics'),
    year: z.number().int().min(2000).max(2200),
    /** Left out for the whole year. */
    quarter: z.number().int().min(1).max(4).optional(),
  }),
]);
export type ExportRequest = z.output<typeof exportRequest>;
export type ExportKind = ExportRequest['kind'];

const exportJob = z.object({
  id,
  /** The name to save the file under. */
  name: z.string(),
  state: z.enum(['working', 'ready', 'failed']),
  /** From 0 to 1. Null while the size of the work is unknown. */
  progress: z.number().nullable(),
  failure: z.string().nullable(),
});
export type ExportJob = z.output<typeof exportJob>;

export const paperApi = {
  start: endpoint({
    method: 'POST',
    path: '/exports',
    summary: "Start making a paper or a spreadsheet, within the caller's scope",
    access: 'records.read',
    body: exportRequest,
    response: exportJob,
    creates: true,
  }),
  get: endpoint({
    method: 'GET',
    path: '/exports/:id',
    summary: "How far one of the caller's own exports has come",
    access: 'records.read',
    response: exportJob,
  }),
  file: endpoint({
    method: 'GET',
    path: '/exports/:id/file',
    summary: "One of the caller's own exports, for an hour after it was finished",
    access: 'records.read',
    produces: 'application/octet-stream',
  }),
};

/**
 * A notice needs someone to receive it, and an acceptance form something to accept.
 * A dismissed hazard has nothing to sign.
 */
export function papersOf(
  hazard: Pick<HazardDetail, 'state' | 'assigneeId' | 'rectifications' | 'documentNumber'>,
): HazardPaper[] {
  const isLive = hazard.state !== 'dismissed';
  const due: Record<HazardPaper, boolean> = {
    dossier: true,
    notice: isLive && hazard.assigneeId !== null,
    acceptance: isLive && hazard.rectifications.length > 0,
    reply: Boolean(hazard.documentNumber),
    pack: true,
  };
  return HAZARD_PAPERS.filter((paper) => due[paper]);
}

export const paperNotDue = (): Refusal =>
  new Refusal(409, 'paper_not_due', {
    zh: '指派后才有整改通知单，提交整改后才有验收单；已撤销的隐患两者都没有。只有外部检查发现的隐患才有回复报告。',
    en: 'A notice needs an assignee, and an acceptance form needs a submitted rectification. A dismissed hazard has neither. Only a finding from outside has a reply report.',
  });

export const noRoundsInMonth = (): Refusal =>
  new Refusal(409, 'no_rounds_in_month', {
    zh: '该月没有这项巡检的记录。',
    en: 'This template has no rounds in that month.',
  });

export const tooManyRows = (): Refusal =>
  new Refusal(422, 'too_many_rows', {
    zh: `一次最多导出 ${MOST_ROWS} 行，请缩小日期范围后分次导出。`,
    en: `An export holds at most ${MOST_ROWS} rows. Choose a shorter range of dates.`,
  });

export const tooManyExports = (): Refusal =>
  new Refusal(429, 'too_many_exports', {
    zh: '您已有多份文件正在生成，请等它们完成。',
    en: 'Several of your exports are still being made. Wait for them to finish.',
  });

export const exportNotReady = (): Refusal =>
  new Refusal(409, 'export_not_ready', { zh: '文件尚未生成。', en: 'The file has not been made.' });

export const exportFailed = (): Refusal =>
  new Refusal(500, 'export_failed', {
    zh: '文件未能生成。请重试；如仍失败，请联系管理员查看服务器日志。',
    en: 'The file could not be made. Try again, then ask your admin to check the server’s log.',
  });

export const recordInDoubt = (problem: Bilingual): Refusal =>
  new Refusal(409, 'record_in_doubt', {
    zh: `此记录与封存时不符，无法出具文书或证据包。${problem.zh}`,
    en: `This record differs from what was sealed, so no paper or pack was made. ${problem.en}`,
  });
