import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Action } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/button';

/** For the corner of a card in an ordered list. The first has no way up. */
export function OrderButtons({ up, remove }: { up: Action | null; remove: Action }): ReactNode {
  return (
    <View className="-my-3 -mr-3 flex-row">
      {up ? <IconButton {...up} icon={ArrowUp} size={20} /> : null}
      <IconButton {...remove} icon={Trash} size={20} color="error" />
    </View>
  );
}
