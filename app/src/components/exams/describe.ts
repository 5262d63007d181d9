import type { Exam } from '@safety/domain/exams/api';
import { type AskedQuestion, optionLetter, optionsOf } from '@safety/domain/exams/question';
import { useTranslation } from 'react-i18next';

import type { Option } from '@/components/ui/option';
import { useStructure } from '@/hooks/use-structure';
import { useLanguage } from '@/lib/i18n';

interface ExamWords {
  terms: (exam: Pick<Exam, 'count' | 'passMark' | 'minutes'>) => string;
  /** Lettered, with each one's position as its value. */
  options: (question: AskedQuestion) => Option[];
  picked: (question: AskedQuestion, choices: readonly number[]) => string;
}

export function useExamWords(): ExamWords {
  const { t } = useTranslation();
  const language = useLanguage();
  const options: ExamWords['options'] = (question) =>
    optionsOf(question, language).map((text, at) => ({
      value: String(at),
      label: question.type === 'truefalse' ? text : `${optionLetter(at)}. ${text}`,
    }));
  return {
    terms: ({ count, passMark, minutes }) => t('exams:terms', { count, passMark, minutes }),
    options,
    picked: (question, choices) =>
      options(question)
        .flatMap(({ label }, at) => (choices.includes(at) ? label : []))
        .join(t('common:listSeparator')),
  };
}

/** The job types in use, and any archived ones among `kept`. */
export function useJobTypeOptions(kept: readonly string[] = []): Option[] {
  return (useStructure().data?.jobTypes ?? [])
    .filter(({ id, archived }) => !archived || kept.includes(id))
    .map(({ id, name }) => ({ value: id, label: name }));
}

export function useJobTypeNames(ids: readonly string[]): string {
  const { t } = useTranslation();
  return useJobTypeOptions(ids)
    .flatMap(({ value, label }) => (ids.includes(value) ? label : []))
    .join(t('common:listSeparator'));
}
