import { organisationApi } from '@safety/domain/organisations/api';
import type { Named } from '@safety/domain/organisations/directory';
import HardHat from 'lucide-react-native/icons/hard-hat';
import type { ReactNode } from 'react';

import { useApiMutation } from '@/hooks/use-api';
import { useZodForm } from '@/hooks/use-zod-form';

import { StructureList } from './structure-list';
import { type EditorProps, StructureSheet } from './structure-sheet';

function JobTypeEditor(editor: EditorProps<Named>): ReactNode {
  const form = useZodForm(organisationApi.createJobType.body, {
    defaultValues: { name: editor.item?.name ?? '' },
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
