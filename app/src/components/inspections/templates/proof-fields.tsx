import { PROOF_NAMES, PROOFS } from '@safety/domain/inspections/proof';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ChoiceField } from '@/components/ui/choices';
import type { BoundProps } from '@/components/ui/field';
import { useLanguage } from '@/lib/i18n';

/** Folded away until it is asked for, so that a simple template stays short. */
export function ProofFields<Values extends FieldValues, Output>(
  field: Pick<BoundProps<Values, Output>, 'control' | 'name'>,
): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [open, setOpen] = useState(false);
  const chosen: string[] | undefined = useWatch(field);
  if (chosen?.length && !open) setOpen(true);
  return open ? (
    <Card>
      <ChoiceField
        multiple
        optional
        {...field}
        label={t('proof:requires.label')}
        options={PROOFS.map((value) => ({
          value,
          label: PROOF_NAMES[value][language],
          detail: t(`proof:requires.${value}`),
        }))}
      />
    </Card>
  ) : (
    <Button
      testID="show-proof"
      variant="ghost"
      label={t('proof:requires.open')}
      onPress={() => setOpen(true)}
    />
  );
}
