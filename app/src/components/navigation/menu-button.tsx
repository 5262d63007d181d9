import Menu from 'lucide-react-native/icons/menu';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, View } from 'react-native';
import Animated, { SlideInLeft } from 'react-native-reanimated';

import { IconButton } from '@/components/ui/button';

import { Sidebar } from './sidebar';

/** Opens the sidebar as a drawer. */
export function MenuButton(): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <IconButton
        testID="open-menu"
        icon={Menu}
        label={t('navigation:menu')}
        onPress={() => setOpen(true)}
      />
      <Modal
        visible={open}
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        supportedOrientations={['portrait', 'landscape']}
        aria-label={t('navigation:menu')}
        onRequestClose={close}
      >
        <View className="flex-1 flex-row bg-scrim">
          <Animated.View entering={SlideInLeft.duration(180)}>
            <Sidebar onLeave={close} />
          </Animated.View>
          <Pressable
            testID="close-menu"
            role="button"
            aria-label={t('common:close')}
            className="flex-1"
            onPress={close}
          />
        </View>
      </Modal>
    </>
  );
}
