import { peopleApi, type PersonFields } from '@safety/domain/organisations/people-api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormFooter } from '@/components/common/form-footer';
import { goBack, Screen } from '@/components/common/screen';
import { useLeaveGuard } from '@/components/common/use-leave-guard';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { useApiMutation } from '@/hooks/use-api';
import { useZodForm } from '@/hooks/use-zod-form';

import { IssuedCode } from './issued-code';
import { PersonCards } from './person-cards';

const BLANK: PersonFields = {
  name: '',
  phone: '',
  email: '',
  roles: ['worker'],
  departmentId: null,
  jobTypeIds: [],
};

export function NewPersonScreen(): ReactNode {
  const { t } = useTranslation();
  const invite = useApiMutation(peopleApi.invite);
  const form = useZodForm(peopleApi.invite.body, { defaultValues: BLANK });
  const invited = invite.data;
  useLeaveGuard(form.formState.isDirty && !invited);

  // People are usually added a department at a time.
  function addAnother(): void {
    form.reset({ ...BLANK, departmentId: invited?.departmentId });
    invite.reset();
  }

  const screen = { title: t('admin:people.add'), width: 'form' } as const;
  return invited ? (
    <Screen
      key="code"
      {...screen}
      footer={<Button testID="code-done" label={t('common:done')} onPress={goBack} />}
    >
      <Card title={t('admin:code.invite', { name: invited.name })}>
        <IssuedCode {...invited} />
      </Card>
      <Button
        testID="add-another"
        variant="ghost"
        label={t('admin:people.addAnother')}
        onPress={addAnother}
      />
    </Screen>
  ) : (
    <Screen
      {...screen}
      footer={
        <FormFooter
          submitLabel={t('admin:people.invite')}
          loading={invite.isPending}
          onSubmit={form.submit((body) => invite.mutateAsync({ body }))}
        />
      }
    >
      <PersonCards control={form.control} />
    </Screen>
  );
}
