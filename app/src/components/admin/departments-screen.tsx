import type { DepartmentView } from '@safety/domain/organisations/api';
import { organisationApi } from '@safety/domain/organisations/api';
import { inTreeOrder, pathAbove, type Placed } from '@safety/domain/organisations/department-tree';
import Network from 'lucide-react-native/icons/network';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DepartmentField } from '@/components/people/department-field';
import { factLine } from '@/components/people/describe';
import { PersonField } from '@/components/people/person-field';
import { useApiMutation } from '@/hooks/use-api';
import { useEditForm } from '@/hooks/use-edit-form';

import { StructureList } from './structure-list';
import { type EditorProps, StructureSheet } from './structure-sheet';

function DepartmentEditor(editor: EditorProps<Placed<DepartmentView>>): ReactNode {
  const { t } = useTranslation();
  const { id, name = '', parentId = null, headUserId = null, version } = editor.item ?? {};
  const form = useEditForm(organisationApi.createDepartment.body, {
    banner: true,
    values: { name, parentId, headUserId },
    version,
  });
  const create = useApiMutation(organisationApi.createDepartment).mutateAsync;
  const update = useApiMutation(organisationApi.updateDepartment).mutateAsync;
  return (
    <StructureSheet kind="departments" {...editor} {...{ form, create, update }}>
      <DepartmentField
        control={form.control}
        name="parentId"
        outside={id}
        label={t('admin:departments.parent')}
        noneLabel={t('common:none')}
      />
      <PersonField
        control={form.control}
        name="headUserId"
        label={t('admin:departments.head')}
        hint={t('admin:departments.headHint')}
        noneLabel={t('admin:departments.nobody')}
      />
    </StructureSheet>
  );
}

export function DepartmentsScreen(): ReactNode {
  const { t } = useTranslation();
  const headOf = ({ headName: name }: Placed<DepartmentView>): string =>
    name ? t('admin:departments.headIs', { name }) : t('admin:departments.noHead');
  return (
    <StructureList
      kind="departments"
      icon={Network}
      itemsOf={({ departments }) => inTreeOrder(departments)}
      detailOf={(department) => factLine(pathAbove(department), headOf(department))}
      Editor={DepartmentEditor}
    />
  );
}
