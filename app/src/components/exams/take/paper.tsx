import { type ExamAttempt, sittingApi } from '@safety/domain/exams/api';
import { QUESTION_TYPE_NAMES } from '@safety/domain/exams/question';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { messageOf } from '@/api/errors';
import { Screen } from '@/components/common/screen';
import { useLeaveGuard } from '@/components/common/use-leave-guard';
import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { confirm } from '@/components/ui/confirm';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { useApiMutation } from '@/hooks/use-api';
import { useOnline } from '@/hooks/use-online';
import { useLanguage } from '@/lib/i18n';

import { QuestionChoices } from '../question-choices';
import { Timer } from './timer';
import { useAnswerSheet } from './use-answer-sheet';

export function Paper({ attempt }: { attempt: ExamAttempt }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const online = useOnline();
  const sheet = useAnswerSheet(attempt);
  useLeaveGuard(sheet.stalled);
  const submit = useApiMutation(sittingApi.submit);
  const total = attempt.questions.length;
  const blanks = sheet.answers.flatMap((choices, at) => (choices.length > 0 ? [] : at));
  // Until the examinee acts, follow the saved answers to where they left off.
  const [turnedTo, turnTo] = useState<number>();
  const index = turnedTo ?? blanks[0] ?? total - 1;
  const question = attempt.questions[index];
  const progress = t('exams:take.answered', { answered: total - blanks.length, total });

  async function handIn(): Promise<void> {
    const sure = await confirm({
      title: t('exams:take.ask'),
      message: t(blanks.length > 0 ? 'exams:take.blanks' : 'exams:take.final', {
        count: blanks.length,
      }),
      confirmLabel: t('exams:take.submit'),
      cancelLabel: t('exams:take.keepGoing'),
    });
    if (!sure) return turnTo(blanks[0] ?? index);
    submit.mutate(
      { params: { id: attempt.id }, body: { answers: sheet.given } },
      { onError: (error) => toast.error(messageOf(error)) },
    );
  }

  const toolbar = (
    <View className="flex-row items-center gap-4">
      <View className="flex-1 gap-1.5">
        <Text testID="exam-position" variant="strong" aria-live="polite">
          {t('exams:take.position', { number: index + 1, total })}
        </Text>
        <ProgressBar value={1 - blanks.length / total} label={progress} />
        <Text testID="exam-progress" variant="meta">
          {progress} · {t(sheet.saving ? 'exams:take.saving' : 'common:saved')}
        </Text>
      </View>
      <Timer attempt={attempt} />
    </View>
  );
  const onward =
    index < total - 1
      ? { testID: 'next-question', label: t('exams:take.next'), onPress: () => turnTo(index + 1) }
      : { testID: 'submit-exam', label: t('exams:take.submit'), onPress: handIn };
  const footer = (
    <View className="flex-row flex-wrap gap-3">
      <Button
        testID="previous-question"
        variant="outline"
        needs={128}
        label={t('exams:take.previous')}
        disabled={index === 0}
        onPress={() => turnTo(index - 1)}
      />
      <Button {...onward} needs={128} loading={submit.isPending} />
    </View>
  );

  return (
    <Screen testID="exam-paper" title={attempt.title} width="form" {...{ toolbar, footer }}>
      {online && !sheet.stalled ? null : (
        <Banner
          testID="paper-offline"
          tone="warning"
          icon={WifiOff}
          title={t('exams:offline')}
          message={t('exams:take.offline')}
        />
      )}
      {question ? (
        <Card key={question.id}>
          <Badge className="self-start" label={QUESTION_TYPE_NAMES[question.type][language]} />
          <Text testID="question-text" variant="heading">
            {question.text}
          </Text>
          {question.type === 'multi' ? (
            <Text variant="secondary">{t('exams:take.tickAll')}</Text>
          ) : null}
          <QuestionChoices
            question={question}
            label={question.text}
            value={sheet.answers[index] ?? []}
            onChange={(choices) => {
              turnTo(index);
              sheet.give(index, choices);
            }}
          />
        </Card>
      ) : null}
      {index < total - 1 && blanks.length === 0 ? (
        <Button variant="ghost" label={t('exams:take.submit')} onPress={handIn} />
      ) : null}
    </Screen>
  );
}
