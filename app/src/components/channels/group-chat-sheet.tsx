import {
  GROUP_PLACEHOLDERS,
  groupChatApi,
  type GroupChatView,
} from '@safety/domain/alerts/group-api';
import { GROUP_EVENTS } from '@safety/domain/alerts/group-posts';
import { eventName } from '@safety/domain/alerts/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { FormSheet } from '@/components/common/form-sheet';
import { LANGUAGE_OPTIONS } from '@/components/common/language-names';
import { DepartmentField } from '@/components/people/department-field';
import { ChoiceField } from '@/components/ui/choices';
import { MultiPickerField } from '@/components/ui/multi-picker-field';
import { TextField } from '@/components/ui/text-field';
import { useApiMutation } from '@/hooks/use-api';
import { useEditForm } from '@/hooks/use-edit-form';
import { useLanguage } from '@/lib/i18n';

import { RequestFields, VERBATIM } from './request-fields';

/** A request that common chat tools accept as it is. */
const NEW_CHAT: Omit<z.input<typeof groupChatApi.update.body>, 'language'> = {
  name: '',
  departmentId: null,
  events: ['hazard_reported', 'major_hazard_reported', 'hazard_upgraded', 'critical_alarm'],
  url: '',
  method: 'POST',
  headers: '',
  format: 'json',
  body: '{"msgtype":"text","text":{"content":"{{text}}"}}',
  successField: 'errcode',
  successValue: '0',
};

interface GroupChatSheetProps {
  chat: GroupChatView | undefined;
  hosts: string[];
  onClose: () => void;
}

export function GroupChatSheet({ chat, hosts, onClose }: GroupChatSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const create = useApiMutation(groupChatApi.create);
  const update = useApiMutation(groupChatApi.update);
  const defaultValues = { ...NEW_CHAT, language };
  const form = useEditForm(groupChatApi.update.body, {
    values: { ...defaultValues, ...chat },
    version: chat?.version,
    sets: ['events'],
  });
  const { control } = form;
  const granted = hosts.join(t('common:listSeparator'));
  return (
    <FormSheet
      testID="group-chat-sheet"
      title={t(chat ? 'channels:groups.edit' : 'channels:groups.add')}
      done={t('common:saved')}
      form={form}
      onClose={onClose}
      save={(body) =>
        chat
          ? update.mutateAsync({ params: { id: chat.id }, body: form.versioned(body) })
          : create.mutateAsync({ body })
      }
    >
      <TextField control={control} name="name" label={t('channels:groups.name')} />
      <TextField
        {...VERBATIM}
        control={control}
        name="url"
        label={t('channels:groups.url')}
        hint={
          chat ? t('channels:groups.urlKept') : t('channels:groups.urlHint', { hosts: granted })
        }
      />
      <DepartmentField
        control={control}
        name="departmentId"
        label={t('channels:groups.department')}
        noneLabel={t('channels:groups.everywhere')}
      />
      <MultiPickerField
        control={control}
        name="events"
        label={t('channels:groups.events')}
        options={GROUP_EVENTS.map((value) => ({ value, label: eventName(value)[language] }))}
      />
      <ChoiceField
        inline
        control={control}
        name="language"
        label={t('channels:groups.language')}
        options={LANGUAGE_OPTIONS}
      />
      <RequestFields form={form} placeholders={GROUP_PLACEHOLDERS} />
    </FormSheet>
  );
}
