import type { Bilingual, Language } from '../common/language';
import type { ChecklistFields } from './api';
import { compactPoint, type Point } from './point';

type Words = [zh: string, en: string];
type Extras = Partial<Omit<Point, 'options' | 'standard' | 'basis' | 'showIf'>> & {
  standard?: Words;
  basis?: Words;
  /** Each option, and whether it fails. */
  options?: [...Words, boolean?][];
  /** The id of an earlier choice, and the position of the option that shows this point. */
  after?: [string, number];
};

interface ChecklistStarter {
  title: Bilingual;
  category: string;
  sections: { name?: Words; points: [id: string, ...Words, Extras?][] }[];
}

const OPTIONAL = { allowNotApplicable: true };
const EXPIRY = { kind: 'date', expires: true } as const;
const ADJUST: Words = ['请按本单位规定调整限值', 'Set these limits to your own rules'];
const PATROL_RULE: Words = [
  '《机关、团体、企业、事业单位消防安全管理规定》第二十五条',
  'Fire Safety Management Rules for Organisations, art. 25',
];
const YES_OR_NO: Extras = {
  kind: 'choice',
  options: [
    ['无', 'No'],
    ['有', 'Yes'],
  ],
};

/** Somewhere to begin, not a standard: the editor offers them and creates none. */
// prettier-ignore
export const CHECKLIST_STARTERS = {
  extinguishers: {
    title: { zh: '灭火器月度检查表', en: 'Monthly extinguisher check' },
    category: 'fire',
    sections: [{ points: [
      ['place', '在指定位置，无遮挡，取用方便', 'It is in its place, in view and easy to take'],
      ['gauge', '压力表指针位置', 'Where the gauge points', {
        kind: 'choice', ...OPTIONAL,
        options: [['绿区', 'Green'], ['红区（欠压）', 'Red (low)', true], ['黄区（超压）', 'Yellow (high)', true]],
        standard: ['二氧化碳灭火器没有压力表，选“不涉及”', 'Not applicable to CO₂, which has no gauge'],
      }],
      ['seal', '保险销和铅封完好', 'The pin and its seal are intact'],
      ['body', '筒体无锈蚀、变形，铭牌清晰', 'The body has no rust or dents, and its label can be read'],
      ['hose', '软管无龟裂，喷嘴无堵塞', 'The hose has no cracks and the nozzle is clear'],
      ['service', '在维修期限和报废期限内', 'It is within its service and scrap dates'],
    ] }],
  },
  distributionRoom: {
    title: { zh: '配电室巡检表', en: 'Distribution room round' },
    category: 'electrical',
    sections: [
      { name: ['环境', 'Room'], points: [
        ['temperature', '室内温度', 'Room temperature', { kind: 'number', unit: '℃', max: 40, standard: ADJUST }],
        ['dry', '无漏雨、积水，无杂物堆放', 'No leaks, standing water or stored goods'],
        ['vermin', '挡鼠板、纱窗完好，电缆孔洞已封堵', 'Rodent boards and screens are sound, and cable holes sealed'],
        ['lighting', '照明、应急照明和通风正常', 'Lights, emergency lights and ventilation work'],
      ] },
      { name: ['设备', 'Equipment'], points: [
        ['voltage', '低压母线线电压', 'Low-voltage bus, line to line', { kind: 'number', unit: 'V', min: 360, max: 410, standard: ADJUST }],
        ['current', '进线电流', 'Incoming current', { kind: 'number', unit: 'A', min: 0 }],
        ['transformer', '变压器无异响、异味和渗漏油', 'Transformers have no odd noise, smell or oil leak', OPTIONAL],
        ['panels', '柜门关闭，仪表和指示灯正常', 'Panels are shut, and their meters and lamps work'],
        ['joints', '母线和电缆接头无过热、放电痕迹', 'Busbars and joints show no scorching or arcing'],
      ] },
      { name: ['安全用具', 'Safety gear'], points: [
        ['mats', '绝缘垫完好，警示标志齐全', 'Insulating mats and warning signs are in place'],
        ['gloves', '绝缘手套、绝缘靴的下次试验日期', 'Next test date of the insulating gloves and boots', EXPIRY],
        ['extinguisher', '灭火器在位有效', 'Extinguishers are in place and in date', { category: 'fire' }],
      ] },
    ],
  },
  chemicalStore: {
    title: { zh: '危险化学品仓库检查表', en: 'Chemical store check' },
    category: 'premises',
    sections: [
      { name: ['环境', 'Room'], points: [
        ['temperature', '库内温度', 'Store temperature', { kind: 'number', unit: '℃', max: 30, standard: ADJUST }],
        ['humidity', '相对湿度', 'Relative humidity', { kind: 'number', unit: '%', min: 0, max: 80, standard: ADJUST }],
        ['ventilation', '通风设施运行正常', 'Ventilation is running'],
        ['detectors', '可燃、有毒气体报警器工作正常', 'Gas detectors work', OPTIONAL],
      ] },
      { name: ['储存', 'Storage'], points: [
        ['apart', '禁忌物分开存放，无超量储存', 'Incompatible goods are apart, and none is over its limit', { photoRequired: true }],
        ['packaging', '包装完好，无泄漏', 'Packaging is sound, with no leaks'],
        ['labels', '安全标签和安全技术说明书齐全', 'Safety labels and data sheets are there'],
        ['poisons', '是否存有剧毒化学品', 'Are highly toxic chemicals stored here?', YES_OR_NO],
        ['locks', '双人收发、双人保管，账物相符', 'Two people hold and issue them, and stock matches the book', { after: ['poisons', 1] }],
      ] },
      { name: ['应急', 'Emergency'], points: [
        ['static', '防爆电器和静电消除装置完好', 'Explosion-proof fittings and static earthing are sound', { category: 'electrical', ...OPTIONAL }],
        ['eyewash', '洗眼器、喷淋器出水正常', 'The eyewash and shower run', { category: 'emergency' }],
        ['spills', '消防器材和泄漏处置物资齐全', 'Fire and spill kits are complete', { category: 'emergency' }],
      ] },
    ],
  },
  forklift: {
    title: { zh: '叉车班前检查表', en: 'Forklift pre-shift check' },
    category: 'special_equipment',
    sections: [
      { name: ['启动前', 'Before starting'], points: [
        ['inspection', '下次检验日期', 'Next inspection date', EXPIRY],
        ['hours', '小时表读数', 'Hour meter', { kind: 'number', unit: 'h', min: 0 }],
        ['tyres', '轮胎无破损，轮毂螺栓紧固', 'Tyres are sound and wheel nuts tight'],
        ['forks', '货叉、门架和链条无裂纹、变形', 'Forks, mast and chains have no cracks or bends'],
        ['leaks', '无漏油、漏液', 'No oil or fluid leaks'],
        ['belt', '安全带和护顶架完好', 'The seat belt and overhead guard are sound'],
        ['power', '动力类型', 'Power', { kind: 'choice', options: [['电动', 'Electric'], ['内燃', 'Engine']] }],
        ['battery', '电池固定牢靠，电缆和插头无破损', 'The battery is secure, with sound cables and plug', { after: ['power', 0] }],
        ['fluids', '机油、冷却液液位正常', 'Oil and coolant are at their marks', { after: ['power', 1] }],
      ] },
      { name: ['启动后', 'Running'], points: [
        ['brakes', '行车制动、驻车制动和转向可靠', 'Both brakes and the steering work'],
        ['signals', '喇叭、灯光和倒车报警正常', 'The horn, lights and reversing alarm work'],
        ['lift', '起升、倾斜动作平稳', 'It lifts and tilts smoothly'],
      ] },
    ],
  },
  firePatrol: {
    title: { zh: '每日防火巡查表', en: 'Daily fire patrol' },
    category: 'fire',
    sections: [{ points: [
      ['misuse', '用火、用电无违章', 'No misuse of flames or electricity', { basis: PATROL_RULE }],
      ['exits', '安全出口、疏散通道畅通', 'Exits and escape routes are clear', { basis: PATROL_RULE }],
      ['signs', '疏散指示标志、应急照明完好', 'Exit signs and emergency lights work', { basis: PATROL_RULE }],
      ['equipment', '消防设施、器材和安全标志在位、完整', 'Fire equipment and signs are in place and whole', { basis: PATROL_RULE }],
      ['doors', '常闭式防火门关闭，防火卷帘下无堆物', 'Fire doors are shut, and nothing stands under shutters', { basis: PATROL_RULE, ...OPTIONAL }],
      ['posts', '消防安全重点部位人员在岗', 'Key fire posts are staffed', { basis: PATROL_RULE, ...OPTIONAL }],
      ['hot-work', '现场是否有动火作业', 'Is hot work going on?', YES_OR_NO],
      ['permit', '动火作业有审批、有人监护', 'It has a permit and a fire watch', { after: ['hot-work', 1], photoRequired: true }],
    ] }],
  },
} satisfies Record<string, ChecklistStarter>;

export type StarterName = keyof typeof CHECKLIST_STARTERS;

export function starterChecklist(name: StarterName, language: Language): ChecklistFields {
  const { title, category, sections }: ChecklistStarter = CHECKLIST_STARTERS[name];
  const say = (words?: readonly [...Words, ...unknown[]]): string =>
    words?.[language === 'zh' ? 0 : 1] ?? '';
  const written = sections.flatMap((section) => section.points);
  const labelOf = ([pointId, option]: [string, number]): string =>
    say(written.find(([id]) => id === pointId)?.[3]?.options?.[option]);
  const points = sections.flatMap((section) =>
    section.points.map(([id, zh, en, { standard, basis, options, after, ...extras } = {}]) =>
      compactPoint({
        id,
        kind: 'verdict',
        text: say([zh, en]),
        section: say(section.name),
        standard: say(standard),
        basis: say(basis),
        category,
        options: options?.map((option) => ({ label: say(option), fails: option[2] ?? false })),
        showIf: after && { pointId: after[0], answers: [labelOf(after)] },
        ...extras,
      }),
    ),
  );
  return { title: title[language], points };
}
