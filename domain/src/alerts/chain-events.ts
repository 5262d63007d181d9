import type { DetailField, EventWording } from '../audit/wording';
import type { ChainStep } from '../organisations/directory';

export const chainCatalogue = {
  chain: {
    update: { zh: '修改了逐级上报链', en: 'changed the escalation chain', alone: true },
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
  criticalMinutes: { zh: '紧急报警上报间隔（分钟）', en: 'Minutes a step for a critical alarm' },
  escalationLevel: { zh: '上报级别', en: 'Escalation level' },
  escalatedTo: { zh: '已通知', en: 'Told' },
  awayFrom: { zh: '开始日期', en: 'First day' },
  awayTo: { zh: '结束日期', en: 'Last day' },
};
