import { hazardApi } from '@safety/domain/hazards/api';
import { peopleApi, type Person } from '@safety/domain/organisations/people-api';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView } from '@/components/common/query-view';
import { Button, IconButton } from '@/components/ui/button';
import { Choices } from '@/components/ui/choices';
import { type BoundProps, Field, fieldTestID } from '@/components/ui/field';
import { PickerButton } from '@/components/ui/picker';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useApi, useApiList } from '@/hooks/use-api';
import { useLanguage } from '@/lib/i18n';

import { factLine, localPhone, roleLine } from './describe';

interface Offer {
  /** The form then holds a list of ids, rather than one or null. */
  multiple?: boolean;
  /** Adds a first choice with this label, which gives null. */
  noneLabel?: string;
  /** Leaves out the people for whom this is false. */
  offer?: (person: Person) => boolean;
  /** Lists people through this hazard, which its manager can do without any other access. */
  hazardId?: string;
}

interface SearchProps extends Offer {
  chosen: string[];
  onChoose: (ids: string[], shown: Person[]) => void;
  testID: string;
}

/** A plant has thousands of people, so the server does the searching. */
function PeopleSearch({
  multiple,
  noneLabel,
  offer,
  hazardId,
  chosen,
  onChoose,
  testID,
}: SearchProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [q, setQ] = useState('');
  const query = { q: q || undefined, limit: 30 };
  const everyone = useApiList(peopleApi.list, { query, enabled: !hazardId });
  const params = { id: hazardId ?? '' };
  const assignees = useApiList(hazardApi.assignees, { params, query, enabled: !!hazardId });
  const list = hazardId ? assignees : everyone;
  const people = offer ? list.items.filter(offer) : list.items;
  const options = [
    ...(noneLabel && !q ? [{ value: '', label: noneLabel }] : []),
    ...people.map(({ id, name, departmentName, roles, phone }) => ({
      value: id,
      label: name,
      detail: factLine(departmentName, roleLine(roles, language), localPhone(phone)),
    })),
  ];
  const choose = (ids: string[]): void => onChoose(ids.filter(Boolean), people);

  return (
    <>
      <SearchField testID="person-search" placeholder={t('admin:people.search')} onSearch={setQ} />
      <QueryView query={list}>
        {() =>
          multiple ? (
            <Choices multiple {...{ options, testID }} value={chosen} onChange={choose} />
          ) : (
            <Choices
              {...{ options, testID }}
              value={chosen[0] ?? ''}
              onChange={(id) => choose([id])}
            />
          )
        }
      </QueryView>
      {list.isSuccess && !list.hasNextPage && people.length === 0 ? (
        <Text className="text-muted">{t('common:noMatches')}</Text>
      ) : null}
      {list.hasNextPage ? (
        <Button
          variant="ghost"
          label={t('common:loadMore')}
          loading={list.isFetchingNextPage}
          onPress={list.loadMore}
        />
      ) : null}
    </>
  );
}

/** Someone chosen before the form opened is looked up. */
function useName(id: string | undefined, seen: ReadonlyMap<string, string>): string | undefined {
  const known = id && seen.get(id);
  const { data } = useApi(peopleApi.get, { params: { id: id ?? '' }, enabled: !!id && !known });
  return id ? (known ?? data?.name ?? '…') : undefined;
}

interface ChipProps {
  id: string;
  seen: ReadonlyMap<string, string>;
  onRemove: () => void;
}

function PersonChip({ id, seen, onRemove }: ChipProps): ReactNode {
  const { t } = useTranslation();
  const name = useName(id, seen);
  return (
    <View className="max-w-full flex-row items-center rounded-full bg-inset pl-4">
      <Text numberOfLines={1} className="shrink">
        {name}
      </Text>
      <IconButton
        icon={X}
        size={16}
        color="muted"
        label={t('admin:people.remove', { name })}
        onPress={onRemove}
      />
    </View>
  );
}

export function PersonField<Values extends FieldValues, Output>(
  props: BoundProps<Values, Output> & Offer,
): ReactNode {
  const { control, name, label, hint, optional, className, multiple, noneLabel, offer } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const [seen, setSeen] = useState<ReadonlyMap<string, string>>(new Map());
  const chosen: string[] = [field.value].flat().filter(Boolean);
  const soleName = useName(multiple ? undefined : chosen[0], seen);
  const testID = fieldTestID(props);
  const close = (): void => setOpen(false);

  function choose(ids: string[], shown: Person[]): void {
    setSeen(new Map([...seen, ...shown.map((person) => [person.id, person.name] as const)]));
    field.onChange(multiple ? ids : (ids[0] ?? null));
    if (!multiple) close();
  }

  const done = t('common:doneChoosing', { chosen: chosen.length });
  return (
    <Field {...{ label, hint, optional, className }} error={fieldState.error?.message}>
      <PickerButton
        {...{ label, testID }}
        text={soleName}
        placeholder={noneLabel}
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
      />
      {multiple && chosen.length > 0 ? (
        <View className="flex-row flex-wrap gap-2">
          {chosen.map((id) => (
            <PersonChip
              key={id}
              {...{ id, seen }}
              onRemove={() => field.onChange(chosen.filter((other) => other !== id))}
            />
          ))}
        </View>
      ) : null}
      <Sheet
        testID="person-sheet"
        open={open}
        onClose={close}
        title={label}
        footer={multiple ? <Button testID={`${testID}-done`} label={done} onPress={close} /> : null}
      >
        <PeopleSearch
          {...{ multiple, noneLabel, offer, chosen, testID }}
          hazardId={props.hazardId}
          onChoose={choose}
        />
      </Sheet>
    </Field>
  );
}
