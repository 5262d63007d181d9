import { hazardApi } from '@safety/domain/hazards/api';
import { deadlineAtDowngrade, deadlineAtUpgrade, LEVEL_NAMES } from '@safety/domain/hazards/model';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { TextField } from '@/components/ui/text-field';
import { useApiMutation } from '@/hooks/use-api';
import { useFormat } from '@/hooks/use-format';
import { useToday } from '@/hooks/use-today';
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
  const was = props.hazard.deadline;
  const today = useToday();
  const receivedOn = useFormat().dateTime(props.hazard.createdAt, 'yyyy-MM-dd');
  const day =
    level === 'major'
      ? deadlineAtUpgrade(was, today)
      : deadlineAtDowngrade(props.hazard, receivedOn, today);
  const { mutateAsync } = useApiMutation(hazardApi.regrade);
  return (
    <MoveSheet {...props} move="regrade" form={form} send={mutateAsync}>
      <Banner
        tone={level === 'major' ? 'warning' : 'info'}
        title={t('hazards:move.regrade.change', {
          from: LEVEL_NAMES[props.hazard.level][language],
          to: LEVEL_NAMES[level][language],
        })}
        message={t(`hazards:move.regrade.${day === was ? 'deadlineStays' : 'deadlineMoves'}`, {
          was,
          day,
        })}
      />
      <TextField multiline control={form.control} name="reason" label={t('hazards:field.reason')} />
    </MoveSheet>
  );
}
