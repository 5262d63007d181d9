import { peopleApi, type Person } from '@safety/domain/organisations/people-api';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { type BoundProps, Field, fieldTestID } from '@/components/ui/field';
import { PickerButton } from '@/components/ui/picker';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';

import { type Offer, PeopleSearch } from './people-search';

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

interface PersonPickerProps extends Offer {
  label: string;
  chosen: string[];
  onChange: (ids: string[]) => void;
  invalid?: boolean;
  testID: string;
}

export function PersonPicker({
  label,
  invalid,
  onChange,
  ...search
}: PersonPickerProps): ReactNode {
  const { multiple, noneLabel, chosen, testID } = search;
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [seen, setSeen] = useState<ReadonlyMap<string, string>>(new Map());
  const soleName = useName(multiple ? undefined : chosen[0], seen);
  const close = (): void => setOpen(false);

  function choose(ids: string[], shown: Person[]): void {
    setSeen(new Map([...seen, ...shown.map((person) => [person.id, person.name] as const)]));
    onChange(ids);
    if (!multiple) close();
  }

  const done = t('common:doneChoosing', { chosen: chosen.length });
  return (
    <>
      <PickerButton
        {...{ label, invalid, testID }}
        text={soleName}
        placeholder={noneLabel}
        onPress={() => setOpen(true)}
      />
      {multiple && chosen.length > 0 ? (
        <View className="flex-row flex-wrap gap-2">
          {chosen.map((id) => (
            <PersonChip
              key={id}
              {...{ id, seen }}
              onRemove={() => onChange(chosen.filter((other) => other !== id))}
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
        <PeopleSearch {...search} onChoose={choose} />
      </Sheet>
    </>
  );
}

/** The form holds one id or null, or with `multiple` a list of ids. */
export function PersonField<Values extends FieldValues, Output>(
  props: BoundProps<Values, Output> & Offer,
): ReactNode {
  const { control, name, hint, optional, className, ...picker } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...{ hint, optional, className }} label={props.label} error={fieldState.error?.message}>
      <PersonPicker
        {...picker}
        testID={fieldTestID(props)}
        chosen={[field.value].flat().filter(Boolean)}
        invalid={fieldState.invalid}
        onChange={(ids) => field.onChange(props.multiple ? ids : (ids[0] ?? null))}
      />
    </Field>
  );
}
