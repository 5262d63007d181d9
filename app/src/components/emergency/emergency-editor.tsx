import { emergencyApi, MOST_CONTACTS } from '@safety/domain/emergency/api';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/components/common/editor-screen';
import { OrderButtons } from '@/components/common/order-buttons';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useApi, useApiMutation } from '@/hooks/use-api';
import { useEditForm } from '@/hooks/use-edit-form';

export function EmergencyEditor(): ReactNode {
  const { t } = useTranslation();
  const page = useApi(emergencyApi.get);
  const save = useApiMutation(emergencyApi.set);
  const stored = page.data;
  const form = useEditForm(emergencyApi.set.body, {
    defaultValues: { contacts: [], plan: '' },
    values: stored && { contacts: stored.contacts, plan: stored.plan },
    version: stored?.version,
  });
  const { control } = form;
  const { fields, append, remove, swap } = useFieldArray({ control, name: 'contacts' });

  function contactCard(key: string, index: number): ReactNode {
    const number = index + 1;
    const buttons = (
      <OrderButtons
        up={
          index > 0
            ? { label: t('emergency:moveUp', { number }), onPress: () => swap(index, index - 1) }
            : null
        }
        remove={{ label: t('emergency:remove', { number }), onPress: () => remove(index) }}
      />
    );
    const field = { control, autoComplete: 'off' } as const;
    return (
      <Card key={key} title={t('emergency:contact', { number })} action={buttons}>
        <TextField {...field} name={`contacts.${index}.name`} label={t('emergency:name')} />
        <TextField
          {...field}
          name={`contacts.${index}.phone`}
          kind="phone"
          label={t('emergency:phone')}
        />
      </Card>
    );
  }

  return (
    <EditorScreen
      title={t('admin:links.emergency')}
      form={form}
      query={page}
      save={(body) => save.mutateAsync({ body: form.versioned(body) })}
    >
      <Text variant="secondary">{t('emergency:shared')}</Text>
      {fields.map(({ id }, index) => contactCard(id, index))}
      {fields.length < MOST_CONTACTS ? (
        <Button
          testID="add-contact"
          variant="outline"
          icon={Plus}
          label={t('emergency:add')}
          onPress={() => append({ name: '', phone: '' })}
        />
      ) : null}
      <Card>
        <TextField
          optional
          multiline
          numberOfLines={12}
          control={control}
          name="plan"
          label={t('emergency:plan')}
        />
      </Card>
    </EditorScreen>
  );
}
