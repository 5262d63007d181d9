import { hazardApi } from '@safety/domain/hazards/api';
import { LEVEL_NAMES } from '@safety/domain/hazards/model';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { TextField } from '@/components/ui/text-field';
import { useApiMutation } from '@/hooks/use-api';
import { useZodForm } from '@/hooks/use-zod-form';
import { useLanguage } from '@/lib/i18n';

import { type MoveProps, MoveSheet } from './move-sheet';

export function RegradeSheet(props: MoveProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  // Fixed at opening: if a colleague regrades meanwhile, a second try must not undo it.
  const form = useZodForm(hazardApi.regrade.body, {
    banner: true,
    defaultValues: { level: props.hazard.level === 'major' ? 'general' : 'major', reason: '' },
  });
  const level = form.getValues('level');
  const { mutateAsync } = useApiMutation(hazardApi.regrade);
  return (
    <MoveSheet {...props} move="regrade" form={form} send={mutateAsync}>
      <Banner
        tone={level === 'major' ? 'warning' : 'info'}
        message={t('hazards:move.regrade.change', {
          from: LEVEL_NAMES[props.hazard.level][language],
          to: LEVEL_NAMES[level][language],
        })}
      />
      <TextField multiline control={form.control} name="reason" label={t('hazards:field.reason')} />
    </MoveSheet>
  );
}
