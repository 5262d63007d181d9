import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import FlashMessage, {
  hideMessage,
  type MessageComponentProps,
  type MessageType,
  showMessage,
} from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideUrgentToast, useUrgentToasts } from '@/lib/notifications/urgent-toasts';
import type { Tone } from '@/lib/theme/colors';

import { TONE_ICONS } from './banner';
import { Icon } from './icon';
import { Text } from './text';
import { TONES } from './tones';

const TONE_OF_TYPE: Record<string, Tone> = { info: 'info', success: 'success', danger: 'error' };

interface Extras {
  description?: string;
  onPress?: () => void;
}

function showAs(type: MessageType, duration: number) {
  return (message: string, extras?: Extras): void => {
    showMessage({ ...extras, message, type, duration });
    AccessibilityInfo.announceForAccessibility(message);
  };
}

export const toast = {
  success: showAs('success', 2500),
  info: showAs('info', 5000),
  error: showAs('danger', 6000),
};

interface ToastProps extends Extras {
  tone: Tone;
  message: string;
  onHide: () => void;
}

function Toast({ tone, message, description, onPress, onHide }: ToastProps): ReactNode {
  function press(): void {
    onHide();
    onPress?.();
  }
  return (
    <Pressable
      testID="toast"
      role="alert"
      onPress={press}
      className={cn(
        'mt-1 min-h-12 flex-row items-center gap-3 rounded-lg px-4 py-3',
        TONES[tone].solid,
      )}
    >
      <Icon as={TONE_ICONS[tone]} color="on-solid" />
      <View className="shrink">
        <Text className="font-medium text-on-solid">{message}</Text>
        {description ? (
          <Text variant="secondary" className="text-on-solid">
            {description}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}

/** The library hands its touch handlers to this component as props, and they would go unused. */
function OrdinaryToast({ message }: MessageComponentProps): ReactNode {
  const tone = TONE_OF_TYPE[message.type ?? 'info'] ?? 'neutral';
  return <Toast {...message} tone={tone} onHide={hideMessage} />;
}

/** Narrower than the header, so that a toast never covers the buttons at its ends. */
export function ToastHost(): ReactNode {
  const { top } = useSafeAreaInsets();
  const urgent = useUrgentToasts();
  return (
    <View
      className="absolute left-14 right-14 top-0 items-center"
      style={{ pointerEvents: 'box-none', paddingTop: top }}
    >
      <View className="w-full max-w-dialog">
        {urgent.map(({ id, ...shown }) => (
          <Toast key={id} {...shown} tone="error" onHide={() => hideUrgentToast(id)} />
        ))}
      </View>
      <View className="w-full max-w-dialog">
        <FlashMessage position="top" duration={6000} MessageComponent={OrdinaryToast} />
      </View>
    </View>
  );
}
