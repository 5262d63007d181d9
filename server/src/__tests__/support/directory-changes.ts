const TABLES = [
  'organisations',
  'memberships',
  'departments',
  'areas',
  'jobTypes',
  'escalationSteps',
];

/** No directory holds this column. */
const isGuard = ({ set = {} }) => String(Object.keys(set)) === 'lastEntrusted';

/** The tables of a directory that a commit changed, leaving every process with its old copy. */
export function unannouncedDirectoryChanges(writes): string[] {
  const raised = new Set(
    writes.filter(({ kind }) => kind === 'revision').map(({ orgId }) => orgId),
  );
  return writes
    .filter((write) => ['insert', 'update', 'delete'].includes(write.kind))
    .filter((write) => TABLES.includes(write.table) && !isGuard(write) && !write.set?.revision)
    .filter(
      ({ table, row, where = row }) =>
        !raised.has(table === 'organisations' ? where.id : where.orgId),
    )
    .map(({ table }) => table);
}
