import { Refusal } from '../common/refusal';
import { HOURS_BETWEEN_NUDGES } from './follow-up';

export const justNudged = (): Refusal =>
  new Refusal(409, 'just_nudged', {
    zh: `此隐患刚催办过，每 ${HOURS_BETWEEN_NUDGES} 小时只能催办一次。`,
    en: `The rectifier has just been nudged about this. That can be done once in ${HOURS_BETWEEN_NUDGES} hours.`,
  });

export const alreadyAsked = (day: string): Refusal =>
  new Refusal(409, 'already_asked', {
    zh: `您已申请延期至 ${day}，请等待答复。`,
    en: `You have already asked for until ${day}. Wait for the answer.`,
  });

export const nothingAsked = (): Refusal =>
  new Refusal(409, 'nothing_asked', {
    zh: '没有待答复的延期申请，可能已被他人处理。',
    en: 'No request for more time is waiting. Someone else may have answered it.',
  });

export const notMajor = (): Refusal =>
  new Refusal(409, 'not_major', {
    zh: '只有重大隐患需要填写判定依据和报告日期。',
    en: 'Only a major hazard cites a clause and is reported to the regulator.',
  });

export const noRecheckDue = (): Refusal =>
  new Refusal(409, 'no_recheck_due', {
    zh: '此隐患未到复查时间，或已由他人复查。',
    en: 'Its re-check is not due, or someone else has done it.',
  });

export const nothingCorrected = (): Refusal =>
  new Refusal(400, 'nothing_corrected', {
    zh: '没有任何改动，请先修改需要更正的内容。',
    en: 'Nothing differs. Change what is wrong first.',
  });

export const nobodyToAcceptThere = (): Refusal =>
  new Refusal(
    409,
    'nobody_left_to_accept',
    {
      zh: '改到该部门后将无人可以验收。请先为其指定负责人，或改派他人整改。',
      en: 'In that department nobody could accept it. Give it a head, or reassign the hazard, first.',
    },
    'departmentId',
  );

export const officerNeeded = (): Refusal =>
  new Refusal(403, 'officer_needed', {
    zh: '只有安全员、领导或管理员可以登记和回复外部检查发现的隐患。',
    en: 'Only a safety officer, leader or admin can register or answer findings from outside.',
  });

export const dayInTheFuture = (field: string): Refusal =>
  new Refusal(
    400,
    'day_in_future',
    { zh: '日期不能晚于今天。', en: 'This day cannot be in the future.' },
    field,
  );

export const toldBeforeFound = (field: string, foundOn: string): Refusal =>
  new Refusal(
    400,
    'day_before_found',
    { zh: `不能早于发现日期 ${foundOn}。`, en: `It was not found until ${foundOn}.` },
    field,
  );
