import type { DepartmentTally, Tally } from '@safety/domain/dashboard/api';

import type { Tone } from '@/lib/theme/colors';

import type { Within } from './links';

/** Red when a round is overdue, green when all are done, and plain while some are still to come. */
export function completionTone({ done, pending, overdue }: Tally): Tone {
  if (overdue > 0) return 'error';
  return done > 0 && pending === 0 ? 'success' : 'neutral';
}

export function withinOf({ id }: DepartmentTally): Within {
  return id ? { departmentId: id } : { group: 'none' };
}

export function keyOf({ id }: DepartmentTally): string {
  return id ?? 'none';
}

/** Those beneath `parent`. Without one, those whose parent is not among the rows. */
export function childrenOf(all: DepartmentTally[], parent?: DepartmentTally): DepartmentTally[] {
  const isListed = (parentId: string | null): boolean =>
    all.some(({ id }) => id && id === parentId);
  return all.filter(({ parentId }) =>
    parent ? parentId !== null && parentId === parent.id : !isListed(parentId),
  );
}

/** Who missed rounds anywhere, most first. */
export function overdueByAll(all: DepartmentTally[]): DepartmentTally['overdueBy'] {
  const people = new Map<string, DepartmentTally['overdueBy'][number]>();
  for (const person of childrenOf(all).flatMap(({ overdueBy }) => overdueBy)) {
    const count = person.count + (people.get(person.assigneeId)?.count ?? 0);
    people.set(person.assigneeId, { ...person, count });
  }
  return [...people.values()].sort((a, b) => b.count - a.count);
}
