import type { AnswerOf } from '@safety/domain/common/endpoint';
import { placementApi } from '@safety/domain/grid/cells-api';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormFooter } from '@/components/common/form-footer';
import { QueryView } from '@/components/common/query-view';
import { goBack, Screen } from '@/components/common/screen';
import { useLeaveGuard } from '@/components/common/use-leave-guard';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { PickerField } from '@/components/ui/picker';
import { TextField } from '@/components/ui/text-field';
import { toast } from '@/components/ui/toast';
import { useApi, useApiMutation } from '@/hooks/use-api';
import { useEditForm } from '@/hooks/use-edit-form';

type Placement = AnswerOf<typeof placementApi.get>;

const fields = placementApi.place.body.omit({ version: true });
const position = fields.omit({ cellId: true });
// An empty number field holds null, which the route's own rules then refuse.
const placementForm = z.custom<Pick<Placement, 'lat' | 'lng' | 'cellId'>>().pipe(fields);

function labelOf({ name, governmentName }: Placement['cells'][number]): string {
  return `${name} · ${governmentName}`;
}

interface SuggestionsProps {
  at: z.output<typeof position>;
  chosenId: string | null;
  onChoose: (cellId: string) => void;
}

function Suggestions({ at, chosenId, onChoose }: SuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const cells = useApi(placementApi.suggest, { query: at }).data?.items;
  if (cells?.length === 0) return <Banner tone="warning" message={t('grid:placement.outside')} />;
  return cells?.map((cell) => (
    <Banner
      key={cell.id}
      testID="suggestion"
      tone={cell.id === chosenId ? 'success' : 'info'}
      message={t('grid:placement.inside', { name: labelOf(cell) })}
      action={
        cell.id === chosenId
          ? undefined
          : {
              label: t('common:choose'),
              testID: 'use-suggestion',
              onPress: () => onChoose(cell.id),
            }
      }
    />
  ));
}

function PlacementForm({ orgId, placement }: { orgId: string; placement: Placement }): ReactNode {
  const { t } = useTranslation();
  const { name, cells, version, ...values } = placement;
  const form = useEditForm(placementForm, { values, version });
  const { control, setValue, formState } = form;
  const [lat, lng, cellId] = useWatch({ control, name: ['lat', 'lng', 'cellId'] });
  const at = position.safeParse({ lat, lng }).data;
  const saved = useLeaveGuard(formState.isDirty);
  const { mutateAsync } = useApiMutation(placementApi.place);
  const save = form.submit(async (body) => {
    await mutateAsync({ params: { orgId }, body: form.versioned(body) });
    toast.success(t('common:saved'));
    saved();
    goBack();
  });
  return (
    <Screen
      testID="placement-screen"
      width="form"
      title={t('grid:placement.title')}
      footer={
        <FormFooter
          notice={form.formState.errors.root?.message}
          loading={formState.isSubmitting}
          onSubmit={save}
        />
      }
    >
      <Card title={name}>
        {/* The decimal keypad has no minus sign. */}
        {(['lng', 'lat'] as const).map((axis) => (
          <TextField
            key={axis}
            kind="decimal"
            inputMode="text"
            control={control}
            name={axis}
            label={t(`grid:placement.${axis}`)}
            hint={axis === 'lat' ? t('grid:placement.datum') : undefined}
          />
        ))}
        {at ? (
          <Suggestions
            at={at}
            chosenId={cellId}
            onChoose={(id) => setValue('cellId', id, { shouldDirty: true })}
          />
        ) : null}
        <PickerField
          control={control}
          name="cellId"
          label={t('grid:placement.cell')}
          hint={t('grid:placement.effect')}
          noneLabel={t('common:none')}
          options={cells.map((cell) => ({ value: cell.id, label: labelOf(cell) }))}
        />
      </Card>
    </Screen>
  );
}

export function PlacementScreen({ orgId }: { orgId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useApi(placementApi.get, { params: { orgId }, staleTime: 0 });
  // The form starts from what is stored now, never from an older copy in the cache.
  const placement = query.isFetchedAfterMount ? query.data : undefined;
  return placement ? (
    <PlacementForm orgId={orgId} placement={placement} />
  ) : (
    <Screen title={t('grid:placement.title')}>
      <QueryView query={{ ...query, data: undefined }}>{() => null}</QueryView>
    </Screen>
  );
}
