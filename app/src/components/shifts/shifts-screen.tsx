import { MINUTE } from '@safety/domain/common/time';
import { type CrewView, type RosterView, shiftApi, type SwapView } from '@safety/domain/shifts/api';
import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Clock from 'lucide-react-native/icons/clock';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '@/components/common/add-button';
import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { showFailure } from '@/components/common/show-failure';
import { factLine } from '@/components/people/describe';
import { Banner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { confirm } from '@/components/ui/confirm';
import { Row, Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useApi, useApiMutation } from '@/hooks/use-api';

import { RotaTable } from './rota-table';
import { SwapSheet } from './swap-sheet';
import { useRoster } from './use-roster';

function OnDutyNow(): ReactNode {
  const { t } = useTranslation();
  const people = useApi(shiftApi.onDuty, { refetchInterval: MINUTE }).data?.items;
  if (!people) return null;
  return (
    <Card testID="on-duty" className="gap-1">
      <Text variant="label" className="text-muted">
        {t('shifts:onDuty', { number: people.length })}
      </Text>
      <Text numberOfLines={4}>
        {people.map(({ name }) => name).join(t('common:listSeparator')) || t('shifts:none')}
      </Text>
    </Card>
  );
}

function CrewCard({ roster, crew }: { roster: RosterView; crew: CrewView }): ReactNode {
  const { t } = useTranslation();
  const { id, name, departmentName, memberIds, pattern } = crew;
  const facts = factLine(
    departmentName ?? t('shifts:crew.everywhere'),
    t('shifts:crew.size', { number: memberIds.length }),
    pattern.length > 0 ? null : t('shifts:crew.noRota'),
  );
  return (
    <Card testID="crew" className="gap-2" onPress={() => router.push(`/shifts/crews/${id}`)}>
      <Text variant="strong">{name}</Text>
      <Text variant="secondary">{facts}</Text>
      {pattern.length > 0 ? <RotaTable rota={roster} crewId={id} /> : null}
    </Card>
  );
}

function Swaps({ swaps }: { swaps: SwapView[] }): ReactNode {
  const { t } = useTranslation();
  const [adding, setAdding] = useState(false);
  const cancel = useApiMutation(shiftApi.cancelSwap);
  const label = t('shifts:swap.cancel');
  const sidesOf = ({ firstName, secondName }: SwapView): string => `${firstName} ⇄ ${secondName}`;

  async function askAndCancel(swap: SwapView): Promise<void> {
    const question = { title: sidesOf(swap), message: swap.day, confirmLabel: label, danger: true };
    if (await confirm(question))
      cancel.mutate({ params: { id: swap.id } }, { onError: showFailure });
  }

  return (
    <>
      <Section title={t('shifts:swap.title')}>
        {swaps.map((swap) => (
          <Row
            key={swap.id}
            testID="swap"
            label={sidesOf(swap)}
            detail={swap.day}
            trailing={
              <IconButton
                icon={Trash}
                color="muted"
                label={label}
                onPress={() => askAndCancel(swap)}
              />
            }
          />
        ))}
        <Row
          testID="add-swap"
          icon={ArrowLeftRight}
          label={t('shifts:swap.add')}
          onPress={() => setAdding(true)}
        />
      </Section>
      {adding ? <SwapSheet onClose={() => setAdding(false)} /> : null}
    </>
  );
}

function Roster({ roster }: { roster: RosterView }): ReactNode {
  const { t } = useTranslation();
  const { shifts, crews, swaps } = roster;
  const inUse = crews.filter(({ archived }) => !archived);
  const hasRota = inUse.some(({ pattern }) => pattern.length > 0);
  const archived = crews.filter((crew) => crew.archived);
  return (
    <>
      {inUse.length === 0 ? <Banner message={t('shifts:start')} /> : null}
      {hasRota ? <OnDutyNow /> : null}
      <Section>
        <Row
          testID="edit-shifts"
          icon={Clock}
          label={t('shifts:times.title')}
          detail={
            shifts.map(({ name, from, to }) => `${name} ${from}–${to}`).join('\n') ||
            t('shifts:times.none')
          }
          onPress={() => router.push('/shifts/times')}
        />
      </Section>
      {inUse.map((crew) => (
        <CrewCard key={crew.id} {...{ roster, crew }} />
      ))}
      {hasRota ? <Swaps swaps={swaps} /> : null}
      {archived.length > 0 ? (
        <Section title={t('shifts:crew.archived')}>
          {archived.map(({ id, name }) => (
            <Row key={id} label={name} onPress={() => router.push(`/shifts/crews/${id}`)} />
          ))}
        </Section>
      ) : null}
    </>
  );
}

export function ShiftsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useRoster();
  return (
    <Screen
      testID="shifts-screen"
      title={t('shifts:title')}
      width="form"
      onRefresh={query.refetch}
      actions={
        <AddButton label={t('shifts:crew.add')} onPress={() => router.push('/shifts/crews/new')} />
      }
    >
      <QueryView query={query}>{(roster) => <Roster roster={roster} />}</QueryView>
    </Screen>
  );
}
