import { type JobTypeView, organisationApi } from '@safety/domain/organisations/api';
import HardHat from 'lucide-react-native/icons/hard-hat';
import type { ReactNode } from 'react';

import { useApiMutation } from '@/hooks/use-api';
import { useEditForm } from '@/hooks/use-edit-form';

import { StructureList } from './structure-list';
import { type EditorProps, StructureSheet } from './structure-sheet';

function JobTypeEditor(editor: EditorProps<JobTypeView>): ReactNode {
  const form = useEditForm(organisationApi.createJobType.body, {
    banner: true,
    values: { name: editor.item?.name ?? '' },
    version: editor.item?.version,
  });
  const create = useApiMutation(organisationApi.createJobType).mutateAsync;
  const update = useApiMutation(organisationApi.updateJobType).mutateAsync;
  return <StructureSheet kind="jobTypes" {...editor} {...{ form, create, update }} />;
}

export function JobTypesScreen(): ReactNode {
  return (
    <StructureList
      kind="jobTypes"
      icon={HardHat}
      itemsOf={({ jobTypes }) => jobTypes}
      Editor={JobTypeEditor}
    />
  );
}
