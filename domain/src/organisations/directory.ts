import { type Actor, can, oversees } from '../accounts/access';
import type { OrganisationType, Role } from '../accounts/roles';
import type { Channel } from '../alerts/notifier';
import type { Language } from '../common/language';
import type { Day } from '../common/time';
import type { EquipmentItem } from '../equipment/model';
import type { Roster } from '../shifts/roster';

export interface Organisation {
  id: string;
  name: string;
  type: OrganisationType;
  timeZone: string;
  categories: string[];
}

/** Who is alerted as well while a person is away, from the first day through the last. */
export interface StandIn {
  userId: string;
  from: Day;
  to: Day;
}

/** Times of day between which a person's general SMS and WeChat messages wait. */
export interface QuietHours {
  from: string;
  to: string;
}

export interface Member {
  userId: string;
  name: string;
  /** Where this organisation's alerts go, in E.164. */
  phone: string | null;
  email: string | null;
  language: Language;
  roles: Role[];
  departmentId: string | null;
  jobTypeIds: string[];
  joinedAt: number | null;
  deactivatedAt: number | null;
  /** Since when someone who has not joined has had no valid invite code. */
  invitationExpiredAt: number | null;
  /** An agency's invitation ends by itself. */
  endsAt: number | null;
  agencyName: string | null;
  standIn: StandIn | null;
  quietHours: QuietHours | null;
  /** The account's, and known to an organisation only once the person has joined it. */
  wechatOpenid: string | null;
}

export interface Named {
  id: string;
  name: string;
  archived: boolean;
}

export interface Department extends Named {
  parentId: string | null;
  headUserId: string | null;
}

export interface Area extends Named {
  departmentId: string;
}

export interface ChainStep {
  userId: string;
  afterHours: number;
}

/** What decides a group's posts. Its address is secret, and is not here. */
export interface GroupChat {
  id: string;
  /** Null for the whole organisation. */
  departmentId: string | null;
  language: Language;
  events: readonly string[];
}

/** One organisation's people and structure at one moment: what most rules are decided on. */
export interface Directory {
  organisation: Organisation;
  members: ReadonlyMap<string, Member>;
  departments: ReadonlyMap<string, Department>;
  areas: ReadonlyMap<string, Area>;
  jobTypes: ReadonlyMap<string, Named>;
  /** By code. */
  equipment: ReadonlyMap<string, EquipmentItem>;
  chain: readonly ChainStep[];
  /** By department, for those that have their own. */
  departmentChains: Readonly<Record<string, readonly ChainStep[]>>;
  /** By event and then audience, for the events whose routing an admin has changed. */
  routing: Readonly<Record<string, Partial<Record<string, readonly Channel[]>>>>;
  /** By area. */
  areaOwners: Readonly<Record<string, string>>;
  /** How long each step of the chain has to acknowledge a critical alarm. */
  criticalMinutes: number;
  roster: Roster;
  groupChats: readonly GroupChat[];
}

export const MEMBER_STATUSES = ['invited', 'active', 'deactivated'] as const;
export type MemberStatus = (typeof MEMBER_STATUSES)[number];

export function statusOf(
  member: Pick<Member, 'joinedAt' | 'deactivatedAt' | 'endsAt'>,
  now: number,
): MemberStatus {
  if (member.deactivatedAt !== null || (member.endsAt ?? Infinity) <= now) return 'deactivated';
  return member.joinedAt === null ? 'invited' : 'active';
}

/** Someone who belongs here: invited people count, those who left do not. */
export function presentMember(
  directory: Directory,
  userId: string | null | undefined,
  now: number,
): Member | undefined {
  const member = userId ? directory.members.get(userId) : undefined;
  return member && statusOf(member, now) !== 'deactivated' ? member : undefined;
}

export function invitationExpired(member: Member): boolean {
  return member.joinedAt === null && member.invitationExpiredAt !== null;
}

/** Someone whom alerts go to. The number of a person who never joined may be a stranger's. */
export function alertableMember(
  directory: Directory,
  userId: string | null | undefined,
  now: number,
): Member | undefined {
  const member = presentMember(directory, userId, now);
  return member && !invitationExpired(member) ? member : undefined;
}

export function memberName(directory: Directory, userId: string | null): string | null {
  return (userId && directory.members.get(userId)?.name) || null;
}

export function departmentName(directory: Directory, departmentId: string | null): string | null {
  return (departmentId && directory.departments.get(departmentId)?.name) || null;
}

/** The department, then each one above it. */
export function lineageOf(
  departments: ReadonlyMap<string, Department>,
  departmentId: string | null,
): Department[] {
  const department = departmentId ? departments.get(departmentId) : undefined;
  return department ? [department, ...lineageOf(departments, department.parentId)] : [];
}

/** A department's own chain, else that of the nearest one above, else the organisation's. */
export function chainOf(directory: Directory, departmentId: string | null): readonly ChainStep[] {
  const own = lineageOf(directory.departments, departmentId).map(
    ({ id }) => directory.departmentChains[id],
  );
  return own.find(Boolean) ?? directory.chain;
}

/** The department and all beneath it, which is what a department means in every filter and scope. */
export function branchOf(
  directory: Pick<Directory, 'departments'>,
  departmentId: string,
): string[] {
  return [...directory.departments.keys()].filter((id) =>
    lineageOf(directory.departments, id).some((above) => above.id === departmentId),
  );
}

export function actorOf(directory: Directory, member: Member): Actor {
  const headed = [...directory.departments.values()].filter(
    ({ headUserId, archived }) => headUserId === member.userId && !archived,
  );
  return {
    userId: member.userId,
    roles: member.roles,
    departmentId: member.departmentId,
    headOf: [...new Set(headed.flatMap(({ id }) => branchOf(directory, id)))],
  };
}

const officeHolders = new WeakMap<Directory, Member[]>();

/** Heads and members with a role beyond worker. Cached, so that look-ups skip most of the staff. */
function inOffice(directory: Directory): Member[] {
  const known = officeHolders.get(directory);
  if (known) return known;
  const heads = new Set([...directory.departments.values()].map(({ headUserId }) => headUserId));
  const members = [...directory.members.values()].filter(
    ({ userId, roles }) => heads.has(userId) || roles.some((role) => role !== 'worker'),
  );
  officeHolders.set(directory, members);
  return members;
}

export function holdersOf(directory: Directory, role: Role, now: number): Member[] {
  return (role === 'worker' ? [...directory.members.values()] : inOffice(directory)).filter(
    (member) => member.roles.includes(role) && statusOf(member, now) !== 'deactivated',
  );
}

function headsAbove(directory: Directory, departmentId: string | null, now: number): Member[] {
  return lineageOf(directory.departments, departmentId).flatMap(
    ({ headUserId }) => alertableMember(directory, headUserId, now) ?? [],
  );
}

/** Who answers for a department: its head, else the nearest head above, else the admins. */
export function answerableFor(
  directory: Directory,
  departmentId: string | null,
  now: number,
): Member[] {
  const [nearest] = headsAbove(directory, departmentId, now);
  return nearest ? [nearest] : holdersOf(directory, 'admin', now);
}

/** Everyone who could assign, accept or reject a hazard of that department right now. */
export function managersOf(
  directory: Directory,
  departmentId: string | null,
  now: number,
): Member[] {
  const heads = headsAbove(directory, departmentId, now);
  return inOffice(directory).filter(
    (member) =>
      statusOf(member, now) === 'active' &&
      (can({ roles: member.roles, headOf: [] }, 'scope.all') ||
        (heads.includes(member) && oversees(actorOf(directory, member), departmentId))),
  );
}
