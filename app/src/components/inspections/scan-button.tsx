import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ObstacleNotice } from '@/components/evidence/photos-field';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { cameraAccess } from '@/lib/evidence/camera';
import type { CameraObstacle } from '@/lib/evidence/camera-type';

import { Scanner } from './labels/scanner';

interface ScanButtonProps {
  /** Called only for an area of this organisation. */
  onArea: (areaId: string) => void;
  /** Called for any item's label, since a phone with no signal cannot tell whose it is. */
  onItem: (equipmentId: string) => void;
  /** For a header, or beside a field. */
  compact?: boolean;
}

export function ScanButton({ onArea, onItem, compact }: ScanButtonProps): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState<CameraObstacle | 'scanner' | null>(null);
  const close = (): void => setShown(null);
  const title = t('inspections:scan.title');
  return (
    <>
      <Button
        testID="scan"
        variant={compact ? 'ghost' : 'outline'}
        icon={ScanLine}
        label={compact ? t('inspections:scan.short') : title}
        aria-label={title}
        onPress={async () => setShown((await cameraAccess.request()) ?? 'scanner')}
      />
      {shown === 'scanner' ? (
        <Scanner
          onClose={close}
          onLabel={({ kind, id }) => {
            close();
            (kind === 'area' ? onArea : onItem)(id);
          }}
        />
      ) : null}
      {shown && shown !== 'scanner' ? (
        <Sheet open title={title} onClose={close}>
          <ObstacleNotice obstacle={shown} />
        </Sheet>
      ) : null}
    </>
  );
}
