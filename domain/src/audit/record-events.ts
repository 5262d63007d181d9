import { describeFinding, type Finding } from './integrity';
import type { DetailField, EventWording } from './wording';

export const recordCatalogue = {
  record: {
    verify: { zh: '校验了记录的完整性', en: 'checked the record for tampering', alone: true },
    refuse_paper: { zh: '因记录不符，未能导出文书：', en: 'was refused a paper on' },
    save_checkpoint: { zh: '保存了校验点', en: 'saved checkpoint' },
  },
} satisfies Record<string, EventWording>;

export const recordFields: Record<string, DetailField> = {
  intact: { zh: '记录完好', en: 'Intact' },
  finding: {
    zh: '发现的问题',
    en: 'Problem',
    show: (finding, language) => describeFinding(finding as Finding)[language],
  },
  sealedEvents: { zh: '已封存记录', en: 'Events sealed' },
};
