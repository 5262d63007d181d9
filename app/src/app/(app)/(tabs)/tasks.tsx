import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/screen';
import { EmptyState } from '@/components/common/states';
import { useCan } from '@/hooks/use-membership';

export default function Tasks(): ReactNode {
  const { t } = useTranslation();
  const author = useCan('template.manage');
  return (
    <Screen testID="tasks-screen" title={t('navigation:tasks')}>
      <EmptyState
        icon={ClipboardCheck}
        title={t(author ? 'navigation:noTasks.titleForAuthors' : 'navigation:noTasks.title')}
        message={t('navigation:noTasks.message')}
      />
    </Screen>
  );
}
