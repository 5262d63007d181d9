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

/** The commonest findings, offered as titles so that a report needs no typing. */
const FINDINGS: ReadonlyMap<string, Bilingual[]> = new Map(
  Object.entries({
    fire: [
      { zh: '疏散通道被堵塞', en: 'Escape route blocked' },
      { zh: '灭火器缺失或失效', en: 'Extinguisher missing or expired' },
      { zh: '可燃物违规堆放', en: 'Flammables stored unsafely' },
    ],
    electrical: [
      { zh: '电线破损或裸露', en: 'Cable damaged or exposed' },
      { zh: '配电箱未关闭或被遮挡', en: 'Panel open or obstructed' },
      { zh: '私拉乱接电线', en: 'Makeshift wiring' },
    ],
    plant: [
      { zh: '防护罩缺失或损坏', en: 'Guard missing or broken' },
      { zh: '急停装置失效', en: 'Emergency stop not working' },
      { zh: '设备或管道泄漏', en: 'Machine or pipe leaking' },
    ],
    special_equipment: [
      { zh: '超期未检验', en: 'Inspection overdue' },
      { zh: '安全阀或压力表失效', en: 'Safety valve or gauge faulty' },
      { zh: '吊索具磨损', en: 'Lifting gear worn' },
    ],
    premises: [
      { zh: '地面湿滑或有油污', en: 'Floor wet or oily' },
      { zh: '护栏或盖板缺失', en: 'Railing or cover missing' },
      { zh: '照明不足', en: 'Poor lighting' },
    ],
    behaviour: [
      { zh: '未佩戴防护用品', en: 'Protective equipment not worn' },
      { zh: '无证或未经审批作业', en: 'Work without a permit' },
      { zh: '在禁烟区吸烟', en: 'Smoking where forbidden' },
    ],
    health: [
      { zh: '粉尘或烟气过大', en: 'Heavy dust or fumes' },
      { zh: '噪声过大', en: 'Excessive noise' },
    ],
    confined_space: [
      { zh: '作业前未通风检测', en: 'Entered without a gas test' },
      { zh: '作业时无人监护', en: 'No attendant outside' },
    ],
  }),
);

/** The first is true of anything in the category, so it can be filled in unasked. */
export function suggestedTitles(category: string): [Bilingual, ...Bilingual[]] {
  const { zh, en } = categoryName(category);
  return [{ zh: `${zh}隐患`, en: `${en} hazard` }, ...(FINDINGS.get(category) ?? [])];
}
