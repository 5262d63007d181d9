import { useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { messageOf } from '@/api/errors';
import { Banner } from '@/components/ui/banner';
import { sendStart } from '@/services/hazard-sending.service';

import type { DetailCardProps } from './card-props';

/** Work starts when the assignee has this screen in front of them. Shows only a failure. */
export function StartOnOpening({ hazard: { id, moves } }: DetailCardProps): ReactNode {
  const { t } = useTranslation();
  const due = useIsFocused() && moves.includes('start');
  const { mutate, error } = useMutation({ mutationFn: sendStart });

  useEffect(() => {
    if (due) mutate(id);
  }, [due, id, mutate]);

  return due && error ? (
    <Banner
      tone="error"
      title={t('hazards:detail.notStarted')}
      message={messageOf(error)}
      action={{ label: t('common:retry'), onPress: () => mutate(id) }}
    />
  ) : null;
}
