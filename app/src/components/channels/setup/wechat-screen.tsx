import {
  WECHAT_API,
  type WechatSettings,
  wechatSettings,
} from '@safety/domain/alerts/channel-settings';
import { wechatSettingsApi as api } from '@safety/domain/alerts/channel-settings-api';
import { wechatApi } from '@safety/domain/alerts/channels-api';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { messageOf } from '@/api/errors';
import { Button } from '@/components/ui/button';
import { Copyable } from '@/components/ui/copyable';
import { TextField } from '@/components/ui/text-field';
import { toast } from '@/components/ui/toast';
import { useApi, useApiMutation } from '@/hooks/use-api';
import { useEditForm } from '@/hooks/use-edit-form';

import { VERBATIM } from '../request-fields';
import { FormCard, SecretField, SetupScreen, TestSteps } from './parts';
import { TemplateCard, type WechatForm } from './wechat-template';

const BLANK: WechatSettings = {
  appId: '',
  appSecret: '',
  callbackToken: '',
  aesKey: '',
  templateId: '',
  fields: [],
  verifyFile: '',
  verifyText: '',
  apiUrl: WECHAT_API,
  perSecond: 100,
};

function Fields({ form, isStored }: { form: WechatForm; isStored: boolean }): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  return (
    <>
      <FormCard title={t('channels:setup.wechat.account')}>
        <TextField
          {...VERBATIM}
          control={control}
          name="appId"
          label="AppID"
          hint={t('channels:setup.wechat.appIdHint')}
        />
        <SecretField {...{ control, isStored }} name="appSecret" label="AppSecret" />
        <SecretField {...{ control, isStored }} name="callbackToken" label="Token" />
        <SecretField {...{ control, isStored }} name="aesKey" label="EncodingAESKey" />
        <TextField
          control={control}
          name="apiUrl"
          kind="url"
          label={t('channels:setup.wechat.apiUrl')}
          hint={t('channels:setup.wechat.apiUrlHint')}
        />
        <TextField
          control={control}
          name="perSecond"
          kind="decimal"
          label={t('channels:setup.perSecond')}
        />
      </FormCard>
      <TemplateCard form={form} />
      <FormCard title={t('channels:setup.wechat.domain')}>
        <TextField
          {...VERBATIM}
          optional
          control={control}
          name="verifyFile"
          label={t('channels:setup.wechat.verifyFile')}
          hint={t('channels:setup.wechat.verifyHint')}
        />
        <TextField
          {...VERBATIM}
          optional
          control={control}
          name="verifyText"
          label={t('channels:setup.wechat.verifyText')}
        />
      </FormCard>
    </>
  );
}

export function WechatSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useApi(api.get);
  const save = useApiMutation(api.save);
  const test = useApiMutation(api.test);
  const stored = query.data;
  const form = useEditForm(wechatSettings, {
    mode: 'onTouched',
    defaultValues: BLANK,
    values: stored && (stored.settings ?? BLANK),
    version: stored?.version,
  });
  const testDraft = form.submit((settings) => test.mutateAsync({ body: { settings } }));
  const testInUse = (): void =>
    test.mutate({ body: {} }, { onError: (error) => toast.error(messageOf(error)) });

  return (
    <SetupScreen
      channel="wechat"
      {...{ form, query, stored }}
      save={(settings) => save.mutateAsync({ body: form.versioned(settings) })}
      fields={<Fields form={form} isStored={stored?.source === 'screen'} />}
    >
      {stored?.address ? (
        <FormCard title={t('channels:setup.wechat.callback')}>
          <Copyable
            testID="callback-url"
            label={t('channels:setup.wechat.callbackUrl')}
            hint={t('channels:setup.wechat.callbackHint')}
            text={`${stored.address}/api${wechatApi.callback.path}`}
          />
        </FormCard>
      ) : null}
      <FormCard title={t('channels:setup.test')}>
        <Button
          testID="run-test"
          variant="outline"
          icon={Send}
          label={t('channels:setup.wechat.send')}
          loading={test.isPending}
          onPress={stored?.source === 'environment' ? testInUse : testDraft}
        />
        <TestSteps steps={test.data?.steps} />
      </FormCard>
    </SetupScreen>
  );
}
