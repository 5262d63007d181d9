import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhotosField } from '@/components/evidence/photos-field';
import { Card } from '@/components/ui/card';

import { WorkFields } from '../work-fields';
import type { ReportForm } from './report-form';

/** Optional: an "after" photo makes the report a fix on the spot. */
export function FixFields({ form: { control } }: { form: ReportForm }): ReactNode {
  const { t } = useTranslation();
  const [level, media, after] = useWatch({ control, name: ['level', 'media', 'after'] });
  const isFixed = after.length > 0;
  // Photos that were taken stay in sight, so that they can be removed.
  if (level !== 'general' && !isFixed) return null;
  return (
    <Card>
      <PhotosField
        compact
        control={control}
        name="after"
        idPrefix="after-"
        label={t('hazards:onTheSpot.label')}
        hint={t('hazards:onTheSpot.hint')}
        takeLabel={t('hazards:onTheSpot.take')}
        guides={media}
      />
      {isFixed ? <WorkFields control={control} /> : null}
    </Card>
  );
}
