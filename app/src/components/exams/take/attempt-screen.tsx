import { SECOND } from '@safety/domain/common/time';
import { type ExamAttempt, sittingApi } from '@safety/domain/exams/api';
import { useQueryClient } from '@tanstack/react-query';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView, shownData } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { EmptyState } from '@/components/common/states';
import { useApi } from '@/hooks/use-api';

import { MarkedPaper } from './marked-paper';
import { Paper } from './paper';
import { useTimeIsUp } from './timer';

/** The server submits the paper itself, so this only asks for the score until it comes. */
function TimeIsUp({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  useEffect(() => {
    const ask = (): void => void queryClient.invalidateQueries({}, { cancelRefetch: false });
    const timer = setInterval(ask, 3 * SECOND);
    ask();
    return () => clearInterval(timer);
  }, [queryClient]);
  return (
    <Screen title={title} width="form">
      <EmptyState
        testID="time-is-up"
        icon={TimerOff}
        title={t('exams:take.timeUp')}
        message={t('exams:take.timeUpHint')}
      />
    </Screen>
  );
}

function UnderWay({ attempt }: { attempt: ExamAttempt }): ReactNode {
  return useTimeIsUp(attempt) ? <TimeIsUp title={attempt.title} /> : <Paper attempt={attempt} />;
}

export function AttemptScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useApi(sittingApi.get, { params: { id } });
  const attempt = shownData(query);
  if (attempt?.submittedAt === null) return <UnderWay attempt={attempt} />;
  return (
    <Screen title={attempt?.title ?? t('exams:mine.title')} width="form">
      <QueryView query={query}>{(marked) => <MarkedPaper attempt={marked} />}</QueryView>
    </Screen>
  );
}
