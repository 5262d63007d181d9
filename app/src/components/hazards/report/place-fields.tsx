import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AreaField } from '@/components/people/area-field';
import { DepartmentField } from '@/components/people/department-field';
import { Card } from '@/components/ui/card';
import { SwitchField } from '@/components/ui/switch';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useMembership } from '@/hooks/use-membership';
import { useStructure } from '@/hooks/use-structure';
import { firstPosition, formatPosition } from '@/lib/evidence/capture';

import type { ReportForm } from './report-form';

export function PlaceFields({ form }: { form: ReportForm }): ReactNode {
  const { t } = useTranslation();
  const { control, clearErrors } = form;
  const [areaId, area, media] = useWatch({ control, name: ['areaId', 'area', 'media'] });
  const { areas = [], departments = [] } = useStructure().data ?? {};
  const hasAreas = areas.some(({ archived }) => !archived);
  // An area belongs to a department, and a place in words goes to the reporter's own.
  const needsDepartment =
    !useMembership().departmentId && departments.some(({ archived }) => !archived);
  const position = firstPosition(media);

  useEffect(() => {
    if (areaId) clearErrors(['area', 'departmentId']);
  }, [areaId, clearErrors]);

  return (
    <Card>
      {hasAreas ? (
        <AreaField
          control={control}
          name="areaId"
          label={t('hazards:field.area')}
          placeholder={t('common:choose')}
          noneLabel={t('hazards:report.notListed')}
        />
      ) : null}
      {areaId ? null : (
        <TextField
          control={control}
          name="area"
          label={t(hasAreas ? 'hazards:report.placeInstead' : 'hazards:field.place')}
          placeholder={t('hazards:report.placeExample')}
        />
      )}
      {!areaId && area && needsDepartment ? (
        <DepartmentField
          control={control}
          name="departmentId"
          label={t('hazards:field.department')}
        />
      ) : null}
      {position ? (
        <SwitchField
          control={control}
          name="attachGps"
          label={t('hazards:report.attachGps')}
          hint={formatPosition(position)}
        />
      ) : null}
      {!position && media.length > 0 ? (
        <Text testID="no-gps" variant="secondary" className="text-muted">
          {t('hazards:report.noGps')}
        </Text>
      ) : null}
    </Card>
  );
}
