import { checklistApi } from '@safety/domain/checklists/api';
import { teamApi } from '@safety/domain/teams/api';
import { teamForm } from '@safety/domain/teams/form';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/components/common/editor-screen';
import { PersonField } from '@/components/people/person-field';
import { Banner } from '@/components/ui/banner';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { DateField } from '@/components/ui/date-field';
import { MultiPickerField } from '@/components/ui/multi-picker-field';
import { TextField } from '@/components/ui/text-field';
import { useApi, useApiMutation } from '@/hooks/use-api';
import { useStructure } from '@/hooks/use-structure';
import { useToday } from '@/hooks/use-today';
import { useZodForm } from '@/hooks/use-zod-form';

const isAssignable = ({ assignable }: { assignable: boolean }): boolean => assignable;

export function NewTeamScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const create = useApiMutation(teamApi.create);
  const library = useApi(checklistApi.list, { query: { limit: 200 } });
  const checklists = (library.data?.items ?? []).map(({ id, title }) => ({
    value: id,
    label: title,
  }));
  const areas = (useStructure().data?.areas ?? [])
    .filter(({ archived }) => !archived)
    .map(({ id, name }) => ({ value: id, label: name }));
  const blank = { assigneeId: '', areaIds: [], checklistIds: [] };
  const form = useZodForm(teamForm, {
    defaultValues: {
      title: '',
      leaderId: '',
      memberIds: [],
      startDate: today,
      dueDate: today,
      shares: [blank],
    },
  });
  const { control } = form;
  const shares = useFieldArray({ control, name: 'shares' });
  const addShare = (): void =>
    shares.append({ ...blank, checklistIds: form.getValues('shares').at(-1)?.checklistIds ?? [] });

  return (
    <EditorScreen
      title={t('proof:teams.create')}
      form={form}
      query={library}
      save={(body) => create.mutateAsync({ body })}
    >
      {checklists.length === 0 ? (
        <Banner
          tone="warning"
          message={t('proof:teams.noChecklists')}
          action={{
            label: t('proof:teams.openLibrary'),
            onPress: () => router.push('/checklists'),
          }}
        />
      ) : null}
      <Card>
        <TextField
          control={control}
          name="title"
          label={t('proof:teams.name')}
          placeholder={t('proof:teams.namePlaceholder')}
        />
        <DateField control={control} name="startDate" label={t('proof:teams.startDate')} />
        <DateField control={control} name="dueDate" label={t('proof:teams.dueDate')} />
        <PersonField
          control={control}
          name="leaderId"
          label={t('proof:teams.leader')}
          offer={isAssignable}
        />
        <PersonField
          multiple
          optional
          control={control}
          name="memberIds"
          label={t('proof:teams.members')}
          hint={t('proof:teams.membersHint')}
          offer={isAssignable}
        />
      </Card>
      {shares.fields.map(({ id }, at) => (
        <Card
          key={id}
          title={t('proof:teams.part', { number: at + 1 })}
          action={
            shares.fields.length > 1 ? (
              <IconButton
                icon={X}
                color="muted"
                label={t('proof:teams.removePart', { number: at + 1 })}
                onPress={() => shares.remove(at)}
              />
            ) : null
          }
        >
          <PersonField
            control={control}
            name={`shares.${at}.assigneeId`}
            label={t('proof:teams.assignee')}
            offer={isAssignable}
          />
          <MultiPickerField
            control={control}
            name={`shares.${at}.areaIds`}
            label={t('proof:teams.areas')}
            options={areas}
          />
          <MultiPickerField
            control={control}
            name={`shares.${at}.checklistIds`}
            label={t('proof:teams.checklists')}
            hint={t('proof:teams.partHint')}
            options={checklists}
          />
        </Card>
      ))}
      <Button
        testID="add-part"
        variant="outline"
        icon={Plus}
        label={t('proof:teams.addPart')}
        onPress={addShare}
      />
    </EditorScreen>
  );
}
