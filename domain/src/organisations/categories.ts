import { type Bilingual, verbatim } from '../common/language';

/** On-site categories first, then those about management. A hazard stores the key. */
const BUILT_IN: ReadonlyMap<string, Bilingual> = new Map(
  Object.entries({
    fire: { zh: '消防安全', en: 'Fire' },
    electrical: { zh: '用电安全', en: 'Electrical' },
    plant: { zh: '生产设备设施及工艺', en: 'Plant and process' },
    special_equipment: { zh: '特种设备', en: 'Special equipment' },
    premises: { zh: '场所环境', en: 'Premises' },
    behaviour: { zh: '从业人员操作行为', en: 'Worker behaviour' },
    health: { zh: '职业卫生', en: 'Occupational health' },
    confined_space: { zh: '有限空间', en: 'Confined spaces' },
    utilities: { zh: '辅助动力系统', en: 'Utilities' },
    contractors: { zh: '相关方', en: 'Contractors' },
    other: { zh: '其他', en: 'Other' },
    licences: { zh: '资质证照', en: 'Licences' },
    responsibilities: { zh: '责任制', en: 'Responsibilities' },
    rules: { zh: '管理制度', en: 'Rules' },
    procedures: { zh: '操作规程', en: 'Procedures' },
    training: { zh: '教育培训', en: 'Training' },
    emergency: { zh: '应急管理', en: 'Emergency management' },
    funding: { zh: '安全投入', en: 'Funding' },
    records: { zh: '管理档案', en: 'Records' },
  }),
);

export const DEFAULT_CATEGORIES: readonly string[] = [...BUILT_IN.keys()];

/** A category that an organisation added is its own name. */
export function categoryName(category: string): Bilingual {
  return BUILT_IN.get(category) ?? verbatim(category);
}
