import {
  wechatCredentials,
  type WechatSettings,
  type wechatSettings,
} from '@safety/domain/alerts/channel-settings';
import { wechatSettingsApi as api } from '@safety/domain/alerts/channel-settings-api';
import {
  fillTemplate,
  type KeyMapping,
  kindOf,
  type WechatFact,
} from '@safety/domain/alerts/wechat-fields';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { z } from 'zod';

import { messageOf } from '@/api/errors';
import { factLine } from '@/components/people/describe';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { MultiPickerField } from '@/components/ui/multi-picker-field';
import { Picker } from '@/components/ui/picker';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useApiMutation } from '@/hooks/use-api';
import type { ZodForm } from '@/hooks/use-zod-form';
import { useLanguage } from '@/lib/i18n';

import { FormCard } from './parts';

export type WechatForm = ZodForm<z.input<typeof wechatSettings>, WechatSettings>;

/** A key that only one fact can fill starts with that fact. */
function firstMapping(key: string): KeyMapping {
  const { facts } = kindOf(key);
  return { key, facts: facts.length === 1 ? [...facts] : [], words: '' };
}

interface KeyFieldsProps {
  form: WechatForm;
  index: number;
  mapping: KeyMapping;
  label?: string;
}

function KeyFields({ form: { control }, index, mapping, label }: KeyFieldsProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { takes, facts } = kindOf(mapping.key);
  const sample = Object.fromEntries(
    facts.map((fact) => [fact, t(`channels:setup.wechat.samples.${fact}`)]),
  ) as Record<WechatFact, string>;
  const example = fillTemplate([mapping], sample)[mapping.key]?.value;
  return (
    <View className="gap-3 border-t border-hairline pt-3">
      <View>
        <Text variant="strong">{factLine(label, mapping.key)}</Text>
        <Text variant="meta">{takes[language]}</Text>
      </View>
      {facts.length > 0 ? (
        <MultiPickerField
          control={control}
          name={`fields.${index}.facts`}
          label={t('channels:setup.wechat.fill', { key: mapping.key })}
          placeholder={t('channels:setup.wechat.noFacts')}
          hint={
            mapping.facts.length > 0 ? t('channels:setup.wechat.example', { example }) : undefined
          }
          options={facts.map((value) => ({
            value,
            label: t(`channels:setup.wechat.facts.${value}`),
          }))}
        />
      ) : null}
      {mapping.facts.length > 0 ? null : (
        <TextField
          control={control}
          name={`fields.${index}.words`}
          label={t('channels:setup.wechat.words', { key: mapping.key })}
        />
      )}
    </View>
  );
}

export function TemplateCard({ form }: { form: WechatForm }): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const listing = useApiMutation(api.templates);
  const { field: chosen, fieldState } = useController({ control, name: 'templateId' });
  const mappings = useWatch({ control, name: 'fields' }) as KeyMapping[];
  const templates = listing.data?.items;
  const template = templates?.find(({ id }) => id === chosen.value);
  const options =
    templates?.map(({ id, title }) => ({ value: id, label: title, detail: id })) ??
    (chosen.value ? [{ value: chosen.value, label: chosen.value }] : []);

  async function list(): Promise<void> {
    if (await form.trigger(['appId', 'appSecret', 'apiUrl']))
      listing.mutate({ body: wechatCredentials.parse(form.getValues()) });
  }

  function choose(id: string | null): void {
    const picked = templates?.find((each) => each.id === id);
    if (!picked) return;
    chosen.onChange(id);
    const fields = picked.keys.map(
      ({ key }) => mappings.find((mapping) => mapping.key === key) ?? firstMapping(key),
    );
    form.setValue('fields', fields, { shouldDirty: true });
  }

  return (
    <FormCard title={t('channels:setup.wechat.template')}>
      <Button
        testID="list-templates"
        variant="outline"
        icon={RefreshCw}
        label={t('channels:setup.wechat.list')}
        loading={listing.isPending}
        onPress={list}
      />
      {listing.error ? <Banner tone="error" message={messageOf(listing.error)} /> : null}
      {templates?.length === 0 ? (
        <Banner tone="warning" message={t('channels:setup.wechat.noTemplates')} />
      ) : null}
      <Field label={t('channels:setup.wechat.choose')} error={fieldState.error?.message}>
        <Picker
          testID="field-template-id"
          label={t('channels:setup.wechat.choose')}
          disabled={!templates?.length}
          options={options}
          value={chosen.value}
          invalid={fieldState.invalid}
          onChange={choose}
        />
      </Field>
      {mappings.map((mapping, index) => (
        <KeyFields
          key={`${index} ${mapping.key}`}
          {...{ form, index, mapping }}
          label={template?.keys.find(({ key }) => key === mapping.key)?.label}
        />
      ))}
    </FormCard>
  );
}
