import {
  changeView,
  fieldsOf,
  type FilterPart,
  namedValue,
  type Names,
  valueName,
} from '@safety/domain/lists/filters';
import type { List, ListView } from '@safety/domain/lists/model';
import { peopleApi } from '@safety/domain/organisations/people-api';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/pill';
import { useApi } from '@/hooks/use-api';
import { useCan } from '@/hooks/use-membership';
import { useStructure } from '@/hooks/use-structure';
import { useLanguage } from '@/lib/i18n';

/** A common filter, one tap away. It replaces the other shortcuts, and keeps the rest of the view. */
export interface Shortcut<Shown> {
  name: string;
  label: string;
  filter: Shown;
  /** Of the whole list, so it is shown only while nothing else narrows it. */
  count?: number;
}

/** A value of these kinds would not say by itself which filter it is. */
const NAMED_KINDS = ['person', 'day'];

interface PartPillProps<Row> {
  part: FilterPart<Row>;
  view: ListView;
  firstRow: Row | undefined;
  onPress: () => void;
}

function PartPill<Row>({ part, view, firstRow, onPress }: PartPillProps<Row>): ReactNode {
  const { key, field } = part;
  const language = useLanguage();
  const { departments, areas } = useStructure().data ?? {};
  const enabled = useCan('people.read') && field.kind === 'person';
  const { data: person } = useApi(peopleApi.get, { params: { id: String(view[key]) }, enabled });
  const names: Names<Row> = {
    department: (id) => departments?.find((each) => each.id === id)?.name,
    area: (id) => areas?.find((each) => each.id === id)?.name,
    person: () => person?.name,
    firstRow,
  };
  const value = valueName(part, view, names, language);
  const label =
    value && NAMED_KINDS.includes(field.kind) ? namedValue(field, value, language) : value;
  return (
    <Pill
      selected
      testID="pill-part"
      icon={X}
      label={label || field.name[language]}
      onPress={onPress}
    />
  );
}

interface FilterPillsProps<Row, Shown> {
  list: List<Row, Shown>;
  view: Shown;
  shortcuts: Shortcut<Shown>[];
  firstRow: Row | undefined;
  onChange: (view: Shown) => void;
}

/** Each filter in force, which a tap takes off, and then the list's shortcuts. */
export function FilterPills<Row, Shown extends ListView>(
  props: FilterPillsProps<Row, Shown>,
): ReactNode {
  const { list, view, shortcuts, firstRow, onChange } = props;
  const { t } = useTranslation();
  const change = (parts: ListView): void => onChange(changeView(list, view, parts));
  const without = (keys: string[]): ListView =>
    Object.fromEntries(keys.map((key) => [key, undefined]));

  const shortcutKeys = shortcuts.flatMap(({ filter }) => Object.keys(filter));
  const chosen = shortcuts.find(({ filter }) =>
    shortcutKeys.every((key) => filter[key] === view[key]),
  );
  const inForce = fieldsOf(list).filter(({ key }) => view[key] && key !== 'q');
  const spelledOut = inForce.filter(({ key }) => !chosen?.filter[key]);
  const isNarrowed = Boolean(view.q) || inForce.some(({ key }) => !shortcutKeys.includes(key));
  return (
    <>
      {spelledOut.map((part) => (
        <PartPill
          key={part.key}
          {...{ part, view, firstRow }}
          onPress={() => change(without([part.key]))}
        />
      ))}
      {shortcuts.length > 0 ? (
        <Pill
          testID="pill-all"
          label={t('common:all')}
          selected={inForce.length === 0}
          onPress={() => change(without(inForce.map(({ key }) => key)))}
        />
      ) : null}
      {shortcuts.map((shortcut) => (
        <Pill
          key={shortcut.name}
          testID={`pill-${shortcut.name}`}
          label={shortcut.label}
          count={isNarrowed ? undefined : shortcut.count}
          selected={shortcut === chosen}
          onPress={() =>
            change({ ...without(shortcutKeys), ...(shortcut !== chosen && shortcut.filter) })
          }
        />
      ))}
    </>
  );
}
