import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface DarkModalProps {
  label: string;
  onClose: () => void;
  testID: string;
  children: ReactNode;
}

/** The black full screen of the camera and the viewer, in either theme. */
export function DarkModal({ label, onClose, testID, children }: DarkModalProps): ReactNode {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a modal lies outside the app's own gesture root. */}
      <GestureHandlerRootView style={{ flex: 1 }}>
        <View
          testID={testID}
          className="flex-1 bg-ink"
          style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
        >
          {children}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
