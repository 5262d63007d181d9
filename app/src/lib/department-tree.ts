import type { DepartmentView } from '@safety/domain/organisations/api';

export interface PlacedDepartment extends DepartmentView {
  /** The departments above it, from the top. */
  above: DepartmentView[];
}

/** Each department followed by those beneath it. */
export function inTreeOrder(
  departments: readonly DepartmentView[],
  above: DepartmentView[] = [],
): PlacedDepartment[] {
  const parentId = above.at(-1)?.id ?? null;
  return departments
    .filter((department) => department.parentId === parentId)
    .flatMap((department) => [
      { ...department, above },
      ...inTreeOrder(departments, [...above, department]),
    ]);
}

export function pathAbove({ above }: PlacedDepartment): string {
  return above.map(({ name }) => name).join(' / ');
}
