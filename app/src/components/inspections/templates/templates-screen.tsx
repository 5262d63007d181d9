import { templateApi } from '@safety/domain/inspections/api';
import { describeKey } from '@safety/domain/inspections/periods';
import { ASSIGNMENT_NAMES, describeSchedule } from '@safety/domain/inspections/schedule-names';
import type { TaskTemplate } from '@safety/domain/inspections/views';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddButton } from '@/components/common/add-button';
import { QueryList } from '@/components/common/query-list';
import { Screen } from '@/components/common/screen';
import { factLine } from '@/components/people/describe';
import { MissingYearsWarning } from '@/components/shifts/missing-years-warning';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Pill, PillRow } from '@/components/ui/pill';
import { Tabs } from '@/components/ui/tabs';
import { Text } from '@/components/ui/text';
import { useApiList } from '@/hooks/use-api';
import { useLanguage } from '@/lib/i18n';

const TABS = ['inUse', 'archived'] as const;
const TONES = { running: 'success', paused: 'warning', archived: 'neutral' } as const;

function TemplateCard({ template }: { template: TaskTemplate }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const inUse = template.active && !template.placeArchived ? 'running' : 'paused';
  const status = template.archived ? 'archived' : inUse;
  const points = factLine(
    template.items && t('equipment:round.items', { number: template.items.length }),
    t('inspections:points', { number: template.checkPoints.length }),
  );
  return (
    <Card
      testID="template"
      stripe={`${TONES[status]}-solid`}
      onPress={() => router.push(`/tasks/templates/${template.id}`)}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge solid tone={TONES[status]} label={t(`inspections:templates.${status}`)} />
        <Text variant="label" className="text-body">
          {describeSchedule(template)[language]}
        </Text>
      </View>
      <Text variant="strong" numberOfLines={2}>
        {template.title}
      </Text>
      <Text variant="secondary" numberOfLines={2}>
        {factLine(
          template.area,
          template.assigneeName ?? template.crewName ?? ASSIGNMENT_NAMES.duty[language],
          points,
        )}
      </Text>
      {template.nextRound ? (
        <Text variant="meta">
          {t('inspections:templates.next', { day: describeKey(template.nextRound) })}
        </Text>
      ) : null}
      {template.placeArchived ? (
        <Text variant="meta">{t('inspections:templates.placeArchived')}</Text>
      ) : null}
    </Card>
  );
}

export function TemplatesScreen(): ReactNode {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('inUse');
  const archived = tab === 'archived';
  const list = useApiList(templateApi.list, { query: { archived } });
  const create = {
    label: t('inspections:templates.create'),
    onPress: () => router.push('/tasks/templates/new'),
  };
  return (
    <Screen
      testID="templates-screen"
      title={t('inspections:templates.title')}
      scroll={false}
      actions={<AddButton {...create} />}
      toolbar={
        <>
          <PillRow>
            <Pill
              testID="open-bulk"
              icon={Layers}
              label={t('inspections:bulk.title')}
              onPress={() => router.push('/tasks/templates/bulk')}
            />
            <Pill
              testID="open-shifts"
              icon={Clock}
              label={t('shifts:title')}
              onPress={() => router.push('/shifts')}
            />
          </PillRow>
          {list.items.some(({ workingDaysOnly }) => workingDaysOnly) ? (
            <MissingYearsWarning />
          ) : null}
          <Tabs
            testID="archive-tabs"
            options={TABS.map((value) => ({ value, label: t(`inspections:templates.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
        </>
      }
    >
      <QueryList
        query={list}
        keyOf={({ id }) => id}
        renderItem={(template) => <TemplateCard template={template} />}
        empty={
          archived
            ? { icon: ListChecks, title: t('inspections:templates.noneArchived') }
            : {
                icon: ListChecks,
                title: t('inspections:templates.empty'),
                message: t('inspections:templates.emptyHint'),
                action: create,
              }
        }
      />
    </Screen>
  );
}
