import type { AuditFilter } from '@safety/domain/audit/api';
import { actionNames, KIND_NAMES } from '@safety/domain/audit/kinds';
import { peopleApi } from '@safety/domain/organisations/people-api';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill, PillRow } from '@/components/ui/pill';
import { useApi } from '@/hooks/use-api';
import { useStructure } from '@/hooks/use-structure';
import { useLanguage } from '@/lib/i18n';

type Part = Exclude<keyof AuditFilter, 'q'>;

const USUAL_KINDS = ['hazard', 'task', 'alarm', 'user'];

function usePersonName(id: string | undefined): string | undefined {
  return useApi(peopleApi.get, { params: { id: id ?? '' }, enabled: Boolean(id) }).data?.name;
}

function usePartNames(filter: AuditFilter, subject: string | undefined): Record<Part, string> {
  const { t } = useTranslation();
  const language = useLanguage();
  const { departments, areas } = useStructure().data ?? {};
  const { entity = '', action = '', departmentId, areaId } = filter;
  const someone = t('audit:filter.personId');
  return {
    entity: KIND_NAMES[entity]?.[language] ?? entity,
    entityId: subject ?? t('audit:history.short'),
    action: actionNames(entity, language)[action] ?? action,
    actorId: usePersonName(filter.actorId) ?? someone,
    personId: usePersonName(filter.personId) ?? someone,
    departmentId:
      departments?.find(({ id }) => id === departmentId)?.name ?? t('audit:filter.departmentId'),
    areaId: areas?.find(({ id }) => id === areaId)?.name ?? t('audit:filter.areaId'),
    from: t('audit:filter.since', { day: filter.from }),
    to: t('audit:filter.until', { day: filter.to }),
  };
}

interface EventFilterPillsProps {
  filter: AuditFilter;
  /** The name of the subject, when the list shows one subject's history. */
  subject: string | undefined;
  onChange: (filter: AuditFilter) => void;
}

/** Each filter in force can be taken off, and the usual kinds are one tap away. */
export function EventFilterPills({ filter, subject, onChange }: EventFilterPillsProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const names = usePartNames(filter, subject);
  const offersKinds =
    !filter.entityId && !filter.action && USUAL_KINDS.includes(filter.entity ?? 'hazard');
  const parts = (Object.keys(names) as Part[]).filter(
    (part) => filter[part] && !(part === 'entity' && offersKinds),
  );
  const without = (part: Part): AuditFilter => ({
    ...filter,
    [part]: undefined,
    ...(part === 'entity' && { action: undefined }),
  });
  return (
    <PillRow>
      {parts.map((part) => (
        <Pill
          key={part}
          selected
          testID="pill-part"
          icon={X}
          label={names[part]}
          onPress={() => onChange(without(part))}
        />
      ))}
      {(offersKinds ? [undefined, ...USUAL_KINDS] : []).map((entity) => (
        <Pill
          key={entity ?? 'all'}
          testID={`pill-${entity ?? 'all'}`}
          label={(entity && KIND_NAMES[entity]?.[language]) ?? t('common:all')}
          selected={entity === filter.entity}
          onPress={() => onChange({ ...filter, entity })}
        />
      ))}
    </PillRow>
  );
}
