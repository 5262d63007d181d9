import { scopeOf } from '@safety/domain/accounts/access';
import { fieldsOf, namedValue, type Names, valueName } from '@safety/domain/lists/filters';
import type { List, ListView } from '@safety/domain/lists/model';
import { branchName } from '@safety/domain/organisations/department-tree';
import { memberName } from '@safety/domain/organisations/directory';

import { type ExportContext, exportedByLine } from './context';

const OWN_SCOPE = { zh: '仅含导出人有权查看的内容', en: 'Only what the exporter may see' };

/** The line under a spreadsheet's title: what it is narrowed to, and who made it. */
export function subtitle(context: ExportContext, parts: (string | false | undefined)[]): string {
  const scope = scopeOf(context.caller) !== 'all' && OWN_SCOPE[context.language];
  return [...parts, scope, exportedByLine(context)].filter(Boolean).join(' · ');
}

/** Names every part of a list's filter. `firstRow` gives the name of a single thing in it. */
export function listSubtitle<Row, View extends ListView>(
  context: ExportContext,
  list: List<Row, View>,
  view: View,
  firstRow?: Row,
): string {
  const { language } = context;
  const { directory } = context.caller;
  const names: Names<Row> = {
    department: (id) => branchName(directory, id)[language],
    area: (id) => directory.areas.get(id)?.name,
    person: (id) => memberName(directory, id),
    firstRow,
  };
  const parts = fieldsOf(list).map((part) => {
    const { key, field } = part;
    if (!view[key]) return false;
    if (field.kind === 'flag') return (field.onPaper ?? field.name)[language];
    return namedValue(field, valueName(part, view, names, language) || String(view[key]), language);
  });
  return subtitle(context, parts);
}
