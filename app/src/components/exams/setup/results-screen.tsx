import { examApi, type ExamResult } from '@safety/domain/exams/api';
import { type Standing, STANDING_NAMES, STANDINGS } from '@safety/domain/exams/marking';
import { describeShortfalls } from '@safety/domain/exams/refusals';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { messageOf } from '@/api/errors';
import { QueryList } from '@/components/common/query-list';
import { Screen } from '@/components/common/screen';
import { factLine } from '@/components/people/describe';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm';
import { Pill, PillRow } from '@/components/ui/pill';
import { Row, Section } from '@/components/ui/section';
import { toast } from '@/components/ui/toast';
import { useApi, useApiList, useApiMutation } from '@/hooks/use-api';
import { useLanguage } from '@/lib/i18n';

import { ArchiveRow } from '../archive-controls';
import { useExamWords } from '../describe';
import { OutcomeCard } from '../outcome-card';

interface ResultCardProps {
  result: ExamResult;
  /** Left out when the exam can no longer be sat. */
  onRetake?: (result: ExamResult) => void;
}

function ResultCard({ result, onRetake }: ResultCardProps): ReactNode {
  const { t } = useTranslation();
  const { name, departmentName, attempts, assigned, score, retakeAllowed } = result;
  const summary = factLine(
    departmentName,
    attempts > 1 ? t('exams:results.attempt', { number: attempts }) : null,
    assigned ? null : t('exams:results.unassigned'),
  );
  return (
    <OutcomeCard testID="exam-result" outcome={result} title={name} summary={summary}>
      {onRetake && assigned && score !== null && !retakeAllowed ? (
        <Button
          testID="allow-retake"
          variant="outline"
          label={t('exams:results.allow')}
          onPress={() => onRetake(result)}
        />
      ) : null}
    </OutcomeCard>
  );
}

export function ResultsScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { terms } = useExamWords();
  const [standing, setStanding] = useState<Standing>();
  const { data: exam, refetch } = useApi(examApi.get, { params: { id } });
  const list = useApiList(examApi.results, { params: { id }, query: { standing } });
  const retake = useApiMutation(examApi.allowRetake);

  async function allow({ userId, name }: ExamResult): Promise<void> {
    const [title, message] = [t('exams:results.ask', { name }), t('exams:results.latestCounts')];
    if (!(await confirm({ title, message, confirmLabel: t('exams:results.allow') }))) return;
    retake.mutate(
      { params: { id }, body: { userId } },
      { onError: (error) => toast.error(messageOf(error)) },
    );
  }

  function show(wanted?: Standing): void {
    setStanding(wanted);
    void refetch();
  }

  const header = exam ? (
    <>
      {exam.shortfalls.length > 0 && !exam.archived ? (
        <Banner
          tone="warning"
          message={describeShortfalls(exam.count, exam.shortfalls)[language]}
        />
      ) : null}
      <Section>
        <Row
          testID="edit-exam"
          icon={Pencil}
          label={t('exams:setup.edit')}
          detail={terms(exam)}
          onPress={() => router.push(`/exam-setup/${id}/edit`)}
        />
        <ArchiveRow
          endpoint={examApi.setArchived}
          thing={exam}
          message={t('exams:setup.archiving')}
        />
      </Section>
      <PillRow>
        <Pill label={t('common:all')} selected={!standing} onPress={() => show()} />
        {STANDINGS.map((each) => (
          <Pill
            key={each}
            testID={`standing-${each.replace('_', '-')}`}
            label={STANDING_NAMES[each][language]}
            count={exam.standings[each]}
            selected={each === standing}
            onPress={() => show(each)}
          />
        ))}
      </PillRow>
    </>
  ) : null;

  return (
    <Screen testID="results-screen" title={exam?.title ?? t('exams:setup.title')} scroll={false}>
      <QueryList
        query={list}
        header={header}
        keyOf={({ userId }) => userId}
        renderItem={(result) => (
          <ResultCard result={result} onRetake={exam?.archived ? undefined : allow} />
        )}
        empty={{
          icon: Users,
          title: t('exams:results.nobody'),
          message: standing ? undefined : t('exams:results.nobodyHint'),
        }}
      />
    </Screen>
  );
}
