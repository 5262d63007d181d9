import { shiftApi } from '@safety/domain/shifts/api';
import { SWAP_KINDS } from '@safety/domain/shifts/roster';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/common/form-sheet';
import { PersonField } from '@/components/people/person-field';
import { DateField } from '@/components/ui/date-field';
import { Tabs } from '@/components/ui/tabs';
import { useApiMutation } from '@/hooks/use-api';
import { useToday } from '@/hooks/use-today';
import { useZodForm } from '@/hooks/use-zod-form';

import { CrewField } from './crew-field';

export function SwapSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const create = useApiMutation(shiftApi.createSwap);
  const sides = { firstId: '', secondId: '' };
  const form = useZodForm(shiftApi.createSwap.body, {
    defaultValues: { ...sides, kind: 'people', day: useToday() },
  });
  const { control, reset, getValues } = form;
  const kind = useWatch({ control, name: 'kind' });
  const Side = kind === 'people' ? PersonField : CrewField;
  return (
    <FormSheet
      testID="swap-sheet"
      title={t('shifts:swap.add')}
      done={t('common:saved')}
      save={(body) => create.mutateAsync({ body })}
      {...{ form, onClose }}
    >
      <Tabs
        testID="swap-kind"
        options={SWAP_KINDS.map((value) => ({ value, label: t(`shifts:swap.${value}`) }))}
        value={kind}
        onChange={(chosen) => reset({ ...sides, kind: chosen, day: getValues('day') })}
      />
      <DateField
        control={control}
        name="day"
        label={t('shifts:swap.day')}
        hint={t('shifts:swap.dayHint')}
      />
      <Side control={control} name="firstId" label={t('shifts:swap.first')} />
      <Side control={control} name="secondId" label={t('shifts:swap.second')} />
    </FormSheet>
  );
}
