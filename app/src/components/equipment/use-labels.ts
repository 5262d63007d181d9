import type { QueryOf } from '@safety/domain/common/endpoint';
import { labelApi } from '@safety/domain/inspections/api';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { download } from '@/api/client';
import { messageOf } from '@/api/errors';
import { toast } from '@/components/ui/toast';
import { documents } from '@/lib/documents/documents';

export function useLabels(query: QueryOf<typeof labelApi.equipment>): {
  print: () => void;
  isPending: boolean;
} {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const { bytes, type } = await download(labelApi.equipment, { query });
      const name = `${t('equipment:labelsFile')}.pdf`;
      await documents.save({ name, type, content: new Uint8Array(bytes) });
    },
    onError: (error) => toast.error(messageOf(error)),
  });
  return { print: () => (isPending ? undefined : mutate()), isPending };
}
