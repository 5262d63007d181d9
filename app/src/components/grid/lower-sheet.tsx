import { gridApi, ruling } from '@safety/domain/grid/api';
import type { GridMove } from '@safety/domain/grid/moves';
import type { Hazard } from '@safety/domain/hazards/views';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormFooter } from '@/components/common/form-footer';
import { Banner } from '@/components/ui/banner';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { toast } from '@/components/ui/toast';
import { useApiMutation } from '@/hooks/use-api';
import { useZodForm } from '@/hooks/use-zod-form';

interface LowerSheetProps {
  hazard: Hazard;
  move: GridMove;
  onClose: () => void;
  onDone: () => void;
}

export function LowerSheet({ hazard, move, onClose, onDone }: LowerSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(ruling, { banner: true, defaultValues: { reason: '' } });
  const { isDirty, isSubmitting } = form.formState;
  const { mutateAsync } = useApiMutation(gridApi[move]);
  const title = t(`grid:lower.${move}.action`);
  const send = form.submit(async ({ reason }) => {
    await mutateAsync({ params: { id: hazard.id }, body: { reason, version: hazard.version } });
    toast.success(t(`grid:lower.${move}.done`));
    onDone();
  });
  return (
    <Sheet
      open
      testID="lower-sheet"
      title={title}
      dirty={isDirty}
      onClose={onClose}
      footer={
        <FormFooter variant="danger" submitLabel={title} loading={isSubmitting} onSubmit={send} />
      }
    >
      {form.failure ? <Banner tone="error" message={form.failure} /> : null}
      <TextField
        multiline
        control={form.control}
        name="reason"
        label={t('hazards:field.reason')}
        hint={t(`grid:lower.${move}.hint`)}
      />
    </Sheet>
  );
}
