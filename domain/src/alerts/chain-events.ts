import type { DetailField, EventWording } from '../audit/wording';
import type { ChainStep } from '../organisations/directory';
import { describeRule, type Rule } from './rules';

export const chainCatalogue = {
  chain: {
    update: { zh: '修改了逐级上报链', en: 'changed the escalation chain', alone: true },
  },
  routing: {
    update: { zh: '修改了通知规则', en: 'changed who is told', alone: true },
    set_owner: { zh: '修改了区域责任人：', en: 'changed the owner of' },
    set_quiet_hours: { zh: '修改了免打扰时段', en: 'changed their quiet hours', alone: true },
  },
  stand_in: {
    name: { zh: '指定了代班人', en: 'named as their stand-in' },
    end: { zh: '取消了代班人', en: 'ended the standing in of' },
  },
} satisfies Record<string, EventWording>;

export const chainFields: Record<string, DetailField> = {
  chainSteps: {
    zh: '上报链',
    en: 'Steps',
    show(step, language) {
      const { name, afterHours } = step as ChainStep & { name: string };
      return language === 'zh' ? `${name}（${afterHours} 小时）` : `${name} (${afterHours} h)`;
    },
  },
  chainDepartment: { zh: '适用部门', en: 'For the department' },
  routingRules: {
    zh: '通知规则',
    en: 'Who is told',
    show: (rule, language) => describeRule(rule as Rule, language),
  },
  areaOwner: { zh: '区域责任人', en: 'Area owner' },
  quietHours: { zh: '免打扰时段', en: 'Quiet hours' },
  criticalMinutes: { zh: '紧急报警上报间隔（分钟）', en: 'Minutes a step for a critical alarm' },
  escalationLevel: { zh: '上报级别', en: 'Escalation level' },
  escalatedTo: { zh: '已通知', en: 'Told' },
  awayFrom: { zh: '开始日期', en: 'First day' },
  awayTo: { zh: '结束日期', en: 'Last day' },
};
