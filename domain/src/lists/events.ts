import { type AuditEvent, type AuditListView, auditListView } from '../audit/api';
import { phraseFor } from '../audit/catalogue';
import { detailText } from '../audit/details';
import { actionNames, KIND_NAMES } from '../audit/kinds';
import { sentenceOf, SYSTEM_NAME } from '../audit/wording';
import type { Bilingual } from '../common/language';
import { AREA, choice, DEPARTMENT, FROM, type List, SEARCH, timeCell, TO } from './model';

const KIND = { zh: '类型', en: 'Kind' };

function actionsOn({ entity = '' }: AuditListView): Record<string, Bilingual> {
  const english = actionNames(entity, 'en');
  return Object.fromEntries(
    Object.entries(actionNames(entity, 'zh')).map(([action, zh]) => [
      action,
      { zh, en: english[action] ?? action },
    ]),
  );
}

export const EVENT_LIST: List<AuditEvent, AuditListView> = {
  schema: auditListView,
  defaultSort: '-time',
  filters: {
    personId: {
      kind: 'person',
      name: { zh: '涉及人员', en: 'Involving' },
      hint: {
        zh: '本人的操作，以及涉及或指派给本人的事项',
        en: 'What they did, and what was done or assigned to them',
      },
    },
    actorId: { kind: 'person', name: { zh: '操作人', en: 'Done by' } },
    entity: choice(KIND, KIND_NAMES),
    action: {
      kind: 'choice',
      name: { zh: '操作', en: 'Action' },
      options: actionsOn,
      dependsOn: 'entity',
    },
    entityId: {
      kind: 'subject',
      name: { zh: '仅此项的记录', en: 'History of' },
      nameIn: ({ subject }) => subject,
      byLink: true,
    },
    departmentId: DEPARTMENT,
    areaId: AREA,
    from: FROM,
    to: TO,
    q: SEARCH,
  },
  columns: [
    { key: 'id', name: { zh: '编号', en: 'Number' }, width: 76, value: ({ id }) => id },
    {
      key: 'time',
      name: { zh: '时间', en: 'Time' },
      width: 144,
      sortable: true,
      filters: ['from', 'to'],
      value: ({ at }, reader) => timeCell(at, reader),
    },
    {
      key: 'actor',
      name: { zh: '操作人', en: 'Person' },
      width: 112,
      filters: ['actorId', 'personId'],
      value: ({ actorName }, { language }) => actorName ?? SYSTEM_NAME[language],
    },
    {
      key: 'kind',
      name: KIND,
      width: 96,
      filters: ['entity'],
      value: ({ entity }, { language }) => KIND_NAMES[entity]?.[language] ?? entity,
    },
    {
      key: 'event',
      name: { zh: '事件', en: 'Event' },
      width: 400,
      grows: true,
      filters: ['entity', 'action', 'departmentId', 'areaId'],
      value: (event, { language }) =>
        sentenceOf(event.actorName, phraseFor(event), event.subject, language),
    },
    {
      key: 'details',
      name: { zh: '详情', en: 'Details' },
      width: 340,
      grows: true,
      filters: ['q'],
      value: (event, { language }) => detailText(event, language).join('\n'),
    },
  ],
};
