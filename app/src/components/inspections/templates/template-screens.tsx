import { checkPointsAsText } from '@safety/domain/checklists/lines';
import type { AnswerOf } from '@safety/domain/common/endpoint';
import { TEMPLATE_DEFAULTS, templateApi } from '@safety/domain/inspections/api';
import { templateForm } from '@safety/domain/inspections/template-form';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { type ReactNode, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { messageOf } from '@/api/errors';
import { EditorScreen } from '@/components/common/editor-screen';
import { Banner } from '@/components/ui/banner';
import { confirm } from '@/components/ui/confirm';
import { Row, Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { useApi, useApiMutation } from '@/hooks/use-api';
import { useEditForm } from '@/hooks/use-edit-form';
import { useStructure } from '@/hooks/use-structure';
import { useZodForm } from '@/hooks/use-zod-form';

import { USUAL_REMINDER } from './schedule-fields';
import { TemplateFields } from './template-fields';
import { ArchiveSheet, WaiveOutstandingField } from './waive-outstanding';

const BLANK = {
  ...TEMPLATE_DEFAULTS,
  title: '',
  departmentId: '',
  checkPoints: '',
  checklistId: null,
  recurrence: 'daily' as const,
  remindMinutes: USUAL_REMINDER.daily,
};

export function NewTemplateScreen(): ReactNode {
  const { t } = useTranslation();
  const create = useApiMutation(templateApi.create);
  const form = useZodForm(templateForm, { defaultValues: BLANK });
  return (
    <EditorScreen
      title={t('inspections:templates.create')}
      form={form}
      query={useStructure()}
      save={(body) => create.mutateAsync({ body })}
    >
      <TemplateFields form={form} />
      <Text variant="meta" className="px-1">
        {t('inspections:editor.firstRound')}
      </Text>
    </EditorScreen>
  );
}

function TemplateActions({
  template: { id, archived, version, outstanding },
}: {
  template: AnswerOf<typeof templateApi.get>;
}): ReactNode {
  const { t } = useTranslation();
  const update = useApiMutation(templateApi.update);
  const label = t(archived ? 'inspections:editor.restore' : 'inspections:archive.confirm');
  const [asking, setAsking] = useState(false);

  async function toggleArchived(): Promise<void> {
    if (!archived && outstanding > 0) return setAsking(true);
    const title = t('inspections:archive.title');
    const question = { title, message: t('inspections:archive.message'), confirmLabel: label };
    if (!archived && !(await confirm({ ...question, danger: true }))) return;
    update.mutate(
      { params: { id }, body: { archived: !archived, version } },
      {
        onSuccess: () => toast.success(t('common:saved')),
        onError: (error) => toast.error(messageOf(error)),
      },
    );
  }

  return (
    <>
      <Section>
        <Row
          testID="template-rounds"
          icon={CalendarClock}
          label={t('inspections:editor.rounds')}
          onPress={() => router.push({ pathname: '/tasks/all', params: { templateId: id } })}
        />
        <Row
          testID="archive-template"
          icon={archived ? ArchiveRestore : Archive}
          danger={!archived}
          label={label}
          onPress={toggleArchived}
        />
      </Section>
      {asking ? (
        <ArchiveSheet
          outstanding={outstanding}
          archive={(answer) =>
            update.mutateAsync({ params: { id }, body: { ...answer, archived: true, version } })
          }
          onClose={() => setAsking(false)}
        />
      ) : null}
    </>
  );
}

export function TemplateScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useApi(templateApi.get, { params: { id } });
  const update = useApiMutation(templateApi.update);
  const template = query.data;
  const values = useMemo(
    () =>
      template && {
        ...template,
        area: template.areaId ? '' : template.area,
        checklistId: template.checklistId ?? null,
        checkPoints: checkPointsAsText(template.checkPoints),
      },
    [template],
  );
  const form = useEditForm(templateForm, {
    defaultValues: BLANK,
    values,
    version: template?.version,
  });
  const active = useWatch({ control: form.control, name: 'active' });
  const outstanding = template?.active && !active ? template.outstanding : 0;
  return (
    <EditorScreen
      title={t('inspections:editor.title')}
      form={form}
      query={query}
      save={({ waiveReason, ...fields }) => {
        const body = form.versioned(outstanding > 0 ? { ...fields, waiveReason } : fields);
        return update.mutateAsync({ params: { id }, body });
      }}
    >
      {template?.placeArchived ? (
        <Banner tone="warning" message={t('inspections:templates.placeArchived')} />
      ) : null}
      <Banner
        tone={template?.archived ? 'warning' : 'info'}
        message={t(`inspections:editor.${template?.archived ? 'archived' : 'laterRounds'}`)}
      />
      <TemplateFields form={form}>
        {outstanding > 0 ? (
          <WaiveOutstandingField
            control={form.control}
            name="waiveReason"
            outstanding={outstanding}
          />
        ) : null}
      </TemplateFields>
      {template ? <TemplateActions template={template} /> : null}
    </EditorScreen>
  );
}
