import { type Directory, type Member, presentMember } from '../organisations/directory';

export const EXAM_MODES = ['person', 'jobType'] as const;

export interface Audience {
  mode: (typeof EXAM_MODES)[number];
  /** People or job types, by the mode. */
  targetIds: readonly string[];
}

interface Tagged {
  jobTypeIds: readonly string[];
}

export interface Shortfall {
  name: string;
  missing: number;
}

function taggedWith<T extends Tagged>(things: readonly T[], jobTypeIds: readonly string[]): T[] {
  return things.filter((thing) => thing.jobTypeIds.some((id) => jobTypeIds.includes(id)));
}

export function isExaminee(exam: Audience, member: Pick<Member, 'userId' | 'jobTypeIds'>): boolean {
  const own = exam.mode === 'person' ? [member.userId] : member.jobTypeIds;
  return own.some((id) => exam.targetIds.includes(id));
}

/** The questions that this person's paper is drawn from. */
export function poolFor<Q extends Tagged>(
  exam: Audience,
  { jobTypeIds }: Tagged,
  bank: readonly Q[],
): readonly Q[] {
  if (exam.mode === 'jobType') {
    const held = jobTypeIds.filter((id) => exam.targetIds.includes(id));
    return taggedWith(bank, held);
  }
  const own = taggedWith(bank, jobTypeIds);
  return own.length > 0 ? own : bank;
}

/** Each chosen person or job type for whom a whole paper cannot be drawn. */
export function shortfallsOf(
  exam: Audience & { count: number },
  directory: Directory,
  bank: readonly Tagged[],
  now: number,
): Shortfall[] {
  // Thousands of people share a few sets of job types.
  const sizes = new Map<string, number>();
  return exam.targetIds.flatMap((id) => {
    const person = exam.mode === 'person' ? presentMember(directory, id, now) : undefined;
    const target = exam.mode === 'person' ? person : directory.jobTypes.get(id);
    if (!target) return [];
    const jobTypeIds = person?.jobTypeIds ?? [id];
    const size = sizes.get(jobTypeIds.join()) ?? poolFor(exam, { jobTypeIds }, bank).length;
    sizes.set(jobTypeIds.join(), size);
    return size < exam.count ? { name: target.name, missing: exam.count - size } : [];
  });
}

/** `randomBelow(n)` gives a whole number from 0 to n − 1. */
export function draw<Q>(
  pool: readonly Q[],
  count: number,
  randomBelow: (n: number) => number,
): Q[] {
  const left = [...pool];
  return Array.from({ length: count }).flatMap(() => left.splice(randomBelow(left.length), 1));
}
