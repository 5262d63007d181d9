import { type DetailFields, type EventWording, namedBy } from '../audit/wording';
import { type Result, RESULT_NAMES } from '../checklists/marks';
import { DATE_NAMES } from './dates';
import { EQUIPMENT_STATUS_NAMES } from './model';

export const equipmentEvents = {
  create: { zh: '登记了器材设备', en: 'registered the equipment' },
  update: { zh: '修改了器材设备', en: 'edited the equipment' },
  service: { zh: '登记了检验维保：', en: 'recorded a service of' },
  hand_over: { zh: '移交了器材设备', en: 'handed over the equipment' },
  remind: { zh: '发出了到期提醒：', en: 'sent a reminder about' },
} satisfies EventWording;

export const equipmentDetailFields: DetailFields = {
  equipment: { zh: '器材设备', en: 'Equipment' },
  equipmentCode: { zh: '器材编号', en: 'Equipment code' },
  equipmentType: { zh: '器材类型', en: 'Equipment type' },
  equipmentModel: { zh: '规格型号', en: 'Model' },
  equipmentPlace: { zh: '位置', en: 'Position' },
  equipmentStatus: { zh: '状态', en: 'Status', show: namedBy(EQUIPMENT_STATUS_NAMES) },
  itemResults: {
    zh: '各器材的结果',
    en: 'Result of each item',
    show(value, language) {
      const { code, result } = value as { code: string; result: Result };
      return `${code} ${RESULT_NAMES[result][language]}`;
    },
  },
  keeper: { zh: '保管人', en: 'Keeper' },
  ...DATE_NAMES,
};
