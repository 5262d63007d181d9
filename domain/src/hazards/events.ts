import { type DetailFields, type EventWording, namedBy } from '../audit/wording';
import { RECHECK_RESULT_NAMES } from './follow-up';

export const hazardEvents = {
  report: { zh: '上报了', en: 'reported' },
  assign: { zh: '指派了', en: 'assigned' },
  start: { zh: '开始整改', en: 'started work on' },
  rectify: { zh: '提交了整改：', en: 'submitted a rectification of' },
  reject: { zh: '驳回了整改：', en: 'rejected the rectification of' },
  accept: { zh: '签字验收了', en: 'accepted and signed off' },
  reassign: { zh: '改派了', en: 'reassigned' },
  extend: { zh: '延长了整改期限：', en: 'extended the deadline of' },
  regrade: { zh: '调整了等级：', en: 'regraded' },
  dismiss: { zh: '撤销了', en: 'dismissed' },
  plan: { zh: '更新了原因与措施：', en: 'updated the cause and measures of' },
  correct: { zh: '更正了', en: 'corrected' },
  comment: { zh: '留言：', en: 'commented on' },
  nudge: { zh: '催办了', en: 'nudged the rectifier of' },
  ask_time: { zh: '申请延期：', en: 'asked for more time on' },
  refuse_time: { zh: '未同意延期：', en: 'refused more time on' },
  disclose: { zh: '更新了判定依据与报告情况：', en: 'recorded the clause and who was told of' },
  recheck: { zh: '复查了', en: 're-checked' },
  escalate: { zh: '逐级上报了', en: 'escalated' },
  remind: { zh: '再次催办', en: 'sent a reminder about' },
  receive: { zh: '传完了证据文件：', en: 'delivered a promised file of' },
  watermark: { zh: '生成了带水印的视频：', en: 'watermarked a video of' },
} satisfies EventWording;

/** The same steps as headings on a hazard's own timeline. */
export const HAZARD_STEP_NAMES = {
  report: { zh: '上报隐患', en: 'Reported' },
  assign: { zh: '指派整改', en: 'Assigned' },
  start: { zh: '开始整改', en: 'Work started' },
  rectify: { zh: '提交整改', en: 'Rectification submitted' },
  reject: { zh: '驳回整改', en: 'Rejected' },
  accept: { zh: '验收通过', en: 'Accepted' },
  reassign: { zh: '改派', en: 'Reassigned' },
  extend: { zh: '延期', en: 'Deadline extended' },
  regrade: { zh: '调整等级', en: 'Regraded' },
  dismiss: { zh: '撤销', en: 'Dismissed' },
  plan: { zh: '更新原因与措施', en: 'Cause and measures updated' },
  correct: { zh: '更正', en: 'Corrected' },
  comment: { zh: '留言', en: 'Comment' },
  nudge: { zh: '催办', en: 'Nudged' },
  ask_time: { zh: '申请延期', en: 'More time asked for' },
  refuse_time: { zh: '不同意延期', en: 'More time refused' },
  disclose: { zh: '判定依据与报告', en: 'Clause and who was told' },
  recheck: { zh: '复查', en: 'Re-checked' },
  escalate: { zh: '逐级上报', en: 'Escalated' },
  remind: { zh: '系统催办', en: 'Reminder sent' },
  receive: { zh: '证据已收到', en: 'Evidence received' },
  watermark: { zh: '视频已加水印', en: 'Video watermarked' },
} satisfies EventWording<keyof typeof hazardEvents>;

/** Labels for events, for the journal's columns and for papers. */
export const hazardFields = {
  comment: { zh: '内容', en: 'Text' },
  finder: { zh: '检查单位或人员', en: 'Found by' },
  foundOn: { zh: '检查日期', en: 'Day of inspection' },
  documentNumber: { zh: '文书编号', en: 'Document number' },
  orderedDeadline: { zh: '责令期限', en: 'Ordered deadline' },
  clause: { zh: '判定依据', en: 'Clause' },
  regulatorToldOn: { zh: '报告监管部门', en: 'Regulator told' },
  congressToldOn: { zh: '报告职代会', en: 'Workers’ congress told' },
  askedDeadline: { zh: '申请延至', en: 'Asked for until' },
  recheckResult: { zh: '复查结果', en: 'Result of re-check', show: namedBy(RECHECK_RESULT_NAMES) },
} satisfies DetailFields;
