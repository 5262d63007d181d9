import { type Exam, examApi } from '@safety/domain/exams/api';
import { router } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '@/components/common/add-button';
import { QueryList } from '@/components/common/query-list';
import { Screen } from '@/components/common/screen';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useApiList } from '@/hooks/use-api';

import { ArchiveTabs } from '../archive-controls';
import { useExamWords, useJobTypeNames } from '../describe';

function ExamCard({ exam }: { exam: Exam }): ReactNode {
  const { t } = useTranslation();
  const { terms } = useExamWords();
  const jobTypes = useJobTypeNames(exam.mode === 'jobType' ? exam.targetIds : []);
  const people = t('exams:setup.chosenPeople', { count: exam.targetIds.length });
  return (
    <Card
      testID="exam"
      stripe="neutral-solid"
      onPress={() => router.push(`/exam-setup/${exam.id}`)}
    >
      <Badge className="self-start" label={t(`exams:setup.modes.${exam.mode}`)} />
      <Text variant="strong" numberOfLines={2}>
        {exam.title}
      </Text>
      <Text variant="secondary" numberOfLines={2}>
        {exam.mode === 'person' ? people : jobTypes}
      </Text>
      <Text variant="meta">{terms(exam)}</Text>
    </Card>
  );
}

export function ExamListScreen(): ReactNode {
  const { t } = useTranslation();
  const [archived, setArchived] = useState(false);
  const list = useApiList(examApi.list, { query: { archived } });
  const action = { label: t('exams:setup.create'), onPress: () => router.push('/exam-setup/new') };
  const firstSteps = { title: t('exams:setup.empty'), message: t('exams:setup.emptyHint'), action };
  return (
    <Screen
      testID="exam-list-screen"
      title={t('exams:setup.title')}
      scroll={false}
      actions={<AddButton {...action} />}
      toolbar={<ArchiveTabs archived={archived} onChange={setArchived} />}
    >
      <QueryList
        query={list}
        keyOf={({ id }) => id}
        renderItem={(exam) => <ExamCard exam={exam} />}
        empty={{
          icon: GraduationCap,
          ...(archived ? { title: t('common:noMatches') } : firstSteps),
        }}
      />
    </Screen>
  );
}
