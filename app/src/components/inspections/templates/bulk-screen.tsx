import { checklistApi } from '@safety/domain/checklists/api';
import { id } from '@safety/domain/common/fields';
import { equipmentType } from '@safety/domain/equipment/api';
import { bulkTemplateApi, MAX_PAIRS, pairsOf } from '@safety/domain/inspections/bulk';
import { proofs } from '@safety/domain/inspections/proof';
import { SCHEDULE_DEFAULTS, scheduleFields } from '@safety/domain/inspections/schedule-fields';
import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EditorScreen } from '@/components/common/editor-screen';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { MultiPickerField } from '@/components/ui/multi-picker-field';
import { SwitchField } from '@/components/ui/switch';
import { useApiList, useApiMutation } from '@/hooks/use-api';
import { useStructure } from '@/hooks/use-structure';
import { useZodForm } from '@/hooks/use-zod-form';

import { AssignmentFields } from './assignment-fields';
import { EquipmentField } from './equipment-field';
import { scheduleOf } from './form-props';
import { ProofFields } from './proof-fields';
import { ScheduleFields, USUAL_REMINDER } from './schedule-fields';

const bulkForm = scheduleFields.extend({
  checklistIds: z.array(id).min(1),
  areaIds: z.array(id).min(1),
  byName: z.boolean(),
  equipmentType: equipmentType.nullish(),
  requires: proofs.optional(),
});

const BLANK: z.input<typeof bulkForm> = {
  ...SCHEDULE_DEFAULTS,
  recurrence: 'monthly',
  remindMinutes: USUAL_REMINDER.monthly,
  checklistIds: [],
  areaIds: [],
  byName: false,
};

export function BulkTemplatesScreen(): ReactNode {
  const { t } = useTranslation();
  const structure = useStructure();
  const library = useApiList(checklistApi.list, { query: { limit: 200 } });
  const create = useApiMutation(bulkTemplateApi.create);
  const form = useZodForm(bulkForm, { defaultValues: BLANK, refusedAs: { pairs: 'areaIds' } });
  const { control } = form;
  const [checklistIds, areaIds, byName] = useWatch({
    control,
    name: ['checklistIds', 'areaIds', 'byName'],
  });
  // "Select all" has to mean the whole library.
  useEffect(() => {
    if (!library.isError) library.loadMore();
  });

  const { departments = [], areas: allAreas = [] } = structure.data ?? {};
  const areas = allAreas.filter(({ archived }) => !archived);
  const checklists = library.items.filter((checklist) => checklistIds.includes(checklist.id));
  const pairs = pairsOf(
    checklists,
    areas.filter((area) => areaIds.includes(area.id)),
    byName,
  );
  const unpaired = checklists.filter(
    (each) => !pairs.some(({ checklistId }) => checklistId === each.id),
  );
  const separator = t('common:listSeparator');

  return (
    <EditorScreen
      title={t('inspections:bulk.title')}
      form={form}
      query={structure}
      save={({ checklistIds: _, areaIds: __, byName: ___, ...schedule }) =>
        create.mutateAsync({ body: { ...schedule, pairs } })
      }
      caveat={({ created, existing }) =>
        t(existing > 0 ? 'inspections:bulk.someExisted' : 'inspections:bulk.done', {
          created,
          existing,
        })
      }
    >
      <Card>
        <MultiPickerField
          control={control}
          name="checklistIds"
          label={t('inspections:bulk.checklists')}
          hint={
            library.isSuccess && library.items.length === 0
              ? t('inspections:bulk.noChecklists')
              : undefined
          }
          options={library.items.map((checklist) => ({
            value: checklist.id,
            label: checklist.title,
          }))}
        />
        <MultiPickerField
          control={control}
          name="areaIds"
          label={t('inspections:field.areaId')}
          options={areas.map((area) => ({
            value: area.id,
            label: area.name,
            detail: departments.find(
              (each) => each.id === area.departmentId && each.name !== area.name,
            )?.name,
          }))}
        />
        <SwitchField
          control={control}
          name="byName"
          label={t('inspections:bulk.byName')}
          hint={t('inspections:bulk.byNameHint')}
        />
        <EquipmentField control={control} name="equipmentType" />
        {checklists.length > 0 && areaIds.length > 0 ? (
          <Banner
            testID="bulk-count"
            tone={pairs.length > MAX_PAIRS ? 'error' : 'info'}
            message={t(
              pairs.length > MAX_PAIRS ? 'inspections:bulk.tooMany' : 'inspections:bulk.count',
              {
                number: pairs.length,
                most: MAX_PAIRS,
              },
            )}
          />
        ) : null}
        {areaIds.length > 0 && unpaired.length > 0 ? (
          <Banner
            tone="warning"
            message={t('inspections:bulk.unpaired', {
              titles: unpaired.map(({ title }) => title).join(separator),
            })}
          />
        ) : null}
      </Card>
      <Card>
        <AssignmentFields {...scheduleOf(form)} noPersonLabel={t('inspections:bulk.heads')} />
      </Card>
      <ScheduleFields {...scheduleOf(form)} />
      <ProofFields control={control} name="requires" />
    </EditorScreen>
  );
}
