import { MOST_ASSIGNED_AT_ONCE } from '@safety/domain/hazards/api';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';

interface SelectionBarProps {
  count: number;
  onAssign: () => void;
  onClear: () => void;
}

export function SelectionBar({ count, onAssign, onClear }: SelectionBarProps): ReactNode {
  const { t } = useTranslation();
  const tooMany = count > MOST_ASSIGNED_AT_ONCE;
  return (
    <View className="flex-row flex-wrap items-center gap-3 border-t border-hairline bg-card px-4 py-2">
      <Text testID="selected-count" role="status" variant="strong">
        {t('lists:selected', { rows: count })}
      </Text>
      <Button
        testID="assign-selected"
        icon={UserPlus}
        label={t('hazards:move.assign.action')}
        disabled={tooMany}
        onPress={onAssign}
      />
      <Button variant="ghost" label={t('lists:clearSelection')} onPress={onClear} />
      {tooMany ? (
        <Text variant="secondary">
          {t('lists:assign.tooMany', { most: MOST_ASSIGNED_AT_ONCE })}
        </Text>
      ) : null}
    </View>
  );
}
