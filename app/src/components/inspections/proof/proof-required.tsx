import { PROOF_NAMES } from '@safety/domain/inspections/proof';
import type { Task } from '@safety/domain/inspections/views';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { factLine } from '@/components/people/describe';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/lib/i18n';

/** Says so before the walk, while the inspector is still at the label. */
export function ProofRequired({ task: { requires = [] } }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const proofs = factLine(...requires.map((proof) => PROOF_NAMES[proof][language]));
  return proofs ? <Text variant="secondary">{t('proof:finish.required', { proofs })}</Text> : null;
}
