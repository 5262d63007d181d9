import type { DetailField, EventWording } from '../audit/wording';

export const userEvents = {
  invite: { zh: '邀请了', en: 'invited' },
  reinvite: { zh: '重新生成了邀请码：', en: 'issued a new invite code for' },
  join: { zh: '加入了本单位', en: 'joined the organisation', alone: true },
  update: { zh: '修改了人员', en: 'edited' },
  issue_reset: { zh: '生成了密码重置码：', en: 'issued a password reset code for' },
  reset_password: { zh: '重置了密码', en: 'reset their password', alone: true },
  change_password: { zh: '修改了密码', en: 'changed their password', alone: true },
  sign_in: { zh: '登录', en: 'signed in', alone: true },
  sign_out: { zh: '退出登录', en: 'signed out', alone: true },
  deactivate: { zh: '停用了', en: 'deactivated' },
  invitation_end: { zh: '结束了到期的机构邀请：', en: 'ended the expired invitation of' },
  reactivate: { zh: '重新启用了', en: 'reactivated' },
} satisfies EventWording;

export const userFields: Record<string, DetailField> = {
  successor: { zh: '接手人', en: 'Successor' },
  handedOverBy: { zh: '移交自', en: 'Handed over from' },
  lastDay: { zh: '邀请截止日期', en: 'Invited until' },
};
