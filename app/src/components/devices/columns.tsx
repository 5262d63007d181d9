import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTwoColumns } from '@/components/common/screen';

/** Side by side at a desk, and one after the other on a phone. */
export function Columns({ main, side }: { main: ReactNode; side: ReactNode }): ReactNode {
  const wide = useTwoColumns();
  return (
    <View className={wide ? 'flex-row items-start gap-3' : 'gap-3'}>
      <View className={wide ? 'flex-3 gap-3' : 'gap-3'}>{main}</View>
      <View className={wide ? 'flex-2 gap-3' : 'gap-3'}>{side}</View>
    </View>
  );
}
