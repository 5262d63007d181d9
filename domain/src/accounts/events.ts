import type { DetailField, EventWording } from '../audit/wording';

export const userEvents = {
  invite: { zh: '邀请了', en: 'invited' },
  reinvite: { zh: '重新生成了邀请码：', en: 'issued a new invite code for' },
  join: { zh: '加入了本单位', en: 'joined the organisation', alone: true },
  update: { zh: '修改了人员', en: 'edited' },
  issue_reset: { zh: '生成了密码重置码：', en: 'issued a password reset code for' },
  reset_password: { zh: '重置了密码', en: 'reset their password', alone: true },
  change_password: { zh: '修改了密码', en: 'changed their password', alone: true },
  change_login: {
    zh: '更换了登录手机号或邮箱',
    en: 'changed the phone or e-mail that they sign in with',
    alone: true,
  },
  sign_in: { zh: '登录', en: 'signed in', alone: true },
  sign_out: { zh: '退出登录', en: 'signed out', alone: true },
  end_sign_ins: { zh: '退出了其他设备上的登录', en: 'signed out of another device', alone: true },
  force_sign_out: { zh: '强制退出了全部登录：', en: 'ended every sign-in of' },
  authenticator_on: { zh: '开启了两步验证', en: 'turned on two-step sign-in', alone: true },
  authenticator_off: { zh: '关闭了两步验证', en: 'turned off two-step sign-in', alone: true },
  make_operator: { zh: '将系统运维人改为', en: 'passed the role of operator to' },
  deactivate: { zh: '停用了', en: 'deactivated' },
  invitation_end: { zh: '结束了到期的机构邀请：', en: 'ended the expired invitation of' },
  leave_agency: {
    zh: '因其已离开服务机构，结束了邀请：',
    en: 'ended, as they have left their agency, the invitation of',
  },
  invitation_expire: {
    zh: '因邀请过期，停止提醒',
    en: 'stopped alerts after the invitation expired for',
  },
  reactivate: { zh: '重新启用了', en: 'reactivated' },
} satisfies EventWording;

export const userFields: Record<string, DetailField> = {
  successor: { zh: '接手人', en: 'Successor' },
  handedOverBy: { zh: '移交自', en: 'Handed over from' },
  lastDay: { zh: '邀请截止日期', en: 'Invited until' },
};
