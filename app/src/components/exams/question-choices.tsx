import type { AskedQuestion } from '@safety/domain/exams/question';
import type { ReactNode } from 'react';

import { Choices } from '@/components/ui/choices';

import { useExamWords } from './describe';

interface QuestionChoicesProps {
  question: AskedQuestion;
  label: string;
  value: readonly number[];
  onChange: (choices: number[]) => void;
}

/** A question's options to tick: for the examinee, and for the author who marks the key. */
export function QuestionChoices(props: QuestionChoicesProps): ReactNode {
  const { question, label, value, onChange } = props;
  const shared = { label, options: useExamWords().options(question), testID: 'answer' };
  const ticked = value.map(String);
  return question.type === 'multi' ? (
    <Choices multiple {...shared} value={ticked} onChange={(all) => onChange(all.map(Number))} />
  ) : (
    <Choices {...shared} value={ticked[0]} onChange={(one) => onChange([Number(one)])} />
  );
}
