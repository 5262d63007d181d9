import { type CrewView, shiftApi } from '@safety/domain/shifts/api';
import { crewFields } from '@safety/domain/shifts/roster';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/components/common/editor-screen';
import { showFailure } from '@/components/common/show-failure';
import { DepartmentField } from '@/components/people/department-field';
import { PersonField } from '@/components/people/person-field';
import { Card } from '@/components/ui/card';
import { confirm } from '@/components/ui/confirm';
import { DateField } from '@/components/ui/date-field';
import { Row, Section } from '@/components/ui/section';
import { TextField } from '@/components/ui/text-field';
import { toast } from '@/components/ui/toast';
import { useApiMutation } from '@/hooks/use-api';
import { useEditForm } from '@/hooks/use-edit-form';
import { useToday } from '@/hooks/use-today';

import { PatternField } from './pattern-field';
import { RotaTable } from './rota-table';
import { useRoster } from './use-roster';

function ArchiveRow({ crew: { id, name, archived, version } }: { crew: CrewView }): ReactNode {
  const { t } = useTranslation();
  const update = useApiMutation(shiftApi.updateCrew);
  const label = t(archived ? 'shifts:crew.restore' : 'shifts:crew.archive');

  async function shelve(): Promise<void> {
    const question = { title: t('shifts:crew.archiveTitle', { name }), confirmLabel: label };
    if (!archived && !(await confirm({ ...question, danger: true }))) return;
    update.mutate(
      { params: { id }, body: { archived: !archived, version } },
      { onSuccess: () => toast.success(t('common:saved')), onError: showFailure },
    );
  }

  return (
    <Section>
      <Row
        testID="archive-crew"
        icon={archived ? ArchiveRestore : Archive}
        danger={!archived}
        label={label}
        onPress={shelve}
      />
    </Section>
  );
}

/** Adds a crew if there is no id. */
export function CrewScreen({ id }: { id?: string }): ReactNode {
  const { t } = useTranslation();
  const query = useRoster();
  const create = useApiMutation(shiftApi.createCrew);
  const update = useApiMutation(shiftApi.updateCrew);
  const { shifts = [], crews = [] } = query.data ?? {};
  const crew = crews.find((each) => each.id === id);
  const blank = { name: '', departmentId: null, memberIds: [], leaderId: null, pattern: [] };
  const form = useEditForm(crewFields, {
    defaultValues: { ...blank, startDay: useToday() },
    values: crew,
    version: crew?.version,
    sets: ['memberIds'],
  });
  const { control } = form;
  const [memberIds, pattern, startDay] = useWatch({
    control,
    name: ['memberIds', 'pattern', 'startDay'],
  });
  return (
    <EditorScreen
      title={t(id ? 'shifts:crew.edit' : 'shifts:crew.add')}
      form={form}
      query={query}
      save={(body) =>
        id
          ? update.mutateAsync({ params: { id }, body: form.versioned(body) })
          : create.mutateAsync({ body })
      }
    >
      <Card>
        <TextField control={control} name="name" label={t('shifts:name')} />
        <DepartmentField
          control={control}
          name="departmentId"
          label={t('shifts:crew.covers')}
          hint={t('shifts:crew.coversHint')}
          noneLabel={t('shifts:crew.everywhere')}
        />
        <PersonField
          multiple
          control={control}
          name="memberIds"
          label={t('shifts:crew.members')}
          offer={({ assignable }) => assignable}
        />
        <PersonField
          optional
          control={control}
          name="leaderId"
          label={t('shifts:crew.leader')}
          hint={t('shifts:crew.leaderHint')}
          noneLabel={t('shifts:none')}
          offer={(person) => memberIds.includes(person.id)}
        />
      </Card>
      {shifts.length > 0 ? (
        <Card>
          <PatternField {...{ control, shifts }} />
          {pattern.length > 0 ? (
            <DateField control={control} name="startDay" label={t('shifts:crew.startDay')} />
          ) : null}
          {pattern.length > 0 && startDay ? (
            <RotaTable
              crewId="new"
              rota={{ shifts, swaps: [], crews: [{ id: 'new', pattern, startDay }] }}
            />
          ) : null}
        </Card>
      ) : null}
      {crew ? <ArchiveRow crew={crew} /> : null}
    </EditorScreen>
  );
}
