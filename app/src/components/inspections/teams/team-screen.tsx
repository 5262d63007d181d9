import { LEVEL_NAMES, STATE_NAMES } from '@safety/domain/hazards/model';
import { isOutstanding } from '@safety/domain/inspections/model';
import type { Task } from '@safety/domain/inspections/views';
import { teamApi, type TeamInspection } from '@safety/domain/teams/api';
import { partName } from '@safety/domain/teams/model';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HistoryLink } from '@/components/audit/history-link';
import { QueryView, shownData } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { PaperRow } from '@/components/paper/paper-row';
import { factLine } from '@/components/people/describe';
import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Row, Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import { useFormat } from '@/hooks/use-format';
import { useMarkOpened } from '@/hooks/use-mark-opened';
import { useCan, useMe } from '@/hooks/use-membership';
import { useLanguage } from '@/lib/i18n';

import { SignedBy } from '../proof/signed-by';
import { TaskBadge } from '../task-badge';
import { TeamCard } from './team-card';
import { CancelTeam, SignTeamButton } from './team-moves';

function Parts({ team }: { team: TeamInspection }): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const seesAll = useCan('scope.all');
  // A colleague's part opens once there is a record to read.
  const opens = (round: Task): boolean =>
    seesAll || round.assigneeId === me.id || !isOutstanding(round);
  return (
    <Section testID="team-parts" title={t('proof:teams.parts')}>
      {team.rounds.map((round) => (
        <Row
          key={round.id}
          testID="team-part"
          label={round.area}
          detail={factLine(partName(team, round), round.run?.byName ?? round.assigneeName)}
          trailing={
            <View className="max-w-32">
              <TaskBadge task={round} />
            </View>
          }
          onPress={opens(round) ? () => router.push(`/tasks/${round.id}`) : undefined}
        />
      ))}
    </Section>
  );
}

function Findings({ team }: { team: TeamInspection }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const unchecked = team.rounds.flatMap(({ area, results }) =>
    results.filter(({ result }) => result === 'unchecked').map((each) => ({ ...each, area })),
  );
  return (
    <>
      <Section testID="team-findings" title={t('proof:teams.findings')}>
        {team.findings.length === 0 ? <Row label={t('proof:teams.noFindings')} /> : null}
        {team.findings.map(({ id, number, title, area, level, state, canOpen }) => (
          <Row
            key={id}
            label={title}
            detail={factLine(number, area, STATE_NAMES[state][language])}
            trailing={
              <Badge
                tone={level === 'major' ? 'error' : 'warning'}
                label={LEVEL_NAMES[level][language]}
              />
            }
            onPress={canOpen ? () => router.push(`/hazards/${id}`) : undefined}
          />
        ))}
      </Section>
      {unchecked.length > 0 ? (
        <Section title={t('proof:teams.unchecked')}>
          {unchecked.map(({ point, area, reason }, at) => (
            <Row key={at} label={point} detail={factLine(area, reason)} />
          ))}
        </Section>
      ) : null}
    </>
  );
}

function Signatures({ team }: { team: TeamInspection }): ReactNode {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  return (
    <Section testID="signatures" title={t('proof:signatures')}>
      {team.members.map(({ id, name, signature, signedAt, hasLeft }) => (
        <SignedBy
          key={id}
          {...{ name, signature }}
          detail={factLine(
            id === team.leaderId ? t('proof:teams.leader') : null,
            signedAt
              ? dateTime(signedAt)
              : t(hasLeft ? 'proof:teams.hasLeft' : 'proof:teams.unsigned'),
          )}
        />
      ))}
    </Section>
  );
}

function Report({ team }: { team: TeamInspection }): ReactNode {
  const { t } = useTranslation();
  const prints = useCan('records.read');
  return (
    <>
      <TeamCard team={team} />
      {team.cancelReason ? (
        <Banner title={t('proof:teams.cancelReason')} message={team.cancelReason} />
      ) : null}
      {team.conclusion ? (
        <Card title={t('proof:teams.conclusion')}>
          <Text>{team.conclusion}</Text>
        </Card>
      ) : null}
      <Parts team={team} />
      <Findings team={team} />
      {team.cancelReason ? null : <Signatures team={team} />}
      {prints ? (
        <Section title={t('paper:papers')}>
          <PaperRow request={{ kind: 'team', teamId: team.id }} about={t('proof:papers.team')} />
        </Section>
      ) : null}
      <HistoryLink entityId={team.id} />
      {team.moves.includes('cancel') ? <CancelTeam id={team.id} /> : null}
    </>
  );
}

export function TeamScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useApi(teamApi.get, { params: { id } });
  useMarkOpened(id);
  const team = shownData(query);
  return (
    <Screen
      testID="team-screen"
      title={t('proof:teams.one')}
      width="form"
      onRefresh={query.refetch}
      footer={team?.moves.some((move) => move !== 'cancel') ? <SignTeamButton team={team} /> : null}
    >
      <QueryView query={query}>{(loaded) => <Report team={loaded} />}</QueryView>
    </Screen>
  );
}
