import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Choices } from '@/components/ui/choices';
import { Field } from '@/components/ui/field';
import { Sheet } from '@/components/ui/sheet';
import type { LinkedHazard } from '@/stores/round-drafts';

interface LinkHazardSheetProps {
  point: string;
  known: LinkedHazard[];
  chosen: string | undefined;
  onReport: () => void;
  onLink: (hazard: LinkedHazard) => void;
  onClose: () => void;
}

/** A fault that stays for a week should be one hazard, not seven. */
export function LinkHazardSheet({ point, known, ...props }: LinkHazardSheetProps): ReactNode {
  const { t } = useTranslation();
  const label = t('inspections:link.existing');
  const options = known.map(({ id, title, number }) => ({
    value: id,
    label: title,
    detail: number ?? t('inspections:link.thisRound'),
  }));
  return (
    <Sheet open testID="link-sheet" title={point} onClose={props.onClose}>
      <Button
        testID="report-new"
        variant="danger"
        icon={Camera}
        className="min-h-16"
        label={t('inspections:link.report')}
        onPress={props.onReport}
      />
      <Field label={label}>
        <Choices
          testID="link"
          label={label}
          options={options}
          value={props.chosen}
          onChange={(id) => known.filter((hazard) => hazard.id === id).forEach(props.onLink)}
        />
      </Field>
    </Sheet>
  );
}
