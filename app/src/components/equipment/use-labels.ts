import type { QueryOf } from '@safety/domain/common/endpoint';
import { labelApi } from '@safety/domain/inspections/api';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { messageOf } from '@/api/errors';
import { saveFile } from '@/api/save-file';
import { toast } from '@/components/ui/toast';

export function useLabels(query: QueryOf<typeof labelApi.equipment>): {
  print: () => void;
  isPending: boolean;
} {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const name = `${t('equipment:labelsFile')}.pdf`;
      await saveFile(labelApi.equipment, { name, query });
    },
    onError: (error) => toast.error(messageOf(error)),
  });
  return { print: () => (isPending ? undefined : mutate()), isPending };
}
