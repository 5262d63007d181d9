import { questionApi } from '@safety/domain/exams/api';
import type { QuestionFields } from '@safety/domain/exams/question';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/components/common/editor-screen';
import { Section } from '@/components/ui/section';
import { useApi, useApiMutation } from '@/hooks/use-api';
import { useEditForm } from '@/hooks/use-edit-form';
import { useStructure } from '@/hooks/use-structure';
import { useZodForm } from '@/hooks/use-zod-form';

import { ArchiveRow } from '../archive-controls';
import { QuestionForm, questionForm } from './question-form';

const BLANK: QuestionFields = {
  type: 'single',
  text: '',
  options: ['', '', '', ''],
  answer: [],
  jobTypeIds: [],
};

export function NewQuestionScreen(): ReactNode {
  const { t } = useTranslation();
  const { jobTypeId } = useLocalSearchParams<{ jobTypeId?: string }>();
  const create = useApiMutation(questionApi.create);
  const defaultValues = { ...BLANK, jobTypeIds: jobTypeId ? [jobTypeId] : [] };
  const form = useZodForm(questionForm, { defaultValues });
  return (
    <EditorScreen
      title={t('exams:bank.add')}
      form={form}
      query={useStructure()}
      save={(body) => create.mutateAsync({ body })}
    >
      <QuestionForm form={form} />
    </EditorScreen>
  );
}

export function QuestionScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useApi(questionApi.get, { params: { id } });
  const update = useApiMutation(questionApi.update);
  const question = query.data;
  const form = useEditForm(questionForm, {
    defaultValues: BLANK,
    values: question,
    version: question?.version,
    sets: ['jobTypeIds'],
  });
  return (
    <EditorScreen
      title={t('exams:bank.edit')}
      {...{ form, query }}
      save={(fields) => update.mutateAsync({ params: { id }, body: form.versioned(fields) })}
    >
      <QuestionForm form={form} />
      {question ? (
        <Section note={t('exams:bank.papersKeep')}>
          <ArchiveRow
            endpoint={questionApi.setArchived}
            thing={question}
            message={t('exams:bank.archiving')}
          />
        </Section>
      ) : null}
    </EditorScreen>
  );
}
