import type { EventWording } from '../audit/wording';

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
  escalate: { zh: '逐级上报了', en: 'escalated' },
  remind: { zh: '再次催办', en: 'sent a reminder about' },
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
  escalate: { zh: '逐级上报', en: 'Escalated' },
  remind: { zh: '催办', en: 'Reminder sent' },
  watermark: { zh: '视频已加水印', en: 'Video watermarked' },
} satisfies EventWording<keyof typeof hazardEvents>;
