import type { Bilingual, Language } from '../common/language';
import { type Channel, CHANNEL_NAMES, CHANNELS } from './notifier';
import { type AlertEvent, type Audience, defaultTell, type Tell } from './routing';

export const AUDIENCE_NAMES = {
  rectifier: { zh: '整改人', en: 'Rectifier' },
  assigner: { zh: '验收人', en: 'Whoever accepts it' },
  reporter: { zh: '上报人', en: 'Reporter' },
  inspector: { zh: '巡检人', en: 'Inspector' },
  keeper: { zh: '保管人', en: 'Keeper' },
  chain: { zh: '上报链中的该级', en: 'That step of the chain' },
  head: { zh: '部门负责人', en: 'Department head' },
  firstStep: { zh: '上报链第 1 级', en: 'Step 1 of the chain' },
  safetyOfficers: { zh: '安全员', en: 'Safety officers' },
  areaOwner: { zh: '区域责任人', en: 'Area owner' },
  onDuty: { zh: '当班人员', en: 'Whoever is on duty' },
  admins: { zh: '管理员', en: 'Admins' },
} satisfies Partial<Record<Audience, Bilingual>>;
export type NamedAudience = keyof typeof AUDIENCE_NAMES;
export const AUDIENCES = Object.keys(AUDIENCE_NAMES) as NamedAudience[];

/** Those whom an admin may add to news. */
const ADDABLE: readonly Audience[] = [
  'head',
  'firstStep',
  'safetyOfficers',
  'areaOwner',
  'onDuty',
  'admins',
];
/** Those who are only kept informed, and so may be taken off. */
const REMOVABLE: readonly Audience[] = ['safetyOfficers', 'areaOwner'];

interface Editable {
  name: Bilingual;
  /** Addressed to whoever must do it, so nobody can be added. */
  personal?: true;
  /** Who keeps every channel. */
  fixed?: readonly Audience[];
}

/** The events whose routing an admin can change, in the order shown. */
const EDITABLE = {
  hazard_reported: { name: { zh: '上报一般隐患', en: 'General hazard reported' }, fixed: ['head'] },
  major_hazard_reported: {
    name: { zh: '上报重大隐患', en: 'Major hazard reported' },
    fixed: ['head', 'firstStep'],
  },
  hazard_fixed_on_the_spot: {
    name: { zh: '隐患当场整改', en: 'Hazard fixed on the spot' },
    fixed: ['head'],
  },
  hazard_upgraded: {
    name: { zh: '调整为重大隐患', en: 'Hazard regraded to major' },
    fixed: ['head', 'firstStep'],
  },
  hazard_assigned: { name: { zh: '指派整改', en: 'Hazard assigned' }, personal: true },
  hazard_due_tomorrow: { name: { zh: '整改明天到期', en: 'Hazard due tomorrow' }, personal: true },
  hazard_rectified: { name: { zh: '提交整改', en: 'Rectification submitted' }, personal: true },
  hazard_rejected: { name: { zh: '整改被驳回', en: 'Rectification rejected' }, personal: true },
  hazard_closed: { name: { zh: '隐患闭环', en: 'Hazard closed' } },
  // Whoever an escalation reaches may manage the hazard, so it goes to the chain alone.
  escalated: { name: { zh: '逐级上报', en: 'Escalation' }, personal: true, fixed: ['chain'] },
  recheck_overdue: { name: { zh: '复查逾期', en: 'Re-check overdue' } },
  round_due_soon: { name: { zh: '巡检即将到期', en: 'Round due soon' }, personal: true },
  round_overdue: { name: { zh: '巡检逾期', en: 'Round overdue' } },
  equipment_due: { name: { zh: '器材设备即将到期', en: 'Equipment due soon' } },
  equipment_overdue: { name: { zh: '器材设备已过期', en: 'Equipment past its date' } },
  critical_alarm: {
    name: { zh: '设备紧急报警', en: 'Critical alarm' },
    fixed: ['head', 'firstStep'],
  },
  device_alarm: { name: { zh: '设备预警', en: 'Device warning' } },
  device_offline: { name: { zh: '设备离线', en: 'Device offline' } },
  sensor_fault: { name: { zh: '传感器故障', en: 'Sensor fault' } },
} satisfies Partial<Record<AlertEvent, Editable>>;
export type EditableEvent = keyof typeof EDITABLE;
export const EDITABLE_EVENTS = Object.keys(EDITABLE) as EditableEvent[];

export interface Rule {
  event: EditableEvent;
  tell: Partial<Record<NamedAudience, Channel[]>>;
}

export function eventName(event: EditableEvent): Bilingual {
  return EDITABLE[event].name;
}

/** Everyone who can be told of it. */
export function audiencesOf(event: EditableEvent): NamedAudience[] {
  const { personal }: Editable = EDITABLE[event];
  return AUDIENCES.filter(
    (audience) => defaultTell(event)[audience] ?? (!personal && ADDABLE.includes(audience)),
  );
}

/** The channels that cannot be taken from an audience. */
export function minimumOf(event: EditableEvent, audience: Audience): readonly Channel[] {
  const { fixed }: Editable = EDITABLE[event];
  if (fixed?.includes(audience)) return CHANNELS;
  return defaultTell(event)[audience] && !REMOVABLE.includes(audience) ? ['push'] : [];
}

/** In one order and without empty audiences, so that equal rules compare as equal. */
export function ruleOf(event: EditableEvent, tell: Tell): Rule {
  const told = AUDIENCES.map(
    (audience) =>
      [audience, CHANNELS.filter((channel) => tell[audience]?.includes(channel))] as const,
  );
  return { event, tell: Object.fromEntries(told.filter(([, channels]) => channels.length > 0)) };
}

/** Why a rule cannot stand, or null if it can. */
export function faultOfRule({ event, tell }: Rule): Bilingual | null {
  for (const audience of AUDIENCES) {
    const channels = tell[audience] ?? [];
    const { zh, en } = AUDIENCE_NAMES[audience];
    const lost = minimumOf(event, audience).find((channel) => !channels.includes(channel));
    // The app's notice is what lets a person open the thing, so a text never goes without it.
    const lacking = lost ?? (channels.length > 0 && !channels.includes('push') ? 'push' : null);
    if (channels.length > 0 && !audiencesOf(event).includes(audience)) {
      return { zh: `此类提醒不能发给${zh}`, en: `${en}: cannot be told of this` };
    }
    if (lacking) {
      const name = CHANNEL_NAMES[lacking];
      return { zh: `${zh}的${name.zh}不能取消`, en: `${en}: ${name.en} cannot be turned off` };
    }
  }
  return null;
}

export function describeTell(tell: Rule['tell'], language: Language): string {
  const told = AUDIENCES.flatMap((audience) => {
    const channels = tell[audience]?.map((channel) => CHANNEL_NAMES[channel][language]);
    if (!channels?.length) return [];
    const name = AUDIENCE_NAMES[audience][language];
    return language === 'zh'
      ? `${name}（${channels.join('、')}）`
      : `${name} (${channels.join(', ')})`;
  });
  return told.join(language === 'zh' ? '；' : '; ');
}

export function describeRule({ event, tell }: Rule, language: Language): string {
  return [eventName(event)[language], describeTell(tell, language)].join(
    language === 'zh' ? '：' : ': ',
  );
}
