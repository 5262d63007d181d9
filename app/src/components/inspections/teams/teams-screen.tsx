import { teamApi } from '@safety/domain/teams/api';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '@/components/common/add-button';
import { QueryList } from '@/components/common/query-list';
import { Screen } from '@/components/common/screen';
import { Pill } from '@/components/ui/pill';
import { useApi, useApiList } from '@/hooks/use-api';
import { useCan } from '@/hooks/use-membership';

import { TeamCard } from './team-card';

/** Only for those who plan team inspections, or can see one. */
export function TeamsPill(): ReactNode {
  const { t } = useTranslation();
  const plans = useCan('template.manage');
  const teams = useApi(teamApi.list, { query: { limit: 1 }, enabled: !plans }).data;
  return plans || teams?.items.length ? (
    <Pill
      testID="open-teams"
      icon={Users}
      label={t('proof:teams.title')}
      onPress={() => router.push('/tasks/teams')}
    />
  ) : null;
}

export function TeamsScreen(): ReactNode {
  const { t } = useTranslation();
  const list = useApiList(teamApi.list);
  const create = useCan('template.manage')
    ? { label: t('proof:teams.create'), onPress: () => router.push('/tasks/teams/new') }
    : undefined;
  return (
    <Screen
      testID="teams-screen"
      title={t('proof:teams.title')}
      scroll={false}
      actions={create ? <AddButton {...create} /> : null}
    >
      <QueryList
        query={list}
        keyOf={({ id }) => id}
        renderItem={(team) => (
          <TeamCard team={team} onPress={() => router.push(`/tasks/teams/${team.id}`)} />
        )}
        empty={{
          icon: Users,
          title: t('proof:teams.empty'),
          message: t('proof:teams.emptyHint'),
          action: create,
        }}
      />
    </Screen>
  );
}
