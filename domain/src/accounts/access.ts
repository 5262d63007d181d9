import { type Role, ROLES } from './roles';

/** A member as the rules see them. */
export interface Actor {
  userId: string;
  roles: readonly Role[];
  departmentId: string | null;
  /** The departments that they head, and all beneath those. */
  headOf: readonly string[];
}

const OVERSEERS = ['safety_officer', 'leader', 'admin'] as const;

/** Who holds each verb. `head` is whoever a department names, whatever their roles. */
const GRANTS = {
  member: ROLES,
  'people.read': [...OVERSEERS, 'head'],
  'organisation.manage': ['admin'],
  /** Reports hazards, and can be given one to rectify or a round to walk. */
  'hazard.report': ['worker', 'grid_officer', ...OVERSEERS, 'head'],
  'hazard.manage': [...OVERSEERS, 'head'],
  /** Downgrades or dismisses a major hazard. */
  'hazard.overrule': ['leader', 'admin'],
  /** Sees and manages every department, not only those that they head. */
  'scope.all': OVERSEERS,
  /** The audit log, dashboard and devices, within the holder's scope. */
  'records.read': [...OVERSEERS, 'head'],
  'records.verify': ['leader', 'admin'],
  'template.manage': ['safety_officer', 'admin'],
  'question.manage': ['question_author', 'admin'],
  'exam.manage': ['admin'],
  'device.manage': ['admin'],
  'grid.use': ['grid_officer'],
  /** In a government body: draws cells, names their officers, and acts in the cells that they watch. */
  'grid.manage': ['grid_officer', 'admin'],
} as const satisfies Record<string, readonly (Role | 'head')[]>;

export type Verb = keyof typeof GRANTS;
export const VERBS = Object.keys(GRANTS) as Verb[];

/** The one access check: anything not granted above is denied. */
export function can(actor: Pick<Actor, 'roles' | 'headOf'>, verb: Verb): boolean {
  const holders: readonly (Role | 'head')[] = GRANTS[verb];
  return holders.some((holder) =>
    holder === 'head' ? actor.headOf.length > 0 : actor.roles.includes(holder),
  );
}

export function verbsOf(actor: Actor): Verb[] {
  return VERBS.filter((verb) => can(actor, verb));
}

/** The departments whose work the actor oversees. */
export function scopeOf(actor: Actor): 'all' | readonly string[] {
  return can(actor, 'scope.all') ? 'all' : actor.headOf;
}

export function oversees(actor: Actor, departmentId: string | null): boolean {
  const scope = scopeOf(actor);
  return scope === 'all' || (departmentId !== null && scope.includes(departmentId));
}
