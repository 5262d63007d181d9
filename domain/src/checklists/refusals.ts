import { Refusal } from '../common/refusal';
import { MARK_PROBLEMS, type MarkProblem } from './marks';

const aboutMarks = (code: string, zh: string, en: string): Refusal =>
  new Refusal(400, code, { zh, en }, 'marks');

export const pointsUnmarked = (count: number): Refusal =>
  aboutMarks(
    'points_unmarked',
    `本次巡检共 ${count} 项，每项都须标记一次。`,
    `This round has ${count} check points, and each needs one mark.`,
  );

export const hazardMissing = (point: string): Refusal =>
  aboutMarks(
    'hazard_missing',
    `“${point}”关联的隐患没有上报成功，请重新标记该项。`,
    `The hazard for “${point}” was never received. Mark that point again.`,
  );

export const markIncomplete = (point: string, problem: MarkProblem): Refusal =>
  aboutMarks(
    'mark_incomplete',
    `“${point}”：${MARK_PROBLEMS[problem].zh}。`,
    `“${point}”: ${MARK_PROBLEMS[problem].en}.`,
  );

export const photosUnmatched = (): Refusal =>
  aboutMarks(
    'photos_unmatched',
    '每个文件都须是照片，且只属于一个检查项。',
    'Each file must be a photo, and belong to exactly one mark.',
  );
