import { type Question, questionApi } from '@safety/domain/exams/api';
import { QUESTION_TYPE_NAMES } from '@safety/domain/exams/question';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddButton } from '@/components/common/add-button';
import { QueryList } from '@/components/common/query-list';
import { Screen } from '@/components/common/screen';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Pill, PillRow } from '@/components/ui/pill';
import { SearchField } from '@/components/ui/search-field';
import { Row, Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useApiList } from '@/hooks/use-api';
import { useLanguage } from '@/lib/i18n';

import { ArchiveTabs } from '../archive-controls';
import { useExamWords, useJobTypeNames, useJobTypeOptions } from '../describe';

function QuestionCard({ question }: { question: Question }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const jobTypes = useJobTypeNames(question.jobTypeIds);
  const answer = useExamWords().picked(question, question.answer);
  return (
    <Card
      testID="question"
      stripe="neutral-solid"
      onPress={() => router.push(`/questions/${question.id}`)}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge label={QUESTION_TYPE_NAMES[question.type][language]} />
        <Text variant="meta" className="shrink">
          {jobTypes || t('exams:bank.untagged')}
        </Text>
      </View>
      <Text variant="strong" numberOfLines={3}>
        {question.text}
      </Text>
      <Text variant="secondary" numberOfLines={2}>
        {t('exams:bank.answerIs', { answer })}
      </Text>
    </Card>
  );
}

export function BankScreen(): ReactNode {
  const { t } = useTranslation();
  const [archived, setArchived] = useState(false);
  const [q, setQ] = useState('');
  const [jobTypeId, setJobTypeId] = useState<string>();
  const jobTypes = useJobTypeOptions();
  const list = useApiList(questionApi.list, { query: { archived, q: q || undefined, jobTypeId } });
  const add = {
    label: t('exams:bank.add'),
    onPress: () => router.push({ pathname: '/questions/new', params: { jobTypeId } }),
  };
  const firstSteps = { title: t('exams:bank.empty'), message: t('exams:bank.emptyHint') };
  return (
    <Screen
      testID="bank-screen"
      title={t('exams:bank.title')}
      scroll={false}
      actions={<AddButton {...add} />}
      toolbar={
        <>
          <SearchField testID="bank-search" placeholder={t('exams:bank.search')} onSearch={setQ} />
          <ArchiveTabs archived={archived} onChange={setArchived} />
          <PillRow>
            {[{ value: undefined, label: t('common:all') }, ...jobTypes].map(({ value, label }) => (
              <Pill
                key={value ?? 'all'}
                label={label}
                selected={value === jobTypeId}
                onPress={() => setJobTypeId(value)}
              />
            ))}
          </PillRow>
        </>
      }
    >
      <QueryList
        query={list}
        keyOf={({ id }) => id}
        renderItem={(question) => <QuestionCard question={question} />}
        header={
          <Section>
            <Row
              testID="import-questions"
              icon={FileUp}
              label={t('exams:bank.import')}
              onPress={() => router.push('/import/questions')}
            />
          </Section>
        }
        empty={
          archived || q
            ? { icon: BookOpen, title: t('common:noMatches') }
            : { icon: BookOpen, ...firstSteps, action: add }
        }
      />
    </Screen>
  );
}
