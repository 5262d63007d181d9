import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

interface NoticeProps {
  icon?: LucideIcon;
  title: string;
  message?: string;
  testID: string;
  children?: ReactNode;
}

/** Says why there is no video, over the darkened still. It scrolls when large text needs it to. */
export function Notice({ icon, title, message, testID, children }: NoticeProps): ReactNode {
  return (
    <View testID={testID} role="status" className="absolute inset-0">
      <View className="absolute inset-0 bg-ink opacity-75" />
      <ScrollView
        nestedScrollEnabled
        contentContainerStyle={{ flexGrow: 1, alignItems: 'center', justifyContent: 'center' }}
      >
        <View className="max-w-md items-center gap-1.5 px-4 py-2">
          {icon ? <Icon as={icon} color="on-solid" size={28} /> : null}
          <Text variant="strong" className="text-center text-on-solid">
            {title}
          </Text>
          {message ? (
            <Text variant="secondary" className="text-center text-on-solid">
              {message}
            </Text>
          ) : null}
          {children}
        </View>
      </ScrollView>
    </View>
  );
}

/** Where the badge sits. Cameras print their own clock in a corner, so it stays small. */
export function Corner({ children }: { children: ReactNode }): ReactNode {
  return (
    <View role="status" className="absolute left-2 right-16 top-2 flex-row flex-wrap gap-1.5">
      {children}
    </View>
  );
}
