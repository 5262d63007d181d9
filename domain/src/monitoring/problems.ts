import type { Bilingual } from '../common/language';

/** What can be wrong with the server itself, worst first. */
export const PROBLEM_KINDS = [
  'database_unwritable',
  'files_unwritable',
  'disk_full',
  'disk_floor',
  'worker_failing',
  'database_behind',
  'disk_low',
  'backup_failed',
] as const;
export type ProblemKind = (typeof PROBLEM_KINDS)[number];

export interface Problem {
  kind: ProblemKind;
  /** The free space, the names of the failing jobs, or the time of the last lost record. */
  detail: string;
}

const WORDS: Record<ProblemKind, (detail: string) => Bilingual> = {
  database_unwritable: () => ({
    zh: '数据库无法写入，设备报警和隐患上报都无法接收。请立即检查磁盘和数据库。',
    en: 'The database cannot be written, so no alarm or report is taken. Check the disk and the database now.',
  }),
  files_unwritable: () => ({
    zh: '照片和视频无法保存，上报暂存在手机里。请检查文件存储。',
    en: 'Photos and videos cannot be stored, so reports wait on the phones. Check the file store.',
  }),
  disk_full: (free) => ({
    zh: `磁盘仅剩 ${free}，已停止接收照片，上报暂存在手机里。请立即腾出空间。`,
    en: `The disk has ${free} left. Photos are refused, so reports wait on the phones. Free some space now.`,
  }),
  disk_floor: (free) => ({
    zh: `磁盘仅剩 ${free}，已暂停视频和导出。请立即腾出空间。`,
    en: `The disk has ${free} left. Videos and exports are refused. Free some space now.`,
  }),
  worker_failing: (names) => ({
    zh: `后台任务持续出错（${names}）。请查看服务器日志。`,
    en: `Background jobs keep failing (${names}). See the server's log.`,
  }),
  database_behind: (time) => ({
    zh: `数据库比证据文件旧，缺少截至 ${time} 的部分记录。请换回较新的数据库；如已无法找回，请运行 workplace-safety adopt。`,
    en: `The database is older than its evidence: it lacks records made up to ${time}. Put the newer one back or, if that is lost, run "workplace-safety adopt".`,
  }),
  disk_low: (free) => ({
    zh: `磁盘剩余 ${free}，请尽快腾出空间或扩容。`,
    en: `The disk has ${free} left. Free some space soon, or enlarge it.`,
  }),
  backup_failed: () => ({
    zh: '每日备份失败，每小时重试一次。',
    en: 'The daily backup failed. It is tried again every hour.',
  }),
};

export function describeProblem({ kind, detail }: Problem): Bilingual {
  return WORDS[kind](detail);
}

/** Problems that do not yet stop anything from working. */
export function isWarning({ kind }: Problem): boolean {
  return kind === 'disk_low' || kind === 'backup_failed';
}

export function formatSpace(bytes: number): string {
  const megabytes = Math.floor(bytes / 2 ** 20);
  return megabytes < 1024 ? `${megabytes} MB` : `${(megabytes / 1024).toFixed(1)} GB`;
}
