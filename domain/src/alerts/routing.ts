import type { Bilingual } from '../common/language';
import type { Directory } from '../organisations/directory';
import { type Channel, CHANNELS } from './notifier';

/** Recipients who depend on the subject, such as its assignee or reporter. */
type Party =
  | 'rectifier'
  | 'assigner'
  | 'reporter'
  | 'inspector'
  | 'keeper'
  | 'chain'
  | 'alerted'
  | 'gridOfficers';
export type Audience =
  Party | 'head' | 'safetyOfficers' | 'admins' | 'firstStep' | 'onDuty' | 'areaOwner';
export type Tell = Partial<Record<Audience, readonly Channel[]>>;

interface Routing {
  headline: Bilingual;
  tell: Tell;
}

const ALL = CHANNELS;
const PUSH = ['push'] as const;

/** Who is told of what, and how, by default. WeChat reaches only those who have bound it. */
const ROUTING = {
  hazard_reported: {
    headline: { zh: '新隐患', en: 'New hazard' },
    tell: { head: ALL, safetyOfficers: PUSH, areaOwner: ALL },
  },
  major_hazard_reported: {
    headline: { zh: '新隐患', en: 'New hazard' },
    tell: { head: ALL, firstStep: ALL, safetyOfficers: ALL, areaOwner: ALL },
  },
  hazard_fixed_on_the_spot: {
    headline: { zh: '新隐患已当场整改，待验收', en: 'New hazard fixed on the spot, to accept' },
    tell: { head: ALL, assigner: ALL, safetyOfficers: PUSH, areaOwner: PUSH },
  },
  hazard_upgraded: {
    headline: { zh: '已调整为重大隐患', en: 'Regraded to major' },
    tell: { head: ALL, firstStep: ALL, rectifier: ALL, safetyOfficers: ALL, areaOwner: ALL },
  },
  hazard_unopened: {
    headline: { zh: '尚无人查看', en: 'Nobody has opened it' },
    tell: { alerted: ALL },
  },
  hazard_assigned: {
    headline: { zh: '请您整改', en: 'Yours to rectify' },
    tell: { rectifier: ALL },
  },
  hazard_passed_on: {
    headline: { zh: '已改派他人', en: 'Reassigned to someone else' },
    tell: { alerted: ALL, rectifier: PUSH },
  },
  hazard_due_tomorrow: {
    headline: { zh: '明天到期', en: 'Due tomorrow' },
    tell: { rectifier: ALL },
  },
  hazard_rectified: {
    headline: { zh: '待您验收', en: 'Ready to accept' },
    tell: { assigner: ALL },
  },
  hazard_rejected: {
    headline: { zh: '整改被驳回', en: 'Rectification rejected' },
    tell: { rectifier: ALL },
  },
  hazard_closed: { headline: { zh: '已闭环', en: 'Closed' }, tell: { reporter: PUSH } },
  hazard_dismissed: {
    headline: { zh: '已撤销', en: 'Dismissed' },
    tell: { alerted: ALL, reporter: PUSH, rectifier: PUSH },
  },
  hazard_moved: {
    headline: { zh: '隐患已转至本部门', en: 'Hazard moved to your department' },
    tell: { head: ALL },
  },
  hazard_commented: {
    headline: { zh: '有新留言', en: 'New comment' },
    tell: { rectifier: PUSH, reporter: PUSH, alerted: PUSH },
  },
  hazard_nudged: {
    headline: { zh: '催办，请尽快整改', en: 'You are asked to hurry' },
    tell: { rectifier: ALL },
  },
  time_asked: { headline: { zh: '申请延期', en: 'More time asked for' }, tell: { assigner: ALL } },
  time_granted: { headline: { zh: '已延期', en: 'More time given' }, tell: { rectifier: ALL } },
  time_refused: {
    headline: { zh: '延期申请未获同意', en: 'More time refused' },
    tell: { rectifier: ALL },
  },
  recheck_due: {
    headline: { zh: '请复查整改是否有效', en: 'Check that the fix has held' },
    tell: { assigner: ALL },
  },
  recheck_overdue: {
    headline: { zh: '复查已逾期', en: 'Re-check overdue' },
    tell: { assigner: ALL, safetyOfficers: PUSH },
  },
  grid_major_hazard: {
    headline: { zh: '网格内新增重大隐患', en: 'New major hazard in your cell' },
    tell: { gridOfficers: ALL },
  },
  grid_upgraded: {
    headline: { zh: '已调整为重大隐患', en: 'Regraded to major' },
    tell: { gridOfficers: ALL },
  },
  grid_downgraded: {
    headline: { zh: '重大隐患已降级', en: 'Major hazard downgraded' },
    tell: { gridOfficers: ALL },
  },
  grid_dismissed: {
    headline: { zh: '重大隐患已撤销', en: 'Major hazard dismissed' },
    tell: { gridOfficers: ALL },
  },
  grid_extended: {
    headline: { zh: '网格上报的隐患已延期', en: 'Grid hazard given more time' },
    tell: { gridOfficers: ALL },
  },
  grid_overdue: {
    headline: { zh: '网格上报的隐患已逾期', en: 'Grid hazard overdue' },
    tell: { gridOfficers: ALL },
  },
  grid_closed: {
    headline: { zh: '网格上报的隐患已闭环', en: 'Grid hazard closed' },
    tell: { gridOfficers: ALL },
  },
  grid_overruled: {
    headline: { zh: '网格上报的隐患已撤销', en: 'Grid hazard dismissed' },
    tell: { gridOfficers: ALL },
  },
  escalated: { headline: { zh: '未处理，逐级上报', en: 'Escalated to you' }, tell: { chain: ALL } },
  reminder: { headline: { zh: '仍未处理', en: 'Still not handled' }, tell: { chain: ALL } },
  round_due_soon: {
    headline: { zh: '巡检即将到期', en: 'Round due soon' },
    // A crew can get a dozen a day, which is too many to text.
    tell: { inspector: ['push', 'wechat'] },
  },
  round_assigned: {
    headline: { zh: '巡检已改派给您', en: 'Round reassigned to you' },
    tell: { inspector: ALL },
  },
  round_overdue: {
    headline: { zh: '巡检已逾期', en: 'Round overdue' },
    tell: { inspector: ALL, head: ALL },
  },
  round_passed_on: {
    headline: { zh: '巡检已改派他人', en: 'Round reassigned to someone else' },
    tell: { inspector: ALL },
  },
  round_taken_over: {
    headline: { zh: '逾期巡检已改派给您', en: 'Overdue round reassigned to you' },
    tell: { inspector: ALL },
  },
  equipment_due: {
    headline: { zh: '器材设备即将到期', en: 'Equipment due soon' },
    tell: { keeper: ALL },
  },
  equipment_overdue: {
    headline: { zh: '器材设备已过期', en: 'Equipment past its date' },
    tell: { keeper: ALL, head: ALL },
  },
  round_to_countersign: {
    headline: { zh: '巡检待您复核', en: 'Round to countersign' },
    tell: { alerted: PUSH },
  },
  team_planned: {
    headline: { zh: '请您参加联合检查', en: 'You are on a team inspection' },
    tell: { alerted: ALL },
  },
  team_ready: {
    headline: { zh: '联合检查待您写结论', en: 'Team inspection ready to conclude' },
    tell: { alerted: ALL },
  },
  team_to_sign: {
    headline: { zh: '联合检查报告待您签字', en: 'Team inspection report to sign' },
    tell: { alerted: ALL },
  },
  team_cancelled: {
    headline: { zh: '联合检查已取消', en: 'Team inspection cancelled' },
    tell: { alerted: ALL },
  },
  device_alarm: {
    headline: { zh: '设备报警', en: 'Device alarm' },
    tell: { head: ALL, safetyOfficers: PUSH, areaOwner: ALL },
  },
  critical_alarm: {
    headline: { zh: '设备报警', en: 'Device alarm' },
    tell: { head: ALL, firstStep: ALL, safetyOfficers: ALL, areaOwner: ALL },
  },
  device_offline: { headline: { zh: '设备离线', en: 'Device offline' }, tell: { head: ALL } },
  server_problem: { headline: { zh: '服务器异常', en: 'Server problem' }, tell: { alerted: ALL } },
  sensor_fault: { headline: { zh: '传感器故障', en: 'Sensor fault' }, tell: { head: ALL } },
  invitation_expired: {
    headline: { zh: '邀请已过期，不再向其发送提醒', en: 'Invitation expired, alerts stopped' },
    tell: { admins: ALL },
  },
  test: { headline: { zh: '测试消息', en: 'Test message' }, tell: { alerted: ALL } },
} satisfies Record<string, Routing>;

