import type { Evidence } from '@safety/domain/evidence/api';
import type { HazardDetail } from '@safety/domain/hazards/views';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';

interface MissingFilesProps {
  hazard: HazardDetail;
  /** The attempt whose files these are. Without one, they are the report's. */
  attempt?: { id: string; media: Evidence[] };
}

/** Says how many of the promised files have not arrived. */
export function MissingFiles({ hazard, attempt }: MissingFilesProps): ReactNode {
  const { t } = useTranslation();
  const missing = hazard.missingFiles.filter((file) => file.attemptId === (attempt?.id ?? null));
  if (!missing[0]) return null;
  const { kind, overdue } = missing[0];
  const total = missing.length + (attempt ?? hazard).media.length;
  const what = kind === 'video' ? 'video' : 'photos';
  const side = attempt ? 'after' : 'before';
  return (
    <Banner
      testID={`missing-${side}`}
      tone={overdue ? 'warning' : 'info'}
      icon={overdue ? ImageOff : CloudUpload}
      title={hazard.rectifications.length > 0 ? t(`hazards:attempt.${side}`) : undefined}
      message={t(`evidence:missing.${overdue ? 'never' : 'coming'}.${what}`, {
        missing: missing.length,
        count: total,
      })}
    />
  );
}
