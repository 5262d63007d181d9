import { sentenceOf } from '../audit/wording';
import { Refusal } from '../common/refusal';
import { hazardEvents } from './events';
import { type HazardState, STATE_NAMES } from './model';

export const notAManager = (): Refusal =>
  new Refusal(403, 'not_a_manager', {
    zh: '只有安全员、领导、管理员或该部门负责人可以执行此操作。',
    en: "Only a safety officer, leader, admin or this department's head can do this.",
  });

export const notTheAssignee = (): Refusal =>
  new Refusal(403, 'not_the_assignee', {
    zh: '只有整改责任人可以执行此操作。',
    en: 'Only the person assigned to this hazard can do this.',
  });

export const ownWork = (): Refusal =>
  new Refusal(403, 'own_work', {
    zh: '整改人不能验收自己的整改，请由他人处理。',
    en: 'You cannot sign off your own rectification. Someone else has to.',
  });

export const notFixableOnTheSpot = (): Refusal =>
  new Refusal(400, 'not_fixable_on_the_spot', {
    zh: '即查即改只适用于本单位自查的一般隐患。请删除整改后的照片再上报。',
    en: 'Only a general hazard in your own organisation can be fixed on the spot. Remove the “after” photos and report it.',
  });

export const nobodyToAcceptOwnFix = (): Refusal =>
  new Refusal(409, 'nobody_left_to_accept', {
    zh: '您不能验收自己的整改，而目前没有其他人可以验收。请删除整改后的照片再上报，或先添加一名安全员、领导或部门负责人。',
    en: 'You cannot accept your own fix, and nobody else could. Remove the “after” photos and report it, or add a safety officer, leader or head first.',
  });

export const workNotShown = (): Refusal =>
  new Refusal(409, 'evidence_pending', {
    zh: '整改后的照片或视频尚未收到，暂不能验收。可以等待，或驳回重拍。',
    en: 'No photo or video of the work has arrived, so it cannot be accepted. Wait, or reject it.',
  });

export const ownAssignment = (): Refusal =>
  new Refusal(403, 'own_assignment', {
    zh: '整改责任人不能执行此操作，请联系其他管理人员。',
    en: 'The assignee cannot do this. Ask another manager.',
  });

export const leaderNeeded = (): Refusal =>
  new Refusal(403, 'leader_needed', {
    zh: '只有领导或管理员可以降级或撤销重大隐患。',
    en: 'Only a leader or admin can downgrade or dismiss a major hazard.',
  });

export const raisedByGrid = (): Refusal =>
  new Refusal(403, 'raised_by_grid', {
    zh: '网格员提出的隐患，只能由该网格的网格员降级或撤销。',
    en: "A grid officer raised this hazard. Only that cell's officers can downgrade or dismiss it.",
  });

export interface LastMove {
  number: string;
  state: HazardState;
  lastAction: keyof typeof hazardEvents;
  lastActorName: string;
}

/** Says who got there first and what they did. */
export function hazardChangedMeanwhile(hazard: LastMove): Refusal {
  const wording = hazardEvents[hazard.lastAction];
  const state = STATE_NAMES[hazard.state];
  const { lastActorName, number } = hazard;
  return new Refusal(409, 'conflict', {
    zh: `${sentenceOf(lastActorName, wording, number, 'zh')}，当前状态为“${state.zh}”。您的操作未保存。`,
    en: `${sentenceOf(lastActorName, wording, number, 'en')}. Its state is “${state.en}”, so your change was not saved.`,
  });
}

export const nobodyLeftToAccept = (name: string): Refusal =>
  new Refusal(
    409,
    'nobody_left_to_accept',
    {
      zh: `指派给${name}后将无人可以验收。请改派他人，或先添加一名安全员、领导或部门负责人。`,
      en: `If ${name} rectifies this, nobody is left who can accept it. Pick someone else, or add a safety officer, leader or head first.`,
    },
    'assigneeId',
  );

export const sameAssignee = (name: string): Refusal =>
  new Refusal(
    400,
    'same_assignee',
    { zh: `${name}已是整改责任人。`, en: `It is already assigned to ${name}.` },
    'assigneeId',
  );

export const deadlineInThePast = (): Refusal =>
  new Refusal(
    400,
    'deadline_in_past',
    { zh: '整改期限不能早于今天。', en: 'The deadline cannot be in the past.' },
    'deadline',
  );

export const deadlineNotLater = (current: string): Refusal =>
  new Refusal(
    400,
    'deadline_not_later',
    { zh: `新期限必须晚于 ${current}。`, en: `The new deadline must be after ${current}.` },
    'deadline',
  );

export const ownDeadline = (latest: string): Refusal =>
  new Refusal(
    400,
    'own_deadline',
    {
      zh: `指派给自己时，期限不能晚于默认期限 ${latest}。如需更多时间，请由其他管理人员延期。`,
      en: `You cannot give yourself longer than the default, ${latest}. Another manager can extend it.`,
    },
    'deadline',
  );

export const ownExtension = (latest: string): Refusal =>
  new Refusal(
    400,
    'own_deadline',
    {
      zh: `您把期限定在了默认期限 ${latest} 之后，不能再改派给自己。请由其他管理人员改派。`,
      en: `You set its deadline past the default, ${latest}, so only another manager can give it to you.`,
    },
    'assigneeId',
  );

export const deadlineUnexplained = (latest: string): Refusal =>
  new Refusal(
    400,
    'reason_needed',
    {
      zh: `重大隐患的期限晚于默认期限 ${latest} 时，请说明理由。`,
      en: `Say why this major hazard needs longer than the default, ${latest}.`,
    },
    'reason',
  );

export const departmentNeeded = (): Refusal =>
  new Refusal(
    400,
    'department_needed',
    { zh: '请选择区域或责任部门。', en: 'Pick an area, or the department responsible.' },
    'departmentId',
  );

export const badDuplicate = (): Refusal =>
  new Refusal(
    400,
    'bad_duplicate',
    { zh: '请选择另一条尚未闭环或撤销的隐患。', en: 'Name another hazard that is still open.' },
    'duplicateOfId',
  );
