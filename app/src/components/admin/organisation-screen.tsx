import { organisationApi } from '@safety/domain/organisations/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/components/common/editor-screen';
import { Card } from '@/components/ui/card';
import { TextField } from '@/components/ui/text-field';
import { useApiMutation } from '@/hooks/use-api';
import { useEditForm } from '@/hooks/use-edit-form';
import { useStructure } from '@/hooks/use-structure';

export function OrganisationScreen(): ReactNode {
  const { t } = useTranslation();
  const structure = useStructure();
  const { name = '', timeZone = '', version } = structure.data ?? {};
  const form = useEditForm(organisationApi.update.body, { values: { name, timeZone }, version });
  const update = useApiMutation(organisationApi.update);
  return (
    <EditorScreen
      title={t('admin:organisation.title')}
      form={form}
      query={structure}
      save={(body) => update.mutateAsync({ body: form.versioned(body) })}
    >
      <Card>
        <TextField control={form.control} name="name" label={t('accounts:setup.name')} />
        <TextField
          control={form.control}
          name="timeZone"
          autoCapitalize="none"
          autoCorrect={false}
          label={t('admin:organisation.timeZone')}
          hint={t('admin:organisation.timeZoneHint')}
        />
      </Card>
    </EditorScreen>
  );
}
