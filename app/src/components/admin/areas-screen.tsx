import { organisationApi } from '@safety/domain/organisations/api';
import type { Area } from '@safety/domain/organisations/directory';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DepartmentField } from '@/components/people/department-field';
import { useApiMutation } from '@/hooks/use-api';
import { useStructure } from '@/hooks/use-structure';
import { useZodForm } from '@/hooks/use-zod-form';

import { StructureList } from './structure-list';
import { type EditorProps, StructureSheet } from './structure-sheet';

function AreaEditor(editor: EditorProps<Area>): ReactNode {
  const { t } = useTranslation();
  const { name = '', departmentId = '' } = editor.item ?? {};
  const form = useZodForm(organisationApi.createArea.body, {
    defaultValues: { name, departmentId },
  });
  const create = useApiMutation(organisationApi.createArea).mutateAsync;
  const update = useApiMutation(organisationApi.updateArea).mutateAsync;
  return (
    <StructureSheet kind="areas" {...editor} {...{ form, create, update }}>
      <DepartmentField
        control={form.control}
        name="departmentId"
        label={t('admin:people.department')}
        hint={t('admin:areas.departmentHint')}
      />
    </StructureSheet>
  );
}

export function AreasScreen(): ReactNode {
  const { t } = useTranslation();
  const departmentNames = new Map(
    useStructure().data?.departments.map(({ id, name }) => [id, name]),
  );
  return (
    <StructureList
      kind="areas"
      icon={MapPin}
      itemsOf={({ areas }) => areas}
      detailOf={({ departmentId }) =>
        t('admin:areas.in', { name: departmentNames.get(departmentId) })
      }
      Editor={AreaEditor}
    />
  );
}
