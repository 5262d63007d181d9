import { hazardApi } from '@safety/domain/hazards/api';
import { PLAN_PART_NAMES, planPartsFor } from '@safety/domain/hazards/plan';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useApiMutation } from '@/hooks/use-api';
import { useZodForm } from '@/hooks/use-zod-form';
import { useLanguage } from '@/lib/i18n';

import { type MoveProps, MoveSheet } from './move-sheet';

export function PlanSheet(props: MoveProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { level, plan } = props.hazard;
  const parts = planPartsFor(level);
  const form = useZodForm(hazardApi.plan.body, {
    banner: true,
    defaultValues: { plan: Object.fromEntries(parts.map((part) => [part, plan[part] ?? ''])) },
  });
  const { mutateAsync } = useApiMutation(hazardApi.plan);
  const { dirtyFields } = form.formState;
  // Only what was typed here is sent, so that parts which a colleague filled in meanwhile stay.
  const typed = parts.filter((part) => dirtyFields.plan?.[part]);
  return (
    <MoveSheet
      {...props}
      move="plan"
      form={form}
      submitLabel={t('common:save')}
      send={async ({ params, body }) => {
        const changes = Object.fromEntries(typed.map((part) => [part, body.plan[part]]));
        if (typed.length > 0) await mutateAsync({ params, body: { ...body, plan: changes } });
      }}
    >
      <Text variant="secondary">{t('hazards:plan.neverBlocks')}</Text>
      {parts.map((part) => (
        <TextField
          key={part}
          multiline
          control={form.control}
          name={`plan.${part}`}
          label={PLAN_PART_NAMES[part][language]}
        />
      ))}
    </MoveSheet>
  );
}
