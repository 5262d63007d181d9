import { type AreaView, organisationApi } from '@safety/domain/organisations/api';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DepartmentField } from '@/components/people/department-field';
import { useApiMutation } from '@/hooks/use-api';
import { useEditForm } from '@/hooks/use-edit-form';
import { useStructure } from '@/hooks/use-structure';

import { StructureList } from './structure-list';
import { type EditorProps, StructureSheet } from './structure-sheet';

function AreaEditor(editor: EditorProps<AreaView>): ReactNode {
  const { t } = useTranslation();
  const { name = '', departmentId = '', version } = editor.item ?? {};
  const form = useEditForm(organisationApi.createArea.body, {
    banner: true,
    values: { name, departmentId },
    version,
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
