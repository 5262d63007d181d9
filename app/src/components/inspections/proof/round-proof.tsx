import type { Evidence } from '@safety/domain/evidence/api';
import { taskApi } from '@safety/domain/inspections/api';
import { describeFlag, FLAG_NAMES, MAX_NOTE_LENGTH } from '@safety/domain/inspections/proof';
import type { Task } from '@safety/domain/inspections/views';
import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Signature from 'lucide-react-native/icons/signature';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { factLine } from '@/components/people/describe';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import { useApiMutation } from '@/hooks/use-api';
import { useFormat } from '@/hooks/use-format';
import { useCan } from '@/hooks/use-membership';
import { useLanguage } from '@/lib/i18n';

import { SignSheet } from './sign-sheet';
import { SignedBy } from './signed-by';

export function RoundFlags({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const seesAlarms = useCan('records.read');
  return task.run?.flags?.map((flag, at) => (
    <Banner
      key={at}
      testID="round-flag"
      tone="warning"
      icon={Flag}
      title={FLAG_NAMES[flag.kind][language]}
      message={describeFlag(flag, language)}
      action={
        flag.kind === 'alarm' && seesAlarms
          ? { label: t('proof:openAlarm'), onPress: () => router.push(`/alarms/${flag.alarmId}`) }
          : undefined
      }
    />
  ));
}

export function RoundSignatures(props: { task: Task; evidence?: Evidence[] }): ReactNode {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const { run, countersignature: counter, completedAt } = props.task;
  const fileOf = (id?: string): Evidence | undefined =>
    props.evidence?.find((file) => file.id === id);
  if (!run || !(run.signatureId ?? counter)) return null;
  return (
    <Section testID="signatures" title={t('proof:signatures')}>
      {run.signatureId ? (
        <SignedBy
          name={run.byName}
          detail={factLine(t('proof:inspector'), dateTime(completedAt ?? run.finishedAt))}
          signature={fileOf(run.signatureId)}
        />
      ) : null}
      {counter ? (
        <SignedBy
          name={counter.byName}
          detail={factLine(t('proof:countersigner'), dateTime(counter.at))}
          note={counter.note}
          signature={fileOf(counter.signatureId)}
        />
      ) : null}
    </Section>
  );
}

export function CountersignButton({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { mutateAsync } = useApiMutation(taskApi.countersign);
  const title = t('proof:countersign.title');
  const required = Boolean(task.run?.flags);
  return (
    <>
      <Button
        testID="countersign"
        variant={task.countersignDueAt ? 'positive' : 'outline'}
        icon={Signature}
        label={title}
        onPress={() => setOpen(true)}
      />
      {open ? (
        <SignSheet
          title={title}
          done={t('proof:countersign.done')}
          statement={t('proof:countersign.statement', { name: task.run?.byName })}
          words={{ label: t('proof:countersign.note'), most: MAX_NOTE_LENGTH, required }}
          send={(signatureKey, note) =>
            mutateAsync({ params: { id: task.id }, body: { signatureKey, note } })
          }
          onClose={() => setOpen(false)}
        />
      ) : null}
    </>
  );
}

export function TeamLink({ task: { teamId } }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  return teamId ? (
    <Button
      testID="open-team"
      variant="outline"
      icon={Users}
      label={t('proof:teams.partOf')}
      onPress={() => router.navigate(`/tasks/teams/${teamId}`)}
    />
  ) : null;
}
