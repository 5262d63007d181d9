import {
  NUMBER_FORMATS,
  SMS_PLACEHOLDERS,
  SMS_TRANSPORTS,
  type SmsSettings,
  smsSettings,
} from '@safety/domain/alerts/channel-settings';
import { smsSettingsApi as api } from '@safety/domain/alerts/channel-settings-api';
import {
  SMS_LANGUAGES,
  SMS_LINKS,
  smsTemplates,
  type SmsWording,
} from '@safety/domain/alerts/sms-text';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { Button } from '@/components/ui/button';
import { ChoiceField } from '@/components/ui/choices';
import { Copyable } from '@/components/ui/copyable';
import { TextField } from '@/components/ui/text-field';
import { useApi, useApiMutation } from '@/hooks/use-api';
import { useEditForm } from '@/hooks/use-edit-form';
import { useZodForm, type ZodForm } from '@/hooks/use-zod-form';

import { RequestFields, VERBATIM } from '../request-fields';
import { FormCard, SecretField, SetupScreen, TestSteps } from './parts';

type Values = z.input<typeof smsSettings>;
type Form = ZodForm<Values, SmsSettings>;

/** Holds every transport's fields, so that switching between them loses nothing. */
const BLANK = {
  transport: 'http',
  url: '',
  secret: '',
  user: '',
  from: '',
  method: 'POST',
  headers: '',
  format: 'form',
  body: 'apikey={{key}}\nmobile={{to}}\ntext={{text}}',
  successField: 'code',
  successValue: '0',
  numberFormat: 'national',
  signature: '',
  link: 'none',
  language: 'zh',
  perSecond: 200,
} as const;

const testPhone = api.test.body.pick({ phone: true });

function GatewayFields({ form, stored }: { form: Form; stored?: SmsSettings | null }): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const transport = useWatch({ control, name: 'transport' });
  return (
    <FormCard title={t('channels:setup.sms.gateway')}>
      <ChoiceField
        control={control}
        name="transport"
        label={t('channels:setup.sms.transport')}
        options={SMS_TRANSPORTS.map((value) => ({
          value,
          label: t(`channels:setup.sms.${value}.name`),
          detail: t(`channels:setup.sms.${value}.about`),
        }))}
      />
      <TextField control={control} name="url" kind="url" label={t('channels:setup.sms.url')} />
      {transport === 'kannel' ? (
        <TextField
          {...VERBATIM}
          control={control}
          name="user"
          label={t('channels:setup.sms.user')}
        />
      ) : null}
      <SecretField
        control={control}
        name="secret"
        isStored={stored?.transport === transport}
        label={t(`channels:setup.sms.${transport}.secret`)}
        hint={t(`channels:setup.sms.${transport}.secretHint`, { key: '{{key}}' })}
      />
      {transport === 'kannel' ? (
        <TextField
          {...VERBATIM}
          optional
          control={control}
          name="from"
          label={t('channels:setup.sms.from')}
        />
      ) : null}
      {transport === 'http' ? <RequestFields form={form} placeholders={SMS_PLACEHOLDERS} /> : null}
      {transport === 'webhook' ? null : (
        <ChoiceField
          control={control}
          name="numberFormat"
          label={t('channels:setup.sms.numberFormat')}
          options={NUMBER_FORMATS.map((value) => ({
            value,
            label: t(`channels:setup.sms.numberFormats.${value}`),
          }))}
        />
      )}
      <TextField
        control={control}
        name="perSecond"
        kind="decimal"
        label={t('channels:setup.perSecond')}
      />
    </FormCard>
  );
}

function WordingFields({ form: { control } }: { form: Form }): ReactNode {
  const { t } = useTranslation();
  return (
    <FormCard title={t('channels:setup.sms.text')}>
      <TextField
        optional
        control={control}
        name="signature"
        label={t('channels:setup.sms.signature')}
        hint={t('channels:setup.sms.signatureHint')}
      />
      <ChoiceField
        control={control}
        name="link"
        label={t('channels:setup.sms.link')}
        hint={t('channels:setup.sms.linkHint')}
        options={SMS_LINKS.map((value) => ({
          value,
          label: t(`channels:setup.sms.links.${value}`),
        }))}
      />
      <ChoiceField
        control={control}
        name="language"
        label={t('channels:setup.sms.language')}
        options={SMS_LANGUAGES.map((value) => ({
          value,
          label: t(`channels:setup.sms.languages.${value}`),
        }))}
      />
    </FormCard>
  );
}

/** Tries the form's values before they are saved. With no form, tries the settings in use. */
function TestCard({ form }: { form: Form | null }): ReactNode {
  const { t } = useTranslation();
  const test = useApiMutation(api.test);
  const to = useZodForm(testPhone, { defaultValues: { phone: '' } });
  const send = to.submit(({ phone }) => {
    const run = (settings?: SmsSettings): Promise<unknown> =>
      test.mutateAsync({ body: { phone, settings } });
    return form ? form.submit(run)() : run();
  });
  return (
    <FormCard title={t('channels:setup.test')}>
      <TextField
        control={to.control}
        name="phone"
        kind="phone"
        label={t('channels:setup.sms.phone')}
      />
      <Button
        testID="run-test"
        variant="outline"
        icon={Send}
        label={t('channels:setup.sms.send')}
        loading={test.isPending}
        onPress={send}
      />
      <TestSteps steps={test.data?.steps} />
    </FormCard>
  );
}

export function SmsSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useApi(api.get);
  const save = useApiMutation(api.save);
  const stored = query.data;
  const form = useEditForm(smsSettings, {
    defaultValues: BLANK,
    values: stored && { ...BLANK, ...stored.settings },
    version: stored?.version,
  });
  const [signature, link, language] = useWatch({
    control: form.control,
    name: ['signature', 'link', 'language'],
  });
  const wording = { signature, link, language, ...stored?.fixedWording } as SmsWording;

  return (
    <SetupScreen
      channel="sms"
      {...{ form, query, stored }}
      save={(settings) => save.mutateAsync({ body: form.versioned(settings) })}
      fields={
        <>
          <GatewayFields form={form} stored={stored?.settings} />
          <WordingFields form={form} />
        </>
      }
    >
      <FormCard title={t('channels:setup.sms.register')}>
        {smsTemplates(wording, stored?.address ?? null).map((template, index) => (
          <Copyable
            key={index}
            testID="sms-template"
            label={t('channels:setup.sms.template')}
            hint={t('channels:setup.sms.templateHint')}
            text={template}
          />
        ))}
      </FormCard>
      <TestCard form={stored?.source === 'environment' ? null : form} />
    </SetupScreen>
  );
}
