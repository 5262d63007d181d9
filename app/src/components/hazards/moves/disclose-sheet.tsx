import { hazardApi } from '@safety/domain/hazards/api';
import { hazardFields } from '@safety/domain/hazards/events';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/ui/date-field';
import { TextField } from '@/components/ui/text-field';
import { useApiMutation } from '@/hooks/use-api';
import { useToday } from '@/hooks/use-today';
import { useZodForm } from '@/hooks/use-zod-form';
import { useLanguage } from '@/lib/i18n';

import { type MoveProps, MoveSheet } from './move-sheet';

const DAYS = ['regulatorToldOn', 'congressToldOn'] as const;

export function DiscloseSheet(props: MoveProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const { clause, regulatorToldOn, congressToldOn } = props.hazard;
  const form = useZodForm(hazardApi.disclose.body, {
    banner: true,
    defaultValues: { clause: clause ?? '', regulatorToldOn, congressToldOn },
  });
  const { control } = form;
  const { dirtyFields } = form.formState;
  const { mutateAsync } = useApiMutation(hazardApi.disclose);
  const typed = (['clause', ...DAYS] as const).filter((name) => dirtyFields[name]);
  return (
    <MoveSheet
      {...props}
      move="disclose"
      form={form}
      submitLabel={t('common:save')}
      send={async ({ params, body }) => {
        if (typed.length === 0) return;
        const changes = Object.fromEntries(typed.map((name) => [name, body[name]]));
        await mutateAsync({ params, body: { ...changes, version: body.version } });
      }}
    >
      <TextField
        optional
        multiline
        control={control}
        name="clause"
        label={hazardFields.clause[language]}
        hint={t('hazards:move.disclose.hint')}
      />
      {DAYS.map((name) => (
        <DateField
          key={name}
          optional
          control={control}
          name={name}
          label={hazardFields[name][language]}
          max={today}
        />
      ))}
    </MoveSheet>
  );
}
