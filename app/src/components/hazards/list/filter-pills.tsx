import { FIGURE_NAMES } from '@safety/domain/dashboard/figures';
import { hazardApi, type HazardFilter } from '@safety/domain/hazards/api';
import { LEVEL_NAMES, STATE_NAMES } from '@safety/domain/hazards/model';
import { DEPARTMENT_GROUP_NAMES } from '@safety/domain/organisations/department-groups';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill, PillRow } from '@/components/ui/pill';
import { useApi } from '@/hooks/use-api';
import { useStructure } from '@/hooks/use-structure';
import { useLanguage } from '@/lib/i18n';

type Key = keyof HazardFilter;

/** Each has a count of the same name. */
const SHORTCUTS = {
  waiting: { waiting: true },
  open: { state: 'open' },
  major: { state: 'open', level: 'major' },
  overdue: { overdue: true },
} satisfies Record<string, HazardFilter>;
const SHORTCUT_NAMES = Object.keys(SHORTCUTS) as (keyof typeof SHORTCUTS)[];

const partsOf = (filter: HazardFilter): Key[] =>
  (Object.keys(filter) as Key[]).filter((key) => key !== 'q');

function isSame(one: HazardFilter, other: HazardFilter): boolean {
  return [...partsOf(one), ...partsOf(other)].every((key) => one[key] === other[key]);
}

function usePartNames({ state, level, ...filter }: HazardFilter): Partial<Record<Key, string>> {
  const { t } = useTranslation();
  const language = useLanguage();
  const { data: structure } = useStructure();
  const department = structure?.departments.find(({ id }) => id === filter.departmentId);
  const area = structure?.areas.find(({ id }) => id === filter.areaId);
  return {
    state: state === 'open' ? t('hazards:list.open') : state && STATE_NAMES[state][language],
    level: level && LEVEL_NAMES[level][language],
    departmentId: department?.name ?? t('hazards:field.department'),
    group: filter.group && DEPARTMENT_GROUP_NAMES[filter.group][language],
    areaId: area?.name ?? t('hazards:field.area'),
    mine: t('hazards:filter.mine'),
    waiting: t('hazards:list.waiting'),
    overdue: t('hazards:list.overdue'),
    figure: filter.figure && FIGURE_NAMES[filter.figure][language],
    from: t('hazards:filter.from', { day: filter.from }),
    to: t('hazards:filter.to', { day: filter.to }),
  };
}

interface FilterPillsProps {
  filter: HazardFilter;
  onChange: (filter: HazardFilter) => void;
}

/** The common filters with their counts. Any other filter is spelled out, a pill for each part. */
export function FilterPills({ filter, onChange }: FilterPillsProps): ReactNode {
  const { t } = useTranslation();
  const { data: counts } = useApi(hazardApi.counts);
  const names = usePartNames(filter);
  const { q } = filter;
  const parts = partsOf(filter);
  const shortcut = SHORTCUT_NAMES.find((name) => isSame(filter, SHORTCUTS[name]));
  return (
    <PillRow>
      <Pill
        testID="pill-all"
        label={t('common:all')}
        selected={parts.length === 0}
        onPress={() => onChange({ q })}
      />
      {shortcut || parts.length === 0
        ? SHORTCUT_NAMES.map((name) => (
            <Pill
              key={name}
              testID={`pill-${name}`}
              label={t(`hazards:list.${name}`)}
              count={q ? undefined : counts?.[name]}
              selected={name === shortcut}
              onPress={() => onChange({ q, ...SHORTCUTS[name] })}
            />
          ))
        : parts.map((key) => (
            <Pill
              key={key}
              selected
              testID="pill-part"
              icon={X}
              label={names[key] ?? key}
              onPress={() => onChange({ ...filter, [key]: undefined })}
            />
          ))}
    </PillRow>
  );
}
