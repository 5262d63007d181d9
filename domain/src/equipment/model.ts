import { foldForSearch } from '../audit/matching';
import type { Bilingual } from '../common/language';
import type { Day } from '../common/time';

export const EQUIPMENT_STATUSES = ['in_use', 'out_of_service', 'scrapped'] as const;
export type EquipmentStatus = (typeof EQUIPMENT_STATUSES)[number];

export const EQUIPMENT_STATUS_NAMES: Record<EquipmentStatus, Bilingual> = {
  in_use: { zh: '在用', en: 'In use' },
  out_of_service: { zh: '停用', en: 'Out of service' },
  scrapped: { zh: '已报废', en: 'Scrapped' },
};

/** One item of the register. Its department is its area's. */
export interface EquipmentItem {
  id: string;
  code: string;
  type: string;
  model: string;
  areaId: string;
  /** Where it stands within its area. */
  place: string;
  keeperId: string | null;
  nextInspectionDate: Day | null;
  scrapDate: Day | null;
  status: EquipmentStatus;
  version: number;
}

/** Codes, types and names are the same if they differ only in case, width or spaces. */
export function comparable(text: string): string {
  return foldForSearch(text).replace(/\s+/g, '');
}

const collator = new Intl.Collator('zh', { numeric: true });

/** As people count: MHQ-9 comes before MHQ-10. */
export function compareCodes(a: string, b: string): number {
  return collator.compare(a, b) || Number(a > b) - Number(a < b);
}

export function equipmentName({ code, type }: Pick<EquipmentItem, 'code' | 'type'>): string {
  return `${code} ${type}`;
}
