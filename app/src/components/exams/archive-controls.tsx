import type { examApi, questionApi } from '@safety/domain/exams/api';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { messageOf } from '@/api/errors';
import { confirm } from '@/components/ui/confirm';
import { Row } from '@/components/ui/section';
import { Tabs } from '@/components/ui/tabs';
import { toast } from '@/components/ui/toast';
import { useApiMutation } from '@/hooks/use-api';

interface ArchiveTabsProps {
  archived: boolean;
  onChange: (archived: boolean) => void;
}

export function ArchiveTabs({ archived, onChange }: ArchiveTabsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Tabs
      testID="archive-tabs"
      options={[
        { value: 'in-use', label: t('exams:archiving.inUse') },
        { value: 'archived', label: t('exams:archiving.archived') },
      ]}
      value={archived ? 'archived' : 'in-use'}
      onChange={(tab) => onChange(tab === 'archived')}
    />
  );
}

interface ArchiveRowProps {
  endpoint: typeof examApi.setArchived | typeof questionApi.setArchived;
  thing: { id: string; archived: boolean };
  /** What archiving it does. */
  message: string;
}

export function ArchiveRow({ endpoint, thing, message }: ArchiveRowProps): ReactNode {
  const { t } = useTranslation();
  const { mutateAsync } = useApiMutation(endpoint);
  const archived = !thing.archived;
  const label = t(archived ? 'exams:archiving.archive' : 'exams:archiving.restore');

  async function toggle(): Promise<void> {
    const asking = { title: t('exams:archiving.ask'), message, confirmLabel: label, danger: true };
    if (archived && !(await confirm(asking))) return;
    await mutateAsync({ params: { id: thing.id }, body: { archived } }).then(
      () => toast.success(t('common:saved')),
      (error: unknown) => toast.error(messageOf(error)),
    );
  }

  const icon = archived ? Archive : ArchiveRestore;
  return <Row testID="archive" {...{ icon, label }} danger={archived} onPress={toggle} />;
}
