import { type AssignedExam, sittingApi } from '@safety/domain/exams/api';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { messageOf } from '@/api/errors';
import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { EmptyState } from '@/components/common/states';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm';
import { Row, Section } from '@/components/ui/section';
import { toast } from '@/components/ui/toast';
import { useApi, useApiMutation } from '@/hooks/use-api';
import { useCan } from '@/hooks/use-membership';
import { useOnline } from '@/hooks/use-online';

import { useExamWords } from './describe';
import { OutcomeCard } from './outcome-card';

function AssignedCard({ exam, online }: { exam: AssignedExam; online: boolean }): ReactNode {
  const { t } = useTranslation();
  const terms = useExamWords().terms(exam);
  const start = useApiMutation(sittingApi.start);
  const sitting = exam.standing === 'sitting';

  async function begin(): Promise<void> {
    const message = `${terms}\n${t('exams:mine.clockRuns')}`;
    if (!(await confirm({ title: exam.title, message, confirmLabel: t('exams:mine.go') }))) return;
    await start.mutateAsync({ params: { id: exam.id }, body: {} }).then(
      ({ id }) => router.push(`/attempts/${id}`),
      (error: unknown) => toast.error(messageOf(error)),
    );
  }

  return (
    <OutcomeCard testID="assigned-exam" outcome={exam} title={exam.title} summary={terms}>
      {exam.standing === 'not_sat' || exam.retakeAllowed ? (
        <Button
          testID="start-exam"
          label={t(exam.retakeAllowed ? 'exams:mine.retake' : 'exams:mine.start')}
          disabled={!online}
          loading={start.isPending}
          onPress={begin}
        />
      ) : null}
      {exam.attemptId ? (
        <Button
          testID="open-attempt"
          variant={sitting ? 'solid' : 'outline'}
          label={t(sitting ? 'exams:mine.resume' : 'exams:mine.review')}
          onPress={() => router.push(`/attempts/${exam.attemptId}`)}
        />
      ) : null}
    </OutcomeCard>
  );
}

export function ExamsScreen(): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const query = useApi(sittingApi.assigned);
  const setsExams = useCan('exam.manage');
  const writesQuestions = useCan('question.manage');
  return (
    <Screen testID="exams-screen" title={t('exams:mine.title')} onRefresh={query.refetch}>
      {online ? null : (
        <Banner testID="exams-offline" tone="warning" icon={WifiOff} message={t('exams:offline')} />
      )}
      {writesQuestions ? (
        <Section>
          <Row
            testID="open-questions"
            icon={BookOpen}
            label={t('exams:bank.title')}
            onPress={() => router.push('/questions')}
          />
          {setsExams ? (
            <Row
              testID="open-exam-setup"
              icon={GraduationCap}
              label={t('exams:setup.title')}
              onPress={() => router.push('/exam-setup')}
            />
          ) : null}
        </Section>
      ) : null}
      <QueryView query={query}>
        {({ items }) =>
          items.length > 0 ? (
            items.map((exam) => <AssignedCard key={exam.id} {...{ exam, online }} />)
          ) : (
            <EmptyState
              icon={GraduationCap}
              title={t('exams:mine.empty')}
              message={t('exams:mine.emptyHint')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
