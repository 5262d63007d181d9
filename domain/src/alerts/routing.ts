import type { Bilingual, Language } from '../common/language';
import { dayOf } from '../common/time';
import { escalationStepsOf } from '../obligations/escalation';
import {
  alertableMember,
  answerableFor,
  type Directory,
  holdersOf,
  invitationExpired,
  type Member,
} from '../organisations/directory';
import { onDutyAt } from '../shifts/duty';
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

export function membersOf(
  audience: Audience,
  directory: Directory,
  { departmentId, areaId, parties }: Occurrence,
  now: number,
): Member[] {
  if (audience === 'head') return answerableFor(directory, departmentId, now);
  if (audience === 'safetyOfficers') return holdersOf(directory, 'safety_officer', now);
  if (audience === 'admins') return holdersOf(directory, 'admin', now);
  if (audience === 'onDuty') return onDutyAt(directory, now, departmentId);
  const present = (userIds: readonly (string | null | undefined)[]): Member[] =>
    userIds.flatMap((userId) => alertableMember(directory, userId, now) ?? []);
  if (audience === 'areaOwner') return present([areaId && directory.areaOwners[areaId]]);
  if (audience === 'firstStep')
    return present(escalationStepsOf(directory, now, departmentId)[0].userIds);
  return present(parties?.[audience] ?? []);
}

export interface Recipient {
  member: Member;
  channels: Set<Channel>;
  /** The absent person whom they stand in for, unless they are a recipient themselves. */
  standsInFor: string | null;
}

function standInOf(directory: Directory, { standIn }: Member, now: number): Member | undefined {
  if (!standIn) return undefined;
  const today = dayOf(now, directory.organisation.timeZone);
  const isAway = standIn.from <= today && today <= standIn.to;
  return isAway ? alertableMember(directory, standIn.userId, now) : undefined;
}

/** Whether this person is the other, or gets the other's alerts today. */
export function actsFor(directory: Directory, userId: string, other: Member, now: number): boolean {
  const covering = new Set([other]);
  for (const member of covering) covering.add(standInOf(directory, member, now) ?? member);
  return [...covering].some((member) => member.userId === userId);
}

/** Each recipient once, with the channels of all the audiences that they are in. */
export function recipientsOf(
  directory: Directory,
  occurrence: Occurrence,
  now: number,
  { onDuty, areaOwner, ...tell }: Tell = tellOf(directory, occurrence.event),
): Recipient[] {
  const recipients = new Map<Member, Recipient>();

  function add(audience: Audience, channels: readonly Channel[]): void {
    const told = new Map<Member, string | null>(
      membersOf(audience, directory, occurrence, now)
        .filter((member) => !invitationExpired(member))
        .map((member) => [member, null]),
    );
    // Entries added on the way are visited too, which reaches a stand-in's own stand-in.
    for (const [member, standsInFor] of told) {
      if (member.userId === occurrence.causedBy && audience !== 'head') continue;
      const known = recipients.get(member);
      recipients.set(member, {
        member,
        channels: new Set([...(known?.channels ?? []), ...channels]),
        standsInFor: known?.standsInFor === null ? null : standsInFor,
      });
      const standIn = standInOf(directory, member, now);
      if (standIn && !told.has(standIn)) told.set(standIn, standsInFor ?? member.userId);
    }
  }

  for (const [audience, channels] of Object.entries(tell)) add(audience as Audience, channels);
  // People who have not joined cannot act, so the admins are alerted if nobody else can.
  const nobodyCanAct = [...recipients.keys()].every(({ joinedAt }) => joinedAt === null);
  if ((tell.head || tell.chain) && nobodyCanAct) add('admins', PUSH);
  // These come last, since they may have no right to act and so do not replace the admins.
  if (onDuty) add('onDuty', onDuty);
  if (areaOwner) add('areaOwner', areaOwner);
  return [...recipients.values()].filter(({ member }) => member.userId !== occurrence.except);
}

/** What a message says, in one language and in the parts that a gateway's template asks for. */
export interface Facts {
  level: string | null;
  number: string | null;
  place: string;
  headline: string;
  summary: string;
}

/** A line break or a change of direction would let typed text pass for a message's own link. */
function oneLine(typed: string): string {
  return typed.replace(/[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]+/gu, ' ');
}

/** Leads with level, number and place, which is all that a lock screen shows. */
export function messageFor(
  occurrence: Occurrence,
  language: Language,
): { title: string; body: string; facts: Facts } {
  const { number, event } = occurrence;
  const place = oneLine(occurrence.place);
  const level = occurrence.level?.[language] ?? null;
  const headline = ROUTING[event].headline[language];
  const summary = oneLine(occurrence.title[language]);
  return {
    title: [level && `[${level}]`, number, place].filter(Boolean).join(' '),
    body: [headline, summary].join(language === 'zh' ? '：' : ': '),
    facts: { level, number, place, headline, summary },
  };
}
