import { hazardApi } from '@safety/domain/hazards/api';
import { STATE_NAMES } from '@safety/domain/hazards/model';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/query-view';
import { Choices } from '@/components/ui/choices';
import { type BoundProps, Field, fieldTestID } from '@/components/ui/field';
import { PickerButton } from '@/components/ui/picker';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useApi, useApiList } from '@/hooks/use-api';
import { useLanguage } from '@/lib/i18n';

interface HazardSearchProps {
  except: string;
  chosen: string | null;
  onChoose: (id: string) => void;
}

function HazardSearch({ except, chosen, onChoose }: HazardSearchProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [q, setQ] = useState('');
  const list = useApiList(hazardApi.list, {
    query: { state: 'open', q: q || undefined, limit: 20 },
  });
  const options = list.items
    .filter(({ id }) => id !== except)
    .map(({ id, number, title, area, state }) => ({
      value: id,
      label: `${number} ${title}`,
      detail: `${area} · ${STATE_NAMES[state][language]}`,
    }));
  return (
    <>
      <SearchField testID="hazard-search" placeholder={t('hazards:list.search')} onSearch={setQ} />
      <QueryView query={list}>
        {() =>
          options.length > 0 ? (
            <Choices options={options} value={chosen} onChange={onChoose} />
          ) : (
            <Text className="text-muted">{t('common:noMatches')}</Text>
          )
        }
      </QueryView>
    </>
  );
}

/** Holds the id of another open hazard, found by search. */
export function HazardField<Values extends FieldValues, Output>(
  props: BoundProps<Values, Output> & { except: string },
): ReactNode {
  const { control, name, label, except } = props;
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const params = { id: field.value ?? '' };
  const { data: chosen } = useApi(hazardApi.get, { params, enabled: Boolean(field.value) });
  return (
    <Field label={label} error={fieldState.error?.message}>
      <PickerButton
        label={label}
        testID={fieldTestID(props)}
        text={chosen ? `${chosen.number} ${chosen.title}` : undefined}
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={label} onClose={() => setOpen(false)}>
        <HazardSearch
          except={except}
          chosen={field.value}
          onChoose={(id) => {
            field.onChange(id);
            setOpen(false);
          }}
        />
      </Sheet>
    </Field>
  );
}
