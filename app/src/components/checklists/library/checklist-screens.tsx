import { type Checklist, checklistApi, checklistFields } from '@safety/domain/checklists/api';
import { router, useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryLink } from '@/components/audit/history-link';
import { EditorScreen } from '@/components/common/editor-screen';
import { showFailure } from '@/components/common/show-failure';
import { factLine } from '@/components/people/describe';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm';
import { Row, Section } from '@/components/ui/section';
import { useApi, useApiList, useApiMutation } from '@/hooks/use-api';
import { useEditForm } from '@/hooks/use-edit-form';
import { useFormat } from '@/hooks/use-format';
import { useStructure } from '@/hooks/use-structure';
import { useZodForm } from '@/hooks/use-zod-form';

import { ChecklistEditor } from './checklist-editor';

const BLANK = { title: '', points: [] };

/** With `from` in the address it begins as a copy of that checklist, or of its `version`. */
export function NewChecklistScreen(): ReactNode {
  const { t } = useTranslation();
  const { from, version } = useLocalSearchParams<{ from?: string; version?: string }>();
  const create = useApiMutation(checklistApi.create);
  const form = useZodForm(checklistFields, { defaultValues: BLANK });
  const structure = useStructure();
  const original = useApi(checklistApi.get, {
    params: { id: from ?? '' },
    query: { version: version ? Number(version) : undefined },
    enabled: Boolean(from),
  });
  const { reset, getValues } = form;
  const copied = original.data;
  useEffect(() => {
    if (!copied || getValues('points').length > 0) return;
    reset({ title: t('checklists:editor.copyOf', { title: copied.title }), points: copied.points });
  }, [copied, reset, getValues, t]);
  return (
    <EditorScreen
      title={t('checklists:library.create')}
      form={form}
      query={from ? original : structure}
      save={(body) => create.mutateAsync({ body })}
    >
      <ChecklistEditor form={form} />
    </EditorScreen>
  );
}

function Actions({ checklist: { id, archived } }: { checklist: Checklist }): ReactNode {
  const { t } = useTranslation();
  const update = useApiMutation(checklistApi.update);
  const label = t(archived ? 'inspections:editor.restore' : 'inspections:archive.confirm');

  async function shelve(): Promise<void> {
    const [title, message] = [t('checklists:archive.title'), t('checklists:archive.message')];
    if (!archived && !(await confirm({ title, message, confirmLabel: label }))) return;
    const body = { archived: !archived, version: undefined };
    update.mutate({ params: { id }, body }, { onError: showFailure });
  }

  return (
    <Section>
      {archived ? null : (
        <Row
          testID="schedule-checklist"
          icon={CalendarPlus}
          label={t('checklists:editor.schedule')}
          onPress={() => router.push(`/tasks/templates/new?checklistId=${id}`)}
        />
      )}
      <Row
        testID="copy-checklist"
        icon={Copy}
        label={t('checklists:editor.copy')}
        onPress={() => router.push(`/checklists/new?from=${id}`)}
      />
      <Row
        testID="archive-checklist"
        icon={archived ? ArchiveRestore : Archive}
        danger={!archived}
        label={label}
        onPress={shelve}
      />
    </Section>
  );
}

function Versions({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const list = useApiList(checklistApi.versions, { params: { id }, query: { limit: 5 } });
  if (list.items.length < 2) return null;
  return (
    <Section title={t('checklists:editor.versions')} note={t('checklists:editor.versionsHint')}>
      {list.items.map(({ version, savedAt, savedByName }) => (
        <Row
          key={version}
          label={t('checklists:version', { version })}
          detail={factLine(savedByName, dateTime(savedAt))}
          onPress={() => router.push(`/checklists/new?from=${id}&version=${version}`)}
        />
      ))}
      {list.hasNextPage ? (
        <Button variant="ghost" label={t('common:loadMore')} onPress={list.loadMore} />
      ) : null}
    </Section>
  );
}

export function ChecklistScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useApi(checklistApi.get, { params: { id } });
  const update = useApiMutation(checklistApi.update);
  const checklist = query.data;
  const values = useMemo(
    () => checklist && { title: checklist.title, points: checklist.points },
    [checklist],
  );
  const form = useEditForm(checklistFields, {
    defaultValues: BLANK,
    values,
    version: checklist?.version,
  });
  const number = checklist?.templateCount;
  return (
    <EditorScreen
      title={t('checklists:editor.title')}
      form={form}
      query={query}
      save={(fields) => update.mutateAsync({ params: { id }, body: form.versioned(fields) })}
    >
      {checklist?.archived ? (
        <Banner tone="warning" message={t('checklists:archive.message')} />
      ) : null}
      {number ? <Banner message={t('checklists:editor.inUse', { number })} /> : null}
      <ChecklistEditor form={form} />
      {checklist ? <Actions checklist={checklist} /> : null}
      <Versions id={id} />
      <HistoryLink entityId={id} />
    </EditorScreen>
  );
}
