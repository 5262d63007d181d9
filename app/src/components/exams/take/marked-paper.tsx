import type { ExamAttempt } from '@safety/domain/exams/api';
import { isRight, STANDING_NAMES } from '@safety/domain/exams/marking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { LabelledValue } from '@/components/ui/labelled-value';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/lib/i18n';

import { useExamWords } from '../describe';

export function MarkedPaper({ attempt }: { attempt: ExamAttempt }): ReactNode {
  const { questions, answers, key, score, passed, passMark } = attempt;
  const { t } = useTranslation();
  const language = useLanguage();
  const { picked } = useExamWords();
  return (
    <>
      <Card testID="exam-score">
        <Badge
          solid
          className="self-start"
          tone={passed ? 'success' : 'error'}
          label={STANDING_NAMES[passed ? 'passed' : 'failed'][language]}
        />
        <Text variant="display">{t('exams:score', { score })}</Text>
        <Text variant="secondary">{t('exams:marked.passMark', { passMark })}</Text>
        {passed ? null : <Text variant="secondary">{t('exams:marked.askRetake')}</Text>}
      </Card>
      {attempt.submittedAt === attempt.expiresAt ? (
        <Banner testID="timed-out" message={t('exams:marked.timedOut')} />
      ) : null}
      {key ? null : <Banner message={t('exams:marked.keyHidden')} />}
      {questions.map((question, at) => {
        const [wanted, given = []] = [key?.[at], answers[at]];
        if (!wanted) return null;
        const right = isRight(wanted, given);
        const tone = right ? 'success' : 'error';
        return (
          <Card key={question.id} testID="marked-question" stripe={`${tone}-solid`}>
            <Badge
              className="self-start"
              tone={tone}
              label={t(right ? 'exams:marked.right' : 'exams:marked.wrong')}
            />
            <Text variant="strong">{`${at + 1}. ${question.text}`}</Text>
            <LabelledValue label={t('exams:marked.yours')} value={picked(question, given)} />
            {right ? null : (
              <LabelledValue label={t('exams:bank.answer')} value={picked(question, wanted)} />
            )}
          </Card>
        );
      })}
    </>
  );
}
