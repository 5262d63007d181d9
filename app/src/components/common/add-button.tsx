import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';

/** For a list's header. `label` is the whole phrase, which a screen reader says. */
export function AddButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      testID="add"
      variant="ghost"
      icon={Plus}
      label={t('common:add')}
      aria-label={label}
      onPress={onPress}
    />
  );
}
