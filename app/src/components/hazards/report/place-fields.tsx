import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReportedItem } from '@/components/equipment/hazard-item';
import { ScanButton } from '@/components/inspections/scan-button';
import { AreaField } from '@/components/people/area-field';
import { DepartmentField } from '@/components/people/department-field';
import { Card } from '@/components/ui/card';
import { SwitchField } from '@/components/ui/switch';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useMembership } from '@/hooks/use-membership';
import { type Places, useStructure } from '@/hooks/use-structure';
import { firstPosition, formatPosition } from '@/lib/evidence/capture';

import { OpenNearby } from './open-nearby';
import { QuickChoices } from './quick-choices';
import type { ReportForm } from './report-form';
import { useLikelyAreas } from './use-likely-areas';

const QUICK_AREAS = 4;

interface PlaceFieldsProps {
  form: ReportForm;
  /** Another organisation's, when the reporter is a visitor there. */
  places?: Places;
  hasDepartment?: boolean;
}

export function PlaceFields({ form, places, hasDepartment }: PlaceFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control, clearErrors, setValue } = form;
  const [areaId, area, media, equipmentId] = useWatch({
    control,
    name: ['areaId', 'area', 'media', 'equipmentId'],
  });
  const structure = useStructure().data;
  const { areas = [], departments = [] } = places ?? structure ?? {};
  const likely = useLikelyAreas(form, places);
  const ownDepartmentId = useMembership().departmentId;
  const hasAreas = areas.some(({ archived }) => !archived);
  // An area belongs to a department, and a place in words goes to the reporter's own.
  const needsDepartment =
    !hasDepartment &&
    !equipmentId &&
    (places || !ownDepartmentId) &&
    departments.some(({ archived }) => !archived);
  const position = firstPosition(media);

  const chooseArea = (id: string): void => setValue('areaId', id, { shouldDirty: true });

  const setItem = (id: string | null): void => setValue('equipmentId', id, { shouldDirty: true });

  /** The server puts the hazard in the item's area. */
  function chooseItem(id: string): void {
    setItem(id);
    setValue('areaId', null);
  }

  useEffect(() => {
    if (areaId || equipmentId) clearErrors(['area', 'departmentId']);
  }, [areaId, equipmentId, clearErrors]);

  return (
    <Card>
      {equipmentId ? <ReportedItem id={equipmentId} onRemove={() => setItem(null)} /> : null}
      {hasAreas && (areaId || !equipmentId) ? (
        <View className="flex-row items-end gap-1">
          <AreaField
            className="flex-1"
            control={control}
            name="areaId"
            places={places}
            label={t('hazards:field.area')}
            placeholder={t('common:choose')}
            noneLabel={t('hazards:report.notListed')}
          />
          {places ? null : <ScanButton compact onArea={chooseArea} onItem={chooseItem} />}
        </View>
      ) : null}
      <QuickChoices
        testID="quick-area"
        className="-my-2"
        options={likely
          .filter(({ id }) => id !== areaId && !equipmentId)
          .slice(0, QUICK_AREAS)
          .map(({ id, name }) => ({ value: id, label: name }))}
        onChoose={chooseArea}
      />
      {areaId && !places ? <OpenNearby key={areaId} areaId={areaId} /> : null}
      {areaId || equipmentId ? null : (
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
          places={places}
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
