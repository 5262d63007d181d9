import { AGENCY_ROLES, rolesOfferedBy } from '@safety/domain/accounts/roles';
import type { PersonFields } from '@safety/domain/organisations/people-api';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DepartmentField } from '@/components/people/department-field';
import { Card } from '@/components/ui/card';
import { ChoiceField } from '@/components/ui/choices';
import { MultiPickerField } from '@/components/ui/multi-picker-field';
import { TextField } from '@/components/ui/text-field';
import { useMembership } from '@/hooks/use-membership';
import { useStructure } from '@/hooks/use-structure';

import { useRoleOptions } from './use-role-options';

interface PersonCardsProps {
  control: Control<PersonFields>;
  fromAgency?: boolean;
}

export function PersonCards({ control, fromAgency }: PersonCardsProps): ReactNode {
  const { t } = useTranslation();
  const { orgType } = useMembership();
  const roles = useRoleOptions(fromAgency ? AGENCY_ROLES : rolesOfferedBy(orgType));
  const held = useWatch({ control, name: 'jobTypeIds' });
  const jobTypes = (useStructure().data?.jobTypes ?? [])
    .filter(({ id, archived }) => !archived || held?.includes(id))
    .map(({ id, name }) => ({ value: id, label: name }));

  return (
    <>
      <Card>
        <TextField
          control={control}
          name="name"
          autoComplete="off"
          label={t('admin:people.name')}
        />
        <TextField
          control={control}
          name="phone"
          kind="phone"
          autoComplete="off"
          label={t('admin:people.phone')}
          hint={t('admin:people.phoneHint')}
        />
        <TextField
          optional
          control={control}
          name="email"
          kind="email"
          autoComplete="off"
          label={t('admin:people.email')}
        />
      </Card>
      <Card>
        <DepartmentField
          control={control}
          name="departmentId"
          label={t('admin:people.department')}
          noneLabel={t('common:none')}
        />
        {jobTypes.length > 0 ? (
          <MultiPickerField
            optional
            control={control}
            name="jobTypeIds"
            label={t('admin:people.jobTypes')}
            options={jobTypes}
          />
        ) : null}
        <ChoiceField
          multiple
          control={control}
          name="roles"
          label={t('admin:people.roles')}
          options={roles}
        />
      </Card>
    </>
  );
}
