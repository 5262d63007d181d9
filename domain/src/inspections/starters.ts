import type { Bilingual } from '../common/language';
import type { Recurrence } from './schedule-fields';

export interface Starter {
  title: Bilingual;
  recurrence: Recurrence;
  checkPoints: Bilingual[];
}

/**
 * Example templates that the editor offers. They are not a standard, and none is created by
 * default.
 */
export const STARTERS = {
  fire: {
    title: { zh: '消防安全巡查', en: 'Fire safety round' },
    recurrence: 'daily',
    checkPoints: [
      {
        zh: '安全出口和疏散通道畅通，未上锁',
        en: 'Exits and escape routes are clear and unlocked',
      },
      { zh: '应急照明和疏散指示标志完好', en: 'Emergency lights and exit signs work' },
      { zh: '灭火器在位，压力指针在绿区', en: 'Extinguishers are in place, gauges in the green' },
      { zh: '消火栓无遮挡，水带水枪齐全', en: 'Hydrants can be reached, with hose and nozzle' },
      { zh: '常闭式防火门处于关闭状态', en: 'Fire doors are shut' },
      { zh: '可燃物远离火源和热源', en: 'Combustibles are away from flames and heat' },
      { zh: '动火作业有审批、有人监护', en: 'Hot work has a permit and a fire watch' },
    ],
  },
  electrical: {
    title: { zh: '用电安全检查', en: 'Electrical safety round' },
    recurrence: 'weekly',
    checkPoints: [
      { zh: '配电箱门完好上锁，警示标志清晰', en: 'Panels are shut, locked and signed' },
      { zh: '配电箱前无堆物，箱内无积尘积水', en: 'Panels can be reached, and are clean and dry' },
      { zh: '电缆绝缘无破损，无裸露接头', en: 'Cables have no damage or bare joints' },
      {
        zh: '漏电保护器按试验按钮能跳闸',
        en: 'Residual-current devices trip on their test button',
      },
      { zh: '设备外壳接地线连接牢固', en: 'Equipment casings are firmly earthed' },
      { zh: '无私拉乱接，插座无过热痕迹', en: 'No makeshift wiring or scorched sockets' },
    ],
  },
  machinery: {
    title: { zh: '机械设备安全检查', en: 'Machinery safety round' },
    recurrence: 'monthly',
    checkPoints: [
      { zh: '传动和旋转部位防护罩齐全牢固', en: 'Belts, gears and shafts are firmly guarded' },
      { zh: '急停按钮醒目、动作可靠', en: 'Emergency stops are easy to see, and work' },
      {
        zh: '安全联锁和光幕有效，未被短接',
        en: 'Interlocks and light curtains work, none bypassed',
      },
      { zh: '无漏油、异响和异常振动', en: 'No leaks, odd noise or vibration' },
      { zh: '检修设备已断电、上锁挂牌', en: 'Machines under repair are locked out and tagged' },
      { zh: '操作人员正确佩戴防护用品', en: 'Operators wear their protective equipment' },
    ],
  },
} satisfies Record<string, Starter>;
