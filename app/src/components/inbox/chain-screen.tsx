import { chainApi, MOST_STEPS } from '@safety/domain/alerts/chain-api';
import { DEFAULT_AFTER_HOURS } from '@safety/domain/obligations/escalation';
import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/components/common/editor-screen';
import { OrderButtons } from '@/components/common/order-buttons';
import { PersonField } from '@/components/people/person-field';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useApi, useApiMutation } from '@/hooks/use-api';
import { useEditForm } from '@/hooks/use-edit-form';
import { useStructure } from '@/hooks/use-structure';

import { ChainTimetable } from './chain-timetable';
import { DepartmentChains } from './department-chains';

export function ChainScreen(): ReactNode {
  const { t } = useTranslation();
  const { departmentId } = useLocalSearchParams<{ departmentId?: string }>();
  const department = useStructure().data?.departments.find(({ id }) => id === departmentId);
  const chain = useApi(chainApi.get, { query: { departmentId } });
  const save = useApiMutation(chainApi.set);
  const stored = chain.data?.steps;
  const form = useEditForm(chainApi.set.body, {
    values: {
      steps: stored?.map(({ userId, afterHours }) => ({ userId, afterHours })) ?? [],
      criticalMinutes: chain.data?.criticalMinutes,
    },
    version: chain.data?.version,
  });
  const { control, formState } = form;
  const { fields, append, remove, swap } = useFieldArray({ control, name: 'steps' });
  const steps = useWatch({ control, name: 'steps' });
  const refusal = formState.errors.steps?.message;

  function stepCard(key: string, index: number): ReactNode {
    const step = index + 1;
    const gone = stored?.find(({ userId, hasLeft }) => hasLeft && userId === steps[index]?.userId);
    // Nothing comes after the last step but reminders, so its wait has no meaning.
    const waits =
      index === 0 || step < fields.length || !!formState.errors.steps?.[index]?.afterHours;
    const buttons = (
      <OrderButtons
        up={
          index > 0
            ? { label: t('inbox:chain.moveUp', { step }), onPress: () => swap(index, index - 1) }
            : null
        }
        remove={{ label: t('inbox:chain.remove', { step }), onPress: () => remove(index) }}
      />
    );
    return (
      <Card key={key} title={t('inbox:chain.step', { step })} action={buttons}>
        {gone ? (
          <Banner tone="warning" message={t('inbox:chain.hasLeft', { name: gone.name })} />
        ) : null}
        <PersonField
          control={control}
          name={`steps.${index}.userId`}
          label={t('inbox:chain.person')}
        />
        {waits ? (
          <TextField
            control={control}
            name={`steps.${index}.afterHours`}
            kind="integer"
            unit={t('inbox:chain.hours')}
            label={
              index === 0 ? t('inbox:chain.firstWait') : t('inbox:chain.wait', { next: step + 1 })
            }
          />
        ) : null}
      </Card>
    );
  }

  return (
    <EditorScreen
      title={t('admin:links.chain')}
      form={form}
      query={chain}
      save={(body) => save.mutateAsync({ body: form.versioned({ ...body, departmentId }) })}
    >
      <Text variant="secondary">
        {departmentId
          ? t('inbox:chain.departments.intro', { name: department?.name ?? '…' })
          : t('inbox:chain.intro')}
      </Text>
      {refusal ? <Banner tone="error" message={refusal} /> : null}
      {fields.map(({ id }, index) => stepCard(id, index))}
      {fields.length < MOST_STEPS ? (
        <Button
          testID="add-step"
          variant="outline"
          icon={Plus}
          label={t('inbox:chain.add')}
          onPress={() =>
            append({ userId: '', afterHours: DEFAULT_AFTER_HOURS }, { shouldFocus: false })
          }
        />
      ) : null}
      {departmentId && steps.length === 0 ? null : (
        <ChainTimetable steps={steps} adminNames={chain.data?.adminNames ?? []} />
      )}
      {departmentId ? null : (
        <>
          <Card testID="chain-alarms" title={t('inbox:chain.alarms.title')}>
            <Text variant="secondary">{t('inbox:chain.alarms.intro')}</Text>
            <TextField
              control={control}
              name="criticalMinutes"
              kind="integer"
              unit={t('inbox:chain.alarms.minutes')}
              label={t('inbox:chain.alarms.wait')}
            />
          </Card>
          <DepartmentChains own={chain.data?.departments ?? []} />
        </>
      )}
    </EditorScreen>
  );
}
