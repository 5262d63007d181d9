import { type Item, itemName } from '@safety/domain/checklists/checks';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { factLine } from '@/components/people/describe';
import { IconButton } from '@/components/ui/button';
import { Picker } from '@/components/ui/picker';
import { Text } from '@/components/ui/text';

interface ItemBarProps {
  items: Item[];
  current: Item;
  /** The ids of those that still have checks to mark. */
  unfinished: ReadonlySet<string | undefined>;
  onChange: (id: string) => void;
}

/** Says which item is being checked, and leads to any other. */
export function ItemBar({ items, current, unfinished, onChange }: ItemBarProps): ReactNode {
  const { t } = useTranslation();
  const at = items.findIndex(({ id }) => id === current.id);
  const options = items.map((item) => ({
    value: item.id,
    label: itemName(item),
    detail: factLine(item.place, unfinished.has(item.id) ? null : t('checklists:walk.itemDone')),
  }));
  const step = (by: -1 | 1): ReactNode => (
    <IconButton
      testID={by < 0 ? 'item-before' : 'item-after'}
      icon={by < 0 ? ChevronLeft : ChevronRight}
      label={t(by < 0 ? 'checklists:walk.previousItem' : 'checklists:walk.nextItem')}
      disabled={!items[at + by]}
      onPress={() => onChange((items[at + by] ?? current).id)}
    />
  );
  return (
    <View className="gap-1 py-2">
      <View className="-mx-3 flex-row items-center">
        {step(-1)}
        <View className="flex-1">
          <Picker
            testID="item-picker"
            label={t('checklists:walk.item')}
            options={options}
            value={current.id}
            onChange={(id) => onChange(id ?? current.id)}
          />
        </View>
        {step(1)}
      </View>
      <Text variant="label" className="text-center">
        {factLine(`${at + 1} / ${items.length}`, current.place)}
      </Text>
    </View>
  );
}
