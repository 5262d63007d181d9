import { EQUIPMENT_DEFAULTS, equipmentApi, equipmentFields } from '@safety/domain/equipment/api';
import { DATE_KINDS, DATE_NAMES } from '@safety/domain/equipment/dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { z } from 'zod';

import { EditorScreen } from '@/components/common/editor-screen';
import { AreaField } from '@/components/people/area-field';
import { PersonField } from '@/components/people/person-field';
import { Card } from '@/components/ui/card';
import { ChoiceField } from '@/components/ui/choices';
import { DateField } from '@/components/ui/date-field';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useApi, useApiMutation } from '@/hooks/use-api';
import { useEditForm } from '@/hooks/use-edit-form';
import { useStructure } from '@/hooks/use-structure';
import { useZodForm, type ZodForm } from '@/hooks/use-zod-form';
import { useLanguage } from '@/lib/i18n';

import { useStatusOptions } from './use-status-options';

const BLANK = { ...EQUIPMENT_DEFAULTS, code: '', type: '', areaId: '' };
const MOST_SUGGESTED_TYPES = 8;

type ItemForm = ZodForm<z.input<typeof equipmentFields>, z.output<typeof equipmentFields>>;

function ItemFields({ form: { control, setValue } }: { form: ItemForm }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const types = useApi(equipmentApi.types).data?.items ?? [];
  const field = (name: 'code' | 'type' | 'model' | 'areaId' | 'place' | 'keeperId' | 'status') =>
    ({ control, name, label: t(`equipment:field.${name}`) }) as const;
  return (
    <>
      <Card>
        <TextField {...field('code')} autoCapitalize="characters" autoCorrect={false} />
        <TextField {...field('type')} placeholder={t('equipment:typeExample')} />
        {types.length > 0 ? (
          <View className="-my-2 flex-row flex-wrap gap-x-2">
            {types.slice(0, MOST_SUGGESTED_TYPES).map((type) => (
              <Pill
                key={type}
                label={type}
                onPress={() => setValue('type', type, { shouldDirty: true, shouldValidate: true })}
              />
            ))}
          </View>
        ) : null}
        <TextField optional {...field('model')} />
        <ChoiceField inline {...field('status')} options={useStatusOptions()} />
      </Card>
      <Card>
        <AreaField {...field('areaId')} />
        <TextField optional {...field('place')} placeholder={t('equipment:placeExample')} />
        <PersonField
          {...field('keeperId')}
          noneLabel={t('equipment:noKeeper')}
          offer={({ assignable }) => assignable}
        />
      </Card>
      <Card>
        {DATE_KINDS.map((name) => (
          <DateField
            key={name}
            optional
            {...{ control, name }}
            label={DATE_NAMES[name][language]}
          />
        ))}
        <Text variant="meta">{t('equipment:datesHint')}</Text>
      </Card>
    </>
  );
}

export function NewItemScreen(): ReactNode {
  const { t } = useTranslation();
  const create = useApiMutation(equipmentApi.create);
  const form = useZodForm(equipmentFields, { defaultValues: BLANK });
  return (
    <EditorScreen
      title={t('equipment:create')}
      form={form}
      query={useStructure()}
      save={(body) => create.mutateAsync({ body })}
    >
      <ItemFields form={form} />
    </EditorScreen>
  );
}

export function EditItemScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useApi(equipmentApi.get, { params: { id } });
  const update = useApiMutation(equipmentApi.update);
  const form = useEditForm(equipmentFields, {
    defaultValues: BLANK,
    values: query.data,
    version: query.data?.version,
  });
  return (
    <EditorScreen
      title={t('equipment:edit')}
      form={form}
      query={query}
      save={(fields) => update.mutateAsync({ params: { id }, body: form.versioned(fields) })}
    >
      <ItemFields form={form} />
    </EditorScreen>
  );
}