export type AlertEvent = keyof typeof ROUTING;

export function headlineOf(event: string): Bilingual {
  return ROUTING[event as AlertEvent].headline;
}

export function defaultTell(event: AlertEvent): Tell {
  return ROUTING[event].tell;
}

export function tellOf({ routing }: Pick<Directory, 'routing'>, event: AlertEvent): Tell {
  return routing[event] ?? defaultTell(event);
}

/** Alerts that press for action. They are withdrawn once their subject is settled. */
export const REMINDERS: readonly AlertEvent[] = [
  'escalated',
  'reminder',
  'hazard_due_tomorrow',
  'hazard_unopened',
];

/** Alerts that tell one person to do a piece of work. */
export const ORDERS: readonly AlertEvent[] = [
  'hazard_assigned',
  'hazard_rejected',
  'hazard_due_tomorrow',
  'round_assigned',
  'round_overdue',
  'round_taken_over',
];

/** Alerts that cancel one of `ORDERS`. They are texted only to someone who was texted the order. */
export const CANCELLATIONS: readonly AlertEvent[] = [
  'hazard_passed_on',
  'hazard_dismissed',
  'round_passed_on',
];

/** Something that happened and may need alerts, as its feature describes it. */
export interface Occurrence {
  event: AlertEvent;
  /** `path` is the app's screen for it, such as `/hazards/<id>`. */
  subject: {
    kind: 'hazard' | 'task' | 'alarm' | 'channel' | 'server' | 'person' | 'equipment';
    id: string;
    path: string;
  };
  departmentId: string | null;
  areaId?: string | null;
  /** When a hazard next escalates if nobody acts. */
  escalatesAt?: number;
  /** Goes ahead of other alerts. */
  urgent: boolean;
  level: Bilingual | null;
  number: string | null;
  place: string;
  title: Bilingual;
  parties?: Partial<Record<Party, readonly (string | null)[]>>;
  /** The person who caused it is not alerted, unless they are responsible for the department. */
  causedBy?: string;
  /** Someone who is never alerted, even as a stand-in. */
  except?: string | null;
}
