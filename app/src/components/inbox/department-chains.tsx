import type { Chain } from '@safety/domain/alerts/chain-api';
import { inTreeOrder, pathAbove } from '@safety/domain/organisations/department-tree';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Picker } from '@/components/ui/picker';
import { Row, Section } from '@/components/ui/section';
import { useStructure } from '@/hooks/use-structure';

function open(departmentId: string | null): void {
  if (departmentId) router.push({ pathname: '/admin/chain', params: { departmentId } });
}

export function DepartmentChains({ own }: { own: Chain['departments'] }): ReactNode {
  const { t } = useTranslation();
  const departments = useStructure().data?.departments.filter(({ archived }) => !archived) ?? [];
  if (departments.length < 2 && own.length === 0) return null;
  const options = inTreeOrder(departments)
    .filter(({ id }) => !own.some((department) => department.id === id))
    .map((one) => ({ value: one.id, label: one.name, detail: pathAbove(one) }));
  const label = t('inbox:chain.departments.add');
  return (
    <>
      {own.length > 0 ? (
        <Section title={t('inbox:chain.departments.title')}>
          {own.map(({ id, name }) => (
            <Row key={id} label={name} onPress={() => open(id)} />
          ))}
        </Section>
      ) : null}
      <Picker
        testID="department-chain"
        label={label}
        placeholder={label}
        options={options}
        value={null}
        onChange={open}
      />
    </>
  );
}
