import { routingApi } from '@safety/domain/alerts/routing-api';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/common/form-sheet';
import { AreaField } from '@/components/people/area-field';
import { PersonField } from '@/components/people/person-field';
import { Row, Section } from '@/components/ui/section';
import { useApi, useApiMutation } from '@/hooks/use-api';
import { useZodForm } from '@/hooks/use-zod-form';

interface Ownership {
  areaId: string;
  userId: string | null;
}

function OwnerSheet({ onClose, ...defaultValues }: Ownership & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(routingApi.setOwner.body, { defaultValues });
  const set = useApiMutation(routingApi.setOwner);
  return (
    <FormSheet
      testID="owner-sheet"
      title={t('inbox:owners.set')}
      done={t('common:saved')}
      form={form}
      save={(body) => set.mutateAsync({ body })}
      onClose={onClose}
    >
      <AreaField control={form.control} name="areaId" label={t('inbox:owners.area')} />
      <PersonField
        control={form.control}
        name="userId"
        label={t('inbox:owners.person')}
        noneLabel={t('common:none')}
      />
    </FormSheet>
  );
}

export function AreaOwners(): ReactNode {
  const { t } = useTranslation();
  const owners = useApi(routingApi.owners).data?.items ?? [];
  const [editing, setEditing] = useState<Ownership | null>(null);
  return (
    <>
      <Section title={t('inbox:owners.title')} note={t('inbox:owners.note')}>
        {owners.map(({ areaId, areaName, userId, name }) => (
          <Row
            key={areaId}
            label={areaName}
            value={name}
            onPress={() => setEditing({ areaId, userId })}
          />
        ))}
        <Row
          testID="add-owner"
          icon={Plus}
          label={t('inbox:owners.set')}
          onPress={() => setEditing({ areaId: '', userId: null })}
        />
      </Section>
      {editing ? <OwnerSheet {...editing} onClose={() => setEditing(null)} /> : null}
    </>
  );
}
