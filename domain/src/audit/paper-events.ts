import type { Bilingual } from '../common/language';
import type { ExportKind } from './paper-api';
import type { DetailField, EventWording } from './wording';

export const PAPER_NAMES: Record<ExportKind, Bilingual> = {
  dossier: { zh: '隐患档案', en: 'Hazard dossier' },
  notice: { zh: '整改通知单', en: 'Rectification notice' },
  acceptance: { zh: '整改验收单', en: 'Acceptance form' },
  reply: { zh: '整改回复报告', en: 'Reply report' },
  pack: { zh: '证据包', en: 'Evidence pack' },
  round: { zh: '巡检记录', en: 'Round record' },
  month: { zh: '月度巡检记录表', en: 'Monthly round sheet' },
  team: { zh: '联合检查报告', en: 'Team inspection report' },
  ledger: { zh: '隐患排查治理台账', en: 'Hazard ledger' },
  events: { zh: '审计记录', en: 'Audit record' },
  hazards: { zh: '隐患列表', en: 'Hazard list' },
  rounds: { zh: '巡检列表', en: 'Round list' },
  alarms: { zh: '报警列表', en: 'Alarm list' },
  equipment: { zh: '器材列表', en: 'Equipment list' },
  people: { zh: '人员列表', en: 'People list' },
  statistics: { zh: '隐患排查治理统计表', en: 'Hazard statistics' },
};

export const paperCatalogue = {
  export: {
    dossier: { zh: '导出了隐患档案：', en: 'exported the dossier of' },
    notice: { zh: '导出了整改通知单：', en: 'exported the rectification notice of' },
    acceptance: { zh: '导出了整改验收单：', en: 'exported the acceptance form of' },
    reply: { zh: '导出了整改回复报告：', en: 'exported the reply report that covers' },
    pack: { zh: '导出了证据包：', en: 'exported the evidence pack of' },
    round: { zh: '导出了巡检记录：', en: 'exported the record of' },
    month: { zh: '导出了月度巡检记录表：', en: 'exported the monthly sheet of' },
    team: { zh: '导出了联合检查报告：', en: 'exported the report of' },
    ledger: { zh: '导出了隐患台账', en: 'exported the hazard ledger', alone: true },
    events: { zh: '导出了审计记录', en: 'exported the audit record', alone: true },
    hazards: { zh: '导出了隐患列表', en: 'exported the hazard list', alone: true },
    rounds: { zh: '导出了巡检列表', en: 'exported the round list', alone: true },
    alarms: { zh: '导出了报警列表', en: 'exported the alarm list', alone: true },
    equipment: { zh: '导出了器材列表', en: 'exported the equipment list', alone: true },
    people: { zh: '导出了人员列表', en: 'exported the people list', alone: true },
    statistics: { zh: '导出了统计表：', en: 'exported the statistics for' },
  },
} satisfies Record<string, EventWording<ExportKind>>;

export const paperFields: Record<string, DetailField> = {
  exportedFrom: { zh: '起始日期', en: 'From' },
  exportedTo: { zh: '截止日期', en: 'To' },
  exportedWords: { zh: '搜索词', en: 'Searched for' },
};
